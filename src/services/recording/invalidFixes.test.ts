import { getDestinationPoint } from '@scoring';

import type { TripDetail } from '@/services/trips/Trip';

import {
  createFiveKmFixes,
  createPhone,
  createTrace,
  deliverBatches,
  listDistancesKm,
  MINUTE_MS,
  PARKED_FIX,
  recordBatches,
  recordTrips,
  listTripsAfterTimeouts,
  splitIntoBatches,
} from './testing/scenarios';

function listTracks(trips: TripDetail[]): TripDetail['points'][] {
  return trips.map((trip) => trip.points);
}

describe('duplicate and out-of-order batches', () => {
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
    await listTripsAfterTimeouts(phone);

    await deliverBatches(phone, [fixes]);

    expect(await listTripsAfterTimeouts(phone)).toHaveLength(1);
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

  it('accepts the fixes that follow a fix with a timestamp 90 minutes ahead', async () => {
    const phone = await createPhone();
    const fixes = createFiveKmFixes();
    await phone.playFixes(fixes.slice(0, 200));

    const futureFix = { ...fixes[200], ts: fixes[200].ts + 90 * MINUTE_MS };
    await phone.platform.location.deliverEvent({
      kind: 'fixes',
      fixes: [futureFix],
    });
    await phone.playFixes(fixes.slice(201));

    const trips = await listTripsAfterTimeouts(phone);
    expect(listDistancesKm(trips)).toEqual([5]);
    expect(trips[0].durationS).toBeLessThan(460);
  });
});

describe('invalid fixes', () => {
  it('drops 16 consecutive fixes at 0,0 inside a 5 km drive', async () => {
    const fixes = createFiveKmFixes().map((fix, index) =>
      index >= 200 && index < 216 ? { ...fix, lat: 0, lon: 0 } : fix,
    );

    const trips = await recordTrips(fixes, {
      preferences: { trackingMode: 'high' },
    });

    expect(listDistancesKm(trips)).toEqual([5]);
  });

  it('drops an outlier 3 km from the track with an accuracyM of 5', async () => {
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

    expect(await listTripsAfterTimeouts(phone)).toEqual([]);
  });

  it('adds no segment for initial fixes with an accuracyM of 700 and 1,200', async () => {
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

    expect(listDistancesKm(await listTripsAfterTimeouts(phone))).toEqual([5]);
  });

  it('omits a parked position with an accuracyM of 700', async () => {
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
