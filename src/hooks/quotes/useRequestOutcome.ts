import { useServices } from '@/hooks/common/useServices';
import type { Quote, QuoteRequest } from '@/services/quotes/QuoteRequest';
import {
  getRequestOutcome,
  isQuoteExpired,
  listValidQuotes,
  type RequestActivity,
  type RequestOutcome,
} from '@/services/quotes/requestOutcome';

export interface RequestOutcomeState {
  outcome: RequestOutcome;
  validQuotes: Quote[];
  expiredQuotes: Quote[];
}

export function useRequestOutcome(
  request: QuoteRequest,
  activity: RequestActivity,
): RequestOutcomeState {
  const currentTime = useServices().clock.getTime();
  return {
    outcome: getRequestOutcome(request, activity, currentTime),
    validQuotes: listValidQuotes(request, currentTime),
    expiredQuotes: request.quotes.filter((quote) =>
      isQuoteExpired(quote, currentTime),
    ),
  };
}
