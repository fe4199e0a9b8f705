import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { afterAll, beforeAll, describe } from '@jest/globals';
import { getAdapter } from 'axios';

import { PostgresCluster } from '@dev/stack/PostgresCluster';
import { probePort } from '@dev/stack/probePort';
import { startServer } from '@dev/stack/serverProcess';
import { Supervisor } from '@dev/stack/Supervisor';
import { type Backend, createTestBackend } from '@dev/testing/TestPhone';

const STARTUP_TIMEOUT_MS = 120_000;

export interface ContractBackend extends Backend {
  /** Resolves when `clock` has advanced by `durationMs`. */
  advanceTime(durationMs: number): Promise<void>;
  /** The number of runs for a property test. */
  propertyRunCount: number;
}

async function startMemoryBackend(): Promise<ContractBackend> {
  const backend = createTestBackend();
  return {
    ...backend,
    advanceTime: (durationMs) => backend.clock.advanceBy(durationMs),
    propertyRunCount: 60,
  };
}

async function startRealBackend(
  supervisor: Supervisor,
): Promise<ContractBackend> {
  const cluster = supervisor.add(await PostgresCluster.connect());
  const databaseName = `fairmile_contract_${randomUUID().slice(0, 8)}`;
  await cluster.createDatabase(databaseName);
  supervisor.add({ stop: () => cluster.dropDatabase(databaseName) });
  const { url } = await startServer(supervisor, await probePort(0), {
    DATABASE_URL: cluster.getUrl(databaseName),
    LOG_LEVEL: 'error',
  });
  const sendRequest = getAdapter('http');
  return {
    clock: { getTime: Date.now, startTimer: () => () => undefined },
    server: { adapter: (config) => sendRequest({ ...config, baseURL: url }) },
    advanceTime: sleep,
    propertyRunCount: 10,
  };
}

/** Defines the tests of `defineTests` twice: against `MemoryServer`, and against a server process on PostgreSQL. */
export function describeEachServer(
  defineTests: (getBackend: () => ContractBackend) => void,
): void {
  describe.each([
    ['memory server', startMemoryBackend],
    ['real server', startRealBackend],
  ])('%s', (_name, startBackend) => {
    const supervisor = new Supervisor();
    let backend: ContractBackend;
    beforeAll(async () => {
      backend = await startBackend(supervisor);
    }, STARTUP_TIMEOUT_MS);
    afterAll(() => supervisor.stopAll());
    defineTests(() => backend);
  });
}
