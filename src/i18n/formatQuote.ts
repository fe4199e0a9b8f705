import { parseISO } from 'date-fns';

import type { Quote } from '@/services/quotes/QuoteRequest';
import type { QuoteForm } from '@rules/quoteRequests';

import { i18n } from '.';

/** `amount` has at most eight digits, so `Number` preserves its cents. Zero cents are omitted. */
export function formatAmount(
  amount: string,
  currency: Quote['currency'],
  locale: string,
): string {
  return new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: Number.isInteger(Number(amount)) ? 0 : 2,
  }).format(Number(amount));
}

/** Describes each of `coverLevel`, `excess` and `annualPremium` that is not null. */
export function listPolicyTerms(
  { coverLevel, excess, annualPremium, currency }: Quote,
  locale: string,
): string[] {
  return [
    coverLevel && i18n.t(`quotes.offer.coverLevel.${coverLevel}`),
    excess &&
      i18n.t('quotes.offer.excess', {
        amount: formatAmount(excess, currency, locale),
      }),
    annualPremium &&
      i18n.t('quotes.offer.perYear', {
        price: formatAmount(annualPremium, currency, locale),
      }),
  ].filter((term) => term !== null);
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
}: Pick<QuoteForm, 'vehicleYear' | 'vehicleMake' | 'vehicleModel'>): string {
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
