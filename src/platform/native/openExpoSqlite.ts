import { openDatabaseAsync } from 'expo-sqlite';

import type { SqliteConnection } from '../sqlite';

export async function openExpoSqlite(): Promise<SqliteConnection> {
  const database = await openDatabaseAsync('fairmile.db');
  return {
    executeScript: (sql) => database.execAsync(sql),
    runStatement: async (sql, params) =>
      (await database.runAsync(sql, params)).changes,
    selectRows: (sql, params) => database.getAllAsync(sql, params),
  };
}
