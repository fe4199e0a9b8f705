import { getWithdrawalEffect } from './quoteConsent';

const CONSENT = { optedInAt: 100, grantedAt: 200 };

it.each([
  [201, null, 'deleteConsent'],
  [200, null, 'deleteConsent'],
  [150, null, 'deleteEarlierData'],
  [99, null, 'none'],
  [99, 50, 'none'],
  [99, 100, 'deleteEarlierData'],
  [99, 200, 'deleteConsent'],
])(
  'getWithdrawalEffect maps withdrawnAt %d and knownGrantedAt %s to %s',
  (withdrawnAt, knownGrantedAt, expectedEffect) => {
    expect(getWithdrawalEffect(CONSENT, { withdrawnAt, knownGrantedAt })).toBe(
      expectedEffect,
    );
  },
);
