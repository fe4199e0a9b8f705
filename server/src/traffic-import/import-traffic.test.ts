import { beforeAll, describe, expect, it } from 'vitest';
import { DatasetWriterService } from '../crash-import/dataset-writer.service';
import { type CsvRow, formatCsv } from '../crash-import/testing/crash-builders';
import { createDataset } from '../crash-import/testing/dataset-builders';
import { writeInputFile } from '../crash-import/testing/input-files';
import { RoadGraphRepository } from '../road-graph/road-graph.repository';
import { setUpMapServer } from '../road-import/testing/map-server';
import { OsmMap } from '../road-import/testing/osm-map';
import { runCli } from '../testing/cli-process';
import { createAadfRow } from './testing/count-builders';

const { server, routingDirectory, importMap } = setUpMapServer();
const map = new OsmMap();
map.addRoad('Oak Street', [
  [0, 0],
  [1000, 0],
]);

function createRow(northM: number, vehiclesPerDay: number): CsvRow {
  const { lat, lon } = map.getPoint([500, northM]);
  return createAadfRow({
    road_name: 'Oak Street',
    latitude: lat,
    longitude: lon,
    all_motor_vehicles: vehiclesPerDay,
  });
}

function importRows(
  rows: CsvRow[],
  flags: string[] = [],
  routingDataDirectory = routingDirectory,
): ReturnType<typeof runCli> {
  return runCli(
    {
      DATABASE_URL: server.databaseUrl,
      ROUTING_DATA_DIR: routingDataDirectory,
    },
    [
      ...['import-traffic', '--region', 'US-CA', ...flags],
      writeInputFile(formatCsv(rows), 'counts.csv'),
    ],
  );
}

async function listStoredFlows(): Promise<number[]> {
  const { rows } = await server.database.query<{ flow: number }>(
    'SELECT vehicles_per_day AS flow FROM traffic_counts ORDER BY flow',
  );
  return rows.map(({ flow }) => flow);
}

async function getServedTilesId(): Promise<string | undefined> {
  return (await server.app.get(RoadGraphRepository).findGraph('US'))
    ?.servedTilesId;
}

let earlierTilesId: string | undefined;
let report: string;

beforeAll(async () => {
  await importMap(map);
  await server.app.get(DatasetWriterService).replaceDataset(createDataset());
  earlierTilesId = await getServedTilesId();
  ({ stdout: report } = await importRows([
    createRow(0, 1000),
    createRow(2000, 2000),
    createRow(4000, 3000),
  ]));
});

describe('import-traffic', () => {
  it('reports the number, years and median of the counts', () => {
    expect(report).toContain(
      'This import: 3 count points of 2023-2023, with a median of 2,000 vehicles a day',
    );
  });

  it('reports the number of count points on an imported road', () => {
    expect(report).toContain('Count points on an imported road: 1\n');
  });

  it('rebuilds the risk-adjusted speeds', async () => {
    expect(await getServedTilesId()).not.toBe(earlierTilesId);
  });

  it('keeps the counts with --dry-run', async () => {
    await importRows([createRow(0, 5), createRow(50, 6)], ['--dry-run']);

    expect(await listStoredFlows()).toEqual([1000, 2000, 3000]);
  });

  it('rolls back the counts when the speeds cannot be rebuilt', async () => {
    const importing = importRows(
      [createRow(0, 5), createRow(50, 6)],
      [],
      `${routingDirectory}-other`,
    );

    await expect(importing).rejects.toThrow('is missing');
    expect(await listStoredFlows()).toEqual([1000, 2000, 3000]);
  });

  it('rejects a file with under half of the stored count points', async () => {
    await expect(importRows([createRow(0, 5)])).rejects.toThrow(
      /1 count points would replace the 3 in service.*--allow shrink/,
    );
  });

  it('replaces the counts with --allow shrink', async () => {
    await importRows([createRow(0, 5)], ['--allow', 'shrink']);

    expect(await listStoredFlows()).toEqual([5]);
  });
});
