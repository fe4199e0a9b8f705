import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { Client } from 'pg';

export interface DatabaseProxy {
  url: string;
  /** `stop` closes every connection and the listener, which simulates a stopped PostgreSQL. */
  stop: () => Promise<void>;
  start: () => Promise<void>;
  /**
   * `freezeConnections` stops forwarding data on the open connections, which simulates a network
   * partition.
   */
  freezeConnections: () => void;
}

export async function startDatabaseProxy(
  databaseUrl: string,
): Promise<DatabaseProxy> {
  const { host, port } = new Client({ connectionString: databaseUrl });
  const target = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port };
  const sockets = new Set<Socket>();
  const listener = createServer((socket) => {
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  const proxyPort = (listener.address() as AddressInfo).port;

  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', String(proxyPort));
  return {
    url: url.href,
    stop: async () => {
      sockets.forEach((socket) => socket.destroy());
      await once(listener.close(), 'close');
    },
    freezeConnections: () => sockets.forEach((socket) => socket.unpipe()),
    start: async () => {
      await once(listener.listen(proxyPort, '127.0.0.1'), 'listening');
    },
  };
}
