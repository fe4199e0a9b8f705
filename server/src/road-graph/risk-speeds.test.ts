import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getPathLengthM, type LatLon, slicePath } from '@scoring';
import {
  createHotspot,
  createHotspotNearRoute,
  createRegion,
  createStraightRoute,
} from '@scoring/testing/builders';
import { getEdgeRisk, getRiskSpeeds, listRiskPoints } from './risk-speeds';
import type { GraphEdge } from './valhalla/read-graph-edges';

const ROAD = createStraightRoute({ lengthM: 1000 });

function createEdge(points: LatLon[] = ROAD): GraphEdge {
  return {
    points,
    lengthM: getPathLengthM(points),
    directions: [{ id: 1, speedKph: 60 }],
  };
}

describe('listRiskPoints', () => {
  it('distributes totalWeight / eRef in proportion to crash counts', () => {
    const hotspots = [
      createHotspot({ fatal: 1, slight: 0, periodYears: 1 }),
      createHotspot({ slight: 2, periodYears: 1 }),
    ];

    const risks = listRiskPoints(createRegion({ eRef: 2, hotspots })).map(
      ({ risk }) => risk,
    );

    expect(risks).toEqual([2, 4]);
  });
});

describe('getEdgeRisk', () => {
  it('sums to the risk of one pass for any division of the road into edges', () => {
    const cuts = fc.uniqueArray(fc.integer({ min: 440, max: 560 }), {
      maxLength: 6,
    });

    fc.assert(
      fc.property(cuts, fc.integer({ min: 1, max: 29 }), (cutsM, offsetM) => {
        const riskPoint = {
          ...createHotspotNearRoute(ROAD, { alongM: 500.5, offsetM }),
          risk: 1,
        };
        const endsM = [0, ...cutsM.toSorted((a, b) => a - b), 1000];
        const edges = endsM
          .slice(1)
          .map((endM, index) =>
            createEdge(slicePath(ROAD, endsM[index], endM)),
          );

        expect(
          edges.reduce((sum, edge) => sum + getEdgeRisk(edge, riskPoint), 0),
        ).toBe(1);
      }),
      { seed: 1 },
    );
  });

  it('ignores a hotspot 31 m from the edge', () => {
    const riskPoint = {
      ...createHotspotNearRoute(ROAD, { offsetM: 31 }),
      risk: 1,
    };

    expect(getEdgeRisk(createEdge(), riskPoint)).toBe(0);
  });
});

describe('getRiskSpeeds', () => {
  it('keeps the speed of a covered edge without risk', () => {
    expect(getRiskSpeeds(createEdge(), 0, [createRegion()])).toEqual([
      { edgeId: 1, freeflowKph: 60, constrainedKph: 60 },
    ]);
  });

  it('adds 180 s and 380 s for one unit of risk to an edge of 60 s', () => {
    expect(getRiskSpeeds(createEdge(), 1, [createRegion()])).toMatchObject([
      { freeflowKph: 15, constrainedKph: 8 },
    ]);
  });

  it('assigns a risk of 0.5 to an uncovered 1 km edge', () => {
    expect(getRiskSpeeds(createEdge(), 0, [])).toEqual(
      getRiskSpeeds(createEdge(), 0.5, [createRegion()]),
    );
  });

  it('clamps the speed to 1 km/h, because Valhalla reads 0 as unset', () => {
    expect(getRiskSpeeds(createEdge(), 1000, [createRegion()])).toMatchObject([
      { freeflowKph: 1, constrainedKph: 1 },
    ]);
  });
});
