import type { Queryable } from '../../database/database.service';

/** `readUserRows` requires a `user_id` column in every table that is not in `SHARED_TABLES`. */
const SHARED_TABLES = [
  'schema_migrations',
  'region_datasets',
  'hotspots',
  'traffic_counts',
  'road_graphs',
  'roads',
  'places',
  'place_words',
  'erasure_notices',
  'job_runs',
  'attempt_counts',
  'database_restores',
  'deleted_credentials',
];

export async function listUserTables(database: Queryable): Promise<string[]> {
  const { rows } = await database.query<{ name: string }>(
    `SELECT tablename AS name FROM pg_tables
     WHERE schemaname = current_schema() AND tablename <> ALL($1) ORDER BY name`,
    [SHARED_TABLES],
  );
  return rows.map(({ name }) => name);
}

/** Returns the rows of `userId` as text, keyed by table name. */
export async function readUserRows(
  database: Queryable,
  userId: string,
): Promise<Record<string, string[]>> {
  const rowsByTable: Record<string, string[]> = {};
  for (const table of await listUserTables(database)) {
    const { rows } = await database.query<{ text: string }>(
      `SELECT record::text AS text FROM ${table} AS record
       WHERE ${table === 'users' ? 'id' : 'user_id'} = $1 ORDER BY text`,
      [userId],
    );
    rowsByTable[table] = rows.map(({ text }) => text);
  }
  return rowsByTable;
}
