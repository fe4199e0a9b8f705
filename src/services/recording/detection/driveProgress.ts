import { getDistanceM, type TrackPoint } from '@scoring';

import type { LocationFix } from '@/platform/recording';

import { isAccurate } from './fixFilter';
import { estimateSpeed, getNoiseM, type SpeedEstimate } from './speedEstimate';
import {
  CONFIRMING_DISTANCE_M,
  CONFIRMING_DURATION_MS,
  CONFIRMING_FIX_COUNT,
  DRIVING_SPEED_MPS,
  MAX_PLAUSIBLE_SPEED_MPS,
  MAX_WALKING_SPEED_MPS,
  MOTORIZED_SPEED_MPS,
  MOVING_SPEED_MPS,
  type Sampling,
} from './thresholds';

/** The displacement from `stopFix`, in addition to `getNoiseM`, that ends a stop. */
const STOP_RADIUS_M = 25;

/** A constant-size summary of a drive's fixes. A timestamp of 0 means that the event has not occurred. */
export interface DriveProgress {
  firstFix: LocationFix | null;
  lastFix: LocationFix | null;
  speed: SpeedEstimate | null;
  /** The first fix of the current stop; null while moving. */
  stopFix: LocationFix | null;
  movingAt: number;
  drivingAt: number;
  /** The timestamp from which the speed has continuously exceeded `DRIVING_SPEED_MPS`. */
  drivingSince: number | null;
  motorizedFixCount: number;
  meetsStartRule: boolean;
  /** The latest accurate fix. */
  position: TrackPoint | null;
  /** The last point of the trip, unless a later fix reaches `resumeSpeedMps`. */
  arrival: TrackPoint | null;
  hasArrived: boolean;
  firstPoint: TrackPoint | null;
  lastPoint: TrackPoint | null;
  pointCount: number;
  /** The length of the track from `firstPoint` to `lastPoint`. */
  distanceM: number;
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
  arrival: null,
  hasArrived: false,
  firstPoint: null,
  lastPoint: null,
  pointCount: 0,
  distanceM: 0,
};

export interface ProgressOptions {
  sampling: Sampling;
  /** After a stop, only a speed of at least `resumeSpeedMps` advances `arrival`. */
  resumeSpeedMps: number;
}

/** `fix` must be later than `progress.lastFix`. */
export function advanceProgress(
  progress: DriveProgress,
  fix: LocationFix,
  options: ProgressOptions,
): DriveProgress {
  if (isImplausibleJump(progress.lastFix, fix)) return progress;

  const speed = estimateSpeed(progress.speed, fix);
  const next = {
    ...progress,
    ...getMovement(progress, fix, speed),
    firstFix: progress.firstFix ?? fix,
    lastFix: fix,
    speed,
  };
  if (isAccurate(fix)) next.position = { ...fix, speedMps: speed.speedMps };
  // Without `isMeasured`, `speedMps` is the previous estimate and the displacement may be noise.
  const isConclusive = speed.isMeasured || next.stopFix !== null;
  if (isAccurate(fix) && isConclusive && next.position) {
    Object.assign(
      next,
      getArrival(next, next.position, fix, options),
      getTrackExtension(next, next.position, options.sampling),
    );
  }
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

function isImplausibleJump(
  previous: LocationFix | null,
  fix: LocationFix,
): boolean {
  if (!previous) return false;
  const minDistanceM =
    getDistanceM(previous, fix) - previous.accuracyM - fix.accuracyM;
  return (
    minDistanceM > (MAX_PLAUSIBLE_SPEED_MPS * (fix.ts - previous.ts)) / 1000
  );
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

function getArrival(
  { arrival, hasArrived, stopFix }: DriveProgress,
  position: TrackPoint,
  fix: LocationFix,
  { resumeSpeedMps }: ProgressOptions,
): Partial<DriveProgress> {
  if (!stopFix) {
    const isResumed =
      !hasArrived || getPeakSpeedMps(fix, position.speedMps) >= resumeSpeedMps;
    return isResumed ? { arrival: position, hasArrived: false } : {};
  }
  if (hasArrived) return {};
  if (!arrival) return { arrival: position, hasArrived: true };

  // With a distance filter, `position.ts` can be minutes later than the start of the stop.
  const approachMs =
    (1000 * getDistanceM(arrival, position)) / MAX_WALKING_SPEED_MPS;
  const ts = Math.min(position.ts, Math.round(arrival.ts + approachMs));
  return { arrival: { ...position, ts }, hasArrived: true };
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
