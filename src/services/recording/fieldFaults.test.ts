import { buildTrackPath, getDestinationPoint, getDistanceM } from '@scoring';

import type { LocationFix } from '@/platform/recording';
import type { TripDetail } from '@/services/trips/Trip';

import {
  createPhone,
  createTrace,
  deliverBatches,
  isGpsOn,
  listDistancesKm,
  listNotificationTitles,
  MINUTE_MS,
  PARKED_FIX,
  playTrace,
  recordTrips,
  settleTrips,
  splitIntoBatches,
} from './testing/scenarios';

function createFiveKmFixes(): LocationFix[] {
  return createTrace().moveStraight(5000).stayParked(30).fixes;
}

async function recordBatches(batches: LocationFix[][]): Promise<TripDetail[]> {
  const phone = await createPhone();
  await deliverBatches(phone, batches);
  return settleTrips(phone);
}

function listTracks(trips: TripDetail[]): TripDetail['points'][] {
  return trips.map((trip) => trip.points);
}

describe('faulty delivery', () => {
  it('records the same trip when every batch is delivered twice', async () => {
    const batches = splitIntoBatches(createFiveKmFixes(), 20);

    const trips = await recordBatches(
      batches.flatMap((batch) => [batch, batch]),
    );

    expect(listDistancesKm(trips)).toEqual([5]);
    expect(listTracks(trips)).toEqual(listTracks(await recordBatches(batches)));
  });

  it('records the same trip when batches arrive out of order', async () => {
    const batches = splitIntoBatches(createFiveKmFixes(), 20);
    const swapped = [
      ...batches.slice(0, 5),
      batches[7],
      batches[6],
      batches[5],
      ...batches.slice(8),
    ];

    const trips = await recordBatches(swapped);

    expect(listDistancesKm(trips)).toEqual([5]);
    expect(listTracks(trips)).toEqual(listTracks(await recordBatches(batches)));
  });

  it('starts no second trip when a batch is repeated after the trip has ended', async () => {
    const phone = await createPhone();
    const fixes = createFiveKmFixes();
    await phone.playFixes(fixes);
    await settleTrips(phone);

    await deliverBatches(phone, [fixes]);

    expect(await settleTrips(phone)).toHaveLength(1);
  });

  it.each([
    ['in one batch', 2],
    ['in separate batches', 1],
  ])(
    'keeps the more accurate of two fixes that share a timestamp %s',
    async (_name, batchSize) => {
      const fixes = createTrace()
        .moveStraight(1500)
        .stayParked(5)
        .fixes.flatMap((fix) => [
          { ...fix, ...getDestinationPoint(fix, 90, 30), accuracyM: 40 },
          fix,
        ]);

      const [trip] = await recordBatches(splitIntoBatches(fixes, batchSize));

      expect(trip.points.filter((point) => point.accuracyM === 40)).toEqual([]);
      expect(
        trip.points
          .flatMap((point) => [point.lat, point.lon, point.speedMps])
          .every(Number.isFinite),
      ).toBe(true);
      expect(listDistancesKm([trip])).toEqual([1.5]);
    },
  );

  it('drops a fix stamped 90 minutes ahead, and accepts the later fixes', async () => {
    const phone = await createPhone();
    const fixes = createFiveKmFixes();
    await phone.playFixes(fixes.slice(0, 200));

    const futureFix = { ...fixes[200], ts: fixes[200].ts + 90 * MINUTE_MS };
    await phone.platform.location.deliverEvent({
      kind: 'fixes',
      fixes: [futureFix],
    });
    await phone.playFixes(fixes.slice(201));

    const trips = await settleTrips(phone);
    expect(listDistancesKm(trips)).toEqual([5]);
    expect(trips[0].durationS).toBeLessThan(460);
  });
});

describe('faulty fixes', () => {
  it('drops 16 consecutive fixes at 0,0 inside a 5 km drive', async () => {
    const fixes = createFiveKmFixes().map((fix, index) =>
      index >= 200 && index < 216 ? { ...fix, lat: 0, lon: 0 } : fix,
    );

    const trips = await recordTrips(fixes, {
      preferences: { trackingMode: 'high' },
    });

    expect(listDistancesKm(trips)).toEqual([5]);
  });

  it('drops a fix that claims good accuracy 3 km off the road', async () => {
    const fixes = createFiveKmFixes().map((fix, index) =>
      index === 200 ? { ...fix, ...getDestinationPoint(fix, 90, 3000) } : fix,
    );

    const trips = await recordTrips(fixes, {
      preferences: { trackingMode: 'high' },
    });

    expect(listDistancesKm(trips)).toEqual([5]);
  });

  it.each([-1, null, 0])(
    'derives the speed when it is always %s',
    async (speedMps) => {
      const fixes = createTrace()
        .moveStraight(2100, 50.4)
        .stayParked(60)
        .fixes.filter((_fix, index) => index % 5 === 4)
        .map((fix) => ({ ...fix, speedMps, bearingDeg: speedMps }));

      const [trip] = await recordTrips(fixes);

      expect(listDistancesKm([trip])).toEqual([2.1]);
      expect(trip.points[10]).toMatchObject({ speedMps: 14, bearingDeg: null });
    },
  );

  it('records no trip in 8 h parked when every tenth fix is 2 km away with accuracy 1,500 m', async () => {
    const phone = await createPhone();
    const tower = {
      ...getDestinationPoint(PARKED_FIX, 90, 2000),
      accuracyM: 1500,
    };

    for (let minute = 1; minute <= 8 * 60; minute++) {
      const fix = { ...PARKED_FIX, ts: PARKED_FIX.ts + minute * MINUTE_MS };
      const isFaulty = minute % 10 === 0;
      if (isFaulty)
        await phone.platform.location.deliverEvent({ kind: 'geofenceExit' });
      await deliverBatches(phone, [[isFaulty ? { ...fix, ...tower } : fix]]);
    }

    expect(await settleTrips(phone)).toEqual([]);
  });

  it('invents no segment from first fixes with accuracy 700 m and 1,200 m', async () => {
    const phone = await createPhone();
    await phone.platform.location.deliverEvent({ kind: 'geofenceExit' });
    const [first, second, ...fixes] = createFiveKmFixes();

    await deliverBatches(phone, [
      [{ ...first, ...getDestinationPoint(first, 90, 600), accuracyM: 700 }],
      [
        {
          ...second,
          ...getDestinationPoint(second, 270, 900),
          accuracyM: 1200,
        },
      ],
    ]);
    await phone.playFixes(fixes);

    expect(listDistancesKm(await settleTrips(phone))).toEqual([5]);
  });

  it('does not begin a trip at a parked position with accuracy 700 m', async () => {
    const parkedFix = {
      ...PARKED_FIX,
      ...getDestinationPoint(PARKED_FIX, 90, 600),
      accuracyM: 700,
    };

    expect(
      listDistancesKm(await recordTrips(createFiveKmFixes(), { parkedFix })),
    ).toEqual([5]);
  });
});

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
