import { millisecondsInDay } from 'date-fns/constants';

import type { RecordedTrip } from '@/services/trips/Trip';
import { createRouteOption } from '@dev/fakeRouting';
import { createTestBackend, TestPhone } from '@dev/testing/TestPhone';
import {
  CLEAR_ROUTE,
  createRecordedTrip,
  createTestRegion,
  DETOUR_ROUTE,
  RISKY_ROUTE,
  UNCOVERED_ROUTE,
} from '@dev/testing/tripBuilders';
import type { LatLon } from '@scoring';
import {
  createHotspotNearRoute,
  createRegion,
} from '@scoring/testing/builders';

/** `RISKY_ROUTE` scores 50 and `CLEAR_ROUTE` scores 0. */
async function setUpPhone(backend = createTestBackend()) {
  const phone = await TestPhone.create(backend);
  await phone.services.hotspotCache.downloadRegion('US-CA');
  const getTimeAgo = (dayCount: number) =>
    backend.clock.getTime() - dayCount * millisecondsInDay;
  return {
    phone,
    getTimeAgo,
    getInsights: () => phone.services.insights.getInsights(),
    recordTrip: (
      route: LatLon[],
      daysAgo = 1,
      overrides?: Partial<RecordedTrip>,
    ) =>
      phone.recordTrip(
        createRecordedTrip({
          route,
          startedAt: getTimeAgo(daysAgo),
          ...overrides,
        }),
      ),
  };
}

it('returns null without a scored trip', async () => {
  const { recordTrip, getInsights } = await setUpPhone();
  await recordTrip(UNCOVERED_ROUTE);
  await recordTrip(RISKY_ROUTE, 2, { hasFailed: true });

  expect(await getInsights()).toBeNull();
});

it('computes averageScore and previousAverageScore as unweighted 30-day means', async () => {
  const { recordTrip, getInsights } = await setUpPhone();
  await recordTrip(CLEAR_ROUTE, 60.5);
  await recordTrip(RISKY_ROUTE, 30.5);
  await recordTrip(RISKY_ROUTE, 29.5);
  await recordTrip(CLEAR_ROUTE, 1);

  expect(await getInsights()).toMatchObject({
    averageScore: 25,
    previousAverageScore: 50,
  });
});

it('omits an excluded trip from every field', async () => {
  const { phone, recordTrip, getInsights } = await setUpPhone();
  await recordTrip(CLEAR_ROUTE, 2);
  const expectedInsights = await getInsights();

  await phone.services.trips.editTrip(await recordTrip(RISKY_ROUTE), {
    isExcluded: true,
  });

  expect(await getInsights()).toEqual(expectedInsights);
});

it('counts an unscored drive in the totals only', async () => {
  const { recordTrip, getInsights } = await setUpPhone();
  await recordTrip(RISKY_ROUTE, 2);
  await recordTrip(UNCOVERED_ROUTE);

  expect(await getInsights()).toMatchObject({
    averageScore: 50,
    scoredTripCount: 1,
    totals: { tripCount: 2, distanceM: 5000, durationS: 500 },
  });
});

it('sets periodEnd to the latest trip when the last 30 days have none', async () => {
  const { recordTrip, getInsights, getTimeAgo } = await setUpPhone();
  await recordTrip(CLEAR_ROUTE, 200);
  await recordTrip(RISKY_ROUTE, 100);

  expect(await getInsights()).toMatchObject({
    averageScore: null,
    periodEnd: getTimeAgo(100),
    trips: [{ score: 50 }],
    allTimeTotals: { tripCount: 2 },
  });
});

it('returns the latest 30 trips in ascending order of startedAt', async () => {
  const { recordTrip, getInsights } = await setUpPhone();
  const ids: string[] = [];
  for (let halfDays = 32; halfDays > 0; halfDays--) {
    ids.push(await recordTrip(CLEAR_ROUTE, halfDays / 2));
  }

  expect((await getInsights())?.trips.map(({ id }) => id)).toEqual(
    ids.slice(2),
  );
});

it('ranks hotspots by passes, then by weight', async () => {
  const backend = createTestBackend();
  const hotspots = [
    createHotspotNearRoute(CLEAR_ROUTE, { id: 'rare', weight: 9 }),
    createHotspotNearRoute(RISKY_ROUTE, { id: 'light', weight: 2 }),
    createHotspotNearRoute(RISKY_ROUTE, { id: 'weighty', weight: 10 }),
  ];
  backend.server.addRegion(createRegion({ hotspots }));
  const { recordTrip, getInsights } = await setUpPhone(backend);
  await recordTrip(RISKY_ROUTE, 3);
  await recordTrip(RISKY_ROUTE, 2);
  await recordTrip(CLEAR_ROUTE, 1);

  expect((await getInsights())?.hotspots).toMatchObject([
    { hotspot: { id: 'weighty' }, tripCount: 2 },
    { hotspot: { id: 'light' }, tripCount: 2 },
    { hotspot: { id: 'rare' }, tripCount: 1 },
  ]);
});

it('counts a trip once for a hotspot that it passes twice', async () => {
  const { recordTrip, getInsights } = await setUpPhone();
  await recordTrip([...RISKY_ROUTE, RISKY_ROUTE[0]]);

  expect((await getInsights())?.hotspots).toMatchObject([{ tripCount: 1 }]);
});

it('recommends a repeated journey that has a safer route, with the road names of its endpoints', async () => {
  const backend = createTestBackend();
  const hotspots = [
    createHotspotNearRoute(RISKY_ROUTE, {
      alongM: 390,
      fatal: 1,
      roadNames: ['Oak St'],
    }),
  ];
  backend.server.addRegion(createRegion({ hotspots }));
  const { phone, recordTrip, getInsights } = await setUpPhone(backend);
  phone.routing.routes = [RISKY_ROUTE, DETOUR_ROUTE].map((route) =>
    createRouteOption(route),
  );
  await recordTrip(RISKY_ROUTE, 2);
  await recordTrip(RISKY_ROUTE, 1);

  await phone.syncNow();

  expect((await getInsights())?.recommendation).toMatchObject({
    tripCount: 2,
    alternative: { score: 0 },
    origin: {
      lat: expect.closeTo(RISKY_ROUTE[0].lat, 5),
      roadNames: ['Oak St'],
    },
    destination: { lat: expect.closeTo(RISKY_ROUTE[1].lat, 5), roadNames: [] },
  });
});

describe('after a crash data import', () => {
  async function setUpOutdatedJourney() {
    const backend = createTestBackend();
    const context = await setUpPhone(backend);
    const { phone, recordTrip } = context;
    phone.routing.routes = [RISKY_ROUTE, DETOUR_ROUTE].map((route) =>
      createRouteOption(route),
    );
    await recordTrip(RISKY_ROUTE, 3);
    await recordTrip(RISKY_ROUTE, 2);
    await phone.syncNow();
    backend.server.addRegion(createTestRegion({ fatal: 2 }));
    await phone.services.hotspotCache.refreshRegionList();
    await phone.syncNow();
    return context;
  }

  it('omits a recommendation that was scored with the earlier dataset', async () => {
    const { getInsights } = await setUpOutdatedJourney();

    expect((await getInsights())?.recommendation).toBeNull();
  });

  it('omits a quote journey that was scored with the earlier dataset', async () => {
    const { phone } = await setUpOutdatedJourney();

    const { journeys } = await phone.services.insights.getQuoteTripSummary();

    expect(journeys).toEqual([]);
  });

  it('recommends the journey with the new scores after its next trip', async () => {
    const { phone, recordTrip, getInsights } = await setUpOutdatedJourney();

    await recordTrip(RISKY_ROUTE, 1);
    await phone.syncNow();

    expect((await getInsights())?.recommendation).toMatchObject({
      trip: { score: 100 },
      tripCount: 3,
    });
  });
});

it('returns null after a switch to a user without trips', async () => {
  const { phone, recordTrip, getInsights } = await setUpPhone();
  await recordTrip(RISKY_ROUTE);

  await phone.signIn('other@example.com');

  expect(await getInsights()).toBeNull();
});
