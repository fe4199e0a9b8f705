import type { SqlValue } from '@/platform/sqlite';
import type { ChangeFeed } from '@/services/ChangeFeed';
import type { Database, SqlExecutor } from '@/services/database/Database';
import { ListenerSet } from '@/utils/ListenerSet';

/** Each `SyncTableName` is both a SQLite table name and a `ChangeTopic`. */
type SyncTableName = 'trips' | 'plans';

/** `MARK_LOCAL_SQL` holds SQL `SET` assignments that mark a row for upload. */
export const MARK_LOCAL_SQL = `
  sync_state = 'local', revision = revision + 1, sync_error_json = NULL`;

/** `RecordVersion` identifies the `revision` of a row at the time `readUpload` read it. */
export interface RecordVersion {
  id: string;
  revision: number;
}

/** `SyncError` is the error of a record's latest failed upload. */
export interface SyncError {
  code: string;
  message?: string;
}

export function parseSyncError(json: string | null): SyncError | null {
  return json === null ? null : (JSON.parse(json) as SyncError);
}

/**
 * `SyncTable` maintains the `sync_state` column and the `deleted_records` rows of one synced table.
 */
export class SyncTable {
  /** `localChanges` publishes after each local write that requires an upload. */
  readonly localChanges = new ListenerSet<void>();

  constructor(
    readonly name: SyncTableName,
    private readonly database: Database,
    private readonly changes: ChangeFeed,
  ) {}

  publishChange(): void {
    this.changes.publish(this.name);
  }

  publishLocalChange(): void {
    this.publishChange();
    this.localChanges.publish();
  }

  /** Deletes the row and its child rows, and inserts `id` into `deleted_records`. */
  async deleteRecord(userId: string, id: string): Promise<void> {
    await this.database.runTransaction(async (transaction) => {
      if ((await this.deleteRows(transaction, userId, [id])) === 0) return;
      await transaction.runStatement(
        'INSERT OR REPLACE INTO deleted_records VALUES (?, ?, ?, 1)',
        [userId, this.name, id],
      );
    });
    // `TRUNCATE` removes the copies of the deleted rows from the write-ahead log.
    await this.database.selectRows('PRAGMA wal_checkpoint(TRUNCATE)');
    this.publishLocalChange();
  }

  /** Deletes the rows of `ids`, for which the server has tombstones, and retains the ids. */
  async applyTombstones(
    executor: SqlExecutor,
    userId: string,
    ids: string[],
  ): Promise<void> {
    await this.deleteRows(executor, userId, ids);
    await executor.runStatement(
      'INSERT OR REPLACE INTO deleted_records SELECT ?, ?, value, 0 FROM json_each(?)',
      [userId, this.name, JSON.stringify(ids)],
    );
  }

  /** Returns the elements of `ids` that are in `deleted_records`. */
  async filterDeletedIds(
    executor: SqlExecutor,
    userId: string,
    ids: string[],
  ): Promise<string[]> {
    const rows = await executor.selectRows<{ record_id: string }>(
      `SELECT record_id FROM deleted_records
       WHERE user_id = ? AND table_name = ? AND record_id IN (SELECT value FROM json_each(?))`,
      [userId, this.name, JSON.stringify(ids)],
    );
    return rows.map((row) => row.record_id);
  }

  async listPendingDeleteIds(userId: string): Promise<string[]> {
    const rows = await this.database.selectRows<{ record_id: string }>(
      'SELECT record_id FROM deleted_records WHERE user_id = ? AND table_name = ? AND is_pending',
      [userId, this.name],
    );
    return rows.map((row) => row.record_id);
  }

  async hasErrorCode(userId: string | null, code: string): Promise<boolean> {
    const row = await this.database.selectRow(
      `SELECT 1 FROM ${this.name}
       WHERE user_id = ? AND sync_state = 'local' AND sync_error_json ->> 'code' = ? LIMIT 1`,
      [userId, code],
    );
    return row !== null;
  }

  listUnattemptedIds(userId: string): Promise<string[]> {
    return this.listLocalIds(userId, 'sync_error_json IS NULL');
  }

  listFailedIds(userId: string): Promise<string[]> {
    return this.listLocalIds(userId, 'sync_error_json IS NOT NULL');
  }

  markSynced(executor: SqlExecutor, version: RecordVersion): Promise<void> {
    return this.updateIfUnchanged(executor, version, ['synced', null]);
  }

  markFailed(
    executor: SqlExecutor,
    version: RecordVersion,
    error: SyncError,
  ): Promise<void> {
    return this.updateIfUnchanged(executor, version, [
      'local',
      JSON.stringify(error),
    ]);
  }

  private deleteRows(
    executor: SqlExecutor,
    userId: string,
    ids: string[],
  ): Promise<number> {
    return executor.runStatement(
      `DELETE FROM ${this.name}
       WHERE id IN (SELECT value FROM json_each(?)) AND +user_id = ?`,
      [JSON.stringify(ids), userId],
    );
  }

  private async listLocalIds(
    userId: string,
    conditionSql: string,
  ): Promise<string[]> {
    const rows = await this.database.selectRows<{ id: string }>(
      `SELECT id FROM ${this.name}
       WHERE user_id = ? AND sync_state = 'local' AND ${conditionSql} ORDER BY rowid`,
      [userId],
    );
    return rows.map((row) => row.id);
  }

  private async updateIfUnchanged(
    executor: SqlExecutor,
    { id, revision }: RecordVersion,
    stateAndError: SqlValue[],
  ): Promise<void> {
    await executor.runStatement(
      `UPDATE ${this.name} SET sync_state = ?, sync_error_json = ?
       WHERE id = ? AND revision = ?`,
      [...stateAndError, id, revision],
    );
  }
}
