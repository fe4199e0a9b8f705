import { encodePolyline } from '@rules/polyline';
import {
  type RouteScore,
  scorePlannedRoute,
  type ScoringRegion,
} from '@scoring';
import type {
  EdgeRiskTable,
  RouteRisk,
} from '../road-graph/risk/edge-risk-table';
import {
  listMotorwayRanges,
  type RoadRoute,
  type RouteQuery,
} from '../road-graph/road-route';
import { requestRoutes } from '../road-graph/valhalla/request-routes';
import {
  PLAIN_SPEED_TYPE,
  type SpeedType,
} from '../road-graph/valhalla/route-query';
import { traceEdges } from '../road-graph/valhalla/trace-edges';
import type { ValhallaClient } from '../road-graph/valhalla/valhalla-process';

export const ALL_SPEED_TYPES: SpeedType[] = [
  PLAIN_SPEED_TYPE,
  'freeflow',
  'constrained',
];

export interface Candidate extends RoadRoute {
  score: RouteScore;
  risk: RouteRisk | null;
}

/** Runs one search for each of `speedTypes` concurrently, and returns the distinct routes. */
export async function searchCandidates(
  client: ValhallaClient,
  query: RouteQuery,
  speedTypes: SpeedType[],
): Promise<RoadRoute[]> {
  const results = await Promise.all(
    speedTypes.map((speedType) => requestRoutes(client, query, speedType)),
  );
  const routesByPolyline = new Map(
    results.flat().map((route) => [encodePolyline(route.points), route]),
  );
  return Promise.all(
    [...routesByPolyline.values()].map((route) => traceEdges(client, route)),
  );
}

/** Adds to each of `routes` the `score` that the app will compute, and its `risk` from `riskTable`. */
export function scoreCandidates(
  routes: RoadRoute[],
  regions: ScoringRegion[],
  riskTable: EdgeRiskTable,
): Promise<Candidate[]> {
  return Promise.all(
    routes.map(async (route) => ({
      ...route,
      score: scorePlannedRoute(
        route.points,
        regions,
        listMotorwayRanges(route),
      ),
      risk: await riskTable.getRouteRisk(route),
    })),
  );
}
