import { differenceInCalendarDays, isSameYear } from 'date-fns';

import type { DistanceUnits } from '@rules/account';

import type { Clock } from '@/platform/device';

import { getDialect, i18n } from '.';

export const METERS_PER_MILE = 1609.344;

/**
 * A distance below `limitM` is shown in the unit from `SHORT_UNITS`, rounded to a multiple of
 * `step`.
 */
export const SHORT_UNITS = {
  feet: { lengthM: 0.3048, step: 50, limitM: 305 },
  yards: { lengthM: 0.9144, step: 10, limitM: METERS_PER_MILE / 4 },
  meters: { lengthM: 1, step: 10, limitM: 950 },
};

type ShortUnit = keyof typeof SHORT_UNITS;

export function getShortUnit(units: DistanceUnits): ShortUnit {
  if (units === 'kilometres') return 'meters';
  return getDialect() === 'en-GB' ? 'yards' : 'feet';
}

interface DistanceParts {
  value: string;
  unit: string;
}

export interface Formatter {
  /**
   * Returns `distanceM` in miles or kilometers, never in the short unit; 6,276 m yields `3.9` and
   * `mi`.
   */
  getDistanceParts(distanceM: number): DistanceParts;
  /** Returns a text such as `3.9 mi` or `142 mi`, or `400 ft` or `130 yd` for a short distance. */
  formatDistance(distanceM: number): string;
  /** Returns a text such as `13 min` or `6 h 40 min`. */
  formatDuration(durationS: number): string;
  formatNumber(value: number, fractionDigits?: number): string;
  /** Returns a text such as `3:10 PM`. */
  formatTime(time: number): string;
  /** Returns a text such as `Jan 9`, with the year when it is not the current one. */
  formatDate(time: number): string;
  /** Returns `Today`, `Yesterday` or a text such as `Sat, Jan 9`. */
  formatDay(time: number): string;
}

export function createFormatter(
  locale: string,
  units: DistanceUnits,
  clock: Clock,
): Formatter {
  const isMetric = units === 'kilometres';
  const shortUnit = getShortUnit(units);
  // `numberFormats` caches each `Intl.NumberFormat`, because the constructor is slow on Hermes.
  const numberFormats = new Map<number, Intl.NumberFormat>();
  const dateFormats = new Map<string, Intl.DateTimeFormat>();

  function formatNumber(value: number, fractionDigits = 0): string {
    const format =
      numberFormats.get(fractionDigits) ??
      new Intl.NumberFormat(locale, {
        minimumFractionDigits: fractionDigits,
        maximumFractionDigits: fractionDigits,
      });
    numberFormats.set(fractionDigits, format);
    return format.format(value);
  }

  function formatTimestamp(
    time: number,
    options: Intl.DateTimeFormatOptions,
  ): string {
    const key = JSON.stringify(options);
    const format =
      dateFormats.get(key) ?? new Intl.DateTimeFormat(locale, options);
    dateFormats.set(key, format);
    return format.format(time);
  }

  function formatCalendarDate(time: number, weekday?: 'short'): string {
    const year = isSameYear(time, clock.getTime()) ? undefined : 'numeric';
    return formatTimestamp(time, {
      weekday,
      month: 'short',
      day: 'numeric',
      year,
    });
  }

  function getDistanceParts(distanceM: number): DistanceParts {
    const value = distanceM / (isMetric ? 1000 : METERS_PER_MILE);
    return {
      value: formatNumber(value, value < 9.95 ? 1 : 0),
      unit: i18n.t(isMetric ? 'units.kilometers' : 'units.miles'),
    };
  }

  function getShortDistanceParts(distanceM: number): DistanceParts {
    const { lengthM, step } = SHORT_UNITS[shortUnit];
    return {
      value: formatNumber(roundToStep(distanceM / lengthM, step)),
      unit: i18n.t(`units.${shortUnit}`),
    };
  }

  function formatDistance(distanceM: number): string {
    const isShort = distanceM < SHORT_UNITS[shortUnit].limitM;
    const { value, unit } = isShort
      ? getShortDistanceParts(distanceM)
      : getDistanceParts(distanceM);
    return i18n.t('units.distance', { value, unit });
  }

  function formatDay(time: number): string {
    const ageDays = differenceInCalendarDays(clock.getTime(), time);
    if (ageDays === 0) return i18n.t('common.today');
    if (ageDays === 1) return i18n.t('common.yesterday');
    return formatCalendarDate(time, 'short');
  }

  return {
    getDistanceParts,
    formatDistance,
    formatDuration,
    formatNumber,
    formatDay,
    formatTime: (time) => formatTimestamp(time, { timeStyle: 'short' }),
    formatDate: (time) => formatCalendarDate(time),
  };
}

/** Rounds `durationS` to whole minutes; a positive duration is at least 1. */
export function getDisplayMinutes(durationS: number): number {
  return durationS > 0 ? Math.max(1, Math.round(durationS / 60)) : 0;
}

function formatDuration(durationS: number): string {
  const totalMinutes = getDisplayMinutes(durationS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return i18n.t('units.minutes', { minutes });
  if (minutes === 0) return i18n.t('units.hours', { hours });
  return i18n.t('units.hoursAndMinutes', { hours, minutes });
}

function roundToStep(value: number, step: number): number {
  return Math.round(value / step) * step;
}
