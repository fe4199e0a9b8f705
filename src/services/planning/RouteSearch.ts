import type { LatLon } from '@scoring';

import type { RouteOption } from './RoutingService';

export interface Waypoint extends LatLon {
  label: string;
}

export type EndpointName = 'origin' | 'destination';
export type Endpoint = Waypoint | 'currentLocation';

export interface RouteSearchResult {
  origin: Waypoint;
  destination: Waypoint;
  /** Fastest first. */
  routes: RouteOption[];
  /** Set for a reopened plan. `score` stands in while its region is not on the phone. */
  saved?: { score: number | null };
}
