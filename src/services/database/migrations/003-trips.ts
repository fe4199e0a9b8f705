/**
 * Sync columns, shared by `trips` and `plans`: every local change advances
 * `revision`, and an upload sets `sync_state = 'synced'` only if `revision` is
 * still the one that it sent. Times are Unix milliseconds.
 */
const SYNC_COLUMNS = `
    sync_state TEXT NOT NULL CHECK (sync_state IN ('local', 'synced')),
    revision INTEGER NOT NULL DEFAULT 1,
    sync_error_json TEXT`;

export const TRIP_SCHEMA = `
  CREATE TABLE trips (
    id TEXT PRIMARY KEY,
    user_id TEXT NOT NULL REFERENCES local_users (id) ON DELETE CASCADE,
    source TEXT NOT NULL,
    started_at INTEGER NOT NULL,
    ended_at INTEGER NOT NULL,
    distance_m INTEGER NOT NULL,
    duration_s INTEGER NOT NULL,
    has_failed INTEGER NOT NULL,
    start_lat REAL,
    start_lon REAL,
    end_lat REAL,
    end_lon REAL,
    thumbnail_polyline TEXT NOT NULL,

    label TEXT,
    is_excluded INTEGER NOT NULL DEFAULT 0,
    updated_at INTEGER NOT NULL,
    has_pending_edit INTEGER NOT NULL DEFAULT 0,

    analysis_version INTEGER NOT NULL DEFAULT 0,
    region_code TEXT,
    score INTEGER,
    band TEXT,
    safer_alt_score INTEGER,
    safer_alt_extra_s INTEGER,

    status TEXT GENERATED ALWAYS AS (CASE
      WHEN is_excluded THEN 'excluded'
      WHEN has_failed THEN 'failed'
      WHEN analysis_version = 0 THEN 'processing'
      WHEN score IS NULL THEN 'unscored'
      ELSE 'scored'
    END) STORED,

    -- The analysis version that the server holds; NULL until it holds the track.
    server_analysis_version INTEGER,
    ${SYNC_COLUMNS}
  );
  CREATE INDEX trips_by_start ON trips (user_id, started_at, id);
  CREATE INDEX trips_by_status ON trips (user_id, status, started_at, score);
  CREATE INDEX trips_by_sync_state ON trips (user_id, sync_state);
  CREATE INDEX trips_by_analysis_version ON trips (user_id, analysis_version);

  CREATE TABLE trip_tracks (
    trip_id TEXT PRIMARY KEY REFERENCES trips (id) ON DELETE CASCADE,
    encoded_points TEXT NOT NULL
  );

  -- The TripAnalysis without its passes: score details, feedback and the safer alternative.
  CREATE TABLE trip_analyses (
    trip_id TEXT PRIMARY KEY REFERENCES trips (id) ON DELETE CASCADE,
    analysis_json TEXT NOT NULL
  );

  -- hotspot_json is a copy, so a refreshed dataset leaves the trip unchanged.
  CREATE TABLE trip_passes (
    trip_id TEXT NOT NULL REFERENCES trips (id) ON DELETE CASCADE,
    hotspot_id TEXT NOT NULL,
    offset_m REAL NOT NULL,
    passed_at INTEGER NOT NULL,
    hotspot_json TEXT NOT NULL
  );
  CREATE INDEX trip_passes_by_trip ON trip_passes (trip_id, hotspot_id);

  CREATE TABLE plans (
    id TEXT PRIMARY KEY,
    user_id TEXT NOT NULL REFERENCES local_users (id) ON DELETE CASCADE,
    created_at INTEGER NOT NULL,
    plan_json TEXT NOT NULL,
    ${SYNC_COLUMNS}
  );
  CREATE INDEX plans_by_creation ON plans (user_id, created_at);

  -- The pendingDelete state: the record is erased, and only its id waits for the server.
  CREATE TABLE pending_deletes (
    user_id TEXT NOT NULL REFERENCES local_users (id) ON DELETE CASCADE,
    table_name TEXT NOT NULL,
    record_id TEXT NOT NULL,
    PRIMARY KEY (user_id, table_name, record_id)
  );
`;
