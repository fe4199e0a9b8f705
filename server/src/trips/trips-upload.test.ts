import { describe, expect, it } from 'vitest';
import {
  MAX_IDENTIFIER_LENGTH,
  MAX_SYNC_BODY_BYTES,
  MAX_TRACK_LENGTH,
  MAX_TRACK_POINTS,
  MAX_TRIP_LABEL_LENGTH,
} from '@rules/limits';
import {
  createHotspot,
  createStraightRoute,
  createTrack,
} from '@scoring/testing/builders';
import { setUpTestServer } from '../testing/test-server';
import {
  createAnalysis,
  createDrivePoints,
  createTripUpload,
} from './testing/trip-builders';
import { pullAllTrips, pullTripPage, pushTrips } from './testing/trip-requests';

const server = setUpTestServer();

function createSecondlyPoints(pointCount: number) {
  const route = createStraightRoute({
    lengthM: (pointCount - 1) * 25,
    bearingDeg: 90,
  });
  return createTrack(route, { speedMps: 25, intervalS: 1 });
}

describe('a valid upload', () => {
  it('is returned unchanged, with its points, passes and feedback', async () => {
    const { api } = await server.createUser();
    const trip = createTripUpload({
      label: `Zoë's "school run" 🚗'); --`,
      updatedAt: '2020-01-01T00:00:00.000Z',
      analysis: createAnalysis(),
    });

    await pushTrips(api, trip);

    expect(await pullAllTrips(api)).toMatchObject([trip]);
  });

  it('is stored once when it is sent three times concurrently', async () => {
    const { api } = await server.createUser();
    const trip = createTripUpload();

    await Promise.all([pushTrips(api, trip, trip), pushTrips(api, trip)]);

    expect(await pullAllTrips(api)).toHaveLength(1);
  });

  it('does not advance the cursor when it equals the stored trip', async () => {
    const { api } = await server.createUser();
    const trip = createTripUpload({
      label: 'Gym',
      editTimes: { label: '2020-01-01T00:00:00.000Z' },
    });
    await pushTrips(api, trip);
    const { nextCursor } = await pullTripPage(api);

    await pushTrips(api, { ...trip, track: null });

    expect((await pullTripPage(api, nextCursor)).trips).toEqual([]);
  });

  it('is stored without properties that the DTO does not define', async () => {
    const { api } = await server.createUser();
    const analysis = createAnalysis();

    await pushTrips(api, {
      ...createTripUpload({ analysis }),
      analysis: { ...analysis, note: 'x' },
    });

    expect((await pullAllTrips(api))[0].analysis).toEqual(analysis);
  });

  it.each([0, 1])(
    'is accepted for a failed trip with %i points',
    async (pointCount) => {
      const { api } = await server.createUser();
      const points = createDrivePoints().slice(0, pointCount);

      const [result] = await pushTrips(
        api,
        createTripUpload({ points, hasFailed: true }),
      );

      expect(result.outcome).toBe('saved');
    },
  );

  it('is accepted with 43,200 points and 10,000 passes', async () => {
    const { api } = await server.createUser();
    const trip = createTripUpload({
      points: createSecondlyPoints(12 * 3600),
      analysis: createAnalysis({
        hotspots: Array.from({ length: 10_000 }, () => createHotspot()),
      }),
    });

    await pushTrips(api, trip);

    expect((await pullAllTrips(api))[0].track).toBe(trip.track);
  });
});

describe('an invalid upload', () => {
  it('does not affect valid records in the same batch', async () => {
    const { api } = await server.createUser();
    const trips = [
      createTripUpload({ points: createSecondlyPoints(10_800) }),
      createTripUpload({ distanceM: -1 }),
      createTripUpload(),
    ];

    const results = await pushTrips(api, ...trips);

    expect(results).toEqual([
      { id: trips[0].id, outcome: 'saved' },
      {
        id: trips[1].id,
        outcome: 'rejected',
        code: 'validation_failed',
        message: expect.stringContaining('distanceM'),
      },
      { id: trips[2].id, outcome: 'saved' },
    ]);
  });

  it.each<[string, () => object]>([
    [
      'a label above MAX_TRIP_LABEL_LENGTH',
      () => createTripUpload({ label: 'x'.repeat(MAX_TRIP_LABEL_LENGTH + 1) }),
    ],
    ['a NUL in the label', () => createTripUpload({ label: 'a\0b' })],
    ['an id that is not a UUID', () => createTripUpload({ id: 'trip-1' })],
    [
      'endedAt before startedAt',
      () => createTripUpload({ endedAt: '2001-01-01T00:00:00Z' }),
    ],
    [
      'a timestamp without a UTC offset',
      () => createTripUpload({ startedAt: '2026-01-15T08:00:00' }),
    ],
    [
      'a score above 100',
      () => createTripUpload({ analysis: createAnalysis({ score: 101 }) }),
    ],
    [
      'a datasetVersion above MAX_IDENTIFIER_LENGTH',
      () =>
        createTripUpload({
          analysis: createAnalysis({
            datasetVersion: 'x'.repeat(MAX_IDENTIFIER_LENGTH + 1),
          }),
        }),
    ],
    [
      'an oversized road name in a hotspot copy',
      () =>
        createTripUpload({
          analysis: createAnalysis({
            hotspots: [createHotspot({ roadNames: ['x'.repeat(100_000)] })],
          }),
        }),
    ],
    [
      'a track above MAX_TRACK_LENGTH',
      () => createTripUpload({ track: '?'.repeat(MAX_TRACK_LENGTH + 4) }),
    ],
    ['a truncated track', () => createTripUpload({ track: '__' })],
    [
      'points out of order',
      () => ({
        ...createTripUpload(),
        track: createTripUpload({ points: createDrivePoints().reverse() })
          .track,
      }),
    ],
    [
      'too many points',
      () =>
        createTripUpload({
          points: createSecondlyPoints(MAX_TRACK_POINTS + 1),
        }),
    ],
    [
      'a track above MAX_PATH_LENGTH_M',
      () =>
        createTripUpload({
          points: createDrivePoints().map((point, index) => ({
            ...point,
            lon: (index % 2) * 90,
          })),
        }),
    ],
    [
      'a safer route with a malformed polyline',
      () =>
        createTripUpload({
          analysis: createAnalysis({
            saferAlternative: { score: 1, extraS: 0, polyline: '~', via: null },
          }),
        }),
    ],
  ])('is rejected for %s', async (_title, createRecord) => {
    const { api } = await server.createUser();

    const [result] = await pushTrips(api, createRecord());

    expect(result).toMatchObject({
      outcome: 'rejected',
      code: 'validation_failed',
    });
  });

  it('returns 413 for a body above MAX_SYNC_BODY_BYTES', async () => {
    const { api } = await server.createUser();

    const response = await api
      .put('/trips')
      .send({ trips: ['x'.repeat(MAX_SYNC_BODY_BYTES)] });

    expect([response.status, response.body.code]).toEqual([
      413,
      'body_too_large',
    ]);
  });
});
