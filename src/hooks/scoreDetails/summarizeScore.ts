import type { CrashCounts, ScoredRoute } from '@scoring';

export interface ScoreSummary {
  crashCounts: CrashCounts;
  /** Null when the route passes no hotspot, or hotspots with different periods. */
  periodYears: number | null;
  /** The total weight at which a route of this length would score 100. */
  referenceWeight: number;
  uncoveredPercent: number;
  /** The region with the longest share comes first. */
  regionCodes: string[];
}

export function summarizeScore(score: ScoredRoute): ScoreSummary {
  const hotspots = score.passes.map(({ hotspot }) => hotspot);
  const countCrashes = (severity: keyof CrashCounts) =>
    hotspots.reduce((sum, hotspot) => sum + hotspot[severity], 0);
  const periods = new Set(hotspots.map(({ periodYears }) => periodYears));
  const regionCodes = hotspots.map(({ regionCode }) => regionCode);

  return {
    crashCounts: {
      fatal: countCrashes('fatal'),
      serious: countCrashes('serious'),
      slight: countCrashes('slight'),
    },
    periodYears: periods.size === 1 ? hotspots[0].periodYears : null,
    // `relativeExposure` already accounts for per-region `eRef` values and for gaps.
    referenceWeight:
      score.relativeExposure > 0
        ? score.totalWeight / score.relativeExposure
        : (score.eRef * score.distanceM) / 1000,
    uncoveredPercent: Math.round(100 * (1 - score.coveredShare)),
    regionCodes: [...new Set([score.regionCode, ...regionCodes])],
  };
}
