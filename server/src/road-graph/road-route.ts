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
  /** The road that the maneuver leads onto. */
  roadName: string | null;
  distanceM: number;
  shapeIndex: number;
}

export interface RoadRoute {
  polyline: string;
  points: LatLon[];
  distanceM: number;
  /** Driving time at the roads' real speeds, without any risk penalty. */
  durationS: number;
  maneuvers: Maneuver[];
}

/** `routes` must not be empty. The earliest wins a tie. */
export function findFastest<Route extends RoadRoute>(routes: Route[]): Route {
  return routes.reduce((fastest, route) =>
    route.durationS < fastest.durationS ? route : fastest,
  );
}
