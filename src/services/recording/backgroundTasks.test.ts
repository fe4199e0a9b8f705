import { createRegion } from '@scoring/testing/builders';

import { createPhone, MINUTE_MS, playTrace } from './testing/scenarios';

/** Creates a `SimulatedPhone` with an open drive, 20 minutes after `killProcess`. */
async function createPhoneWithOverdueDrive() {
  const phone = await createPhone();
  await playTrace(phone, (trace) => trace.moveStraight(2000).stayParked(10));
  phone.killProcess();
  await phone.clock.advanceBy(20 * MINUTE_MS);
  return phone;
}

describe('a headless location task', () => {
  it('resolves after the closed trip is synced', async () => {
    const phone = await createPhoneWithOverdueDrive();

    await phone.platform.location.deliverEvent({ kind: 'wakeUp' });

    expect(await phone.listTrips()).toMatchObject([{ syncState: 'synced' }]);
  });

  it('resolves after the hotspot download', async () => {
    const phone = await createPhone({ regions: [] });
    phone.server.addRegion(createRegion());
    phone.killProcess();
    await phone.clock.advanceBy(8 * 24 * 60 * MINUTE_MS);
    const { location } = phone.platform;

    await location.deliverEvent({ kind: 'wakeUp' });

    expect(phone.server.requests.at(-1).route).toBe('get /hotspots');
  });
});

describe('the periodic task', () => {
  it('closes, scores and syncs a drive whose deadline has passed', async () => {
    const phone = await createPhoneWithOverdueDrive();

    await phone.runPeriodicTask();

    expect(await phone.listTrips()).toMatchObject([
      { status: 'scored', syncState: 'synced' },
    ]);
  });
});
