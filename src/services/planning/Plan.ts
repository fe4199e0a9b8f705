import type { AvoidableFeature } from '@rules/avoidances';
import type { LatLon } from '@scoring';

import type { SyncError } from '@/services/sync/SyncTable';

import type { RankedRoute } from './rankRoutes';
import type { RouteSearchResult, Waypoint } from './RouteSearch';
import type { RouteOption, RoutePreference } from './RoutingService';

/** `Plan` is one chosen route with its waypoints. */
export interface Plan {
  origin: LatLon;
  originLabel: string;
  stops: Waypoint[];
  destination: LatLon;
  destLabel: string;
  avoid: AvoidableFeature[];
  preference: RoutePreference;
  route: RouteOption;
  /** `score` is the score at the time of saving; null for an unscored route. */
  score: number | null;
}

export interface SavedPlan extends Plan {
  id: string;
  /** `createdAt` is Unix time in milliseconds. */
  createdAt: number;
  syncState: 'local' | 'synced';
  syncError: SyncError | null;
}

/** `PLAN_DEFAULTS` holds the values of the fields that a plan from version 1.0 does not have. */
export const PLAN_DEFAULTS: Pick<Plan, 'stops' | 'avoid' | 'preference'> = {
  stops: [],
  avoid: [],
  preference: 'safer',
};

/** Returns `fastest` only when the user chose the fastest route over a lower-scoring one. */
export function getRoutePreference(
  { saved }: RouteSearchResult,
  { isFastest, isSaferChoice, scoreValue }: RankedRoute,
): RoutePreference {
  if (saved) return saved.preference;
  return isFastest && !isSaferChoice && scoreValue !== null
    ? 'fastest'
    : 'safer';
}

export function createPlanFromResult(
  result: RouteSearchResult,
  selected: RankedRoute,
): Plan {
  const { origin, stops, destination, avoid, saved } = result;
  const { route, score, scoreValue } = selected;
  return {
    origin,
    originLabel: origin.label,
    stops,
    destination,
    destLabel: destination.label,
    avoid,
    preference: getRoutePreference(result, selected),
    route,
    score: score ? scoreValue : (saved?.score ?? null),
  };
}

export function createResultFromPlan(plan: Plan): RouteSearchResult {
  return {
    origin: { ...plan.origin, label: plan.originLabel },
    stops: plan.stops,
    destination: { ...plan.destination, label: plan.destLabel },
    avoid: plan.avoid,
    routes: [plan.route],
    failure: null,
    saved: { score: plan.score, preference: plan.preference },
  };
}
