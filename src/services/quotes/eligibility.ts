import { ApiError } from '@/services/api/ApiError';
import { parsePostcode } from '@rules/postcodes';
import { hasSameFigures, pickFigures } from '@rules/quoteRequests';
import { MIN_SCORED_TRIP_COUNT } from '@rules/quotes';

import type { QuoteConsent, QuotePreview } from './QuoteRequest';

/** Lists the insurers whose `regionCodes` contain the region of `postcode`. */
export function listRecipients(
  consent: QuoteConsent,
  postcode: string,
): QuoteConsent['insurers'] {
  const regionCode = parsePostcode(postcode)?.regionCode;
  return consent.insurers.filter(({ regionCodes }) =>
    regionCodes.some((code) => code === regionCode),
  );
}

/** Returns the `QuotePreview` of a request with `postcode` under `consent`. */
export function createPreview(
  consent: QuoteConsent,
  postcode: string,
): QuotePreview {
  const { eligibility } = consent;
  return {
    ...pickFigures({ ...eligibility, avgScore: eligibility.avgScore ?? 0 }),
    optedInAt: consent.optedInAt ?? '',
    insurerIds: listRecipients(consent, postcode).map(({ id }) => id),
  };
}

export function assertConsentGranted(
  consent: QuoteConsent | null,
  optedInAt: string | null,
): asserts consent is QuoteConsent {
  if (consent?.status !== 'granted' || consent.optedInAt !== optedInAt) {
    throw new ApiError(
      'consent_required',
      `consent must have the status granted and the optedInAt ${optedInAt}`,
    );
  }
}

/** Applies the server's checks to the stored `consent`, so that a form that would be rejected is not transmitted. */
export function assertPreviewIsSendable(
  consent: QuoteConsent,
  postcode: string,
  preview: QuotePreview,
): void {
  const current = createPreview(consent, postcode);
  if (current.tripCount < MIN_SCORED_TRIP_COUNT) {
    throw new ApiError(
      'too_few_trips',
      `tripCount must be at least ${MIN_SCORED_TRIP_COUNT}, received ${current.tripCount}`,
    );
  }
  if (current.insurerIds.length === 0) {
    throw new ApiError(
      'region_not_served',
      'No insurer quotes in the region of postcode',
    );
  }
  if (
    !hasSameFigures(preview, current) ||
    String(preview.insurerIds) !== String(current.insurerIds)
  ) {
    throw new ApiError(
      'preview_outdated',
      'preview differs from the current figures or insurers',
    );
  }
}
