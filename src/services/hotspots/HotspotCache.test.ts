import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { createTestBackend, TestPhone } from '@dev/testing/TestPhone';
import { UNCOVERED_ROUTE } from '@dev/testing/tripBuilders';
import { getBounds, type Hotspot, type LatLon } from '@scoring';
import {
  createBoxPolygon,
  createHotspot,
  createHotspotNearRoute,
  createRegion,
  createStraightRoute,
  TEST_ORIGIN,
} from '@scoring/testing/builders';

import type { HotspotCache } from './HotspotCache';

const ROUTE = createStraightRoute({ lengthM: 4000 });
const NEVADA_POINT = { lat: 39.5, lon: -119.8 };
const NEVADA = createRegion({
  regionCode: 'US-NV',
  coveragePolygon: createBoxPolygon({ north: 42, west: -120, east: -114 }),
});

function createHotspots(count: number, slight = 1): Hotspot[] {
  return Array.from({ length: count }, (_, index) =>
    createHotspotNearRoute(ROUTE, {
      id: `h${index}`,
      alongM: (4000 * index) / count,
      slight,
    }),
  );
}

/** The server holds California as version `v2`, in pages of two hotspots. */
async function setUpPhone(hotspots = createHotspots(6)) {
  const backend = createTestBackend();
  const { server, clock } = backend;
  server.regions.pageSize = 2;
  server.addRegion(createRegion({ hotspots }));
  const phone = await TestPhone.create(backend);
  return {
    server,
    clock,
    phone,
    cache: phone.services.hotspotCache,
    listPageQueries: () =>
      server.requests
        .filter(({ route }) => route === 'get /hotspots')
        .map(({ query }) => query),
    /** Runs `action` before each page after the first, and loses the connection if it says so. */
    interceptLaterPages: (action: () => Promise<'offline' | 'none'>) =>
      phone.faults.setRule(({ params }) =>
        params?.cursor ? action() : 'none',
      ),
    countStoredHotspots: async () =>
      (await phone.services.database.selectRows('SELECT 1 FROM hotspots'))
        .length,
  };
}

async function loadRegion(cache: HotspotCache, route: LatLon[] = ROUTE) {
  const result = await cache.loadRegionsAlong(route);
  if (result.status !== 'ready') throw new Error('Expected the status ready');
  return result.regions[0];
}

describe('loadRegionsAlong', () => {
  it('reports missing data before the region list was ever fetched', async () => {
    const { cache } = await setUpPhone();

    expect(await cache.loadRegionsAlong(UNCOVERED_ROUTE)).toEqual({
      status: 'missing',
      regionCodes: [],
    });
  });

  it('names the regions along the route that are not downloaded', async () => {
    const { cache, server } = await setUpPhone();
    server.addRegion(NEVADA);
    await cache.downloadRegion('US-CA');

    expect(await cache.loadRegionsAlong([TEST_ORIGIN, NEVADA_POINT])).toEqual({
      status: 'missing',
      regionCodes: ['US-NV'],
    });
  });

  it('is ready with no region outside all coverage', async () => {
    const { cache } = await setUpPhone();
    await cache.downloadRegionsAlong(UNCOVERED_ROUTE);

    expect(await cache.loadRegionsAlong(UNCOVERED_ROUTE)).toEqual({
      status: 'ready',
      regions: [],
    });
  });

  it('gives the hotspots unchanged after a restart with the network off', async () => {
    const hotspot = createHotspot({
      id: '007',
      fatal: 1,
      serious: 2,
      slight: 3,
      roadNames: ['O\'Farrell "St"', 'Heol y Frenhines ŵ'],
    });
    const { cache, phone } = await setUpPhone([hotspot]);
    await cache.downloadRegionsAlong(ROUTE);
    phone.faults.setFault('offline');
    phone.restartApp();

    expect(await loadRegion(phone.services.hotspotCache)).toEqual({
      ...createRegion({ hotspots: [hotspot] }),
      datasetVersion: 'v2',
    });
  });

  it('reads only the cells along the route', async () => {
    const near = createHotspotNearRoute(ROUTE, { offsetM: 29 });
    const far = createHotspotNearRoute(ROUTE, { offsetM: 2000 });
    const { cache } = await setUpPhone([near, far]);
    await cache.downloadRegionsAlong(ROUTE);

    expect((await loadRegion(cache)).hotspots).toMatchObject([{ id: near.id }]);
  });

  it('reports a route as missing when only a newer dataset covers it', async () => {
    const { cache, server } = await setUpPhone();
    await cache.downloadRegion('US-CA');
    server.addRegion(
      createRegion({ coveragePolygon: createBoxPolygon({ north: 42 }) }),
    );
    await cache.refreshRegionList();
    const route = createStraightRoute({ origin: { ...TEST_ORIGIN, lat: 41 } });

    expect(await cache.loadRegionsAlong(route)).toEqual({
      status: 'missing',
      regionCodes: ['US-CA'],
    });
  });
});

describe('a download', () => {
  it('publishes its progress after each page', async () => {
    const { cache, phone } = await setUpPhone();
    const counts: (number | undefined)[] = [];
    phone.services.changes.subscribe((topic) => {
      if (topic !== 'hotspotDownloads') return;
      counts.push(cache.listDownloads()[0]?.downloadedCount);
    });

    await cache.downloadRegion('US-CA');

    expect(counts).toEqual([0, 2, 4, undefined]);
  });

  it('is shared by concurrent callers', async () => {
    const { cache, listPageQueries } = await setUpPhone();

    await Promise.all([
      cache.downloadRegionsAlong(ROUTE),
      cache.prefetchRegionAt(TEST_ORIGIN),
      cache.downloadRegion('US-CA'),
    ]);

    expect(listPageQueries()).toHaveLength(3);
  });

  it('is never used while partial', async () => {
    const { cache, interceptLaterPages } = await setUpPhone();
    interceptLaterPages(async () => 'offline');

    await expect(cache.downloadRegionsAlong(ROUTE)).rejects.toMatchObject({
      code: 'network_unreachable',
    });
    expect(await cache.loadRegionsAlong(ROUTE)).toMatchObject({
      status: 'missing',
    });
  });

  it('resumes after a restart without fetching a stored page again', async () => {
    const { cache, phone, interceptLaterPages, listPageQueries } =
      await setUpPhone();
    interceptLaterPages(async () => 'offline');
    await cache.prefetchRegionAt(TEST_ORIGIN);
    phone.faults.setFault('none');
    phone.restartApp();

    await phone.services.hotspotCache.refreshStaleRegions();

    expect(listPageQueries()).toHaveLength(3);
    expect(
      (await loadRegion(phone.services.hotspotCache)).hotspots,
    ).toHaveLength(6);
  });

  it('starts again when the server replaces the dataset between pages', async () => {
    const { cache, phone, server, interceptLaterPages } = await setUpPhone();
    interceptLaterPages(async () => {
      phone.faults.setFault('none');
      server.addRegion(createRegion({ hotspots: createHotspots(1, 9) }));
      return 'none';
    });

    await cache.downloadRegion('US-CA');

    expect(await loadRegion(cache)).toMatchObject({
      datasetVersion: 'v3',
      hotspots: [{ slight: 9 }],
    });
  });

  it('is discarded when it has fewer hotspots than announced', async () => {
    const [hotspot] = createHotspots(1);
    const { cache, countStoredHotspots } = await setUpPhone([hotspot, hotspot]);

    await expect(cache.downloadRegion('US-CA')).rejects.toThrow(
      'Expected 2 hotspots of US-CA, received 1',
    );
    expect(await countStoredHotspots()).toBe(0);
  });

  it('leaves nothing behind when cancelled', async () => {
    const { cache, interceptLaterPages, countStoredHotspots } =
      await setUpPhone();
    interceptLaterPages(() => cache.cancelDownload('US-CA').then(() => 'none'));

    await cache.downloadRegion('US-CA');

    expect(await countStoredHotspots()).toBe(0);
    expect(await cache.loadRegionsAlong(ROUTE)).toMatchObject({
      status: 'missing',
    });
  });

  it('lets other statements run between the batches of a page', async () => {
    const { cache, server, countStoredHotspots } = await setUpPhone(
      createHotspots(3000),
    );
    server.regions.pageSize = 3000;
    const observedCounts = new Set<number>();
    await cache.refreshRegionList();

    const download = cache.downloadRegion('US-CA');
    while (!observedCounts.has(3000)) {
      observedCounts.add(await countStoredHotspots());
    }
    await download;

    expect([...observedCounts]).toEqual([0, 1000, 2000, 3000]);
  });
});

describe('a refresh', () => {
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
  ])('after %d days leaves version %s', async (dayCount, expectedVersion) => {
    const { cache } = await setUpOutdatedPhone(dayCount * millisecondsInDay);

    await cache.refreshStaleRegions();

    expect((await loadRegion(cache)).datasetVersion).toBe(expectedVersion);
  });

  it('keeps the whole old dataset in use until the new one is complete', async () => {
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

  it('downloads nothing when the version is unchanged', async () => {
    const { cache, clock, listPageQueries } = await setUpPhone();
    await cache.downloadRegion('US-CA');
    await clock.advanceBy(7 * millisecondsInDay);

    await cache.refreshStaleRegions();

    expect(listPageQueries()).toHaveLength(3);
  });

  it('follows a return to the region from elsewhere', async () => {
    const { cache, clock } = await setUpOutdatedPhone(0);
    await cache.prefetchRegionAt(NEVADA_POINT);
    await clock.advanceBy(2 * millisecondsInHour);

    await cache.prefetchRegionAt(TEST_ORIGIN);

    expect((await loadRegion(cache)).datasetVersion).toBe('v3');
  });

  it('does not follow movement within the region', async () => {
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

  it('is not undone by the weekly refresh', async () => {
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

describe('getCoverageAt', () => {
  it('is unknown before the region list was ever fetched', async () => {
    const { cache } = await setUpPhone();

    expect(await cache.getCoverageAt(TEST_ORIGIN)).toBe('unknown');
  });

  it('needs the region list but no download', async () => {
    const { cache } = await setUpPhone();
    await cache.refreshRegionList();

    expect(await cache.getCoverageAt(TEST_ORIGIN)).toBe('covered');
    expect(await cache.getCoverageAt(NEVADA_POINT)).toBe('uncovered');
  });
});

describe('listHeaviestHotspots', () => {
  it('gives the heaviest inside the bounds', async () => {
    const { cache } = await setUpPhone([
      createHotspotNearRoute(ROUTE, { alongM: 100, weight: 1 }),
      createHotspotNearRoute(ROUTE, { alongM: 2000, weight: 2 }),
      createHotspotNearRoute(ROUTE, { alongM: 3900, weight: 3 }),
      createHotspotNearRoute(ROUTE, { offsetM: 200, weight: 9 }),
    ]);
    await cache.downloadRegion('US-CA');

    const hotspots = await cache.listHeaviestHotspots(
      getBounds(ROUTE, 0.001),
      2,
    );

    expect(hotspots).toMatchObject([{ weight: 3 }, { weight: 2 }]);
  });
});
