import { getHours } from 'date-fns';

import type { Trip } from '@/services/trips/Trip';

import { i18n } from '.';

/** `Morning drive`, by the phone's local time. */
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

/** `3:10 PM · 2.4 mi`. A line breaks between the parts, never inside one. */
export function joinMeasures(parts: string[]): string {
  return parts.map((part) => part.replaceAll(' ', '\u00A0')).join(' · ');
}
