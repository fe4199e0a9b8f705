import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import { beforeEach, describe, expect, it } from 'vitest';

import { createHotspot } from '@scoring/testing/builders';
import { DatasetWriterService } from '../crash-import/dataset-writer.service';
import { createDataset } from '../crash-import/testing/dataset-builders';
import { RoadGraphService } from '../road-graph/road-graph.service';
import { setUpMapServer } from '../road-import/testing/map-server';
import { type Offset, OsmMap } from '../road-import/testing/osm-map';
import { TrafficImportService } from '../traffic-import/traffic-import.service';

const { server, importMap, findRoutes } = setUpMapServer();

const map = new OsmMap();
map.addRoad('Main Street', [
  [0, 0],
  [200, 0],
  [2800, 0],
  [3000, 0],
]);
map.addRoad('Quiet Street', [
  [200, 0],
  [400, 200],
  [2600, 200],
  [2800, 0],
]);
const origin = map.getPoint([0, 0]);
const destination = map.getPoint([3000, 0]);

/** Imports twice as many crashes on Main Street as on Quiet Street. */
async function importCrashes(): Promise<void> {
  const sites: [Offset, slight: number][] = [
    [[1500, 0], 60],
    [[1500, 200], 30],
  ];
  const hotspots = sites.map(([offset, slight], index) =>
    createHotspot({
      id: String(index),
      ...map.getPoint(offset),
      slight,
      periodYears: 5,
      weight: slight / 5,
    }),
  );
  await server.app
    .get(DatasetWriterService)
    .replaceDataset(createDataset({ eRef: 10, hotspots }));
}

function importCounts(
  counts: [Offset, vehiclesPerDay: number][],
): Promise<void> {
  return server.app.get(TrafficImportService).replaceCounts(
    'US-CA',
    counts.map(([offset, vehiclesPerDay]) => ({
      ...map.getPoint(offset),
      roadName: null,
      vehiclesPerDay,
      year: null,
    })),
  );
}

describe('risk per vehicle in POST /routes', () => {
  beforeEach(async () => {
    await importMap(map);
    await importCrashes();
  });

  it('returns the road with fewer crashes when both have the default flow', async () => {
    await importCounts([]);

    const [fastest, safer] = await findRoutes(origin, destination);

    expect(safer).toMatchObject({
      viaRoad: 'Quiet Street',
      risk: { countedShare: 0 },
    });
    const riskRatio =
      Number(safer.risk?.weightPerMillionVehicles) /
      Number(fastest.risk?.weightPerMillionVehicles);
    expect(riskRatio).toBeGreaterThan(0.5);
    expect(riskRatio).toBeLessThan(0.6);
  });

  it("omits the road with fewer crashes when its vehiclesPerDay is a tenth of the other road's", async () => {
    await importCounts([
      [[1000, 0], 30_000],
      [[1000, 200], 3000],
    ]);

    expect(await findRoutes(origin, destination)).toMatchObject([
      { viaRoad: 'Main Street', risk: { countedShare: 1 } },
    ]);
  });

  it('applies the counts after the roads are imported again', async () => {
    await importCounts([[[1000, 0], 30_000]]);
    await importMap(map);

    const [fastest] = await findRoutes(origin, destination);

    expect(fastest.risk?.countedShare).toBe(1);
  });

  it('returns routes with a null risk from tiles without a risk table', async () => {
    await importCounts([]);
    const engine = await server.app.get(RoadGraphService).findEngineAt(origin);
    await rm(join(String(engine?.tileDirectory), 'risk'), { recursive: true });

    expect(await findRoutes(origin, destination)).toMatchObject([
      { viaRoad: 'Main Street', risk: null },
      { viaRoad: 'Quiet Street', risk: null },
    ]);
  });
});
