import type { ApiSchemas } from '@/services/api/apiTypes';

export type QuoteConsent = ApiSchemas['QuoteConsentDto'];
export type Quote = ApiSchemas['QuoteDto'];

export type QuoteRequest = ApiSchemas['QuoteRequestDto'] & {
  /** False until the server has answered for this id: it may never have arrived. */
  isAcknowledged: boolean;
};

export type QuoteApplication = Pick<
  QuoteRequest,
  'postcode' | 'vehicleYear' | 'vehicleMake' | 'vehicleModel' | 'birthDate'
>;

/** The form's text as typed, valid or not. */
export type QuoteDraft = Record<keyof QuoteApplication, string>;

export interface QuoteState {
  /** Null until the server's terms have been fetched once. */
  consent: QuoteConsent | null;
  draft: QuoteDraft | null;
  isWithdrawalPending: boolean;
}

export interface QuoteOverview extends QuoteState {
  /** Newest first. */
  requests: QuoteRequest[];
  sendingRequestId: string | null;
}

/** Copies exactly the five form fields. */
export function pickApplication(source: QuoteApplication): QuoteApplication {
  return {
    postcode: source.postcode,
    vehicleYear: source.vehicleYear,
    vehicleMake: source.vehicleMake,
    vehicleModel: source.vehicleModel,
    birthDate: source.birthDate,
  };
}

/** True for outdated consent too: its data is still held, and can be withdrawn. */
export function isOptedIn(consent: QuoteConsent | null): boolean {
  return consent !== null && consent.status !== 'none';
}

export function isSameApplication(
  first: QuoteApplication,
  second: QuoteApplication,
): boolean {
  return (
    JSON.stringify(pickApplication(first)) ===
    JSON.stringify(pickApplication(second))
  );
}
