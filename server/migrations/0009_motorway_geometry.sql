-- Up Migration

-- scoring/OmittedMotorways. NULL when the source includes motorways, and for an earlier import.
ALTER TABLE region_datasets ADD COLUMN omitted_motorways json;

ALTER TABLE hotspots ADD COLUMN motorway_axis_deg smallint;

-- Down Migration

ALTER TABLE hotspots DROP COLUMN motorway_axis_deg;
ALTER TABLE region_datasets DROP COLUMN omitted_motorways;
