import { Injectable } from '@nestjs/common';
import { createUnauthorizedError } from '../common/api-error';
import { type AppConfig, InjectConfig } from '../config/app-config';
import { DatabaseService, type Queryable } from '../database/database.service';

const BYTES_PER_MB = 1024 * 1024;

/** Each `SyncedTable` has the columns `user_id`, `id`, `change_number` and `size_bytes`. */
export type SyncedTable = 'trips' | 'planned_routes';

export interface UserCollection {
  userId: string;
  table: SyncedTable;
}

export interface Change {
  id: string;
  changeNumber: string;
  sizeBytes: number;
  isDeleted: boolean;
}

@Injectable()
export class ChangeFeedRepository {
  constructor(
    private readonly database: DatabaseService,
    @InjectConfig() private readonly config: AppConfig,
  ) {}

  /**
   * Runs `write` in a transaction that locks the user row and reserves `changeCount` consecutive
   * change numbers. Numbers are at least the current time in microseconds, so that cursors remain
   * valid after a database restore.
   */
  writeChanges<Result>(
    userId: string,
    changeCount: number,
    write: (
      client: Queryable,
      firstChangeNumber: number,
      isQuotaReached: boolean,
    ) => Promise<Result>,
  ): Promise<Result> {
    return this.database.runInTransaction(async (client) => {
      const { rows } = await client.query<{
        lastNumber: string;
        isQuotaReached: boolean;
      }>(
        `UPDATE users SET last_change_number = $2 + greatest(
           last_change_number, (extract(epoch FROM now()) * 1e6)::bigint
         ) WHERE id = $1 RETURNING last_change_number AS "lastNumber", storage_bytes >= $3 AS "isQuotaReached"`,
        [userId, changeCount, this.config.ACCOUNT_QUOTA_MB * BYTES_PER_MB],
      );
      if (rows.length === 0) throw createUnauthorizedError();
      return write(
        client,
        Number(rows[0].lastNumber) - changeCount + 1,
        rows[0].isQuotaReached,
      );
    });
  }

  /** Returns the elements of `ids` that have a tombstone, preserving their letter case. */
  async listDeletedIds(
    client: Queryable,
    { userId, table }: UserCollection,
    ids: string[],
  ): Promise<string[]> {
    const { rows } = await client.query<{ candidate: string }>(
      `SELECT candidate FROM unnest($3::text[]) AS candidate
       JOIN tombstones ON user_id = $1 AND table_name = $2 AND id = candidate::uuid`,
      [userId, table, ids],
    );
    return rows.map(({ candidate }) => candidate);
  }

  /**
   * Deletes the records with `ids`. Below the quota, tombstones are also created for unknown `ids`,
   * because their uploads can still be in flight.
   */
  async deleteRecords(
    { userId, table }: UserCollection,
    ids: string[],
  ): Promise<void> {
    await this.writeChanges(
      userId,
      ids.length,
      (client, firstChangeNumber, isQuotaReached) =>
        client.query(
          `WITH deleted AS (DELETE FROM ${table} WHERE user_id = $1 AND id = ANY($3) RETURNING id)
         INSERT INTO tombstones (user_id, table_name, id, change_number)
         SELECT $1, $2, id, $4 + ordinality - 1 FROM unnest($3::uuid[]) WITH ORDINALITY AS ids (id)
         WHERE NOT $5 OR id IN (SELECT id FROM deleted)
         ON CONFLICT DO NOTHING`,
          [userId, table, ids, firstChangeNumber, isQuotaReached],
        ),
    );
  }

  async listChanges(
    { userId, table }: UserCollection,
    afterChangeNumber: string,
    limit: number,
  ): Promise<Change[]> {
    const { rows } = await this.database.query<Change>(
      `(SELECT id, change_number AS "changeNumber", size_bytes AS "sizeBytes", false AS "isDeleted"
        FROM ${table} WHERE user_id = $1 AND change_number > $3
        ORDER BY change_number LIMIT $4)
       UNION ALL
       (SELECT id, change_number, 0, true
        FROM tombstones WHERE user_id = $1 AND table_name = $2 AND change_number > $3
        ORDER BY change_number LIMIT $4)
       ORDER BY "changeNumber" LIMIT $4`,
      [userId, table, afterChangeNumber, limit],
    );
    return rows;
  }
}
