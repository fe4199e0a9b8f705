import { randomUUID } from 'node:crypto';
import { JwtService } from '@nestjs/jwt';
import { describe, expect, it } from 'vitest';
import { createApiClient } from '../testing/api-client';
import { setUpTestServer } from '../testing/test-server';
import type { TokenPairDto } from './dto/auth.dto';
import { SessionsRepository } from './sessions.repository';
import { SessionsService } from './sessions.service';

const server = setUpTestServer();

function createCredentials(overrides: object = {}): object {
  return {
    email: `${randomUUID()}@example.com`,
    password: 'correct horse',
    ...overrides,
  };
}

function postRefresh({ refreshToken }: Pick<TokenPairDto, 'refreshToken'>) {
  return server.api.post('/auth/refresh').send({ refreshToken });
}

function getProfile(accessToken: string) {
  return createApiClient(server.url, accessToken).get('/profile');
}

describe('sign-up', () => {
  it('issues an access token whose subject is the user', async () => {
    const user = await server.createUser();

    const response = await getProfile(user.accessToken);

    expect(response.body).toMatchObject({ id: user.id, email: user.email });
  });

  it('stores only hashes of the password and the refresh token', async () => {
    const user = await server.createUser();

    const { rows } = await server.database.query(
      `SELECT password_hash, token_hash = sha256($2) AS is_token_hashed
       FROM users JOIN refresh_tokens ON user_id = id WHERE id = $1`,
      [user.id, Buffer.from(user.refreshToken)],
    );

    expect(rows).toEqual([
      {
        password_hash: expect.stringMatching(/^\$argon2id\$/),
        is_token_hashed: true,
      },
    ]);
  });

  it('returns 409 for an email that differs from a registered one only in case', async () => {
    const { email } = await server.createUser();

    const response = await server.api
      .post('/auth/signup')
      .send(createCredentials({ email: email.toUpperCase() }));

    expect([response.status, response.body.code]).toEqual([409, 'email_taken']);
  });

  it.each([
    ['email', 'driver'],
    ['email', 'a@example.com, b@example.com'],
    ['email', 'a@example.com\r\nBcc: b@example.com'],
    ['password', 'short'],
    ['password', 'x'.repeat(129)],
  ])('reports an invalid %s (case %#)', async (field, value) => {
    const response = await server.api
      .post('/auth/signup')
      .send(createCredentials({ [field]: value }))
      .expect(422);

    expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
  });
});

describe('sign-in', () => {
  it('normalizes the case and surrounding whitespace of the email', async () => {
    const { email, password } = await server.createUser();

    await server.api
      .post('/auth/signin')
      .send({ email: ` ${email.toUpperCase()} `, password })
      .expect(200);
  });

  it('accepts a password in a different Unicode normalization form', async () => {
    const credentials = createCredentials({ password: 'caf\u00e9 au lait' });
    await server.api.post('/auth/signup').send(credentials);

    await server.api
      .post('/auth/signin')
      .send({ ...credentials, password: 'cafe\u0301 au lait' })
      .expect(200);
  });

  it('returns the same 401 body for an incorrect password and an unknown email', async () => {
    const { email } = await server.createUser();

    const wrongPassword = await server.api
      .post('/auth/signin')
      .send(createCredentials({ email }))
      .expect(401);
    const unknownAddress = await server.api
      .post('/auth/signin')
      .send(createCredentials())
      .expect(401);

    expect(wrongPassword.body).toEqual(unknownAddress.body);
  });
});

describe('access token', () => {
  it.each([
    ['is signed with another secret', { secret: randomUUID() }],
    ['has expired', { expiresIn: -1 }],
  ])('is rejected with 401 when it %s', async (_title, options) => {
    const user = await server.createUser();
    const jwt = server.app.get(JwtService);
    const { sub, sid } = jwt.decode<{ sub: string; sid: string }>(
      user.accessToken,
    );

    await getProfile(jwt.sign({ sub, sid }, options)).expect(401);
  });
});

describe('refresh', () => {
  it('returns a rotated refresh token', async () => {
    const user = await server.createUser();

    const { body: tokens } = await postRefresh(user).expect(200);

    expect(tokens.refreshToken).not.toBe(user.refreshToken);
  });

  it('returns a valid access token', async () => {
    const user = await server.createUser();

    const { body: tokens } = await postRefresh(user).expect(200);

    await getProfile(tokens.accessToken).expect(200);
  });

  it('accepts a retry 30 days after a lost response', async () => {
    const user = await server.createUser();
    await postRefresh(user);
    await server.database.query(
      "UPDATE refresh_tokens SET created_at = created_at - interval '30 days' WHERE user_id = $1",
      [user.id],
    );
    await server.app.get(SessionsRepository).deleteExpired();

    const { body: tokens } = await postRefresh(user).expect(200);

    await postRefresh(tokens).expect(200);
  });

  it('returns valid tokens for both of two concurrent requests', async () => {
    const user = await server.createUser();

    const responses = await Promise.all([postRefresh(user), postRefresh(user)]);

    for (const { body } of responses) await postRefresh(body).expect(200);
  });

  it('revokes the session when a token is replayed after its successor was used', async () => {
    const user = await server.createUser();
    const { body: successor } = await postRefresh(user);
    const { body: tokens } = await postRefresh(successor);

    await postRefresh(user).expect(401);

    await postRefresh(tokens).expect(401);
    await getProfile(tokens.accessToken).expect(401);
  });

  it('returns unauthorized, not account_deleted, for an unknown token', async () => {
    const response = await postRefresh({ refreshToken: randomUUID() });

    expect([response.status, response.body.code]).toEqual([
      401,
      'unauthorized',
    ]);
  });

  it('returns 401 for an expired session', async () => {
    const user = await server.createUser();
    await server.database.query(
      'UPDATE sessions SET expires_at = now() WHERE user_id = $1',
      [user.id],
    );

    await postRefresh(user).expect(401);
  });

  it('accepts an active token after deleteExpiredSessions runs', async () => {
    const user = await server.createUser();

    await server.app.get(SessionsService).deleteExpiredSessions();

    await postRefresh(user).expect(200);
  });
});

describe('sign-out', () => {
  it('revokes the access token and the refresh token immediately', async () => {
    const user = await server.createUser();

    await server.api
      .post('/auth/signout')
      .send({ refreshToken: user.refreshToken })
      .expect(204);

    await getProfile(user.accessToken).expect(401);
    await postRefresh(user).expect(401);
  });

  it('does not revoke other sessions of the user', async () => {
    const { email, password, refreshToken } = await server.createUser();
    const otherPhone = await server.api
      .post('/auth/signin')
      .send({ email, password });

    await server.api.post('/auth/signout').send({ refreshToken });

    await getProfile(otherPhone.body.accessToken).expect(200);
  });
});
