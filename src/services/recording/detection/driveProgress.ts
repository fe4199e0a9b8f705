import { getDistanceM, type TrackPoint } from '@scoring';

import type { LocationFix } from '@/platform/recording';

import { isAccurate } from './fixFilter';
import { estimateSpeed, getNoiseM, type SpeedEstimate } from './speedEstimate';
import {
  CONFIRMING_DISTANCE_M,
  CONFIRMING_DURATION_MS,
  CONFIRMING_FIX_COUNT,
  DRIVING_SPEED_MPS,
  MAX_AIR_SPEED_MPS,
  MAX_GROUND_SPEED_MPS,
  MOTORIZED_SPEED_MPS,
  MOVING_SPEED_MPS,
  type Sampling,
} from './thresholds';

/** `STOP_RADIUS_M` is the displacement from `stopFix`, in addition to `getNoiseM`, that ends a stop. */
const STOP_RADIUS_M = 25;
/**
 * `MAX_SPEED_RATIO` is the largest ratio between two consecutive speeds that `isOutlier` treats as
 * consistent.
 */
const MAX_SPEED_RATIO = 1.5;

/**
 * `DriveProgress` is a constant-size summary of a drive's fixes. A timestamp of 0 means that the
 * event has not occurred.
 */
export interface DriveProgress {
  firstFix: LocationFix | null;
  lastFix: LocationFix | null;
  /** `rejectedFix` is the latest fix after `lastFix` that `isOutlier` rejected. */
  rejectedFix?: LocationFix;
  speed: SpeedEstimate | null;
  /** `stopFix` is the first fix of the current stop; null while moving. */
  stopFix: LocationFix | null;
  movingAt: number;
  drivingAt: number;
  /**
   * `drivingSince` is the timestamp from which the speed has continuously exceeded
   * `DRIVING_SPEED_MPS`.
   */
  drivingSince: number | null;
  motorizedFixCount: number;
  meetsStartRule: boolean;
  /** `position` is the latest accurate fix. */
  position: TrackPoint | null;
  firstPoint: TrackPoint | null;
  lastPoint: TrackPoint | null;
  pointCount: number;
  /** `distanceM` is the length of the track from `firstPoint` to `lastPoint`. */
  distanceM: number;
  /** `walkedM` is the value of `distanceM` before the first fix at `DRIVING_SPEED_MPS`. */
  walkedM?: number;
}

export const INITIAL_PROGRESS: DriveProgress = {
  firstFix: null,
  lastFix: null,
  speed: null,
  stopFix: null,
  movingAt: 0,
  drivingAt: 0,
  drivingSince: null,
  motorizedFixCount: 0,
  meetsStartRule: false,
  position: null,
  firstPoint: null,
  lastPoint: null,
  pointCount: 0,
  distanceM: 0,
};

/** `fix` must be later than `progress.lastFix`. */
export function advanceProgress(
  progress: DriveProgress,
  fix: LocationFix,
  sampling: Sampling,
): DriveProgress {
  if (isOutlier(progress, fix)) return { ...progress, rejectedFix: fix };

  const speed = estimateSpeed(progress.speed, fix);
  const next = {
    ...progress,
    ...getMovement(progress, fix, speed),
    firstFix: progress.firstFix ?? fix,
    lastFix: fix,
    rejectedFix: undefined,
    walkedM: progress.drivingAt === 0 ? progress.distanceM : progress.walkedM,
    speed,
  };
  if (isAccurate(fix))
    next.position = {
      ...fix,
      speedMps: Math.max(speed.speedMps, getDepartureSpeedMps(progress, fix)),
    };
  const position = getMeasuredPosition(next, fix);
  if (position)
    Object.assign(next, getTrackExtension(next, position, sampling));
  next.meetsStartRule ||= meetsStartRule(next, fix);
  return next;
}

export function meetsSamplingIntervals(
  earlier: TrackPoint,
  later: TrackPoint,
  sampling: Sampling,
): boolean {
  return (
    later.ts - earlier.ts >= sampling.intervalMs &&
    getDistanceM(earlier, later) >= sampling.distanceM
  );
}

/** Returns `fix` as a track point, or null when it is inaccurate or its displacement may be noise. */
export function getMeasuredPosition(
  { position, speed, stopFix }: DriveProgress,
  fix: LocationFix,
): TrackPoint | null {
  return position?.ts === fix.ts && (speed?.isMeasured || stopFix)
    ? position
    : null;
}

/**
 * Returns the reported speed of a `fix` at the end of a stop, because the estimated speed still
 * includes the stop. Returns 0 when the displacement from `lastFix` is less than the distance of
 * 0.5 s at that speed.
 */
function getDepartureSpeedMps(
  { lastFix, stopFix }: DriveProgress,
  fix: LocationFix,
): number {
  const reportedMps = fix.speedMps ?? 0;
  return stopFix && lastFix && getDistanceM(lastFix, fix) >= reportedMps / 2
    ? reportedMps
    : 0;
}

function getMinSpeedMps(from: LocationFix, to: LocationFix): number {
  const minDistanceM = getDistanceM(from, to) - from.accuracyM - to.accuracyM;
  return (1000 * minDistanceM) / (to.ts - from.ts);
}

/**
 * Returns false for the fixes of a flight, which `findTripSuspicion` requires to identify the
 * flight.
 */
function isOutlier(
  { lastFix, rejectedFix, speed }: DriveProgress,
  fix: LocationFix,
): boolean {
  if (!lastFix) return false;
  const speedMps = getMinSpeedMps(lastFix, fix);
  if (speedMps <= MAX_GROUND_SPEED_MPS) return false;

  const adjacentSpeedsMps = [
    speed?.speedMps ?? 0,
    rejectedFix && rejectedFix.ts < fix.ts
      ? getMinSpeedMps(rejectedFix, fix)
      : 0,
  ];
  const isConsistent = adjacentSpeedsMps.some(
    (adjacentMps) =>
      adjacentMps * MAX_SPEED_RATIO >= speedMps &&
      adjacentMps <= speedMps * MAX_SPEED_RATIO,
  );
  return speedMps > MAX_AIR_SPEED_MPS || !isConsistent;
}

/** `estimatedMps` lags after a stop, because its baseline includes the stop; `fix.speedMps` does not. */
function getPeakSpeedMps(fix: LocationFix, estimatedMps: number): number {
  return Math.max(fix.speedMps ?? 0, estimatedMps);
}

function getMovement(
  progress: DriveProgress,
  fix: LocationFix,
  { speedMps, isMeasured, isScattered }: SpeedEstimate,
): Partial<DriveProgress> {
  const { stopFix } = progress;
  const isMoving = stopFix
    ? getPeakSpeedMps(fix, speedMps) >= MOVING_SPEED_MPS &&
      getDistanceM(stopFix, fix) >
        STOP_RADIUS_M + getNoiseM(stopFix, fix, isScattered)
    : speedMps >= MOVING_SPEED_MPS;
  const isDriving = speedMps > DRIVING_SPEED_MPS;
  const isMotorized = isMeasured && speedMps >= MOTORIZED_SPEED_MPS;
  return {
    stopFix: isMoving ? null : (stopFix ?? fix),
    movingAt: isMoving && isMeasured ? fix.ts : progress.movingAt,
    drivingAt: isMoving && isDriving ? fix.ts : progress.drivingAt,
    drivingSince: isDriving ? (progress.drivingSince ?? fix.ts) : null,
    motorizedFixCount: progress.motorizedFixCount + (isMotorized ? 1 : 0),
  };
}

function getTrackExtension(
  { lastPoint, pointCount, distanceM, speed, stopFix }: DriveProgress,
  position: TrackPoint,
  sampling: Sampling,
): Partial<DriveProgress> {
  if (!lastPoint)
    return { firstPoint: position, lastPoint: position, pointCount: 1 };

  const stepM = getDistanceM(lastPoint, position);
  const isDrift =
    stopFix !== null &&
    position.speedMps < MOVING_SPEED_MPS &&
    stepM < STOP_RADIUS_M + getNoiseM(lastPoint, position, speed?.isScattered);
  if (isDrift || !meetsSamplingIntervals(lastPoint, position, sampling))
    return {};
  return {
    lastPoint: position,
    pointCount: pointCount + 1,
    distanceM: distanceM + stepM,
  };
}

function meetsStartRule(progress: DriveProgress, fix: LocationFix): boolean {
  const { drivingSince, motorizedFixCount, distanceM, firstFix } = progress;
  if (drivingSince !== null && fix.ts - drivingSince >= CONFIRMING_DURATION_MS)
    return true;
  // `distanceM` excludes inaccurate fixes, so the displacement from `firstFix` is a second lower
  // bound.
  const coveredM = Math.max(
    distanceM,
    getDistanceM(firstFix ?? fix, fix) - fix.accuracyM,
  );
  return (
    motorizedFixCount >= CONFIRMING_FIX_COUNT &&
    coveredM >= CONFIRMING_DISTANCE_M
  );
}
