import fc from 'fast-check';

import {
  findMatchingHotspots,
  getCellId,
  getCoveredLengthM,
  getDestinationPoint,
  getPointAtOffset,
  interpolatePoint,
  isPointCovered,
  listCellIdsAlong,
  measurePath,
  scoreRoute,
  type CoveragePolygon,
  type Hotspot,
  type LatLon,
} from '.';
import {
  createBoxPolygon,
  createHotspot,
  createRegion,
  createRoute,
  createStraightRoute,
  requireScored,
  TEST_ORIGIN,
} from './testing/builders';
import {
  countReferencePasses,
  getReferenceDistanceM,
  getReferenceLengthM,
} from './testing/geodesicReference';
import { findRiskStretches } from './windows';

const PARAMETERS = { seed: 20260115, numRuns: 100 };
const KEY_WEST = { lat: 24.55, lon: -81.8 };
const SHETLAND = { lat: 60.8, lon: -0.85 };
const GREENWICH = { lat: 51.48, lon: 0 };

/**
 * Hotspots within `BOUNDARY_TOLERANCE_M` of the match radius are excluded, because rounding
 * determines their result.
 */
const BOUNDARY_TOLERANCE_M = 0.001;

const bearings = fc.integer({ min: 0, max: 359 });
const origins = fc.oneof(
  fc.constantFrom(KEY_WEST, SHETLAND, GREENWICH),
  fc.record({
    lat: fc.integer({ min: 24_550, max: 60_800 }).map((lat) => lat / 1000),
    lon: fc.integer({ min: -124_500, max: 1800 }).map((lon) => lon / 1000),
  }),
);
const legLengthsM = fc.oneof(
  { weight: 2, arbitrary: fc.constant(0) },
  { weight: 8, arbitrary: fc.integer({ min: 1, max: 400 }) },
  { weight: 1, arbitrary: fc.integer({ min: 5000, max: 80_000 }) },
);

/**
 * `routes` generates routes with repeated points and long segments, some closed into a loop and
 * driven twice.
 */
const routes = fc
  .tuple(
    origins,
    fc.array(fc.tuple(bearings, legLengthsM), { maxLength: 12 }),
    fc.boolean(),
  )
  .map(([origin, legs, isLoop]) => {
    const route = createRoute([[30, 600], ...legs], origin);
    return isLoop ? [...route, ...route] : route;
  });

/**
 * `scenarios` generates hotspots up to 45 m from a point of the route, many of them within
 * centimeters of 30 m.
 */
const scenarios = routes.chain((route) => {
  const hotspot = fc
    .record({
      index: fc.nat(route.length - 2),
      permille: fc.nat(1000),
      bearingDeg: bearings,
      distanceCm: fc.oneof(fc.nat(4500), fc.integer({ min: 2990, max: 3100 })),
      slight: fc.integer({ min: 1, max: 40 }),
    })
    .map(({ index, permille, bearingDeg, distanceCm, slight }) => {
      const [start, end] = route.slice(index);
      const anchor = interpolatePoint(start, end, permille / 1000);
      const point = getDestinationPoint(anchor, bearingDeg, distanceCm / 100);
      return createHotspot({ ...point, slight });
    });
  return fc
    .array(hotspot, { minLength: 20, maxLength: 40 })
    .map((hotspots) => ({
      route,
      hotspots: hotspots.filter((item) =>
        route
          .slice(1)
          .every(
            (end, index) =>
              Math.abs(getReferenceDistanceM(item, [route[index], end]) - 30) >
              BOUNDARY_TOLERANCE_M,
          ),
      ),
    }));
});

/** Returns each of `hotspots` once for every pass of `route`. */
function listReferenceMatches(route: LatLon[], hotspots: Hotspot[]): Hotspot[] {
  return hotspots.flatMap((item) =>
    Array(countReferencePasses(item, route)).fill(item),
  );
}

function scoreWorldwide(route: LatLon[], hotspots: Hotspot[]) {
  const coveragePolygon = createBoxPolygon({
    south: 0,
    west: -170,
    north: 80,
    east: 60,
  });
  const region = createRegion({ eRef: 25, coveragePolygon, hotspots });
  return requireScored(scoreRoute(route, [region]));
}

function assertForScenarios(
  verify: (route: LatLon[], hotspots: Hotspot[]) => void,
): void {
  fc.assert(
    fc.property(scenarios, ({ route, hotspots }) => verify(route, hotspots)),
    PARAMETERS,
  );
}

describe('at latitudes from 24.55 to 60.8', () => {
  it('returns exactly the passes of the geodesic reference', () => {
    assertForScenarios((route, hotspots) => {
      const passes = findMatchingHotspots(route, hotspots);

      expect(passes.map(({ hotspot }) => hotspot.id).sort()).toEqual(
        listReferenceMatches(route, hotspots)
          .map(({ id }) => id)
          .sort(),
      );
    });
  });

  it('returns the exposure of the geodesic reference', () => {
    assertForScenarios((route, hotspots) => {
      const expectedWeight = listReferenceMatches(route, hotspots).reduce(
        (sum, { weight }) => sum + weight,
        0,
      );

      expect(scoreWorldwide(route, hotspots).exposure).toBeCloseTo(
        expectedWeight / (getReferenceLengthM(route) / 1000),
        6,
      );
    });
  });

  it('returns the same exposure in both directions', () => {
    assertForScenarios((route, hotspots) => {
      const reversed = [...route].reverse();

      expect(scoreWorldwide(reversed, hotspots).exposure).toBeCloseTo(
        scoreWorldwide(route, hotspots).exposure,
        6,
      );
    });
  });

  it('lists the storage cell of every matching hotspot', () => {
    assertForScenarios((route, hotspots) => {
      const cellIds = new Set(listCellIdsAlong(route));

      const unlisted = listReferenceMatches(route, hotspots).filter(
        (hotspot) => !cellIds.has(getCellId(hotspot)),
      );

      expect(unlisted).toEqual([]);
    });
  });
});

describe('covered length', () => {
  function createStar(radiiM: number[]): number[][] {
    return radiiM.map((radiusM, index) => {
      const bearingDeg = (360 * index) / radiiM.length;
      const point = getDestinationPoint(TEST_ORIGIN, bearingDeg, radiusM);
      return [point.lon, point.lat];
    });
  }

  function createStars(min: number, max: number) {
    return fc
      .array(fc.integer({ min, max }), { minLength: 5, maxLength: 40 })
      .map(createStar);
  }

  it('equals the count of covered points sampled every meter', () => {
    const property = fc.property(
      createStars(400, 1200),
      createStars(20, 300),
      bearings,
      (shell, hole, bearingDeg) => {
        const polygon: CoveragePolygon = {
          type: 'MultiPolygon',
          coordinates: [[shell, hole]],
        };
        const origin = getDestinationPoint(TEST_ORIGIN, bearingDeg + 170, 900);
        const path = measurePath(
          createStraightRoute({ origin, bearingDeg, lengthM: 2000 }),
        );
        const coveredSamples = [...Array(2000).keys()].filter((offsetM) =>
          isPointCovered(getPointAtOffset(path, offsetM + 0.5), polygon),
        );

        const errorM = getCoveredLengthM(path, polygon) - coveredSamples.length;

        expect(Math.abs(errorM)).toBeLessThan(5);
      },
    );
    fc.assert(property, { ...PARAMETERS, numRuns: 25 });
  });
});

describe('high-risk stretches', () => {
  it('have the count of the merged windows of a brute-force search at 1 m steps', () => {
    const lengthM = 10_000;
    const passLists = fc.array(
      fc.record({
        offsetM: fc.nat(lengthM),
        relativeWeight: fc.nat(9).map((eighths) => eighths / 8),
      }),
      { maxLength: 14 },
    );
    const property = fc.property(passLists, (items) => {
      const passes = items
        .sort((a, b) => a.offsetM - b.offsetM)
        .map((item) => ({ ...item, hotspot: createHotspot() }));
      const exceedingStartsM = [...Array(lengthM - 999).keys()].filter(
        (startM) =>
          passes
            .filter(({ offsetM }) => Math.abs(offsetM - startM - 500) <= 500)
            .reduce((sum, pass) => sum + pass.relativeWeight, 0) > 1,
      );
      const expectedCount = exceedingStartsM.filter(
        (startM, index) =>
          index === 0 || startM - exceedingStartsM[index - 1] > 1000,
      ).length;

      expect(findRiskStretches(passes, lengthM)).toHaveLength(expectedCount);
    });
    fc.assert(property, PARAMETERS);
  });
});
