import type {
  RequestedWaypoint,
  RouteRequest,
  WaypointSlot,
} from './RouteSearch';

export function setWaypoint(
  { origin, stops, destination }: RouteRequest,
  slot: WaypointSlot,
  waypoint: RequestedWaypoint,
): RouteRequest {
  if (slot.kind !== 'stop')
    return { origin, stops, destination, [slot.kind]: waypoint };
  const before = stops.slice(0, slot.index);
  const after = stops.slice(slot.index + 1);
  return { origin, stops: [...before, waypoint, ...after], destination };
}

export function removeStop(
  { origin, stops, destination }: RouteRequest,
  stopIndex: number,
): RouteRequest {
  return {
    origin,
    stops: stops.filter((_, index) => index !== stopIndex),
    destination,
  };
}

export function moveStop(
  request: RouteRequest,
  fromIndex: number,
  toIndex: number,
): RouteRequest {
  const remaining = removeStop(request, fromIndex);
  remaining.stops.splice(toIndex, 0, request.stops[fromIndex]);
  return remaining;
}

export function reverseWaypoints(request: RouteRequest): RouteRequest {
  const { origin, stops, destination } = request;
  if (destination === null) return request;
  return {
    origin: destination,
    stops: [...stops].reverse(),
    destination: origin,
  };
}
