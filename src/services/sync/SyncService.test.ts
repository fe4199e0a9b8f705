import { setImmediate as flushPromises } from 'node:timers/promises';

import { createPlan } from '@dev/testing/tripBuilders';
import {
  createTestBackend,
  TestPhone,
  type TestBackend,
} from '@dev/testing/TestPhone';

import type { SyncService } from './SyncService';

let backend: TestBackend;
let phone: TestPhone;
let sync: SyncService;

function countRuns(): number {
  return backend.server.requests.filter(({ route }) => route === 'get /profile')
    .length;
}

async function startSync(): Promise<void> {
  sync.start();
  await sync.syncNow();
  backend.server.requests.length = 0;
}

beforeEach(async () => {
  backend = createTestBackend();
  phone = await TestPhone.create(backend);
  sync = phone.services.sync;
  backend.server.requests.length = 0;
});

it('sends a consent withdrawal first, then the profile, trips, plans and the region list', async () => {
  await phone.services.quotes.withdrawConsent();

  await sync.syncNow();

  expect(backend.server.requests.map(({ route }) => route)).toEqual([
    'delete /quote-requests',
    'get /quote-consent',
    'get /profile',
    'get /trips',
    'get /planned-routes',
    'get /regions',
  ]);
});

it('coalesces calls during a run into one subsequent run', async () => {
  let laterRuns: Promise<unknown>[] = [];
  phone.interruptRequest('get /trips', async () => {
    laterRuns = [sync.syncNow(), sync.syncNow(), sync.syncNow()];
  });

  await sync.syncNow();
  await Promise.all(laterRuns);

  expect(countRuns()).toBe(2);
});

it('sends no request while the phone is offline', async () => {
  phone.platform.network.setOnline(false);

  expect(await sync.syncNow()).toEqual({
    isComplete: false,
    errorCode: 'network_unreachable',
  });
  expect(backend.server.requests).toEqual([]);
});

it('syncs trips when the profile request returns 422', async () => {
  const id = await phone.recordTrip();
  phone.faults.setRule(({ url }) =>
    url === '/profile' ? 'validation' : 'none',
  );

  await sync.syncNow();

  expect((await phone.getTrip(id))?.syncState).toBe('synced');
});

describe('isFirstSyncRunning', () => {
  async function getValueAtLaunch(): Promise<boolean> {
    phone.restartApp();
    phone.faults.setRule(() => new Promise(() => undefined));
    phone.services.sync.start();
    return (await phone.services.sync.getStatus()).isFirstSyncRunning;
  }

  it('is true during the first pull on a device', async () => {
    expect(await getValueAtLaunch()).toBe(true);
  });

  it('is false after a completed pull that returned no trips', async () => {
    await sync.syncNow();

    expect(await getValueAtLaunch()).toBe(false);
  });

  it('is false before the first pull when offline', async () => {
    phone.platform.network.setOnline(false);

    expect(await getValueAtLaunch()).toBe(false);
  });
});

describe('after start', () => {
  beforeEach(startSync);

  it.each([
    ['a reconnect', () => phone.platform.network.setOnline(true)],
    [
      'a return to the foreground',
      () => phone.platform.lifecycle.setForeground(true),
    ],
    ['a saved plan', () => phone.services.plans.savePlan(createPlan())],
  ])('syncs after %s', async (_event, triggerEvent) => {
    await triggerEvent();
    await flushPromises();

    expect(countRuns()).toBe(1);
  });

  it('retries with exponential backoff capped at 15 minutes', async () => {
    const attemptTimes: number[] = [];
    phone.faults.setRule(() => {
      attemptTimes.push(backend.clock.getTime());
      return 'offline';
    });

    await sync.syncNow();
    await backend.clock.advanceBy(2 * 3_600_000);

    const delaysS = attemptTimes
      .slice(1)
      .map((time, index) => (time - attemptTimes[index]) / 1000);
    expect(delaysS[0]).toBeLessThanOrEqual(5);
    expect(delaysS[4]).toBeGreaterThanOrEqual(60);
    expect(Math.max(...delaysS)).toBeLessThanOrEqual(900);
  });

  it('stops retrying after a success', async () => {
    phone.faults.setFault('unavailable');
    await sync.syncNow();
    phone.faults.setFault('none');

    await backend.clock.advanceBy(3_600_000);

    expect(countRuns()).toBe(1);
  });

  it('cancels the retry timer and the network subscription on stop', async () => {
    phone.faults.setFault('unavailable');
    await sync.syncNow();
    phone.faults.setFault('none');

    sync.stop();
    phone.platform.network.setOnline(true);
    await backend.clock.advanceBy(3_600_000);
    await flushPromises();

    expect(countRuns()).toBe(0);
  });
});

it('retries the sync after a keychain read error', async () => {
  const id = await phone.recordTrip();
  phone.restartApp();
  phone.platform.tokenStorage.isLocked = true;
  phone.services.sync.start();
  await phone.syncNow();

  phone.platform.tokenStorage.isLocked = false;
  await backend.clock.advanceBy(60_000);

  expect((await phone.getTrip(id))?.syncState).toBe('synced');
});

it('uploads local trips after session expiry and a new sign-in', async () => {
  const id = await phone.recordTrip();
  backend.server.accounts.revokeTokens(phone.userId);
  await sync.syncNow();

  await phone.signIn();
  await sync.syncNow();

  expect(backend.server.trips.listRecords(phone.userId)).toMatchObject([
    { id },
  ]);
});

describe('isStorageFull', () => {
  beforeEach(async () => {
    backend.server.accountQuotaBytes = 0;
    await phone.recordTrip();
    await sync.syncNow();
  });

  it('is true after a storage_quota_exceeded result', async () => {
    expect((await sync.getStatus()).isStorageFull).toBe(true);
  });

  it('is false after the rejected trip is uploaded', async () => {
    backend.server.accountQuotaBytes = null;

    await sync.syncNow();

    expect((await sync.getStatus()).isStorageFull).toBe(false);
  });
});
