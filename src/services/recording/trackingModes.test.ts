import type { SimulatedPhone } from '@dev/simulator/SimulatedPhone';

import type { TripDetail } from '@/services/trips/Trip';

import {
  createPhone,
  createTrace,
  getLiveDrive,
  listNotificationTitles,
  playTrace,
  recordTrips,
  listTripsAfterTimeouts,
} from './testing/scenarios';

function listIntervalsS({ points }: TripDetail): number[] {
  return points
    .slice(1)
    .map((point, index) => (point.ts - points[index].ts) / 1000);
}

function countBatteryNotifications(phone: SimulatedPhone): number {
  return listNotificationTitles(phone).filter(
    (title) => title === 'Battery saver is on',
  ).length;
}

function driveAndPark(phone: SimulatedPhone): Promise<void> {
  return playTrace(phone, (trace) => trace.moveStraight(1500).stayParked(320));
}

describe('tracking modes', () => {
  it.each(['android', 'ios'] as const)(
    'acceptance check 6: saver mode spaces points at least 15 s apart on %s',
    async (system) => {
      const { fixes } = createTrace().moveStraight(5000, 100).stayParked(30);

      const [trip] = await recordTrips(fixes, {
        system,
        preferences: { trackingMode: 'saver' },
      });

      expect(trip.points.length).toBeGreaterThan(10);
      expect(Math.min(...listIntervalsS(trip))).toBeGreaterThanOrEqual(15);
    },
  );

  it.each([
    ['high', { intervalMs: 1000, distanceM: 5 }],
    ['balanced', { intervalMs: 5000, distanceM: 25 }],
    ['saver', { intervalMs: 15_000, distanceM: 100 }],
  ] as const)(
    'passes the intervals of %s mode to startGps',
    async (trackingMode, expectedOptions) => {
      const phone = await createPhone({ preferences: { trackingMode } });

      await playTrace(phone, (trace) => trace.moveStraight(1500));

      expect(phone.platform.location.getValue().gps).toMatchObject(
        expectedOptions,
      );
    },
  );

  it('applies a changed mode from the next drive', async () => {
    const phone = await createPhone();
    await playTrace(phone, (trace) => trace.moveStraight(1500));

    await phone.services.preferences.updatePreferences({
      trackingMode: 'high',
    });
    await driveAndPark(phone);
    await driveAndPark(phone);

    const trips = await phone.listTrips();
    expect(trips.map((trip) => Math.min(...listIntervalsS(trip)))).toEqual([
      5, 1,
    ]);
  });
});

describe('a low battery', () => {
  it('forces saver mode on the open drive', async () => {
    const phone = await createPhone({ preferences: { trackingMode: 'high' } });
    await playTrace(phone, (trace) => trace.moveStraight(1500));

    phone.platform.battery.updateValue({ level: 0.14 });
    await playTrace(phone, (trace) => trace.moveStraight(3000));

    expect(await getLiveDrive(phone)).toMatchObject({
      mode: 'saver',
      isSaverForced: true,
    });
  });

  it('leaves the trackingMode preference unchanged', async () => {
    const phone = await createPhone({ preferences: { trackingMode: 'high' } });
    await playTrace(phone, (trace) => trace.moveStraight(1500));

    phone.platform.battery.updateValue({ level: 0.14 });
    await playTrace(phone, (trace) => trace.moveStraight(3000));

    expect(await phone.services.preferences.getPreferences()).toMatchObject({
      trackingMode: 'high',
    });
  });

  it('changes the point interval of the open drive from 1 s to 15 s', async () => {
    const phone = await createPhone({ preferences: { trackingMode: 'high' } });
    await playTrace(phone, (trace) => trace.moveStraight(1500));

    phone.platform.battery.updateValue({ level: 0.14 });
    await playTrace(phone, (trace) => trace.moveStraight(3000));

    const intervalsS = listIntervalsS((await listTripsAfterTimeouts(phone))[0]);
    expect([intervalsS[50], intervalsS.at(-3)]).toEqual([1, 15]);
  });

  it.each([
    ['at exactly 15%', { level: 0.15 }],
    ['while charging', { level: 0.05, isCharging: true }],
    ['when the level is unknown', { level: null }],
  ])('does not force saver mode %s', async (_name, battery) => {
    const phone = await createPhone();
    phone.platform.battery.updateValue(battery);

    await playTrace(phone, (trace) => trace.moveStraight(1500));

    expect(await getLiveDrive(phone)).toMatchObject({
      mode: 'balanced',
      isSaverForced: false,
    });
  });

  it('sends one notification for two drives in one discharge', async () => {
    const phone = await createPhone();
    phone.platform.battery.updateValue({ level: 0.1 });

    await driveAndPark(phone);
    await driveAndPark(phone);

    expect(countBatteryNotifications(phone)).toBe(1);
  });

  it('sends one notification when the level fluctuates between 14% and 15%', async () => {
    const phone = await createPhone();

    for (const level of [0.14, 0.15, 0.14]) {
      phone.platform.battery.updateValue({ level });
      await playTrace(phone, (trace) => trace.moveStraight(1000));
    }

    expect(countBatteryNotifications(phone)).toBe(1);
  });

  it('sets the lowBattery notice without the notification permission', async () => {
    const phone = await createPhone();
    phone.platform.systemPermissions.revokePermission('notifications');
    phone.platform.battery.updateValue({ level: 0.1 });

    await driveAndPark(phone);

    expect((await phone.services.recorder.getStatus()).notice).toBe(
      'lowBattery',
    );
  });

  it('sends another notification after a recharge', async () => {
    const phone = await createPhone();

    for (const level of [0.1, 0.9, 0.1]) {
      phone.platform.battery.updateValue({ level });
      await driveAndPark(phone);
    }

    expect(countBatteryNotifications(phone)).toBe(2);
  });
});
