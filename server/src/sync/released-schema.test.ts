import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Client } from 'pg';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { SERVER_DIRECTORY } from '../config/server-directory';
import {
  createDatabase,
  type TemporaryDatabase,
} from '../testing/create-database';

const MIGRATION_DIRECTORY = join(SERVER_DIRECTORY, 'migrations');
const RELEASED_MIGRATION_COUNT = 6;
const EDITED_AT = '2026-01-15T09:30:00.123+00:00';

let database: TemporaryDatabase;
let client: Client;

async function applyMigrations(fileNames: string[]): Promise<void> {
  for (const fileName of fileNames) {
    const sql = await readFile(join(MIGRATION_DIRECTORY, fileName), 'utf8');
    await client.query(sql.split('-- Down Migration')[0]);
  }
}

beforeAll(async () => {
  database = await createDatabase();
  client = new Client(database.url);
  await client.connect();
  const fileNames = (await readdir(MIGRATION_DIRECTORY)).sort();
  await applyMigrations(fileNames.slice(0, RELEASED_MIGRATION_COUNT));
  await client.query(`
    INSERT INTO users (email, password_hash, tracking_mode, auto_detect, home_region, profile_updated_at)
    VALUES ('driver@example.com', '', 'saver', false, 'GB', '${EDITED_AT}');
    INSERT INTO trips (
      user_id, id, change_number, source, started_at, ended_at, distance_m, duration_s, has_failed, track,
      label, is_excluded, updated_at, analysis_version, track_period, dataset_fingerprint
    )
    SELECT id, gen_random_uuid(), 1, 'auto', now(), now(), 0, 0, false, '',
      label, false, updated_at::timestamptz, 0, 'empty', ''
    FROM users, (VALUES ('Gym', '${EDITED_AT}'), (NULL, 'epoch')) AS edits (label, updated_at);
    INSERT INTO sessions (user_id, expires_at) SELECT id, 'infinity' FROM users;
    INSERT INTO refresh_tokens (token_hash, session_id, user_id, rotated_at)
    SELECT token_hash::bytea, id, user_id, rotated_at::timestamptz
    FROM sessions, (VALUES ('a', '2026-01-01'), ('b', '2026-01-02'), ('c', NULL), ('d', NULL)) AS tokens (token_hash, rotated_at)`);
  await applyMigrations(fileNames.slice(RELEASED_MIGRATION_COUNT));
});

afterAll(async () => {
  await client.end();
  await database.drop();
});

it('migrates the setting columns and their edit time', async () => {
  const { rows } = await client.query(
    'SELECT preferences, edit_times FROM users',
  );

  expect(rows).toMatchObject([
    {
      preferences: {
        trackingMode: 'saver',
        autoDetect: false,
        units: 'miles',
        appearance: 'system',
        homeRegion: 'GB',
      },
      edit_times: { trackingMode: EDITED_AT, autoDetect: EDITED_AT },
    },
  ]);
});

it('assigns edit times only to edited trips', async () => {
  const { rows } = await client.query(
    'SELECT label, edit_times FROM trips ORDER BY label',
  );

  expect(rows).toEqual([
    { label: 'Gym', edit_times: { label: EDITED_AT, isExcluded: EDITED_AT } },
    { label: null, edit_times: {} },
  ]);
});

it('assigns refresh token generations in rotation order', async () => {
  const { rows } = await client.query(
    'SELECT generation FROM refresh_tokens ORDER BY token_hash',
  );

  expect(rows.map(({ generation }) => generation)).toEqual([1, 2, 3, 3]);
});

it('initializes storage_bytes from the stored trips', async () => {
  const { rows } = await client.query('SELECT storage_bytes FROM users');

  expect(rows).toEqual([{ storage_bytes: String(2 * 4096) }]);
});
