import {
  getBearingDeg,
  getDestinationPoint,
  getDistanceM,
  getTurnDeg,
} from '@scoring';

import type { LocationFix } from '@/platform/recording';

/** Below `MIN_DRIVING_SPEED_MPS`, the car is stopped or the driver is on foot. */
export const MIN_DRIVING_SPEED_MPS = 2.5;

const MIN_BEARING_SPEED_MPS = 1.5;
const MIN_BASELINE_M = 15;
const MAX_ACCELERATION_MPS2 = 4;
/** A fix `MIN_JUMP_M` from its predicted position begins or ends a multipath burst. */
const MIN_JUMP_M = 15;
const JUMP_ACCURACY_FACTOR = 2.5;
const MAX_MULTIPATH_DURATION_MS = 6000;
/**
 * After a gap longer than `MAX_JUMP_GAP_S`, the predicted position is too uncertain to detect a
 * jump.
 */
const MAX_JUMP_GAP_S = 2;
/** `MAX_FIX_INTERVAL_S` is the fix interval of saver mode; a longer gap is a loss of signal. */
const MAX_FIX_INTERVAL_S = 15;

const MAX_ACCURACY_M = 100;
const GOOD_ACCURACY_M = 50;
/**
 * For `GOOD_FIX_LIFETIME_MS` after a fix within `GOOD_ACCURACY_M`, extrapolation is better than a
 * worse fix.
 */
const GOOD_FIX_LIFETIME_MS = 15_000;

export interface CarMotion {
  fix: LocationFix;
  speedMps: number;
  /**
   * `headingDeg` retains its last value while the car is stopped, and is null until the car has
   * moved.
   */
  headingDeg: number | null;
  accelerationMps2: number;
  turnRateDegPerS: number;
  /** `gapS` is the time since the previous fix, up to `MAX_FIX_INTERVAL_S`; null for the first fix. */
  gapS: number | null;
  /** `fixIntervalS` is the expected time to the next fix: the shorter of the last two gaps. */
  fixIntervalS: number;
  /** Fixes before `multipathEndTs` are assumed to be displaced by multipath. */
  multipathEndTs: number;
  /** `baseline` is the fix from which displacement is measured when the receiver reports no speed. */
  baseline: LocationFix;
  /**
   * `hasReportedSpeed` is true after a positive speed. Android reports an unknown speed as 0, so 0
   * is accepted only after that.
   */
  hasReportedSpeed: boolean;
}

export function isUsableFix(
  previous: CarMotion | null,
  fix: LocationFix,
): boolean {
  if (fix.accuracyM > MAX_ACCURACY_M) return false;
  if (!previous) return true;
  const elapsedMs = fix.ts - previous.fix.ts;
  const hasBetterFix =
    previous.fix.accuracyM <= GOOD_ACCURACY_M &&
    elapsedMs < GOOD_FIX_LIFETIME_MS;
  // A negative `elapsedMs` indicates a change of the system clock.
  return elapsedMs !== 0 && (fix.accuracyM <= GOOD_ACCURACY_M || !hasBetterFix);
}

export function estimateMotion(
  previous: CarMotion | null,
  fix: LocationFix,
): CarMotion {
  const reportedSpeedMps = fix.speedMps ?? 0;
  const reportedHeadingDeg =
    reportedSpeedMps >= MIN_BEARING_SPEED_MPS ? fix.bearingDeg : null;
  if (!previous || fix.ts < previous.fix.ts) {
    return {
      fix,
      speedMps: reportedSpeedMps,
      headingDeg: reportedHeadingDeg,
      accelerationMps2: 0,
      turnRateDegPerS: 0,
      gapS: null,
      fixIntervalS: 1,
      multipathEndTs: 0,
      baseline: fix,
      hasReportedSpeed: reportedSpeedMps > 0,
    };
  }

  const elapsedS = (fix.ts - previous.fix.ts) / 1000;
  const hasReportedSpeed = previous.hasReportedSpeed || reportedSpeedMps > 0;
  const displacement = measureDisplacement(previous, fix);
  const speedMps =
    hasReportedSpeed && fix.speedMps !== null
      ? fix.speedMps
      : Math.min(
          displacement.speedMps,
          previous.speedMps + MAX_ACCELERATION_MPS2 * elapsedS,
        );
  const derivedHeadingDeg =
    speedMps >= MIN_BEARING_SPEED_MPS ? displacement.bearingDeg : null;
  const headingDeg =
    reportedHeadingDeg ?? derivedHeadingDeg ?? previous.headingDeg;
  const gapS = Math.min(elapsedS, MAX_FIX_INTERVAL_S);
  return {
    fix,
    speedMps,
    headingDeg,
    accelerationMps2: (speedMps - previous.speedMps) / elapsedS,
    turnRateDegPerS:
      getTurnDeg(previous.headingDeg ?? headingDeg ?? 0, headingDeg ?? 0) /
      elapsedS,
    gapS,
    fixIntervalS: Math.max(1, Math.min(gapS, previous.gapS ?? gapS)),
    multipathEndTs: getMultipathEndTs(previous, fix),
    baseline: displacement.bearingDeg === null ? previous.baseline : fix,
    hasReportedSpeed,
  };
}

export function isMultipath({ fix, multipathEndTs }: CarMotion): boolean {
  return fix.ts < multipathEndTs;
}

function getMultipathEndTs(previous: CarMotion, fix: LocationFix): number {
  const { headingDeg, speedMps, multipathEndTs } = previous;
  const elapsedS = (fix.ts - previous.fix.ts) / 1000;
  if (headingDeg === null || elapsedS > MAX_JUMP_GAP_S) return multipathEndTs;

  // After a sharp turn, only the bearing of `fix` predicts its position.
  const errorsM = [headingDeg, fix.bearingDeg ?? headingDeg].map((bearingDeg) =>
    getDistanceM(
      getDestinationPoint(previous.fix, bearingDeg, speedMps * elapsedS),
      fix,
    ),
  );
  const minJumpM = Math.max(
    MIN_JUMP_M * elapsedS,
    MIN_JUMP_M,
    JUMP_ACCURACY_FACTOR * fix.accuracyM,
  );
  if (Math.min(...errorsM) < minJumpM) return multipathEndTs;
  return isMultipath(previous) ? 0 : fix.ts + MAX_MULTIPATH_DURATION_MS;
}

/** Returns a null `bearingDeg` while the distance from `baseline` is within the position error. */
function measureDisplacement(
  { baseline, speedMps }: CarMotion,
  fix: LocationFix,
): { speedMps: number; bearingDeg: number | null } {
  const distanceM = getDistanceM(baseline, fix);
  const elapsedS = (fix.ts - baseline.ts) / 1000;
  const minDistanceM = Math.max(MIN_BASELINE_M, fix.accuracyM);
  return distanceM >= minDistanceM
    ? {
        speedMps: distanceM / elapsedS,
        bearingDeg: getBearingDeg(baseline, fix),
      }
    : {
        speedMps: Math.min(speedMps, minDistanceM / elapsedS),
        bearingDeg: null,
      };
}
