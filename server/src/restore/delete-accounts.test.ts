import { expect, it, onTestFinished } from 'vitest';
import { signUpUser } from '../testing/api-client';
import { runCli } from '../testing/cli-process';
import { startServerProcess } from '../testing/server-process';
import { setUpTestServer } from '../testing/test-server';

const server = setUpTestServer();

it('logs the deletedUserId of a deleted account at level warn', async () => {
  const { url, getOutput, stop } = await startServerProcess({
    DATABASE_URL: server.databaseUrl,
  });
  onTestFinished(() => stop());
  const { api, id, password } = await signUpUser(url);

  await api.delete('/account').send({ password });

  await expect
    .poll(getOutput)
    .toMatch(new RegExp(`"level":40.*"deletedUserId":"${id}"`));
});

it('deletes no account when one of the ids is not a UUID', async () => {
  const { api, id } = await server.createUser();

  await expect(
    runCli({ DATABASE_URL: server.databaseUrl }, [
      'delete-accounts',
      id,
      'driver@example.com',
    ]),
  ).rejects.toMatchObject({
    stderr: expect.stringContaining('must be UUIDs'),
  });

  await api.get('/profile').expect(200);
});
