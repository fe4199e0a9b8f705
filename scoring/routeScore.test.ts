import { METERS_PER_DEGREE } from './geodesy';
import {
  findSaferChoiceIndex,
  scorePlannedRoute,
  scoreRoute,
  type RouteCandidate,
} from './routeScore';
import {
  createBoxPolygon,
  createHotspotNearRoute,
  createRegion,
  createStraightRoute,
  requireScored,
  TEST_ORIGIN,
} from './testing/builders';
import type { ScoringRegion } from './types';

const TEN_KM_ROUTE = createStraightRoute({ lengthM: 10_000 });

function getLatAt(alongM: number): number {
  return TEST_ORIGIN.lat + alongM / METERS_PER_DEGREE;
}

function createRegionUpTo(alongM: number): ScoringRegion {
  const coveragePolygon = createBoxPolygon({ north: getLatAt(alongM) });
  return createRegion({ coveragePolygon });
}

function createRegionWithWeight(weight: number): ScoringRegion {
  const hotspots = [createHotspotNearRoute(TEN_KM_ROUTE, { weight })];
  return createRegion({ hotspots });
}

describe('scoreRoute', () => {
  it('acceptance check 7: scores two hotspots on 10 km as 28, low', () => {
    const hotspots = [
      createHotspotNearRoute(TEN_KM_ROUTE, { alongM: 2000, fatal: 1 }),
      createHotspotNearRoute(TEN_KM_ROUTE, { alongM: 7000, slight: 4 }),
    ];

    const result = scoreRoute(TEN_KM_ROUTE, [
      createRegion({ eRef: 1, hotspots }),
    ]);

    expect(result).toMatchObject({
      totalWeight: expect.closeTo(2.8, 9),
      exposure: expect.closeTo(0.28, 9),
      score: 28,
      band: 'low',
    });
  });

  it.each([
    [0, 0, 'low'],
    [2.85, 29, 'low'],
    [3.349, 33, 'low'],
    [3.35, 34, 'moderate'],
    [6.649, 66, 'moderate'],
    [6.65, 67, 'high'],
    [40, 100, 'high'],
  ])('scores a weight of %d on 10 km as %d, %s', (weight, score, band) => {
    const result = scoreRoute(TEN_KM_ROUTE, [createRegionWithWeight(weight)]);

    expect(result).toMatchObject({ score, band });
  });

  it.each([
    [499.99, { status: 'unscored', reason: 'tooShort' }],
    [500, { status: 'scored' }],
  ])('for a length of %d m returns %j', (lengthM, expected) => {
    const route = createStraightRoute({ lengthM });

    expect(scoreRoute(route, [createRegion()])).toMatchObject(expected);
  });

  it.each([0, 1, 3])(
    'returns tooShort for %d identical points',
    (pointCount) => {
      const route = Array(pointCount).fill(TEST_ORIGIN);

      expect(scoreRoute(route, [createRegion()])).toEqual({
        status: 'unscored',
        reason: 'tooShort',
        distanceM: 0,
        coveredShare: 0,
        motorwayShare: 0,
        passes: [],
        stretches: [],
      });
    },
  );

  it.each([
    [7999, { status: 'unscored', reason: 'outsideCoverage' }],
    [8000, { status: 'scored' }],
  ])('with %d m of 10 km covered returns %j', (coveredM, expected) => {
    const result = scoreRoute(TEN_KM_ROUTE, [createRegionUpTo(coveredM)]);

    expect(result).toMatchObject(expected);
    expect(result.coveredShare).toBeCloseTo(coveredM / 10_000, 6);
  });

  it('returns outsideCoverage when regions is empty', () => {
    expect(scoreRoute(TEN_KM_ROUTE, [])).toMatchObject({
      reason: 'outsideCoverage',
    });
  });

  it('returns the passes of the covered part of an unscored route', () => {
    const hotspot = createHotspotNearRoute(TEN_KM_ROUTE, { alongM: 1000 });
    const region = { ...createRegionUpTo(3000), hotspots: [hotspot] };

    expect(scoreRoute(TEN_KM_ROUTE, [region])).toMatchObject({
      reason: 'outsideCoverage',
      passes: [{ hotspot }],
    });
  });

  it('counts the overlap of two regions once', () => {
    const regions = [
      createRegionUpTo(5000),
      { ...createRegionUpTo(6000), regionCode: 'US-NV' },
    ];

    expect(scoreRoute(TEN_KM_ROUTE, regions).coveredShare).toBeCloseTo(0.6);
  });

  it('rejects a region whose eRef is not positive', () => {
    const region = { ...createRegionWithWeight(1), eRef: 0 };

    expect(() => scoreRoute(TEN_KM_ROUTE, [region])).toThrow(
      'eRef of region US-CA must be positive, received 0',
    );
  });

  describe('across two regions', () => {
    const regions = [
      {
        ...createRegionUpTo(4000),
        eRef: 2,
        hotspots: [
          createHotspotNearRoute(TEN_KM_ROUTE, { alongM: 1000, weight: 4 }),
        ],
      },
      createRegion({
        regionCode: 'US-OR',
        eRef: 0.5,
        coveragePolygon: createBoxPolygon({ south: getLatAt(4000) }),
        hotspots: [
          createHotspotNearRoute(TEN_KM_ROUTE, {
            regionCode: 'US-OR',
            weight: 1.5,
          }),
        ],
      }),
    ];

    it("divides each hotspot by its own region's eRef", () => {
      expect(scoreRoute(TEN_KM_ROUTE, regions)).toMatchObject({ score: 50 });
    });

    it('returns the regionCode with the longest share', () => {
      expect(scoreRoute(TEN_KM_ROUTE, regions)).toMatchObject({
        regionCode: 'US-OR',
        eRef: 0.5,
      });
    });
  });
});

describe('scorePlannedRoute', () => {
  it.each([
    ['destination', TEN_KM_ROUTE],
    ['origin', [...TEN_KM_ROUTE].reverse()],
  ])('returns outsideCoverage when the %s is uncovered', (_end, route) => {
    expect(scorePlannedRoute(route, [createRegionUpTo(9900)])).toMatchObject({
      status: 'unscored',
      reason: 'outsideCoverage',
    });
  });

  it('equals scoreRoute when both ends are covered', () => {
    const regions = [createRegionWithWeight(3)];

    expect(requireScored(scorePlannedRoute(TEN_KM_ROUTE, regions))).toEqual(
      scoreRoute(TEN_KM_ROUTE, regions),
    );
  });
});

describe('findSaferChoiceIndex', () => {
  const unscored = { score: scoreRoute(TEN_KM_ROUTE, []), durationS: 1 };

  function createCandidate(weight: number, durationS: number): RouteCandidate {
    const score = scoreRoute(TEN_KM_ROUTE, [createRegionWithWeight(weight)]);
    return { score, durationS };
  }

  it('selects the lowest score regardless of durationS', () => {
    const candidates = [createCandidate(5, 600), createCandidate(2, 900)];

    expect(findSaferChoiceIndex(candidates)).toBe(1);
  });

  it('breaks a tie of rounded scores by exposure', () => {
    const candidates = [createCandidate(20, 600), createCandidate(15, 900)];

    expect(findSaferChoiceIndex(candidates)).toBe(1);
  });

  it('breaks a tie of exposures by durationS', () => {
    const candidates = [createCandidate(2, 900), createCandidate(2, 600)];

    expect(findSaferChoiceIndex(candidates)).toBe(1);
  });

  it('never selects an unscored route', () => {
    expect(findSaferChoiceIndex([unscored, createCandidate(9, 600)])).toBe(1);
  });

  it('returns null when no route is scored', () => {
    expect(findSaferChoiceIndex([unscored])).toBeNull();
  });
});
