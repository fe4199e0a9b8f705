import type { Insurer } from '../parse-insurers';

export function createInsurer(overrides: Partial<Insurer> = {}): Insurer {
  return {
    id: 'sample-mutual',
    label: 'Sample Mutual',
    url: 'https://quotes.example',
    signingSecret: '0123456789abcdef0123456789abcdef',
    regions: ['US-OH'],
    ...overrides,
  };
}

export function createOfferJson(
  overrides: Record<string, unknown> = {},
): string {
  return JSON.stringify({
    status: 'quoted',
    monthlyPremium: '94.20',
    currency: 'USD',
    expiresAt: '2999-01-01',
    ...overrides,
  });
}
