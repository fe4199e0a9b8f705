import { beforeAll, vi } from 'vitest';
import { RESET_CODE_LENGTH } from '@rules/account';
import { startSmtpServer } from './start-smtp-server';

const DELIVERY_TIMEOUT_MS = 20_000;
const CODE_LINE_PATTERN = new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`, 'm');

interface SmtpInbox {
  url: string;
  /** Returns the raw messages for `recipient` that `takeCode` has not consumed. */
  listMessages: (recipient: string) => string[];
  /** Consumes the next message for `recipient` and returns its reset code. */
  takeCode: (recipient: string) => Promise<string>;
}

/**
 * Runs a real SMTP server on loopback. `setUpSmtpInbox` must be called before `setUpTestServer`.
 */
export function setUpSmtpInbox(): SmtpInbox {
  const messagesByRecipient = new Map<string, string[]>();
  const listMessages = (recipient: string): string[] =>
    messagesByRecipient.get(recipient) ?? [];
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
    const { host, stop } = await startSmtpServer(
      { disabledCommands: ['AUTH', 'STARTTLS'] },
      (message, { envelope }) => {
        for (const { address } of envelope.rcptTo) {
          messagesByRecipient.set(address, [...listMessages(address), message]);
        }
      },
    );
    inbox.url = `smtp://${host}`;
    return stop;
  });
  return inbox;
}
