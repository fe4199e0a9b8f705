import { useEffect, useEffectEvent } from 'react';

import type { LocationErrorCode } from '@/services/planning/getDeviceLocation';
import {
  getWaypointSlot,
  listWaypoints,
  type RouteSearchResult,
  type WaypointSlot,
} from '@/services/planning/RouteSearch';
import type { RouteFailure } from '@/services/planning/RoutingService';
import type { ServiceError } from '@/store/appApi';
import { useAppSelector } from '@/store/hooks';

import { useFavorites } from './useFavorites';
import { useLocationAccess } from './useLocationAccess';
import { useRouteRequest } from './useRouteRequest';

export interface NoRouteView {
  kind: 'noRoute';
  result: RouteSearchResult;
  reason: RouteFailure['reason'];
  /**
   * `slot` is the waypoint that `reason` refers to, or the destination when the server specifies no
   * waypoint.
   */
  slot: WaypointSlot;
  label: string;
}

export interface NeedsLocationView {
  kind: 'needsLocation';
  code: LocationErrorCode;
  slot: WaypointSlot;
  resolveError: () => void;
}

export interface RoutesView {
  kind: 'routes';
  result: RouteSearchResult;
  /** When `error` is set, `result` belongs to the request that preceded the failed request. */
  error: ServiceError | null;
}

export type PlanView =
  | { kind: 'idle' }
  | { kind: 'loading' }
  | { kind: 'failed'; error: ServiceError }
  | NeedsLocationView
  | NoRouteView
  | RoutesView;

export function usePlanView(): PlanView {
  const { request, result, error, pendingRequestId } = useAppSelector(
    (state) => state.routeSearch,
  );
  const { repeatRequest } = useRouteRequest();
  const { labelItinerary } = useFavorites();
  const location = useLocationAccess();

  const retryAfterLocationError = useEffectEvent(() => {
    if (error?.kind === 'location') repeatRequest();
  });
  useEffect(() => {
    if (location.hasPosition) retryAfterLocationError();
  }, [location.hasPosition]);

  function createLocationView(code: LocationErrorCode): NeedsLocationView {
    const isOrigin = request.origin === 'currentLocation';
    return {
      kind: 'needsLocation',
      code,
      slot: { kind: isOrigin ? 'origin' : 'destination' },
      resolveError:
        code === 'noSignal' && error
          ? repeatRequest
          : () => location.resolveError(code),
    };
  }

  if (request.destination === null)
    return location.errorCode && request.origin === 'currentLocation'
      ? createLocationView(location.errorCode)
      : { kind: 'idle' };
  if (pendingRequestId !== null) return { kind: 'loading' };
  if (error?.kind === 'location')
    return createLocationView(location.errorCode ?? error.code);
  if (result?.routes.length)
    return { kind: 'routes', result, error: error?.cause ?? null };
  if (error) return { kind: 'failed', error: error.cause };
  if (!result?.failure) return { kind: 'idle' };

  const waypoints = listWaypoints(labelItinerary(result));
  const index = result.failure.waypointIndex ?? waypoints.length - 1;
  return {
    kind: 'noRoute',
    result,
    reason: result.failure.reason,
    slot: getWaypointSlot(result, index),
    label: waypoints[index].label,
  };
}
