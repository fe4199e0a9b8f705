import { buildTrackPath, getDestinationPoint, getDistanceM } from '@scoring';

import {
  createFiveKmFixes,
  createPhone,
  createTrace,
  deliverBatches,
  isGpsOn,
  listDistancesKm,
  listNotificationTitles,
  MINUTE_MS,
  PARKED_FIX,
  playTrace,
  recordBatches,
  recordTrips,
  settleTrips,
} from './testing/scenarios';

describe('the end of a drive', () => {
  it('comes after 5 minutes although one fix a minute claims 14 km/h within 15 m', async () => {
    const phone = await createPhone();
    await playTrace(phone, (trace) => trace.moveStraight(3000));
    const arrival = phone.platform.location.getValue().position;
    const noisyFixes = [1, 2, 3, 4, 5].map((minute) => ({
      ...arrival,
      ...getDestinationPoint(arrival, minute * 180, 15),
      ts: arrival.ts + minute * MINUTE_MS,
      speedMps: 14 / 3.6,
    }));

    await phone.playFixes(noisyFixes.slice(0, 4));
    const tripsAfterFourMinutes = await phone.listTrips();
    await phone.playFixes(noisyFixes.slice(4));

    expect(tripsAfterFourMinutes).toEqual([]);
    expect(listDistancesKm(await phone.listTrips())).toEqual([3]);
  });

  it('comes after 6 minutes of identical coordinates, even with a frozen speed', async () => {
    const phone = await createPhone();
    const { fixes } = createTrace().moveStraight(3000).stayParked(360);

    await phone.playFixes(fixes.map((fix) => ({ ...fix, speedMps: 11 })));

    expect(listDistancesKm(await phone.listTrips())).toEqual([3]);
  });

  it.each(['android', 'ios'] as const)(
    'comes although fixes with no speed jump 45 m and claim an accuracy of 10 m on %s',
    async (system) => {
      const phone = await createPhone({
        system,
        preferences: { trackingMode: 'high' },
      });
      const { fixes } = createTrace().moveStraight(3000).stayParked(480);

      await phone.playFixes(
        fixes.map((fix, index) => ({
          ...fix,
          ...(fix.speedMps === 0 && getDestinationPoint(fix, index * 137, 45)),
          accuracyM: 10,
          speedMps: null,
        })),
      );

      const [trip] = await phone.listTrips();
      expect(Math.abs(trip.distanceM - 3000)).toBeLessThan(150);
    },
  );

  it('does not come at a U-turn when no speed is reported', async () => {
    const { fixes } = createTrace()
      .moveStraight(2000)
      .moveStraight(2000, 40, 180)
      .stayParked(60);

    const trips = await recordTrips(
      fixes.map((fix) => ({ ...fix, speedMps: null })),
    );

    expect(trips.map(({ distanceM }) => distanceM / 1000)).toEqual([
      expect.closeTo(4, 0),
    ]);
  });

  it('is the last fix when fixes stop at 40 km/h and the app next runs 2 h later', async () => {
    const phone = await createPhone({ preferences: { trackingMode: 'high' } });
    await playTrace(phone, (trace) => trace.moveStraight(3000));
    const lastFixTs = phone.clock.getTime();

    phone.killProcess();
    await phone.clock.advanceBy(120 * MINUTE_MS);
    await phone.services.recorder.start();

    expect(await phone.listTrips()).toMatchObject([
      { status: 'scored', endedAt: lastFixTs },
    ]);
  });

  it('separates 5 km, 9 h of silence, and 5 km from 50 m away', async () => {
    const { fixes } = createTrace()
      .moveStraight(5000)
      .loseSignal(9 * 3600, 50)
      .moveStraight(5000)
      .stayParked(30);

    const trips = await recordTrips(fixes, {
      preferences: { trackingMode: 'high' },
    });

    expect(listDistancesKm(trips)).toEqual([5, expect.closeTo(5.05, 0)]);
  });

  it('separates two drives that arrive in one late batch', async () => {
    const { fixes } = createTrace()
      .moveStraight(2000)
      .stayParked(600)
      .moveStraight(3000)
      .stayParked(30);

    expect(listDistancesKm(await recordBatches([fixes]))).toEqual([2, 3]);
  });

  it.each(['android', 'ios'] as const)(
    'does not come in 6 minutes of tunnel at 80 km/h on %s',
    async (system) => {
      const { fixes } = createTrace()
        .moveStraight(10_000, 80)
        .loseSignal(360, 8000)
        .moveStraight(10_000, 80)
        .stayParked(30);

      const trips = await recordTrips(fixes, { system });

      expect(listDistancesKm(trips)).toEqual([28]);
      const [, tunnel] = buildTrackPath(trips[0].points).gaps;
      expect(tunnel.endM - tunnel.startM).toBeCloseTo(8100, -3);
    },
  );

  it('saves a 3 km loop that ends where it began', async () => {
    const trace = createTrace();
    [0, 90, 180, 270].forEach((bearingDeg) =>
      trace.moveStraight(750, 40, bearingDeg),
    );

    const trips = await recordTrips(trace.stayParked(30).fixes);

    expect(listDistancesKm(trips)).toEqual([3]);
    expect(getDistanceM(trips[0].points.at(-1)!, PARKED_FIX)).toBeLessThan(5);
  });
});

describe('faults of the OS', () => {
  it('loses no point when the process is killed at km 3 and restarted at km 4', async () => {
    const phone = await createPhone();
    const fixes = createFiveKmFixes();
    const [uninterruptedTrip] = await recordTrips(fixes);
    const expectedPoints = uninterruptedTrip.points.filter(
      ({ ts }) => ts <= fixes[269].ts,
    );

    await phone.playFixes(fixes.slice(0, 270));
    phone.killProcess();
    await phone.playFixes(fixes.slice(360));

    const trips = await settleTrips(phone);
    expect(listDistancesKm(trips)).toEqual([5]);
    expect(trips[0].points.slice(0, expectedPoints.length)).toEqual(
      expectedPoints,
    );
  });

  it.each([0, 3, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16, 18])(
    'saves one whole trip when the process is killed %i statements into ending it',
    async (statementCount) => {
      const phone = await createPhone();
      await playTrace(phone, (trace) =>
        trace.moveStraight(1000).stayParked(10),
      );

      await Promise.race([
        phone.sqlite.scheduleKill(statementCount),
        phone.clock.advanceBy(5 * MINUTE_MS),
      ]);
      phone.killProcess();
      await phone.services.account.startBackgroundWork();
      await phone.services.sync.syncNow();

      expect(await phone.listTrips()).toMatchObject([
        { status: 'scored', distanceM: 1000 },
      ]);
      expect(isGpsOn(phone)).toBe(false);
    },
  );

  it('turns GPS off again, and keeps it off, when the geofence reports an exit at registration', async () => {
    const phone = await createPhone();
    phone.platform.location.reportsExitAtRegistration = true;
    await phone.setForeground(true);

    await playTrace(phone, (trace) => trace.stayParked(1800));

    expect(await phone.listTrips()).toEqual([]);
    expect(isGpsOn(phone)).toBe(false);
    expect(phone.platform.location.getGpsOnMs()).toBeCloseTo(3 * MINUTE_MS, -4);
  });

  it('tells the user once how to fix it when the OS refuses location updates', async () => {
    const phone = await createPhone();
    phone.platform.location.isGpsRefused = true;

    await playTrace(phone, (trace) => trace.moveStraight(2000));

    expect(listNotificationTitles(phone)).toEqual([
      'Your phone blocked recording',
    ]);
    expect(await phone.services.recorder.getStatus()).toMatchObject({
      drive: null,
      notice: 'gpsRefused',
    });
  });

  it('records again, and withdraws the notice, once the OS allows location updates', async () => {
    const phone = await createPhone();
    phone.platform.location.isGpsRefused = true;
    await playTrace(phone, (trace) => trace.moveStraight(1000).stayParked(600));

    phone.platform.location.isGpsRefused = false;
    await playTrace(phone, (trace) => trace.moveStraight(2000).stayParked(310));

    expect(await phone.listTrips()).toHaveLength(1);
    expect((await phone.services.recorder.getStatus()).notice).toBeNull();
  });

  it('resumes detection in the background when the location switch comes back on', async () => {
    const phone = await createPhone();
    const { location, systemPermissions } = phone.platform;
    systemPermissions.updateValue({ isLocationEnabled: false });
    location.updateValue({ geofence: null });
    await location.deliverEvent({ kind: 'wakeUp' });

    systemPermissions.updateValue({ isLocationEnabled: true });
    await deliverBatches(phone, [[PARKED_FIX]]);
    await playTrace(phone, (trace) => trace.moveStraight(2000).stayParked(310));

    expect(listDistancesKm(await phone.listTrips())).toEqual([2]);
  });

  it('asks the user to open the app after an Android reboot, and then records again', async () => {
    const phone = await createPhone();
    await phone.clock.advanceBy(60 * MINUTE_MS);
    await phone.services.recorder.refresh();
    phone.killProcess();
    phone.platform.location.rebootPhone();

    await playTrace(phone, (trace) => trace.stayParked(60));
    await deliverBatches(phone, [
      [phone.platform.location.getValue().position],
    ]);
    const titlesAfterReboot = listNotificationTitles(phone);
    await phone.setForeground(true);
    await phone.setForeground(false);
    await playTrace(phone, (trace) => trace.moveStraight(2000).stayParked(310));

    expect(titlesAfterReboot).toEqual([
      'Open Fairmile to keep recording drives',
    ]);
    expect(listDistancesKm(await phone.listTrips())).toEqual([2]);
  });
});
