-- Up Migration

CREATE TABLE region_datasets (
  region_code text PRIMARY KEY,
  dataset_version text NOT NULL,
  e_ref double precision NOT NULL CHECK (e_ref > 0),
  coverage_polygon json NOT NULL,
  -- The bounding box of coverage_polygon, as (lon, lat) corners.
  coverage_bounds box NOT NULL,
  hotspot_count integer NOT NULL CHECK (hotspot_count >= 0),
  download_bytes integer NOT NULL CHECK (download_bytes >= 0),
  source_name text NOT NULL,
  attribution text NOT NULL,
  first_year integer,
  last_year integer,
  severity_detail text NOT NULL CHECK (severity_detail IN ('full', 'noSeriousLevel', 'fatalOnly')),
  omits_motorways boolean NOT NULL,
  covers_whole_region boolean NOT NULL,
  imported_at timestamptz NOT NULL DEFAULT now(),
  CHECK (first_year <= last_year)
);

CREATE TABLE hotspots (
  region_code text NOT NULL REFERENCES region_datasets ON DELETE CASCADE,
  -- Zero-based and contiguous within a region, so that a page is an index range.
  row_index integer NOT NULL,
  id text NOT NULL,
  -- The grid cell of scoring/getCellId.
  cell_id integer NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  fatal integer NOT NULL CHECK (fatal >= 0),
  serious integer NOT NULL CHECK (serious >= 0),
  slight integer NOT NULL CHECK (slight >= 0),
  period_years integer NOT NULL CHECK (period_years > 0),
  weight double precision NOT NULL CHECK (weight >= 0),
  road_names text[] NOT NULL,
  PRIMARY KEY (region_code, row_index)
);

CREATE INDEX hotspots_cell_id_index ON hotspots (cell_id, region_code);

-- Down Migration

DROP TABLE hotspots;
DROP TABLE region_datasets;
