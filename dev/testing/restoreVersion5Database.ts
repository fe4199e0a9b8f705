import { ACCOUNT_SCHEMA } from '@/services/database/migrations/001-account';
import { HOTSPOT_SCHEMA } from '@/services/database/migrations/002-hotspots';
import { TRIP_SCHEMA } from '@/services/database/migrations/003-trips';
import { RECORDING_SCHEMA } from '@/services/database/migrations/004-recording';
import { QUOTE_SCHEMA } from '@/services/database/migrations/005-quotes';
import type { SqliteConnection } from '@/platform/sqlite';

import { createMemorySqlite } from '../fakes/createMemorySqlite';
import type { TestPhone } from './TestPhone';

/** Replaces the database of `phone` with one at schema version 5, which its next query migrates. */
export async function restoreVersion5Database(
  phone: TestPhone,
): Promise<SqliteConnection> {
  const openSqlite = createMemorySqlite();
  const connection = await openSqlite();
  await connection.executeScript(
    `${ACCOUNT_SCHEMA}; ${HOTSPOT_SCHEMA}; ${TRIP_SCHEMA}; ${RECORDING_SCHEMA}; ${QUOTE_SCHEMA};
     PRAGMA user_version = 5;
     INSERT INTO local_users VALUES ('${phone.userId}', 'driver@example.com');
     INSERT INTO active_session VALUES (1, '${phone.userId}', 0);`,
  );
  phone.platform.openSqlite = openSqlite;
  phone.restartApp();
  return connection;
}
