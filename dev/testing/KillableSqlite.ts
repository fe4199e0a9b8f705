import type { SqliteConnection, SqliteOpener } from '@/platform/sqlite';

/** Simulates process termination: once `remainingCount` is exhausted, statement promises never settle. */
export class KillableSqlite {
  private remainingCount = Infinity;
  private onKill = (): void => undefined;

  constructor(private readonly openSqlite: SqliteOpener) {}

  /** Resolves at the simulated termination, after `statementCount` more statements. */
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
    // `ROLLBACK` emulates SQLite's recovery of a transaction that a terminated process left open.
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
