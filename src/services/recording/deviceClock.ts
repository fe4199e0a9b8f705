import { getDistanceM } from '@scoring';

import type { LocationFix } from '@/platform/recording';

import type { DetectionState } from './detection/detectionState';
import type { Drive } from './detection/drive';
import { MAX_CLOCK_SKEW_MS } from './detection/fixFilter';
import { GEOFENCE_RADIUS_M } from './detection/thresholds';

/** `MIN_BACKWARD_CHANGE_MS` exceeds the delay between reading `time` and reading `uptimeMs`. */
const MIN_BACKWARD_CHANGE_MS = 10_000;
/** A forward clock change below `MIN_FORWARD_CHANGE_MS` is shorter than every drive timeout. */
const MIN_FORWARD_CHANGE_MS = 120_000;
/** `MAX_FORWARD_CHANGE_UPTIME_MS` is twice the longest fix interval. */
const MAX_FORWARD_CHANGE_UPTIME_MS = 30_000;
/** A skew is systematic when it varies by at most `SKEW_TOLERANCE_MS` over `MIN_SKEW_DURATION_MS`. */
const SKEW_TOLERANCE_MS = 2_000;
const MIN_SKEW_DURATION_MS = 3_000;

/** `time` is the adjustable system clock; `uptimeMs` is monotonic, but pauses during deep sleep. */
export interface ClockReading {
  time: number;
  uptimeMs: number;
}

/**
 * `FixTimeCorrection` is required because Android can timestamp fixes with satellite time, which
 * differs from an incorrect system clock.
 */
export interface FixTimeCorrection {
  /** `offsetMs` is added to the `ts` of every fix. */
  offsetMs: number;
  /** `candidate` records the first event whose latest fix had a skew other than `offsetMs`. */
  candidate: { offsetMs: number; time: number } | null;
}

export const NO_CORRECTION: FixTimeCorrection = {
  offsetMs: 0,
  candidate: null,
};

/**
 * Returns the change of the system clock between `previous` and `current`, or 0. Deep sleep
 * resembles a forward change, so a forward change also requires `fix` to continue the track of
 * `drive`.
 */
export function detectClockChangeMs(
  previous: ClockReading,
  current: ClockReading,
  drive: Drive | null,
  fix: LocationFix | undefined,
): number {
  const hasRebooted = current.uptimeMs < previous.uptimeMs;
  const elapsedMs = current.uptimeMs - (hasRebooted ? 0 : previous.uptimeMs);
  const changeMs = Math.round(current.time - previous.time - elapsedMs);
  if (changeMs <= -MIN_BACKWARD_CHANGE_MS) return changeMs;

  const position = drive?.progress.position;
  if (!position || !fix || hasRebooted) return 0;
  const reachM =
    GEOFENCE_RADIUS_M +
    (position.speedMps * MAX_FORWARD_CHANGE_UPTIME_MS) / 1000;
  return changeMs >= MIN_FORWARD_CHANGE_MS &&
    elapsedMs <= MAX_FORWARD_CHANGE_UPTIME_MS &&
    getDistanceM(position, fix) <= reachM
    ? changeMs
    : 0;
}

/** Adds `changeMs` to the timestamps of `state`, except `drive.progress`, which must be replayed. */
export function shiftTimestamps(
  state: DetectionState,
  changeMs: number,
): DetectionState {
  const shift = <Value extends { ts: number }>(value: Value): Value => ({
    ...value,
    ts: value.ts + changeMs,
  });
  const { drive, parkedFix } = state;
  return {
    ...state,
    pausedDrive: null,
    parkedFix: parkedFix && shift(parkedFix),
    closedTs: state.closedTs + changeMs,
    drive: drive && {
      ...drive,
      openedAt: drive.openedAt + changeMs,
      afterTs: drive.afterTs + changeMs,
      parkedFix: drive.parkedFix && shift(drive.parkedFix),
      modeChanges: drive.modeChanges.map(shift),
      nonAutomotiveSince: null,
    },
  };
}

/**
 * Adopts the skew of `fix` as `offsetMs` once it has been constant for `MIN_SKEW_DURATION_MS`, which
 * excludes one delayed batch, or at once when the system clock has just changed.
 */
export function updateFixTimeCorrection(
  correction: FixTimeCorrection,
  fix: LocationFix,
  now: number,
  hasClockChanged: boolean,
): FixTimeCorrection {
  const { candidate } = correction;
  const offsetMs = Math.round(now - fix.ts);
  if (hasClockChanged) return { offsetMs, candidate: null };
  if (Math.abs(offsetMs - correction.offsetMs) <= MAX_CLOCK_SKEW_MS)
    return { ...correction, candidate: null };
  if (!candidate || Math.abs(offsetMs - candidate.offsetMs) > SKEW_TOLERANCE_MS)
    return { ...correction, candidate: { offsetMs, time: now } };
  return now - candidate.time >= MIN_SKEW_DURATION_MS
    ? { offsetMs, candidate: null }
    : correction;
}
