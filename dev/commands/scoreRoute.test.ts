import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { scoreRoute } from '@scoring';
import {
  createHotspot,
  createHotspotNearRoute,
  createRegion,
  createStraightRoute,
} from '@scoring/testing/builders';

import { buildRouteReport } from './buildRouteReport';
import { readHotspotsFile } from './readHotspotsFile';
import { readRouteFile } from './readRouteFile';

const ROUTE = createStraightRoute({ lengthM: 10_000 });
const LINE_STRING = {
  type: 'LineString',
  coordinates: ROUTE.map(({ lat, lon }) => [lon, lat]),
};
const FEATURE = { type: 'Feature', geometry: LINE_STRING };

const directory = mkdtempSync(join(tmpdir(), 'score-route-'));
afterAll(() => rmSync(directory, { recursive: true }));

function writeJsonFile(name: string, value: unknown): string {
  const filePath = join(directory, name);
  writeFileSync(filePath, JSON.stringify(value));
  return filePath;
}

function writeRegionFile(overrides: object): string {
  const regions = [{ ...createRegion(), ...overrides }];
  return writeJsonFile('hotspots.json', { regions });
}

function runScoreRoute(...args: string[]) {
  return spawnSync('npm', ['run', '-s', 'score-route', '--', ...args], {
    encoding: 'utf8',
  });
}

describe('npm run score-route', () => {
  it('prints the score as JSON', () => {
    const hotspots = [
      createHotspotNearRoute(ROUTE, { id: 'h1', alongM: 2000, fatal: 1 }),
      createHotspotNearRoute(ROUTE, { id: 'h2', alongM: 7000, slight: 4 }),
    ];

    const { stdout } = runScoreRoute(
      `--route=${writeJsonFile('route.json', LINE_STRING)}`,
      `--hotspots=${writeRegionFile({ hotspots })}`,
    );

    expect(JSON.parse(stdout)).toEqual({
      status: 'scored',
      score: 28,
      band: 'low',
      distanceM: 10_000,
      totalWeight: 2.8,
      exposure: 0.28,
      hotspotIds: ['h1', 'h2'],
      feedbackKinds: ['highRiskStretch'],
    });
  });

  it('exits with status 1 and a one-line error for a missing file', () => {
    const result = runScoreRoute('--route=absent.json', '--hotspots=h.json');

    expect(result).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringMatching(/^Error: absent\.json: ENOENT.*\n$/),
    });
  });
});

describe('buildRouteReport', () => {
  it('returns null measures for an uncovered route', () => {
    expect(buildRouteReport(scoreRoute(ROUTE, []))).toMatchObject({
      status: 'unscored',
      score: null,
      totalWeight: null,
      feedbackKinds: ['outsideCoverage'],
    });
  });
});

describe('readRouteFile', () => {
  it.each([FEATURE, { type: 'FeatureCollection', features: [FEATURE] }])(
    'reads the LineString of a $type',
    (geoJson) => {
      const filePath = writeJsonFile('route.json', geoJson);

      expect(readRouteFile(filePath)).toEqual(ROUTE);
    },
  );

  it.each([
    [{ type: 'Point' }, 'type: Invalid'],
    [{ coordinates: [[0, 0]] }, 'coordinates: Too small'],
    [
      { coordinates: ROUTE.map(({ lat, lon }) => [lat, lon]) },
      'coordinates.0.1: positions must be [longitude, latitude]',
    ],
  ])('rejects %j', (overrides, expectedMessage) => {
    const geoJson = { ...LINE_STRING, ...overrides };

    expect(() => readRouteFile(writeJsonFile('route.json', geoJson))).toThrow(
      `route.json: ${expectedMessage}`,
    );
  });
});

describe('readHotspotsFile', () => {
  const hotspot = createHotspot({ id: 'h1' });

  it('computes the weight from the crash counts when weight is absent', () => {
    const hotspots = [
      { ...hotspot, serious: 3, weight: undefined, roadNames: undefined },
    ];

    const [region] = readHotspotsFile(writeRegionFile({ hotspots }));

    expect(region.hotspots).toMatchObject([{ weight: 2, roadNames: [] }]);
  });

  it.each([
    ['.eRef: Too small', { eRef: 0 }],
    ['.regionCode: Invalid option', { regionCode: 'US-GA' }],
    ['.coveragePolygon: Invalid input', { coveragePolygon: undefined }],
    ['.hotspots: each id must be unique', { hotspots: [hotspot, hotspot] }],
    [
      '.hotspots.0.fatal: Invalid input',
      { hotspots: [{ ...hotspot, fatal: '1' }] },
    ],
    [
      ": each hotspot's regionCode must equal",
      { hotspots: [{ ...hotspot, regionCode: 'GB' }] },
    ],
  ])('throws "regions.0%s"', (expectedMessage, overrides) => {
    expect(() => readHotspotsFile(writeRegionFile(overrides))).toThrow(
      `hotspots.json: regions.0${expectedMessage}`,
    );
  });
});
