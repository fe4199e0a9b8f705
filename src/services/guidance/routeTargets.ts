import { getDistanceM, getPointAtOffset, type LatLon } from '@scoring';

import type { CarMotion } from './carMotion';
import { findManeuverIndex, type GuidedRoute } from './GuidedRoute';
import type { RouteProgress } from './routeProgress';

/** A target is reached `ARRIVAL_M` before its offset. */
export const ARRIVAL_M = 30;
/**
 * A deviation within `TARGET_RADIUS_M` of a target, such as a turn into a parking lot, counts as an
 * arrival.
 */
export const TARGET_RADIUS_M = 60;

/**
 * Returns true when `fix` is past the target at `targetIndex` with no turn before that target,
 * which can occur at a large `fixIntervalS`.
 */
export function hasSkippedTarget(
  route: GuidedRoute,
  progress: RouteProgress,
  { fix, fixIntervalS }: CarMotion,
): boolean {
  const { offsetM, speedMps, targetIndex, deviation } = progress;
  const target = route.targets[targetIndex];
  const travelM = speedMps * fixIntervalS;
  return (
    !deviation &&
    offsetM + travelM >= target.offsetM &&
    findManeuverIndex(route, offsetM, targetIndex) === target.maneuverIndex &&
    getTargetDistanceM(route, progress, fix) <= travelM
  );
}

export function reachTarget(
  route: GuidedRoute,
  progress: RouteProgress,
): RouteProgress {
  const { targetIndex } = progress;
  const { offsetM } = route.targets[targetIndex];
  const reached = {
    ...progress,
    offsetM: Math.max(progress.offsetM, offsetM - ARRIVAL_M),
    deviation: null,
  };
  if (targetIndex === route.targets.length - 1)
    return { ...reached, status: 'arrived' };
  return {
    ...reached,
    status: 'atStop',
    targetIndex: targetIndex + 1,
    departurePoint: getPointAtOffset(route.path, offsetM),
  };
}

/**
 * Returns the distance from `position` to the waypoint at `targetIndex` or to the end of its leg,
 * whichever is smaller.
 */
export function getTargetDistanceM(
  route: GuidedRoute,
  { targetIndex }: RouteProgress,
  position: LatLon,
): number {
  const target = route.targets[targetIndex];
  return Math.min(
    getDistanceM(position, target),
    getDistanceM(position, getPointAtOffset(route.path, target.offsetM)),
  );
}
