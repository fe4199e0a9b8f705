-- Up Migration

-- The directories in service under ROUTING_DATA_DIR. Keeping the pointer here lets a graph
-- switch in the same transaction as the places or hotspots that it was built from.
CREATE TABLE road_graphs (
  country_code text PRIMARY KEY CHECK (country_code IN ('GB', 'US')),
  extracts jsonb NOT NULL,
  base_tiles_id uuid NOT NULL,
  served_tiles_id uuid NOT NULL
);

CREATE TABLE roads (
  country_code text NOT NULL,
  name text,
  road_class text NOT NULL,
  polyline text NOT NULL,
  bounds box NOT NULL
);

CREATE INDEX roads_bounds_index ON roads USING gist (bounds);

CREATE TABLE places (
  country_code text NOT NULL,
  id text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('town', 'street', 'junction', 'address', 'postcode', 'poi')),
  name text NOT NULL,
  detail text NOT NULL,
  importance real NOT NULL,
  -- (longitude, latitude)
  position point NOT NULL,
  terms tsvector NOT NULL
);

CREATE INDEX places_terms_index ON places USING gin (terms);
CREATE INDEX places_position_index ON places USING gist (position)
  WHERE kind NOT IN ('address', 'junction');

-- The vocabulary for spelling correction.
CREATE TABLE place_words (
  word text NOT NULL,
  country_code text NOT NULL,
  PRIMARY KEY (word, country_code)
);
