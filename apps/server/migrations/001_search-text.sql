-- Up Migration

CREATE EXTENSION IF NOT EXISTS unaccent;

-- Returns the space-separated words of input_text without letter case, accents or apostrophes.
-- `_` and `%` are word characters. Each emoji and each character of a script written without
-- spaces is a word. The ICU collation makes the result independent of the database locale.
CREATE FUNCTION normalize_search_text(input_text text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN btrim(regexp_replace(
  translate(lower(unaccent(normalize(input_text, NFKC)) COLLATE "und-x-icu"), 'ς''', 'σ'),
  '([\u0E00-\u0E7F\u2600-\u27BF\u3040-\u30FF\u3400-\u9FFF\U0001F300-\U0001FAFF])|[^[:alnum:]_% ]',
  ' \1 ',
  'g'
));

-- Returns the lexemes that a prefix query matches: `riff_cat` yields riff_cat, riff, _cat and cat.
CREATE FUNCTION build_search_document(input_text text) RETURNS tsvector
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN (
  SELECT array_to_tsvector(array_remove(string_to_array(
    words || ' ' || replace(replace(words, '_', ' _'), '%', ' %') || ' ' || translate(words, '_%', '  '),
    ' '
  ), ''))
  FROM normalize_search_text(input_text) AS words
);

-- Returns a query for documents that have every word of input_text, or NULL when it has no word.
-- Only the last word matches as a prefix: a GIN index reads all entries of a prefix, but can skip
-- those of a whole word.
CREATE FUNCTION build_search_query(input_text text) RETURNS tsquery
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN (
  SELECT string_agg(
    quote_literal(word) || CASE word_number WHEN cardinality(words) THEN ':*' ELSE '' END,
    ' & '
  )::tsquery
  FROM array_remove(string_to_array(normalize_search_text(input_text), ' '), '') AS words,
    unnest(words) WITH ORDINALITY AS terms (word, word_number)
);
