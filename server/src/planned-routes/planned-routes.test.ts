import { expect, it } from 'vitest';
import {
  MAX_PLACE_LABEL_LENGTH,
  MAX_POLYLINE_LENGTH,
  MAX_ROUTE_STOP_COUNT,
} from '@rules/limits';
import type { ApiClient } from '../testing/api-client';
import { setUpTestServer } from '../testing/test-server';
import { createPlannedRoute } from './testing/planned-route-builders';

const server = setUpTestServer();

const ROUTE = createPlannedRoute().route;
const STOP = { label: 'Lowell High', lat: 38.57, lon: -121.47 };
const LEG = { endShapeIndex: 1, distanceM: 1400, durationS: 210, gapM: 0 };

async function pushPlans(
  api: ApiClient,
  ...plannedRoutes: object[]
): Promise<string[]> {
  const response = await api
    .put('/planned-routes')
    .send({ plannedRoutes })
    .expect(200);
  return response.body.results.map(
    ({ outcome }: { outcome: string }) => outcome,
  );
}

it('returns every field of a pushed plan', async () => {
  const { api } = await server.createUser();
  const plan = createPlannedRoute({
    stops: [STOP],
    avoid: ['tolls'],
    preference: 'fastest',
    route: { ...ROUTE, legs: [LEG, LEG] },
  });
  await pushPlans(api, plan);

  const response = await api.get('/planned-routes');

  expect(response.body.plannedRoutes).toEqual([plan]);
});

it('returns the default stops, avoid and preference for a plan pushed without them', async () => {
  const { api } = await server.createUser();
  await pushPlans(
    api,
    createPlannedRoute({
      stops: undefined,
      avoid: undefined,
      preference: undefined,
    }),
  );

  const response = await api.get('/planned-routes');

  expect(response.body.plannedRoutes).toMatchObject([
    { stops: [], avoid: [], preference: 'safer' },
  ]);
});

it('acknowledges a repeated upload', async () => {
  const { api } = await server.createUser();
  const plan = createPlannedRoute({ score: null });

  expect(await pushPlans(api, plan, plan)).toEqual(['saved', 'saved']);
});

it.each([
  ['a long label', { destLabel: 'x'.repeat(MAX_PLACE_LABEL_LENGTH + 1) }],
  ['an origin latitude of 91', { origin: { lat: 91, lon: 0 } }],
  ['a malformed polyline', { route: { ...ROUTE, polyline: '~' } }],
  [
    'a polyline above MAX_POLYLINE_LENGTH',
    { route: { ...ROUTE, polyline: '?'.repeat(MAX_POLYLINE_LENGTH + 2) } },
  ],
  [
    'a polyline of 8 million characters',
    { route: { ...ROUTE, polyline: '?'.repeat(8_000_000) } },
  ],
  [
    'more stops than MAX_ROUTE_STOP_COUNT',
    { stops: Array(MAX_ROUTE_STOP_COUNT + 1).fill(STOP) },
  ],
  ['a stop without a leg', { stops: [STOP] }],
  [
    'an endShapeIndex beyond the polyline',
    { route: { ...ROUTE, legs: [{ ...LEG, endShapeIndex: 2 }] } },
  ],
  [
    'a motorway range beyond the polyline',
    { route: { ...ROUTE, motorwayRanges: [{ startIndex: 0, endIndex: 2 }] } },
  ],
  ['no route', { route: undefined }],
])('rejects only the plan with %s in a batch', async (_title, overrides) => {
  const { api } = await server.createUser();

  const outcomes = await pushPlans(
    api,
    createPlannedRoute(overrides),
    createPlannedRoute(),
  );

  expect(outcomes).toEqual(['rejected', 'saved']);
});

it('ignores an upload of a deleted plan', async () => {
  const { api } = await server.createUser();
  const plan = createPlannedRoute();
  await pushPlans(api, plan);
  await api
    .delete('/planned-routes')
    .send({ ids: [plan.id] })
    .expect(204);

  await pushPlans(api, plan);

  const response = await api.get('/planned-routes');
  expect(response.body).toMatchObject({
    plannedRoutes: [],
    deletedIds: [plan.id],
  });
});
