-- Up Migration

-- One row for each post. `document` holds the post's words, chords and filter values, so that one
-- GIN index answers any combination of them.
CREATE TABLE post_search (
  post_id uuid PRIMARY KEY REFERENCES posts ON DELETE CASCADE,
  author_id uuid NOT NULL,
  published_at timestamptz,
  document tsvector NOT NULL DEFAULT ''
);
CREATE INDEX post_search_recent_idx ON post_search (published_at, post_id);
CREATE INDEX post_search_document_idx ON post_search USING gin (document) WITH (fastupdate = off);

-- Filter and chord lexemes start with `=`, so no word is a prefix of one. NULL arguments are omitted.
CREATE FUNCTION build_filter_lexemes(
  instrument text, category text, difficulty text, tuning text, has_tab boolean
) RETURNS text[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN array_remove(ARRAY[
  '=i' || instrument,
  '=c' || category,
  '=d' || difficulty,
  '=u' || nullif(lower(replace(tuning, ' ', '')), ''),
  '=t' || has_tab::text
], NULL);

-- Spells flats as sharps, so that Bb matches A#.
CREATE FUNCTION build_chord_lexeme(chord text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN '=' || replace(replace(replace(replace(replace(
  chord, 'Db', 'C#'), 'Eb', 'D#'), 'Gb', 'F#'), 'Ab', 'G#'), 'Bb', 'A#');

-- Returns a query for documents that have all of lexemes, or NULL when lexemes is empty.
CREATE FUNCTION build_lexeme_query(lexemes text[]) RETURNS tsquery
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN (
  SELECT string_agg(array_to_tsvector(ARRAY[lexeme])::text, ' & ')::tsquery
  FROM unnest(lexemes) AS lexeme
);

-- Returns a query for posts that have all of filter_lexemes, and either the words of search_text or
-- all of chords. A search_text with neither matches nothing. Returns NULL when nothing is required.
CREATE FUNCTION build_post_query(search_text text, chords text[], filter_lexemes text[]) RETURNS tsquery
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
DECLARE
  filter_query tsquery := build_lexeme_query(filter_lexemes);
  word_query tsquery := coalesce(build_search_query(search_text), '=');
  chord_query tsquery := build_lexeme_query(ARRAY(SELECT build_chord_lexeme(unnest(chords))));
  text_query tsquery := coalesce(word_query || chord_query, word_query);
BEGIN
  RETURN CASE search_text WHEN '' THEN filter_query ELSE coalesce(filter_query && text_query, text_query) END;
END $$;

CREATE VIEW post_search_source AS
SELECT posts.id AS post_id, author_id, published_at,
  build_search_document(concat_ws(' ', caption, handle, display_name, (
    SELECT string_agg((SELECT name FROM gear_items WHERE gear_items.id = gear_id), ' ')
    FROM post_gear WHERE post_id = posts.id
  )))
  || array_to_tsvector(
    build_filter_lexemes(instrument, category, difficulty, tuning, (tab_text ~ '\S') IS TRUE)
    -- A slash chord is also found by the chord without its bass note.
    || ARRAY(
      SELECT build_chord_lexeme(unnest(ARRAY[chord, regexp_replace(chord, '/[A-G].?$', '')]))
      FROM chord_marks WHERE post_id = posts.id
    )
  ) AS document
FROM posts JOIN users ON users.id = author_id;

CREATE FUNCTION refresh_post_search(target_id uuid) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  -- Locking first gives the UPDATE a snapshot that includes a concurrent edit or rename.
  PERFORM FROM post_search WHERE post_id = target_id FOR NO KEY UPDATE;
  UPDATE post_search SET published_at = source.published_at, document = source.document
  FROM post_search_source AS source
  WHERE post_search.post_id = target_id AND source.post_id = target_id
    AND source.published_at IS NOT NULL;
END $$;

CREATE FUNCTION index_post() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'INSERT' THEN
    INSERT INTO post_search (post_id, author_id) VALUES (NEW.id, NEW.author_id);
  END IF;
  PERFORM refresh_post_search(NEW.id);
  RETURN NULL;
END $$;

CREATE TRIGGER index_post
  AFTER INSERT OR UPDATE OF published_at, caption, instrument, category, difficulty, tuning, tab_text
  ON posts FOR EACH ROW EXECUTE FUNCTION index_post();

CREATE FUNCTION index_parent_posts() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM refresh_post_search(post_id) FROM changed_rows GROUP BY post_id ORDER BY post_id;
  RETURN NULL;
END $$;

CREATE TRIGGER index_inserted AFTER INSERT ON chord_marks REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION index_parent_posts();
CREATE TRIGGER index_deleted AFTER DELETE ON chord_marks REFERENCING OLD TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION index_parent_posts();
CREATE TRIGGER index_inserted AFTER INSERT ON post_gear REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION index_parent_posts();
CREATE TRIGGER index_deleted AFTER DELETE ON post_gear REFERENCING OLD TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION index_parent_posts();

CREATE FUNCTION index_author_posts() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM refresh_post_search(id) FROM posts WHERE author_id = NEW.id ORDER BY id;
  RETURN NULL;
END $$;

CREATE TRIGGER index_author_posts AFTER UPDATE OF handle, display_name ON users
  FOR EACH ROW WHEN (OLD.search_document <> NEW.search_document)
  EXECUTE FUNCTION index_author_posts();

CREATE FUNCTION index_gear_posts() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM refresh_post_search(post_id) FROM post_gear WHERE gear_id = NEW.id ORDER BY post_id;
  RETURN NULL;
END $$;

CREATE TRIGGER index_gear_posts AFTER UPDATE OF name ON gear_items
  FOR EACH ROW WHEN (OLD.search_document <> NEW.search_document)
  EXECUTE FUNCTION index_gear_posts();
