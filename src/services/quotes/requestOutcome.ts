import { getLocalCalendarDate } from '@rules/calendarDates';
import { isWithinRetryWindow } from '@rules/quotes';

import type { Quote, QuoteRequest } from './QuoteRequest';

export type RequestOutcome =
  | 'sending'
  | 'received'
  | 'quoted'
  | 'expired'
  | 'declined'
  | 'error'
  | 'unconfirmed';

export interface RequestActivity {
  isSending: boolean;
  /** `isConfirmed` is true when the latest refresh succeeded; otherwise a stored `status` can be stale. */
  isConfirmed: boolean;
}

/** `expiresAt` is inclusive, and is compared with the local date of `currentTime`. */
export function isQuoteExpired(quote: Quote, currentTime: number): boolean {
  return quote.expiresAt < getLocalCalendarDate(currentTime);
}

/** Preserves the server's ascending order of `monthlyPremium`. */
export function listValidQuotes(
  request: QuoteRequest,
  currentTime: number,
): Quote[] {
  return request.quotes.filter((quote) => !isQuoteExpired(quote, currentTime));
}

export function getRequestOutcome(
  request: QuoteRequest,
  { isSending, isConfirmed }: RequestActivity,
  currentTime: number,
): RequestOutcome {
  if (listValidQuotes(request, currentTime).length > 0) return 'quoted';
  if (isSending) return 'sending';
  if (request.status === 'sent') return isConfirmed ? 'sending' : 'received';
  if (request.quotes.length > 0) return 'expired';
  if (!request.isAcknowledged) return 'unconfirmed';
  return request.status === 'declined' ? 'declined' : 'error';
}

export function canRetryRequest(
  request: QuoteRequest,
  currentTime: number,
): boolean {
  if (!request.isAcknowledged) return true;
  return (
    request.submissions.some(({ status }) => status === 'failed') &&
    isWithinRetryWindow(Date.parse(request.createdAt), currentTime)
  );
}
