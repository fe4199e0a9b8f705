import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { createParkedFix, GpsTrace } from '@dev/simulator/GpsTrace';
import { replayTrace } from '@dev/simulator/replayTrace';
import { SimulatedPhone } from '@dev/simulator/SimulatedPhone';
import {
  createRegion,
  TEST_ORIGIN,
  TEST_START_TIME,
} from '@scoring/testing/builders';

import { replaceRegionList } from './datasetTable';
import {
  createHotspots,
  loadRegion,
  NEVADA_POINT,
  ROUTE,
  setUpPhone,
} from './testing/setUpPhone';

describe('dataset refresh', () => {
  async function setUpOutdatedPhone(ageMs: number) {
    const context = await setUpPhone();
    await context.cache.prefetchRegionAt(TEST_ORIGIN);
    context.server.addRegion(
      createRegion({ eRef: 7, hotspots: createHotspots(3, 9) }),
    );
    await context.clock.advanceBy(ageMs);
    return context;
  }

  it.each([
    [6, 'v2'],
    [7, 'v3'],
  ])(
    'after %d days stores datasetVersion %s',
    async (dayCount, expectedVersion) => {
      const { cache } = await setUpOutdatedPhone(dayCount * millisecondsInDay);

      await cache.refreshStaleRegions();

      expect((await loadRegion(cache)).datasetVersion).toBe(expectedVersion);
    },
  );

  it('keeps the previous dataset active when the download is interrupted', async () => {
    const { cache, interceptLaterPages } = await setUpOutdatedPhone(
      7 * millisecondsInDay,
    );
    const expectedRegion = await loadRegion(cache);
    interceptLaterPages(async () => 'offline');

    await expect(cache.refreshStaleRegions()).rejects.toThrow();

    expect(await loadRegion(cache)).toEqual(expectedRegion);
  });

  it("deletes the old dataset's hotspots", async () => {
    const { cache, countStoredHotspots } = await setUpOutdatedPhone(
      7 * millisecondsInDay,
    );

    await cache.refreshStaleRegions();

    expect(await countStoredHotspots()).toBe(3);
  });

  it('requests no page when datasetVersion is unchanged', async () => {
    const { cache, clock, listPageQueries } = await setUpPhone();
    await cache.downloadRegion('US-CA');
    await clock.advanceBy(7 * millisecondsInDay);

    await cache.refreshStaleRegions();

    expect(listPageQueries()).toHaveLength(3);
  });

  it('omits a region that the server no longer lists', async () => {
    const { cache, phone } = await setUpOutdatedPhone(0);

    await phone.services.database.runTransaction((transaction) =>
      replaceRegionList(transaction, [], 0),
    );

    expect(await cache.loadRegionsAlong(ROUTE)).toEqual({
      status: 'ready',
      regions: [],
    });
  });

  it('preserves every track point that is recorded during the download', async () => {
    const parkedFix = createParkedFix(TEST_ORIGIN, TEST_START_TIME);
    const { fixes } = new GpsTrace(TEST_ORIGIN, TEST_START_TIME)
      .moveStraight(1500)
      .stayParked(330);
    const { trips: expectedTrips } = await replayTrace([parkedFix, ...fixes]);
    const phone = await SimulatedPhone.create({
      parkedFix,
      regions: [createRegion()],
    });
    phone.server.regions.pageSize = 10;
    phone.server.addRegion(createRegion({ hotspots: createHotspots(2000) }));
    await phone.services.hotspotCache.refreshRegionList();

    await Promise.all([
      phone.services.hotspotCache.refreshStaleRegions(),
      phone.playFixes(fixes),
    ]);

    expect((await phone.listTrips())[0].points).toEqual(
      expectedTrips[0].points,
    );
  });

  it('runs when prefetchRegionAt re-enters the region after 2 hours', async () => {
    const { cache, clock } = await setUpOutdatedPhone(0);
    await cache.prefetchRegionAt(NEVADA_POINT);
    await clock.advanceBy(2 * millisecondsInHour);

    await cache.prefetchRegionAt(TEST_ORIGIN);

    expect((await loadRegion(cache)).datasetVersion).toBe('v3');
  });

  it('does not run when prefetchRegionAt stays in the same region', async () => {
    const { cache } = await setUpOutdatedPhone(2 * millisecondsInHour);

    await cache.prefetchRegionAt(ROUTE[1]);

    expect((await loadRegion(cache)).datasetVersion).toBe('v2');
  });
});

describe('removeRegion', () => {
  it("deletes the region's hotspots, over several batches", async () => {
    const { cache, server, countStoredHotspots } = await setUpPhone(
      createHotspots(2500),
    );
    server.regions.pageSize = 5000;
    await cache.downloadRegion('US-CA');

    await cache.removeRegion('US-CA');

    expect(await countStoredHotspots()).toBe(0);
  });

  it('excludes the region from the weekly refresh', async () => {
    const { cache, clock } = await setUpPhone();
    await cache.downloadRegion('US-CA');
    await cache.removeRegion('US-CA');
    await clock.advanceBy(7 * millisecondsInDay);

    await cache.refreshStaleRegions();

    expect(await cache.loadRegionsAlong(ROUTE)).toMatchObject({
      status: 'missing',
    });
  });
});
