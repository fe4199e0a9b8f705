import {
  isCoverageInsufficient,
  listDistinctPasses,
  type RiskBand,
  type RouteScore,
  type UnscoredReason,
} from '@scoring';

const SIGNIFICANT_DIGITS = 10;

interface RouteReport {
  status: RouteScore['status'];
  /** `reason` is present only when the route is unscored. */
  reason?: UnscoredReason;
  score: number | null;
  band: RiskBand | null;
  distanceM: number;
  totalWeight: number | null;
  exposure: number | null;
  hotspotIds: string[];
  feedbackKinds: ('highRiskStretch' | 'outsideCoverage')[];
}

/** Returns null measures for an unscored `result`, because 0 means a route without crashes. */
export function buildRouteReport(result: RouteScore): RouteReport {
  const distanceM = Math.round(result.distanceM);
  const hotspotIds = listDistinctPasses(result.passes).map(
    ({ hotspot }) => hotspot.id,
  );
  if (result.status === 'unscored') {
    return {
      status: result.status,
      reason: result.reason,
      score: null,
      band: null,
      distanceM,
      totalWeight: null,
      exposure: null,
      hotspotIds,
      feedbackKinds: isCoverageInsufficient(result) ? ['outsideCoverage'] : [],
    };
  }
  return {
    status: result.status,
    score: result.score,
    band: result.band,
    distanceM,
    totalWeight: roundMeasure(result.totalWeight),
    exposure: roundMeasure(result.exposure),
    hotspotIds,
    feedbackKinds: result.stretches.map(() => 'highRiskStretch'),
  };
}

function roundMeasure(value: number): number {
  return Number(value.toPrecision(SIGNIFICANT_DIGITS));
}
