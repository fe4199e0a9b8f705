import { inspect } from 'node:util';
import type { SMTPServerOptions } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { parseConfig } from '../config/app-config';
import { startSmtpServer } from '../testing/start-smtp-server';
import { MailService } from './mail.service';
import { addDefaultOptions } from './smtp-url';

const USER = 'mailer@example.com';
const PASSWORD = 'p@ss/w:rd #1%+é';
const CREDENTIALS = `${encodeURIComponent(USER)}:${encodeURIComponent(PASSWORD)}`;
const TRUST_CERTIFICATE = 'tls.rejectUnauthorized=false';

interface Delivery {
  user: unknown;
  isEncrypted: boolean;
}

/** Sends one message to a new server, whose address replaces `HOST` in `urlTemplate`. */
async function deliverMail(
  urlTemplate: string,
  serverOptions: SMTPServerOptions = {},
): Promise<Delivery[]> {
  const deliveries: Delivery[] = [];
  const { host, stop } = await startSmtpServer(
    {
      onAuth: ({ username, password }, _session, respond) =>
        password === PASSWORD
          ? respond(null, { user: username })
          : respond(new Error('Wrong password')),
      ...serverOptions,
    },
    (_message, { user, secure }) =>
      deliveries.push({ user, isEncrypted: secure }),
  );
  onTestFinished(stop);
  const config = parseConfig({ SMTP_URL: urlTemplate.replace('HOST', host) });
  await new MailService(config).sendMail({
    to: 'driver@example.com',
    subject: 'Subject',
    text: 'Text',
  });
  return deliveries;
}

it.each(['PLAIN', 'LOGIN'])(
  'authenticates by %s after STARTTLS',
  async (method) => {
    const deliveries = await deliverMail(
      `smtp://${CREDENTIALS}@HOST?requireTLS=true&${TRUST_CERTIFICATE}`,
      { authMethods: [method] },
    );

    expect(deliveries).toEqual([{ user: USER, isEncrypted: true }]);
  },
);

it('authenticates over implicit TLS', async () => {
  const deliveries = await deliverMail(
    `smtps://${CREDENTIALS}@HOST?${TRUST_CERTIFICATE}`,
    { secure: true },
  );

  expect(deliveries).toEqual([{ user: USER, isEncrypted: true }]);
});

it('rejects an incorrect password', async () => {
  await expect(
    deliverMail(`smtp://user:wrong@HOST?requireTLS=true&${TRUST_CERTIFICATE}`),
  ).rejects.toMatchObject({ code: 'EAUTH' });
});

it('rejects an untrusted certificate', async () => {
  await expect(
    deliverMail(`smtp://${CREDENTIALS}@HOST?requireTLS=true`),
  ).rejects.toThrow('certificate');
});

it('rejects a server without STARTTLS when TLS is required', async () => {
  await expect(
    deliverMail(`smtp://${CREDENTIALS}@HOST?requireTLS=true`, {
      disabledCommands: ['STARTTLS'],
    }),
  ).rejects.toMatchObject({ code: 'ETLS' });
});

it('requires TLS for a host that is not a loopback address', () => {
  const url = new URL(addDefaultOptions('smtp://mail.example.com:587'));

  expect(url.searchParams.get('requireTLS')).toBe('true');
});

it('delivers to a local relay that offers a self-signed certificate', async () => {
  expect(await deliverMail('smtp://HOST', { authOptional: true })).toHaveLength(
    1,
  );
});

it("omits the recipient's address from the error for a 550 response", async () => {
  const error = await deliverMail('smtp://HOST', {
    authOptional: true,
    onRcptTo: ({ address }, _session, respond) =>
      respond(
        Object.assign(new Error(`<${address}>: unknown user`), {
          responseCode: 550,
        }),
      ),
  }).catch((reason: unknown) => reason);

  expect(inspect(error)).toContain('returned 550 for RCPT TO');
  expect(inspect(error)).not.toContain('driver@example.com');
});
