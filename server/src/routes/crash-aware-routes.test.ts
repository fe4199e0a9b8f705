import { beforeEach, describe, expect, it } from 'vitest';

import type { LatLon } from '@scoring';
import { createHotspot, createRegion } from '@scoring/testing/builders';
import { DatasetWriterService } from '../crash-import/dataset-writer.service';
import { createDataset } from '../crash-import/testing/dataset-builders';
import { setUpMapServer } from '../road-import/testing/map-server';
import { createBypassMap } from './testing/bypass-map';

const { server, importMap, findRoutes } = setUpMapServer();
const { map, west, middle, east } = createBypassMap();

async function importHotspotAt(point: LatLon): Promise<void> {
  const { coveragePolygon } = createRegion();
  const hotspots = [createHotspot({ ...point, slight: 50, periodYears: 5 })];
  await server.app
    .get(DatasetWriterService)
    .replaceDataset(createDataset({ eRef: 10, coveragePolygon, hotspots }));
}

async function listViaRoads(
  origin = west,
  destination = east,
): Promise<(string | null)[]> {
  return (await findRoutes(origin, destination)).map(({ viaRoad }) => viaRoad);
}

describe('crash-aware routes', () => {
  beforeEach(async () => {
    await importMap(map);
    await importHotspotAt(middle);
  });

  it.each([
    ['eastbound', west, east],
    ['westbound', east, west],
  ])(
    'returns a detour around a hotspot %s',
    async (_direction, origin, destination) => {
      expect(await listViaRoads(origin, destination)).toEqual([
        'Main Street',
        'Quiet Street',
      ]);
    },
  );

  it('excludes the risk penalty from durationS', async () => {
    await importHotspotAt(map.getPoint([500, 0]));

    const routes = await findRoutes(west, east);

    expect(routes).toMatchObject([
      { durationS: expect.closeTo(4000 / (50 / 3.6), -1) },
    ]);
  });

  it('returns no detour after an import removes the hotspot', async () => {
    await importHotspotAt(map.getPoint([2000, 900]));

    expect(await listViaRoads()).toEqual(['Main Street']);
  });

  it('returns the detour after the roads are imported again', async () => {
    await importMap(map);

    expect(await listViaRoads()).toEqual(['Main Street', 'Quiet Street']);
  });

  it('omits a detour that exceeds the duration limit', async () => {
    await importMap(createBypassMap(900).map);

    expect(await listViaRoads()).toEqual(['Main Street']);
  });
});
