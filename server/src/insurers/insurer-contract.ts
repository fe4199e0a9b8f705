/** The messages of docs/insurers.md. */
export const CURRENCIES = ['USD', 'GBP'] as const;

export type Currency = (typeof CURRENCIES)[number];

/** Everything that an insurer learns about an applicant. */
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

/** The message names the violated rule and never quotes the response, which may echo personal data. */
export class InsurerResponseError extends Error {}
