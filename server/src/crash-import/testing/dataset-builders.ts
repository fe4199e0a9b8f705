import type { Hotspot } from '@scoring';
import {
  createBoxPolygon,
  createHotspot,
  TEST_ORIGIN,
} from '@scoring/testing/builders';
import type { NewDataset } from '../dataset-writer.service';

/** Creates a US-CA dataset with one hotspot and a rectangular `coveragePolygon` around `TEST_ORIGIN`. */
export function createDataset(overrides: Partial<NewDataset> = {}): NewDataset {
  return {
    regionCode: 'US-CA',
    eRef: 1,
    coveragePolygon: createBoxPolygon(),
    hotspots: [createHotspot()],
    source: {
      name: 'Test data',
      attribution: 'Test publisher',
      firstYear: 2020,
      lastYear: 2024,
      severityDetail: 'full',
      omitsMotorways: false,
      coversWholeRegion: false,
    },
    ...overrides,
  };
}

/** Creates `hotspotCount` hotspots at 0.0001° intervals north of `TEST_ORIGIN`. */
export function createHotspots(hotspotCount: number): Hotspot[] {
  return Array.from({ length: hotspotCount }, (_, index) =>
    createHotspot({ lat: TEST_ORIGIN.lat + index / 1e4 }),
  );
}
