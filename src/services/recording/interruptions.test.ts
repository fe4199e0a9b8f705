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
  listTripsAfterTimeouts,
} from './testing/scenarios';

describe('end detection', () => {
  it('closes the drive after 5 minutes of fixes that report 14 km/h within 15 m', async () => {
    const phone = await createPhone();
    await playTrace(phone, (trace) => trace.moveStraight(3000));
    const arrival = phone.platform.location.getValue().position;
    const noisyFixes = [1, 2, 3, 4, 5].map((minute) => ({
      ...arrival,
      ...getDestinationPoint(arrival, minute * 180, 15),
      ts: arrival.ts + minute * MINUTE_MS,
      speedMps: 14 / 3.6,
    }));

    await phone.playFixes(noisyFixes);

    expect(listDistancesKm(await phone.listTrips())).toEqual([3]);
  });

  it('closes the drive on identical coordinates with a constant nonzero speed', async () => {
    const phone = await createPhone();
    const { fixes } = createTrace().moveStraight(3000).stayParked(360);

    await phone.playFixes(fixes.map((fix) => ({ ...fix, speedMps: 11 })));

    expect(listDistancesKm(await phone.listTrips())).toEqual([3]);
  });

  it.each(['android', 'ios'] as const)(
    'closes the drive on 45 m of scatter with accuracyM 10 and no speed on %s',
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

  it('keeps the drive open at a U-turn without reported speeds', async () => {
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

  it('sets endedAt to the last fix when the process restarts 2 h later', async () => {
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

  it('saves two trips for two drives separated by 9 h without fixes', async () => {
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

  it('saves two trips from one delayed batch that contains two drives', async () => {
    const { fixes } = createTrace()
      .moveStraight(2000)
      .stayParked(600)
      .moveStraight(3000)
      .stayParked(30);

    expect(listDistancesKm(await recordBatches([fixes]))).toEqual([2, 3]);
  });

  it.each(['android', 'ios'] as const)(
    'keeps the drive open through 6 minutes of signal loss at 80 km/h on %s',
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

describe('OS failures', () => {
  it('retains every point when the process is killed at km 3 and restarted at km 4', async () => {
    const phone = await createPhone();
    const fixes = createFiveKmFixes();
    const [uninterruptedTrip] = await recordTrips(fixes);
    const expectedPoints = uninterruptedTrip.points.filter(
      ({ ts }) => ts <= fixes[269].ts,
    );

    await phone.playFixes(fixes.slice(0, 270));
    phone.killProcess();
    await phone.playFixes(fixes.slice(360));

    const trips = await listTripsAfterTimeouts(phone);
    expect(listDistancesKm(trips)).toEqual([5]);
    expect(trips[0].points.slice(0, expectedPoints.length)).toEqual(
      expectedPoints,
    );
  });

  it.each([0, 3, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16, 18])(
    'saves one complete trip when the process is killed %i SQL statements into closing it',
    async (statementCount) => {
      const phone = await createPhone();
      await playTrace(phone, (trace) =>
        trace.moveStraight(1000).stayParked(10),
      );

      await phone.clock.advanceBy(5 * MINUTE_MS);

      await Promise.race([
        phone.sqlite.scheduleKill(statementCount),
        phone.platform.location.deliverEvent({ kind: 'wakeUp' }),
      ]);
      phone.killProcess();
      await phone.setForeground(true);
      await phone.services.sync.syncNow();

      expect(await phone.listTrips()).toMatchObject([
        { status: 'scored', distanceM: 1000 },
      ]);
      expect(isGpsOn(phone)).toBe(false);
    },
  );

  it('stops GPS after 3 minutes when the geofence reports an exit at registration', async () => {
    const phone = await createPhone();
    phone.platform.location.reportsExitAtRegistration = true;
    await phone.setForeground(true);

    await playTrace(phone, (trace) => trace.stayParked(1800));

    expect(await phone.listTrips()).toEqual([]);
    expect(isGpsOn(phone)).toBe(false);
    expect(phone.platform.location.getGpsOnMs()).toBeCloseTo(3 * MINUTE_MS, -4);
  });

  it('sends one notification when startGps rejects', async () => {
    const phone = await createPhone();
    phone.platform.location.isGpsRefused = true;

    await playTrace(phone, (trace) => trace.moveStraight(2000));

    expect(listNotificationTitles(phone)).toEqual(['Driving? Tap to record']);
  });

  it('sets the gpsRefused notice when startGps rejects', async () => {
    const phone = await createPhone();
    phone.platform.location.isGpsRefused = true;

    await playTrace(phone, (trace) => trace.moveStraight(2000));

    expect(await phone.services.recorder.getStatus()).toMatchObject({
      drive: null,
      notice: 'gpsRefused',
    });
  });

  it('saves a trip when startGps succeeds again', async () => {
    const phone = await createPhone();
    phone.platform.location.isGpsRefused = true;
    await playTrace(phone, (trace) => trace.moveStraight(1000).stayParked(600));

    phone.platform.location.isGpsRefused = false;
    await playTrace(phone, (trace) => trace.moveStraight(2000).stayParked(310));

    expect(await phone.listTrips()).toHaveLength(1);
  });

  it('clears the notice when startGps succeeds again', async () => {
    const phone = await createPhone();
    phone.platform.location.isGpsRefused = true;
    await playTrace(phone, (trace) => trace.moveStraight(1000).stayParked(600));

    phone.platform.location.isGpsRefused = false;
    await playTrace(phone, (trace) => trace.moveStraight(2000).stayParked(310));

    expect((await phone.services.recorder.getStatus()).notice).toBeNull();
  });

  it('resumes detection in the background when location services are re-enabled', async () => {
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
});
