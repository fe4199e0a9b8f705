import { showErrorToast } from '@/hooks/common/toast';
import { useCommand } from '@/hooks/common/useCommand';
import { useServices } from '@/hooks/common/useServices';
import type {
  QuoteOverview,
  QuoteRequest,
} from '@/services/quotes/QuoteRequest';
import {
  canRetryRequest,
  type RequestActivity,
} from '@/services/quotes/requestOutcome';

import {
  useRequestOutcome,
  type RequestOutcomeState,
} from './useRequestOutcome';

interface UnquotedInsurer {
  insurerLabel: string;
  status: 'pending' | 'declined' | 'failed';
}

export interface QuoteRequestState extends RequestOutcomeState {
  unquotedInsurers: UnquotedInsurer[];
  isSending: boolean;
  /** `retryRequest` is null when `canRetryRequest` is false, or the consent status is not `granted`. */
  retryRequest: (() => void) | null;
  openUrl: (url: string) => void;
}

function listUnquotedInsurers(
  { isAcknowledged, submissions }: QuoteRequest,
  { isSending, isConfirmed }: RequestActivity,
): UnquotedInsurer[] {
  if (!isAcknowledged && !isSending) return [];
  return submissions.flatMap(({ insurerLabel, status }) => {
    if (status === 'quoted') return [];
    if (status === 'pending' && !isSending && !isConfirmed) return [];
    const isRetrying = isSending && status === 'failed';
    return { insurerLabel, status: isRetrying ? 'pending' : status };
  });
}

export function useQuoteRequest(
  request: QuoteRequest,
  { consent, sendingRequestId }: QuoteOverview,
  isConfirmed: boolean,
): QuoteRequestState {
  const { clock, links, quoteCommands } = useServices();
  const { runCommand, isRunning } = useCommand();
  const isSending = isRunning || sendingRequestId === request.id;
  const activity = { isSending, isConfirmed };
  const canRetry =
    !isSending &&
    consent?.status === 'granted' &&
    canRetryRequest(request, clock.getTime());

  function retryRequest(): void {
    runCommand(() => quoteCommands.retryRequest(request.id)).catch(
      showErrorToast,
    );
  }

  return {
    ...useRequestOutcome(request, activity),
    unquotedInsurers: listUnquotedInsurers(request, activity),
    isSending,
    retryRequest: canRetry ? retryRequest : null,
    openUrl: (url) => void links.openUrl(url).catch(showErrorToast),
  };
}
