import { getHours } from 'date-fns';

import type { Trip } from '@/services/trips/Trip';

import { i18n } from '.';

/** Returns a name such as `Morning drive`, from the local hour of `startedAt`. */
export function formatDefaultTripName(startedAt: number): string {
  const hour = getHours(startedAt);
  if (hour < 5 || hour >= 22) return i18n.t('trips.defaultName.night');
  if (hour < 12) return i18n.t('trips.defaultName.morning');
  if (hour < 17) return i18n.t('trips.defaultName.afternoon');
  return i18n.t('trips.defaultName.evening');
}

export function formatTripName(
  trip: Pick<Trip, 'label' | 'startedAt'>,
): string {
  return trip.label ?? formatDefaultTripName(trip.startedAt);
}

/** Joins `parts` as `3:10 PM · 2.4 mi`, with non-breaking spaces inside each part. */
export function joinMeasures(parts: string[]): string {
  return parts.map((part) => part.replaceAll(' ', '\u00A0')).join(' · ');
}
