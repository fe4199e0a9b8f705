import type { AvoidableFeature } from '@rules/avoidances';
import type { Dialect } from '@rules/dialects';
import type { LatLon } from '@scoring';

/** `ROAD_CLASSES` has the order of Valhalla's `RoadClass` enum. */
export const ROAD_CLASSES = [
  'motorway',
  'trunk',
  'primary',
  'secondary',
  'tertiary',
  'unclassified',
  'residential',
  'service',
] as const;

export type RoadClass = (typeof ROAD_CLASSES)[number];

export const MANEUVER_TYPES = [
  'depart',
  'straight',
  'slightLeft',
  'left',
  'sharpLeft',
  'slightRight',
  'right',
  'sharpRight',
  'keepLeft',
  'keepRight',
  'exitLeft',
  'exitRight',
  'uTurn',
  'merge',
  'roundabout',
  'roundaboutExit',
  'ferry',
  'stop',
  'arrive',
] as const;

export type ManeuverType = (typeof MANEUVER_TYPES)[number];

export const NARRATION_UNITS = ['miles', 'kilometers'] as const;

export type NarrationUnits = (typeof NARRATION_UNITS)[number];

export interface RouteQuery {
  origin: LatLon;
  stops?: LatLon[];
  destination: LatLon;
  avoid?: AvoidableFeature[];
  /** `headingDeg` is the vehicle's direction of travel at `origin`, clockwise from north. */
  headingDeg?: number;
  /** `speedMps` is the vehicle's speed at `origin`. */
  speedMps?: number;
  language?: Dialect;
  units?: NarrationUnits;
}

export interface Maneuver {
  type: ManeuverType;
  instruction: string;
  verbalAlert: string | null;
  verbalInstruction: string;
  verbalPost: string | null;
  /**
   * `streetName` is the name of the road that follows the maneuver, or the sign text of an unnamed
   * ramp.
   */
  streetName: string | null;
  roundaboutExit: number | null;
  distanceM: number;
  durationS: number;
  shapeIndex: number;
}

export interface RouteLeg {
  endShapeIndex: number;
  distanceM: number;
  durationS: number;
  /** `gapM` is the distance from the leg's last point to the requested waypoint. */
  gapM: number;
}

export interface RouteEdge {
  /** `id` is a Valhalla graph id. */
  id: number;
  roadClass: RoadClass;
  name: string | null;
  isRamp: boolean;
  isFerry: boolean;
  hasToll: boolean;
  /** `lengthM` is the length that the route traverses. */
  lengthM: number;
  /**
   * `traversedShare` is `lengthM` divided by the edge's full length, and is below 1 only at a
   * waypoint.
   */
  traversedShare: number;
  startIndex: number;
  endIndex: number;
}

export interface NarratedRoute {
  points: LatLon[];
  distanceM: number;
  /** `durationS` is the duration at the edges' base speeds, without a risk penalty. */
  durationS: number;
  legs: RouteLeg[];
  maneuvers: Maneuver[];
}

export interface RoadRoute extends NarratedRoute {
  edges: RouteEdge[];
}

/** `ShapeRange` is an inclusive range of indexes into `RoadRoute.points`. */
export interface ShapeRange {
  startIndex: number;
  endIndex: number;
}

export function listWaypoints({
  origin,
  stops,
  destination,
}: RouteQuery): LatLon[] {
  return [origin, ...(stops ?? []), destination];
}

export function isMinorClass(roadClass: RoadClass): boolean {
  return ROAD_CLASSES.indexOf(roadClass) > ROAD_CLASSES.indexOf('tertiary');
}

/** `routes` must not be empty. For equal `durationS`, the lowest index is returned. */
export function findFastestRoute<Route extends NarratedRoute>(
  routes: Route[],
): Route {
  return routes.reduce((fastest, route) =>
    route.durationS < fastest.durationS ? route : fastest,
  );
}

/**
 * Returns the motorway ranges of `edges`, including each ramp that leads to or from a motorway
 * edge, because Valhalla assigns a ramp the lower class of the roads that it joins.
 */
export function listMotorwayRanges({ edges }: RoadRoute): ShapeRange[] {
  const ranges: (ShapeRange & { hasMotorway: boolean })[] = [];
  for (const { roadClass, isRamp, startIndex, endIndex } of edges) {
    const hasMotorway = roadClass === 'motorway';
    if (!hasMotorway && !isRamp) continue;
    const previousRange = ranges.at(-1);
    if (previousRange?.endIndex === startIndex) {
      previousRange.endIndex = endIndex;
      previousRange.hasMotorway ||= hasMotorway;
    } else {
      ranges.push({ startIndex, endIndex, hasMotorway });
    }
  }
  return ranges
    .filter(({ hasMotorway }) => hasMotorway)
    .map(({ startIndex, endIndex }) => ({ startIndex, endIndex }));
}
