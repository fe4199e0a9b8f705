import { PostgresCluster } from './PostgresCluster';
import { probePort } from './probePort';

async function getConnectionError(): Promise<string> {
  const unusedPort = await probePort(0);
  return PostgresCluster.connect(
    `postgres://driver:secret-password@127.0.0.1:${unusedPort}/postgres`,
  ).then(
    () => 'connected',
    (error: Error) => error.message,
  );
}

describe('PostgresCluster.connect', () => {
  it('names DATABASE_URL when PostgreSQL is unreachable', async () => {
    expect(await getConnectionError()).toMatch(
      /Cannot connect to PostgreSQL.*DATABASE_URL/s,
    );
  });

  it('omits the password from the error message', async () => {
    expect(await getConnectionError()).not.toContain('secret-password');
  });

  it('rejects a DATABASE_URL that is not a URL', async () => {
    await expect(PostgresCluster.connect('fairmile')).rejects.toThrow(
      'DATABASE_URL must be a URL',
    );
  });
});
