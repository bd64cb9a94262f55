-- Up Migration

CREATE TABLE uploads (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  file_size_bytes integer NOT NULL CHECK (file_size_bytes BETWEEN 1 AND 200 * 1024 * 1024),
  -- The tus offset. It advances only after the bytes below it are in storage.
  received_bytes integer NOT NULL DEFAULT 0 CHECK (received_bytes BETWEEN 0 AND file_size_bytes),
  -- NULL once the file is deleted. The row lasts as long as its post, to report the final offset.
  expires_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX uploads_owner_id_idx ON uploads (owner_id, expires_at);
CREATE INDEX uploads_expires_at_idx ON uploads (expires_at) WHERE expires_at IS NOT NULL;

CREATE TABLE posts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  upload_id uuid REFERENCES uploads ON DELETE SET NULL,
  idempotency_key text,
  status text NOT NULL DEFAULT 'uploading'
    CHECK (status IN ('uploading', 'processing', 'published', 'failed')),
  failure_code text,
  caption text NOT NULL CHECK (char_length(caption) <= 300),
  category text NOT NULL CHECK (category IN ('riff', 'solo', 'cover', 'lesson', 'jam', 'original')),
  instrument text NOT NULL
    CHECK (instrument IN ('guitar', 'bass', 'drums', 'piano', 'vocals', 'other')),
  tuning text NOT NULL CHECK (char_length(tuning) <= 30),
  capo_fret smallint NOT NULL DEFAULT 0 CHECK (capo_fret BETWEEN 0 AND 12),
  difficulty text NOT NULL CHECK (difficulty IN ('beginner', 'intermediate', 'advanced', 'pro')),
  tab_text text CHECK (char_length(tab_text) <= 5000),
  tab_sync_points jsonb NOT NULL DEFAULT '[]' CHECK (jsonb_array_length(tab_sync_points) <= 2000),
  trim_start_ms integer NOT NULL DEFAULT 0 CHECK (trim_start_ms BETWEEN 0 AND 4 * 60 * 60 * 1000),
  duration_ms integer NOT NULL CHECK (duration_ms BETWEEN 3000 AND 90000),
  video_key text,
  thumbnail_key text,
  thumbhash text,
  width_px integer,
  height_px integer,
  waveform_peaks bytea,
  created_at timestamptz NOT NULL DEFAULT now(),
  -- The sort key of every list of published posts.
  published_at timestamptz,
  CONSTRAINT posts_failure_check CHECK ((status = 'failed') = (failure_code IS NOT NULL)),
  CONSTRAINT posts_published_at_check CHECK ((status = 'published') = (published_at IS NOT NULL)),
  CONSTRAINT posts_media_check
    CHECK (status <> 'published' OR num_nulls(video_key, thumbnail_key) = 0),
  CONSTRAINT posts_instrument_tuning_check
    CHECK (instrument = 'other' OR (instrument IN ('guitar', 'bass')) = (tuning <> ''))
);
CREATE INDEX posts_author_idx ON posts (author_id, published_at, id);
CREATE UNIQUE INDEX posts_upload_id_key ON posts (upload_id) WHERE upload_id IS NOT NULL;
CREATE UNIQUE INDEX posts_idempotency_key ON posts (author_id, idempotency_key)
  WHERE idempotency_key IS NOT NULL;

CREATE TABLE chord_marks (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  -- The mark's index in at_ms order. Its range limits a post to 200 marks.
  mark_index smallint NOT NULL CHECK (mark_index BETWEEN 0 AND 199),
  at_ms integer NOT NULL CHECK (at_ms BETWEEN 0 AND 90000),
  chord text NOT NULL CHECK (chord ~ '^[A-G]' AND char_length(chord) <= 12),
  PRIMARY KEY (post_id, mark_index)
);

CREATE TABLE post_gear (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  gear_id uuid NOT NULL REFERENCES gear_items ON DELETE CASCADE,
  sort_index smallint NOT NULL CHECK (sort_index BETWEEN 0 AND 29),
  PRIMARY KEY (post_id, sort_index),
  UNIQUE (gear_id, post_id)
);
