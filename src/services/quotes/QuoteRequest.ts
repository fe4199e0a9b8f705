import type { ApiSchemas } from '@/services/api/apiTypes';
import type { QuoteForm } from '@rules/quoteRequests';

export type QuoteConsent = ApiSchemas['QuoteConsentDto'];
export type QuoteEligibility = ApiSchemas['QuoteEligibilityDto'];
export type QuotePreview = ApiSchemas['QuotePreviewDto'];
export type Quote = ApiSchemas['QuoteDto'];

export type QuoteRequest = ApiSchemas['QuoteRequestDto'] & {
  /** `isAcknowledged` is false until a response confirms that the server has stored `id`. */
  isAcknowledged: boolean;
};

/** `QuoteDraft` holds the unvalidated text of each form field. */
export type QuoteDraft = Record<keyof QuoteForm, string>;

interface LocalWithdrawal {
  /** `withdrawnAt` is in Unix milliseconds on the device clock. */
  withdrawnAt: number;
  knownGrantedAt: string | null;
}

export interface QuoteState {
  /** `consent` is null until the first `GET /quote-consent` succeeds; the status is then unknown. */
  consent: QuoteConsent | null;
  draft: QuoteDraft | null;
  /**
   * `withdrawal` is the latest withdrawal on this device. It is retained after delivery for
   * `requeueWithdrawal`.
   */
  withdrawal: LocalWithdrawal | null;
  isWithdrawalPending: boolean;
  /**
   * `wasErasedRemotely` is true when a change of `consent.optedInAt` on the server deleted the
   * local copies.
   */
  wasErasedRemotely: boolean;
}

export interface QuoteOverview extends QuoteState {
  /**
   * `requests` starts with the unacknowledged request, if any, and continues in descending order of
   * `createdAt`.
   */
  requests: QuoteRequest[];
  sendingRequestId: string | null;
}

/** Also returns true for the statuses `outdated` and `suspended`, whose requests the server still stores. */
export function isOptedIn(consent: QuoteConsent | null): boolean {
  return consent !== null && consent.status !== 'none';
}
