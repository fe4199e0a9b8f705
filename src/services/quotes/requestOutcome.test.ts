import { QUOTE_RETRY_WINDOW_MS } from '@rules/quotes';

import { canRetryRequest, getRequestOutcome } from './requestOutcome';
import { createQuote, createQuoteRequest } from './testing/builders';

const CURRENT_TIME = new Date(2026, 1, 9, 23, 59).getTime();

describe('getRequestOutcome', () => {
  it('keeps a quote valid until the end of its last day', () => {
    const request = createQuoteRequest({
      quotes: [createQuote({ expiresAt: '2026-02-09' })],
    });

    expect(getRequestOutcome(request, false, CURRENT_TIME)).toBe('quoted');
  });

  it('reports expiry from the next day', () => {
    const request = createQuoteRequest({
      quotes: [createQuote({ expiresAt: '2026-02-08' })],
    });

    expect(getRequestOutcome(request, false, CURRENT_TIME)).toBe('expired');
  });

  it('keeps showing quotes during a retry', () => {
    expect(getRequestOutcome(createQuoteRequest(), true, CURRENT_TIME)).toBe(
      'quoted',
    );
  });

  it.each([
    [{ status: 'sent' }, 'sending'],
    [{ status: 'declined' }, 'declined'],
    [{ status: 'error' }, 'error'],
    [{ status: 'error', isAcknowledged: false }, 'undelivered'],
  ] as const)('maps %j without quotes to %s', (fields, expectedOutcome) => {
    const request = createQuoteRequest({ ...fields, quotes: [] });

    expect(getRequestOutcome(request, false, CURRENT_TIME)).toBe(
      expectedOutcome,
    );
  });
});

describe('canRetryRequest', () => {
  const failedRequest = createQuoteRequest({
    submissions: [{ insurerId: 'a', insurerLabel: 'A', status: 'failed' }],
  });
  const createdAt = Date.parse(failedRequest.createdAt);

  it('allows a retry while an insurer has failed', () => {
    expect(canRetryRequest(failedRequest, createdAt)).toBe(true);
  });

  it('offers none once every insurer has answered', () => {
    expect(canRetryRequest(createQuoteRequest(), createdAt)).toBe(false);
  });

  it('offers none after the retry window', () => {
    expect(
      canRetryRequest(failedRequest, createdAt + QUOTE_RETRY_WINDOW_MS),
    ).toBe(false);
  });
});
