import { type LatLon, scorePlannedRoute, type ScoringRegion } from '@scoring';
import {
  PLAIN_SPEED_TYPE,
  requestRoutes,
  type SpeedType,
} from '../road-graph/valhalla/request-routes';
import type { ValhallaEngine } from '../road-graph/valhalla/valhalla-engine';
import type { ScoredCandidate } from './select-routes';

export const ALL_SPEED_TYPES: SpeedType[] = [
  PLAIN_SPEED_TYPE,
  'freeflow',
  'constrained',
];

interface CandidateQuery {
  origin: LatLon;
  destination: LatLon;
  speedTypes: SpeedType[];
}

/** Runs one search for each of `speedTypes` concurrently, and applies `scorePlannedRoute` to each distinct route. */
export async function findCandidates(
  engine: ValhallaEngine,
  { origin, destination, speedTypes }: CandidateQuery,
  loadRegionsAlong: (paths: LatLon[][]) => Promise<ScoringRegion[]>,
): Promise<ScoredCandidate[]> {
  const results = await Promise.all(
    speedTypes.map((speedType) =>
      requestRoutes(engine, origin, destination, speedType),
    ),
  );
  const routes = [
    ...new Map(results.flat().map((route) => [route.polyline, route])).values(),
  ];
  const regions = await loadRegionsAlong(routes.map(({ points }) => points));
  return routes.map((route) => ({
    ...route,
    score: scorePlannedRoute(route.points, regions),
  }));
}
