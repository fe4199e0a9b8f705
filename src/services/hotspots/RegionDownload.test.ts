import { createRegion, TEST_ORIGIN } from '@scoring/testing/builders';

import {
  createHotspots,
  loadRegion,
  ROUTE,
  setUpPhone,
} from './testing/setUpPhone';

describe('RegionDownload', () => {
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

  it('requests the next page before it has stored the current one', async () => {
    const { cache, interceptLaterPages } = await setUpPhone();
    const counts: number[] = [];
    interceptLaterPages(async () => {
      counts.push(cache.listDownloads()[0].downloadedCount);
      return 'none';
    });

    await cache.downloadRegion('US-CA');

    expect(counts).toEqual([0, 2]);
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

  it('reports the region as missing after an interrupted download', async () => {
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

  it('restarts when the server replaces the dataset between pages', async () => {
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

  it('deletes its rows when their count is below hotspotCount', async () => {
    const [hotspot] = createHotspots(1);
    const { cache, countStoredHotspots } = await setUpPhone([hotspot, hotspot]);

    await expect(cache.downloadRegion('US-CA')).rejects.toThrow(
      'Expected 2 hotspots of US-CA, received 1',
    );
    expect(await countStoredHotspots()).toBe(0);
  });

  it('deletes its rows when canceled', async () => {
    const { cache, interceptLaterPages, countStoredHotspots } =
      await setUpPhone();
    interceptLaterPages(() => cache.cancelDownload('US-CA').then(() => 'none'));

    await cache.downloadRegion('US-CA');

    expect(await countStoredHotspots()).toBe(0);
    expect(await cache.loadRegionsAlong(ROUTE)).toMatchObject({
      status: 'missing',
    });
  });

  it('interleaves other statements with the batches of a page', async () => {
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
