import { QUOTE_RETRY_WINDOW_MS } from '@rules/quotes';

import { canRetryRequest, getRequestOutcome } from './requestOutcome';
import { createQuote, createQuoteRequest } from './testing/builders';

const CURRENT_TIME = new Date(2026, 1, 9, 23, 59).getTime();
const IDLE = { isSending: false, isConfirmed: true };

describe('getRequestOutcome', () => {
  it('returns quoted at 23:59 on expiresAt', () => {
    const request = createQuoteRequest({
      quotes: [createQuote({ expiresAt: '2026-02-09' })],
    });

    expect(getRequestOutcome(request, IDLE, CURRENT_TIME)).toBe('quoted');
  });

  it('returns expired on the day after expiresAt', () => {
    const request = createQuoteRequest({
      quotes: [createQuote({ expiresAt: '2026-02-08' })],
    });

    expect(getRequestOutcome(request, IDLE, CURRENT_TIME)).toBe('expired');
  });

  it('returns quoted during a retry', () => {
    expect(
      getRequestOutcome(
        createQuoteRequest(),
        { ...IDLE, isSending: true },
        CURRENT_TIME,
      ),
    ).toBe('quoted');
  });

  it.each([
    [{ status: 'sent' }, 'sending'],
    [{ status: 'declined' }, 'declined'],
    [{ status: 'error' }, 'error'],
    [{ status: 'error', isAcknowledged: false }, 'unconfirmed'],
  ] as const)('maps %j without quotes to %s', (fields, expectedOutcome) => {
    const request = createQuoteRequest({ ...fields, quotes: [] });

    expect(getRequestOutcome(request, IDLE, CURRENT_TIME)).toBe(
      expectedOutcome,
    );
  });
});

describe('canRetryRequest', () => {
  const failedRequest = createQuoteRequest({
    submissions: [{ insurerId: 'a', insurerLabel: 'A', status: 'failed' }],
  });
  const createdAt = Date.parse(failedRequest.createdAt);

  it('returns true with a failed submission', () => {
    expect(canRetryRequest(failedRequest, createdAt)).toBe(true);
  });

  it('returns false without a failed submission', () => {
    expect(canRetryRequest(createQuoteRequest(), createdAt)).toBe(false);
  });

  it('returns false after QUOTE_RETRY_WINDOW_MS', () => {
    expect(
      canRetryRequest(failedRequest, createdAt + QUOTE_RETRY_WINDOW_MS),
    ).toBe(false);
  });
});
