-- Up Migration

CREATE TABLE campground_imports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  file_name text NOT NULL,
  imported_count integer NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);

-- Keeps the name and position that the file gave, so that a row is still a duplicate after a curator has corrected them.
CREATE TABLE imported_campgrounds (
  campground_id uuid PRIMARY KEY REFERENCES campgrounds ON DELETE CASCADE,
  import_id uuid NOT NULL REFERENCES campground_imports ON DELETE CASCADE,
  source_name text NOT NULL,
  source_lat double precision NOT NULL,
  source_lon double precision NOT NULL
);
CREATE INDEX ON imported_campgrounds (import_id);

-- Down Migration

DROP TABLE imported_campgrounds, campground_imports;
