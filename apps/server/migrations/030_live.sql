CREATE TABLE live_sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  host_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The row of `sessions` that started the stream. Revoking it ends the stream.
  auth_session_id uuid,
  title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 80),
  instrument text NOT NULL
    CHECK (instrument IN ('guitar', 'bass', 'drums', 'piano', 'vocals', 'other')),
  tuning text NOT NULL CHECK (char_length(tuning) <= 30),
  state text NOT NULL DEFAULT 'starting' CHECK (state IN ('starting', 'live', 'ended')),
  viewer_count integer NOT NULL DEFAULT 0,
  peak_viewer_count integer NOT NULL DEFAULT 0,
  heart_count bigint NOT NULL DEFAULT 0,
  -- The time of creation until the first frame, so one timeout also ends a session that never starts.
  last_signal_at timestamptz NOT NULL,
  started_at timestamptz CHECK (state <> 'live' OR started_at IS NOT NULL),
  ended_at timestamptz,
  end_reason text
    CHECK (end_reason IN ('host', 'replaced', 'no_signal', 'time_limit', 'moderation')),
  CHECK (num_nulls(ended_at, end_reason) = CASE state WHEN 'ended' THEN 0 ELSE 2 END)
);
CREATE UNIQUE INDEX live_sessions_open_host_key ON live_sessions (host_id) WHERE state <> 'ended';
CREATE INDEX live_sessions_host_id_idx ON live_sessions (host_id);

ALTER TABLE users ADD FOREIGN KEY (live_session_id) REFERENCES live_sessions ON DELETE SET NULL;
CREATE INDEX users_live_session_id_idx ON users (live_session_id) WHERE live_session_id IS NOT NULL;

ALTER TABLE notifications ADD FOREIGN KEY (live_session_id) REFERENCES live_sessions ON DELETE CASCADE;
CREATE INDEX notifications_live_session_id_idx ON notifications (live_session_id)
  WHERE live_session_id IS NOT NULL;

CREATE FUNCTION update_host_live_session() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  UPDATE users SET live_session_id = CASE NEW.state WHEN 'live' THEN NEW.id END
  WHERE id = NEW.host_id;
  RETURN NULL;
END $$;

CREATE TRIGGER update_host_live_session AFTER UPDATE OF state ON live_sessions
  FOR EACH ROW EXECUTE FUNCTION update_host_live_session();

-- Every user other than the host who has joined a session.
CREATE TABLE live_viewers (
  session_id uuid NOT NULL REFERENCES live_sessions ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  is_removed boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (session_id, user_id)
);
CREATE INDEX live_viewers_user_id_idx ON live_viewers (user_id);

-- The sockets that are in a session. Each API process renews its own rows, so those of a killed
-- process expire, and the table refills after a database crash.
CREATE UNLOGGED TABLE live_presences (
  socket_id text PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES live_sessions ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX live_presences_session_idx ON live_presences (session_id, user_id);
CREATE INDEX live_presences_user_id_idx ON live_presences (user_id);

CREATE TABLE live_chat_messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  session_id uuid NOT NULL REFERENCES live_sessions ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 200),
  sent_at timestamptz NOT NULL
);
CREATE INDEX live_chat_messages_session_idx ON live_chat_messages (session_id, sent_at);
CREATE INDEX live_chat_messages_user_idx ON live_chat_messages (user_id, sent_at);

CREATE FUNCTION is_live_viewer_removed(live_session_id uuid, viewer_id uuid) RETURNS boolean
LANGUAGE sql STABLE
RETURN EXISTS (
  SELECT FROM live_viewers WHERE session_id = live_session_id AND user_id = viewer_id AND is_removed
);

-- The admission rule for a session's media, chat and events.
CREATE FUNCTION is_live_session_open_to(live_session_id uuid, member_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN EXISTS (
    SELECT FROM live_sessions
    WHERE id = live_session_id
      AND (state = 'live' OR (state = 'starting' AND host_id = member_id))
      AND is_user_visible(member_id, host_id) AND is_user_visible(host_id, member_id)
  ) AND NOT is_live_viewer_removed(live_session_id, member_id);
END $$;
