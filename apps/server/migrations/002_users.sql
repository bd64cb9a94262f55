-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE CHECK (email = lower(email) AND char_length(email) <= 254),
  password_hash text,
  google_subject text UNIQUE,
  -- handle, display_name and skill_level are NULL until profile setup is saved.
  handle text COLLATE "C" UNIQUE CHECK (handle ~ '^[a-z0-9_.]{3,24}$'),
  display_name text CHECK (char_length(display_name) BETWEEN 1 AND 40),
  skill_level text CHECK (skill_level IN ('beginner', 'intermediate', 'advanced', 'pro')),
  instruments text[] NOT NULL DEFAULT '{}'
    CHECK (instruments <@ '{guitar,bass,drums,piano,vocals,other}'),
  bio text NOT NULL DEFAULT '' CHECK (char_length(bio) <= 160),
  avatar_key text,
  -- The user's live session while its state is `live`.
  live_session_id uuid,
  suspended_at timestamptz,
  -- Set when account deletion starts; the row is deleted when it completes.
  deleted_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now(),
  search_document tsvector
    GENERATED ALWAYS AS (build_search_document(handle || ' ' || display_name)) STORED,
  CONSTRAINT users_profile_check CHECK (
    num_nulls(handle, display_name, skill_level, instruments[1]) IN (0, 4)
  )
);
CREATE INDEX users_skill_level_idx ON users (skill_level, created_at);
CREATE INDEX users_search_document_idx ON users USING gin (search_document) WITH (fastupdate = off);

CREATE TABLE gear_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  type text NOT NULL CHECK (type IN ('instrument', 'pedal', 'amp', 'other')),
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 60),
  -- NULL for an item removed from the profile, which stays on the posts that list it.
  sort_index smallint CHECK (sort_index BETWEEN 0 AND 29),
  search_document tsvector GENERATED ALWAYS AS (build_search_document(name)) STORED,
  UNIQUE (user_id, sort_index) DEFERRABLE
);
CREATE INDEX gear_items_search_document_idx ON gear_items USING gin (search_document)
  WITH (fastupdate = off) WHERE sort_index IS NOT NULL;
