import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { describe, expect, it, onTestFinished } from 'vitest';

import { DatasetWriterService } from '../crash-import/dataset-writer.service';
import { createDataset } from '../crash-import/testing/dataset-builders';
import { RoadGraphRepository } from '../road-graph/road-graph.repository';
import { startTestServer, type TestServer } from '../testing/test-server';
import { RoadImportModule } from './road-import.module';
import { RoadImportService } from './road-import.service';
import { setUpMapServer } from './testing/map-server';
import { CALIFORNIA_ORIGIN, type Offset, OsmMap } from './testing/osm-map';

const { server, directory, routingDirectory, importMap, findRoutes } =
  setUpMapServer();
const countryDirectory = join(routingDirectory, 'US');

/** Creates an eastbound road from `startM` to `endM`, with a node every 50 m. */
function createRoadMap(startM: number, endM: number, firstId = 1): OsmMap {
  const map = new OsmMap(CALIFORNIA_ORIGIN, firstId);
  map.addRoad(
    `Road ${firstId}`,
    Array.from({ length: (endM - startM) / 50 + 1 }, (_, index): Offset => [
      startM + 50 * index,
      0,
    ]),
  );
  return map;
}

async function countRoutes(map: OsmMap): Promise<number> {
  return (await findRoutes(map.getPoint([0, 0]), map.getPoint([300, 0])))
    .length;
}

describe('an extract with the file name of an earlier one', () => {
  it.each([
    ['overlaps it by 9 m', 291, 591],
    ['covers 80% of it', 60, 360],
    ['is inside it', 100, 200],
  ])('is added when it %s', async (_, startM, endM) => {
    await importMap(createRoadMap(0, 300));

    const [report] = await importMap(createRoadMap(startM, endM, 100), {
      shouldReplace: false,
    });

    expect(report).toMatchObject({ roadCount: 2, replacedFileNames: [] });
  });

  it('is added when only its ferry route surrounds the earlier one', async () => {
    await importMap(createRoadMap(0, 300));
    const map = createRoadMap(5000, 5300, 100);
    map.addWay(
      [
        [5000, 0],
        [0, 5000],
        [-5000, -5000],
      ],
      { route: 'ferry' },
    );

    const [report] = await importMap(map, { shouldReplace: false });

    expect(report.replacedFileNames).toEqual([]);
  });

  it('replaces the earlier one when it contains its area', async () => {
    await importMap(createRoadMap(0, 300));

    const [report] = await importMap(createRoadMap(0, 600, 100), {
      shouldReplace: false,
    });

    expect(report).toMatchObject({
      roadCount: 1,
      replacedFileNames: ['map.osm'],
    });
  });
});

describe('a second database with the same ROUTING_DATA_DIR', () => {
  async function startSecondServer(): Promise<TestServer> {
    const secondServer = await startTestServer(
      { ROUTING_DATA_DIR: routingDirectory },
      [RoadImportModule],
    );
    onTestFinished(() => secondServer.stop());
    return secondServer;
  }

  async function importTwice({ app }: TestServer): Promise<void> {
    for (let run = 0; run < 2; run++) {
      await app
        .get(RoadImportService)
        .importRoads([join(directory, 'map.osm')], {
          shouldReplace: true,
          reportProgress: () => {},
        });
    }
  }

  it("does not delete the first database's entries", async () => {
    await importMap(createRoadMap(0, 300));
    const expectedNames = await readdir(countryDirectory);

    await importTwice(await startSecondServer());

    expect(await readdir(countryDirectory)).toEqual(
      expect.arrayContaining(expectedNames),
    );
  });

  it('does not delete the entries that it references as a copy of the first', async () => {
    const map = createRoadMap(0, 300);
    await importMap(map);
    const secondServer = await startSecondServer();
    const graphs = server.app.get(RoadGraphRepository);
    await graphs.saveGraph(
      secondServer.database,
      (await graphs.findGraph('US'))!,
    );

    await importTwice(secondServer);

    expect(await countRoutes(map)).toBe(1);
  });
});

describe('entries without an owner prefix, as release 1.0 named them', () => {
  async function renameTiles(): Promise<string> {
    const graphs = server.app.get(RoadGraphRepository);
    const graph = (await graphs.findGraph('US'))!;
    const tilesId = randomUUID();
    await rename(
      join(countryDirectory, graph.baseTilesId),
      join(countryDirectory, tilesId),
    );
    await graphs.saveGraph(server.database, {
      ...graph,
      baseTilesId: tilesId,
      servedTilesId: tilesId,
    });
    return join(countryDirectory, tilesId);
  }

  it('are served', async () => {
    const map = createRoadMap(0, 300);
    await importMap(map);

    await renameTiles();

    expect(await countRoutes(map)).toBe(1);
  });

  it('are reported instead of deleted once they are unused', async () => {
    await importMap(createRoadMap(0, 300));
    const path = await renameTiles();
    await importMap(createRoadMap(0, 300));

    const [report] = await importMap(createRoadMap(0, 300));

    expect(report.foreignPaths).toContain(path);
  });
});

describe('GET /health', () => {
  it('returns 200 when the served tiles exist', async () => {
    await importMap(createRoadMap(0, 300));

    expect((await server.api.get('/health')).status).toBe(200);
  });

  it('returns 503 when the served tile directory is empty', async () => {
    await importMap(createRoadMap(0, 300));
    const { servedTilesId } = (await server.app
      .get(RoadGraphRepository)
      .findGraph('US'))!;
    await rm(routingDirectory, { recursive: true });
    await mkdir(join(countryDirectory, servedTilesId), { recursive: true });

    expect((await server.api.get('/health')).status).toBe(503);
  });
});

describe('a deleted ROUTING_DATA_DIR', () => {
  async function importAndDelete(): Promise<void> {
    await importMap(createRoadMap(0, 300));
    await rm(routingDirectory, { recursive: true });
  }

  it('makes GET /health return 503 with the country code', async () => {
    await importAndDelete();

    const response = await server.api.get('/health').expect(503);

    expect(response.body.message).toContain('routing tiles of US are missing');
  });

  it('makes import-roads require --replace', async () => {
    await importAndDelete();

    await expect(
      importMap(createRoadMap(500, 800), { shouldReplace: false }),
    ).rejects.toThrow(/is missing.*import-roads --replace/);
  });

  it('makes a crash import fail with the missing path', async () => {
    await importAndDelete();

    await expect(
      server.app.get(DatasetWriterService).replaceDataset(createDataset()),
    ).rejects.toThrow(/routing\/US\/.* is missing/);
  });

  it('is rebuilt by import-roads --replace', async () => {
    await importAndDelete();

    await importMap(createRoadMap(0, 300));

    expect((await server.api.get('/health')).status).toBe(200);
  });
});
