/**
 * `format_version` is 1 for a dataset stored without the new columns, which is
 * therefore downloaded again. `major_weight` is computed on first use.
 */
export const SCORING_SCHEMA = `
  ALTER TABLE hotspot_datasets ADD COLUMN format_version INTEGER NOT NULL DEFAULT 1;
  ALTER TABLE hotspot_datasets ADD COLUMN names_json TEXT NOT NULL
    DEFAULT '{"areaNames":[],"cityNames":[]}';
  ALTER TABLE hotspot_datasets ADD COLUMN major_weight REAL;
  ALTER TABLE coverage_polygons ADD COLUMN omitted_motorways_json TEXT;
  ALTER TABLE hotspots ADD COLUMN patterns_json TEXT;
  ALTER TABLE hotspots ADD COLUMN motorway_axis_deg INTEGER;

  -- Expires the region list, so that the next sync fetches it.
  UPDATE region_list SET fetched_at = 0;

  UPDATE trip_analyses SET analysis_json = json_insert(analysis_json,
    '$.scoringVersion', 1, '$.routeScore.motorwayShare', 0, '$.routeScore.stretches', json('[]'));
`;
