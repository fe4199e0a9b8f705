import type { CrashCounts, Hotspot, HotspotPass, RiskBand } from './types';

export const SEVERITY_WEIGHTS: CrashCounts = {
  fatal: 10,
  serious: 3,
  slight: 1,
};

export const MAX_SCORE = 100;
export const MAX_LOW_SCORE = 33;
export const MAX_MODERATE_SCORE = 66;

/** `RATIO_TOLERANCE` absorbs the floating-point error of a ratio: 100 * 0.285 is 28.499999999999996. */
export const RATIO_TOLERANCE = 1e-9;

export function getHotspotWeight({
  fatal,
  serious,
  slight,
  periodYears,
}: CrashCounts & { periodYears: number }): number {
  if (!(periodYears > 0)) {
    throw new RangeError(
      `periodYears must be positive, received ${periodYears}`,
    );
  }
  return (
    (SEVERITY_WEIGHTS.fatal * fatal +
      SEVERITY_WEIGHTS.serious * serious +
      SEVERITY_WEIGHTS.slight * slight) /
    periodYears
  );
}

export function getCrashCount({ fatal, serious, slight }: CrashCounts): number {
  return fatal + serious + slight;
}

export function getCrashesPerYear(hotspots: readonly Hotspot[]): number {
  return hotspots.reduce(
    (sum, hotspot) => sum + getCrashCount(hotspot) / hotspot.periodYears,
    0,
  );
}

export function getTotalWeight(passes: readonly HotspotPass[]): number {
  return passes.reduce((sum, { hotspot }) => sum + hotspot.weight, 0);
}

/** Converts `relativeExposure` to a score, rounded half up and capped at 100. */
export function getScore(relativeExposure: number): number {
  const score = Math.round(MAX_SCORE * (relativeExposure + RATIO_TOLERANCE));
  return Math.min(MAX_SCORE, score);
}

export function getRiskBand(score: number): RiskBand {
  if (score <= MAX_LOW_SCORE) return 'low';
  return score <= MAX_MODERATE_SCORE ? 'moderate' : 'high';
}
