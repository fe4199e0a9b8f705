import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { beforeAll, describe, expect, it } from 'vitest';

import { createHotspot } from '@scoring/testing/builders';
import { setUpMapServer } from '../road-import/testing/map-server';
import type { Offset } from '../road-import/testing/osm-map';
import { createBypassMap } from '../routes/testing/bypass-map';
import { runCli } from '../testing/cli-process';
import { measureConcentration } from './measure-concentration';

const { server, directory, routingDirectory, importMap } = setUpMapServer();
const { map, west, middle, east } = createBypassMap();
const crashPath = join(directory, 'crashes.csv');

function formatCrashRows(year: number, offsets: Offset[]): string[] {
  return offsets.map((offset, index) => {
    const { lat, lon } = map.getPoint(offset);
    return `${year}-${index},${lat},${lon},${(index % 12) + 1}/15/${year},Injury (Severe)`;
  });
}

function repeatOffset(offset: Offset, count: number): Offset[] {
  return Array.from({ length: count }, () => offset);
}

function evaluateRoutes(...options: string[]): Promise<{ stdout: string }> {
  return runCli(
    { DATABASE_URL: server.databaseUrl, ROUTING_DATA_DIR: routingDirectory },
    [
      ...[
        'evaluate-routes',
        crashPath,
        '--region',
        'US-CA',
        '--format',
        'datasf',
        '--years',
        '2020',
      ],
      ...options,
    ],
  );
}

describe('evaluate-routes', () => {
  /** The bypass has 0 crashes in 2020 and 3 in 2021; the parallel section of Main Street has 24 and 12. */
  beforeAll(async () => {
    const ends: Offset[] = [0, 300, 600, 3400, 3700, 4000].map((eastM) => [
      eastM,
      0,
    ]);
    const hullCorners: Offset[] = [
      [0, -300],
      [0, 300],
      [4000, -300],
      [4000, 300],
    ];
    const rows = [
      'case_id_pkey,tb_latitude,tb_longitude,collision_datetime,collision_severity',
      ...formatCrashRows(2020, [
        ...ends,
        ...hullCorners,
        ...repeatOffset([2000, 0], 24),
      ]),
      ...formatCrashRows(2021, [
        ...repeatOffset([2000, 0], 12),
        ...repeatOffset([2000, 80], 3),
      ]),
    ];
    await writeFile(crashPath, rows.join('\n'));
    await importMap(map);
  });

  it('reports the change in crash weight for --test-years', async () => {
    const geoJsonPath = join(directory, 'routes.geojson');

    const { stdout } = await evaluateRoutes(
      '--test-years',
      '2021',
      '--pairs',
      '5',
      '--geojson',
      geoJsonPath,
    );

    expect(stdout).toMatch(/Crash weight, test years +0\.0% +-75\.0%/);
    expect(stdout).toMatch(/Weight per vehicle, test years +0\.0% +-75\.0%/);
    expect(stdout).toMatch(/Changed and worse per vehicle +0\.0% +0\.0%/);
    expect(
      JSON.parse(await readFile(geoJsonPath, 'utf8')).features,
    ).toHaveLength(10);
  });

  it('rejects test years that overlap the hotspot years', async () => {
    await expect(
      evaluateRoutes('--test-years', '2020-2021'),
    ).rejects.toMatchObject({
      stderr: expect.stringContaining('--test-years must begin after 2020'),
    });
  });
});

describe('measureConcentration', () => {
  it('counts only the fatal and serious crashes at the hotspots of highest weight', () => {
    const hotspots = [
      createHotspot({ ...west, weight: 1 }),
      createHotspot({ ...middle, weight: 9 }),
    ];

    const share = measureConcentration(
      hotspots,
      [
        { ...middle, severity: 'fatal' },
        { ...middle, severity: 'slight' },
        { ...west, severity: 'serious' },
        { ...east, severity: 'serious' },
      ],
      0.5,
    );

    expect(share).toBe(1 / 3);
  });
});
