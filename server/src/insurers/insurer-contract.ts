export const CURRENCIES = ['USD', 'GBP'] as const;

export type Currency = (typeof CURRENCIES)[number];

/** The complete body of `POST {url}/quotes`, as specified in docs/insurers.md. */
export interface QuoteApplication {
  requestId: string;
  postcode: string;
  vehicleYear: number;
  vehicleMake: string;
  vehicleModel: string;
  birthDate: string;
  avgScore: number;
  tripCount: number;
}

interface Offer {
  monthlyPremium: string;
  currency: Currency;
  expiresAt: string;
  offerUrl: string | null;
}

export type InsurerDecision =
  { status: 'quoted'; offer: Offer } | { status: 'declined' };

/** `message` must not contain the response body, which may include personal data. */
export class InsurerResponseError extends Error {}
