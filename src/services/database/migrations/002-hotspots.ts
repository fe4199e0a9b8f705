/** Public crash data, shared by every user of the phone. Times are Unix milliseconds. */
export const HOTSPOT_SCHEMA = `
  CREATE TABLE region_list (
    singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
    fetched_at INTEGER NOT NULL
  );

  -- 'listed' is what the server offers; only 'active' has all of its hotspots.
  -- 'retired' rows wait for their hotspots to be deleted in batches.
  CREATE TABLE hotspot_datasets (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    region_code TEXT NOT NULL,
    state TEXT NOT NULL
      CHECK (state IN ('listed', 'downloading', 'active', 'retired')),
    dataset_version TEXT NOT NULL,
    e_ref REAL NOT NULL,
    hotspot_count INTEGER NOT NULL,
    download_bytes INTEGER NOT NULL,
    source_json TEXT NOT NULL,
    south REAL NOT NULL,
    west REAL NOT NULL,
    north REAL NOT NULL,
    east REAL NOT NULL,
    downloaded_count INTEGER NOT NULL DEFAULT 0,
    next_cursor TEXT
  );
  CREATE UNIQUE INDEX hotspot_datasets_by_region
    ON hotspot_datasets (region_code, state) WHERE state <> 'retired';

  CREATE TABLE coverage_polygons (
    dataset_id INTEGER PRIMARY KEY
      REFERENCES hotspot_datasets (id) ON DELETE CASCADE,
    polygon_json TEXT NOT NULL
  );

  -- Clustered by grid cell, so that a route reads a few contiguous pages.
  CREATE TABLE hotspots (
    dataset_id INTEGER NOT NULL REFERENCES hotspot_datasets (id),
    cell_id INTEGER NOT NULL,
    id TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    fatal INTEGER NOT NULL,
    serious INTEGER NOT NULL,
    slight INTEGER NOT NULL,
    period_years INTEGER NOT NULL,
    weight REAL NOT NULL,
    road_names_json TEXT NOT NULL,
    PRIMARY KEY (dataset_id, cell_id, id)
  ) WITHOUT ROWID;
`;
