import initSqlJs from 'sql.js';

import type {
  SqliteConnection,
  SqliteOpener,
  SqlValue,
} from '@/platform/sqlite';

async function openConnection(): Promise<SqliteConnection> {
  const database = new (await initSqlJs()).Database();
  return {
    async executeScript(sql) {
      database.exec(sql);
    },
    async runStatement(sql, params) {
      return database.run(sql, params).getRowsModified();
    },
    async selectRows<Row>(sql: string, params: SqlValue[]) {
      const statement = database.prepare(sql, params);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}

/** Real SQLite in memory. Each call of the opener gives the same data, as a file would. */
export function createMemorySqlite(): SqliteOpener {
  let connection: Promise<SqliteConnection> | undefined;
  return () => (connection ??= openConnection());
}
