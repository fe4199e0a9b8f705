/**
 * The columns of `TRIP_DESCRIPTION_SCHEMA` are derived on each device and are not synced.
 * `areas_requested_at` is NULL until `start_area` and `end_area` have been requested from the
 * server.
 */
export const TRIP_DESCRIPTION_SCHEMA = `
  ALTER TABLE trips ADD COLUMN suspicion TEXT;
  ALTER TABLE trips ADD COLUMN start_area TEXT;
  ALTER TABLE trips ADD COLUMN end_area TEXT;
  ALTER TABLE trips ADD COLUMN areas_requested_at INTEGER;
  CREATE INDEX trips_without_areas ON trips (user_id, areas_requested_at)
    WHERE start_area IS NULL OR end_area IS NULL;
`;
