import type {
  SqliteConnection,
  SqliteOpener,
  SqlValue,
} from '@/platform/sqlite';
import { TaskQueue } from '@/utils/TaskQueue';

import { applyMigrations } from './applyMigrations';

export interface SqlExecutor {
  /** Returns the number of rows that `sql` changed. */
  runStatement(sql: string, params?: SqlValue[]): Promise<number>;
  selectRows<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  selectRow<Row>(sql: string, params?: SqlValue[]): Promise<Row | null>;
}

/**
 * Serializes every SQLite operation through `queue` on one connection, because overlapping expo-sqlite
 * transactions are not isolated.
 */
export class Database implements SqlExecutor {
  private readonly queue = new TaskQueue();
  private executor: SqlExecutor | null = null;

  constructor(private readonly openSqlite: SqliteOpener) {}

  runStatement(sql: string, params?: SqlValue[]): Promise<number> {
    return this.enqueue((executor) => executor.runStatement(sql, params));
  }

  selectRows<Row>(sql: string, params?: SqlValue[]): Promise<Row[]> {
    return this.enqueue((executor) => executor.selectRows<Row>(sql, params));
  }

  selectRow<Row>(sql: string, params?: SqlValue[]): Promise<Row | null> {
    return this.enqueue((executor) => executor.selectRow<Row>(sql, params));
  }

  /**
   * Runs `work` in a transaction. `work` must use only its `transaction` argument, because a call
   * on this `Database` would deadlock.
   */
  runTransaction<Result>(
    work: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    return this.enqueue(async (executor) => {
      await executor.runStatement('BEGIN IMMEDIATE');
      try {
        const result = await work(executor);
        await executor.runStatement('COMMIT');
        return result;
      } catch (error) {
        // `ROLLBACK` fails when SQLite has already rolled back, for example after `SQLITE_FULL`.
        await executor.runStatement('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
  }

  private enqueue<Result>(
    work: (executor: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    return this.queue.runTask(async () => {
      this.executor ??= await this.connect();
      return work(this.executor);
    });
  }

  private async connect(): Promise<SqlExecutor> {
    const connection = await this.openSqlite();
    await connection.executeScript(
      'PRAGMA auto_vacuum = FULL; PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;',
    );
    await applyMigrations(connection);
    return createExecutor(connection);
  }
}

function createExecutor(connection: SqliteConnection): SqlExecutor {
  return {
    runStatement: (sql, params = []) => connection.runStatement(sql, params),
    selectRows: (sql, params = []) => connection.selectRows(sql, params),
    async selectRow<Row>(sql: string, params: SqlValue[] = []) {
      const rows = await connection.selectRows<Row>(sql, params);
      return rows[0] ?? null;
    },
  };
}
