import type { LatLon } from '@scoring';

export const MANEUVER_TYPES = [
  'depart',
  'straight',
  'slightLeft',
  'left',
  'sharpLeft',
  'slightRight',
  'right',
  'sharpRight',
  'uTurn',
  'merge',
  'roundabout',
  'ferry',
  'arrive',
] as const;

export type ManeuverType = (typeof MANEUVER_TYPES)[number];

export interface Maneuver {
  type: ManeuverType;
  instruction: string;
  /** The name of the road that follows the maneuver. */
  roadName: string | null;
  distanceM: number;
  shapeIndex: number;
}

export interface RoadRoute {
  polyline: string;
  points: LatLon[];
  distanceM: number;
  /** The duration at the edges' base speeds, without a risk penalty. */
  durationS: number;
  maneuvers: Maneuver[];
}

/** `routes` must not be empty. For equal `durationS`, the lowest index is returned. */
export function findFastestRoute<Route extends RoadRoute>(
  routes: Route[],
): Route {
  return routes.reduce((fastest, route) =>
    route.durationS < fastest.durationS ? route : fastest,
  );
}
