-- Up Migration

-- Only the triggers in this file write user_stats and post_stats. They run after the statement has
-- locked its own rows and update in id order, so concurrent statements cannot deadlock on counters.

CREATE TABLE user_stats (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  follower_count integer NOT NULL DEFAULT 0 CHECK (follower_count >= 0),
  following_count integer NOT NULL DEFAULT 0 CHECK (following_count >= 0),
  -- Published posts only.
  post_count integer NOT NULL DEFAULT 0 CHECK (post_count >= 0)
);
CREATE INDEX user_stats_authors_idx ON user_stats (follower_count, user_id) WHERE post_count > 0;

-- One row for each published post.
CREATE TABLE post_stats (
  -- Deleted by uncount_deleted_posts, after the cascades. A cascade could lock this row before the
  -- post's likes and deadlock with a concurrent unlike.
  post_id uuid PRIMARY KEY REFERENCES posts DEFERRABLE INITIALLY DEFERRED,
  author_id uuid NOT NULL,
  published_at timestamptz NOT NULL,
  like_count integer NOT NULL DEFAULT 0 CHECK (like_count >= 0),
  comment_count integer NOT NULL DEFAULT 0 CHECK (comment_count >= 0),
  -- The Discover score: likes + 2 * comments, over the rows with is_scored.
  score integer NOT NULL DEFAULT 0 CHECK (score >= 0)
) WITH (autovacuum_vacuum_scale_factor = 0.01);
CREATE INDEX post_stats_rank_idx ON post_stats (score, published_at, post_id);

CREATE FUNCTION insert_user_stats() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO user_stats (user_id) SELECT id FROM changed_rows;
  RETURN NULL;
END $$;

CREATE TRIGGER insert_user_stats AFTER INSERT ON users REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION insert_user_stats();

CREATE FUNCTION count_follows() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
  step integer := CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END;
  delta record;
BEGIN
  FOR delta IN
    SELECT user_id, sum(follower_step) AS follower_count, sum(following_step) AS following_count
    FROM changed_rows,
      LATERAL (VALUES (followee_id, step, 0), (follower_id, 0, step))
        AS steps (user_id, follower_step, following_step)
    GROUP BY user_id ORDER BY user_id
  LOOP
    UPDATE user_stats
    SET follower_count = follower_count + delta.follower_count,
      following_count = following_count + delta.following_count
    WHERE user_id = delta.user_id;
  END LOOP;
  RETURN NULL;
END $$;

CREATE TRIGGER count_inserted AFTER INSERT ON follows REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION count_follows();
CREATE TRIGGER count_deleted AFTER DELETE ON follows REFERENCING OLD TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION count_follows();

CREATE FUNCTION count_published_post() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  IF OLD.published_at IS NULL THEN
    INSERT INTO post_stats (post_id, author_id, published_at)
    VALUES (NEW.id, NEW.author_id, NEW.published_at);
    UPDATE user_stats SET post_count = post_count + 1 WHERE user_id = NEW.author_id;
  ELSE
    UPDATE post_stats SET published_at = NEW.published_at WHERE post_id = NEW.id;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER count_published AFTER INSERT OR UPDATE OF published_at ON posts
  FOR EACH ROW WHEN (NEW.published_at IS NOT NULL) EXECUTE FUNCTION count_published_post();

CREATE FUNCTION uncount_deleted_posts() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
  delta record;
BEGIN
  FOR delta IN SELECT id FROM changed_rows ORDER BY id LOOP
    DELETE FROM post_stats WHERE post_id = delta.id;
  END LOOP;
  FOR delta IN
    SELECT author_id, count(published_at) AS post_count
    FROM changed_rows GROUP BY author_id ORDER BY author_id
  LOOP
    UPDATE user_stats SET post_count = post_count - delta.post_count WHERE user_id = delta.author_id;
  END LOOP;
  RETURN NULL;
END $$;

CREATE TRIGGER count_deleted AFTER DELETE ON posts REFERENCING OLD TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION uncount_deleted_posts();

-- Applies a change of row_delta rows of table_name, scored_delta of them with is_scored.
CREATE FUNCTION update_post_stats(table_name name, target_id uuid, row_delta bigint, scored_delta bigint)
RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  IF table_name = 'likes' THEN
    UPDATE post_stats SET like_count = like_count + row_delta, score = score + scored_delta
    WHERE post_id = target_id;
  ELSE
    UPDATE post_stats SET comment_count = comment_count + row_delta, score = score + 2 * scored_delta
    WHERE post_id = target_id;
  END IF;
END $$;

CREATE FUNCTION count_reactions() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
  step integer := CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END;
BEGIN
  PERFORM update_post_stats(TG_TABLE_NAME, post_id, step * count(*), step * sum(is_scored::integer))
  FROM changed_rows GROUP BY post_id ORDER BY post_id;
  RETURN NULL;
END $$;

CREATE FUNCTION rescore_reactions() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM update_post_stats(TG_TABLE_NAME, post_id, 0, sum(step))
  FROM (
    SELECT post_id, 1 AS step FROM new_rows WHERE is_scored
    UNION ALL
    SELECT post_id, -1 FROM old_rows WHERE is_scored
  ) AS steps
  GROUP BY post_id HAVING sum(step) <> 0 ORDER BY post_id;
  RETURN NULL;
END $$;

CREATE TRIGGER count_inserted AFTER INSERT ON likes REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION count_reactions();
CREATE TRIGGER count_deleted AFTER DELETE ON likes REFERENCING OLD TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION count_reactions();
CREATE TRIGGER rescore_updated AFTER UPDATE ON likes
  REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows
  FOR EACH STATEMENT EXECUTE FUNCTION rescore_reactions();

CREATE TRIGGER count_inserted AFTER INSERT ON comments REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION count_reactions();
CREATE TRIGGER count_deleted AFTER DELETE ON comments REFERENCING OLD TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION count_reactions();
CREATE TRIGGER rescore_updated AFTER UPDATE ON comments
  REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows
  FOR EACH STATEMENT EXECUTE FUNCTION rescore_reactions();
