import { encodePolyline } from '@rules/polyline';
import {
  getDistanceM,
  getPathLengthM,
  interpolatePoint,
  type LatLon,
} from '@scoring';

import type {
  Place,
  RouteFailure,
  RouteOption,
  RoutingOptions,
  RoutingService,
} from '@/services/planning/RoutingService';

import { SAMPLE_PLACES } from './sampleData/samplePlaces';

const SPEED_MPS = 10;
const MAX_NEAREST_PLACE_DISTANCE_M = 250;

interface FakeRouting extends RoutingService {
  places: Place[];
  /** When `routes` is set, `getRoutes` resolves to `routes` instead of generated routes. */
  routes: RouteOption[] | null;
  /** When `failure` is set, `getRoutes` resolves to `failure` and no routes. */
  failure: RouteFailure | null;
  /** When `error` is set, every method rejects with it. */
  error: Error | null;
  routeRequestCount: number;
  lastOptions: RoutingOptions | undefined;
}

/** Creates a route along `points`, with a duration computed from `SPEED_MPS`. */
export function createRouteOption(
  points: LatLon[],
  overrides: Partial<RouteOption> = {},
): RouteOption {
  const distanceM = Math.round(getPathLengthM(points));
  return {
    polyline: encodePolyline(points),
    distanceM,
    durationS: Math.round(distanceM / SPEED_MPS),
    viaRoad: null,
    maneuvers: [
      {
        type: 'depart',
        instruction: 'Start driving.',
        distanceM,
        shapeIndex: 0,
      },
      {
        type: 'arrive',
        instruction: 'You have arrived.',
        distanceM: 0,
        shapeIndex: points.length - 1,
      },
    ],
    ...overrides,
  };
}

/** Creates the straight route from `origin` to `destination`, and one detour on each side. */
function createRoutes(origin: LatLon, destination: LatLon): RouteOption[] {
  const middle = interpolatePoint(origin, destination, 0.5);
  const createDetour = (offsetShare: number): LatLon => ({
    lat: middle.lat + (destination.lon - origin.lon) * offsetShare,
    lon: middle.lon - (destination.lat - origin.lat) * offsetShare,
  });
  return [
    createRouteOption([origin, destination], { viaRoad: 'Main Street' }),
    createRouteOption([origin, createDetour(0.12), destination], {
      viaRoad: 'Oak Avenue',
    }),
    createRouteOption([origin, createDetour(-0.18), destination], {
      viaRoad: 'River Road',
    }),
  ];
}

/** Creates a route with one straight leg between each pair of consecutive `waypoints`. */
export function createRouteWithStops(waypoints: LatLon[]): RouteOption {
  const legRoutes = waypoints
    .slice(1)
    .map((end, index) => createRouteOption([waypoints[index], end]));
  return createRouteOption(waypoints, {
    legs: legRoutes.map(({ distanceM, durationS }, index) => ({
      endShapeIndex: index + 1,
      distanceM,
      durationS,
      gapM: 0,
    })),
    maneuvers: legRoutes.flatMap(({ maneuvers: [depart, arrive] }, index) => [
      { ...depart, shapeIndex: index },
      {
        ...arrive,
        type: index < legRoutes.length - 1 ? 'stop' : 'arrive',
        shapeIndex: index + 1,
      },
    ]),
  });
}

export function createFakeRouting(): FakeRouting {
  const routing: FakeRouting = {
    places: Object.entries(SAMPLE_PLACES).map(([id, { name, lat, lon }]) => ({
      id,
      name,
      lat,
      lon,
      detail: '',
      area: null,
      kind: 'poi',
      category: null,
    })),
    routes: null,
    failure: null,
    error: null,
    routeRequestCount: 0,
    lastOptions: undefined,

    async searchPlaces(text, near) {
      if (routing.error) throw routing.error;
      const matches = routing.places.filter(({ name }) =>
        name.toLowerCase().includes(text.trim().toLowerCase()),
      );
      if (!near) return matches;
      return matches.sort(
        (first, second) =>
          getDistanceM(near, first) - getDistanceM(near, second),
      );
    },

    async findNearestPlace(position) {
      const [nearest] = await routing.searchPlaces('', position);
      return nearest &&
        getDistanceM(position, nearest) <= MAX_NEAREST_PLACE_DISTANCE_M
        ? nearest
        : null;
    },

    async getRoutes(origin, destination, options) {
      routing.routeRequestCount++;
      routing.lastOptions = options;
      if (routing.error) throw routing.error;
      if (routing.failure) return { routes: [], failure: routing.failure };
      const routes = options?.stops?.length
        ? [createRouteWithStops([origin, ...options.stops, destination])]
        : createRoutes(origin, destination);
      return { routes: routing.routes ?? routes, failure: null };
    },
  };
  return routing;
}
