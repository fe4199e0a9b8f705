import type { Preferences } from '@rules/preferences';
import { getDistanceM, type LatLon } from '@scoring';

import { i18n } from '@/i18n';

import type { RequestedWaypoint, Waypoint } from './RouteSearch';

/** `FAVORITE_RADIUS_M` allows for GPS error and for parking at a distance from the address. */
const FAVORITE_RADIUS_M = 150;
/**
 * A waypoint with another label, such as a nearby shop, matches a favorite only within
 * `SAME_ADDRESS_RADIUS_M`.
 */
const SAME_ADDRESS_RADIUS_M = 30;

export const FAVORITE_KINDS = ['home', 'work'] as const;

export type FavoriteKind = (typeof FAVORITE_KINDS)[number];
export type Favorites = Pick<Preferences, `${FavoriteKind}Place`>;

interface FavoriteMatch {
  kind: FavoriteKind;
  name: string;
  distanceM: number;
}

/** Returns the nearest favorite within `FAVORITE_RADIUS_M` of `position`. */
export function findFavorite(
  position: LatLon,
  favorites: Favorites,
): FavoriteMatch | null {
  const matches = FAVORITE_KINDS.flatMap((kind) => {
    const place = favorites[`${kind}Place`];
    if (!place) return [];
    const distanceM = getDistanceM(position, place);
    return distanceM <= FAVORITE_RADIUS_M
      ? [{ kind, name: place.name, distanceM }]
      : [];
  });
  matches.sort((first, second) => first.distanceM - second.distanceM);
  return matches.at(0) ?? null;
}

/** Labels a GPS position with the favorite within `FAVORITE_RADIUS_M`; `label` is null without one. */
export function createGpsWaypoint(
  { lat, lon }: LatLon,
  favorites: Favorites,
): RequestedWaypoint {
  return {
    lat,
    lon,
    label: findFavorite({ lat, lon }, favorites)?.name ?? null,
  };
}

/** "Home" and "Work" are not stored in `label`, so a saved plan stays correct when a favorite changes. */
export function applyFavoriteLabel(
  waypoint: Waypoint,
  favorites: Favorites,
): Waypoint {
  const match = findFavorite(waypoint, favorites);
  if (!match) return waypoint;
  const isSamePlace =
    match.name === waypoint.label || match.distanceM <= SAME_ADDRESS_RADIUS_M;
  return isSamePlace
    ? { ...waypoint, label: i18n.t(`common.favorites.${match.kind}`) }
    : waypoint;
}
