export type SqlValue = string | number | null;

/**
 * `SqliteConnection` is one SQLite connection. Callers go through `Database`, which serializes
 * access.
 */
export interface SqliteConnection {
  /** Runs the statements in `sql`, which take no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs the single statement `sql` with `params`, and returns the number of changed rows. */
  runStatement(sql: string, params: SqlValue[]): Promise<number>;
  selectRows<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
}

export type SqliteOpener = () => Promise<SqliteConnection>;
