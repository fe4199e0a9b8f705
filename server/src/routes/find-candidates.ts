import {
  type LatLon,
  scorePlannedRoute,
  type ScoringRegion,
} from '../../../scoring';
import {
  PLAIN_SEARCH,
  requestRoutes,
  type RouteSearch,
} from '../road-graph/valhalla/request-routes';
import type { ValhallaEngine } from '../road-graph/valhalla/valhalla-engine';
import type { ScoredCandidate } from './select-routes';

export const SEARCHES: RouteSearch[] = [
  PLAIN_SEARCH,
  { speedType: 'freeflow', alternateCount: 2 },
  { speedType: 'constrained', alternateCount: 2 },
];

interface CandidateQuery {
  origin: LatLon;
  destination: LatLon;
  searches: RouteSearch[];
}

/** Runs the searches at once, and scores each distinct route as the phone will. */
export async function findCandidates(
  engine: ValhallaEngine,
  { origin, destination, searches }: CandidateQuery,
  loadRegionsAlong: (points: LatLon[]) => Promise<ScoringRegion[]>,
): Promise<ScoredCandidate[]> {
  const results = await Promise.all(
    searches.map((search) =>
      requestRoutes(engine, origin, destination, search),
    ),
  );
  const routes = [
    ...new Map(results.flat().map((route) => [route.polyline, route])).values(),
  ];
  return Promise.all(
    routes.map(async (route) => ({
      ...route,
      score: scorePlannedRoute(
        route.points,
        await loadRegionsAlong(route.points),
      ),
    })),
  );
}
