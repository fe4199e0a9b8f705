import { Injectable } from '@nestjs/common';
import { DatabaseService } from '../database/database.service';
import type { SyncedTable } from '../sync/change-feed.repository';
import { takePage } from '../sync/sync.service';

/**
 * `EXPORTED_TABLES` holds the user-scoped tables that `streamRows` exports unchanged;
 * `ExportService` formats the others.
 */
export const EXPORTED_TABLES = [
  'quote_consents',
  'quote_consent_events',
  'quote_requests',
  'insurer_submissions',
  'quotes',
  'insurer_call_counts',
  'quote_excluded_trips',
  'quote_deleted_trip_counts',
  'trip_verifications',
  'tombstones',
  'sessions',
  'refresh_tokens',
  'known_addresses',
  'password_reset_codes',
] as const;

const EXCLUDED_COLUMN_PATTERN = /^(user_id|ctid)$|_hash$/;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';
const ROWS_PER_QUERY = 2000;
const TIME_COLUMNS: Record<SyncedTable, string> = {
  trips: 'started_at',
  planned_routes: 'created_at',
};

interface RecordSize {
  id: string;
  sizeBytes: number;
}

export function toCamelCase(name: string): string {
  return name.replace(/_(\w)/g, (_match, letter: string) =>
    letter.toUpperCase(),
  );
}

function formatRow(row: object): object {
  return Object.fromEntries(
    Object.entries(row)
      .filter(([column]) => !EXCLUDED_COLUMN_PATTERN.test(column))
      .map(([column, value]) => [toCamelCase(column), value]),
  );
}

@Injectable()
export class ExportRepository {
  constructor(private readonly database: DatabaseService) {}

  /** Paginates by `ctid`, because the tables have no key in common. */
  async *streamRows(
    table: (typeof EXPORTED_TABLES)[number],
    userId: string,
  ): AsyncGenerator<object[]> {
    let cursor = '(0,0)';
    for (;;) {
      const { rows } = await this.database.query<{ ctid: string }>(
        `SELECT ctid, * FROM ${table} WHERE user_id = $1 AND ctid > $2 ORDER BY ctid LIMIT $3`,
        [userId, cursor, ROWS_PER_QUERY],
      );
      if (rows.length > 0) yield rows.map(formatRow);
      if (rows.length < ROWS_PER_QUERY) return;
      cursor = rows[rows.length - 1].ctid;
    }
  }

  /**
   * Yields the ids of the rows of `userId` in `table`, in groups that are each within the limits of
   * a pull page.
   */
  async *streamIds(
    table: SyncedTable,
    userId: string,
  ): AsyncGenerator<string[]> {
    const timeColumn = TIME_COLUMNS[table];
    let cursor = ['-infinity', NIL_UUID];
    for (;;) {
      const { rows } = await this.database.query<RecordSize & { time: string }>(
        `SELECT id, size_bytes AS "sizeBytes", ${timeColumn}::text AS time FROM ${table}
         WHERE user_id = $1 AND (${timeColumn}, id) > ($2, $3) ORDER BY ${timeColumn}, id LIMIT $4`,
        [userId, ...cursor, ROWS_PER_QUERY],
      );
      const lastRow = rows.at(-1);
      if (!lastRow) return;
      cursor = [lastRow.time, lastRow.id];
      while (rows.length > 0)
        yield rows.splice(0, takePage(rows).length).map(({ id }) => id);
    }
  }
}
