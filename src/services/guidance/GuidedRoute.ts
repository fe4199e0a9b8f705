import { decodePolyline } from '@rules/polyline';
import {
  findLastIndexAtOffset,
  getBearingDeg,
  getDistanceM,
  getPointAtOffset,
  measurePath,
  type LatLon,
  type MeasuredPath,
} from '@scoring';

import type { RouteOption } from '@/services/planning/RoutingService';

import type { DrivePlan, DriveWaypoint } from './DrivePlan';

/**
 * A maneuver stays current for `MANEUVER_LENGTH_M` beyond its position, so that GPS noise cannot
 * complete it.
 */
const MANEUVER_LENGTH_M = 10;

export type Maneuver = RouteOption['maneuvers'][number] & {
  verbalInstruction: string;
};

export interface RouteManeuver extends Maneuver {
  offsetM: number;
  /** `endOffsetM` is the offset at which the following maneuver becomes current. */
  endOffsetM: number;
}

/** `RouteTarget` is a stop or the destination. */
export interface RouteTarget extends DriveWaypoint {
  offsetM: number;
  /** `maneuverIndex` is the index of its `stop` or `arrive` maneuver in `GuidedRoute.maneuvers`. */
  maneuverIndex: number;
  /** `departure` is the `depart` maneuver of the leg that ends at this target. */
  departure: Maneuver | undefined;
}

/**
 * `GuidedRoute` is a `DrivePlan` indexed by distance, so that no guidance step scans the whole
 * route.
 */
export interface GuidedRoute {
  plan: DrivePlan;
  path: MeasuredPath;
  /** `maneuvers` excludes `depart`, and each `roundaboutExit` is merged into its `roundabout`. */
  maneuvers: RouteManeuver[];
  targets: RouteTarget[];
  /** `schedule` holds the estimated driving time from the start to each maneuver. */
  schedule: { offsetM: number; elapsedS: number }[];
}

export function buildGuidedRoute(plan: DrivePlan): GuidedRoute {
  const points = decodePolyline(plan.route.polyline);
  const offsetsM = [0];
  for (let index = 1; index < points.length; index++) {
    offsetsM.push(
      offsetsM[index - 1] + getDistanceM(points[index - 1], points[index]),
    );
  }
  const waypoints = [...plan.stops, plan.destination];
  const route: GuidedRoute = {
    plan,
    path: measurePath(points),
    maneuvers: [],
    targets: [],
    schedule: [],
  };
  const { maneuvers, targets, schedule } = route;
  let elapsedS = 0;
  let departure: Maneuver | undefined;

  for (const stored of plan.route.maneuvers) {
    // A `maneuver` that version 1.0 stored has no narration or duration.
    const maneuver = {
      ...stored,
      verbalInstruction: stored.verbalInstruction ?? stored.instruction,
    };
    const offsetM = offsetsM[maneuver.shapeIndex];
    const endOffsetM = offsetM + MANEUVER_LENGTH_M;
    const previous = maneuvers.at(-1);
    schedule.push({ offsetM, elapsedS });
    elapsedS +=
      maneuver.durationS ??
      (plan.route.durationS * maneuver.distanceM) / plan.route.distanceM;

    if (maneuver.type === 'stop' || maneuver.type === 'arrive') {
      targets.push({
        ...waypoints[targets.length],
        offsetM,
        maneuverIndex: maneuvers.length,
        departure,
      });
    }
    if (maneuver.type === 'depart') {
      departure = maneuver;
    } else if (
      maneuver.type === 'roundaboutExit' &&
      previous?.type === 'roundabout'
    ) {
      previous.endOffsetM = endOffsetM;
      previous.streetName = maneuver.streetName;
    } else {
      maneuvers.push({ ...maneuver, offsetM, endOffsetM });
    }
  }
  return route;
}

/** Returns the index of the current maneuver, which is never beyond the target at `targetIndex`. */
export function findManeuverIndex(
  { maneuvers, targets }: GuidedRoute,
  offsetM: number,
  targetIndex: number,
): number {
  const firstIndex =
    targetIndex > 0 ? targets[targetIndex - 1].maneuverIndex + 1 : 0;
  let index = findLastIndexAtOffset(maneuvers, offsetM) + 1;
  while (index > 0 && maneuvers[index - 1].endOffsetM > offsetM) index--;
  return Math.min(
    Math.max(index, firstIndex),
    targets[targetIndex].maneuverIndex,
  );
}

export function getRemainingDurationS(
  { schedule }: GuidedRoute,
  offsetM: number,
): number {
  const index = findLastIndexAtOffset(schedule, offsetM);
  const [start, end] = [schedule[index], schedule[index + 1]];
  if (!end) return 0;
  const fraction = (offsetM - start.offsetM) / (end.offsetM - start.offsetM);
  const elapsedS = start.elapsedS + fraction * (end.elapsedS - start.elapsedS);
  return schedule[schedule.length - 1].elapsedS - elapsedS;
}

/** Returns the bearing of the chord from `radiusM` before `offsetM` to `radiusM` after it. */
export function getRouteBearingDeg(
  { path }: GuidedRoute,
  offsetM: number,
  radiusM: number,
): number {
  return getBearingDeg(
    getPointAtOffset(path, offsetM - radiusM),
    getPointAtOffset(path, offsetM + radiusM),
  );
}

/** Unlike `slicePath`, reads only the vertices between `startM` and `endM`. */
export function sliceRoute(
  { path }: GuidedRoute,
  startM: number,
  endM: number,
): LatLon[] {
  const [startIndex, endIndex] = [startM, endM].map((offsetM) =>
    findLastIndexAtOffset(path.vertices, offsetM),
  );
  return [
    getPointAtOffset(path, startM),
    ...path.vertices.slice(startIndex + 1, endIndex + 1),
    getPointAtOffset(path, endM),
  ];
}
