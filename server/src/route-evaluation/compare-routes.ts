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
import { findFastest } from '../road-graph/road-route';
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
  /** The fastest of Valhalla's plain routes, which is what a planner without crash data shows. */
  plainFastest: ScoredCandidate;
  /** The lowest weight within the time limit among Valhalla's plain alternatives. */
  plain: ScoredCandidate;
  /** The same among the routes that the server returns. */
  crashAware: ScoredCandidate;
}

export interface RouteTotals {
  earlierWeight: number;
  laterWeight: number;
  durationS: number;
  distanceM: number;
  uncoveredM: number;
  maneuverCount: number;
}

/** Chooses on the region's hotspots alone; null when the fastest route is unscored. */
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
    plainFastest: findFastest(plainCandidates),
    plain: findSaferRoute(selectRoutes([fastest, ...plainCandidates]), fastest),
    crashAware: findSaferRoute(returnedRoutes, fastest),
  };
}

/** A later crash counts when it lies within the match radius of the route, as a hotspot would. */
export function sumRoutes(
  routes: ScoredCandidate[],
  laterCrashes: Crash[],
): RouteTotals {
  const crashIndex = new PointIndex(laterCrashes.map(convertToHotspot));
  const sum = (getValue: (route: ScoredCandidate) => number): number =>
    routes.reduce((total, route) => total + getValue(route), 0);
  return {
    earlierWeight: sum(({ score }) =>
      score.status === 'scored' ? score.totalWeight : 0,
    ),
    laterWeight: sum(({ points }) =>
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
