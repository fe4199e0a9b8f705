import type { QuoteForm } from '@rules/quoteRequests';

import type { Quote, QuoteRequest } from '../QuoteRequest';

export const TEST_FORM: QuoteForm = {
  postcode: '43215',
  vehicleYear: 2019,
  vehicleMake: 'Toyota',
  vehicleModel: 'Corolla',
  birthDate: '1991-04-18',
};

export function createQuote(overrides: Partial<Quote> = {}): Quote {
  return {
    insurerId: 'sample-mutual',
    insurerLabel: 'Sample Mutual',
    monthlyPremium: '94.20',
    currency: 'USD',
    expiresAt: '2026-02-09',
    offerUrl: null,
    coverLevel: null,
    excess: null,
    annualPremium: null,
    reference: null,
    phoneNumber: null,
    ...overrides,
  };
}

export function createQuoteRequest(
  overrides: Partial<QuoteRequest> = {},
): QuoteRequest {
  return {
    ...TEST_FORM,
    id: 'request-1',
    avgScore: 31,
    tripCount: 18,
    totalDistanceKm: 140,
    removedTripCount: 0,
    status: 'quoted',
    createdAt: '2026-01-10T12:00:00.000Z',
    quotes: [createQuote()],
    submissions: [
      {
        insurerId: 'sample-mutual',
        insurerLabel: 'Sample Mutual',
        status: 'quoted',
      },
    ],
    isAcknowledged: true,
    ...overrides,
  };
}
