import { expect, it, onTestFinished, vi } from 'vitest';
import { setUpTestServer, startTestServer } from '../testing/test-server';

const server = setUpTestServer([]);

it('rolls back a transaction whose work fails', async () => {
  const transaction = server.database.runInTransaction(async (client) => {
    await client.query('CREATE TABLE drafts ()');
    throw new Error('work failed');
  });

  await expect(transaction).rejects.toThrow('work failed');
  await expect(server.database.query('TABLE drafts')).rejects.toThrow(
    'does not exist',
  );
});

it('reads a date as text, so that no time zone shifts it', async () => {
  const { rows } = await server.database.query(
    "SELECT date '2000-02-29' AS day",
  );

  expect(rows).toEqual([{ day: '2000-02-29' }]);
});

it('skips a job while another instance runs it', async () => {
  const otherInstance = await startTestServer([], {
    DATABASE_URL: server.databaseUrl,
  });
  onTestFinished(otherInstance.stop);
  const otherJob = vi.fn(async () => {});

  await server.database.runUnlessLocked('job', () =>
    otherInstance.database.runUnlessLocked('job', otherJob),
  );
  await otherInstance.database.runUnlessLocked('job', otherJob);

  expect(otherJob).toHaveBeenCalledOnce();
});
