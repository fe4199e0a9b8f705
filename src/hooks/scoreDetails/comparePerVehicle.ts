import { isLowerRisk } from '@rules/routeComparison';

import type { RouteOption } from '@/services/planning/RoutingService';

/**
 * When `ratio` is at least `MIN_FACTOR`, the difference is stated as a factor instead of a
 * percentage.
 */
const MIN_FACTOR = 2;

const MIN_MIXED_SHARE = 0.05;
const MIN_COUNTED_SHARE = 0.95;

export interface PerVehicleComparison {
  /**
   * `baseline` is the fastest route or, when the fastest route is selected, the alternative with
   * the lowest risk per vehicle.
   */
  baseline: RouteOption;
  isBaselineFastest: boolean;
  /** `ratio` is the selected route's risk per vehicle divided by that of `baseline`. */
  ratio: number;
  result: 'lower' | 'similar' | 'higher' | 'multiple';
}

interface FlowBasis {
  countedShare: number;
  kind: 'defaults' | 'mixed' | 'counts';
}

/**
 * Returns null unless two routes have a `risk`. `routes` must be ordered fastest first and include
 * `selected`.
 */
export function comparePerVehicle(
  selected: RouteOption,
  routes: RouteOption[],
): PerVehicleComparison | null {
  const alternatives = routes.filter(
    ({ polyline, risk }) => risk && polyline !== selected.polyline,
  );
  const isBaselineFastest = alternatives[0] === routes[0];
  const baseline = isBaselineFastest
    ? routes.at(0)
    : alternatives.sort((a, b) => getRisk(a) - getRisk(b)).at(0);
  if (!baseline?.risk || !selected.risk || getRisk(baseline) === 0) return null;

  const ratio = getRisk(selected) / getRisk(baseline);
  return { baseline, isBaselineFastest, ratio, result: classifyRatio(ratio) };
}

/** `countedShare` is the share of the length of `routes` whose flow comes from a traffic count. */
export function getFlowBasis(routes: RouteOption[]): FlowBasis {
  const countedShare =
    routes.reduce(
      (sum, { risk, distanceM }) => sum + (risk?.countedShare ?? 0) * distanceM,
      0,
    ) / routes.reduce((sum, { distanceM }) => sum + distanceM, 0);
  if (countedShare < MIN_MIXED_SHARE) return { countedShare, kind: 'defaults' };
  return {
    countedShare,
    kind: countedShare < MIN_COUNTED_SHARE ? 'mixed' : 'counts',
  };
}

function getRisk({ risk }: RouteOption): number {
  return risk?.weightPerMillionVehicles ?? Infinity;
}

function classifyRatio(ratio: number): PerVehicleComparison['result'] {
  if (isLowerRisk(ratio, 1)) return 'lower';
  if (!isLowerRisk(1, ratio)) return 'similar';
  return ratio < MIN_FACTOR ? 'higher' : 'multiple';
}
