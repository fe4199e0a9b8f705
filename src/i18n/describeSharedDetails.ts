import type { QuoteDraft } from '@/services/quotes/QuoteRequest';
import type { QuoteFigures, QuoteForm } from '@rules/quoteRequests';
import { METERS_PER_KM } from '@scoring';

import { i18n } from '.';
import type { Formatter } from './createFormatter';
import {
  formatBirthDate,
  formatInsurerList,
  formatVehicle,
} from './formatQuote';

export interface SharedDetails
  extends Partial<QuoteForm>, Omit<QuoteFigures, 'avgScore'> {
  avgScore: number | null;
  /**
   * `draft` distinguishes an empty field from an invalid field when a `QuoteForm` field is
   * undefined.
   */
  draft?: QuoteDraft;
  recipientLabels: string[];
  /** `id` is the id of the quote request. */
  id?: string;
}

/** Returns a `label` and a formatted `value` for every field of `details` that an insurer receives. */
export function listSharedRows(
  details: SharedDetails,
  { formatDistance, formatNumber }: Formatter,
  locale: string,
): { label: string; value: string }[] {
  const { postcode, birthDate, vehicleYear, vehicleMake, vehicleModel } =
    details;
  const { draft, totalDistanceKm, removedTripCount } = details;
  const describeMissing = (...fields: (keyof QuoteDraft)[]): string =>
    i18n.t(
      fields.some((field) => draft?.[field].trim())
        ? 'quotes.details.notValid'
        : 'quotes.details.notEntered',
    );

  const rows = [
    [
      'quotes.details.avgScore',
      String(details.avgScore ?? i18n.t('quotes.details.noScore')),
    ],
    ['quotes.details.tripCount', formatNumber(details.tripCount)],
    [
      'quotes.details.totalDistance',
      totalDistanceKm === null
        ? undefined
        : formatDistance(totalDistanceKm * METERS_PER_KM),
    ],
    [
      'quotes.details.removedTripCount',
      removedTripCount === null ? undefined : formatNumber(removedTripCount),
    ],
    ['quotes.form.postcode', postcode ?? describeMissing('postcode')],
    [
      'quotes.form.birthDate',
      birthDate
        ? formatBirthDate(birthDate, locale)
        : describeMissing('birthDate'),
    ],
    [
      'quotes.details.vehicle',
      vehicleYear && vehicleMake && vehicleModel
        ? formatVehicle({ vehicleYear, vehicleMake, vehicleModel })
        : describeMissing('vehicleYear', 'vehicleMake', 'vehicleModel'),
    ],
    ['quotes.details.reference', details.id],
    [
      'quotes.details.recipients',
      formatInsurerList(details.recipientLabels) ||
        i18n.t(
          postcode && draft
            ? 'quotes.details.noRecipients'
            : 'quotes.details.anyRecipients',
        ),
    ],
  ] as const;
  return rows.flatMap(([labelKey, value]) =>
    value === undefined ? [] : { label: i18n.t(labelKey), value },
  );
}
