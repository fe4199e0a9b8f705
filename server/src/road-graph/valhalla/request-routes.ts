import { getBearingDeg, interpolatePoint } from '@scoring';
import type { ManeuverType, NarratedRoute, RouteQuery } from '../road-route';
import { convertTrip, type ValhallaTrip } from './convert-trip';
import {
  createLocations,
  createRouteRequest,
  type DirectedPoint,
  type SearchOptions,
  type SpeedType,
} from './route-query';
import { type ValhallaClient, ValhallaError } from './valhalla-process';

/**
 * `NO_ROUTE_ERROR_CODES` holds Valhalla's codes for an exceeded distance limit, unconnected
 * regions, a location without a nearby edge and a missing path.
 */
const NO_ROUTE_ERROR_CODES = [154, 170, 171, 442];

/**
 * `MIN_FIRST_TURN_DELAY_S` is the time that a driver needs to receive a new route, hear its first
 * turn and make it.
 */
const MIN_FIRST_TURN_DELAY_S = 6;
const MAX_EXCLUDED_TURN_COUNT = 4;

const NON_TURN_TYPES: ManeuverType[] = [
  'depart',
  'straight',
  'merge',
  'stop',
  'arrive',
];

interface RouteResponse {
  trip: ValhallaTrip;
  alternates?: { trip: ValhallaTrip }[];
}

/**
 * Returns the routes by ascending cost, or an empty array when no road connects the waypoints of
 * `query`.
 */
export async function requestRoutes(
  client: ValhallaClient,
  query: RouteQuery,
  speedType: SpeedType,
): Promise<NarratedRoute[]> {
  const options = { speedType, isAvoidanceStrict: true, excludedPoints: [] };
  const routes = await searchWithoutEarlyTurn(client, query, options);
  if (routes.length > 0 || !query.avoid?.length) return routes;
  return searchWithoutEarlyTurn(client, query, {
    ...options,
    isAvoidanceStrict: false,
  });
}

/** Returns the index in `listWaypoints(query)` of the first waypoint that snaps to no road, or -1. */
export async function findOffRoadWaypointIndex(
  client: ValhallaClient,
  query: RouteQuery,
): Promise<number> {
  const results = await client.request<{ edges: unknown[] | null }[]>(
    'locate',
    { locations: createLocations(query), costing: 'auto' },
  );
  return results.findIndex(({ edges }) => !edges?.length);
}

/**
 * Prohibits each first turn within `MIN_FIRST_TURN_DELAY_S` and searches again. Returns the
 * unrestricted routes when every continuation has such a turn, as before a T-junction.
 */
async function searchWithoutEarlyTurn(
  client: ValhallaClient,
  query: RouteQuery,
  options: SearchOptions,
): Promise<NarratedRoute[]> {
  const minDistanceM = (query.speedMps ?? 0) * MIN_FIRST_TURN_DELAY_S;
  const unrestrictedRoutes = await searchRoutes(client, query, options);
  const excludedPoints: DirectedPoint[] = [];
  let routes = unrestrictedRoutes;
  while (routes.length > 0) {
    const turnPoint = findEarlyTurnPoint(routes[0], minDistanceM);
    if (!turnPoint)
      return routes.filter((route) => !findEarlyTurnPoint(route, minDistanceM));
    if (excludedPoints.push(turnPoint) > MAX_EXCLUDED_TURN_COUNT) break;
    routes = await searchRoutes(client, query, { ...options, excludedPoints });
  }
  return unrestrictedRoutes;
}

/** Returns a point on the edge that the first turn enters, when that turn is within `minDistanceM`. */
function findEarlyTurnPoint(
  { maneuvers, points }: NarratedRoute,
  minDistanceM: number,
): DirectedPoint | null {
  let offsetM = 0;
  for (const { type, distanceM, shapeIndex } of maneuvers) {
    if (offsetM >= minDistanceM) break;
    if (!NON_TURN_TYPES.includes(type)) {
      const [start, end] = points.slice(shapeIndex, shapeIndex + 2);
      return {
        ...interpolatePoint(start, end, 0.5),
        heading: Math.round(getBearingDeg(start, end)),
      };
    }
    offsetM += distanceM;
  }
  return null;
}

async function searchRoutes(
  client: ValhallaClient,
  query: RouteQuery,
  options: SearchOptions,
): Promise<NarratedRoute[]> {
  try {
    const response = await client.request<RouteResponse>(
      'route',
      createRouteRequest(query, options),
    );
    return [response, ...(response.alternates ?? [])].map(({ trip }) =>
      convertTrip(trip, query),
    );
  } catch (error) {
    if (isNoRouteError(error)) return [];
    throw error;
  }
}

function isNoRouteError(error: unknown): boolean {
  return (
    error instanceof ValhallaError &&
    NO_ROUTE_ERROR_CODES.includes(error.code ?? 0)
  );
}
