import type { LatLon } from '@scoring';

import type { ApiSchemas } from '@/services/api/apiTypes';

export type Place = ApiSchemas['PlaceDto'];
export type RouteOption = ApiSchemas['RouteDto'];

export interface RoutingService {
  /** Among equal matches, the places nearest to `near` come first. */
  searchPlaces(text: string, near: LatLon | null): Promise<Place[]>;
  /** Up to three driving routes, fastest first; empty when no road connects the points. */
  getRoutes(origin: LatLon, destination: LatLon): Promise<RouteOption[]>;
}
