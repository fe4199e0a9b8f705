import type { LatLon } from '@scoring';

import type { ApiSchemas } from '@/services/api/apiTypes';

export type Place = ApiSchemas['PlaceDto'];
export type RouteOption = ApiSchemas['RouteDto'];
export type RouteFailure = ApiSchemas['RouteFailureDto'];
export type RoutePreference = ApiSchemas['RoutePreference'];
type RouteList = ApiSchemas['RouteListDto'];

export type RoutingOptions = Pick<
  ApiSchemas['RouteRequestDto'],
  'stops' | 'avoid' | 'headingDeg' | 'speedMps'
>;

export interface RoutingService {
  /** Equal matches are ordered by their distance from `near`. */
  searchPlaces(text: string, near: LatLon | null): Promise<Place[]>;
  /** Resolves to null when no address or junction is near `position`. */
  findNearestPlace(position: LatLon): Promise<Place | null>;
  /** Resolves to up to three `routes`, sorted by `durationS`, or to none and a `failure`. */
  getRoutes(
    origin: LatLon,
    destination: LatLon,
    options?: RoutingOptions,
  ): Promise<RouteList>;
}
