-- The indexes by which retention jobs find old rows.
CREATE INDEX notifications_created_at_idx ON notifications (created_at);
CREATE INDEX live_sessions_ended_at_idx ON live_sessions (ended_at) WHERE ended_at IS NOT NULL;
CREATE INDEX reports_resolved_at_idx ON reports (resolved_at) WHERE resolved_at IS NOT NULL;
