import { parseISO } from 'date-fns';

import type { Quote, QuoteApplication } from '@/services/quotes/QuoteRequest';

import { i18n } from '.';

/** `$94.20`. A premium has at most seven digits, which a double holds to the cent. */
export function formatPremium(quote: Quote, locale: string): string {
  return new Intl.NumberFormat(locale, {
    style: 'currency',
    currency: quote.currency,
  }).format(Number(quote.monthlyPremium));
}

/** `April 18, 1991`: the month as a word, so that a swapped day and month is evident. */
export function formatBirthDate(birthDate: string, locale: string): string {
  // Noon keeps the day intact where engines disagree about a historical UTC offset.
  return new Intl.DateTimeFormat(locale, { dateStyle: 'long' }).format(
    parseISO(`${birthDate}T12:00`),
  );
}

/** `2019 Toyota Corolla`. */
export function formatVehicle({
  vehicleYear,
  vehicleMake,
  vehicleModel,
}: QuoteApplication): string {
  return `${vehicleYear} ${vehicleMake} ${vehicleModel}`;
}

/** `A, B and C`. Hermes has no `Intl.ListFormat`. */
export function formatInsurerList(labels: string[]): string {
  if (labels.length < 2) return labels.join('');
  return i18n.t('quotes.listPair', {
    first: labels.slice(0, -1).join(', '),
    last: labels[labels.length - 1],
  });
}
