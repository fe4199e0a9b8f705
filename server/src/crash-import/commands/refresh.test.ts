import { beforeAll, describe, expect, it } from 'vitest';
import type { Hotspot } from '@scoring';
import type { HotspotPageDto } from '../../hotspots/dto/hotspot-page.dto';
import { runCli } from '../../testing/cli-process';
import { setUpTestServer } from '../../testing/test-server';
import {
  createGridPoints,
  type CsvRow,
  formatCsv,
} from '../testing/crash-builders';
import { TEST_DIRECTORY, writeInputFile } from '../testing/input-files';

const server = setUpTestServer();
const JUNCTIONS = createGridPoints(1500, 300).slice(1);

let rowCount = 0;

function createNycRow(
  { lat, lon }: (typeof JUNCTIONS)[number],
  cyclistCount = 0,
): CsvRow {
  return {
    COLLISION_ID: ++rowCount,
    'CRASH DATE': '03/14/2024',
    LATITUDE: lat,
    LONGITUDE: lon,
    'NUMBER OF PERSONS INJURED': 1,
    'NUMBER OF PERSONS KILLED': 0,
    'NUMBER OF CYCLIST INJURED': cyclistCount,
  };
}

/** `ROWS` has one crash at each of the 35 junctions, and five with a cyclist at the first. */
const ROWS = [
  ...JUNCTIONS.map((junction) => createNycRow(junction)),
  ...Array.from({ length: 5 }, () => createNycRow(JUNCTIONS[0], 1)),
];
const ROUNDED_ROWS = ROWS.map((row) => ({
  ...row,
  LONGITUDE: Number(row.LONGITUDE).toFixed(2),
}));

function runCommand(
  commandLine: string,
  ...paths: string[]
): ReturnType<typeof runCli> {
  return runCli(
    { DATABASE_URL: server.databaseUrl, ROUTING_DATA_DIR: TEST_DIRECTORY },
    [...`${commandLine} --region US-CA`.split(/ +/), ...paths],
  );
}

function importRows(rows: CsvRow[], flags = ''): ReturnType<typeof runCli> {
  return runCommand(
    `import-crashes --format nyc --years 2024 --coverage hull --e-ref 4 ${flags}`,
    writeInputFile(formatCsv(rows)),
  );
}

async function downloadHotspots(): Promise<Hotspot[]> {
  const { api } = await server.createUser();
  const response = await api
    .get('/hotspots')
    .query({ region: 'US-CA' })
    .expect(200);
  return (response.body as HotspotPageDto).hotspots;
}

beforeAll(() => importRows(ROWS));

it('GET /hotspots returns patterns only for the hotspot that has one', async () => {
  const hotspots = await downloadHotspots();

  expect(hotspots.filter((hotspot) => 'patterns' in hotspot)).toMatchObject([
    {
      slight: 6,
      patterns: [{ kind: 'cyclist', crashCount: 5, shareRatio: 6.7 }],
    },
  ]);
});

it('import-hotspots restores the hotspots and eRef from the output of export-hotspots', async () => {
  const expectedHotspots = await downloadHotspots();
  const exported = await runCommand('export-hotspots');

  const { stdout } = await runCommand(
    'import-hotspots --coverage hull --source-name Export --includes-motorways',
    writeInputFile(exported.stdout, 'export.json'),
  );

  expect(stdout).toContain('eRef: 4\n');
  expect(await downloadHotspots()).toEqual(expectedHotspots);
});

describe('import-crashes over a dataset in service', () => {
  it('rejects a subset of the crashes with a report that compares both datasets', async () => {
    await expect(importRows(ROWS.slice(0, 3))).rejects.toMatchObject({
      code: 1,
      stdout: expect.stringContaining(
        'In service: 35 hotspots, 40 crashes (40 a year), eRef 4\nThis import: 3 hotspots, 3 crashes',
      ) as string,
      stderr: expect.stringContaining('pass --allow shrink') as string,
    });
    expect(await downloadHotspots()).toHaveLength(35);
  });

  it('rejects rounded coordinates when only another check is allowed', async () => {
    await expect(importRows(ROUNDED_ROWS, '--allow shrink')).rejects.toThrow(
      /crashes\.csv: 40 of 40 positions are rounded.*--allow rounded-coordinates/,
    );
  });

  it('prints a note for each failed check that --allow overrides', async () => {
    const { stdout } = await importRows(
      ROUNDED_ROWS,
      '--allow shrink --allow rounded-coordinates --dry-run',
    );

    expect(stdout).toContain('Note: --allow rounded-coordinates: ');
  });

  it('imports a subset of the crashes with --allow shrink', async () => {
    await importRows(ROWS.slice(0, 3), '--allow shrink');

    expect(await downloadHotspots()).toHaveLength(3);
  });
});
