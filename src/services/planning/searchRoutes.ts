import type { SavedPlace } from '@rules/preferences';
import type { LatLon } from '@scoring';

import { i18n } from '@/i18n';
import type { AppServices } from '@/services/createServices';

import { createGpsWaypoint } from './favorites';
import { getDeviceLocation, type LocationErrorCode } from './getDeviceLocation';
import type {
  Endpoint,
  RequestedWaypoint,
  RouteRequest,
  RouteSearchResult,
  Waypoint,
} from './RouteSearch';

type Dependencies = Pick<
  AppServices,
  'location' | 'permissions' | 'preferences' | 'routing'
>;

export class LocationError extends Error {
  constructor(readonly code: LocationErrorCode) {
    super(`device location is unavailable: ${code}`);
  }
}

async function resolvePosition(
  dependencies: Dependencies,
  endpoint: Endpoint,
): Promise<RequestedWaypoint> {
  if (endpoint !== 'currentLocation') return endpoint;
  const { position, errorCode } = await getDeviceLocation(dependencies);
  if (!position) throw new LocationError(errorCode);
  const preferences = await dependencies.preferences.getPreferences();
  return createGpsWaypoint(position, preferences);
}

/** Resolves to null when `findNearestPlace` rejects, since routes do not depend on the label. */
async function findAddress(
  { routing }: Dependencies,
  position: LatLon,
): Promise<string | null> {
  const place = await routing.findNearestPlace(position).catch(() => null);
  return place?.name ?? null;
}

async function resolveLabel(
  dependencies: Dependencies,
  waypoint: RequestedWaypoint,
  defaultLabel: string,
): Promise<Waypoint> {
  const label = waypoint.label ?? (await findAddress(dependencies, waypoint));
  return { ...waypoint, label: label ?? defaultLabel };
}

/** Throws a `LocationError` when an endpoint is `currentLocation` and the device has no position. */
export async function searchRoutes(
  dependencies: Dependencies,
  request: RouteRequest & { destination: Endpoint },
): Promise<RouteSearchResult> {
  const start = await resolvePosition(dependencies, request.origin);
  const end = await resolvePosition(dependencies, request.destination);
  const { routeAvoidances: avoid } =
    await dependencies.preferences.getPreferences();
  const pinLabel = i18n.t('plan.droppedPin');
  const [routeList, origin, destination, ...stops] = await Promise.all([
    dependencies.routing.getRoutes(start, end, { stops: request.stops, avoid }),
    resolveLabel(dependencies, start, i18n.t('plan.startingPoint')),
    resolveLabel(dependencies, end, pinLabel),
    ...request.stops.map((stop) => resolveLabel(dependencies, stop, pinLabel)),
  ]);
  return { origin, stops, destination, avoid, ...routeList };
}

/** Names the device position by `findNearestPlace`, or by `plan.droppedPin` when that finds no place or rejects. */
export async function getCurrentPlace(
  dependencies: Dependencies,
): Promise<SavedPlace> {
  const { lat, lon } = await resolvePosition(dependencies, 'currentLocation');
  const place = await dependencies.routing
    .findNearestPlace({ lat, lon })
    .catch(() => null);
  const name = place?.name ?? i18n.t('plan.droppedPin');
  return { name, area: place?.area ?? '', lat, lon };
}
