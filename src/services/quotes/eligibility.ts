import { ApiError } from '@/services/api/ApiError';
import { parsePostcode } from '@rules/postcodes';
import { MIN_SCORED_TRIP_COUNT } from '@rules/quotes';

import type { QuoteConsent } from './QuoteRequest';

type EligibleConsent = QuoteConsent & { eligibility: { avgScore: number } };

export function hasEnoughTrips(
  consent: QuoteConsent,
): consent is EligibleConsent {
  const { avgScore, tripCount } = consent.eligibility;
  return avgScore !== null && tripCount >= MIN_SCORED_TRIP_COUNT;
}

/** The insurers that a request with this postcode reaches. */
export function listRecipientLabels(
  consent: QuoteConsent,
  postcode: string,
): string[] {
  const regionCode = parsePostcode(postcode)?.regionCode;
  return consent.insurers
    .filter(({ regionCodes }) =>
      regionCodes.some((code) => code === regionCode),
    )
    .map(({ label }) => label);
}

export function assertConsentGranted(
  consent: QuoteConsent | null,
): asserts consent is QuoteConsent {
  if (consent?.status !== 'granted') {
    throw new ApiError('consent_required', 'Consent status must be "granted"');
  }
}

/** Anticipates the server's refusals, so that a form that cannot succeed stays on the phone. */
export function assertCanRequestQuotes(
  consent: QuoteConsent | null,
  postcode: string,
): asserts consent is EligibleConsent {
  assertConsentGranted(consent);
  if (!hasEnoughTrips(consent)) {
    throw new ApiError(
      'too_few_trips',
      `tripCount must be at least ${MIN_SCORED_TRIP_COUNT}`,
    );
  }
  if (listRecipientLabels(consent, postcode).length === 0) {
    throw new ApiError(
      'region_not_served',
      'No insurer quotes in the region of postcode',
    );
  }
}
