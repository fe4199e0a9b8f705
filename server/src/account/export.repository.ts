import { Injectable } from '@nestjs/common';
import { DatabaseService } from '../database/database.service';
import type { SyncedTable } from '../sync/change-feed.repository';

/** The user-scoped tables that `listRows` exports unchanged; `ExportService` formats the others. */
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

const EXCLUDED_COLUMN_PATTERN = /^user_id$|_hash$/;

export function toCamelCase(name: string): string {
  return name.replace(/_(\w)/g, (_match, letter: string) =>
    letter.toUpperCase(),
  );
}

@Injectable()
export class ExportRepository {
  constructor(private readonly database: DatabaseService) {}

  async listRows(
    table: (typeof EXPORTED_TABLES)[number],
    userId: string,
  ): Promise<object[]> {
    const { rows } = await this.database.query(
      `SELECT * FROM ${table} WHERE user_id = $1`,
      [userId],
    );
    return rows.map((row) =>
      Object.fromEntries(
        Object.entries(row)
          .filter(([column]) => !EXCLUDED_COLUMN_PATTERN.test(column))
          .map(([column, value]) => [toCamelCase(column), value]),
      ),
    );
  }

  async listIds(table: SyncedTable, userId: string): Promise<string[]> {
    const { rows } = await this.database.query<{ id: string }>(
      `SELECT id FROM ${table} WHERE user_id = $1 ORDER BY change_number`,
      [userId],
    );
    return rows.map(({ id }) => id);
  }
}
