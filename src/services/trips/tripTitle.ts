import { getHours } from 'date-fns';

import { i18n } from '@/i18n';
import { findFavorite, type Favorites } from '@/services/planning/favorites';

import type { Trip, TripEndpoint } from './Trip';

export type TitledTrip = Pick<Trip, 'startedAt' | 'endpoints' | 'hasAreaNames'>;

/** Returns "Home", "Work" or the `areaName` of `endpoint`. */
export function getEndpointName(
  endpoint: TripEndpoint,
  favorites: Favorites,
): string | null {
  const favorite = findFavorite(endpoint, favorites);
  return favorite
    ? i18n.t(`common.favorites.${favorite.kind}`)
    : endpoint.areaName;
}

/** Returns the title of a trip without a `label`, such as `Bishopston → Temple Meads`. */
export function getDerivedTitle(
  trip: TitledTrip,
  favorites: Favorites,
): string {
  const [start, end] =
    trip.endpoints?.map((endpoint) => getEndpointName(endpoint, favorites)) ??
    [];
  if (start && end) {
    if (start !== end)
      return i18n.t('trips.derivedTitle.between', { start, end });
    return i18n.t(
      `trips.derivedTitle.${start === trip.endpoints?.[0].areaName ? 'around' : 'roundTrip'}`,
      { start },
    );
  }
  if (trip.hasAreaNames && end) return i18n.t('trips.derivedTitle.to', { end });
  if (trip.hasAreaNames && start)
    return i18n.t('trips.derivedTitle.from', { start });
  return getTimeOfDayTitle(trip.startedAt);
}

function getTimeOfDayTitle(startedAt: number): string {
  const hour = getHours(startedAt);
  if (hour < 5 || hour >= 22) return i18n.t('trips.defaultName.night');
  if (hour < 12) return i18n.t('trips.defaultName.morning');
  if (hour < 17) return i18n.t('trips.defaultName.afternoon');
  return i18n.t('trips.defaultName.evening');
}
