import type { AvoidableFeature } from '@rules/avoidances';

import type { SavedPlan } from '@/services/planning/Plan';
import type { RankedRoute } from '@/services/planning/rankRoutes';
import type {
  Itinerary,
  RouteSearchResult,
} from '@/services/planning/RouteSearch';
import type { RouteOption } from '@/services/planning/RoutingService';

import { i18n } from '.';
import type { Formatter } from './createFormatter';
import { formatRoadName } from './describeHotspot';

/** A leg's `gapM` is reported when it is at least `MIN_REPORTED_GAP_M`. */
const MIN_REPORTED_GAP_M = 200;

const TURN_TYPES: RouteOption['maneuvers'][number]['type'][] = [
  'left',
  'right',
  'sharpLeft',
  'sharpRight',
  'slightLeft',
  'slightRight',
  'uTurn',
  'roundabout',
];

const AVOIDANCE_FLAGS = {
  freeways: 'hasFreeway',
  tolls: 'hasToll',
  ferries: 'hasFerry',
} as const satisfies Record<AvoidableFeature, keyof RouteOption>;

function joinParts(parts: (string | false | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns a text such as `Home → Lowell High → Work`. */
export function formatItinerary({
  origin,
  stops,
  destination,
}: Itinerary): string {
  return [origin, ...stops, destination].map(({ label }) => label).join(' → ');
}

/** Returns a text such as `Via Castro St · 9 turns · times without traffic`. */
export function describeRoute({ viaRoad, maneuvers }: RouteOption): string {
  const turns = maneuvers.filter(({ type }) => TURN_TYPES.includes(type));
  return joinParts([
    viaRoad && i18n.t('plan.route.via', { road: formatRoadName(viaRoad) }),
    i18n.t('plan.route.turns', { count: turns.length }),
    i18n.t('plan.route.withoutTraffic'),
  ]);
}

/** Returns a text such as `1 stop · 31 min`. */
export function describePlan(
  formatter: Formatter,
  { route, stops, syncState }: SavedPlan,
): string {
  return joinParts([
    stops.length > 0 && i18n.t('plan.stops.count', { count: stops.length }),
    formatter.formatDuration(route.durationS),
    stops.length === 0 && route.viaRoad && formatRoadName(route.viaRoad),
    syncState === 'local' && i18n.t('plan.save.notSynced'),
  ]);
}

/** Returns the first tag that applies to `option`, or its `viaRoad` when none does. */
export function getRouteTag(option: RankedRoute): string | null {
  const { route, isSaferChoice, isFastest, hasLowerRiskPerVehicle } = option;
  if (isSaferChoice) return i18n.t('plan.route.saferChoice');
  if (hasLowerRiskPerVehicle) return i18n.t('plan.route.lowerRiskPerVehicle');
  if (isFastest) return i18n.t('plan.route.fastest');
  return route.viaRoad && formatRoadName(route.viaRoad);
}

export function listRouteMarks({ hasToll, hasFerry }: RouteOption): string[] {
  return [
    ...(hasToll ? [i18n.t('plan.route.toll')] : []),
    ...(hasFerry ? [i18n.t('plan.route.ferry')] : []),
  ];
}

/**
 * Returns a note for each avoidance, stating whether `route` satisfies it, and for each leg that
 * ends far from its waypoint.
 */
export function listRouteNotes(
  formatter: Formatter,
  { avoid, stops, destination }: RouteSearchResult,
  route: RouteOption,
): { text: string; isWarning: boolean }[] {
  const unsatisfied = avoid.filter((kind) => route[AVOIDANCE_FLAGS[kind]]);
  const satisfied = avoid.filter((kind) => !unsatisfied.includes(kind));
  const formatKinds = (kinds: AvoidableFeature[]): string =>
    kinds.map((kind) => i18n.t(`plan.avoid.kinds.${kind}`)).join(', ');

  const warnings: string[] = [...stops, destination].flatMap(
    ({ label }, index) => {
      const gapM = route.legs?.[index].gapM ?? 0;
      const distance = formatter.formatDistance(gapM);
      return gapM >= MIN_REPORTED_GAP_M
        ? [i18n.t('plan.route.gap', { distance, label })]
        : [];
    },
  );
  if (unsatisfied.length > 0)
    warnings.push(
      i18n.t('plan.avoid.unsatisfied', { kinds: formatKinds(unsatisfied) }),
    );

  const notes = warnings.map((text) => ({ text, isWarning: true }));
  if (satisfied.length === 0) return notes;
  const text = i18n.t('plan.avoid.satisfied', {
    kinds: formatKinds(satisfied),
  });
  return [...notes, { text, isWarning: false }];
}
