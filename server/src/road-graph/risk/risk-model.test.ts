import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  getDestinationPoint,
  getPathLengthM,
  type Hotspot,
  type LatLon,
  slicePath,
} from '@scoring';
import {
  createHotspot,
  createHotspotNearRoute,
  createStraightRoute,
} from '@scoring/testing/builders';
import { type FlowEdge, listCrashSites } from './crash-sites';
import { createClassValues } from './flow-classes';
import { RiskModel } from './risk-model';

const ROAD = createStraightRoute({ lengthM: 1000, bearingDeg: 90 });

function shiftNorth(points: LatLon[], distanceM: number): LatLon[] {
  return points.map((point) => getDestinationPoint(point, 0, distanceM));
}

/** The edge's two directions have the ids `id` and `-id`. */
function createEdge(
  id: number,
  points: LatLon[],
  overrides: Partial<FlowEdge> = {},
): FlowEdge {
  return {
    directions: [id, -id].map((edgeId) => ({ id: edgeId, speedKph: 50 })),
    wayId: id,
    roadClass: 'primary',
    flowClass: 'primary',
    isRamp: false,
    lengthM: getPathLengthM(points),
    points,
    vehiclesPerDay: 10_000,
    isCounted: false,
    isCovered: true,
    ...overrides,
  };
}

function createCrashes({ points }: FlowEdge, slight: number): Hotspot {
  const { lat, lon } = createHotspotNearRoute(points, { alongM: 500 });
  return createHotspot({
    lat,
    lon,
    slight,
    periodYears: 5,
    weight: slight / 5,
  });
}

function createModel(edges: FlowEdge[], hotspots: Hotspot[]): RiskModel {
  return new RiskModel({
    sites: listCrashSites(hotspots, edges),
    vehicleKmPerDay: createClassValues((flowClass) =>
      edges
        .filter((edge) => edge.isCovered && edge.flowClass === flowClass)
        .reduce(
          (sum, edge) => sum + (edge.vehiclesPerDay * edge.lengthM) / 1000,
          0,
        ),
    ),
  });
}

describe('listCrashSites', () => {
  it('returns one pass and the flow of the road for any division of the road into edges', () => {
    const cuts = fc.uniqueArray(fc.integer({ min: 440, max: 560 }), {
      maxLength: 6,
    });

    fc.assert(
      fc.property(cuts, fc.integer({ min: 1, max: 29 }), (cutsM, offsetM) => {
        const hotspot = createHotspotNearRoute(ROAD, {
          alongM: 500.5,
          offsetM,
        });
        const endsM = [0, ...cutsM.toSorted((a, b) => a - b), 1000];
        const edges = endsM
          .slice(1)
          .map((endM, index) =>
            createEdge(index + 1, slicePath(ROAD, endsM[index], endM)),
          );

        const [site] = listCrashSites([hotspot], edges);

        const forwardCrossings = site.crossings.filter(
          ({ edgeId }) => edgeId > 0,
        );
        expect(
          forwardCrossings.reduce((sum, { passShare }) => sum + passShare, 0),
        ).toBe(1);
        expect(site.enteringVehiclesPerDay).toBe(10_000);
      }),
      { seed: 1 },
    );
  });

  it('returns no site for a hotspot 31 m from the edge', () => {
    const hotspot = createHotspotNearRoute(ROAD, { offsetM: 31 });

    expect(listCrashSites([hotspot], [createEdge(1, ROAD)])).toEqual([]);
  });

  it.each<[string, number, Partial<FlowEdge>]>([
    ['a street', 15_000, {}],
    ['a motorway', 10_000, { flowClass: 'motorway' }],
    ['an uncovered ramp', 10_000, { flowClass: 'ramp', isCovered: false }],
  ])(
    'with %s of 5,000 vehicles 20 m away, sets enteringVehiclesPerDay to %i',
    (_description, expectedFlow, overrides) => {
      const street = createEdge(1, ROAD);
      const otherRoad = createEdge(2, shiftNorth(ROAD, 20), {
        vehiclesPerDay: 5000,
        ...overrides,
      });

      const [site] = listCrashSites(
        [createCrashes(street, 1)],
        [street, otherRoad],
      );

      expect(site.enteringVehiclesPerDay).toBe(expectedFlow);
    },
  );
});

describe('RiskModel', () => {
  it('estimates the observed weight per vehicle when every site has the same count', () => {
    const road = createEdge(1, ROAD);
    const hotspots = Array.from({ length: 16 }, (_, index) => {
      const { lat, lon } = createHotspotNearRoute(ROAD, {
        alongM: 35 + 62 * index,
      });
      return createHotspot({ lat, lon, slight: 10, periodYears: 5, weight: 2 });
    });

    const risk = createModel([road], hotspots).getEdgeRisk(road, 1);

    expect(risk / (32 / 3.65)).toBeCloseTo(1, 1);
  });

  it('assigns less risk to a road with twice the crashes and ten times the flow', () => {
    const busyRoad = createEdge(1, ROAD, { vehiclesPerDay: 40_000 });
    const quietRoad = createEdge(2, shiftNorth(ROAD, 500), {
      vehiclesPerDay: 4000,
    });

    const model = createModel(
      [busyRoad, quietRoad],
      [createCrashes(busyRoad, 40), createCrashes(quietRoad, 20)],
    );

    expect(model.getEdgeRisk(busyRoad, 1)).toBeLessThan(
      model.getEdgeRisk(quietRoad, 2),
    );
  });

  it('assigns a covered road without crashes a positive risk below its class rate', () => {
    const road = createEdge(1, ROAD);
    const emptyRoad = createEdge(2, shiftNorth(ROAD, 500));

    const model = createModel([road, emptyRoad], [createCrashes(road, 40)]);

    expect(model.getEdgeRisk(emptyRoad, 2)).toBeGreaterThan(0);
    expect(model.getEdgeRisk(emptyRoad, 2)).toBeLessThan(
      model.rates.byClass.primary,
    );
  });

  it('derives the rate of an uncovered motorway from the covered class by REFERENCE_RATES', () => {
    const road = createEdge(1, ROAD);
    const motorway = createEdge(2, shiftNorth(ROAD, 500), {
      flowClass: 'motorway',
      isCovered: false,
    });
    const weightPerMillionVehicleKm = 8 / 3.65;

    const model = createModel([road, motorway], [createCrashes(road, 40)]);

    expect(model.getEdgeRisk(motorway, 2)).toBeCloseTo(
      (weightPerMillionVehicleKm * 0.08) / 1.4,
      3,
    );
  });
});
