import { useState } from 'react';

import type { LatLon } from '@scoring';

import { useAndroidBack } from '@/hooks/common/useAndroidBack';
import { useServices } from '@/hooks/common/useServices';
import type { RouteRequest } from '@/services/planning/RouteSearch';

import { usePlanView, type PlanView } from './usePlanView';
import { useRouteComparison, type RouteComparison } from './useRouteComparison';
import { useRouteRequest } from './useRouteRequest';
import { useVisibleHotspots, type VisibleHotspots } from './useVisibleHotspots';

export interface PlanScreenState {
  view: PlanView;
  comparison: RouteComparison;
  visibleHotspots: VisibleHotspots;
  isExpanded: boolean;
  setIsExpanded: (isExpanded: boolean) => void;
  dropDestinationPin: (position: LatLon) => void;
}

export function usePlanScreen(): PlanScreenState {
  const { haptics } = useServices();
  const { request, setWaypoint, clearRequest } = useRouteRequest();
  const view = usePlanView();
  const comparison = useRouteComparison(
    view.kind === 'routes' ? view.result : null,
    request.preferredPolyline,
  );
  const visibleHotspots = useVisibleHotspots(request.destination === null);
  // Any change of `request` collapses the sheet, which would otherwise cover the new routes.
  const [expandedRequest, setExpandedRequest] = useState<RouteRequest | null>(
    null,
  );
  const isExpanded = expandedRequest === request;

  const handleBack = isExpanded ? () => setExpandedRequest(null) : clearRequest;
  useAndroidBack(isExpanded || request.destination ? handleBack : null);

  function dropDestinationPin(position: LatLon): void {
    haptics.playSelection();
    setWaypoint({ kind: 'destination' }, { ...position, label: null });
  }

  const isScoring =
    view.kind === 'routes' && comparison.scoringStatus === 'scoring';
  return {
    view: isScoring ? { kind: 'loading' } : view,
    comparison,
    visibleHotspots,
    isExpanded,
    setIsExpanded: (shouldExpand) =>
      setExpandedRequest(shouldExpand ? request : null),
    dropDestinationPin,
  };
}
