import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getDistanceM, type Hotspot } from '@scoring';
import { TEST_ORIGIN } from '@scoring/testing/builders';
import { CLUSTER_RADIUS_M, clusterCrashes } from './cluster-crashes';
import { type Crash, SEVERITIES } from './crash';
import { createCrashes, getOffsetPoint } from './testing/crash-builders';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 100 };

const crashesArbitrary = fc.array(
  fc
    .tuple(fc.nat(200), fc.nat(200), fc.constantFrom(...SEVERITIES))
    .map(([eastM, northM, severity]): Crash => ({
      ...getOffsetPoint(eastM, northM),
      severity,
    })),
  { minLength: 1, maxLength: 200, size: 'max' },
);

function buildHotspots(crashes: Crash[]): Hotspot[] {
  return clusterCrashes(crashes, { regionCode: 'US-CA', periodYears: 5 });
}

/** Each item of `sites` is an `[eastM, crashCount]` pair on one east-west line. */
function listClusterSizes(...sites: [number, number][]): number[] {
  const crashes = sites.flatMap(([eastM, crashCount]) =>
    createCrashes(crashCount, getOffsetPoint(eastM, 0)),
  );
  return buildHotspots(crashes).map(({ slight }) => slight);
}

it('derives the crash counts and weight from the severities and periodYears', () => {
  const hotspots = buildHotspots([
    ...createCrashes(1, TEST_ORIGIN, 'fatal'),
    ...createCrashes(2, TEST_ORIGIN, 'serious'),
    ...createCrashes(4, TEST_ORIGIN, 'slight'),
  ]);

  expect(hotspots).toMatchObject([
    {
      ...TEST_ORIGIN,
      fatal: 1,
      serious: 2,
      slight: 4,
      periodYears: 5,
      weight: 4,
    },
  ]);
});

it('merges crashes 29 m apart', () => {
  expect(listClusterSizes([0, 1], [29, 1])).toEqual([2]);
});

it('separates crashes 31 m apart', () => {
  expect(listClusterSizes([0, 1], [31, 1])).toEqual([1, 1]);
});

it('clusters the densest position first', () => {
  expect(listClusterSizes([0, 1], [25, 1], [50, 9], [75, 2])).toEqual([12, 1]);
});

it('limits a cluster to 3 of 30 crashes spaced 20 m apart', () => {
  const sites = Array.from({ length: 30 }, (_, index): [number, number] => [
    20 * index,
    1,
  ]);

  expect(Math.max(...listClusterSizes(...sites))).toBe(3);
});

it('centers a hotspot on the junction when the densest position is at its edge', () => {
  const [junction] = buildHotspots([
    ...createCrashes(40, TEST_ORIGIN),
    ...createCrashes(1, getOffsetPoint(28, 0)),
    ...createCrashes(1, getOffsetPoint(56, 0)),
  ]);

  expect(getDistanceM(junction, TEST_ORIGIN)).toBeLessThan(3);
});

it('assigns every crash to exactly one hotspot', () => {
  fc.assert(
    fc.property(crashesArbitrary, (crashes) => {
      const hotspots = buildHotspots(crashes);

      for (const severity of SEVERITIES) {
        const expectedCount = crashes.filter(
          (crash) => crash.severity === severity,
        ).length;
        expect(
          hotspots.reduce((count, hotspot) => count + hotspot[severity], 0),
        ).toBe(expectedCount);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

it('creates a hotspot within CLUSTER_RADIUS_M of every crash', () => {
  fc.assert(
    fc.property(crashesArbitrary, (crashes) => {
      const hotspots = buildHotspots(crashes);

      const distancesM = crashes.map((crash) =>
        Math.min(...hotspots.map((hotspot) => getDistanceM(crash, hotspot))),
      );
      expect(Math.max(...distancesM)).toBeLessThan(CLUSTER_RADIUS_M + 0.1);
    }),
    PROPERTY_OPTIONS,
  );
});

it('assigns a unique id to every hotspot', () => {
  fc.assert(
    fc.property(crashesArbitrary, (crashes) => {
      const ids = buildHotspots(crashes).map(({ id }) => id);

      expect(new Set(ids).size).toBe(ids.length);
    }),
    PROPERTY_OPTIONS,
  );
});

it('returns the same hotspots for any order of the crashes', () => {
  fc.assert(
    fc.property(crashesArbitrary, (crashes) => {
      expect(buildHotspots(crashes.toReversed())).toEqual(
        buildHotspots(crashes),
      );
    }),
    PROPERTY_OPTIONS,
  );
});
