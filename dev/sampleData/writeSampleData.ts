import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { DataSet } from '../stack/dataSet';
import { createBritishTown } from './createBritishTown';
import { CRASH_YEARS, createCrashes } from './createCrashes';
import { formatDataSfFiles, formatStats19Files } from './formatCrashCsv';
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
    formatFiles: formatDataSfFiles,
  },
  {
    name: 'wexcombe',
    region: 'GB',
    format: 'stats19',
    createMap: createBritishTown,
    formatFiles: formatStats19Files,
  },
];

/** Writes deterministic synthetic OSM and crash files to `outputDirectory`. */
export async function writeSampleData(
  outputDirectory: string,
): Promise<DataSet> {
  await mkdir(outputDirectory, { recursive: true });
  const dataSet: DataSet = { roads: [], crashes: [] };

  for (const {
    name,
    region,
    format,
    createMap,
    formatFiles,
  } of SAMPLE_REGIONS) {
    const map = createMap(new SeededRandom(MAP_SEED));
    const osmPath = path.join(outputDirectory, `${name}.osm`);
    await writeFile(osmPath, formatSampleOsm(map));
    const csvFiles = formatFiles(
      createCrashes(map, new SeededRandom(CRASH_SEED)),
    );
    const csvPaths: Record<string, string> = {};
    for (const [fileType, text] of Object.entries(csvFiles)) {
      csvPaths[fileType] = path.join(
        outputDirectory,
        `${name}-${fileType}.csv`,
      );
      await writeFile(csvPaths[fileType], text);
    }
    const { crashes: crashPath, ...detailPaths } = csvPaths;

    dataSet.roads.push(osmPath);
    dataSet.crashes.push({
      files: [crashPath],
      options: {
        ...detailPaths,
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
