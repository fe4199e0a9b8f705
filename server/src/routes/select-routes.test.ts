import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { scorePlannedRoute } from '@scoring';
import {
  createHotspotNearRoute,
  createRegion,
  createStraightRoute,
  requireScored,
} from '@scoring/testing/builders';
import type { Maneuver } from '../road-graph/road-route';
import { type ScoredCandidate, selectRoutes } from './select-routes';

const TURN: Maneuver = {
  type: 'left',
  instruction: '',
  roadName: null,
  distanceM: 0,
  shapeIndex: 0,
};

interface CandidateOptions {
  durationS: number;
  /** Null for an unscored route. */
  weight: number | null;
  lengthM?: number;
  maneuverCount?: number;

  /** Candidates with equal `bearingDeg` have the same geometry. */
  bearingDeg?: number;
}

function createCandidates(optionsList: CandidateOptions[]): ScoredCandidate[] {
  return optionsList.map(
    (
      { durationS, weight, lengthM = 5000, maneuverCount = 0, bearingDeg },
      index,
    ) => {
      const points = createStraightRoute({
        lengthM,
        bearingDeg: bearingDeg ?? 10 * index,
      });
      const regions =
        weight === null
          ? []
          : [
              createRegion({
                eRef: 10,
                hotspots: [createHotspotNearRoute(points, { weight })],
              }),
            ];
      return {
        polyline: '',
        points,
        distanceM: lengthM,
        durationS,
        maneuvers: Array.from({ length: maneuverCount }, () => TURN),
        score: scorePlannedRoute(points, regions),
      };
    },
  );
}

function selectDurations(optionsList: CandidateOptions[]): number[] {
  return selectRoutes(createCandidates(optionsList)).map(
    ({ durationS }) => durationS,
  );
}

describe('selectRoutes', () => {
  it('returns the fastest route and the two lowest-weight alternatives, ordered by durationS', () => {
    const durations = selectDurations([
      { durationS: 1100, weight: 10 },
      { durationS: 1010, weight: 35 },
      { durationS: 1000, weight: 40 },
      { durationS: 1050, weight: 20 },
    ]);

    expect(durations).toEqual([1000, 1050, 1100]);
  });

  it.each([
    [1150, [1000, 1150]],
    [1151, [1000]],
  ])(
    'allows the safer route 15%% extra time even on the same road: %i s',
    (durationS, expectedDurations) => {
      const durations = selectDurations([
        { durationS: 1000, weight: 40, bearingDeg: 0 },
        { durationS, weight: 10, bearingDeg: 0 },
      ]);

      expect(durations).toEqual(expectedDurations);
    },
  );

  it('omits a third route that overlaps the second', () => {
    const durations = selectDurations([
      { durationS: 1000, weight: 40 },
      { durationS: 1050, weight: 10, bearingDeg: 90 },
      { durationS: 1060, weight: 20, bearingDeg: 90 },
    ]);

    expect(durations).toEqual([1000, 1050]);
  });

  it('omits a route with a lower score and a higher totalWeight', () => {
    const durations = selectDurations([
      { durationS: 1000, weight: 20, lengthM: 5000 },
      { durationS: 1050, weight: 22, lengthM: 8000 },
    ]);

    expect(durations).toEqual([1000]);
  });

  it('omits a route with over 1.75 times the maneuvers of the fastest', () => {
    const durations = selectDurations([
      { durationS: 1000, weight: 40, maneuverCount: 12 },
      { durationS: 1050, weight: 10, maneuverCount: 22 },
      { durationS: 1100, weight: 20, maneuverCount: 21 },
    ]);

    expect(durations).toEqual([1000, 1100]);
  });

  it('prefers scored alternatives to unscored ones', () => {
    const durations = selectDurations([
      { durationS: 1000, weight: null },
      { durationS: 1010, weight: null },
      { durationS: 1100, weight: 40 },
      { durationS: 1200, weight: 50 },
    ]);

    expect(durations).toEqual([1000, 1100, 1200]);
  });

  it.each([
    [1500, [1000, 1500]],
    [1501, [1000]],
  ])(
    'allows the only scored route 50%% extra time: %i s',
    (durationS, expectedDurations) => {
      const durations = selectDurations([
        { durationS: 1000, weight: null },
        { durationS, weight: 10 },
      ]);

      expect(durations).toEqual(expectedDurations);
    },
  );

  it('returns the fastest distinct routes outside coverage', () => {
    expect(
      selectDurations(
        [1200, 1000, 1100, 1050].map((durationS) => ({
          durationS,
          weight: null,
        })),
      ),
    ).toEqual([1000, 1050, 1100]);
  });

  it('always includes the fastest time and the lowest weight within 15% extra time', () => {
    const options = fc.record({
      durationS: fc.integer({ min: 1000, max: 1400 }),
      weight: fc.integer({ min: 1, max: 50 }),
    });

    fc.assert(
      fc.property(
        fc.array(options, { minLength: 1, maxLength: 9 }),
        (optionsList) => {
          const fastestS = Math.min(
            ...optionsList.map(({ durationS }) => durationS),
          );
          const eligibleWeights = optionsList
            .filter(({ durationS }) => durationS <= 1.15 * fastestS)
            .map(({ weight }) => weight);

          const routes = selectRoutes(createCandidates(optionsList));

          expect(routes.length).toBeLessThanOrEqual(3);
          expect(routes[0].durationS).toBe(fastestS);
          expect(
            routes.map(({ score }) => requireScored(score).totalWeight),
          ).toContain(Math.min(...eligibleWeights));
        },
      ),
      { seed: 1 },
    );
  });
});
