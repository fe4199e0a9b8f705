import { beforeAll, describe, expect, it } from 'vitest';
import {
  createBoxPolygon,
  createHotspot,
  createHotspotNearRoute,
  createStraightRoute,
} from '@scoring/testing/builders';
import { CrashImportModule } from '../crash-import/crash-import.module';
import {
  type DatasetFingerprint,
  DatasetWriterService,
  type NewDataset,
} from '../crash-import/dataset-writer.service';
import {
  createDataset,
  createHotspots,
} from '../crash-import/testing/dataset-builders';
import { TEST_DIRECTORY } from '../crash-import/testing/input-files';
import type { ApiClient } from '../testing/api-client';
import { setUpTestServer } from '../testing/test-server';
import type { HotspotPageDto } from './dto/hotspot-page.dto';
import type { VersionedRegion } from './hotspots.repository';
import { HOTSPOT_PAGE_SIZE, HotspotsService } from './hotspots.service';

const FIRST_PAGE_PATH = '/hotspots?region=US-CA';
const ROUTE = createStraightRoute({ lengthM: 10_000 });

const server = setUpTestServer(
  () => ({
    ROUTING_DATA_DIR: TEST_DIRECTORY,
  }),
  [CrashImportModule],
);
let api: ApiClient;

beforeAll(async () => {
  ({ api } = await server.createUser());
});

function saveDataset(
  overrides?: Partial<NewDataset>,
): Promise<DatasetFingerprint> {
  return server.app
    .get(DatasetWriterService)
    .replaceDataset(createDataset(overrides));
}

async function fetchPage(cursor?: string | null): Promise<HotspotPageDto> {
  return (
    await api
      .get(FIRST_PAGE_PATH)
      .query(cursor ? { cursor } : {})
      .expect(200)
  ).body as HotspotPageDto;
}

function loadRegionsAlong(points = ROUTE): Promise<VersionedRegion[]> {
  return server.app.get(HotspotsService).loadRegionsAlong(points);
}

describe('GET /hotspots', () => {
  it('returns the hotspots with eRef and the version', async () => {
    const hotspots = [createHotspot({ fatal: 1, roadNames: ['J Street'] })];
    const { datasetVersion } = await saveDataset({ eRef: 2.5, hotspots });

    expect(await fetchPage()).toEqual({
      regionCode: 'US-CA',
      eRef: 2.5,
      datasetVersion,
      hotspotCount: 1,
      hotspots,
      nextCursor: null,
    });
  });

  it('returns each hotspot once across pages', async () => {
    const hotspots = createHotspots(2 * HOTSPOT_PAGE_SIZE);
    await saveDataset({ hotspots });

    const firstPage = await fetchPage();
    const lastPage = await fetchPage(firstPage.nextCursor);

    expect([...firstPage.hotspots, ...lastPage.hotspots]).toEqual(hotspots);
    expect(lastPage.nextCursor).toBeNull();
  });

  it('returns 409 for the cursor of a replaced dataset', async () => {
    await saveDataset({ hotspots: createHotspots(HOTSPOT_PAGE_SIZE + 1) });
    const { nextCursor } = await fetchPage();
    await saveDataset();

    const response = await api
      .get(FIRST_PAGE_PATH)
      .query({ cursor: nextCursor })
      .expect(409);

    expect(response.body).toMatchObject({ code: 'dataset_changed' });
  });

  it('compresses a page', async () => {
    await saveDataset({ hotspots: createHotspots(100) });

    const response = await api
      .get(FIRST_PAGE_PATH)
      .set('Accept-Encoding', 'gzip');

    expect(response.headers['content-encoding']).toBe('gzip');
  });

  it('returns 304 for a matching ETag', async () => {
    await saveDataset();
    const { etag } = (await api.get(FIRST_PAGE_PATH)).headers;

    const response = await api.get(FIRST_PAGE_PATH).set('If-None-Match', etag);

    expect(response.status).toBe(304);
  });

  it('returns 200 for the ETag of a replaced dataset', async () => {
    await saveDataset();
    const { etag } = (await api.get(FIRST_PAGE_PATH)).headers;
    await saveDataset();

    const response = await api.get(FIRST_PAGE_PATH).set('If-None-Match', etag);

    expect(response.status).toBe(200);
  });

  it('returns 404 for a region without data', async () => {
    const response = await api.get('/hotspots?region=US-TX').expect(404);

    expect(response.body).toMatchObject({ code: 'region_has_no_data' });
  });

  it.each([
    '',
    'region=US-GA',
    'region=GB&region=GB',
    'region=GB&cursor=a.-1',
    'region=GB&cursor=a.99999999999',
    'region=GB&cursor=%00',
  ])('returns 422 for the query "%s"', async (query) => {
    expect((await api.get(`/hotspots?${query}`)).status).toBe(422);
  });

  it('returns 401 without a token', async () => {
    expect((await server.api.get(FIRST_PAGE_PATH)).status).toBe(401);
  });
});

describe('loadRegionsAlong', () => {
  it('loads the hotspots near the path and no distant ones', async () => {
    const nearHotspot = createHotspotNearRoute(ROUTE, { offsetM: 29 });
    await saveDataset({
      hotspots: [
        nearHotspot,
        createHotspotNearRoute(ROUTE, { offsetM: 5_000 }),
      ],
    });

    expect(await loadRegionsAlong()).toMatchObject([
      { regionCode: 'US-CA', hotspots: [nearHotspot] },
    ]);
  });

  it('loads a covering region that has no hotspot near the path', async () => {
    await saveDataset({
      hotspots: [createHotspotNearRoute(ROUTE, { offsetM: 5_000 })],
    });

    expect(await loadRegionsAlong()).toMatchObject([{ hotspots: [] }]);
  });

  it('loads no region for a path far from any coverage', async () => {
    await saveDataset();

    expect(
      await loadRegionsAlong(
        createStraightRoute({ origin: { lat: 33.75, lon: -84.39 } }),
      ),
    ).toEqual([]);
  });

  it('loads the uncached cells of a longer path', async () => {
    const hotspots = [100, 5000].map((alongM) =>
      createHotspotNearRoute(ROUTE, { alongM }),
    );
    await saveDataset({ hotspots });
    await loadRegionsAlong(createStraightRoute({ lengthM: 500 }));

    expect(await loadRegionsAlong()).toMatchObject([{ hotspots }]);
  });

  it('loads the hotspots of a replaced dataset', async () => {
    await saveDataset({ hotspots: [createHotspotNearRoute(ROUTE)] });
    await loadRegionsAlong();
    const hotspots = [createHotspotNearRoute(ROUTE, { fatal: 3 })];

    await saveDataset({ hotspots });

    expect(await loadRegionsAlong()).toMatchObject([{ hotspots }]);
  });

  it('reuses the polygon object of an unchanged dataset', async () => {
    await saveDataset();

    const [[first], [second]] = [
      await loadRegionsAlong(),
      await loadRegionsAlong(),
    ];

    expect(second.coveragePolygon).toBe(first.coveragePolygon);
  });

  it('loads the polygon of a replaced dataset', async () => {
    await saveDataset();
    await loadRegionsAlong();
    const coveragePolygon = createBoxPolygon({ north: 40 });

    await saveDataset({ coveragePolygon });

    expect(await loadRegionsAlong()).toMatchObject([{ coveragePolygon }]);
  });
});
