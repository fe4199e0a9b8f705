import {
  getRegionOutline,
  isPointCovered,
  listRangesByPolygon,
} from './coverage';
import {
  getRiskBand,
  getScore,
  getTotalWeight,
  RATIO_TOLERANCE,
} from './formula';
import { METERS_PER_KM } from './geodesy';
import { LENGTH_TOLERANCE_M, matchHotspots } from './matching';
import { inferMotorwayRanges, type TrackEvidence } from './motorwayInference';
import { listPointOffsetsM, measurePath, type MeasuredPath } from './path';
import { getRangesLengthM, intersectRanges, mergeRanges } from './ranges';
import type {
  HotspotPass,
  IndexRange,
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

/**
 * `SCORING_VERSION` increases with each change of the formula, which makes stored trip scores
 * stale.
 */
export const SCORING_VERSION = 2;

export const MIN_SCORED_LENGTH_M = 500;
export const MIN_COVERED_SHARE = 0.8;
const MAX_GAP_SHARE = 0.5;

/**
 * `COVERAGE_TOLERANCE_M` allows for the error of a boundary crossing's offset, which is about a
 * millimeter.
 */
const COVERAGE_TOLERANCE_M = 0.01;

export interface RouteCandidate {
  score: RouteScore;
  durationS: number;
}

interface PathContext extends Partial<TrackEvidence> {
  /**
   * `motorwayRanges` lists the ranges that are known to be on a motorway; they are inferred when it
   * is absent.
   */
  motorwayRanges?: PathRange[];
  hasUncoveredEnd?: boolean;
}

interface PathLengths {
  distanceM: number;
  coveredM: number;
  motorwayM: number;
  gapM: number;
}

export function scoreRoute(
  points: readonly LatLon[],
  regions: readonly ScoringRegion[],
): RouteScore {
  return scorePath(measurePath(points), regions, {});
}

/**
 * Scores a route as `scoreRoute` does, but also requires the first and last point to be covered.
 * `motorwayRanges` come from the router; they are inferred when absent.
 */
export function scorePlannedRoute(
  points: readonly LatLon[],
  regions: readonly ScoringRegion[],
  motorwayRanges?: readonly IndexRange[],
): RouteScore {
  const path = measurePath(points);
  const ends = [...points.slice(0, 1), ...points.slice(-1)];
  return scorePath(path, regions, {
    motorwayRanges:
      motorwayRanges && convertIndexRanges(points, motorwayRanges),
    hasUncoveredEnd: !ends.every((end) =>
      regions.some((region) => isPointCovered(end, getRegionOutline(region))),
    ),
  });
}

/** Returns true when `result` is unscored for a coverage below `MIN_COVERED_SHARE` or an uncovered endpoint. */
export function isCoverageInsufficient(result: RouteScore): boolean {
  return (
    result.status === 'unscored' &&
    (result.reason === 'outsideCoverage' || result.reason === 'omittedMotorway')
  );
}

/**
 * Returns the index in `candidates` of the lowest unrounded score, with ties resolved by
 * `durationS`; null when none is scored.
 */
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
  regions: readonly ScoringRegion[],
  context: PathContext,
): RouteScore {
  const { gaps = [], hasUncoveredEnd = false } = context;
  const shares = measureRegionShares(path, regions, context);
  const omittedRanges = shares.flatMap((share) => share.omittedRanges);
  const distanceM = path.lengthM;
  const motorwayM = getRangesLengthM(omittedRanges);
  const coveredM = shares.reduce((sum, share) => sum + share.coveredM, 0);
  const gapM = getRangesLengthM(gaps);
  const reason = findUnscoredReason(
    { distanceM, coveredM, motorwayM, gapM },
    hasUncoveredEnd,
  );

  const hotspots =
    reason === 'tooShort' ? [] : regions.flatMap((region) => region.hotspots);
  const passes = matchHotspots(path, hotspots, {
    excludedRanges: mergeRanges([...gaps, ...omittedRanges]),
    motorwayRanges: context.motorwayRanges ?? context.fastRanges,
  });
  const relativePasses = addRelativeWeights(passes, regions);
  const getShare = (lengthM: number): number =>
    distanceM > 0 ? Math.max(0, Math.min(1, lengthM / distanceM)) : 0;
  const measures = {
    distanceM,
    coveredShare: getShare(coveredM),
    motorwayShare: getShare(motorwayM),
    passes,
    stretches: findRiskStretches(relativePasses, distanceM),
  };
  if (reason) return { status: 'unscored', reason, ...measures };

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
    totalWeight,
    exposure: totalWeight / observedKm,
    relativeExposure,
    profile: buildRiskProfile(relativePasses, distanceM),
    ...measures,
  };
}

function convertIndexRanges(
  points: readonly LatLon[],
  ranges: readonly IndexRange[],
): PathRange[] {
  const offsetsM = ranges.length > 0 ? listPointOffsetsM(points) : [];
  return mergeRanges(
    ranges.map(({ startIndex, endIndex }) => ({
      startM: offsetsM[startIndex],
      endM: offsetsM[endIndex],
    })),
  );
}

/**
 * Returns the shares of the regions, ordered by descending `coveredM`, which excludes the region's
 * `omittedRanges`.
 */
function measureRegionShares(
  path: MeasuredPath,
  regions: readonly ScoringRegion[],
  { gaps = [], fastRanges = [], motorwayRanges }: PathContext,
): { region: ScoringRegion; coveredM: number; omittedRanges: PathRange[] }[] {
  const listOmittedRanges = (
    { omittedMotorways }: ScoringRegion,
    ranges: PathRange[],
  ): PathRange[] => {
    if (!omittedMotorways || ranges.length === 0) return [];
    return motorwayRanges
      ? intersectRanges(ranges, motorwayRanges)
      : inferMotorwayRanges(path, ranges, omittedMotorways, {
          gaps,
          fastRanges,
        });
  };
  return listRangesByPolygon(path, regions.map(getRegionOutline))
    .map((ranges, index) => {
      const omittedRanges = listOmittedRanges(regions[index], ranges);
      const coveredM =
        getRangesLengthM(ranges) - getRangesLengthM(omittedRanges);
      return { region: regions[index], coveredM, omittedRanges };
    })
    .sort((a, b) => b.coveredM - a.coveredM);
}

function findUnscoredReason(
  { distanceM, coveredM, motorwayM, gapM }: PathLengths,
  hasUncoveredEnd: boolean,
): UnscoredReason | null {
  if (distanceM + LENGTH_TOLERANCE_M < MIN_SCORED_LENGTH_M) return 'tooShort';
  if (hasUncoveredEnd) return 'outsideCoverage';
  if (coveredM + COVERAGE_TOLERANCE_M < MIN_COVERED_SHARE * distanceM) {
    const outsideM = distanceM - coveredM - motorwayM;
    return motorwayM > outsideM ? 'omittedMotorway' : 'outsideCoverage';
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
