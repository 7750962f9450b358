-- Up Migration

CREATE TABLE nearby_places (
  category text NOT NULL CHECK (category IN ('attraction', 'restaurant', 'grocery', 'bike_shop')),
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lon double precision NOT NULL CHECK (lon BETWEEN -180 AND 180),
  name text NOT NULL CHECK (name <> ''),
  rating double precision CHECK (rating BETWEEN 0 AND 5),
  -- Identifies a place across imports, and answers the bounding box query with an index-only scan.
  PRIMARY KEY (category, lat, lon, name) INCLUDE (rating)
);

-- Down Migration

DROP TABLE nearby_places;
