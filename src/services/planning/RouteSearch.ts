import type { AvoidableFeature } from '@rules/avoidances';
import type { LatLon } from '@scoring';

import type {
  RouteFailure,
  RouteOption,
  RoutePreference,
} from './RoutingService';

export interface Waypoint extends LatLon {
  label: string;
}

/** A null `label` is replaced by the nearest address during the search. */
export interface RequestedWaypoint extends LatLon {
  label: string | null;
}

export type Endpoint = RequestedWaypoint | 'currentLocation';

export interface RouteRequest {
  origin: Endpoint;
  stops: RequestedWaypoint[];
  destination: Endpoint | null;
  /** The route that follows `preferredPolyline` is selected initially. */
  preferredPolyline?: string;
}

/**
 * `WaypointSlot` identifies one waypoint of a `RouteRequest`. An `index` of `stops.length` appends
 * a stop.
 */
export type WaypointSlot =
  { kind: 'origin' | 'destination' } | { kind: 'stop'; index: number };

export interface Itinerary {
  origin: Waypoint;
  stops: Waypoint[];
  destination: Waypoint;
}

export interface RouteSearchResult extends Itinerary {
  avoid: AvoidableFeature[];
  /** `routes` is sorted by `durationS`, and is empty when `failure` is set. */
  routes: RouteOption[];
  failure: RouteFailure | null;
  /**
   * `saved` is set only for a saved plan. `saved.score` is displayed while the route's region is
   * not cached.
   */
  saved?: { score: number | null; preference: RoutePreference };
}

export function listWaypoints({
  origin,
  stops,
  destination,
}: Itinerary): Waypoint[] {
  return [origin, ...stops, destination];
}

/** `waypointIndex` is an index into the result of `listWaypoints`. */
export function getWaypointSlot(
  { stops }: Itinerary,
  waypointIndex: number,
): WaypointSlot {
  if (waypointIndex === 0) return { kind: 'origin' };
  if (waypointIndex > stops.length) return { kind: 'destination' };
  return { kind: 'stop', index: waypointIndex - 1 };
}
