import {
  findMatchingHotspots,
  getBounds,
  getHotspotWeight,
  getTotalWeight,
  type Hotspot,
  type LatLon,
  MATCH_RADIUS_M,
  type ScoringRegion,
} from '@scoring';
import type { Crash } from '../crash-import/crash';
import { PointIndex } from '../geometry/point-index';
import { findFastestRoute } from '../road-graph/road-route';
import { PLAIN_SPEED_TYPE } from '../road-graph/valhalla/request-routes';
import type { ValhallaEngine } from '../road-graph/valhalla/valhalla-engine';
import { ALL_SPEED_TYPES, findCandidates } from '../routes/find-candidates';
import {
  findSaferRoute,
  type ScoredCandidate,
  selectRoutes,
} from '../routes/select-routes';

export interface RouteComparison {
  /** The first route that the server returns; a search on risk-adjusted speeds may find it. */
  fastest: ScoredCandidate;
  /** The fastest route of the `PLAIN_SPEED_TYPE` search. */
  plainFastest: ScoredCandidate;
  /** The lowest weight within the time limit among Valhalla's plain alternatives. */
  plain: ScoredCandidate;
  /** The lowest weight within the time limit among the routes of `selectRoutes`. */
  crashAware: ScoredCandidate;
}

export interface RouteTotals {
  trainingPeriodWeight: number;
  testPeriodWeight: number;
  durationS: number;
  distanceM: number;
  uncoveredM: number;
  maneuverCount: number;
}

/** Selects routes with `region.hotspots` only. Returns null when the fastest route is unscored. */
export async function compareRoutes(
  engine: ValhallaEngine,
  origin: LatLon,
  destination: LatLon,
  region: ScoringRegion,
): Promise<RouteComparison | null> {
  const loadRegions = async (): Promise<ScoringRegion[]> => [region];
  const [plainCandidates, allCandidates] = await Promise.all(
    [[PLAIN_SPEED_TYPE], ALL_SPEED_TYPES].map((speedTypes) =>
      findCandidates(engine, { origin, destination, speedTypes }, loadRegions),
    ),
  );
  const returnedRoutes = selectRoutes(allCandidates);
  const [fastest] = returnedRoutes;
  if (fastest?.score.status !== 'scored') return null;
  return {
    fastest,
    plainFastest: findFastestRoute(plainCandidates),
    plain: findSaferRoute(selectRoutes([fastest, ...plainCandidates]), fastest),
    crashAware: findSaferRoute(returnedRoutes, fastest),
  };
}

/** A crash of `testPeriodCrashes` counts when it lies within `MATCH_RADIUS_M` of the route. */
export function sumRoutes(
  routes: ScoredCandidate[],
  testPeriodCrashes: Crash[],
): RouteTotals {
  const crashIndex = new PointIndex(testPeriodCrashes.map(convertToHotspot));
  const sum = (getValue: (route: ScoredCandidate) => number): number =>
    routes.reduce((total, route) => total + getValue(route), 0);
  return {
    trainingPeriodWeight: sum(({ score }) =>
      score.status === 'scored' ? score.totalWeight : 0,
    ),
    testPeriodWeight: sum(({ points }) =>
      getTotalWeight(
        findMatchingHotspots(
          points,
          crashIndex.listNearBounds(getBounds(points), MATCH_RADIUS_M),
        ),
      ),
    ),
    durationS: sum(({ durationS }) => durationS),
    distanceM: sum(({ distanceM }) => distanceM),
    uncoveredM: sum(({ score }) => score.distanceM * (1 - score.coveredShare)),
    maneuverCount: sum(({ maneuvers }) => maneuvers.length),
  };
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
