import { isLessCovered } from '@rules/routeComparison';
import {
  getCrashesPerYear,
  listDistinctPasses,
  type ScoredRoute,
  type UnscoredRoute,
} from '@scoring';

import type { RankedRoute } from './rankRoutes';
import type { RouteOption } from './RoutingService';

/**
 * A relative difference in crash count or weight below `MIN_NOTABLE_DIFFERENCE` is reported as
 * `similar`.
 */
const MIN_NOTABLE_DIFFERENCE = 0.1;

export type CrashComparison =
  /** `ratio` is the crash count divided by the baseline's; it is `Infinity` when that is 0. */
  | { kind: 'fewer' | 'more'; ratio: number }
  | {
      kind:
        | 'similar'
        | 'lessSevere'
        | 'moreSevere'
        | 'unevenCoverage'
        | 'baselineUnscored'
        | 'lowerRiskPerVehicle';
    };

/**
 * `fastestIsSafer` requires one of `NO_WORSE_KINDS` against every alternative. A score is per km, so
 * the lowest-scoring route can have more crashes than a shorter one.
 */
const NO_WORSE_KINDS: CrashComparison['kind'][] = [
  'fewer',
  'lessSevere',
  'similar',
];

export type RouteComparisonResult =
  | { kind: 'unscored'; score: UnscoredRoute }
  | {
      kind:
        'onlyRoute' | 'fastestIsSafer' | 'fastestScoresLowest' | 'allSimilar';
    }
  | { kind: 'tradeOff'; baseline: RouteOption; crashes: CrashComparison };

/** Counts each hotspot once, and divides by `periodYears` because regions have different periods. */
function getRouteCrashesPerYear({ passes }: ScoredRoute): number {
  return getCrashesPerYear(
    listDistinctPasses(passes).map(({ hotspot }) => hotspot),
  );
}

function isNotablyLower(value: number, baseline: number): boolean {
  return value < baseline * (1 - MIN_NOTABLE_DIFFERENCE);
}

/** Returns true when the uncovered part of `score` could reverse the comparison with `other`. */
function hasUnevenCoverage(score: ScoredRoute, other: ScoredRoute): boolean {
  const isWorse =
    isNotablyLower(
      getRouteCrashesPerYear(other),
      getRouteCrashesPerYear(score),
    ) && other.totalWeight <= score.totalWeight;
  return isLessCovered(score.coveredShare, other.coveredShare) && !isWorse;
}

function compareCrashes(
  score: ScoredRoute,
  baseline: ScoredRoute,
): CrashComparison {
  if (hasUnevenCoverage(score, baseline) || hasUnevenCoverage(baseline, score))
    return { kind: 'unevenCoverage' };

  const count = getRouteCrashesPerYear(score);
  const baselineCount = getRouteCrashesPerYear(baseline);
  const ratio = count / baselineCount;
  const hasLessWeight = isNotablyLower(score.totalWeight, baseline.totalWeight);
  const hasMoreWeight = isNotablyLower(baseline.totalWeight, score.totalWeight);
  // `fewer` or `more` is returned only when the `totalWeight` comparison does not have the opposite
  // direction.
  if (isNotablyLower(count, baselineCount) && !hasMoreWeight)
    return { kind: 'fewer', ratio };
  if (isNotablyLower(baselineCount, count) && !hasLessWeight)
    return { kind: 'more', ratio };
  if (hasLessWeight) return { kind: 'lessSevere' };
  return { kind: hasMoreWeight ? 'moreSevere' : 'similar' };
}

function compareWithBaseline(
  selected: RankedRoute,
  score: ScoredRoute,
  baseline: RankedRoute,
): CrashComparison {
  if (selected.hasLowerRiskPerVehicle) return { kind: 'lowerRiskPerVehicle' };
  if (baseline.score?.status !== 'scored') return { kind: 'baselineUnscored' };
  return compareCrashes(score, baseline.score);
}

/**
 * Compares `selected` with the fastest route or, when it is the fastest, with the safer choice.
 * Returns null while `selected.score` is null.
 */
export function compareRoutes(
  ranking: RankedRoute[],
  selected: RankedRoute,
): RouteComparisonResult | null {
  const { score } = selected;
  if (!score) return null;
  if (score.status === 'unscored') return { kind: 'unscored', score };

  const others = ranking.filter((option) => option !== selected);
  if (others.length === 0) return { kind: 'onlyRoute' };
  const baseline = others.find((option) =>
    selected.isFastest ? option.isSaferChoice : option.isFastest,
  );
  if (baseline)
    return {
      kind: 'tradeOff',
      baseline: baseline.route,
      crashes: compareWithBaseline(selected, score, baseline),
    };
  const comparisonKinds = others.map(
    (other) => compareWithBaseline(selected, score, other).kind,
  );
  if (
    others.some((other) => other.hasLowerRiskPerVehicle) ||
    !comparisonKinds.every((kind) => NO_WORSE_KINDS.includes(kind))
  )
    return { kind: 'fastestScoresLowest' };
  const areAllSimilar = comparisonKinds.every((kind) => kind === 'similar');
  return { kind: areAllSimilar ? 'allSimilar' : 'fastestIsSafer' };
}
