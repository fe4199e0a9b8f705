import { showErrorToast } from '@/hooks/common/toast';
import { useServices } from '@/hooks/common/useServices';
import { listRecipientLabels } from '@/services/quotes/eligibility';
import type {
  Quote,
  QuoteOverview,
  QuoteRequest,
} from '@/services/quotes/QuoteRequest';
import {
  canRetryRequest,
  getRequestOutcome,
  isQuoteExpired,
  listValidQuotes,
  type RequestOutcome,
} from '@/services/quotes/requestOutcome';
import { useRetryQuoteRequestMutation } from '@/store/endpoints/quotes';

interface UnquotedInsurer {
  insurerLabel: string;
  status: 'pending' | 'declined' | 'failed';
}

export interface QuoteRequestState {
  outcome: RequestOutcome;
  validQuotes: Quote[];
  expiredQuotes: Quote[];
  recipientLabels: string[];
  unquotedInsurers: UnquotedInsurer[];
  isSending: boolean;
  /** Null when nothing can be retried. */
  retryRequest: (() => void) | null;
  openOffer: (offerUrl: string) => void;
}

function listUnquotedInsurers(
  request: QuoteRequest,
  recipientLabels: string[],
  isSending: boolean,
): UnquotedInsurer[] {
  if (isSending && !request.isAcknowledged) {
    return recipientLabels.map((insurerLabel) => ({
      insurerLabel,
      status: 'pending',
    }));
  }
  return request.submissions.flatMap(({ insurerLabel, status }) => {
    if (status === 'quoted') return [];
    const isRetrying = isSending && status === 'failed';
    return { insurerLabel, status: isRetrying ? 'pending' : status };
  });
}

export function useQuoteRequest(
  request: QuoteRequest,
  { consent, sendingRequestId }: QuoteOverview,
): QuoteRequestState {
  const { clock, links } = useServices();
  const [retry, { isLoading: isRetrying }] = useRetryQuoteRequestMutation();
  const currentTime = clock.getTime();
  const isSending = isRetrying || sendingRequestId === request.id;
  const canRetry =
    !isSending &&
    consent?.status === 'granted' &&
    canRetryRequest(request, currentTime);
  const recipientLabels =
    consent && !request.isAcknowledged
      ? listRecipientLabels(consent, request.postcode)
      : request.submissions.map(({ insurerLabel }) => insurerLabel);

  return {
    outcome: getRequestOutcome(request, isSending, currentTime),
    validQuotes: listValidQuotes(request, currentTime),
    expiredQuotes: request.quotes.filter((quote) =>
      isQuoteExpired(quote, currentTime),
    ),
    recipientLabels,
    unquotedInsurers: listUnquotedInsurers(request, recipientLabels, isSending),
    isSending,
    retryRequest: canRetry
      ? () => void retry(request.id).unwrap().catch(showErrorToast)
      : null,
    openOffer: (offerUrl) => void links.openUrl(offerUrl).catch(showErrorToast),
  };
}
