import { createRouteOption } from '@dev/fakeRouting';
import type {
  PhoneOptions,
  SimulatedPhone,
} from '@dev/simulator/SimulatedPhone';
import { createStraightRoute } from '@scoring/testing/builders';

import { createPlanFromRoute } from '@/services/guidance/DrivePlan';

import {
  createPhone,
  getLiveDrive,
  isGpsOn,
  listDistancesKm,
  listNotificationTitles,
  playTrace,
  listTripsAfterTimeouts,
} from './testing/scenarios';

const PLAN = createPlanFromRoute(
  createRouteOption(createStraightRoute({ lengthM: 3000 })),
);

async function createForegroundPhone(
  options?: Partial<PhoneOptions>,
): Promise<SimulatedPhone> {
  const phone = await createPhone(options);
  await phone.setForeground(true);
  return phone;
}

async function createWhileUsingPhone(
  options?: Partial<PhoneOptions>,
): Promise<SimulatedPhone> {
  const phone = await createPhone(options);
  phone.platform.systemPermissions.revokePermission('background');
  await phone.setForeground(true);
  return phone;
}

async function createGuidedSaverPhone(): Promise<SimulatedPhone> {
  const phone = await createForegroundPhone({
    preferences: { trackingMode: 'saver' },
  });
  await phone.services.recorder.startManualDrive(PLAN);
  return phone;
}

describe('a manual drive', () => {
  it('is saved and scored by endDrive', async () => {
    const phone = await createForegroundPhone();
    await phone.services.recorder.startManualDrive();
    await playTrace(phone, (trace) => trace.moveStraight(2000).stayParked(10));

    const tripId = await phone.services.recorder.endDrive();

    expect(await phone.listTrips()).toMatchObject([
      { id: tripId, source: 'manual', status: 'scored' },
    ]);
    expect(isGpsOn(phone)).toBe(false);
  });

  it.each([
    ['0.5 km', 450, 10],
    ['2 minutes', 1000, 40],
  ])('is discarded under %s', async (_name, distanceM, speedKmh) => {
    const phone = await createForegroundPhone();
    await phone.services.recorder.startManualDrive();
    await playTrace(phone, (trace) => trace.moveStraight(distanceM, speedKmh));

    expect(await phone.services.recorder.endDrive()).toBeNull();
    expect(await phone.listTrips()).toEqual([]);
  });

  it('stays open during a stop of 29 minutes', async () => {
    const phone = await createForegroundPhone();
    await phone.services.recorder.startManualDrive();

    await playTrace(phone, (trace) =>
      trace.moveStraight(2000).stayParked(29 * 60),
    );

    expect(await getLiveDrive(phone)).not.toBeNull();
  });

  it('closes after a stop of 30 minutes', async () => {
    const phone = await createForegroundPhone();
    await phone.services.recorder.startManualDrive();

    await playTrace(phone, (trace) =>
      trace.moveStraight(2000).stayParked(30 * 60),
    );

    expect(listDistancesKm(await phone.listTrips())).toEqual([2]);
  });

  it.each(['android', 'ios'] as const)(
    'records in the background with only the foreground permission on %s',
    async (system) => {
      const phone = await createWhileUsingPhone({ system });
      await phone.services.recorder.startManualDrive();

      await phone.setForeground(false);
      await playTrace(phone, (trace) =>
        trace.moveStraight(2000).stayParked(10),
      );

      const [trip] = await listTripsAfterTimeouts(phone);
      expect(trip.points.length).toBeGreaterThan(25);
    },
  );

  it('stays open when saver mode is forced in the background on Android', async () => {
    const phone = await createWhileUsingPhone();
    await phone.services.recorder.startManualDrive();
    await phone.setForeground(false);

    phone.platform.battery.updateValue({ level: 0.1 });
    await playTrace(phone, (trace) => trace.moveStraight(2000).stayParked(10));

    expect(await phone.services.recorder.getStatus()).toMatchObject({
      drive: { mode: 'saver' },
      notice: null,
    });
  });

  it.each([
    ['without location permission', { foreground: 'denied' }],
    ['with an approximate location', { isPrecise: false }],
    ['while location is switched off', { isLocationEnabled: false }],
  ] as const)('does not start %s', async (_name, status) => {
    const phone = await createForegroundPhone();
    phone.platform.systemPermissions.updateValue(status);

    expect(await phone.services.recorder.startManualDrive()).toBe(false);
  });

  it('does not start when startGps rejects', async () => {
    const phone = await createForegroundPhone();
    phone.platform.location.isGpsRefused = true;

    expect(await phone.services.recorder.startManualDrive()).toBe(false);
  });

  it('retains the track of a detected drive that it converts', async () => {
    const phone = await createForegroundPhone();
    await playTrace(phone, (trace) => trace.moveStraight(2000));

    await phone.services.recorder.startManualDrive();
    await playTrace(phone, (trace) => trace.moveStraight(1000).stayParked(10));
    await phone.services.recorder.endDrive();

    expect(listDistancesKm(await phone.listTrips())).toEqual([3]);
  });
});

describe('endDrive while moving', () => {
  it('pauses detection until the next stop', async () => {
    const phone = await createForegroundPhone();
    await playTrace(phone, (trace) => trace.moveStraight(2000));

    await phone.services.recorder.endDrive();
    await phone.platform.motion.reportActivity('automotive');
    await playTrace(phone, (trace) =>
      trace
        .moveStraight(5000)
        .stayParked(240)
        .moveStraight(3000)
        .stayParked(30),
    );

    expect(listDistancesKm(await listTripsAfterTimeouts(phone))).toEqual([
      2, 3,
    ]);
  });

  it('does not suppress a drive 24 h later', async () => {
    const phone = await createForegroundPhone();
    await playTrace(phone, (trace) => trace.moveStraight(2000));

    await phone.services.recorder.endDrive();
    await playTrace(phone, (trace) =>
      trace.loseSignal(86_400).moveStraight(3000).stayParked(30),
    );

    expect(listDistancesKm(await listTripsAfterTimeouts(phone))).toEqual([
      2, 3,
    ]);
  });
});

describe('the plan of a drive', () => {
  it('persists across a process restart', async () => {
    const phone = await createForegroundPhone();
    await phone.services.recorder.startManualDrive(PLAN);

    phone.killProcess();

    expect(await phone.services.recorder.getPlan()).toEqual(PLAN);
  });

  it('is deleted when the drive ends', async () => {
    const phone = await createForegroundPhone();
    await phone.services.recorder.startManualDrive(PLAN);

    await phone.services.recorder.endDrive();

    expect(await phone.services.recorder.getPlan()).toBeNull();
  });

  it.each([
    [0.8, 1000],
    [0.14, 15_000],
  ])(
    'at battery level %d uses a background fix interval of %i ms',
    async (level, expectedIntervalMs) => {
      const phone = await createGuidedSaverPhone();
      phone.platform.battery.updateValue({ level });

      await phone.setForeground(false);

      expect(phone.platform.location.getValue().gps?.intervalMs).toBe(
        expectedIntervalMs,
      );
    },
  );

  it('acceptance check 6: stores points at least 15 s apart in saver mode', async () => {
    const phone = await createGuidedSaverPhone();

    await playTrace(phone, (trace) => trace.moveStraight(3000).stayParked(10));

    const [{ points }] = await listTripsAfterTimeouts(phone);
    const intervalsMs = points
      .slice(1)
      .map(({ ts }, index) => ts - points[index].ts);
    expect(Math.min(...intervalsMs)).toBeGreaterThanOrEqual(15_000);
  });

  it('restores the interval of the mode when a listener removes the plan', async () => {
    const phone = await createGuidedSaverPhone();
    const { recorder } = phone.services;
    recorder.subscribeToDrive(() => recorder.replacePlan(null));

    await playTrace(phone, (trace) => trace.moveStraight(100));

    expect(phone.platform.location.getValue().gps?.intervalMs).toBe(15_000);
  });
});

describe('subscribeToDrive', () => {
  it('passes every fix of a guided drive to the listener', async () => {
    const phone = await createGuidedSaverPhone();
    const fixes = [];
    phone.services.recorder.subscribeToDrive(
      async (update) => void fixes.push(...update.fixes),
    );

    await playTrace(phone, (trace) => trace.moveStraight(200, 36));

    expect(fixes).toHaveLength(20);
  });

  it('saves the trip when the listener rejects', async () => {
    const phone = await createPhone();
    phone.services.recorder.subscribeToDrive(() =>
      Promise.reject(new Error('speech is unavailable')),
    );

    await playTrace(phone, (trace) => trace.moveStraight(2000).stayParked(310));

    expect(await phone.listTrips()).toMatchObject([{ status: 'scored' }]);
  });
});

describe('permission revocation during a drive', () => {
  it('acceptance check 11: revoking background location fails the trip, keeps its track and shows a notice', async () => {
    const phone = await createPhone();
    await playTrace(phone, (trace) => trace.moveStraight(2000));

    phone.platform.systemPermissions.revokePermission('background');
    await playTrace(phone, (trace) => trace.moveStraight(2000));

    expect(await phone.listTrips()).toMatchObject([
      { status: 'failed', score: null, distanceM: expect.closeTo(2000, -2.3) },
    ]);
    expect(await phone.services.recorder.getStatus()).toEqual({
      drive: null,
      isDetectionOff: true,
      notice: 'permissionRevoked',
    });
    expect(listNotificationTitles(phone)).toEqual(['Recording stopped']);
    expect(isGpsOn(phone)).toBe(false);
  });

  it('fails the trip at a launch 2 h after the revocation', async () => {
    const phone = await createPhone();
    await playTrace(phone, (trace) => trace.moveStraight(2000));

    phone.platform.systemPermissions.revokePermission('background');
    phone.killProcess();
    await phone.clock.advanceBy(2 * 3_600_000);
    await phone.services.recorder.start();

    expect(await phone.listTrips()).toMatchObject([{ status: 'failed' }]);
  });

  it('scores the trip when the revocation follows the final stop', async () => {
    const phone = await createPhone();
    await playTrace(phone, (trace) => trace.moveStraight(2000).stayParked(60));

    phone.platform.systemPermissions.revokePermission('background');
    phone.killProcess();
    await phone.clock.advanceBy(2 * 3_600_000);
    await phone.services.recorder.start();

    expect(await phone.listTrips()).toMatchObject([{ status: 'scored' }]);
  });

  it.each([
    ['background', createPhone, { background: 'granted' }],
    ['foreground', createWhileUsingPhone, { foreground: 'granted' }],
  ] as const)(
    'dismisses permissionRevoked when the %s permission is restored',
    async (kind, create, restoredStatus) => {
      const phone = await create();
      const { notifications, systemPermissions } = phone.platform;
      await phone.setForeground(true);
      await phone.services.recorder.startManualDrive();
      systemPermissions.revokePermission(kind);
      await phone.services.recorder.refresh();

      systemPermissions.updateValue(restoredStatus);
      await phone.services.recorder.refresh();

      expect((await phone.services.recorder.getStatus()).notice).toBeNull();
      expect(notifications.dismissedIds).toEqual(['permissionRevoked']);
    },
  );

  it('saves and syncs a failed trip without points when no fix preceded the revocation', async () => {
    const phone = await createWhileUsingPhone();
    await phone.services.recorder.startManualDrive();

    phone.platform.systemPermissions.revokePermission('foreground');

    expect(await listTripsAfterTimeouts(phone)).toMatchObject([
      { status: 'failed', points: [], endpoints: null, syncState: 'synced' },
    ]);
  });

  it('saves a failed manual drive of 200 m', async () => {
    const phone = await createWhileUsingPhone();
    await phone.services.recorder.startManualDrive();
    await playTrace(phone, (trace) => trace.moveStraight(200));

    phone.platform.systemPermissions.updateValue({ isPrecise: false });
    await phone.services.recorder.refresh();

    expect(await phone.listTrips()).toMatchObject([{ status: 'failed' }]);
  });
});

describe('signOut', () => {
  it('removes all subscriptions and stored fixes', async () => {
    const phone = await createForegroundPhone();
    await playTrace(phone, (trace) => trace.moveStraight(2000));

    await phone.services.account.signOut();
    await playTrace(phone, (trace) => trace.moveStraight(2000));

    expect(phone.platform.location.getValue()).toMatchObject({
      gps: null,
      geofence: null,
      isServiceRunning: false,
    });
    expect(
      await phone.services.database.selectRows('SELECT ts FROM recorder_fixes'),
    ).toEqual([]);
  });
});
