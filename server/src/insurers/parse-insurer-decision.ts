import { z } from 'zod';
import { getCalendarDate, MIN_UTC_OFFSET_MINUTES } from '@rules/calendarDates';
import {
  COVER_LEVELS,
  CURRENCIES,
  InsurerResponseError,
  type Currency,
  type InsurerDecision,
} from './insurer-contract';

const MAX_OFFER_URL_LENGTH = 2000;

/**
 * Creates a schema for a decimal string from `minimum` to `maximum`. The schema rejects a JSON
 * number, because binary floating point cannot represent every amount.
 */
function createAmountSchema(minimum: number, maximum: number): z.ZodString {
  return z
    .string()
    .regex(/^\d{1,6}(?:\.\d{1,2})?$/)
    .refine(
      (amount) => Number(amount) >= minimum && Number(amount) <= maximum,
      `must be from ${minimum} to ${maximum}`,
    );
}

const expiryDateSchema = z.iso
  .date()
  .refine(
    (date) => date >= getCalendarDate(Date.now(), MIN_UTC_OFFSET_MINUTES),
    'must not be in the past',
  );

const offerUrlSchema = z
  .url({ protocol: /^https$/ })
  .transform((text) => new URL(text))
  .refine((url) => !url.username && !url.password, 'must have no credentials')
  .transform((url) => url.href)
  .pipe(z.string().max(MAX_OFFER_URL_LENGTH));

const decisionSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('declined') }),
  z.object({
    status: z.literal('quoted'),
    monthlyPremium: createAmountSchema(0.01, 99_999.99),
    currency: z.enum(CURRENCIES),
    expiresAt: expiryDateSchema,
    offerUrl: offerUrlSchema.nullable().default(null),
    coverLevel: z.enum(COVER_LEVELS).nullable().default(null),
    excess: createAmountSchema(0, 99_999.99).nullable().default(null),
    annualPremium: createAmountSchema(0.01, 999_999.99)
      .nullable()
      .default(null),
    reference: z
      .string()
      .regex(/^[A-Za-z0-9-]{1,40}$/)
      .nullable()
      .default(null),
    phoneNumber: z.e164().nullable().default(null),
  }),
]);

/** Validates the response body of `POST {url}/quotes`, and drops unknown keys. */
export function parseInsurerDecision(
  bodyText: string,
  expectedCurrency: Currency,
): InsurerDecision {
  const result = decisionSchema.safeParse(parseJson(bodyText));
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    throw new InsurerResponseError(
      `${path.join('.') || 'body'} is invalid: ${message}`,
    );
  }
  if (result.data.status === 'declined') return result.data;

  const { status, ...offer } = result.data;
  if (offer.currency !== expectedCurrency) {
    throw new InsurerResponseError(
      `currency is invalid: must be ${expectedCurrency}`,
    );
  }
  return { status, offer };
}

function parseJson(bodyText: string): unknown {
  try {
    return JSON.parse(bodyText);
  } catch {
    throw new InsurerResponseError('body must be JSON');
  }
}
