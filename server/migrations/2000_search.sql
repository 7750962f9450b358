-- Up Migration

CREATE EXTENSION IF NOT EXISTS unaccent;
CREATE EXTENSION IF NOT EXISTS fuzzystrmatch;

-- These functions have SQL-standard bodies, which resolve names when they are created. They therefore work under the
-- empty search_path of a restore.

-- "Cœur d’Alene B&B" becomes "coeur dalene b and b".
CREATE FUNCTION fold_search_text(input text) RETURNS text IMMUTABLE PARALLEL SAFE
RETURN btrim(regexp_replace(
  replace(translate(lower(unaccent('unaccent', input)), '''`´ʻ', ''), '&', ' and '), '[^[:alnum:]]+', ' ', 'g'
));

-- The first six letters of a word, and each way to delete one of them. Two words that are one typo apart share a key.
CREATE FUNCTION list_typo_keys(word text) RETURNS SETOF text IMMUTABLE PARALLEL SAFE
BEGIN ATOMIC
  SELECT '~' || overlay(left(word, 6) PLACING '' FROM deleted_index FOR 1)
  FROM unnest(ARRAY[1, 2, 3, 4, 5, 6, 7]) AS deleted_index
  WHERE length(word) >= 4 OR (length(word) = 3 AND deleted_index = 7);
END;

-- For each word: its typo keys, and the text from that word on without spaces. A prefix search of the latter finds a
-- word, the start of a word, and several words typed as one.
CREATE FUNCTION build_search_keys(input text) RETURNS tsvector IMMUTABLE PARALLEL SAFE
RETURN array_to_tsvector(ARRAY(
  SELECT key
  FROM (SELECT string_to_array(fold_search_text(input), ' ') AS words OFFSET 0) AS folded,
    unnest(words) WITH ORDINALITY AS entry (word, word_index),
    LATERAL (SELECT array_to_string(words[word_index:], '') UNION ALL SELECT * FROM list_typo_keys(word)) AS keys (key)
));

CREATE FUNCTION calculate_distance_km(lat1 float8, lon1 float8, lat2 float8, lon2 float8)
RETURNS float8 IMMUTABLE PARALLEL SAFE
RETURN 2 * 6371.0088 * asin(least(1, sqrt(
  sin(radians(lat2 - lat1) / 2) ^ 2 + cos(radians(lat1)) * cos(radians(lat2)) * sin(radians(lon2 - lon1) / 2) ^ 2
)));

-- With fastupdate, every search would also scan the index's list of pending entries.
ALTER TABLE campgrounds
  ADD search_name text NOT NULL GENERATED ALWAYS AS (fold_search_text(name)) STORED,
  ADD search_town text NOT NULL GENERATED ALWAYS AS (fold_search_text(town)) STORED,
  ADD search_keys tsvector NOT NULL GENERATED ALWAYS AS (build_search_keys(name || ' ' || town)) STORED;
CREATE INDEX ON campgrounds USING gin (search_keys) WITH (fastupdate = off) WHERE state = 'published';

ALTER TABLE trails
  ADD search_name text NOT NULL GENERATED ALWAYS AS (fold_search_text(name)) STORED,
  ADD search_keys tsvector NOT NULL GENERATED ALWAYS AS (build_search_keys(name)) STORED;
CREATE INDEX ON trails USING gin (search_keys) WITH (fastupdate = off);

CREATE TABLE gazetteer_places (
  kind text NOT NULL CHECK (kind IN ('region', 'county', 'town', 'neighborhood')),
  name text NOT NULL,
  region text NOT NULL,
  country text NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  -- 0 when unknown.
  population integer NOT NULL,
  -- [west, south, east, north], for regions and counties only.
  bounds double precision[],
  search_name text NOT NULL GENERATED ALWAYS AS (fold_search_text(name)) STORED,
  search_keys tsvector NOT NULL GENERATED ALWAYS AS (build_search_keys(name)) STORED
);
CREATE INDEX gazetteer_places_search_keys_idx ON gazetteer_places USING gin (search_keys);
CREATE INDEX ON gazetteer_places USING gist (point(lon, lat)) WHERE kind = 'town';
CREATE INDEX ON gazetteer_places (region) WHERE kind = 'region';

CREATE TABLE gazetteer_postal_codes (
  code text COLLATE "C" PRIMARY KEY,
  town text NOT NULL,
  region text NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL
);

-- Holds one row once the gazetteer is loaded.
CREATE TABLE gazetteer_checksums (checksum text PRIMARY KEY);

-- Down Migration

DROP TABLE gazetteer_checksums, gazetteer_postal_codes, gazetteer_places;
ALTER TABLE trails DROP search_name, DROP search_keys;
ALTER TABLE campgrounds DROP search_name, DROP search_town, DROP search_keys;
DROP FUNCTION calculate_distance_km, build_search_keys, list_typo_keys, fold_search_text;
