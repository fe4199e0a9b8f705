import { expect, it } from 'vitest';
import { setUpTestServer } from '../testing/test-server';

const LIMIT = 3;

const server = setUpTestServer(() => ({
  RATE_LIMIT_PER_MINUTE: String(LIMIT + 1),
  AUTH_RATE_LIMIT_PER_MINUTE: String(LIMIT),
}));

it('limits sign-in attempts per IP address and ignores an untrusted X-Forwarded-For', async () => {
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
