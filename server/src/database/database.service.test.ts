import { expect, it, onTestFinished, vi } from 'vitest';
import { parseConfig } from '../config/app-config';
import { setUpTestServer } from '../testing/test-server';
import { isTransientDatabaseError } from './database-errors';
import { DatabaseService } from './database.service';

const RECONNECT_TIMEOUT_MS = 20_000;

const server = setUpTestServer();

it('rolls back a transaction whose callback rejects', async () => {
  const transaction = server.database.runInTransaction(async (client) => {
    await client.query('CREATE TABLE drafts ()');
    throw new Error('work failed');
  });

  await expect(transaction).rejects.toThrow('work failed');
  await expect(server.database.query('TABLE drafts')).rejects.toThrow(
    'does not exist',
  );
});

it('returns a date column as a YYYY-MM-DD string', async () => {
  const { rows } = await server.database.query(
    "SELECT date '2000-02-29' AS day",
  );

  expect(rows).toEqual([{ day: '2000-02-29' }]);
});

it('discards the writes of a transaction that times out', async () => {
  const database = new DatabaseService(
    parseConfig({
      DATABASE_URL: server.databaseUrl,
      DATABASE_QUERY_TIMEOUT_MS: '1000',
    }),
  );
  onTestFinished(() => database.onApplicationShutdown());

  const transaction = database.runInTransaction(async (client) => {
    await client.query('CREATE TABLE drafts ()');
    await client.query('SELECT pg_sleep(60)');
  });

  await expect(transaction).rejects.toSatisfy(isTransientDatabaseError);
  await vi.waitFor(
    () =>
      expect(database.query('TABLE drafts')).rejects.toThrow('does not exist'),
    RECONNECT_TIMEOUT_MS,
  );
});
