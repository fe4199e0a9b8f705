import type { CountryCode } from '@rules/regions';
import {
  findMatchingHotspots,
  getBounds,
  getHotspotWeight,
  getTotalWeight,
  type Hotspot,
  MATCH_RADIUS_M,
} from '@scoring';
import type { Crash } from '../crash-import/crash';
import { PointIndex } from '../geometry/point-index';
import {
  distributeSiteRisks,
  getMillionVehiclesPerYear,
} from '../road-graph/risk/risk-model';
import { type RegionSource, scanRegion } from '../road-graph/risk/scan-region';
import { isMinorClass, type ManeuverType } from '../road-graph/road-route';
import type { Candidate } from '../routes/find-candidates';

const CROSS_TRAFFIC_TURN_TYPES: Record<CountryCode, ManeuverType[]> = {
  US: ['left', 'sharpLeft', 'uTurn'],
  GB: ['right', 'sharpRight', 'uTurn'],
};

export interface RouteMetrics {
  trainingPeriodWeight: number;
  /**
   * `testPeriodWeight` is the weight of the test period's crashes within `MATCH_RADIUS_M` of the
   * route.
   */
  testPeriodWeight: number;
  /**
   * `testPeriodWeightPerVehicle` sums the weight of each crash in `testPeriodWeight` divided by the
   * flow that enters its site, without shrinkage.
   */
  testPeriodWeightPerVehicle: number;
  durationS: number;
  distanceM: number;
  uncoveredM: number;
  minorStreetM: number;
  maneuverCount: number;
  crossTrafficTurnCount: number;
}

export type RouteMeter = (route: Candidate) => RouteMetrics;

export async function createRouteMeter(
  source: RegionSource,
  testPeriodCrashes: Crash[],
  countryCode: CountryCode,
): Promise<RouteMeter> {
  const hotspots = testPeriodCrashes.map(convertToHotspot);
  const crashIndex = new PointIndex(hotspots);
  const { sites } = await scanRegion({
    ...source,
    region: { ...source.region, hotspots },
  });
  const edgeRisks = distributeSiteRisks(
    sites,
    ({ hotspot, enteringVehiclesPerDay }) =>
      hotspot.weight / getMillionVehiclesPerYear(enteringVehiclesPerDay),
  );
  return ({ points, edges, maneuvers, score, durationS, distanceM }) => ({
    trainingPeriodWeight: score.status === 'scored' ? score.totalWeight : 0,
    testPeriodWeight: getTotalWeight(
      findMatchingHotspots(
        points,
        crashIndex.listNearBounds(getBounds(points), MATCH_RADIUS_M),
      ),
    ),
    testPeriodWeightPerVehicle: edges.reduce(
      (sum, edge) => sum + (edgeRisks.get(edge.id) ?? 0) * edge.traversedShare,
      0,
    ),
    durationS,
    distanceM,
    uncoveredM: score.distanceM * (1 - score.coveredShare),
    minorStreetM: edges
      .filter(({ roadClass, isRamp }) => isMinorClass(roadClass) && !isRamp)
      .reduce((sum, { lengthM }) => sum + lengthM, 0),
    maneuverCount: maneuvers.length,
    crossTrafficTurnCount: maneuvers.filter(({ type }) =>
      CROSS_TRAFFIC_TURN_TYPES[countryCode].includes(type),
    ).length,
  });
}

function convertToHotspot(
  { lat, lon, severity }: Crash,
  index: number,
): Hotspot {
  const counts = {
    fatal: 0,
    serious: 0,
    slight: 0,
    [severity]: 1,
    periodYears: 1,
  };
  return {
    id: String(index),
    regionCode: '',
    lat,
    lon,
    ...counts,
    weight: getHotspotWeight(counts),
    roadNames: [],
  };
}
