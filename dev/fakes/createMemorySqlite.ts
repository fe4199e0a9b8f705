import initSqlJs from 'sql.js';

import type {
  SqliteConnection,
  SqliteOpener,
  SqlValue,
} from '@/platform/sqlite';

async function openConnection(
  fileContent?: Uint8Array,
): Promise<SqliteConnection> {
  const database = new (await initSqlJs()).Database(fileContent);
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

/** Creates an in-memory sql.js database from `fileContent`, or an empty one. Every call of the returned opener yields the same connection. */
export function createMemorySqlite(fileContent?: Uint8Array): SqliteOpener {
  let connection: Promise<SqliteConnection> | undefined;
  return () => (connection ??= openConnection(fileContent));
}
