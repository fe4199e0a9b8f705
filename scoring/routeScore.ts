import { isPointCovered, measureRegionShares } from './coverage';
import {
  getRiskBand,
  getScore,
  getTotalWeight,
  RATIO_TOLERANCE,
} from './formula';
import { METERS_PER_KM } from './geodesy';
import { LENGTH_TOLERANCE_M, matchHotspots } from './matching';
import { measurePath, type MeasuredPath } from './path';
import type {
  HotspotPass,
  LatLon,
  PathRange,
  RouteScore,
  ScoringRegion,
  UnscoredReason,
} from './types';
import {
  buildRiskProfile,
  findRiskStretches,
  type RelativePass,
} from './windows';

export const MIN_SCORED_LENGTH_M = 500;
export const MIN_COVERED_SHARE = 0.8;
const MAX_GAP_SHARE = 0.5;

/** Boundary crossings are located to about a millimeter. */
const COVERAGE_TOLERANCE_M = 0.01;

export interface RouteCandidate {
  score: RouteScore;
  durationS: number;
}

export function scoreRoute(
  points: readonly LatLon[],
  regions: readonly ScoringRegion[],
): RouteScore {
  return scorePath(measurePath(points), [], regions);
}

/** Like `scoreRoute`, but also requires the first and last point to be covered. */
export function scorePlannedRoute(
  points: readonly LatLon[],
  regions: readonly ScoringRegion[],
): RouteScore {
  const result = scoreRoute(points, regions);
  if (result.status === 'unscored') return result;

  const areEndsCovered = [points[0], points[points.length - 1]].every((end) =>
    regions.some(({ coveragePolygon }) => isPointCovered(end, coveragePolygon)),
  );
  if (areEndsCovered) return result;
  const { distanceM, coveredShare } = result;
  return {
    status: 'unscored',
    reason: 'outsideCoverage',
    distanceM,
    coveredShare,
  };
}

/** The lowest unrounded score, then the shortest time; null when no route is scored. */
export function findSaferChoiceIndex(
  candidates: readonly RouteCandidate[],
): number | null {
  const ranking = candidates
    .flatMap(({ score, durationS }, index) =>
      score.status === 'scored'
        ? [{ index, durationS, exposure: score.relativeExposure }]
        : [],
    )
    .sort((a, b) =>
      Math.abs(a.exposure - b.exposure) > RATIO_TOLERANCE
        ? a.exposure - b.exposure
        : a.durationS - b.durationS,
    );
  return ranking.length > 0 ? ranking[0].index : null;
}

export function scorePath(
  path: MeasuredPath,
  gaps: readonly PathRange[],
  regions: readonly ScoringRegion[],
): RouteScore {
  const distanceM = path.lengthM;
  const shares = measureRegionShares(path, regions);
  const coveredM = shares.reduce((sum, { lengthM }) => sum + lengthM, 0);
  const coveredShare = distanceM > 0 ? Math.min(1, coveredM / distanceM) : 0;
  const gapM = gaps.reduce((sum, gap) => sum + gap.endM - gap.startM, 0);

  const reason = findUnscoredReason(distanceM, coveredM, gapM);
  if (reason) return { status: 'unscored', reason, distanceM, coveredShare };

  const hotspots = regions.flatMap((region) => region.hotspots);
  const passes = matchHotspots(path, gaps, hotspots);
  const relativePasses = addRelativeWeights(passes, regions);
  const observedKm = (distanceM - gapM) / METERS_PER_KM;
  const totalWeight = getTotalWeight(passes);
  const relativeExposure =
    relativePasses.reduce((sum, pass) => sum + pass.relativeWeight, 0) /
    observedKm;
  const score = getScore(relativeExposure);
  return {
    status: 'scored',
    score,
    band: getRiskBand(score),
    regionCode: shares[0].region.regionCode,
    eRef: shares[0].region.eRef,
    distanceM,
    coveredShare,
    totalWeight,
    exposure: totalWeight / observedKm,
    relativeExposure,
    passes,
    stretches: findRiskStretches(relativePasses, distanceM),
    profile: buildRiskProfile(relativePasses, distanceM),
  };
}

function findUnscoredReason(
  distanceM: number,
  coveredM: number,
  gapM: number,
): UnscoredReason | null {
  if (distanceM + LENGTH_TOLERANCE_M < MIN_SCORED_LENGTH_M) return 'tooShort';
  if (coveredM + COVERAGE_TOLERANCE_M < MIN_COVERED_SHARE * distanceM) {
    return 'outsideCoverage';
  }
  if (gapM - LENGTH_TOLERANCE_M > MAX_GAP_SHARE * distanceM) {
    return 'mostlyGaps';
  }
  return null;
}

function addRelativeWeights(
  passes: readonly HotspotPass[],
  regions: readonly ScoringRegion[],
): RelativePass[] {
  const eRefs = new Map(
    regions.map((region) => [region.regionCode, region.eRef]),
  );
  return passes.map(({ hotspot, offsetM }) => {
    const eRef = eRefs.get(hotspot.regionCode);
    if (eRef === undefined || !(eRef > 0)) {
      throw new RangeError(
        `eRef of region ${hotspot.regionCode} must be positive, received ${eRef}`,
      );
    }
    return { hotspot, offsetM, relativeWeight: hotspot.weight / eRef };
  });
}
