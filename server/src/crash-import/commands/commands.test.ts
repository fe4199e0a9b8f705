import { join } from 'node:path';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { isPointCovered } from '@scoring';
import { createHotspot } from '@scoring/testing/builders';
import type { VersionedRegion } from '../../hotspots/hotspots.repository';
import { HotspotsService } from '../../hotspots/hotspots.service';
import type { RegionDto } from '../../regions/dto/region.dto';
import { RegionsService } from '../../regions/regions.service';
import { RiskGraphService } from '../../road-graph/risk-graph.service';
import { RoadGraphService } from '../../road-graph/road-graph.service';
import { runCli } from '../../testing/cli-process';
import { setUpTestServer } from '../../testing/test-server';
import { CrashImportModule } from '../crash-import.module';
import {
  createDataSfRow,
  createDataSfRowAt,
  type CsvRow,
  formatCsv,
  getOffsetPoint,
} from '../testing/crash-builders';
import {
  MOTORWAY_EAST_M,
  TOWN_JUNCTIONS,
  writeTownOsmFile,
} from '../testing/grid-town';
import {
  TEST_DIRECTORY,
  writeInputFile,
  writeJsonFile,
} from '../testing/input-files';

const ROUTING_DATA_DIR = join(TEST_DIRECTORY, 'routing');
const LOCK_TIMEOUT_MS = 50_000;
const JUNCTION_ROW = createDataSfRowAt(TOWN_JUNCTIONS[0]);

const server = setUpTestServer(
  () => ({
    ROUTING_DATA_DIR,
  }),
  [CrashImportModule],
);

function runCommand(
  commandLine: string,
  ...paths: string[]
): ReturnType<typeof runCli> {
  return runCli({ DATABASE_URL: server.databaseUrl, ROUTING_DATA_DIR }, [
    ...commandLine.split(' '),
    ...paths,
  ]);
}

function importRows(rows: CsvRow[], flags = ''): ReturnType<typeof runCli> {
  return runCommand(
    `import-crashes --region US-CA --format datasf --years 2024 --coverage hull ${flags}`.trim(),
    writeInputFile(formatCsv(rows)),
  );
}

async function loadCalifornia(): Promise<VersionedRegion> {
  return (await server.app.get(HotspotsService).loadRegion('US-CA'))!;
}

async function findRegion(regionCode: string): Promise<RegionDto | undefined> {
  const regions = await server.app.get(RegionsService).listRegions();
  return regions.find((region) => region.regionCode === regionCode);
}

async function getTileDirectory(): Promise<string | undefined> {
  return (
    await server.app.get(RoadGraphService).findEngineAt(TOWN_JUNCTIONS[0])
  )?.tileDirectory;
}

async function waitUntilBlockedOnLock(): Promise<void> {
  const sql =
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'";
  await vi.waitUntil(
    async () => (await server.database.query(sql)).rowCount,
    LOCK_TIMEOUT_MS,
  );
}

let baseTileDirectory: string | undefined;
let output: { stdout: string; stderr: string };

// The input has three slight crashes per junction in one year, so each hotspot has a `weight` of 3.
beforeAll(async () => {
  await runCommand(
    'import-roads',
    await writeTownOsmFile(join(TEST_DIRECTORY, 'town.osm')),
  );
  baseTileDirectory = await getTileDirectory();
  const rows = [...TOWN_JUNCTIONS, ...TOWN_JUNCTIONS, ...TOWN_JUNCTIONS].map(
    createDataSfRowAt,
  );
  output = await importRows(
    [...rows, createDataSfRow({ tb_latitude: '' })],
    '--source-name Sample',
  );
});

describe('import-crashes', () => {
  it('reports the rows read, used and skipped', () => {
    expect(output.stdout).toContain(
      'Rows read: 364\nRows used: 363\nRows skipped, no coordinates: 1\n',
    );
  });

  it('writes progress to stderr', () => {
    expect(output.stderr).toMatch(
      /Reading .*Sampling routes.*Saving hotspots/s,
    );
  });

  it('names the hotspots from the road graph', async () => {
    const { hotspots } = await loadCalifornia();

    expect(
      hotspots.map(({ roadNames }) => roadNames.toSorted()),
    ).toContainEqual(['Avenue 2', 'Street 7']);
  });

  it('calibrates eRef to 12, the weight of four junctions per kilometer', async () => {
    expect((await loadCalifornia()).eRef).toBe(12);
  });

  it('excludes the omitted motorway from coveragePolygon', async () => {
    const { coveragePolygon } = await loadCalifornia();

    expect(
      isPointCovered(getOffsetPoint(MOTORWAY_EAST_M, 450), coveragePolygon),
    ).toBe(false);
  });

  it('stores the source metadata', async () => {
    expect((await findRegion('US-CA'))?.source).toEqual({
      name: 'Sample',
      attribution: expect.stringContaining('San Francisco') as string,
      firstYear: 2024,
      lastYear: 2024,
      severityDetail: 'full',
      omitsMotorways: true,
      coversWholeRegion: false,
    });
  });

  it('serves new tiles with risk-adjusted speeds', async () => {
    expect(await getTileDirectory()).not.toBe(baseTileDirectory);
  });

  it('exits with status 1 and an unchanged dataset for an invalid file', async () => {
    const expectedRegion = await loadCalifornia();

    await expect(
      importRows([
        createDataSfRow(),
        createDataSfRow({ tb_latitude: 'north' }),
      ]),
    ).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining(
        'crashes.csv, row 3: column "tb_latitude"',
      ) as string,
    });
    expect(await loadCalifornia()).toEqual(expectedRegion);
  });

  it('keeps the dataset with --dry-run', async () => {
    const expectedRegion = await loadCalifornia();

    await importRows([JUNCTION_ROW], '--e-ref 1 --allow shrink --dry-run');

    expect(await loadCalifornia()).toEqual(expectedRegion);
  });

  it('rolls back when the process is killed after inserting hotspots', async () => {
    const expectedRegion = await loadCalifornia();

    // `replaceDataset` acquires the country's advisory lock last, so holding it blocks the import before its commit.
    await server.database.runInTransaction(async (transaction) => {
      await server.app.get(RiskGraphService).beginChange(transaction, 'US');
      const importing = importRows([JUNCTION_ROW], '--e-ref 1 --allow shrink');
      await waitUntilBlockedOnLock();
      importing.child.kill('SIGKILL');
      await Promise.allSettled([importing]);
    });

    // `FOR UPDATE` waits until the killed import's transaction has rolled back.
    await server.database.query('SELECT FROM region_datasets FOR UPDATE');
    expect(await loadCalifornia()).toEqual(expectedRegion);
  });

  it('rejects a source that omits motorways when its crashes are not on imported roads', async () => {
    const row = createDataSfRowAt(getOffsetPoint(20_000, 0));

    await expect(
      importRows([row], '--e-ref 1 --includes-motorways'),
    ).rejects.toThrow('only 0% of the crashes lie on imported roads');
  });

  it('requires --coverage', async () => {
    await expect(
      runCommand(
        'import-crashes --region GB --format stats19 --years 2024 a.csv',
      ),
    ).rejects.toThrow("required option '--coverage <area>'");
  });
});

describe('import-hotspots', () => {
  const commandLine =
    'import-hotspots --region GB --coverage hull --source-name Council';
  const hotspot = createHotspot({
    regionCode: 'GB',
    lat: 51.45,
    lon: -2.58,
    roadNames: ['Park Row'],
  });

  it('stores the hotspots with the supplied eRef', async () => {
    await runCommand(
      `${commandLine} --e-ref 1.5 --includes-motorways`,
      writeJsonFile([hotspot]),
    );

    expect(
      await server.app.get(HotspotsService).loadRegion('GB'),
    ).toMatchObject({ eRef: 1.5, hotspots: [hotspot] });
  });

  it('requires roads or --includes-motorways', async () => {
    await expect(
      runCommand(`${commandLine} --e-ref 1.5`, writeJsonFile([hotspot])),
    ).rejects.toThrow('or pass --includes-motorways');
  });

  it('requires --e-ref when the country has no road graph', async () => {
    await expect(
      runCommand(commandLine, writeJsonFile([hotspot])),
    ).rejects.toThrow('run import-roads first or pass --e-ref');
  });
});

it("list-regions shows a region's years, hotspot count, eRef, age and source", async () => {
  const { stdout } = await runCommand('list-regions');

  expect(stdout).toMatch(
    /^US-CA +California +2024-2024 +121 +12 +0 d +Sample; no motorways$/m,
  );
  expect(stdout).toMatch(/^US-WI +Wisconsin .* no data$/m);
});

it('export-hotspots prints a hotspots file', async () => {
  const { stdout } = await runCommand('export-hotspots --region us-ca');

  expect(JSON.parse(stdout)).toEqual({ regions: [await loadCalifornia()] });
});
