import { findSaferChoiceIndex, type RouteScore } from '@scoring';

import type { RouteOption } from './RoutingService';

/** Below this share of crash weight, the difference is within the data's noise. */
const MIN_NOTABLE_REDUCTION = 0.1;

export interface RankedRoute {
  route: RouteOption;
  /** Null while the hotspots are not on the phone. */
  score: RouteScore | null;
  /** Null when `score` is null or unscored. */
  scoreValue: number | null;
  isSaferChoice: boolean;
  isFastest: boolean;
}

export type RouteComparisonResult =
  | { kind: 'avoidsExposure'; avoidedPercent: number }
  | {
      kind:
        | 'fastestIsSafer'
        | 'hardlyDiffer'
        | 'fastestUnscored'
        | 'onlyRoute'
        | 'outsideCoverage'
        | 'tooShort';
    };

function getSortKey({ score, isSaferChoice }: RankedRoute): number {
  if (isSaferChoice) return -1;
  return score?.status === 'scored' ? score.relativeExposure : Number.MAX_VALUE;
}

/** The safer choice first, then by score, then the unscored routes. `routes` is fastest first. */
export function rankRoutes(
  routes: RouteOption[],
  scores: RouteScore[] | null,
): RankedRoute[] {
  const saferIndex =
    scores &&
    findSaferChoiceIndex(
      scores.map((score, index) => ({
        score,
        durationS: routes[index].durationS,
      })),
    );
  return routes
    .map((route, index) => ({
      route,
      score: scores?.[index] ?? null,
      scoreValue: getScoreValue(scores?.[index] ?? null),
      isSaferChoice: index === saferIndex,
      isFastest: index === 0,
    }))
    .sort((first, second) => getSortKey(first) - getSortKey(second));
}

/** The share of `baseline`'s crash weight that `candidate` avoids; 0 when either is unscored. */
function getReduction(
  candidate: RouteScore | null,
  baseline: RouteScore | null,
): number {
  if (
    candidate?.status !== 'scored' ||
    baseline?.status !== 'scored' ||
    baseline.totalWeight === 0
  )
    return 0;
  return 1 - candidate.totalWeight / baseline.totalWeight;
}

/** What choosing the safer route buys. Null while there are no scores. */
export function compareRoutes(
  ranking: RankedRoute[],
): RouteComparisonResult | null {
  const [safer] = ranking;
  const fastest = ranking.find(({ isFastest }) => isFastest);
  if (!safer?.score || !fastest) return null;
  if (safer.score.status === 'unscored')
    return {
      kind: safer.score.reason === 'tooShort' ? 'tooShort' : 'outsideCoverage',
    };
  if (ranking.length === 1) return { kind: 'onlyRoute' };
  if (fastest.score?.status !== 'scored') return { kind: 'fastestUnscored' };

  if (safer === fastest) {
    const isEveryRouteClose = ranking.every(
      ({ score }) =>
        score?.status === 'scored' &&
        getReduction(safer.score, score) < MIN_NOTABLE_REDUCTION,
    );
    return { kind: isEveryRouteClose ? 'hardlyDiffer' : 'fastestIsSafer' };
  }
  const reduction = getReduction(safer.score, fastest.score);
  if (reduction < MIN_NOTABLE_REDUCTION) return { kind: 'hardlyDiffer' };
  return {
    kind: 'avoidsExposure',
    avoidedPercent: Math.round(reduction * 100),
  };
}

function getScoreValue(score: RouteScore | null): number | null {
  return score?.status === 'scored' ? score.score : null;
}
