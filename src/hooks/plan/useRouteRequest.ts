import { useNavigation } from '@react-navigation/native';

import { MAX_ROUTE_STOP_COUNT } from '@rules/limits';

import {
  moveStop,
  removeStop,
  reverseWaypoints,
  setWaypoint,
} from '@/services/planning/editRouteRequest';
import type {
  RequestedWaypoint,
  RouteRequest,
  WaypointSlot,
} from '@/services/planning/RouteSearch';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  requestRoutes,
  routeSearchCleared,
} from '@/store/slices/routeSearchSlice';

interface RouteRequestState {
  request: RouteRequest;
  canAddStop: boolean;
  openPlaceSearch: (slot: WaypointSlot) => void;
  setWaypoint: (slot: WaypointSlot, waypoint: RequestedWaypoint) => void;
  selectCurrentLocation: (endpoint: 'origin' | 'destination') => void;
  moveStop: (fromIndex: number, toIndex: number) => void;
  removeStop: (index: number) => void;
  reverseWaypoints: () => void;
  repeatRequest: () => void;
  clearRequest: () => void;
}

/** Every edit of `request` starts a new route search. */
export function useRouteRequest(): RouteRequestState {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const request = useAppSelector((state) => state.routeSearch.request);
  const { origin, stops, destination } = request;
  const submitRequest = (nextRequest: RouteRequest): void =>
    void dispatch(requestRoutes(nextRequest));

  return {
    request,
    canAddStop: stops.length < MAX_ROUTE_STOP_COUNT,
    openPlaceSearch: (slot) => navigation.navigate('PlaceSearch', slot),
    setWaypoint: (slot, waypoint) =>
      submitRequest(setWaypoint(request, slot, waypoint)),
    selectCurrentLocation: (endpoint) =>
      submitRequest({
        origin,
        stops,
        destination,
        [endpoint]: 'currentLocation',
      }),
    moveStop: (fromIndex, toIndex) =>
      submitRequest(moveStop(request, fromIndex, toIndex)),
    removeStop: (index) => submitRequest(removeStop(request, index)),
    reverseWaypoints: () => submitRequest(reverseWaypoints(request)),
    repeatRequest: () => submitRequest(request),
    clearRequest: () => dispatch(routeSearchCleared()),
  };
}
