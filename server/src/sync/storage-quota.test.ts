import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createHotspot } from '@scoring/testing/builders';
import { createPlannedRoute } from '../planned-routes/testing/planned-route-builders';
import { setUpTestServer } from '../testing/test-server';
import {
  createAnalysis,
  createTripUpload,
} from '../trips/testing/trip-builders';
import { pullTripPage, pushTrips } from '../trips/testing/trip-requests';

const QUOTA_REJECTION = { outcome: 'rejected', code: 'storage_quota_exceeded' };
/** `LARGE_ANALYSIS` serializes to more than 1 MB of JSON. */
const LARGE_ANALYSIS = createAnalysis({
  hotspots: Array.from({ length: 6000 }, () => createHotspot()),
});

const server = setUpTestServer(() => ({ ACCOUNT_QUOTA_MB: '1' }));

async function createFullAccount() {
  const { api } = await server.createUser();
  const trip = createTripUpload({ analysis: LARGE_ANALYSIS });
  await pushTrips(api, trip);
  return { api, trip };
}

it('rejects a new trip at the quota', async () => {
  const { api } = await createFullAccount();

  expect(await pushTrips(api, createTripUpload())).toMatchObject([
    QUOTA_REJECTION,
  ]);
});

it('rejects a new planned route at the quota', async () => {
  const { api } = await createFullAccount();

  const response = await api
    .put('/planned-routes')
    .send({ plannedRoutes: [createPlannedRoute()] });

  expect(response.body.results).toMatchObject([QUOTA_REJECTION]);
});

it('counts an analysis that is added to a stored trip', async () => {
  const { api } = await server.createUser();
  const trip = createTripUpload();
  await pushTrips(api, trip);

  await pushTrips(api, {
    ...trip,
    track: null,
    analysisVersion: 1,
    analysis: LARGE_ANALYSIS,
  });

  expect(await pushTrips(api, createTripUpload())).toMatchObject([
    QUOTA_REJECTION,
  ]);
});

it('accepts an edit at the quota', async () => {
  const { api, trip } = await createFullAccount();
  const edit = { label: 'Gym', updatedAt: '2020-01-01T00:00:00Z' };

  const [result] = await pushTrips(api, {
    ...trip,
    ...edit,
    track: null,
    analysis: null,
  });

  expect(result.outcome).toBe('saved');
});

it.each([
  ['an analysis', { track: null }],
  ['an analysis and the track', {}],
])(
  'saves only the edit of an upload with %s at the quota',
  async (_content, overrides) => {
    const { api, trip } = await createFullAccount();
    const { nextCursor } = await pullTripPage(api);

    const results = await pushTrips(api, {
      ...trip,
      ...overrides,
      label: 'Gym',
      updatedAt: new Date().toISOString(),
      analysisVersion: trip.analysisVersion + 1,
      analysis: createAnalysis(),
    });

    expect(results).toMatchObject([QUOTA_REJECTION]);
    expect((await pullTripPage(api, nextCursor)).trips).toMatchObject([
      { label: 'Gym', analysisVersion: trip.analysisVersion },
    ]);
  },
);

it('accepts a new trip after a delete', async () => {
  const { api, trip } = await createFullAccount();

  await api.delete('/trips').send({ ids: [trip.id] });

  expect(await pushTrips(api, createTripUpload())).toMatchObject([
    { outcome: 'saved' },
  ]);
});

it('creates tombstones only for stored trips at the quota', async () => {
  const { api, trip } = await createFullAccount();

  await api.delete('/trips').send({ ids: [randomUUID(), trip.id] });

  expect((await pullTripPage(api)).deletedIds).toEqual([trip.id]);
});

it('does not affect another user', async () => {
  await createFullAccount();
  const { api } = await server.createUser();

  expect(await pushTrips(api, createTripUpload())).toMatchObject([
    { outcome: 'saved' },
  ]);
});
