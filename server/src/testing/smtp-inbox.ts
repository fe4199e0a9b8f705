import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, vi } from 'vitest';
import { RESET_CODE_LENGTH } from '../../../rules/account';

const DELIVERY_TIMEOUT_MS = 20_000;
const CODE_LINE_PATTERN = new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`, 'm');

export interface SmtpInbox {
  url: string;
  /** The raw messages that no test has taken yet. */
  listMessages: (recipient: string) => string[];
  /** Waits for the recipient's next message and returns the code in it. */
  takeCode: (recipient: string) => Promise<string>;
}

/** Runs a real SMTP server on loopback. Call it before `setUpTestServer`. */
export function setUpSmtpInbox(): SmtpInbox {
  const messagesByRecipient = new Map<string, string[]>();
  const listMessages = (recipient: string): string[] =>
    messagesByRecipient.get(recipient) ?? [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: async (stream, { envelope }, acknowledge) => {
      const message = await text(stream);
      for (const { address } of envelope.rcptTo) {
        messagesByRecipient.set(address, [...listMessages(address), message]);
      }
      acknowledge();
    },
  });
  const inbox: SmtpInbox = {
    url: '',
    listMessages,
    takeCode: (recipient) =>
      vi.waitUntil(
        () =>
          listMessages(recipient).shift()?.match(CODE_LINE_PATTERN)?.[0] ?? '',
        DELIVERY_TIMEOUT_MS,
      ),
  };

  beforeAll(async () => {
    const listener = smtpServer.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    inbox.url = `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  });
  afterAll(() => new Promise<void>((resolve) => smtpServer.close(resolve)));
  return inbox;
}
