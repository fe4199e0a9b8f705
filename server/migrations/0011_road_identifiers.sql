-- Up Migration

-- Traffic counts are matched to roads by these columns. Both are NULL until import-roads runs again.
ALTER TABLE roads ADD COLUMN way_id bigint, ADD COLUMN ref text;

-- Down Migration

ALTER TABLE roads DROP COLUMN way_id, DROP COLUMN ref;
