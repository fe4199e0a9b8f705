import {
  type LatLon,
  scorePlannedRoute,
  type ScoringRegion,
} from '../../../scoring';
import type { RoadRoute } from '../road-graph/road-route';
import {
  PLAIN_SEARCH,
  requestRoutes,
  type RouteSearch,
} from '../road-graph/valhalla/request-routes';
import type { ValhallaEngine } from '../road-graph/valhalla/valhalla-engine';
import { type ScoredCandidate, selectRoutes } from './select-routes';

export const SEARCHES: RouteSearch[] = [
  PLAIN_SEARCH,
  { speedType: 'freeflow', alternateCount: 2 },
  { speedType: 'constrained', alternateCount: 2 },
];

type RegionLoader = (points: LatLon[]) => Promise<ScoringRegion[]>;

/** Searches on the plain and the risk-adjusted speeds at once, and selects up to three routes. */
export async function planRoutes(
  engine: ValhallaEngine,
  origin: LatLon,
  destination: LatLon,
  loadRegionsAlong: RegionLoader,
): Promise<ScoredCandidate[]> {
  const results = await Promise.all(
    SEARCHES.map((search) =>
      requestRoutes(engine, origin, destination, search),
    ),
  );
  const routes = [
    ...new Map(results.flat().map((route) => [route.polyline, route])).values(),
  ];
  return selectRoutes(
    await Promise.all(
      routes.map((route) => scoreCandidate(route, loadRegionsAlong)),
    ),
  );
}

async function scoreCandidate(
  route: RoadRoute,
  loadRegionsAlong: RegionLoader,
): Promise<ScoredCandidate> {
  return {
    ...route,
    score: scorePlannedRoute(
      route.points,
      await loadRegionsAlong(route.points),
    ),
  };
}
