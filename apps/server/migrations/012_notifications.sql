CREATE DOMAIN notification_type AS text CHECK (VALUE IN ('follow', 'like', 'comment', 'live'));

CREATE TABLE notifications (
  -- All recipients of a `live` notification share its id, so one socket event serves many.
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  actor_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  type notification_type NOT NULL,
  post_id uuid REFERENCES posts ON DELETE CASCADE,
  comment_id uuid REFERENCES comments ON DELETE CASCADE,
  live_session_id uuid,
  live_title text,
  is_read boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (id, user_id),
  CHECK (user_id <> actor_id),
  CHECK ((type IN ('like', 'comment')) = (post_id IS NOT NULL)),
  CHECK ((type = 'comment') = (comment_id IS NOT NULL)),
  CHECK ((type = 'live') = (live_session_id IS NOT NULL))
);
CREATE INDEX notifications_user_idx ON notifications (user_id, created_at, id);
CREATE INDEX notifications_unread_idx ON notifications (user_id) WHERE NOT is_read;
CREATE INDEX notifications_actor_id_idx ON notifications (actor_id);
CREATE INDEX notifications_comment_id_idx ON notifications (comment_id) WHERE comment_id IS NOT NULL;

-- A row outlives its follow or like, so repeating that action does not notify again.
CREATE UNIQUE INDEX notifications_follow_key ON notifications (user_id, actor_id)
  WHERE type = 'follow';
CREATE UNIQUE INDEX notifications_post_key ON notifications (post_id, actor_id, comment_id)
  NULLS NOT DISTINCT WHERE post_id IS NOT NULL;

CREATE TABLE disabled_notification_types (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  type notification_type NOT NULL,
  PRIMARY KEY (user_id, type)
);
