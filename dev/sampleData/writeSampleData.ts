import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { DataSet } from '../stack/dataSet';
import { createBritishTown } from './createBritishTown';
import { CRASH_YEARS, createCrashes } from './createCrashes';
import { formatDataSfCsv, formatStats19Csv } from './formatCrashCsv';
import { formatSampleOsm } from './formatSampleOsm';
import { createSacramento } from './sacramento/createSacramento';
import { SeededRandom } from './SeededRandom';

const MAP_SEED = 1;
const CRASH_SEED = 2;
const CREDIT = 'Sample data';

const SAMPLE_REGIONS = [
  {
    name: 'sacramento',
    region: 'US-CA',
    format: 'datasf',
    createMap: createSacramento,
    formatCsv: formatDataSfCsv,
  },
  {
    name: 'wexcombe',
    region: 'GB',
    format: 'stats19',
    createMap: createBritishTown,
    formatCsv: formatStats19Csv,
  },
];

/** Writes deterministic synthetic OSM and crash files to `outputDirectory`. */
export async function writeSampleData(
  outputDirectory: string,
): Promise<DataSet> {
  await mkdir(outputDirectory, { recursive: true });
  const dataSet: DataSet = { roads: [], crashes: [] };

  for (const { name, region, format, createMap, formatCsv } of SAMPLE_REGIONS) {
    const map = createMap(new SeededRandom(MAP_SEED));
    const osmPath = path.join(outputDirectory, `${name}.osm`);
    const csvPath = path.join(outputDirectory, `${name}-crashes.csv`);
    await writeFile(osmPath, formatSampleOsm(map));
    await writeFile(
      csvPath,
      formatCsv(createCrashes(map, new SeededRandom(CRASH_SEED))),
    );

    dataSet.roads.push(osmPath);
    dataSet.crashes.push({
      files: [csvPath],
      options: {
        region,
        format,
        years: `${CRASH_YEARS.first}-${CRASH_YEARS.last}`,
        coverage: 'hull',
        'source-name': CREDIT,
        attribution: CREDIT,
      },
    });
  }
  return dataSet;
}
