import { classValidatorResolver } from '@hookform/resolvers/class-validator';
import { ValidateBy } from 'class-validator';
import type { Resolver } from 'react-hook-form';

import { i18n } from '@/i18n';
import type { Clock } from '@/platform/device';
import type { QuoteDraft } from '@/services/quotes/QuoteRequest';
import { getLocalCalendarDate } from '@rules/calendarDates';
import { parsePostcode } from '@rules/postcodes';
import type { QuoteForm } from '@rules/quoteRequests';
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

interface FormContext {
  dateOrder: DatePart[];
  clock: Clock;
}

/** Formats `dateOrder` as a placeholder such as `MM/DD/YYYY`. */
export function formatDatePattern(dateOrder: DatePart[]): string {
  return dateOrder
    .map((part) => i18n.t(`quotes.form.datePart.${part}`))
    .join(DATE_SEPARATOR);
}

/** Normalizes each field of `draft`. An invalid field is undefined. */
export function parseDraftFields(
  draft: QuoteDraft,
  { dateOrder, clock }: FormContext,
): Partial<QuoteForm> {
  const currentDate = getLocalCalendarDate(clock.getTime());
  const birthDate = parseDateInput(draft.birthDate, dateOrder) ?? '';
  const vehicleYear = Number(draft.vehicleYear);
  const parseName = (text: string): string | undefined =>
    isValidVehicleName(text) ? normalizeVehicleName(text) : undefined;
  return {
    postcode: parsePostcode(draft.postcode)?.text,
    birthDate: isValidBirthDate(birthDate, currentDate) ? birthDate : undefined,
    vehicleYear: isValidVehicleYear(vehicleYear, currentDate)
      ? vehicleYear
      : undefined,
    vehicleMake: parseName(draft.vehicleMake),
    vehicleModel: parseName(draft.vehicleModel),
  };
}

/** Returns null unless every field of `draft` is valid. */
export function parseDraft(
  draft: QuoteDraft,
  context: FormContext,
): QuoteForm | null {
  const fields = parseDraftFields(draft, context);
  return Object.values<unknown>(fields).includes(undefined)
    ? null
    : (fields as QuoteForm);
}

/** Converts `form` to field text; every field is empty when `form` is undefined. */
export function createDraft(
  form: QuoteForm | undefined,
  dateOrder: DatePart[],
): QuoteDraft {
  return {
    postcode: form?.postcode ?? '',
    birthDate: form ? formatDateInput(form.birthDate, dateOrder) : '',
    vehicleYear: String(form?.vehicleYear ?? ''),
    vehicleMake: form?.vehicleMake ?? '',
    vehicleModel: form?.vehicleModel ?? '',
  };
}

function describeInvalidField(
  field: keyof QuoteDraft,
  text: string,
  { dateOrder, clock }: FormContext,
): string {
  if (field === 'vehicleYear') {
    return i18n.t('quotes.form.invalid.vehicleYear', {
      minimum: MIN_VEHICLE_YEAR,
      maximum: getMaxVehicleYear(getLocalCalendarDate(clock.getTime())),
    });
  }
  if (field !== 'birthDate') return i18n.t(`quotes.form.invalid.${field}`);
  return parseDateInput(text, dateOrder)
    ? i18n.t('quotes.form.invalid.age', {
        minimum: MIN_AGE_YEARS,
        maximum: MAX_AGE_YEARS,
      })
    : i18n.t('quotes.form.invalid.birthDate', {
        pattern: formatDatePattern(dateOrder),
      });
}

export function createQuoteFormResolver(
  context: FormContext,
): Resolver<QuoteDraft> {
  function IsParsable(field: keyof QuoteDraft): PropertyDecorator {
    return ValidateBy({
      name: 'isParsable',
      validator: {
        validate: (_text, args) =>
          parseDraftFields(args?.object as QuoteDraft, context)[field] !==
          undefined,
        defaultMessage: (args) =>
          describeInvalidField(field, args?.value, context),
      },
    });
  }

  class QuoteFields implements QuoteDraft {
    @IsParsable('postcode') postcode = '';
    @IsParsable('birthDate') birthDate = '';
    @IsParsable('vehicleYear') vehicleYear = '';
    @IsParsable('vehicleMake') vehicleMake = '';
    @IsParsable('vehicleModel') vehicleModel = '';
  }

  return classValidatorResolver(QuoteFields, {}, { mode: 'sync', raw: true });
}
