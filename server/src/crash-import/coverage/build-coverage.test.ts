import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getDestinationPoint, isPointCovered, type LatLon } from '@scoring';
import {
  createBoxPolygon,
  createBoxRing,
  TEST_ORIGIN,
} from '@scoring/testing/builders';
import { createCorruptionArbitrary } from '../testing/corruption';
import {
  createCrashes,
  createGridPoints,
  getOffsetPoint,
} from '../testing/crash-builders';
import {
  MOTORWAY_EAST_M,
  TOWN_JUNCTIONS,
  TOWN_ROADS,
} from '../testing/grid-town';
import { writeInputFile, writeJsonFile } from '../testing/input-files';
import { buildCoverage, type Coverage } from './build-coverage';

function buildTestCoverage(
  overrides: Partial<Parameters<typeof buildCoverage>[0]>,
): Promise<Coverage> {
  return buildCoverage({
    coverage: 'hull',
    regionCode: 'US-CA',
    crashes: TOWN_JUNCTIONS,
    streamRoads: () => [],
    ...overrides,
  });
}

/** Creates crashes at intervals of 0.1 degrees within `south`, `west`, `north` and `east`. */
function createWideCrashes(
  south: number,
  west: number,
  north: number,
  east: number,
): LatLon[] {
  const listSteps = (from: number, to: number): number[] =>
    Array.from(
      { length: Math.round((to - from) * 10) + 1 },
      (_, step) => from + step / 10,
    );
  return listSteps(south, north).flatMap((lat) =>
    listSteps(west, east).map((lon) => ({ lat, lon })),
  );
}

describe('hull', () => {
  it('covers the hull of the crashes plus a margin', async () => {
    const { coveragePolygon } = await buildTestCoverage({});

    expect(isPointCovered(getOffsetPoint(150, 150), coveragePolygon)).toBe(
      true,
    );
    expect(isPointCovered(getOffsetPoint(-200, 1500), coveragePolygon)).toBe(
      true,
    );
    expect(isPointCovered(getOffsetPoint(-300, 1500), coveragePolygon)).toBe(
      false,
    );
  });

  it('excludes an outlier crash 50 km away', async () => {
    const { coveragePolygon } = await buildTestCoverage({
      crashes: [...TOWN_JUNCTIONS, getOffsetPoint(50_000, 1500)],
    });

    expect(isPointCovered(getOffsetPoint(10_000, 1500), coveragePolygon)).toBe(
      false,
    );
  });

  it('excludes the area between two towns', async () => {
    const secondTown = TOWN_JUNCTIONS.map((point) =>
      getDestinationPoint(point, 90, 20_000),
    );

    const { coveragePolygon } = await buildTestCoverage({
      crashes: [...TOWN_JUNCTIONS, ...secondTown],
    });

    const eastingsM = [1500, 10_000, 21_500];
    expect(
      eastingsM.map((eastM) =>
        isPointCovered(getOffsetPoint(eastM, 1500), coveragePolygon),
      ),
    ).toEqual([true, false, true]);
  });

  it('covers the area between 4 junctions with 50 crashes each', async () => {
    const crashes = createGridPoints(5000, 5000).flatMap((corner) =>
      createCrashes(50, corner),
    );

    const { coveragePolygon } = await buildTestCoverage({ crashes });

    expect(isPointCovered(getOffsetPoint(2500, 1000), coveragePolygon)).toBe(
      true,
    );
  });

  it.each([1, 2, 5])('covers %d crashes along one road', async (crashCount) => {
    const crashes = Array.from({ length: crashCount }, (_, index) =>
      getOffsetPoint(0, 1000 * index),
    );

    const { coveragePolygon } = await buildTestCoverage({ crashes });

    expect(
      crashes.filter((crash) => isPointCovered(crash, coveragePolygon)),
    ).toEqual(crashes);
  });
});

describe('region', () => {
  it('covers the whole state when the crashes span it', async () => {
    const crashes = createWideCrashes(37.3, -113.7, 41.7, -109.3);

    const { coveragePolygon } = await buildTestCoverage({
      coverage: 'region',
      regionCode: 'US-UT',
      crashes,
    });

    expect(isPointCovered({ lat: 37.05, lon: -113.95 }, coveragePolygon)).toBe(
      true,
    );
  });

  it('rejects the crashes of one city with 3 outliers across the state', async () => {
    const outliers = [
      { lat: 32.7, lon: -117.1 },
      { lat: 41.7, lon: -124.1 },
      { lat: 34.8, lon: -114.7 },
    ];

    await expect(
      buildTestCoverage({
        coverage: 'region',
        crashes: [...TOWN_JUNCTIONS, ...outliers],
      }),
    ).rejects.toThrow(/the crashes span only \d% of California/);
  });

  it('rejects crashes of England and Wales for Great Britain', async () => {
    const crashes = createWideCrashes(50, -6, 55.5, 1.7);

    await expect(
      buildTestCoverage({ coverage: 'region', regionCode: 'GB', crashes }),
    ).rejects.toThrow('of Scotland');
  });
});

describe('GeoJSON file', () => {
  const polygon = { type: 'Polygon', coordinates: [createBoxRing()] };
  const feature = { type: 'Feature', properties: null, geometry: polygon };

  it.each([
    polygon,
    createBoxPolygon(),
    feature,
    { type: 'FeatureCollection', features: [feature, feature] },
  ])('reads a $type', async (geoJson) => {
    const { coveragePolygon } = await buildTestCoverage({
      coverage: writeJsonFile(geoJson),
    });

    expect(isPointCovered(getOffsetPoint(-50_000, 0), coveragePolygon)).toBe(
      true,
    );
  });

  it('keeps a hole that has the orientation of its shell', async () => {
    const hole = createBoxRing({
      south: 38,
      west: -122,
      north: 38.2,
      east: -121.8,
    });

    const { coveragePolygon } = await buildTestCoverage({
      coverage: writeJsonFile({
        type: 'Polygon',
        coordinates: [createBoxRing(), hole],
      }),
    });

    expect(isPointCovered({ lat: 38.1, lon: -121.9 }, coveragePolygon)).toBe(
      false,
    );
  });

  it('clips the area to the region', async () => {
    const reno = { lat: 39.53, lon: -119.81 };

    const { coveragePolygon } = await buildTestCoverage({
      coverage: writeJsonFile(createBoxPolygon({ east: -118 })),
    });

    expect(isPointCovered(reno, coveragePolygon)).toBe(false);
  });

  it('simplifies an outline of 12,000 vertices to at most 3,000', async () => {
    const ring = Array.from({ length: 12_000 }, (_, index) =>
      getDestinationPoint(
        TEST_ORIGIN,
        index * 0.03,
        50_000 + 20 * Math.sin(index),
      ),
    ).map(({ lat, lon }) => [lon, lat]);

    const { coveragePolygon } = await buildTestCoverage({
      coverage: writeJsonFile({ type: 'Polygon', coordinates: [ring] }),
    });

    expect(coveragePolygon.coordinates.flat(2).length).toBeLessThanOrEqual(
      3_000,
    );
  });

  it.each([
    ['a point', { type: 'Point', coordinates: [0, 0] }, 'input.json: type:'],
    [
      'projected coordinates',
      { type: 'Polygon', coordinates: [createBoxRing({ west: 6e6 })] },
      'in WGS 84 degrees',
    ],
    [
      'an area without the crashes',
      createBoxPolygon({ north: 38 }),
      'contains none of the 121 crashes',
    ],
  ])('rejects %s', async (_, geoJson, expectedMessage) => {
    await expect(
      buildTestCoverage({ coverage: writeJsonFile(geoJson) }),
    ).rejects.toThrow(expectedMessage);
  });

  it('returns a finite polygon or an error with the file name for any corrupted file', async () => {
    await fc.assert(
      fc.asyncProperty(
        createCorruptionArbitrary(JSON.stringify(polygon)),
        async (content) => {
          const coverage = writeInputFile(content, 'area.geojson');

          const result = await buildTestCoverage({ coverage }).catch(
            (error: Error) => error,
          );

          if (result instanceof Error)
            expect(result.message).toContain('area.geojson');
          else
            expect(
              result.coveragePolygon.coordinates.flat(3).every(Number.isFinite),
            ).toBe(true);
        },
      ),
      { seed: 1, numRuns: 200 },
    );
  });
});

describe('motorways', () => {
  const streamRoads = () => TOWN_ROADS;
  const streetCrashes = TOWN_JUNCTIONS.flatMap((junction) =>
    createCrashes(3, junction),
  );
  const motorwayPoint = getOffsetPoint(MOTORWAY_EAST_M, 450);

  it('excludes only the corridor of a motorway without crashes', async () => {
    const { coveragePolygon } = await buildTestCoverage({
      crashes: streetCrashes,
      streamRoads,
    });

    expect(isPointCovered(motorwayPoint, coveragePolygon)).toBe(false);
    expect(
      isPointCovered(
        getOffsetPoint(MOTORWAY_EAST_M + 30, 450),
        coveragePolygon,
      ),
    ).toBe(true);
  });

  it('returns the outline, line, entrance and exit of an omitted motorway', async () => {
    const [start, end] = [0, 3000]
      .map((northM) => getOffsetPoint(MOTORWAY_EAST_M, northM))
      .map(({ lat, lon }) => [
        expect.closeTo(lon, 4) as number,
        expect.closeTo(lat, 4) as number,
      ]);

    const { omittedMotorways } = await buildTestCoverage({
      crashes: streetCrashes,
      streamRoads,
    });

    expect(omittedMotorways).toMatchObject({
      lines: [[start, end]],
      entrances: [start],
      exits: [end],
    });
    expect(isPointCovered(motorwayPoint, omittedMotorways!.outline)).toBe(true);
  });

  it('covers a motorway with crashes', async () => {
    const crashes = [...streetCrashes, ...createCrashes(10, motorwayPoint)];

    const { coveragePolygon } = await buildTestCoverage({
      crashes,
      streamRoads,
    });

    expect(isPointCovered(motorwayPoint, coveragePolygon)).toBe(true);
  });

  it('does not count the crashes of a street that passes under the motorway', async () => {
    const crashes = [
      ...streetCrashes,
      ...createCrashes(50, getOffsetPoint(MOTORWAY_EAST_M, 600)),
    ];

    expect(
      (await buildTestCoverage({ crashes, streamRoads })).motorways?.inclusion,
    ).toBe('omitted');
  });

  it('excludes motorways when includesMotorways is false, regardless of crash count', async () => {
    const { coveragePolygon } = await buildTestCoverage({
      crashes: createGridPoints(3000, 1500),
      includesMotorways: false,
      streamRoads,
    });

    expect(isPointCovered(motorwayPoint, coveragePolygon)).toBe(false);
  });

  it('returns inconclusive when the expected crash count is below 10', async () => {
    const { motorways } = await buildTestCoverage({
      crashes: createGridPoints(3000, 1500),
      streamRoads,
    });

    expect(motorways?.inclusion).toBe('inconclusive');
  });
});
