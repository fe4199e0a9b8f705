export const ACCOUNT_RECOVERY_SCHEMA = `
  -- The restoredAt value of the user's latest sign-in.
  ALTER TABLE local_users ADD COLUMN server_restored_at TEXT;

  -- 1 from a server restore until the server has confirmed that it stores the trip.
  ALTER TABLE trips ADD COLUMN is_unconfirmed INTEGER NOT NULL DEFAULT 0;

  -- Ids are retained after their upload, so that they can be uploaded again after a server restore.
  ALTER TABLE pending_deletes RENAME TO deleted_records;
  ALTER TABLE deleted_records ADD COLUMN is_pending INTEGER NOT NULL DEFAULT 1;
  CREATE INDEX pending_deleted_records ON deleted_records (user_id, table_name) WHERE is_pending;

  -- Has a row from an account deletion until the next sign-in.
  CREATE TABLE account_deletion_notice (singleton INTEGER PRIMARY KEY CHECK (singleton = 1));
`;
