import { describe, expect, it } from 'vitest';
import { MAX_CODES_PER_HOUR } from '@rules/account';
import type { TestUser } from '../testing/api-client';
import { setUpSmtpInbox } from '../testing/smtp-inbox';
import { setUpTestServer } from '../testing/test-server';
import { MAX_ATTEMPTS_PER_CODE } from './reset-codes.repository';
import { ResetCodesService } from './reset-codes.service';

const NEW_PASSWORD = 'a new password';

const inbox = setUpSmtpInbox();
const server = setUpTestServer(() => ({
  SMTP_URL: inbox.url,
}));

function postReset(email: string) {
  return server.api.post('/auth/password-reset').send({ email });
}

async function requestCode({ email }: TestUser): Promise<string> {
  await postReset(email).expect(204);
  return inbox.takeCode(email);
}

function postConfirmation(email: string, code: string) {
  return server.api
    .post('/auth/password-reset/confirm')
    .send({ email, code, password: NEW_PASSWORD });
}

function getWrongCode(code: string): string {
  return (code[0] === '0' ? '1' : '0') + code.slice(1);
}

function waitForDeliveries(): Promise<void> {
  return server.app.get(ResetCodesService).beforeApplicationShutdown();
}

it('replaces the password', async () => {
  const user = await server.createUser();
  const { email, password } = user;

  await postConfirmation(email, await requestCode(user)).expect(200);

  await server.api.post('/auth/signin').send({ email, password }).expect(401);
  await server.api
    .post('/auth/signin')
    .send({ email, password: NEW_PASSWORD })
    .expect(200);
});

it('revokes existing sessions', async () => {
  const user = await server.createUser();

  await postConfirmation(user.email, await requestCode(user));

  await user.api.get('/profile').expect(401);
  await server.api
    .post('/auth/refresh')
    .send({ refreshToken: user.refreshToken })
    .expect(401);
});

it('normalizes the case of the email and whitespace in the code', async () => {
  const { email } = await server.createUser();
  await postReset(` ${email.toUpperCase()}`);
  const code = await inbox.takeCode(email);

  await postConfirmation(
    email.toUpperCase(),
    `${code.slice(0, 4)} ${code.slice(4)} `,
  ).expect(200);
});

it('returns 204 and sends no mail for an unknown email', async () => {
  await postReset('nobody@example.com').expect(204);
  await waitForDeliveries();

  expect(inbox.listMessages('nobody@example.com')).toEqual([]);
});

it('returns the same 422 body for an incorrect code and an unknown email', async () => {
  const user = await server.createUser();
  const wrongCode = getWrongCode(await requestCode(user));

  const knownAddress = await postConfirmation(user.email, wrongCode).expect(
    422,
  );
  const unknownAddress = await postConfirmation(
    'nobody@example.com',
    wrongCode,
  ).expect(422);

  expect(knownAddress.body).toEqual(unknownAddress.body);
});

it('accepts a code for only one of three concurrent requests', async () => {
  const user = await server.createUser();
  const code = await requestCode(user);

  const responses = await Promise.all(
    [1, 2, 3].map(() => postConfirmation(user.email, code)),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 422, 422]);
});

it('rejects an expired code', async () => {
  const user = await server.createUser();
  const code = await requestCode(user);
  await server.database.query(
    "UPDATE password_reset_codes SET expires_at = expires_at - interval '15 minutes' WHERE user_id = $1",
    [user.id],
  );

  await postConfirmation(user.email, code).expect(422);
});

it('rejects a superseded code', async () => {
  const user = await server.createUser();
  const firstCode = await requestCode(user);
  await requestCode(user);

  await postConfirmation(user.email, firstCode).expect(422);
});

it('rejects a code issued to another user', async () => {
  const [user, otherUser] = [
    await server.createUser(),
    await server.createUser(),
  ];
  await requestCode(user);

  await postConfirmation(user.email, await requestCode(otherUser)).expect(422);
});

it.each([
  [200, MAX_ATTEMPTS_PER_CODE - 1],
  [422, MAX_ATTEMPTS_PER_CODE],
])(
  'returns %i for the correct code after %i failed attempts',
  async (expectedStatus, attemptCount) => {
    const user = await server.createUser();
    const code = await requestCode(user);
    for (let attempt = 0; attempt < attemptCount; attempt++) {
      await postConfirmation(user.email, getWrongCode(code));
    }

    await postConfirmation(user.email, code).expect(expectedStatus);
  },
);

it('sends at most MAX_CODES_PER_HOUR messages per email', async () => {
  const { email } = await server.createUser();

  await Promise.all(
    Array.from({ length: MAX_CODES_PER_HOUR + 3 }, () => postReset(email)),
  );
  await waitForDeliveries();

  expect(inbox.listMessages(email)).toHaveLength(MAX_CODES_PER_HOUR);
});

it.each([
  ['a registered', async () => (await server.createUser()).email],
  ['an unknown', async () => 'unknown@example.com'],
])(
  'returns 429 above MAX_CODES_PER_HOUR for %s email',
  async (_title, getEmail) => {
    const email = await getEmail();
    for (let count = 0; count < MAX_CODES_PER_HOUR; count++)
      await postReset(email);

    const response = await postReset(email);

    expect([response.status, response.body.code]).toEqual([
      429,
      'too_many_codes',
    ]);
  },
);

describe('when requireTLS is set and the SMTP server lacks STARTTLS', () => {
  const strictServer = setUpTestServer(() => ({
    SMTP_URL: `${inbox.url}?requireTLS=true`,
  }));

  it('returns 204 and delivers no mail', async () => {
    const { email } = await strictServer.createUser();

    await strictServer.api
      .post('/auth/password-reset')
      .send({ email })
      .expect(204);
    await strictServer.app.get(ResetCodesService).beforeApplicationShutdown();

    expect(inbox.listMessages(email)).toEqual([]);
  });
});

describe('without SMTP_URL', () => {
  const serverWithoutMail = setUpTestServer();

  it('returns 503 mail_unavailable', async () => {
    const response = await serverWithoutMail.api
      .post('/auth/password-reset')
      .send({ email: 'nobody@example.com' });

    expect([response.status, response.body.code]).toEqual([
      503,
      'mail_unavailable',
    ]);
  });
});
