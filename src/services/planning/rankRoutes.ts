import { isLowerRisk } from '@rules/routeComparison';
import { findSaferChoiceIndex, type RouteScore } from '@scoring';

import type { RouteOption } from './RoutingService';

export interface RankedRoute {
  route: RouteOption;
  /** `score` is null while the route's hotspots are not cached. */
  score: RouteScore | null;
  /** `scoreValue` is null when `score` is null or unscored. */
  scoreValue: number | null;
  /**
   * `distanceM` equals `score.distanceM`, which `ScoreDetails` displays, when `score` is available.
   */
  distanceM: number;
  isSaferChoice: boolean;
  isFastest: boolean;
  /**
   * `hasLowerRiskPerVehicle` is true when the fastest route is the safer choice and this route has
   * a lower risk per vehicle.
   */
  hasLowerRiskPerVehicle: boolean;
}

function hasLowerRisk(route: RouteOption, baseline: RouteOption): boolean {
  if (!route.risk || !baseline.risk) return false;
  return isLowerRisk(
    route.risk.weightPerMillionVehicles,
    baseline.risk.weightPerMillionVehicles,
  );
}

function getSortKey({ score, isSaferChoice, isFastest }: RankedRoute): number {
  if (score?.status !== 'scored') return isFastest ? -2 : Number.MAX_VALUE;
  return isSaferChoice ? -1 : score.relativeExposure;
}

/**
 * The first element is the default selection: the fastest route when it is unscored, and otherwise
 * the safer choice. The others follow by score. `routes` must be sorted by `durationS`.
 */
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
    .map((route, index) => {
      const score = scores?.[index] ?? null;
      return {
        route,
        score,
        scoreValue: score?.status === 'scored' ? score.score : null,
        distanceM: score?.distanceM ?? route.distanceM,
        isSaferChoice: index === saferIndex,
        isFastest: index === 0,
        hasLowerRiskPerVehicle:
          saferIndex === 0 && hasLowerRisk(route, routes[0]),
      };
    })
    .sort((first, second) => getSortKey(first) - getSortKey(second));
}
