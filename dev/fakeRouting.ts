import { encodePolyline } from '@rules/polyline';
import {
  getDistanceM,
  getPathLengthM,
  interpolatePoint,
  type LatLon,
} from '@scoring';

import type {
  Place,
  RouteOption,
  RoutingService,
} from '@/services/planning/RoutingService';

import { SAMPLE_PLACES } from './sampleData/samplePlaces';

const SPEED_MPS = 10;

export interface FakeRouting extends RoutingService {
  places: Place[];
  /** Replaces the generated routes. */
  routes: RouteOption[] | null;
  /** While set, every call rejects with it. */
  error: Error | null;
  routeRequestCount: number;
}

/** A route along `points` at 36 km/h. */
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

/** The straight line between the ends, and a slight detour on each side of it. */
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

export function createFakeRouting(): FakeRouting {
  const routing: FakeRouting = {
    places: Object.entries(SAMPLE_PLACES).map(([id, { name, lat, lon }]) => ({
      id,
      name,
      lat,
      lon,
      detail: '',
      kind: 'poi',
    })),
    routes: null,
    error: null,
    routeRequestCount: 0,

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

    async getRoutes(origin, destination) {
      routing.routeRequestCount++;
      if (routing.error) throw routing.error;
      return routing.routes ?? createRoutes(origin, destination);
    },
  };
  return routing;
}
