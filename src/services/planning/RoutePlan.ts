import type { LatLon } from '@scoring';

import type { RouteOption } from '@/services/routing/RoutingService';

export interface Waypoint extends LatLon {
  label: string;
}

export type PlanEndName = 'origin' | 'destination';
export type PlanEnd = Waypoint | 'currentLocation';

export interface RoutePlan {
  origin: Waypoint;
  destination: Waypoint;
  /** Fastest first. */
  routes: RouteOption[];
  /** Set for a reopened plan. `score` stands in while its region is not on the phone. */
  saved?: { score: number | null };
}
