import { getDistanceM, type LatLon } from '@scoring';

import {
  isMultipath,
  MIN_DRIVING_SPEED_MPS,
  type CarMotion,
} from './carMotion';
import type { GuidedRoute } from './GuidedRoute';
import {
  isHeadingAway,
  matchCurrentLeg,
  matchReachableRange,
} from './matchCarMotion';
import {
  ARRIVAL_M,
  getTargetDistanceM,
  hasSkippedTarget,
  reachTarget,
  TARGET_RADIUS_M,
} from './routeTargets';

/** A deviation is confirmed after `CONFIRMATION_MS` and `MIN_DEVIATION_M` of travel. */
const CONFIRMATION_MS = 2000;
const MIN_DEVIATION_M = 15;

/** A match less than `BACKWARD_NOISE_M` behind `offsetM` is noise, and does not move `offsetM` back. */
const BACKWARD_NOISE_M = 15;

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

function followRoute(
  route: GuidedRoute,
  progress: RouteProgress,
  motion: CarMotion,
): RouteProgress {
  const match = matchReachableRange(route, progress, motion);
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
    (motion.speedMps < MIN_DRIVING_SPEED_MPS ||
      offsetM < route.targets[progress.targetIndex - 1].offsetM + ARRIVAL_M);
  return moveProgress(
    route,
    { ...progress, offsetM, status: isAtStop ? 'atStop' : 'onRoute' },
    motion,
  );
}

function joinRoute(
  route: GuidedRoute,
  progress: RouteProgress,
  motion: CarMotion,
): RouteProgress {
  const { fix } = motion;
  const match = matchCurrentLeg(route, progress, motion);
  if (match) {
    return moveProgress(
      route,
      { ...progress, status: 'onRoute', offsetM: match.offsetM },
      motion,
    );
  }
  if (progress.status !== 'approaching')
    return leaveRoute(route, progress, fix);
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
    // The car can be on the route beyond the range that `matchReachableRange` searched.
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
