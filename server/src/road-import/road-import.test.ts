import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import { describe, expect, it, vi } from 'vitest';

import { RoadGraphService } from '../road-graph/road-graph.service';
import { runCli } from '../testing/cli-process';
import { setUpMapServer } from './testing/map-server';
import {
  CALIFORNIA_ORIGIN,
  ENGLAND_ORIGIN,
  OsmMap,
  writeOsmFile,
} from './testing/osm-map';

const {
  server,
  directory,
  routingDirectory,
  importFiles,
  importMap,
  findRoutes,
  searchPlaces,
} = setUpMapServer();

function createOneRoadMap(
  roadName: string,
  origin = CALIFORNIA_ORIGIN,
  firstId = 1,
): OsmMap {
  const map = new OsmMap(origin, firstId);
  map.addRoad(roadName, [
    [0, 0],
    [1000, 0],
  ]);
  return map;
}

async function findViaRoad(map: OsmMap): Promise<string | null | undefined> {
  const [route] = await findRoutes(
    map.getPoint([100, 0]),
    map.getPoint([900, 0]),
  );
  return route?.viaRoad;
}

async function expectRoadServed(map: OsmMap, roadName: string): Promise<void> {
  expect(await findViaRoad(map)).toBe(roadName);
  expect(await searchPlaces(roadName)).toMatchObject([{ name: roadName }]);
}

function failAtGraphBuild(message: string): void {
  if (message.includes('Building')) throw new Error('Disk full');
}

describe('importRoads', () => {
  it('reports the country code and the element, road and place counts', async () => {
    const map = createOneRoadMap('Oak Street');
    map.addRoad('Elm Street', [
      [1000, 0],
      [1000, 500],
    ]);
    map.addWay(
      [
        [0, 0],
        [0, 500],
      ],
      { highway: 'footway' },
    );

    const [report] = await importMap(map);

    expect(report).toMatchObject({
      countryCode: 'US',
      elementCount: 7,
      roadCount: 2,
      placeCounts: { street: 2, junction: 1 },
    });
  });

  it('imports a road name of 255 three-byte characters', async () => {
    const roadName = '한'.repeat(255);

    await importMap(createOneRoadMap(roadName));

    expect(await searchPlaces('한한')).toMatchObject([{ name: roadName }]);
  });

  it('serves a rebuilt map without a restart', async () => {
    const map = createOneRoadMap('Old Street');
    await importMap(map);
    // This `findViaRoad` call loads the routing engine for the first graph.
    await findViaRoad(map);

    await importMap(createOneRoadMap('New Street'), { shouldReplace: false });

    await expectRoadServed(map, 'New Street');
    expect(await searchPlaces('Old Street')).toEqual([]);
  });

  it('routes across two extracts that both contain the connecting way', async () => {
    const map = new OsmMap();
    const westId = map.addRoad('West Road', [
      [0, 0],
      [1000, 0],
    ]);
    map.addRoad('Border Road', [
      [1000, 0],
      [2000, 0],
    ]);
    const eastId = map.addRoad('East Road', [
      [2000, 0],
      [3000, 0],
    ]);
    const writeExtract = (
      fileName: string,
      omittedId: number,
    ): Promise<string> =>
      writeOsmFile(
        join(directory, fileName),
        map.listElements().filter(({ id }) => id !== omittedId),
      );
    await importFiles([await writeExtract('west.osm', eastId)]);

    const [report] = await importFiles(
      [await writeExtract('east.osm', westId)],
      { shouldReplace: false },
    );

    expect(report).toMatchObject({
      fileNames: ['east.osm', 'west.osm'],
      roadCount: 3,
    });
    expect(
      await findRoutes(map.getPoint([0, 0]), map.getPoint([3000, 0])),
    ).toMatchObject([{ distanceM: expect.closeTo(3000, -2) }]);
  });

  it('keeps an earlier extract of the same file name from another area', async () => {
    const map = createOneRoadMap('Oak Street');
    await importMap(map);

    await importMap(
      createOneRoadMap('Peach Street', { lat: 33.7, lon: -84.4 }, 100),
      { shouldReplace: false },
    );

    await expectRoadServed(map, 'Oak Street');
  });

  it('keeps the US graph when a GB extract is imported', async () => {
    const map = createOneRoadMap('Oak Street');
    await importMap(map);

    await importMap(createOneRoadMap('Mill Lane', ENGLAND_ORIGIN));

    await expectRoadServed(map, 'Oak Street');
  });

  it('truncates a way at a missing node', async () => {
    const map = new OsmMap();
    map.addRoad('Cut Road', [
      [0, 0],
      [500, 0],
      [1000, 0],
      [5000, 0],
      [9000, 0],
    ]);
    const missingId = map.addNode([5000, 0]);
    const elements = map.listElements().filter(({ id }) => id !== missingId);

    const [report] = await importFiles([
      await writeOsmFile(join(directory, 'cut.osm'), elements),
    ]);

    expect(report.incompleteRoadCount).toBe(1);
    expect(
      await findRoutes(map.getPoint([0, 0]), map.getPoint([9000, 0])),
    ).toEqual([]);
  });

  it('lists the road names within 30 m of a point in order of distance', async () => {
    const map = createOneRoadMap('Oak Street');
    map.addRoad('Elm Street', [
      [1000, 0],
      [1000, 500],
    ]);
    await importMap(map);
    const points = [
      map.getPoint([995, 20]),
      map.getPoint([500, 20]),
      map.getPoint([500, 35]),
    ];

    const roadNames = await server.app
      .get(RoadGraphService)
      .listRoadNamesAt('US', points);

    expect(roadNames).toEqual([
      ['Elm Street', 'Oak Street'],
      ['Oak Street'],
      [],
    ]);
  });
});

describe('a failed import', () => {
  it('rejects a file without roads', async () => {
    const map = new OsmMap();
    map.addNode([0, 0], { amenity: 'cafe', name: 'Solo' });

    await expect(importMap(map)).rejects.toThrow(
      /map\.osm contains no drivable road/,
    );
  });

  it('rejects a file outside GB and the US', async () => {
    const map = createOneRoadMap('Ringstraße', { lat: 48.2, lon: 16.4 });

    await expect(importMap(map)).rejects.toThrow(
      /outside Great Britain and the United States/,
    );
  });

  it('keeps the previous graph and places when the graph build throws', async () => {
    const map = createOneRoadMap('Old Street');
    await importMap(map);

    await expect(
      importMap(createOneRoadMap('New Street'), {
        reportProgress: failAtGraphBuild,
      }),
    ).rejects.toThrow('Disk full');

    await expectRoadServed(map, 'Old Street');
  });

  it('keeps the previous graph and places when the process is killed', async () => {
    const map = createOneRoadMap('Old Street');
    await importMap(map);
    const path = await writeOsmFile(
      join(directory, 'map.osm'),
      createOneRoadMap('New Street').listElements(),
    );

    await server.database.runInTransaction(async (transaction) => {
      // The row lock blocks the import at `saveGraph`, its last statement before the commit.
      await transaction.query('SELECT FROM road_graphs FOR UPDATE');
      const run = runCli(
        {
          DATABASE_URL: server.databaseUrl,
          ROUTING_DATA_DIR: routingDirectory,
        },
        ['import-roads', path],
      );
      await vi.waitUntil(countBlockedSessions, 50_000);
      run.child.kill('SIGKILL');
      await Promise.allSettled([run]);
    });

    await expectRoadServed(map, 'Old Street');
  });

  it('deletes its output files at the next import', async () => {
    const map = createOneRoadMap('Oak Street');
    const countEntries = async (): Promise<number> =>
      (await readdir(join(routingDirectory, 'US'))).length;
    await importMap(map);
    await importMap(map);
    const expectedEntryCount = await countEntries();
    await Promise.allSettled([
      importMap(map, { reportProgress: failAtGraphBuild }),
    ]);

    await importMap(map);

    expect(await countEntries()).toBe(expectedEntryCount);
  });
});

async function countBlockedSessions(): Promise<number> {
  const { rows } = await server.database.query(
    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return rows.length;
}
