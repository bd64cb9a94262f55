-- Up Migration

CREATE TABLE analyses (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  upload_id uuid REFERENCES uploads ON DELETE CASCADE,
  post_id uuid REFERENCES posts ON DELETE CASCADE,
  -- The body of POST /analyses.
  request jsonb NOT NULL,
  status text NOT NULL DEFAULT 'queued'
    CHECK (status IN ('queued', 'decoding', 'analyzing', 'completed', 'unreadable', 'failed')),
  result jsonb,
  expires_at timestamptz NOT NULL,
  CONSTRAINT analyses_source_check CHECK (num_nonnulls(upload_id, post_id) = 1),
  CONSTRAINT analyses_result_check CHECK ((status = 'completed') = (result IS NOT NULL))
);
CREATE INDEX analyses_owner_id_idx ON analyses (owner_id);
CREATE INDEX analyses_upload_id_idx ON analyses (upload_id);
CREATE INDEX analyses_post_id_idx ON analyses (post_id);
