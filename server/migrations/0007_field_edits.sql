-- Up Migration

-- The session time zone determines the offset of a timestamp in JSON.
SET LOCAL timezone = 'UTC';

-- edit_times maps each edited field to the time of its latest edit (rules/fieldEdits.ts).
-- The previous schema stored one time for all fields of a row, which each field inherits.
ALTER TABLE trips
  ADD COLUMN is_reviewed boolean NOT NULL DEFAULT false,
  ADD COLUMN edit_times json NOT NULL DEFAULT '{}';
UPDATE trips SET edit_times = json_build_object('label', updated_at, 'isExcluded', updated_at)
WHERE updated_at > 'epoch';
ALTER TABLE trips DROP COLUMN updated_at;

-- A field that is absent from preferences has its value in DEFAULT_PREFERENCES (rules/preferences.ts).
ALTER TABLE users
  ADD COLUMN preferences json NOT NULL DEFAULT '{}',
  ADD COLUMN edit_times json NOT NULL DEFAULT '{}';
UPDATE users SET preferences = json_build_object(
  'trackingMode', tracking_mode, 'autoDetect', auto_detect, 'units', units,
  'appearance', appearance, 'homeRegion', home_region
);
UPDATE users SET edit_times = (
  SELECT json_object_agg(field, profile_updated_at) FROM json_object_keys(preferences) AS field
) WHERE profile_updated_at > 'epoch';
ALTER TABLE users
  DROP COLUMN tracking_mode,
  DROP COLUMN auto_detect,
  DROP COLUMN units,
  DROP COLUMN appearance,
  DROP COLUMN home_region,
  DROP COLUMN profile_updated_at;
