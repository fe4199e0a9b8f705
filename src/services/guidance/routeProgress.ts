import { getDistanceM, getPointAtOffset, type LatLon } from '@scoring';

import {
  isMultipath,
  MIN_DRIVING_SPEED_MPS,
  type CarMotion,
} from './carMotion';
import { findManeuverIndex, type GuidedRoute } from './GuidedRoute';
import { getHeadingErrorDeg, matchRoute, type RouteMatch } from './matchRoute';

/**
 * A fix deviates when its distance from the route exceeds `baseM + accuracyFactor * accuracyM`, or
 * half of that distance when the car is heading away from the route.
 */
const TOLERANCE = { baseM: 20, accuracyFactor: 1.2 };
const DIVERGING_DEG = 60;
const WRONG_WAY_DEG = 120;
const JOINING_DEG = 40;

/** A deviation is confirmed after `CONFIRMATION_MS` and `MIN_DEVIATION_M` of travel. */
const CONFIRMATION_MS = 2000;
const MIN_DEVIATION_M = 15;

const SEARCH_BEHIND_M = 25;
const SEARCH_AHEAD_M = 25;
const MAX_ACCELERATION_MPS2 = 2;
const MAX_SPEED_MPS = 45;
/** A match less than `BACKWARD_NOISE_M` behind `offsetM` is noise, and does not move `offsetM` back. */
const BACKWARD_NOISE_M = 15;

/** A target is reached `ARRIVAL_M` before its offset. */
const ARRIVAL_M = 30;
/**
 * A deviation within `TARGET_RADIUS_M` of a target, such as a turn into a parking lot, counts as an
 * arrival.
 */
const TARGET_RADIUS_M = 60;
/** No deviation counts within `DEPARTURE_RADIUS_M` of the start position or a reached stop. */
const DEPARTURE_RADIUS_M = 80;
/** The search for parking is assumed to stay within `PARKING_RADIUS_M` of the destination. */
const PARKING_RADIUS_M = 500;

export type ProgressStatus =
  'approaching' | 'onRoute' | 'offRoute' | 'atStop' | 'arrived' | 'finished';

export interface RouteProgress {
  status: ProgressStatus;
  /**
   * `offsetM` and the following time and speed fields describe the last fix that matched the route.
   */
  offsetM: number;
  ts: number;
  speedMps: number;
  /** `targetIndex` is the index in `GuidedRoute.targets` of the next stop or the destination. */
  targetIndex: number;
  /**
   * `departurePoint` is the center of `DEPARTURE_RADIUS_M` while `status` is `approaching` or
   * `atStop`.
   */
  departurePoint: LatLon | null;
  /** `deviation` is the first of the consecutive fixes that have not matched the route. */
  deviation: { position: LatLon; confirmAt: number } | null;
}

export const INITIAL_PROGRESS: RouteProgress = {
  status: 'approaching',
  offsetM: 0,
  ts: 0,
  speedMps: 0,
  targetIndex: 0,
  departurePoint: null,
  deviation: null,
};

export function trackProgress(
  route: GuidedRoute,
  progress: RouteProgress,
  motion: CarMotion,
): RouteProgress {
  if (isMultipath(motion)) return progress;
  switch (progress.status) {
    case 'approaching':
    case 'offRoute':
      return joinRoute(route, progress, motion);
    case 'onRoute':
    case 'atStop':
      return followRoute(route, progress, motion);
    default:
      return getTargetDistanceM(route, progress, motion.fix) > PARKING_RADIUS_M
        ? { ...progress, status: 'finished' }
        : progress;
  }
}

/** Searches only the range that the car can have reached, so that progress never jumps to another pass. */
function followRoute(
  route: GuidedRoute,
  progress: RouteProgress,
  motion: CarMotion,
): RouteProgress {
  const { fix, headingDeg, speedMps } = motion;
  const elapsedS = Math.abs(fix.ts - progress.ts) / 1000;
  const maxSpeedMps = Math.max(
    speedMps,
    Math.min(
      MAX_SPEED_MPS,
      progress.speedMps + MAX_ACCELERATION_MPS2 * elapsedS,
    ),
  );
  const match = matchRoute(route.path, {
    position: fix,
    headingDeg,
    startM: progress.offsetM - SEARCH_BEHIND_M,
    // A deviating car is not on the route, so its range grows only at the speed that it reports.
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
  if (!match && hasSkippedTarget(route, progress, motion))
    return reachTarget(route, progress);
  if (!match || isHeadingAway(route, match, motion))
    return trackDeviation(route, progress, motion);

  const isNoise =
    match.offsetM < progress.offsetM &&
    match.offsetM > progress.offsetM - BACKWARD_NOISE_M;
  const offsetM = isNoise ? progress.offsetM : match.offsetM;
  const isAtStop =
    progress.status === 'atStop' &&
    (speedMps < MIN_DRIVING_SPEED_MPS ||
      offsetM < route.targets[progress.targetIndex - 1].offsetM + ARRIVAL_M);
  return moveProgress(
    route,
    { ...progress, offsetM, status: isAtStop ? 'atStop' : 'onRoute' },
    motion,
  );
}

/**
 * Returns true when the car passed a target between two fixes with no turn before the target, which
 * can occur at a long fix interval.
 */
function hasSkippedTarget(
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

/** Searches the whole current leg, so that rejoining cannot skip a stop. */
function joinRoute(
  route: GuidedRoute,
  progress: RouteProgress,
  motion: CarMotion,
): RouteProgress {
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
  if (match && isAligned) {
    return moveProgress(
      route,
      { ...progress, status: 'onRoute', offsetM: match.offsetM },
      motion,
    );
  }
  if (!isApproaching) return leaveRoute(route, progress, fix);
  const departurePoint = progress.departurePoint ?? {
    lat: fix.lat,
    lon: fix.lon,
  };
  return trackDeviation(route, { ...progress, departurePoint }, motion);
}

function moveProgress(
  route: GuidedRoute,
  progress: RouteProgress,
  { fix, speedMps }: CarMotion,
): RouteProgress {
  const moved = { ...progress, ts: fix.ts, speedMps, deviation: null };
  const remainingM =
    route.targets[progress.targetIndex].offsetM - progress.offsetM;
  return remainingM <= ARRIVAL_M ? reachTarget(route, moved) : moved;
}

function trackDeviation(
  route: GuidedRoute,
  progress: RouteProgress,
  motion: CarMotion,
): RouteProgress {
  const { fix, speedMps } = motion;
  const { status, departurePoint } = progress;
  const deviation = progress.deviation ?? {
    position: { lat: fix.lat, lon: fix.lon },
    confirmAt: fix.ts + CONFIRMATION_MS,
  };
  const isDeparting =
    status !== 'onRoute' &&
    departurePoint !== null &&
    getDistanceM(departurePoint, fix) < DEPARTURE_RADIUS_M;
  const isConfirmed =
    fix.ts >= deviation.confirmAt &&
    getDistanceM(deviation.position, fix) >= MIN_DEVIATION_M;
  if (isConfirmed && !isDeparting && speedMps >= MIN_DRIVING_SPEED_MPS) {
    const left = leaveRoute(route, progress, deviation.position);
    // The car can be on the route beyond the range that `followRoute` searched.
    return left.status === 'offRoute' ? joinRoute(route, left, motion) : left;
  }
  const isParkedAtTarget =
    speedMps < MIN_DRIVING_SPEED_MPS &&
    getTargetDistanceM(route, progress, fix) <= TARGET_RADIUS_M;
  return isConfirmed && isParkedAtTarget
    ? reachTarget(route, progress)
    : { ...progress, deviation };
}

function leaveRoute(
  route: GuidedRoute,
  progress: RouteProgress,
  position: LatLon,
): RouteProgress {
  return getTargetDistanceM(route, progress, position) <= TARGET_RADIUS_M
    ? reachTarget(route, progress)
    : { ...progress, status: 'offRoute', deviation: null };
}

function reachTarget(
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

/** Returns the distance to the requested waypoint or to the end of its leg, whichever is nearer. */
function getTargetDistanceM(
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

function getToleranceM({ fix }: CarMotion): number {
  return TOLERANCE.baseM + TOLERANCE.accuracyFactor * fix.accuracyM;
}

function isHeadingAway(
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
