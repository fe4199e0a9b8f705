import { setTimeout as sleep } from 'node:timers/promises';

import { afterAll, beforeAll, describe } from '@jest/globals';

import { type Backend, createTestBackend } from '@dev/testing/TestPhone';

import {
  RealServer,
  SERVER_STARTUP_TIMEOUT_MS,
  SYSTEM_CLOCK,
} from './RealServer';

const BYTES_PER_MB = 1024 * 1024;

export interface ContractBackend extends Backend {
  /** Resolves when `clock` has advanced by `durationMs`. */
  advanceTime(durationMs: number): Promise<void>;
  /** `propertyRunCount` is the `numRuns` of a property test. */
  propertyRunCount: number;
}

/** Defines the tests of `defineTests` twice: against `MemoryServer`, and against `RealServer`. */
export function describeEachServer(
  defineTests: (backend: ContractBackend) => void,
  { accountQuotaMb }: { accountQuotaMb?: number } = {},
): void {
  describe('memory server', () => {
    const { clock, server } = createTestBackend();
    if (accountQuotaMb)
      server.accountQuotaBytes = accountQuotaMb * BYTES_PER_MB;
    defineTests({
      clock,
      server,
      advanceTime: (durationMs) => clock.advanceBy(durationMs),
      propertyRunCount: 60,
    });
  });

  describe('real server', () => {
    // A `TRIP_VERIFICATION_INTERVAL_MS` of 0 disables verification, which advances change numbers
    // and would make pulls nondeterministic.
    const server = new RealServer({
      TRIP_VERIFICATION_INTERVAL_MS: '0',
      ...(accountQuotaMb && { ACCOUNT_QUOTA_MB: String(accountQuotaMb) }),
    });
    beforeAll(async () => {
      await server.replaceDatabase();
      await server.startProcess();
    }, SERVER_STARTUP_TIMEOUT_MS);
    afterAll(() => server.stop());
    defineTests({
      clock: SYSTEM_CLOCK,
      server,
      advanceTime: sleep,
      propertyRunCount: 10,
    });
  });
}
