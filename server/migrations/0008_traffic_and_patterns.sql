-- Up Migration

-- One row per count point, from the latest year in the imported files.
CREATE TABLE traffic_counts (
  country_code text NOT NULL,
  region_code text NOT NULL,
  road_name text,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  -- Annual average, summed over both directions.
  vehicles_per_day real NOT NULL CHECK (vehicles_per_day > 0),
  year integer
);

-- An array of HotspotPattern, or NULL when the hotspot has none.
ALTER TABLE hotspots ADD COLUMN patterns json;

-- Down Migration

ALTER TABLE hotspots DROP COLUMN patterns;
DROP TABLE traffic_counts;
