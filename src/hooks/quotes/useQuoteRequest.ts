import { showErrorToast } from '@/hooks/common/toast';
import { useCommand } from '@/hooks/common/useCommand';
import { useServices } from '@/hooks/common/useServices';
import { listRecipientLabels } from '@/services/quotes/eligibility';
import type {
  QuoteOverview,
  QuoteRequest,
} from '@/services/quotes/QuoteRequest';
import { canRetryRequest } from '@/services/quotes/requestOutcome';

import {
  useRequestOutcome,
  type RequestOutcomeState,
} from './useRequestOutcome';

interface UnquotedInsurer {
  insurerLabel: string;
  status: 'pending' | 'declined' | 'failed';
}

export interface QuoteRequestState extends RequestOutcomeState {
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
  const { clock, links, quoteCommands } = useServices();
  const { runCommand, isRunning: isRetrying } = useCommand();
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
    ...useRequestOutcome(request, isSending),
    recipientLabels,
    unquotedInsurers: listUnquotedInsurers(request, recipientLabels, isSending),
    isSending,
    retryRequest: canRetry
      ? () =>
          void runCommand(() => quoteCommands.retryRequest(request.id)).catch(
            showErrorToast,
          )
      : null,
    openOffer: (offerUrl) => void links.openUrl(offerUrl).catch(showErrorToast),
  };
}
