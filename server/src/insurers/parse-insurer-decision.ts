import {
  getCalendarDate,
  isCalendarDate,
  MIN_UTC_OFFSET_MINUTES,
} from '@rules/calendarDates';
import {
  InsurerResponseError,
  type Currency,
  type InsurerDecision,
} from './insurer-contract';

const PREMIUM_PATTERN = /^\d{1,5}(?:\.\d{1,2})?$/;
const MAX_OFFER_URL_LENGTH = 2000;

/** Validates the body of a response to `POST /quotes`. Unknown keys are ignored. */
export function parseInsurerDecision(
  bodyText: string,
  expectedCurrency: Currency,
): InsurerDecision {
  const body = parseJsonObject(bodyText);
  if (body.status === 'declined') return { status: 'declined' };
  if (body.status !== 'quoted') {
    throw new InsurerResponseError('status must be "quoted" or "declined"');
  }
  if (body.currency !== expectedCurrency) {
    throw new InsurerResponseError(`currency must be ${expectedCurrency}`);
  }
  return {
    status: 'quoted',
    offer: {
      monthlyPremium: parsePremium(body.monthlyPremium),
      currency: expectedCurrency,
      expiresAt: parseExpiryDate(body.expiresAt),
      offerUrl: parseOfferUrl(body.offerUrl),
    },
  };
}

function parseJsonObject(bodyText: string): Record<string, unknown> {
  try {
    return { ...JSON.parse(bodyText) };
  } catch {
    throw new InsurerResponseError('body must be JSON');
  }
}

/** A JSON number is refused: it has already passed through binary floating point. */
function parsePremium(value: unknown): string {
  if (
    typeof value === 'string' &&
    PREMIUM_PATTERN.test(value) &&
    Number(value) > 0
  ) {
    return value;
  }
  throw new InsurerResponseError(
    'monthlyPremium must be a decimal string from "0.01" to "99999.99"',
  );
}

function parseExpiryDate(value: unknown): string {
  const earliestCurrentDate = getCalendarDate(
    Date.now(),
    MIN_UTC_OFFSET_MINUTES,
  );
  if (
    typeof value === 'string' &&
    isCalendarDate(value) &&
    value >= earliestCurrentDate
  ) {
    return value;
  }
  throw new InsurerResponseError(
    'expiresAt must be a YYYY-MM-DD date that has not passed',
  );
}

function parseOfferUrl(value: unknown): string | null {
  if (value === undefined || value === null) return null;

  const url =
    typeof value === 'string' && URL.canParse(value) && new URL(value);
  if (
    url &&
    url.protocol === 'https:' &&
    !url.username &&
    !url.password &&
    url.href.length <= MAX_OFFER_URL_LENGTH
  ) {
    return url.href;
  }
  throw new InsurerResponseError(
    `offerUrl must be an HTTPS URL without credentials, of at most ${MAX_OFFER_URL_LENGTH} characters`,
  );
}
