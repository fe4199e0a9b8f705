import { describe, expect, it } from 'vitest';
import { setUpSmtpInbox } from '../testing/smtp-inbox';
import { setUpTestServer } from '../testing/test-server';

const inbox = setUpSmtpInbox();
const server = setUpTestServer(() => ({
  SMTP_URL: inbox.url,
  OPERATOR_NAME: 'Miles & Co',
}));

function submitForm(fields: Record<string, string>) {
  return server.api
    .post('/delete-account')
    .type('form')
    .send(fields)
    .expect('Content-Type', /html/);
}

describe('privacy notice', () => {
  it('contains the escaped OPERATOR_NAME', async () => {
    const response = await server.api
      .get('/privacy')
      .expect('Content-Type', /html/);

    expect(response.text).toContain('Miles &#38; Co');
  });
});

describe('deletion page', () => {
  it('deletes the account with a valid password', async () => {
    const { email, password, api } = await server.createUser();

    const response = await submitForm({ email, password });

    expect(response.text).toContain('Your account is deleted');
    await api.get('/profile').expect(401);
  });

  it('deletes the account with a valid deletion code', async () => {
    const { email, api } = await server.createUser();
    await submitForm({ email, password: '', intent: 'sendCode' }).expect(200);

    await submitForm({ email, code: await inbox.takeCode(email) }).expect(200);

    await api.get('/profile').expect(401);
  });

  it('confirms a resubmission with the same password', async () => {
    const { email, password } = await server.createUser();
    await submitForm({ email, password });

    const response = await submitForm({ email, password });

    expect(response.text).toContain('Your account is deleted');
  });

  it('confirms both of two concurrent submissions of one code', async () => {
    const { email } = await server.createUser();
    await submitForm({ email, intent: 'sendCode' });
    const code = await inbox.takeCode(email);

    const responses = await Promise.all([
      submitForm({ email, code }),
      submitForm({ email, code }),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
  });

  it('rejects the previous password of an email that was registered again', async () => {
    const { email, password } = await server.createUser();
    await submitForm({ email, password });
    await server.api
      .post('/auth/signup')
      .send({ email, password: 'a different password' });

    await submitForm({ email, password }).expect(401);
  });

  it('rejects a password reset code', async () => {
    const { email } = await server.createUser();
    await server.api.post('/auth/password-reset').send({ email });

    await submitForm({ email, code: await inbox.takeCode(email) }).expect(422);
  });

  it.each([
    { password: 'wrong' },
    { password: '' },
    { code: '' },
    { code: '12345678' },
  ] as Record<string, string>[])(
    'renders an error page with the email and retains the account for %o',
    async (fields) => {
      const { email, api } = await server.createUser();

      const response = await submitForm({ email, ...fields });

      expect(response.text).toContain('role="alert"');
      expect(response.text).toContain(`value="${email}"`);
      await api.get('/profile').expect(200);
    },
  );

  it('escapes HTML in the submitted email', async () => {
    const response = await submitForm({
      email: '"><b>bold</b>',
      password: 'x',
    });

    expect(response.text).toContain(
      'value="&#34;&#62;&#60;b&#62;bold&#60;/b&#62;"',
    );
  });
});
