import { MIN_DRIVING_SPEED_MPS, type CarMotion } from './carMotion';
import type { GuidedRoute } from './GuidedRoute';
import { getHeadingErrorDeg, matchRoute, type RouteMatch } from './matchRoute';
import type { RouteProgress } from './routeProgress';

/**
 * A fix deviates when its distance from the route exceeds `baseM + accuracyFactor * accuracyM`, or
 * half of that distance when the car is heading away from the route.
 */
const TOLERANCE = { baseM: 20, accuracyFactor: 1.2 };
const DIVERGING_DEG = 60;
const WRONG_WAY_DEG = 120;
const JOINING_DEG = 40;

const SEARCH_BEHIND_M = 25;
const SEARCH_AHEAD_M = 25;
const MAX_ACCELERATION_MPS2 = 2;
const MAX_SPEED_MPS = 45;

/**
 * Searches only the range that is reachable from `progress.offsetM`, so that another pass of the
 * same road cannot match.
 */
export function matchReachableRange(
  route: GuidedRoute,
  progress: RouteProgress,
  motion: CarMotion,
): RouteMatch | null {
  const { fix, headingDeg, speedMps } = motion;
  const elapsedS = Math.abs(fix.ts - progress.ts) / 1000;
  const maxSpeedMps = Math.max(
    speedMps,
    Math.min(
      MAX_SPEED_MPS,
      progress.speedMps + MAX_ACCELERATION_MPS2 * elapsedS,
    ),
  );
  return matchRoute(route.path, {
    position: fix,
    headingDeg,
    startM: progress.offsetM - SEARCH_BEHIND_M,
    // During a `deviation` the car is not on the route, so `endM` grows only at `speedMps`.
    endM:
      progress.offsetM +
      (progress.deviation ? speedMps : maxSpeedMps) * elapsedS +
      SEARCH_AHEAD_M +
      fix.accuracyM,
    maxDistanceM: getToleranceM(motion),
    expected: {
      offsetM:
        progress.offsetM + ((progress.speedMps + speedMps) / 2) * elapsedS,
      costPerM: 0.2 / Math.max(1, elapsedS),
    },
  });
}

/**
 * Searches the whole leg of `progress.targetIndex`, so that rejoining cannot skip a stop. Returns
 * null when the heading differs from that of the route by `JOINING_DEG` or more.
 */
export function matchCurrentLeg(
  route: GuidedRoute,
  progress: RouteProgress,
  motion: CarMotion,
): RouteMatch | null {
  const { fix, headingDeg, speedMps } = motion;
  const { status, targetIndex } = progress;
  const isDriving = headingDeg !== null && speedMps >= MIN_DRIVING_SPEED_MPS;
  const isApproaching = status === 'approaching';
  const match = matchRoute(route.path, {
    position: fix,
    headingDeg: isDriving ? headingDeg : null,
    startM: route.targets[targetIndex - 1]?.offsetM ?? 0,
    endM: route.targets[targetIndex].offsetM,
    maxDistanceM: getToleranceM(motion) * (isApproaching ? 1 : 0.6),
    expected: { offsetM: progress.offsetM, costPerM: 0.01 },
  });
  const isAligned = isDriving
    ? match &&
      getHeadingErrorDeg(route.path, match.offsetM, headingDeg) < JOINING_DEG
    : isApproaching;
  return isAligned ? match : null;
}

function getToleranceM({ fix }: CarMotion): number {
  return TOLERANCE.baseM + TOLERANCE.accuracyFactor * fix.accuracyM;
}

export function isHeadingAway(
  route: GuidedRoute,
  { offsetM, distanceM }: RouteMatch,
  motion: CarMotion,
): boolean {
  if (motion.headingDeg === null || motion.speedMps < MIN_DRIVING_SPEED_MPS)
    return false;
  const errorDeg = getHeadingErrorDeg(route.path, offsetM, motion.headingDeg);
  return (
    errorDeg > WRONG_WAY_DEG ||
    (errorDeg > DIVERGING_DEG && distanceM > getToleranceM(motion) / 2)
  );
}
