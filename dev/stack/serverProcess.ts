import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { InputError } from '../commands/runCommand';
import { SERVER_DIRECTORY } from './directories';
import type { Supervisor } from './Supervisor';

const TYPESCRIPT_LOADER = '@swc-node/register';
const HEALTH_POLL_INTERVAL_MS = 150;
const DEV_RATE_LIMIT = '100000';

export type ServerEnvironment = Record<string, string>;

interface RunningServer {
  url: string;
  /** `exited` settles when the server process exits. */
  exited: Promise<void>;
}

export function assertServerIsInstalled(): void {
  if (
    !existsSync(path.join(SERVER_DIRECTORY, 'node_modules', TYPESCRIPT_LOADER))
  ) {
    throw new InputError(
      "The server's packages are not installed. Run: npm ci --prefix server",
    );
  }
}

function runServerScript(
  supervisor: Supervisor,
  name: string,
  args: string[],
  environment: ServerEnvironment,
): Promise<void> {
  return supervisor.runNode(name, ['--require', TYPESCRIPT_LOADER, ...args], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
  });
}

export function runServerCli(
  supervisor: Supervisor,
  args: string[],
  environment: ServerEnvironment,
): Promise<void> {
  return runServerScript(
    supervisor,
    args[0],
    ['src/cli.ts', ...args],
    environment,
  );
}

async function waitUntilHealthy(url: string): Promise<void> {
  while (!(await fetch(`${url}/health`).catch(() => null))?.ok)
    await sleep(HEALTH_POLL_INTERVAL_MS);
}

export async function startServer(
  supervisor: Supervisor,
  port: number,
  environment: ServerEnvironment,
): Promise<RunningServer> {
  const url = `http://127.0.0.1:${port}`;
  const exited = runServerScript(supervisor, 'The server', ['src/main.ts'], {
    PORT: String(port),
    JWT_SECRET: randomBytes(32).toString('hex'),
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
    // `DEV_RATE_LIMIT` raises the rate limits because seeding and tests send all requests from one
    // IP address.
    RATE_LIMIT_PER_MINUTE: DEV_RATE_LIMIT,
    AUTH_RATE_LIMIT_PER_MINUTE: DEV_RATE_LIMIT,
    QUOTE_RATE_LIMIT_PER_DAY: DEV_RATE_LIMIT,
    ...environment,
  });
  await Promise.race([waitUntilHealthy(url), exited]);
  return { url, exited };
}
