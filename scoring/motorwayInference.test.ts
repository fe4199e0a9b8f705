import { getDestinationPoint } from './geodesy';
import { slicePath } from './path';
import { scorePlannedRoute, scoreRoute } from './routeScore';
import {
  createBoxPolygon,
  createBoxRing,
  createHotspotNearRoute,
  createOmittedMotorways,
  createRegion,
  createRoute,
  createStraightRoute,
  createTrack,
  TEST_ORIGIN,
} from './testing/builders';
import { scoreTrack } from './track';

/** `MOTORWAY` runs north from `TEST_ORIGIN`. */
const MOTORWAY = createStraightRoute({ lengthM: 4000 });
const CROSSING_HOTSPOT = createHotspotNearRoute(MOTORWAY, { alongM: 1500 });

/** `COVERAGE_POLYGON` is the default box without a corridor of about 20 m on each side of `MOTORWAY`. */
const COVERAGE_POLYGON = createBoxPolygon();
COVERAGE_POLYGON.coordinates[0].push(
  createBoxRing({
    south: MOTORWAY[0].lat,
    north: MOTORWAY[1].lat,
    west: TEST_ORIGIN.lon - 0.00023,
    east: TEST_ORIGIN.lon + 0.00023,
  }),
);
const REGION = createRegion({
  coveragePolygon: COVERAGE_POLYGON,
  omittedMotorways: createOmittedMotorways(MOTORWAY),
  hotspots: [CROSSING_HOTSPOT],
});

/** Approaches from the west, follows `MOTORWAY` from `startM` to `endM`, and leaves to the east. */
function createRouteAlong(startM: number, endM: number, approachM = 300) {
  const [start] = slicePath(MOTORWAY, startM, endM);
  return createRoute(
    [
      [90, approachM],
      [0, endM - startM],
      [90, approachM],
    ],
    getDestinationPoint(start, 270, approachM),
  );
}

describe('scoreTrack in a region with omittedMotorways', () => {
  it('returns omittedMotorway for a drive from the entrance to the exit at 5 m/s', () => {
    const track = createTrack(createRouteAlong(0, 4000), { speedMps: 5 });

    expect(scoreTrack(track, [REGION])).toMatchObject({
      reason: 'omittedMotorway',
      motorwayShare: expect.closeTo(4000 / 4600, 1),
    });
  });

  it('matches no hotspot of a street that crosses below the motorway', () => {
    const track = createTrack(createRouteAlong(0, 4000));

    expect(scoreTrack(track, [REGION]).passes).toEqual([]);
  });

  it('scores a street directly under the motorway that is not entered by a ramp', () => {
    const track = createTrack(createRouteAlong(1000, 2200));

    expect(scoreTrack(track, [REGION])).toMatchObject({
      status: 'scored',
      coveredShare: expect.closeTo(1),
      passes: [{ hotspot: CROSSING_HOTSPOT }],
    });
  });

  it('scores a street that runs against the direction of the motorway', () => {
    const track = createTrack(createRouteAlong(0, 4000).reverse());

    expect(scoreTrack(track, [REGION]).status).toBe('scored');
  });

  it.each([
    [12, 'scored'],
    [28, 'unscored'],
  ])(
    'at 35 m from the motorway and %d m/s returns status %s',
    (speedMps, expectedStatus) => {
      const route = MOTORWAY.map((point) => getDestinationPoint(point, 90, 35));

      expect(
        scoreTrack(createTrack(route, { speedMps }), [REGION]).status,
      ).toBe(expectedStatus);
    },
  );

  it('returns omittedMotorway for a track that starts and ends between the ramps', () => {
    const track = createTrack(slicePath(MOTORWAY, 1000, 2200));

    expect(scoreTrack(track, [REGION])).toMatchObject({
      reason: 'omittedMotorway',
    });
  });

  it('includes a gap and a 60 m outlier in the motorway range', () => {
    const track = createTrack(createRouteAlong(0, 4000));
    track[20] = { ...track[20], ...getDestinationPoint(track[20], 90, 60) };
    track.splice(40, 15);

    expect(scoreTrack(track, [REGION]).motorwayShare).toBeGreaterThan(0.85);
  });
});

describe('scorePlannedRoute in a region with omittedMotorways', () => {
  it('scores a route along the motorway line when motorwayRanges is empty', () => {
    expect(
      scorePlannedRoute(createRouteAlong(0, 4000), [REGION], []),
    ).toMatchObject({
      status: 'scored',
      passes: [{ hotspot: CROSSING_HOTSPOT }],
    });
  });

  it('infers the ranges when motorwayRanges is absent', () => {
    expect(
      scorePlannedRoute(createRouteAlong(0, 4000), [REGION]),
    ).toMatchObject({
      reason: 'omittedMotorway',
    });
  });

  it('scores a route that ends inside the corridor', () => {
    const route = createRouteAlong(1000, 1100, 600).slice(0, 3);

    expect(scorePlannedRoute(route, [REGION], []).status).toBe('scored');
  });

  it.each([
    [2000, { status: 'scored', coveredShare: expect.closeTo(0.8) }],
    [1990, { status: 'unscored', reason: 'omittedMotorway' }],
  ])(
    'with 1 km on the motorway between two streets of %d m returns %j',
    (approachM, expected) => {
      const route = createRouteAlong(0, 1000, approachM);

      expect(
        scorePlannedRoute(route, [REGION], [{ startIndex: 1, endIndex: 2 }]),
      ).toMatchObject(expected);
    },
  );

  it('returns outsideCoverage when a motorway route ends outside the outline', () => {
    const route = [
      ...MOTORWAY,
      { ...TEST_ORIGIN, lat: TEST_ORIGIN.lat + 1.01 },
    ];

    expect(
      scorePlannedRoute(route, [REGION], [{ startIndex: 0, endIndex: 2 }]),
    ).toMatchObject({
      reason: 'outsideCoverage',
    });
  });
});

it('keeps the corridor uncovered in a region without omittedMotorways', () => {
  const region = createRegion({ coveragePolygon: COVERAGE_POLYGON });

  expect(scoreRoute(MOTORWAY, [region])).toMatchObject({
    status: 'unscored',
    coveredShare: expect.closeTo(0),
  });
});

describe('a hotspot with motorwayAxisDeg 0', () => {
  const region = createRegion({
    hotspots: [{ ...CROSSING_HOTSPOT, motorwayAxisDeg: 0 }],
  });
  const crossingRoute = createStraightRoute({
    origin: getDestinationPoint(CROSSING_HOTSPOT, 270, 500),
    bearingDeg: 90,
  });

  it.each([
    ['along the axis at 28 m/s', MOTORWAY, 28, 0],
    ['against the axis at 28 m/s', [...MOTORWAY].reverse(), 28, 0],
    ['along the axis at 12 m/s', MOTORWAY, 12, 1],
    ['across the axis at 28 m/s', crossingRoute, 28, 1],
  ])(
    'for a track %s has the expected pass count',
    (_description, route, speedMps, expectedCount) => {
      expect(
        scoreTrack(createTrack(route, { speedMps }), [region]).passes,
      ).toHaveLength(expectedCount);
    },
  );

  it.each([
    [[{ startIndex: 0, endIndex: 1 }], 0],
    [[], 1],
  ])(
    'for a plan with motorwayRanges %j has %d passes',
    (ranges, expectedCount) => {
      expect(scorePlannedRoute(MOTORWAY, [region], ranges).passes).toHaveLength(
        expectedCount,
      );
    },
  );
});
