import { createMemorySqlite } from '@dev/fakes/createMemorySqlite';

import { Database } from './Database';

const INSERT_USER_SQL =
  "INSERT INTO local_users (id, email) VALUES (?, 'driver@example.com')";

async function listUserIds(database) {
  return (await database.selectRows('SELECT id FROM local_users')).map(
    ({ id }) => id,
  );
}

it('commits a write that is concurrent with a rolled-back transaction', async () => {
  const database = new Database(createMemorySqlite());

  await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await transaction.runStatement(INSERT_USER_SQL, ['rolled-back']);
      throw new Error('abort');
    }),
    database.runStatement(INSERT_USER_SQL, ['concurrent']),
  ]);

  expect(await listUserIds(database)).toEqual(['concurrent']);
});

it('persists rows across connections', async () => {
  const openSqlite = createMemorySqlite();
  await new Database(openSqlite).runStatement(INSERT_USER_SQL, ['stored']);

  expect(await listUserIds(new Database(openSqlite))).toEqual(['stored']);
});

it('cascades deletes from local_users to every table that stores user data', async () => {
  const database = new Database(createMemorySqlite());

  const unownedTables = await database.selectRows(
    `WITH RECURSIVE owned (name) AS (
       SELECT 'local_users'
       UNION
       SELECT child.name FROM owned, sqlite_schema child, pragma_foreign_key_list(child.name) reference
       WHERE reference."table" = owned.name AND reference.on_delete = 'CASCADE'
     )
     SELECT name FROM sqlite_schema
     WHERE type = 'table' AND name NOT LIKE 'sqlite%' AND name NOT IN owned ORDER BY name`,
  );

  expect(unownedTables.map(({ name }) => name)).toEqual([
    'account_deletion_notice',
    'coverage_polygons',
    'hotspot_datasets',
    'hotspots',
    'region_list',
  ]);
});
