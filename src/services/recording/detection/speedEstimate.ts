import { getDistanceM } from '@scoring';

import type { LocationFix } from '@/platform/recording';

/** Over an interval below `MIN_BASELINE_MS`, position noise dominates a derived speed. */
const MIN_BASELINE_MS = 4_000;

/** `accuracyM` is a 68% confidence radius; twice that radius contains almost every fix. */
const ERROR_FACTOR = 2;

/**
 * `SCATTER_SPAN_M` is the diameter of multipath error indoors and in urban canyons, regardless of
 * `accuracyM`.
 */
const SCATTER_SPAN_M = 120;

/** Returns the maximum expected distance between `first` and `second` for a stationary device. */
export function getNoiseM(
  first: LocationFix,
  second: LocationFix,
  isScattered = false,
): number {
  return Math.max(
    ERROR_FACTOR * Math.hypot(first.accuracyM, second.accuracyM),
    isScattered ? SCATTER_SPAN_M : 0,
  );
}

export interface SpeedEstimate {
  speedMps: number;
  /** `isMeasured` is false when `speedMps` is copied from the previous estimate. */
  isMeasured: boolean;
  /**
   * `baseline` is the reference fix for derived speeds; it is replaced when the displacement
   * exceeds `getNoiseM`.
   */
  baseline: LocationFix;
  previousBaseline: LocationFix;
  wasSpeedReported: boolean;
  /** `isScattered` is true while the positions oscillate by more than their `accuracyM`. */
  isScattered: boolean;
}

/**
 * Returns true when `fix` reverses direction without a `speedMps`, and on later fixes until the
 * displacement from `baseline` exceeds `SCATTER_SPAN_M`.
 */
function detectScatter(
  { baseline, previousBaseline, isScattered }: SpeedEstimate,
  fix: LocationFix,
): boolean {
  const distanceM = getDistanceM(baseline, fix);
  if (fix.speedMps || distanceM > SCATTER_SPAN_M) return false;
  if (isScattered) return true;
  return (
    distanceM > getNoiseM(baseline, fix) &&
    getDistanceM(previousBaseline, fix) <
      getDistanceM(previousBaseline, baseline)
  );
}

/**
 * Uses `fix.speedMps`, or derives the speed from the displacement. The result is capped by the
 * displacement, because a stationary receiver can report a nonzero speed.
 */
export function estimateSpeed(
  previous: SpeedEstimate | null,
  fix: LocationFix,
): SpeedEstimate {
  const wasSpeedReported = Boolean(fix.speedMps);
  if (!previous) {
    return {
      speedMps: fix.speedMps ?? 0,
      isMeasured: wasSpeedReported,
      baseline: fix,
      previousBaseline: fix,
      wasSpeedReported,
      isScattered: false,
    };
  }

  const { baseline } = previous;
  const elapsedS = (fix.ts - baseline.ts) / 1000;
  const distanceM = getDistanceM(baseline, fix);
  const isScattered = detectScatter(previous, fix);
  const noiseM = getNoiseM(baseline, fix, isScattered);
  const isDisplaced =
    distanceM > noiseM && fix.ts - baseline.ts >= MIN_BASELINE_MS;

  // Android reports an unknown speed as 0, so 0 is accepted only directly after a nonzero
  // `speedMps`.
  const reportedMps =
    wasSpeedReported || previous.wasSpeedReported ? fix.speedMps : null;
  const measuredMps =
    reportedMps ?? (isDisplaced ? distanceM / elapsedS : null);
  const isMuchMoreAccurate = fix.accuracyM < baseline.accuracyM / 2;
  return {
    speedMps: Math.min(
      measuredMps ?? previous.speedMps,
      (distanceM + noiseM) / elapsedS,
    ),
    isMeasured: measuredMps !== null,
    baseline: isDisplaced || isMuchMoreAccurate ? fix : baseline,
    previousBaseline: isDisplaced ? baseline : previous.previousBaseline,
    wasSpeedReported,
    isScattered,
  };
}
