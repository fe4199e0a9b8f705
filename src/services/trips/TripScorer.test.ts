import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { createRouteOption } from '@dev/fakeRouting';
import { TEST_START_TIME } from '@scoring/testing/builders';

import { ApiError } from '@/services/api/ApiError';

import {
  CLEAR_ROUTE,
  createRecordedTrip,
  createTestRegion,
  DETOUR_ROUTE,
  RISKY_ROUTE,
  UNCOVERED_ROUTE,
} from '@dev/testing/tripBuilders';
import {
  createTestBackend,
  TestPhone,
  type TestBackend,
} from '@dev/testing/TestPhone';

let backend: TestBackend;
let phone: TestPhone;

async function listFeedback(id: string) {
  return (await phone.getTrip(id))?.analysis?.feedback;
}

beforeEach(async () => {
  backend = createTestBackend();
  phone = await TestPhone.create(backend);
});

describe('when the region is not downloaded', () => {
  it('keeps status processing and score null', async () => {
    const id = await phone.recordTrip();

    expect(await phone.getTrip(id)).toMatchObject({
      status: 'processing',
      score: null,
    });
  });

  it('uploads the score in the sync that downloads the region', async () => {
    const id = await phone.recordTrip();

    await phone.syncNow();

    expect(await phone.getTrip(id)).toMatchObject({
      status: 'scored',
      score: 50,
      syncState: 'synced',
    });
  });

  it('scores the trip when the download completes', async () => {
    const { changes, hotspotCache, sync } = phone.services;
    phone.platform.network.setOnline(false);
    sync.start();
    const id = await phone.recordTrip();
    const tripChange = new Promise<void>((resolve) => {
      changes.subscribe((topic) => topic === 'trips' && resolve());
    });

    await hotspotCache.downloadRegion('US-CA');
    await tripChange;

    expect(await phone.getTrip(id)).toMatchObject({ status: 'scored' });
  });
});

describe('when the region is downloaded', () => {
  beforeEach(() => phone.services.hotspotCache.downloadRegion('US-CA'));

  it('scores a trip offline', async () => {
    phone.faults.setFault('offline');

    const id = await phone.recordTrip();

    expect(await phone.getTrip(id)).toMatchObject({
      status: 'scored',
      score: 50,
      band: 'moderate',
      regionCode: 'US-CA',
    });
  });

  it('does not score a failed trip', async () => {
    const id = await phone.recordTrip(createRecordedTrip({ hasFailed: true }));

    await phone.syncNow();

    expect(await phone.getTrip(id)).toMatchObject({
      status: 'failed',
      analysis: null,
      syncState: 'synced',
    });
  });

  it('sets roadName on highRiskStretch feedback', async () => {
    const id = await phone.recordTrip();

    expect(await listFeedback(id)).toMatchObject([
      { kind: 'highRiskStretch', roadName: 'Elm Street' },
    ]);
  });

  it('sets status unscored and outsideCoverage feedback for an uncovered trip', async () => {
    const id = await phone.recordTrip(
      createRecordedTrip({ route: UNCOVERED_ROUTE }),
    );

    expect(await phone.getTrip(id)).toMatchObject({
      status: 'unscored',
      analysis: { feedback: [{ kind: 'outsideCoverage', value: 0 }] },
    });
  });

  it.each([
    { ageDays: 29, expectedFeedback: [{ kind: 'improved', value: 50 }] },
    { ageDays: 31, expectedFeedback: [] },
    { ageDays: -1, expectedFeedback: [] },
  ])(
    'returns $expectedFeedback when the only other trip is $ageDays days older',
    async ({ ageDays, expectedFeedback }) => {
      await phone.recordTrip(
        createRecordedTrip({
          startedAt: TEST_START_TIME - ageDays * millisecondsInDay,
        }),
      );

      const id = await phone.recordTrip(
        createRecordedTrip({ route: CLEAR_ROUTE }),
      );

      expect(await listFeedback(id)).toEqual(expectedFeedback);
    },
  );

  it('keeps the score, dataset version and hotspot copies when the dataset is refreshed', async () => {
    const id = await phone.recordTrip();
    backend.server.addRegion(createTestRegion({ fatal: 2 }));
    await backend.clock.advanceBy(8 * millisecondsInDay);

    await phone.syncNow();

    expect((await phone.getTrip(await phone.recordTrip()))?.score).toBe(100);
    expect(await phone.getTrip(id)).toMatchObject({
      score: 50,
      analysis: {
        datasetVersion: 'v1',
        routeScore: { passes: [{ hotspot: { fatal: 1 } }] },
      },
    });
  });

  describe('saferAlternative', () => {
    beforeEach(() => {
      phone.routing.routes = [
        createRouteOption(RISKY_ROUTE, { durationS: 600 }),
        createRouteOption(DETOUR_ROUTE, {
          durationS: 660,
          viaRoad: 'Oak Avenue',
        }),
      ];
    });

    it('is added by the next sync', async () => {
      const id = await phone.recordTrip();

      await phone.syncNow();

      expect(await phone.getTrip(id)).toMatchObject({
        saferAltScore: 0,
        saferAltExtraS: 60,
        analysis: {
          saferAlternative: { via: 'Oak Avenue' },
          feedback: [
            { kind: 'saferRouteExists', value: 50 },
            { kind: 'highRiskStretch' },
          ],
        },
      });
    });

    it('is searched with the routeAvoidances preference', async () => {
      await phone.services.preferences.updatePreferences({
        routeAvoidances: ['freeways'],
      });
      await phone.recordTrip();

      await phone.syncNow();

      expect(phone.routing.lastOptions).toEqual({ avoid: ['freeways'] });
    });

    it('stays queued while routing is unavailable', async () => {
      const id = await phone.recordTrip();
      phone.routing.error = new ApiError(
        'service_unavailable',
        'Overloaded',
        503,
      );
      await phone.syncNow();
      phone.routing.error = null;

      await phone.syncNow();

      expect((await phone.getTrip(id))?.saferAltScore).toBe(0);
    });

    it('does not fail the sync that follows a routing timeout', async () => {
      await phone.recordTrip();
      phone.routing.error = new ApiError('timeout', 'No response');
      await phone.syncNow();

      expect(await phone.syncNow()).toBe(true);
    });

    it('is requested again an hour after a timeout', async () => {
      const id = await phone.recordTrip();
      phone.routing.error = new ApiError('timeout', 'No response');
      await phone.syncNow();
      phone.routing.error = null;

      await backend.clock.advanceBy(millisecondsInHour);
      await phone.syncNow();

      expect((await phone.getTrip(id))?.saferAltScore).toBe(0);
    });

    it('is requested once when no route exists', async () => {
      phone.routing.routes = [];
      await phone.recordTrip();

      await phone.syncNow();
      await phone.syncNow();

      expect(phone.routing.routeRequestCount).toBe(1);
    });

    it('is not requested for a round trip', async () => {
      await phone.recordTrip(
        createRecordedTrip({ route: [...RISKY_ROUTE, RISKY_ROUTE[0]] }),
      );

      await phone.syncNow();

      expect(phone.routing.routeRequestCount).toBe(0);
    });
  });
});
