import { millisecondsInDay } from 'date-fns/constants';

import { createRouteOption } from '@dev/fakeRouting';
import { createTestBackend, TestPhone } from '@dev/testing/TestPhone';
import {
  CLEAR_ROUTE,
  createRecordedTrip,
  DETOUR_ROUTE,
  RISKY_ROUTE,
} from '@dev/testing/tripBuilders';

import { listAverageReductions } from './averageReductions';

let backend;
let phone: TestPhone;

beforeEach(async () => {
  backend = createTestBackend();
  phone = await TestPhone.create(backend);
  await phone.services.hotspotCache.downloadRegion('US-CA');
  phone.routing.routes = [RISKY_ROUTE, DETOUR_ROUTE].map((route) =>
    createRouteOption(route),
  );
});

function recordTrip(daysAgo: number, route = RISKY_ROUTE) {
  const startedAt = backend.clock.getTime() - daysAgo * millisecondsInDay;
  return phone.recordTrip(createRecordedTrip({ route, startedAt }));
}

function getSummary() {
  return phone.services.insights.getQuoteTripSummary();
}

describe('uncountedGroups', () => {
  it('reports 2 of 5 trips with the reason unsynced', async () => {
    for (const daysAgo of [5, 4, 3]) await recordTrip(daysAgo);
    await phone.syncNow();
    for (const daysAgo of [2, 1]) await recordTrip(daysAgo);

    expect((await getSummary()).uncountedGroups).toEqual([
      { reason: 'unsynced', tripCount: 2 },
    ]);
  });

  it('counts a trip that is 370 days old as tooOld', async () => {
    await recordTrip(370);
    await recordTrip(360);
    await phone.syncNow();

    expect((await getSummary()).uncountedGroups).toEqual([
      { reason: 'tooOld', tripCount: 1 },
    ]);
  });

  it('omits an excluded trip', async () => {
    await phone.services.trips.editTrip(await recordTrip(1), {
      isExcluded: true,
    });

    expect((await getSummary()).uncountedGroups).toEqual([]);
  });
});

it('returns duplicate for the shorter of two overlapping trips', async () => {
  const ids = [await recordTrip(1, CLEAR_ROUTE), await recordTrip(1)];
  await phone.syncNow();

  expect(
    await Promise.all(
      ids.map((id) => phone.services.insights.getCountingStatus(id)),
    ),
  ).toEqual(['duplicate', 'counted']);
});

describe('journeys', () => {
  it('lowers an average of 40 over 10 km by 40 for two 4 km trips from 50 to 0', async () => {
    for (const daysAgo of [300, 2]) await recordTrip(daysAgo);
    await recordTrip(1, CLEAR_ROUTE);
    await phone.syncNow();

    expect(
      listAverageReductions((await getSummary()).journeys, 40, 10),
    ).toMatchObject([
      { points: 40, journey: { tripCount: 2, alternative: { score: 0 } } },
    ]);
  });

  it('omits the trips that are not counted', async () => {
    for (const daysAgo of [400, 2]) await recordTrip(daysAgo);
    await phone.syncNow();

    expect((await getSummary()).journeys).toEqual([]);
  });

  it.each([
    ['omits a journey whose points round to 0', 40, 1000, []],
    ['limits points to avgScore', 30, 10, [{ points: 30 }]],
  ])('%s', async (_title, avgScore, totalDistanceKm, expected) => {
    for (const daysAgo of [3, 2]) await recordTrip(daysAgo);
    await phone.syncNow();

    expect(
      listAverageReductions(
        (await getSummary()).journeys,
        avgScore,
        totalDistanceKm,
      ),
    ).toMatchObject(expected);
  });
});
