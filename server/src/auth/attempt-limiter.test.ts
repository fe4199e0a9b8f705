import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { MAX_PASSWORD_ATTEMPTS } from '@rules/account';
import { setUpSmtpInbox } from '../testing/smtp-inbox';
import { setUpTestServer } from '../testing/test-server';

const GUESS_COUNT = 40;
const NEW_ADDRESS = '198.51.100.7';

const inbox = setUpSmtpInbox();
const server = setUpTestServer(() => ({
  TRUSTED_PROXY_COUNT: '1',
  SMTP_URL: inbox.url,
}));

function postFrom(address: string, path: string, body: object) {
  return server.api.post(path).set('X-Forwarded-For', address).send(body);
}

/** Sends `GUESS_COUNT` concurrent incorrect passwords from distinct addresses, and returns the 401 count. */
async function countEvaluatedGuesses(
  email: string,
  path = '/auth/signin',
): Promise<number> {
  const responses = await Promise.all(
    Array.from({ length: GUESS_COUNT }, (_, index) =>
      postFrom(`192.0.2.${index}`, path, { email, password: `guess ${index}` }),
    ),
  );
  return responses.filter(({ status }) => status === 401).length;
}

it.each(['/auth/signin', '/delete-account'])(
  'evaluates at most MAX_PASSWORD_ATTEMPTS passwords from distinct addresses on %s',
  async (path) => {
    const { email } = await server.createUser();

    expect(await countEvaluatedGuesses(email, path)).toBe(
      MAX_PASSWORD_ATTEMPTS,
    );
  },
);

it('applies the same limit to an email without an account', async () => {
  expect(await countEvaluatedGuesses(`${randomUUID()}@example.com`)).toBe(
    MAX_PASSWORD_ATTEMPTS,
  );
});

it('limits the passwords that DELETE /account evaluates', async () => {
  const { api } = await server.createUser();
  for (let count = 0; count < MAX_PASSWORD_ATTEMPTS; count++)
    await api.delete('/account').send({ password: 'guess' });

  await api.delete('/account').send({ password: 'guess' }).expect(429);
});

it('does not count successful sign-ins', async () => {
  const { email, password } = await server.createUser();
  for (let count = 0; count < MAX_PASSWORD_ATTEMPTS; count++)
    await server.api.post('/auth/signin').send({ email, password });

  await server.api.post('/auth/signin').send({ email, password }).expect(200);
});

describe('above the limit', () => {
  async function createThrottledUser() {
    const user = await server.createUser();
    await countEvaluatedGuesses(user.email);
    return user;
  }

  it('returns 429 for the correct password from an unknown address', async () => {
    const { email, password } = await createThrottledUser();

    const response = await postFrom(NEW_ADDRESS, '/auth/signin', {
      email,
      password,
    });

    expect([response.status, response.body.code]).toEqual([
      429,
      'too_many_password_attempts',
    ]);
  });

  it('accepts the password from the sign-up address', async () => {
    const { email, password } = await createThrottledUser();

    await server.api.post('/auth/signin').send({ email, password }).expect(200);
  });

  it('accepts the password from the address of a token refresh', async () => {
    const { email, password, refreshToken } = await createThrottledUser();
    await postFrom(NEW_ADDRESS, '/auth/refresh', { refreshToken });

    await postFrom(NEW_ADDRESS, '/auth/signin', { email, password }).expect(
      200,
    );
  });

  it('accepts an emailed code from an unknown address', async () => {
    const { email, password } = await createThrottledUser();
    await postFrom(NEW_ADDRESS, '/auth/password-reset', { email });
    const code = await inbox.takeCode(email);

    await postFrom(NEW_ADDRESS, '/auth/password-reset/confirm', {
      email,
      code,
      password,
    }).expect(200);
  });

  it('accepts the password from an unknown address after the window ends', async () => {
    const { email, password } = await createThrottledUser();
    await server.database.query(
      'UPDATE attempt_counts SET window_ends_at = now()',
    );

    await postFrom(NEW_ADDRESS, '/auth/signin', { email, password }).expect(
      200,
    );
  });
});
