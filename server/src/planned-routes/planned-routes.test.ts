import { expect, it } from 'vitest';
import { MAX_PLACE_LABEL_LENGTH } from '@rules/limits';
import type { ApiClient } from '../testing/api-client';
import { setUpTestServer } from '../testing/test-server';
import { createPlannedRoute } from './testing/planned-route-builders';

const server = setUpTestServer();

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
  const plan = createPlannedRoute();
  await pushPlans(api, plan);

  const response = await api.get('/planned-routes');

  expect(response.body.plannedRoutes).toEqual([plan]);
});

it('acknowledges a repeated upload', async () => {
  const { api } = await server.createUser();
  const plan = createPlannedRoute({ score: null });

  expect(await pushPlans(api, plan, plan)).toEqual(['saved', 'saved']);
});

it.each([
  ['a long label', { destLabel: 'x'.repeat(MAX_PLACE_LABEL_LENGTH + 1) }],
  ['an origin latitude of 91', { origin: { lat: 91, lon: 0 } }],
  [
    'a malformed polyline',
    { route: { ...createPlannedRoute().route, polyline: '~' } },
  ],
  ['no route', { route: undefined }],
])('rejects a plan with %s and saves the next', async (_title, overrides) => {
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
