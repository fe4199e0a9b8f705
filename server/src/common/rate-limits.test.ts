import { describe, expect, it } from 'vitest';
import { MAX_SYNC_BODY_BYTES } from '@rules/limits';
import { setUpTestServer } from '../testing/test-server';

const LIMIT = 3;

const server = setUpTestServer(() => ({
  RATE_LIMIT_PER_MINUTE: String(LIMIT + 1),
  AUTH_RATE_LIMIT_PER_MINUTE: String(LIMIT),
}));

it('limits sign-in attempts per IP address regardless of an untrusted X-Forwarded-For', async () => {
  const signIn = (attempt: number) =>
    server.api
      .post('/auth/signin')
      .set('X-Forwarded-For', `192.0.2.${attempt}`)
      .send({ email: 'driver@example.com', password: 'guess' });
  for (let attempt = 0; attempt < LIMIT; attempt++)
    await signIn(attempt).expect(401);

  const response = await signIn(LIMIT).expect(429);

  expect(response.body.code).toBe('rate_limited');
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});

it('counts the requests of two users at one IP address separately', async () => {
  const throttledUser = await server.createUser();
  const otherUser = await server.createUser();
  for (let count = 0; count <= LIMIT; count++)
    await throttledUser.api.get('/profile').expect(200);

  await throttledUser.api.get('/profile').expect(429);
  await otherUser.api.get('/profile').expect(200);
});

it('returns 429 before it parses the body', async () => {
  const { api } = await server.createUser();
  for (let count = 0; count <= LIMIT; count++)
    await api.put('/trips').send({ trips: [] });

  const response = await api
    .put('/trips')
    .type('json')
    .send('{'.repeat(MAX_SYNC_BODY_BYTES));

  expect(response.status).toBe(429);
});

describe('behind a trusted proxy', () => {
  const proxiedServer = setUpTestServer(() => ({
    TRUSTED_PROXY_COUNT: '1',
    AUTH_RATE_LIMIT_PER_MINUTE: String(LIMIT),
  }));

  it.each(['192.0.2.1', '[2001:db8::1]'])(
    'ignores the port after %s in X-Forwarded-For',
    async (address) => {
      const signIn = (port: number) =>
        proxiedServer.api
          .post('/auth/signin')
          .set('X-Forwarded-For', `${address}:${port}`)
          .send({});
      for (let port = 1; port <= LIMIT; port++) await signIn(port);

      const response = await signIn(LIMIT + 1);

      expect(response.body.code).toBe('rate_limited');
    },
  );
});
