import {
  listDistinctPasses,
  METERS_PER_KM,
  type CrashCounts,
  type ScoredRoute,
} from '@scoring';

export interface ScoreSummary {
  /** `hotspotCount` and `crashCounts` count a repeatedly passed hotspot once. */
  hotspotCount: number;
  crashCounts: CrashCounts;
  /** `periodYears` is null when the route passes no hotspot, or hotspots with different periods. */
  periodYears: number | null;
  /** `referenceWeight` is the total weight at which a route of this length would score 100. */
  referenceWeight: number;
  /** `uncoveredPercent` includes `motorwayPercent`. */
  uncoveredPercent: number;
  motorwayPercent: number;
  /** `regionCodes` starts with the region that contains the largest share of the route. */
  regionCodes: string[];
}

export function summarizeScore(score: ScoredRoute): ScoreSummary {
  const hotspots = listDistinctPasses(score.passes).map(
    ({ hotspot }) => hotspot,
  );
  const countCrashes = (severity: keyof CrashCounts) =>
    hotspots.reduce((sum, hotspot) => sum + hotspot[severity], 0);
  const periods = new Set(hotspots.map(({ periodYears }) => periodYears));
  const regionCodes = hotspots.map(({ regionCode }) => regionCode);

  return {
    hotspotCount: hotspots.length,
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
        : (score.eRef * score.distanceM) / METERS_PER_KM,
    uncoveredPercent: Math.round(100 * (1 - score.coveredShare)),
    motorwayPercent: Math.round(100 * score.motorwayShare),
    regionCodes: [...new Set([score.regionCode, ...regionCodes])],
  };
}
