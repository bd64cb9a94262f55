-- Up Migration

CREATE TABLE follows (
  follower_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  followee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (follower_id, followee_id),
  CHECK (follower_id <> followee_id)
);
CREATE INDEX follows_followers_idx ON follows (followee_id, created_at, follower_id);
CREATE INDEX follows_following_idx ON follows (follower_id, created_at, followee_id);

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_blocked_id_idx ON blocks (blocked_id);

-- The visibility rule of every query that returns a user or a user's content: target_id has a
-- profile, is neither suspended nor being deleted, and no block exists in either direction.
CREATE FUNCTION is_user_visible(viewer_id uuid, target_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE COST 10 AS $$
BEGIN
  RETURN EXISTS (
    SELECT FROM users
    WHERE id = target_id AND handle IS NOT NULL AND suspended_at IS NULL AND deleted_at IS NULL
  )
  AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = viewer_id AND blocked_id = target_id)
  AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = target_id AND blocked_id = viewer_id);
END $$;

-- Serializes follows and blocks between two users until the transaction ends.
CREATE FUNCTION lock_user_pair(first_id uuid, second_id uuid) RETURNS void
LANGUAGE sql
RETURN pg_advisory_xact_lock(
  hashtextextended(least(first_id, second_id)::text || greatest(first_id, second_id)::text, 0)
);

CREATE FUNCTION delete_blocked_follows() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM lock_user_pair(NEW.blocker_id, NEW.blocked_id);
  DELETE FROM follows
  WHERE (follower_id, followee_id) IN ((NEW.blocker_id, NEW.blocked_id), (NEW.blocked_id, NEW.blocker_id));
  RETURN NEW;
END $$;

CREATE TRIGGER delete_blocked_follows BEFORE INSERT ON blocks
  FOR EACH ROW EXECUTE FUNCTION delete_blocked_follows();
