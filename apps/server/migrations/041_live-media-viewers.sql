-- True while the relay holds a connection of the viewer.
ALTER TABLE live_viewers ADD is_receiving_media boolean NOT NULL DEFAULT false;
CREATE INDEX live_viewers_receiving_idx ON live_viewers (session_id) WHERE is_receiving_media;

-- Each user who is in a session with a socket, a media connection or both.
CREATE VIEW live_present_users AS
SELECT session_id, user_id FROM live_presences
UNION
SELECT session_id, user_id FROM live_viewers WHERE is_receiving_media;
