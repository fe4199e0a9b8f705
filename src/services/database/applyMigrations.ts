import type { SqliteConnection } from '@/platform/sqlite';

import { ACCOUNT_SCHEMA } from './migrations/001-account';
import { HOTSPOT_SCHEMA } from './migrations/002-hotspots';
import { TRIP_SCHEMA } from './migrations/003-trips';
import { RECORDING_SCHEMA } from './migrations/004-recording';
import { QUOTE_SCHEMA } from './migrations/005-quotes';
import { FIELD_EDIT_SCHEMA } from './migrations/006-field-edits';
import { SCORING_SCHEMA } from './migrations/007-scoring';
import { QUOTE_FIGURE_SCHEMA } from './migrations/008-quote-figures';
import { ACCOUNT_RECOVERY_SCHEMA } from './migrations/009-account-recovery';
import { TRIP_DESCRIPTION_SCHEMA } from './migrations/010-trip-descriptions';

/** `MIGRATIONS` is append-only, because `user_version` stores the number of applied entries. */
const MIGRATIONS = [
  ACCOUNT_SCHEMA,
  HOTSPOT_SCHEMA,
  TRIP_SCHEMA,
  RECORDING_SCHEMA,
  QUOTE_SCHEMA,
  FIELD_EDIT_SCHEMA,
  SCORING_SCHEMA,
  QUOTE_FIGURE_SCHEMA,
  ACCOUNT_RECOVERY_SCHEMA,
  TRIP_DESCRIPTION_SCHEMA,
];

export async function applyMigrations(
  connection: SqliteConnection,
): Promise<void> {
  const [{ user_version: appliedCount }] = await connection.selectRows<{
    user_version: number;
  }>('PRAGMA user_version', []);

  for (let index = appliedCount; index < MIGRATIONS.length; index++) {
    try {
      await connection.executeScript(
        `BEGIN; ${MIGRATIONS[index]}; PRAGMA user_version = ${index + 1}; COMMIT;`,
      );
    } catch (error) {
      await connection.executeScript('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }
}
