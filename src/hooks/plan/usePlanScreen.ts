import { useState } from 'react';

import { useAndroidBack } from '@/hooks/common/useAndroidBack';
import type { LocationErrorCode } from '@/services/planning/getDeviceLocation';
import type {
  EndpointName,
  RouteSearchResult,
} from '@/services/planning/RouteSearch';
import type { ServiceError } from '@/store/appApi';
import { useListSavedPlansQuery } from '@/store/endpoints/plan';

import { useLocationAccess } from './useLocationAccess';
import { useRouteSearch, type RouteSearch } from './useRouteSearch';
import { useRouteComparison, type RouteComparison } from './useRouteComparison';
import { useVisibleHotspots, type VisibleHotspots } from './useVisibleHotspots';

export type PlanView =
  | { kind: 'idle'; hasSavedPlans: boolean }
  | { kind: 'loading' }
  | { kind: 'noRoute' }
  | { kind: 'needsLocation'; problem: LocationErrorCode; end: EndpointName }
  | { kind: 'failed'; error: ServiceError }
  /** With an `error`, `plan` is the result before the failed request. */
  | { kind: 'routes'; plan: RouteSearchResult; error: ServiceError | null };

export interface PlanScreenState {
  view: PlanView;
  request: RouteSearch;
  comparison: RouteComparison;
  visibleHotspots: VisibleHotspots;
  isExpanded: boolean;
  setIsExpanded: (isExpanded: boolean) => void;
  resolveLocationProblem: () => void;
}

function selectView(
  { ends, plan, failure, isLoading }: RouteSearch,
  problem: LocationErrorCode | null,
  hasSavedPlans: boolean,
): PlanView {
  const end = ends.origin === 'currentLocation' ? 'origin' : 'destination';
  if (ends.destination === null) {
    return problem && end === 'origin'
      ? { kind: 'needsLocation', problem, end }
      : { kind: 'idle', hasSavedPlans };
  }
  if (isLoading) return { kind: 'loading' };
  if (failure?.kind === 'location')
    return { kind: 'needsLocation', problem: problem ?? failure.problem, end };
  const error = failure?.error ?? null;
  if (plan?.routes.length) return { kind: 'routes', plan, error };
  return error ? { kind: 'failed', error } : { kind: 'noRoute' };
}

export function usePlanScreen(): PlanScreenState {
  const request = useRouteSearch();
  const location = useLocationAccess();
  const comparison = useRouteComparison(request.plan);
  const visibleHotspots = useVisibleHotspots(request.plan === null);
  const hasSavedPlans = Boolean(useListSavedPlansQuery().data?.length);
  // The sheet collapses whenever the ends change, so that the map shows the result.
  const [expandedEnds, setExpandedEnds] = useState<RouteSearch['ends'] | null>(
    null,
  );
  const isExpanded = expandedEnds === request.ends;
  const view = selectView(request, location.problem, hasSavedPlans);

  const collapseOrClear = isExpanded
    ? () => setExpandedEnds(null)
    : request.clear;
  useAndroidBack(
    isExpanded || request.ends.destination ? collapseOrClear : null,
  );

  return {
    view:
      view.kind === 'routes' && comparison.scoringStatus === 'scoring'
        ? { kind: 'loading' }
        : view,
    request,
    comparison,
    visibleHotspots,
    isExpanded,
    setIsExpanded: (shouldExpand) =>
      setExpandedEnds(shouldExpand ? request.ends : null),
    resolveLocationProblem:
      request.failure && !location.problem
        ? request.retry
        : location.resolveProblem,
  };
}
