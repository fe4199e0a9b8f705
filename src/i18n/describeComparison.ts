import type {
  CrashComparison,
  RouteComparisonResult,
} from '@/services/planning/compareRoutes';
import type { RouteOption } from '@/services/planning/RoutingService';

import { i18n } from '.';
import { getDisplayMinutes, type Formatter } from './createFormatter';

/**
 * When `ratio` is at least `MIN_MULTIPLE_RATIO`, an increase is shown as a multiple instead of a
 * percentage.
 */
const MIN_MULTIPLE_RATIO = 2;

/**
 * Subtracts the rounded durations of `route` and `baseline`, so that the result equals the
 * difference of the displayed values.
 */
function describeTime(route: RouteOption, baseline: RouteOption): string {
  const minutes =
    getDisplayMinutes(route.durationS) - getDisplayMinutes(baseline.durationS);
  if (minutes === 0) return i18n.t('plan.comparison.sameTime');
  return i18n.t(`plan.comparison.${minutes > 0 ? 'slower' : 'quicker'}`, {
    count: Math.abs(minutes),
  });
}

function describeCrashes(
  formatter: Formatter,
  crashes: CrashComparison,
): string {
  if (!('ratio' in crashes)) return i18n.t(`plan.comparison.${crashes.kind}`);

  const { kind, ratio } = crashes;
  if (ratio === 0) return i18n.t('plan.comparison.none');
  if (ratio === Infinity) return i18n.t('plan.comparison.moreThanNone');
  if (ratio >= MIN_MULTIPLE_RATIO)
    return i18n.t('plan.comparison.multiple', {
      ratio: formatter.formatNumber(ratio, ratio < 10 ? 1 : 0),
    });
  // `percent` is capped at 99, because 100% would imply a crash count of 0.
  const percent = Math.min(99, Math.round(Math.abs(ratio - 1) * 100));
  return i18n.t(`plan.comparison.${kind}`, { percent });
}

/** Returns a text such as `2 minutes more, 74% fewer past crashes`. */
export function describeComparison(
  formatter: Formatter,
  route: RouteOption,
  outcome: Exclude<RouteComparisonResult, { kind: 'unscored' }>,
): string {
  if (outcome.kind !== 'tradeOff')
    return i18n.t(`plan.comparison.${outcome.kind}`);
  return i18n.t('plan.comparison.tradeOff', {
    time: describeTime(route, outcome.baseline),
    crashes: describeCrashes(formatter, outcome.crashes),
  });
}
