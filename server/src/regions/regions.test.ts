import { beforeAll, expect, it } from 'vitest';
import { CrashImportModule } from '../crash-import/crash-import.module';
import { DatasetWriterService } from '../crash-import/dataset-writer.service';
import { createDataset } from '../crash-import/testing/dataset-builders';
import { TEST_DIRECTORY } from '../crash-import/testing/input-files';
import { setUpTestServer } from '../testing/test-server';
import type { RegionDto, RegionListDto } from './dto/region.dto';

const server = setUpTestServer(
  () => ({
    ROUTING_DATA_DIR: TEST_DIRECTORY,
  }),
  [CrashImportModule],
);
const dataset = createDataset({ regionCode: 'US-CA', eRef: 25 });
let regions: RegionDto[];

beforeAll(async () => {
  await server.app.get(DatasetWriterService).replaceDataset(dataset);
  const { api } = await server.createUser();
  ({ regions } = (await api.get('/regions').expect(200)).body as RegionListDto);
});

it('lists Great Britain and 29 states', () => {
  expect(regions.map(({ country }) => country)).toEqual([
    'GB',
    ...Array<string>(29).fill('US'),
  ]);
});

it('returns the dataset fields of a region with data', () => {
  expect(regions).toContainEqual({
    regionCode: 'US-CA',
    name: 'California',
    country: 'US',
    datasetVersion: expect.any(String) as string,
    coveragePolygon: dataset.coveragePolygon,
    omittedMotorways: null,
    areaNames: [],
    cityNames: [],
    eRef: 25,
    hotspotCount: 1,
    downloadBytes: expect.any(Number) as number,
    source: dataset.source,
    importedAt: expect.stringMatching(/^\d{4}-.*Z$/) as string,
  });
});

it('returns null dataset fields for a region without data', () => {
  expect(regions[0]).toMatchObject({
    regionCode: 'GB',
    datasetVersion: null,
    coveragePolygon: null,
    source: null,
  });
});

it('returns 401 without a token', async () => {
  expect((await server.api.get('/regions')).status).toBe(401);
});
