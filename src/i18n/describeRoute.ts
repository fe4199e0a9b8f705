import type { RouteOption } from '@/services/planning/RoutingService';

import { i18n } from '.';
import { getDisplayMinutes, type Formatter } from './createFormatter';
import { formatRoadName } from './describeHotspot';

/** Subtracts the rounded durations, so that the result equals the difference of the displayed values. */
export function getExtraMinutes(
  route: RouteOption,
  fastest: RouteOption,
): number {
  return (
    getDisplayMinutes(route.durationS) - getDisplayMinutes(fastest.durationS)
  );
}

/** `3.9 mi · via Scott St · +2 min`. */
export function describeRoute(
  formatter: Formatter,
  route: RouteOption,
  extraMinutes = 0,
): string {
  return [
    formatter.formatDistance(route.distanceM),
    route.viaRoad &&
      i18n.t('plan.route.via', { road: formatRoadName(route.viaRoad) }),
    extraMinutes > 0 &&
      i18n.t('plan.route.extra', {
        duration: formatter.formatDuration(extraMinutes * 60),
      }),
  ]
    .filter(Boolean)
    .join(' · ');
}
