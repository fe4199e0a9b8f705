import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { showErrorToast } from '@/hooks/common/toast';
import { useCommand } from '@/hooks/common/useCommand';
import { useServices } from '@/hooks/common/useServices';
import {
  isOptedIn,
  type QuoteOverview,
  type QuotePreview,
} from '@/services/quotes/QuoteRequest';
import { toServiceError, type ServiceError } from '@/store/appApi';
import { CONSENT_TEXT_REVISION } from '@rules/quoteConsent';
import type { QuoteForm } from '@rules/quoteRequests';

import { useQuoteOverview } from './useQuoteOverview';

type QuotesStep =
  'unavailable' | 'updateRequired' | 'consent' | 'form' | 'results';

interface Submission {
  requestId: string;
  /** `isRepeated` is true when `requestId` was already acknowledged, so that nothing was sent. */
  isRepeated: boolean;
}

export interface QuotesScreenState {
  overview: QuoteOverview | undefined;
  loadError: unknown;
  isConfirmed: boolean;
  refreshOverview: () => void;
  step: QuotesStep;
  /**
   * `canWithdraw` is true when consent exists, or when the consent status is unknown after a failed
   * refresh.
   */
  canWithdraw: boolean;
  grantConsent: (consentVersion: string) => void;
  isGranting: boolean;
  openForm: () => void;
  submitRequest: (form: QuoteForm, preview: QuotePreview) => void;
  isSubmitting: boolean;
  submitError: ServiceError | null;
  clearSubmitError: () => void;
  submission: Submission | null;
}

function getStep(
  overview: QuoteOverview | undefined,
  isFormRequested: boolean,
): QuotesStep {
  const consent = overview?.consent;
  if (!overview || !consent) return 'consent';
  if (consent.insurers.length === 0) return 'unavailable';
  if (consent.textRevision > CONSENT_TEXT_REVISION) return 'updateRequired';
  if (consent.status !== 'granted') return 'consent';

  const [latestRequest] = overview.requests;
  if (!latestRequest) return 'form';
  if (latestRequest.id === overview.sendingRequestId) return 'results';
  return isFormRequested ? 'form' : 'results';
}

export function useQuotesScreen(): QuotesScreenState {
  const { haptics, quoteCommands, quotes } = useServices();
  const { overview, loadError, isConfirmed, refreshOverview } =
    useQuoteOverview('trips');
  const grant = useCommand();
  const submit = useCommand();
  const [submitError, setSubmitError] = useState<ServiceError | null>(null);
  const [submission, setSubmission] = useState<Submission | null>(null);
  const [isFormRequested, setIsFormRequested] = useState(false);
  const step = getStep(overview, isFormRequested);

  // Back navigation from the `form` step returns to `results` when a request exists.
  usePreventRemove(step === 'form' && Boolean(overview?.requests.length), () =>
    setIsFormRequested(false),
  );

  function grantConsent(consentVersion: string): void {
    setSubmitError(null);
    grant
      .runCommand(() => quotes.grantConsent(consentVersion))
      .catch(showErrorToast)
      .finally(refreshOverview);
  }

  async function submitRequest(
    form: QuoteForm,
    preview: QuotePreview,
  ): Promise<void> {
    haptics.playSelection();
    setSubmitError(null);
    setSubmission(null);
    setIsFormRequested(true);
    try {
      const requestId = await submit.runCommand(() =>
        quoteCommands.submitRequest(form, preview),
      );
      const isRepeated = Boolean(
        overview?.requests.some(
          ({ id, isAcknowledged }) => id === requestId && isAcknowledged,
        ),
      );
      setSubmission({ requestId, isRepeated });
      setIsFormRequested(false);
    } catch (error) {
      // The refresh precedes `setSubmitError`, so that `preview_outdated` displays the new figures.
      await submit.runCommand(() =>
        quotes.syncConsent().catch(() => undefined),
      );
      setSubmitError(toServiceError(error));
    }
  }

  return {
    overview,
    loadError,
    isConfirmed,
    refreshOverview,
    step,
    canWithdraw:
      isOptedIn(overview?.consent ?? null) ||
      (Boolean(loadError) && !overview?.isWithdrawalPending),
    grantConsent,
    isGranting: grant.isRunning,
    openForm: () => {
      setSubmitError(null);
      setIsFormRequested(true);
    },
    submitRequest: (form, preview) => void submitRequest(form, preview),
    isSubmitting: submit.isRunning,
    submitError,
    clearSubmitError: () => setSubmitError(null),
    submission,
  };
}
