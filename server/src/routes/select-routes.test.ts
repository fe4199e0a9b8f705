import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { scorePlannedRoute } from '@scoring';
import {
  createHotspotNearRoute,
  createRegion,
  createStraightRoute,
} from '@scoring/testing/builders';
import type { Candidate } from './find-candidates';
import { findTaggedRoute, selectRoutes } from './select-routes';
import { createRouteEdge } from './testing/route-builders';

interface CandidateOptions {
  durationS: number;
  /** `weight` is null for an unscored route. */
  weight: number | null;
  /** `risk` is null for tiles without a risk table. */
  risk: number | null;
  lengthM?: number;
  coveredShare?: number;
  /** Candidates with equal `edgeId` overlap completely. */
  edgeId?: number;
}

function createCandidate(
  {
    durationS,
    weight,
    risk,
    lengthM = 5000,
    coveredShare = 1,
    edgeId,
  }: CandidateOptions,
  index: number,
): Candidate {
  const points = createStraightRoute({ lengthM });
  const hotspots = [createHotspotNearRoute(points, { weight: weight ?? 0 })];
  const regions = weight === null ? [] : [createRegion({ eRef: 10, hotspots })];
  return {
    points,
    distanceM: lengthM,
    durationS,
    legs: [],
    edges: [createRouteEdge({ id: edgeId ?? 100 + index, lengthM })],
    maneuvers: [],
    score: { ...scorePlannedRoute(points, regions), coveredShare },
    risk:
      risk === null
        ? null
        : { weightPerMillionVehicles: risk, countedShare: 0 },
  };
}

function selectDurations(optionsList: CandidateOptions[]): number[] {
  return selectRoutes(optionsList.map(createCandidate)).map(
    ({ durationS }) => durationS,
  );
}

describe('selectRoutes', () => {
  it('returns the fastest route and the two lowest-risk alternatives, ordered by durationS', () => {
    const durations = selectDurations([
      { durationS: 1100, weight: 10, risk: 1 },
      { durationS: 1010, weight: 35, risk: 3.5 },
      { durationS: 1000, weight: 40, risk: 4 },
      { durationS: 1050, weight: 20, risk: 2 },
    ]);

    expect(durations).toEqual([1000, 1050, 1100]);
  });

  it.each([
    [1150, [1000, 1150]],
    [1151, [1000]],
  ])(
    'for a lower-score route of %i s, returns %j',
    (durationS, expectedDurations) => {
      const durations = selectDurations([
        { durationS: 1000, weight: 40, risk: 4 },
        { durationS, weight: 10, risk: 1 },
      ]);

      expect(durations).toEqual(expectedDurations);
    },
  );

  it('returns the lowest-risk route although it overlaps the fastest', () => {
    const durations = selectDurations([
      { durationS: 1000, weight: 40, risk: 4, edgeId: 1 },
      { durationS: 1050, weight: 10, risk: 1, edgeId: 1 },
    ]);

    expect(durations).toEqual([1000, 1050]);
  });

  it('omits a third route that overlaps the second', () => {
    const durations = selectDurations([
      { durationS: 1000, weight: 40, risk: 4 },
      { durationS: 1050, weight: 10, risk: 1, edgeId: 1 },
      { durationS: 1060, weight: 20, risk: 2, edgeId: 1 },
    ]);

    expect(durations).toEqual([1000, 1050]);
  });

  it.each<[string, CandidateOptions]>([
    [
      'a higher totalWeight',
      { durationS: 1050, weight: 22, risk: 1, lengthM: 8000 },
    ],
    ['a higher risk', { durationS: 1050, weight: 10, risk: 3 }],
    ['a risk that is 1% lower', { durationS: 1050, weight: 10, risk: 1.98 }],
  ])('omits a route with the lowest score and %s', (_description, options) => {
    const durations = selectDurations([
      { durationS: 1000, weight: 20, risk: 2 },
      options,
    ]);

    expect(durations).toEqual([1000]);
  });

  it('returns a lower-risk alternative when the fastest route has the lowest score', () => {
    const durations = selectDurations([
      { durationS: 1000, weight: 20, risk: 2, edgeId: 1 },
      { durationS: 1050, weight: 30, risk: 1, edgeId: 1 },
    ]);

    expect(durations).toEqual([1000, 1050]);
  });

  it.each([
    [5, [1000]],
    [0.5, [1000, 1100]],
  ])(
    'for a scored route of risk %d against an unscored route of risk 1, returns %j',
    (risk, expectedDurations) => {
      const durations = selectDurations([
        { durationS: 1000, weight: null, risk: 1 },
        { durationS: 1100, weight: 40, risk },
      ]);

      expect(durations).toEqual(expectedDurations);
    },
  );

  it('ranks by totalWeight when the candidates have no risk', () => {
    const durations = selectDurations([
      { durationS: 1000, weight: 40, risk: null, edgeId: 1 },
      { durationS: 1020, weight: 30, risk: null, edgeId: 1 },
      { durationS: 1100, weight: 10, risk: null, edgeId: 1 },
    ]);

    expect(durations).toEqual([1000, 1100]);
  });

  it('omits a scored route when the fastest route is unscored and has no risk', () => {
    const durations = selectDurations([
      { durationS: 1000, weight: null, risk: null },
      { durationS: 1100, weight: 40, risk: null },
    ]);

    expect(durations).toEqual([1000]);
  });

  it.each([
    [0.85, null, [1000]],
    [0.97, null, [1000, 1100]],
    [0.85, 1, [1000, 1100]],
  ])(
    'for a lower-score route with coveredShare %d and risk %s, returns %j',
    (coveredShare, risk, expectedDurations) => {
      const durations = selectDurations([
        { durationS: 1000, weight: 40, risk: risk && 4 },
        { durationS: 1100, weight: 30, risk, coveredShare },
      ]);

      expect(durations).toEqual(expectedDurations);
    },
  );

  it('returns the fastest distinct routes outside coverage', () => {
    const durations = selectDurations(
      [1200, 1000, 1100, 1050].map((durationS) => ({
        durationS,
        weight: null,
        risk: null,
      })),
    );

    expect(durations).toEqual([1000, 1050, 1100]);
  });
});

describe('selectRoutes properties', () => {
  const candidateLists = fc
    .array(
      fc.record({
        durationS: fc.integer({ min: 1000, max: 1300 }),
        weight: fc.option(fc.integer({ min: 1, max: 50 })),
        risk: fc.integer({ min: 1, max: 50 }),
        lengthM: fc.constantFrom(4000, 5000, 7000),
        edgeId: fc.nat(6),
      }),
      { minLength: 1, maxLength: 9 },
    )
    .map((optionsList) => optionsList.map(createCandidate));
  const runOptions = { seed: 1, numRuns: 500 };

  it('returns at most 3 distinct routes, with the minimum durationS first', () => {
    fc.assert(
      fc.property(candidateLists, (candidates) => {
        const routes = selectRoutes(candidates);

        expect(new Set(routes).size).toBe(routes.length);
        expect(routes.length).toBeLessThanOrEqual(3);
        expect(routes[0].durationS).toBe(
          Math.min(...candidates.map(({ durationS }) => durationS)),
        );
      }),
      runOptions,
    );
  });

  it('tags only an alternative that satisfies the risk, durationS and totalWeight limits', () => {
    const getRisk = ({ risk }: Candidate): number =>
      risk?.weightPerMillionVehicles ?? NaN;
    const getWeight = ({ score }: Candidate): number =>
      score.status === 'scored' ? score.totalWeight : Infinity;

    fc.assert(
      fc.property(candidateLists, (candidates) => {
        const routes = selectRoutes(candidates);
        const tagged = findTaggedRoute(routes);

        if (!tagged || tagged === routes[0]) return fc.pre(false);
        const quickerRoutes = routes.slice(0, routes.indexOf(tagged));
        expect(getRisk(tagged)).toBe(Math.min(...routes.map(getRisk)));
        expect(tagged.durationS).toBeLessThanOrEqual(
          1.15 * routes[0].durationS,
        );
        expect(getWeight(tagged)).toBeLessThanOrEqual(
          Math.min(...quickerRoutes.map(getWeight)),
        );
      }),
      runOptions,
    );
  });
});
