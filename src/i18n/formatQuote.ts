import { parseISO } from 'date-fns';

import type { Quote, QuoteApplication } from '@/services/quotes/QuoteRequest';

import { i18n } from '.';

/** `monthlyPremium` has at most seven digits, so `Number` preserves its cents. */
export function formatPremium(quote: Quote, locale: string): string {
  return new Intl.NumberFormat(locale, {
    style: 'currency',
    currency: quote.currency,
  }).format(Number(quote.monthlyPremium));
}

/** Formats `birthDate` with the month name, so that a swapped day and month is visible. */
export function formatBirthDate(birthDate: string, locale: string): string {
  // `T12:00` prevents a date shift when `parseISO` and `Intl` use different historical UTC offsets.
  return new Intl.DateTimeFormat(locale, { dateStyle: 'long' }).format(
    parseISO(`${birthDate}T12:00`),
  );
}

export function formatVehicle({
  vehicleYear,
  vehicleMake,
  vehicleModel,
}: QuoteApplication): string {
  return `${vehicleYear} ${vehicleMake} ${vehicleModel}`;
}

/** Joins `labels` as `A, B and C`; Hermes lacks `Intl.ListFormat`. */
export function formatInsurerList(labels: string[]): string {
  if (labels.length < 2) return labels.join('');
  return i18n.t('quotes.listPair', {
    first: labels.slice(0, -1).join(', '),
    last: labels[labels.length - 1],
  });
}
