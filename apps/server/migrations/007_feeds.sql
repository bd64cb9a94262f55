-- Up Migration

CREATE INDEX posts_recent_idx ON posts (published_at, id) INCLUDE (author_id);
-- A profile's grid sorts by created_at, which does not change when a post is published.
CREATE INDEX posts_profile_idx ON posts (author_id, created_at, id);

-- The order in which one pagination of Discover returns posts. Unlogged, because losing a row only
-- ends that pagination.
CREATE UNLOGGED TABLE discover_snapshots (
  id uuid PRIMARY KEY,
  viewer_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  post_ids uuid[] NOT NULL,
  updated_at timestamptz NOT NULL DEFAULT now()
);
-- Random ids do not compress.
ALTER TABLE discover_snapshots ALTER post_ids SET STORAGE EXTERNAL;
CREATE INDEX discover_snapshots_viewer_id_idx ON discover_snapshots (viewer_id);
CREATE INDEX discover_snapshots_updated_at_idx ON discover_snapshots (updated_at);
