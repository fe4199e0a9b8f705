import { HttpStatus } from '@nestjs/common';
import { CONSENT_TEXT_REVISION } from '@rules/quoteConsent';
import { MIN_SCORED_TRIP_COUNT } from '@rules/quotes';
import { ApiError } from '../common/api-error';

const QUOTE_ERRORS = {
  consent_required: [
    HttpStatus.FORBIDDEN,
    'Consent to the current consentVersion is required',
  ],
  consent_outdated: [
    HttpStatus.CONFLICT,
    'consentVersion is not the current version',
  ],
  consent_text_outdated: [
    HttpStatus.CONFLICT,
    `textRevision must be ${CONSENT_TEXT_REVISION}`,
  ],
  quotes_unavailable: [HttpStatus.CONFLICT, 'No insurer is configured'],
  region_not_served: [
    HttpStatus.UNPROCESSABLE_ENTITY,
    'No insurer quotes in the region of postcode',
  ],
  too_few_trips: [
    HttpStatus.UNPROCESSABLE_ENTITY,
    `At least ${MIN_SCORED_TRIP_COUNT} scored trips needed`,
  ],
  request_id_conflict: [
    HttpStatus.CONFLICT,
    'id is already in use for a different request',
  ],
  retry_window_closed: [
    HttpStatus.CONFLICT,
    'The request is too old to retry; send a new id',
  ],
  quote_limit_reached: [
    HttpStatus.TOO_MANY_REQUESTS,
    'The daily limit of quote requests is reached; it resets at 00:00 UTC',
  ],
  preview_outdated: [
    HttpStatus.CONFLICT,
    'preview differs from the current figures or insurers',
  ],
} as const;

export function createQuoteError(code: keyof typeof QUOTE_ERRORS): ApiError {
  const [status, message] = QUOTE_ERRORS[code];
  return new ApiError(status, code, message);
}
