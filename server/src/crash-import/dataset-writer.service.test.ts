import { expect, it } from 'vitest';
import { createHotspot } from '@scoring/testing/builders';
import {
  HOTSPOT_PAGE_SIZE,
  HotspotsService,
} from '../hotspots/hotspots.service';
import { setUpTestServer } from '../testing/test-server';
import { CrashImportModule } from './crash-import.module';
import {
  DatasetWriterService,
  type NewDataset,
} from './dataset-writer.service';
import { createDataset, createHotspots } from './testing/dataset-builders';
import { TEST_DIRECTORY } from './testing/input-files';

const server = setUpTestServer(
  () => ({
    ROUTING_DATA_DIR: TEST_DIRECTORY,
  }),
  [CrashImportModule],
);

async function saveDataset(dataset: NewDataset): Promise<string> {
  return (await server.app.get(DatasetWriterService).replaceDataset(dataset))
    .datasetVersion;
}

async function loadHotspots(regionCode: NewDataset['regionCode'] = 'US-CA') {
  return (await server.app.get(HotspotsService).loadRegion(regionCode))
    ?.hotspots;
}

it("replaces all of the region's hotspots", async () => {
  await saveDataset(createDataset({ hotspots: createHotspots(3) }));
  const replacement = createDataset();

  await saveDataset(replacement);

  expect(await loadHotspots()).toEqual(replacement.hotspots);
});

it('does not modify other regions', async () => {
  const hotspots = [createHotspot({ regionCode: 'US-NV' })];
  await saveDataset(createDataset({ regionCode: 'US-NV', hotspots }));

  await saveDataset(createDataset());

  expect(await loadHotspots('US-NV')).toEqual(hotspots);
});

it('rolls back when inserting the second page fails', async () => {
  const earlier = createDataset();
  await saveDataset(earlier);
  const hotspots = [
    ...createHotspots(HOTSPOT_PAGE_SIZE),
    createHotspot({ lat: 39.5, fatal: -1 }),
  ];

  await expect(saveDataset(createDataset({ hotspots }))).rejects.toThrow(
    'violates check constraint',
  );

  expect(await loadHotspots()).toEqual(earlier.hotspots);
});

it('stores exactly one of two concurrently imported datasets', async () => {
  const datasets = [2, 3].map((hotspotCount) =>
    createDataset({ hotspots: createHotspots(hotspotCount) }),
  );

  await Promise.all(datasets.map(saveDataset));

  expect(datasets.map(({ hotspots }) => hotspots)).toContainEqual(
    await loadHotspots(),
  );
});

it('stores road names with SQL and array syntax as text', async () => {
  const hotspots = [
    createHotspot({ roadNames: ['O\'Farrell "St", {\\N}', 'NULL'] }),
  ];

  await saveDataset(createDataset({ hotspots }));

  expect(await loadHotspots()).toEqual(hotspots);
});

it('returns the same datasetVersion for identical content', async () => {
  const dataset = createDataset();

  expect(await saveDataset(dataset)).toBe(await saveDataset(dataset));
});

it('returns a different datasetVersion when only eRef differs', async () => {
  const dataset = createDataset({ eRef: 1 });

  expect(await saveDataset(dataset)).not.toBe(
    await saveDataset({ ...dataset, eRef: 2 }),
  );
});
