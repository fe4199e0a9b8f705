import { UNCOVERED_ROUTE } from '@dev/testing/tripBuilders';
import { expandBounds, getBounds } from '@scoring';
import {
  createBoxPolygon,
  createHotspot,
  createHotspotNearRoute,
  createOmittedMotorways,
  createRegion,
  createStraightRoute,
  TEST_ORIGIN,
} from '@scoring/testing/builders';

import {
  loadRegion,
  NEVADA_POINT,
  ROUTE,
  setUpPhone,
} from './testing/setUpPhone';

const NEVADA = createRegion({
  regionCode: 'US-NV',
  coveragePolygon: createBoxPolygon({ north: 42, west: -120, east: -114 }),
});

describe('loadRegionsAlong', () => {
  it('returns missing before the first fetch of the region list', async () => {
    const { cache } = await setUpPhone();

    expect(await cache.loadRegionsAlong(UNCOVERED_ROUTE)).toEqual({
      status: 'missing',
      regionCodes: [],
    });
  });

  it('returns the regionCodes along the route that are not downloaded', async () => {
    const { cache, server } = await setUpPhone();
    server.addRegion(NEVADA);
    await cache.downloadRegion('US-CA');

    expect(await cache.loadRegionsAlong([TEST_ORIGIN, NEVADA_POINT])).toEqual({
      status: 'missing',
      regionCodes: ['US-NV'],
    });
  });

  it('returns ready with no regions for an uncovered route', async () => {
    const { cache } = await setUpPhone();
    await cache.downloadRegionsAlong(UNCOVERED_ROUTE);

    expect(await cache.loadRegionsAlong(UNCOVERED_ROUTE)).toEqual({
      status: 'ready',
      regions: [],
    });
  });

  it('returns the hotspots unchanged after a restart while offline', async () => {
    const hotspot = createHotspot({
      id: '007',
      fatal: 1,
      serious: 2,
      slight: 3,
      roadNames: ['O\'Farrell "St"', 'Heol y Frenhines ŵ'],
      patterns: [{ kind: 'cyclist', crashCount: 4, shareRatio: 2.5 }],
      motorwayAxisDeg: 0,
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

  it('returns omittedMotorways for a route that lies only in a motorway corridor', async () => {
    const { cache, server } = await setUpPhone();
    const omittedMotorways = createOmittedMotorways(ROUTE);
    const coveragePolygon = createBoxPolygon({ east: TEST_ORIGIN.lon - 0.001 });
    server.addRegion(createRegion({ coveragePolygon, omittedMotorways }));

    await cache.downloadRegionsAlong(ROUTE);

    expect(await loadRegion(cache)).toMatchObject({
      coveragePolygon,
      omittedMotorways,
    });
  });

  it('reads only the cells along the route', async () => {
    const near = createHotspotNearRoute(ROUTE, { offsetM: 29 });
    const far = createHotspotNearRoute(ROUTE, { offsetM: 2000 });
    const { cache } = await setUpPhone([near, far]);
    await cache.downloadRegionsAlong(ROUTE);

    expect((await loadRegion(cache)).hotspots).toMatchObject([{ id: near.id }]);
  });

  it('returns missing when only a newer dataset covers the route', async () => {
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

describe('listHeaviestHotspots', () => {
  it('returns the hotspots inside bounds by descending weight, up to limit', async () => {
    const { cache } = await setUpPhone([
      createHotspotNearRoute(ROUTE, { alongM: 100, weight: 1 }),
      createHotspotNearRoute(ROUTE, { alongM: 2000, weight: 2 }),
      createHotspotNearRoute(ROUTE, { alongM: 3900, weight: 3 }),
      createHotspotNearRoute(ROUTE, { offsetM: 200, weight: 9 }),
    ]);
    await cache.downloadRegion('US-CA');

    const hotspots = await cache.listHeaviestHotspots(
      expandBounds(getBounds(ROUTE), 100),
      2,
    );

    expect(hotspots).toMatchObject([{ weight: 3 }, { weight: 2 }]);
  });
});

describe('listMajorHotspots', () => {
  it.each([
    ['100 distinct weights', [...Array(100).keys()], [99, 98, 97, 96, 95]],
    ['98 equal weights', [9, 8, ...Array(98).fill(1)], [9, 8]],
    ['2 hotspots', [1, 4], [4]],
  ])(
    'returns the share nearest to 5%% for %s',
    async (_description, weights, expectedWeights) => {
      const { cache, server } = await setUpPhone(
        weights.map((weight) => createHotspotNearRoute(ROUTE, { weight })),
      );
      server.regions.pageSize = 100;
      await cache.downloadRegion('US-CA');

      const hotspots = await cache.listMajorHotspots(
        expandBounds(getBounds(ROUTE), 100),
      );

      expect(hotspots.map(({ weight }) => weight)).toEqual(expectedWeights);
    },
  );

  it("compares with the whole region's hotspots, not those inside bounds", async () => {
    const { cache } = await setUpPhone([
      createHotspotNearRoute(ROUTE, { weight: 2 }),
      createHotspotNearRoute(ROUTE, { weight: 9, offsetM: 5000 }),
    ]);
    await cache.downloadRegion('US-CA');

    expect(
      await cache.listMajorHotspots(expandBounds(getBounds(ROUTE), 100)),
    ).toEqual([]);
  });
});
