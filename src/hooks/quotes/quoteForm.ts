import { classValidatorResolver } from '@hookform/resolvers/class-validator';
import { ValidateBy } from 'class-validator';
import type { Resolver } from 'react-hook-form';

import { i18n } from '@/i18n';
import type { Clock } from '@/platform/device';
import type {
  QuoteApplication,
  QuoteDraft,
} from '@/services/quotes/QuoteRequest';
import { getLocalCalendarDate } from '@rules/calendarDates';
import { parsePostcode } from '@rules/postcodes';
import {
  getMaxVehicleYear,
  isValidBirthDate,
  isValidVehicleName,
  isValidVehicleYear,
  MAX_AGE_YEARS,
  MIN_AGE_YEARS,
  MIN_VEHICLE_YEAR,
  normalizeVehicleName,
} from '@rules/quotes';

import {
  DATE_SEPARATOR,
  formatDateInput,
  parseDateInput,
  type DatePart,
} from './dateInput';

function ValidateText(
  isValid: (text: string) => boolean,
  getMessage: (text: string) => string,
): PropertyDecorator {
  return ValidateBy({
    name: 'validateText',
    validator: {
      validate: isValid,
      defaultMessage: (context) => getMessage(context?.value),
    },
  });
}

/** Formats `dateOrder` as a placeholder such as `MM/DD/YYYY`. */
export function formatDatePattern(dateOrder: DatePart[]): string {
  return dateOrder
    .map((part) => i18n.t(`quotes.form.datePart.${part}`))
    .join(DATE_SEPARATOR);
}

export function createQuoteFormResolver(
  dateOrder: DatePart[],
  clock: Clock,
): Resolver<QuoteDraft> {
  const getCurrentDate = (): string => getLocalCalendarDate(clock.getTime());

  class QuoteForm implements QuoteDraft {
    @ValidateText(
      (text) => parsePostcode(text) !== null,
      () => i18n.t('quotes.form.invalid.postcode'),
    )
    postcode = '';

    @ValidateText(
      (text) =>
        isValidBirthDate(
          parseDateInput(text, dateOrder) ?? '',
          getCurrentDate(),
        ),
      (text) =>
        parseDateInput(text, dateOrder)
          ? i18n.t('quotes.form.invalid.age', {
              minimum: MIN_AGE_YEARS,
              maximum: MAX_AGE_YEARS,
            })
          : i18n.t('quotes.form.invalid.birthDate', {
              pattern: formatDatePattern(dateOrder),
            }),
    )
    birthDate = '';

    @ValidateText(
      (text) => isValidVehicleYear(Number(text), getCurrentDate()),
      () =>
        i18n.t('quotes.form.invalid.vehicleYear', {
          minimum: MIN_VEHICLE_YEAR,
          maximum: getMaxVehicleYear(getCurrentDate()),
        }),
    )
    vehicleYear = '';

    @ValidateText(isValidVehicleName, () =>
      i18n.t('quotes.form.invalid.vehicleMake'),
    )
    vehicleMake = '';

    @ValidateText(isValidVehicleName, () =>
      i18n.t('quotes.form.invalid.vehicleModel'),
    )
    vehicleModel = '';
  }

  return classValidatorResolver(QuoteForm, {}, { mode: 'sync', raw: true });
}

/** Normalizes `draft`. An unparsable field becomes an empty string, or 0 for `vehicleYear`. */
export function toApplication(
  draft: QuoteDraft,
  dateOrder: DatePart[],
): QuoteApplication {
  return {
    postcode: parsePostcode(draft.postcode)?.text ?? '',
    birthDate: parseDateInput(draft.birthDate, dateOrder) ?? '',
    vehicleYear: Number(draft.vehicleYear),
    vehicleMake: normalizeVehicleName(draft.vehicleMake),
    vehicleModel: normalizeVehicleName(draft.vehicleModel),
  };
}

/** Converts `application` to form text; every field is empty when it is undefined. */
export function toDraft(
  application: QuoteApplication | undefined,
  dateOrder: DatePart[],
): QuoteDraft {
  return {
    postcode: application?.postcode ?? '',
    birthDate: application
      ? formatDateInput(application.birthDate, dateOrder)
      : '',
    vehicleYear: String(application?.vehicleYear ?? ''),
    vehicleMake: application?.vehicleMake ?? '',
    vehicleModel: application?.vehicleModel ?? '',
  };
}
