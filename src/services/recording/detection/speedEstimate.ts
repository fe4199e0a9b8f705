import { getDistanceM } from '@scoring';

import type { LocationFix } from '@/platform/recording';

/** Over a shorter time, position noise dominates a derived speed. */
const MIN_BASELINE_MS = 4_000;

/** One fix in three lies outside its reported accuracy; almost none lies twice as far. */
const ERROR_FACTOR = 2;

/** Indoors and between tall buildings, fixes jump this far whatever accuracy they claim. */
const SCATTER_SPAN_M = 120;

/** How far apart two fixes of a motionless phone can lie. */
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
  /** False when `speedMps` only carries the previous estimate forward. */
  isMeasured: boolean;
  /** The latest fix from which the phone has not clearly moved away. */
  baseline: LocationFix;
  previousBaseline: LocationFix;
  wasSpeedReported: boolean;
  /** The fixes jump to and fro by more than their reported accuracy. */
  isScattered: boolean;
}

/** Scatter begins with a jump back that no reported speed explains, and lasts until the phone leaves its span. */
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
 * Takes the reported speed, or derives one when there is none, and limits it to
 * what the displacement allows: a parked phone can report any speed.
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

  // Android's 0 also means "unknown", so it counts only right after a real reading.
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
