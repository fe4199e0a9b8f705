-- Up Migration

-- Every synced write takes its change number from this column and holds the row lock
-- until it commits. A user's changes therefore become visible in numeric order, and a
-- cursor cannot skip one.
ALTER TABLE users ADD COLUMN last_change_number bigint NOT NULL DEFAULT 0;

-- Ids come from the phone, so they are unique per user only.
CREATE TABLE trips (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  change_number bigint NOT NULL,

  -- The recording, fixed by the first upload. track is encoded by rules/trackCodec.ts.
  source text NOT NULL CHECK (source IN ('auto', 'manual')),
  started_at timestamptz NOT NULL,
  ended_at timestamptz NOT NULL CHECK (ended_at >= started_at),
  distance_m integer NOT NULL CHECK (distance_m >= 0),
  duration_s integer NOT NULL CHECK (duration_s >= 0),
  has_failed boolean NOT NULL,
  track text NOT NULL,

  -- The user's edits; the latest updated_at wins.
  label text,
  is_excluded boolean NOT NULL,
  updated_at timestamptz NOT NULL,

  -- The phone's score, passes and feedback; the highest analysis_version wins.
  analysis_version integer NOT NULL,
  analysis json,

  -- What the server derives from the track. Only these columns count toward quotes.
  track_period tstzrange NOT NULL,
  verified_score smallint CHECK (verified_score BETWEEN 0 AND 100),
  dataset_fingerprint text NOT NULL,

  size_bytes integer GENERATED ALWAYS AS (
    octet_length(track) + coalesce(octet_length(analysis::text), 0)
  ) STORED,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX trips_change_number_idx ON trips (user_id, change_number);
CREATE INDEX trips_dataset_fingerprint_idx ON trips (dataset_fingerprint);

CREATE TABLE planned_routes (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  change_number bigint NOT NULL,
  created_at timestamptz NOT NULL,
  origin_label text NOT NULL,
  dest_label text NOT NULL,
  origin json NOT NULL,
  destination json NOT NULL,
  route json NOT NULL,
  score smallint CHECK (score BETWEEN 0 AND 100),
  size_bytes integer GENERATED ALWAYS AS (octet_length(route::text)) STORED,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX planned_routes_change_number_idx ON planned_routes (user_id, change_number);

CREATE TABLE tombstones (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  table_name text NOT NULL CHECK (table_name IN ('trips', 'planned_routes')),
  id uuid NOT NULL,
  change_number bigint NOT NULL,
  PRIMARY KEY (user_id, table_name, id)
);
CREATE INDEX tombstones_change_number_idx ON tombstones (user_id, table_name, change_number);
