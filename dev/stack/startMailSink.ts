import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

const CLOSE_TIMEOUT_MS = 100;

export interface Mail {
  recipients: string[];
  subject: string;
  text: string;
}

interface MailSink {
  smtpUrl: string;
  stop(): Promise<void>;
}

/** Starts an SMTP server on an ephemeral loopback port that passes each message to `onMail` instead of delivering it. */
export async function startMailSink(
  onMail: (mail: Mail) => void,
): Promise<MailSink> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: CLOSE_TIMEOUT_MS,
    onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      buffer(stream)
        .then((source) => PostalMime.parse(source))
        .then(({ subject = '', text = '' }) =>
          onMail({ recipients, subject, text }),
        )
        .then(() => callback(), callback);
    },
  });
  server.on('error', (error) => console.error(`SMTP sink: ${error.message}`));
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
