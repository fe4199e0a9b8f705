import { useServices } from '@/hooks/common/useServices';
import type { Quote, QuoteRequest } from '@/services/quotes/QuoteRequest';
import {
  getRequestOutcome,
  isQuoteExpired,
  listValidQuotes,
  type RequestOutcome,
} from '@/services/quotes/requestOutcome';

export interface RequestOutcomeState {
  outcome: RequestOutcome;
  validQuotes: Quote[];
  expiredQuotes: Quote[];
}

export function useRequestOutcome(
  request: QuoteRequest,
  isSending: boolean,
): RequestOutcomeState {
  const currentTime = useServices().clock.getTime();
  return {
    outcome: getRequestOutcome(request, isSending, currentTime),
    validQuotes: listValidQuotes(request, currentTime),
    expiredQuotes: request.quotes.filter((quote) =>
      isQuoteExpired(quote, currentTime),
    ),
  };
}
