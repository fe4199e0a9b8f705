import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import {
  SMTPServer,
  type SMTPServerOptions,
  type SMTPServerSession,
} from 'smtp-server';

interface LoopbackSmtpServer {
  /** `host` has the format `ADDRESS:PORT`. */
  host: string;
  stop: () => Promise<void>;
}

/** Runs a real SMTP server on loopback. Its TLS certificate is self-signed. */
export async function startSmtpServer(
  options: SMTPServerOptions,
  onMessage: (message: string, session: SMTPServerSession) => void,
): Promise<LoopbackSmtpServer> {
  const server = new SMTPServer({
    disableReverseLookup: true,
    onData: async (stream, session, acknowledge) => {
      onMessage(await text(stream), session);
      acknowledge();
    },
    ...options,
  });
  // `server` emits 'error' when a client rejects the certificate; without a listener the process would exit.
  server.on('error', () => {});
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    host: `127.0.0.1:${(listener.address() as AddressInfo).port}`,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
