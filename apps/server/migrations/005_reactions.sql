-- Up Migration

CREATE TABLE likes (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  -- True while the row counts toward post_stats.score.
  is_scored boolean NOT NULL DEFAULT true,
  PRIMARY KEY (user_id, post_id)
);
CREATE INDEX likes_post_id_idx ON likes (post_id);
CREATE INDEX likes_scored_idx ON likes (created_at) WHERE is_scored;

CREATE TABLE saves (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (post_id, user_id)
);
CREATE INDEX saves_user_idx ON saves (user_id, created_at, post_id);

CREATE TABLE comments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  idempotency_key text,
  text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 500),
  -- True when the post's author has hidden the text.
  is_hidden boolean NOT NULL DEFAULT false,
  -- True while the row counts toward post_stats.score.
  is_scored boolean NOT NULL DEFAULT true,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (author_id, idempotency_key)
);
CREATE INDEX comments_post_idx ON comments (post_id, created_at, id);
CREATE INDEX comments_scored_idx ON comments (created_at) WHERE is_scored;
