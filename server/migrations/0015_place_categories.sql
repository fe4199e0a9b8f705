-- Up Migration

-- `category` is the OSM tag that classifies the place, as `key/value`. The server prepends its
-- label to `detail` in the client's dialect.
ALTER TABLE places
  ADD COLUMN category text,
  ADD COLUMN area text,
  ADD COLUMN aliases text[] NOT NULL DEFAULT '{}';

-- Existing localities and stations have their label at the start of `detail`. Other existing rows
-- keep it there, with a null `category`, until `import-roads` replaces them.
UPDATE places
SET category = CASE split_part(detail, ' · ', 1)
      WHEN 'City' THEN 'place/city'
      WHEN 'Town' THEN 'place/town'
      WHEN 'Village' THEN 'place/village'
      WHEN 'Hamlet' THEN 'place/hamlet'
      WHEN 'Station' THEN 'railway/station'
      ELSE CASE WHEN importance > 0.55 THEN 'place/suburb' ELSE 'place/neighbourhood' END
    END,
    detail = split_part(detail, ' · ', 2)
WHERE kind = 'town' OR (kind = 'poi' AND split_part(detail, ' · ', 1) = 'Station');

CREATE INDEX places_locality_position_index ON places USING gist (position)
  WHERE kind = 'town' OR category = 'railway/station';
CREATE INDEX places_address_position_index ON places USING gist (position)
  WHERE kind IN ('address', 'junction');
