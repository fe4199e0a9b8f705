import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { showErrorToast } from '@/hooks/common/toast';
import { useCommand } from '@/hooks/common/useCommand';
import { useServices } from '@/hooks/common/useServices';
import type {
  QuoteApplication,
  QuoteOverview,
} from '@/services/quotes/QuoteRequest';
import { toServiceError, type ServiceError } from '@/store/appApi';

import { useConsentWithdrawal } from './useConsentWithdrawal';
import { useQuoteOverview } from './useQuoteOverview';

type QuotesStep = 'unavailable' | 'consent' | 'form' | 'results';

export interface QuoteActions {
  grantConsent: (consentVersion: string) => void;
  isGranting: boolean;
  withdrawConsent: () => void;
  /** The server has not heard of a withdrawal yet. */
  isWithdrawalDelayed: boolean;
  openForm: () => void;
  submitRequest: (application: QuoteApplication) => void;
  isSubmitting: boolean;
  submitError: { code?: string } | undefined;
}

interface QuotesScreenState {
  overview: QuoteOverview | undefined;
  loadError: unknown;
  refreshOverview: () => void;
  step: QuotesStep;
  actions: QuoteActions;
}

function getStep(
  overview: QuoteOverview | undefined,
  isFormRequested: boolean,
): QuotesStep {
  if (overview?.consent?.insurers.length === 0) return 'unavailable';
  if (overview?.consent?.status !== 'granted') return 'consent';

  const [latestRequest] = overview.requests;
  if (!latestRequest) return 'form';
  if (latestRequest.id === overview.sendingRequestId) return 'results';
  return isFormRequested ? 'form' : 'results';
}

export function useQuotesScreen(): QuotesScreenState {
  const { haptics, quoteCommands, quotes } = useServices();
  const { overview, loadError, refreshOverview } = useQuoteOverview();
  const { withdrawConsent, isWithdrawalDelayed } = useConsentWithdrawal();
  const grant = useCommand();
  const submit = useCommand();
  const [submitError, setSubmitError] = useState<ServiceError>();
  const [isFormRequested, setIsFormRequested] = useState(false);
  const step = getStep(overview, isFormRequested);

  // Going back from a form that was opened from the results returns to them.
  usePreventRemove(step === 'form' && Boolean(overview?.requests.length), () =>
    setIsFormRequested(false),
  );

  async function grantConsent(consentVersion: string): Promise<void> {
    setSubmitError(undefined);
    try {
      await grant.runCommand(() => quotes.grantConsent(consentVersion));
    } catch (error) {
      showErrorToast(error);
      refreshOverview();
    }
  }

  async function submitRequest(application: QuoteApplication): Promise<void> {
    haptics.playSelection();
    setSubmitError(undefined);
    try {
      await submit.runCommand(() => quoteCommands.submitRequest(application));
      setIsFormRequested(false);
    } catch (error) {
      setSubmitError(toServiceError(error));
      refreshOverview();
    }
  }

  function openForm(): void {
    setSubmitError(undefined);
    setIsFormRequested(true);
  }

  return {
    overview,
    loadError,
    refreshOverview,
    step,
    actions: {
      grantConsent: (consentVersion) => void grantConsent(consentVersion),
      isGranting: grant.isRunning,
      withdrawConsent,
      isWithdrawalDelayed,
      openForm,
      submitRequest: (application) => void submitRequest(application),
      isSubmitting: submit.isRunning,
      submitError,
    },
  };
}
