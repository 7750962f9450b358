-- Up Migration

CREATE TABLE curators (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sign_in_codes (
  curator_id uuid PRIMARY KEY REFERENCES curators ON DELETE CASCADE,
  code_hash bytea NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE curator_sessions (
  token_hash bytea PRIMARY KEY,
  curator_id uuid NOT NULL REFERENCES curators ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);

CREATE TABLE rate_limit_counters (
  key text PRIMARY KEY,
  request_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON rate_limit_counters (expires_at);

-- Every version that a client may have synced to. The first row is the version of the empty catalog.
CREATE TABLE catalog_versions (version bigint PRIMARY KEY);
INSERT INTO catalog_versions VALUES (floor(extract(epoch FROM clock_timestamp()) * 1000));

CREATE TABLE catalog_tombstones (
  entity_type text NOT NULL CHECK (entity_type IN ('campground', 'trail')),
  entity_id uuid NOT NULL,
  catalog_version bigint NOT NULL,
  PRIMARY KEY (entity_type, entity_id)
);
CREATE INDEX ON catalog_tombstones (catalog_version);

CREATE TABLE trails (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL CHECK (name <> ''),
  description text NOT NULL DEFAULT '',
  length_miles double precision NOT NULL CHECK (length_miles > 0),
  surface text NOT NULL CHECK (surface IN ('paved', 'hard', 'mixed', 'unpaved')),
  website text,
  phone text,
  route_polylines text[] NOT NULL DEFAULT '{}',
  revision integer NOT NULL DEFAULT 1,
  catalog_version bigint NOT NULL,
  updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON trails (catalog_version);

-- A link is undirected, so it is stored once, with the lower id first. trail_connections lists both directions.
CREATE TABLE trail_links (
  lower_trail_id uuid NOT NULL REFERENCES trails ON DELETE CASCADE,
  higher_trail_id uuid NOT NULL REFERENCES trails ON DELETE CASCADE,
  PRIMARY KEY (lower_trail_id, higher_trail_id),
  CHECK (lower_trail_id < higher_trail_id)
);
CREATE INDEX ON trail_links (higher_trail_id);

CREATE VIEW trail_connections (trail_id, connected_trail_id) AS
  SELECT lower_trail_id, higher_trail_id FROM trail_links
  UNION ALL
  SELECT higher_trail_id, lower_trail_id FROM trail_links;

CREATE TABLE campgrounds (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL CHECK (name <> ''),
  lat double precision CHECK (lat BETWEEN -90 AND 90),
  lon double precision CHECK (lon BETWEEN -180 AND 180),
  town text NOT NULL DEFAULT '',
  region text NOT NULL DEFAULT '',
  country text NOT NULL DEFAULT 'US' CHECK (country ~ '^[A-Z]{2}$'),
  hookup text CHECK (hookup IN ('full', 'partial', 'none')),
  accessible_restroom boolean NOT NULL DEFAULT false,
  hours jsonb NOT NULL DEFAULT '[]' CHECK (jsonb_typeof(hours) = 'array'),
  time_zone text,
  phone text,
  website text,
  ride_access_note text CHECK (char_length(ride_access_note) <= 280),
  hookup_note text CHECK (char_length(hookup_note) <= 280),
  -- Ride access is verified in every state but draft.
  state text NOT NULL DEFAULT 'draft' CHECK (state IN ('draft', 'verified', 'published', 'unpublished')),
  verified_at timestamptz,
  revision integer NOT NULL DEFAULT 1,
  catalog_version bigint NOT NULL,
  updated_at timestamptz NOT NULL DEFAULT now(),
  CONSTRAINT coordinates_are_paired CHECK ((lat IS NULL) = (lon IS NULL)),
  CONSTRAINT only_drafts_are_unverified CHECK ((state = 'draft') = (verified_at IS NULL)),
  CONSTRAINT published_is_complete CHECK (
    state <> 'published' OR (lat IS NOT NULL AND hookup IS NOT NULL AND time_zone IS NOT NULL)
  )
);
CREATE INDEX ON campgrounds (catalog_version);
CREATE INDEX ON campgrounds (lat, lon);

CREATE TABLE campground_trails (
  campground_id uuid NOT NULL REFERENCES campgrounds ON DELETE CASCADE,
  trail_id uuid NOT NULL REFERENCES trails ON DELETE CASCADE,
  PRIMARY KEY (campground_id, trail_id)
);
CREATE INDEX ON campground_trails (trail_id);

CREATE TABLE photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  campground_id uuid NOT NULL REFERENCES campgrounds ON DELETE CASCADE,
  position integer NOT NULL,
  caption text,
  thumbnail_jpeg bytea NOT NULL,
  full_jpeg bytea NOT NULL
);
CREATE INDEX ON photos (campground_id, position);

CREATE TABLE reviews (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  campground_id uuid NOT NULL REFERENCES campgrounds ON DELETE CASCADE,
  -- NULL marks a curator's review.
  purchaser_id text,
  rating integer NOT NULL CHECK (rating BETWEEN 1 AND 5),
  text text NOT NULL DEFAULT '' CHECK (char_length(text) <= 1000),
  author text NOT NULL CHECK (author <> ''),
  -- Millisecond precision lets a page cursor hold the exact value.
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (campground_id, purchaser_id)
);
CREATE INDEX ON reviews (campground_id, created_at DESC, id DESC) INCLUDE (rating);

-- Purchasers whose review of a campground was deleted by a curator.
CREATE TABLE blocked_reviewers (
  campground_id uuid NOT NULL REFERENCES campgrounds ON DELETE CASCADE,
  purchaser_id text NOT NULL,
  PRIMARY KEY (campground_id, purchaser_id)
);

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  campground_id uuid NOT NULL REFERENCES campgrounds ON DELETE CASCADE,
  review_id uuid REFERENCES reviews ON DELETE CASCADE,
  reason text NOT NULL,
  message text NOT NULL DEFAULT '' CHECK (char_length(message) <= 1000),
  created_at timestamptz NOT NULL DEFAULT now(),
  resolved_at timestamptz
);
CREATE INDEX ON reports (campground_id);
CREATE INDEX ON reports (review_id);

-- Down Migration

DROP VIEW trail_connections;
DROP TABLE reports, blocked_reviewers, reviews, photos, campground_trails, campgrounds, trail_links, trails,
  catalog_tombstones, catalog_versions, rate_limit_counters, curator_sessions, sign_in_codes, curators;
