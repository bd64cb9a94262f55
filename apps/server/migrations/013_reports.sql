CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  target_type text NOT NULL CHECK (target_type IN ('post', 'comment', 'user', 'live_session')),
  -- No foreign key: deleting or editing reported content does not withdraw the report.
  target_id uuid NOT NULL,
  target_owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The target's caption, text, name or title when it was reported.
  target_text text NOT NULL,
  reason text NOT NULL
    CHECK (reason IN ('spam', 'harassment', 'sexual', 'violence', 'copyright', 'other')),
  details text NOT NULL CHECK (char_length(details) <= 500),
  created_at timestamptz NOT NULL DEFAULT now(),
  resolution text CHECK (resolution IN ('dismissed', 'removed', 'suspended')),
  resolved_at timestamptz,
  CHECK ((resolution IS NULL) = (resolved_at IS NULL))
);
CREATE UNIQUE INDEX reports_open_key ON reports (target_id, reporter_id) WHERE resolution IS NULL;
CREATE INDEX reports_reporter_id_idx ON reports (reporter_id);
CREATE INDEX reports_target_owner_id_idx ON reports (target_owner_id);
