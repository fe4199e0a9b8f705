import type { SqliteConnection, SqliteOpener } from '@/platform/sqlite';

/** Simulates the death of the process: from a chosen statement on, no statement ever returns. */
export class KillableSqlite {
  private remainingCount = Infinity;
  private onKill = (): void => undefined;

  constructor(private readonly openSqlite: SqliteOpener) {}

  /** Resolves when the process dies, which is after `statementCount` more statements. */
  scheduleKill(statementCount: number): Promise<void> {
    this.remainingCount = statementCount;
    return new Promise((resolve) => {
      this.onKill = resolve;
    });
  }

  cancelKill(): void {
    this.remainingCount = Infinity;
  }

  async openConnection(): Promise<SqliteConnection> {
    const connection = await this.openSqlite();
    // SQLite discards the open transaction of a dead process.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    return {
      executeScript: connection.executeScript,
      runStatement: (sql, params) =>
        this.runIfAlive(() => connection.runStatement(sql, params)),
      selectRows: (sql, params) =>
        this.runIfAlive(() => connection.selectRows(sql, params)),
    };
  }

  private runIfAlive<Result>(
    runStatement: () => Promise<Result>,
  ): Promise<Result> {
    if (this.remainingCount-- > 0) return runStatement();
    this.onKill();
    return new Promise(() => undefined);
  }
}
