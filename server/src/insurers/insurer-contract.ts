export const CURRENCIES = ['USD', 'GBP'] as const;

export const COVER_LEVELS = [
  'thirdParty',
  'thirdPartyFireTheft',
  'comprehensive',
] as const;

export type Currency = (typeof CURRENCIES)[number];
export type CoverLevel = (typeof COVER_LEVELS)[number];

/** `QuoteApplication` is the complete body of `POST {url}/quotes`, as specified in docs/insurers.md. */
export interface QuoteApplication {
  requestId: string;
  postcode: string;
  vehicleYear: number;
  vehicleMake: string;
  vehicleModel: string;
  birthDate: string;
  avgScore: number;
  tripCount: number;
  /** `totalDistanceKm` and `removedTripCount` are absent only in the retry of a request made under text revision 1. */
  totalDistanceKm?: number;
  removedTripCount?: number;
}

interface Offer {
  monthlyPremium: string;
  currency: Currency;
  expiresAt: string;
  offerUrl: string | null;
  coverLevel: CoverLevel | null;
  excess: string | null;
  annualPremium: string | null;
  reference: string | null;
  phoneNumber: string | null;
}

export type InsurerDecision =
  { status: 'quoted'; offer: Offer } | { status: 'declined' };

/** `message` must not contain the response body, which may include personal data. */
export class InsurerResponseError extends Error {}
