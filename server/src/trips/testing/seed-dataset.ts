import { randomUUID } from 'node:crypto';
import type { Hotspot } from '@scoring';
import {
  createBoxPolygon,
  createHotspotNearRoute,
} from '@scoring/testing/builders';
import { DatasetRepository } from '../../crash-import/dataset.repository';
import type { DatabaseService } from '../../database/database.service';
import { TEST_ROUTE } from './trip-builders';

/** With an `eRef` of 1, `TEST_ROUTE` scores 28 against `TEST_HOTSPOTS`. */
const TEST_HOTSPOTS = [
  createHotspotNearRoute(TEST_ROUTE, { alongM: 2000, fatal: 1 }),
  createHotspotNearRoute(TEST_ROUTE, { alongM: 7000, slight: 4 }),
];

/** Replaces California's crash data with a dataset around `TEST_ROUTE`. */
export async function seedDataset(
  database: DatabaseService,
  {
    eRef = 1,
    hotspots = TEST_HOTSPOTS,
  }: { eRef?: number; hotspots?: Hotspot[] } = {},
): Promise<void> {
  const datasets = new DatasetRepository();
  await database.runInTransaction(async (transaction) => {
    await datasets.resetDataset(transaction, {
      regionCode: 'US-CA',
      datasetVersion: randomUUID(),
      eRef,
      coveragePolygon: createBoxPolygon(),
      hotspotCount: hotspots.length,
      downloadBytes: 0,
      source: {
        name: 'Test data',
        attribution: 'Test data',
        firstYear: null,
        lastYear: null,
        severityDetail: 'full',
        omitsMotorways: false,
        coversWholeRegion: false,
      },
    });
    await datasets.insertHotspots(transaction, hotspots, 0);
  });
  await datasets.refreshStatistics(database);
}
