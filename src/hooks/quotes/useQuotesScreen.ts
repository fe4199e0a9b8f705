import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { showErrorToast } from '@/hooks/common/toast';
import { useServices } from '@/hooks/common/useServices';
import type {
  QuoteApplication,
  QuoteOverview,
} from '@/services/quotes/QuoteRequest';
import {
  useGrantQuoteConsentMutation,
  useSubmitQuoteRequestMutation,
} from '@/store/endpoints/quotes';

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
  const { haptics } = useServices();
  const { overview, loadError, refreshOverview } = useQuoteOverview();
  const { withdrawConsent, isWithdrawalDelayed } = useConsentWithdrawal();
  const [grant, grantState] = useGrantQuoteConsentMutation();
  const [submit, submitState] = useSubmitQuoteRequestMutation();
  const [isFormRequested, setIsFormRequested] = useState(false);
  const step = getStep(overview, isFormRequested);

  // Going back from a form that was opened from the results returns to them.
  usePreventRemove(step === 'form' && Boolean(overview?.requests.length), () =>
    setIsFormRequested(false),
  );

  async function grantConsent(consentVersion: string): Promise<void> {
    submitState.reset();
    const { error } = await grant(consentVersion);
    if (!error) return;
    showErrorToast(error);
    refreshOverview();
  }

  async function submitRequest(application: QuoteApplication): Promise<void> {
    haptics.playSelection();
    const { error } = await submit(application);
    // A refusal can mean that consent or the trips changed on another phone.
    if (error) refreshOverview();
    else setIsFormRequested(false);
  }

  function openForm(): void {
    submitState.reset();
    setIsFormRequested(true);
  }

  return {
    overview,
    loadError,
    refreshOverview,
    step,
    actions: {
      grantConsent: (consentVersion) => void grantConsent(consentVersion),
      isGranting: grantState.isLoading,
      withdrawConsent,
      isWithdrawalDelayed,
      openForm,
      submitRequest: (application) => void submitRequest(application),
      isSubmitting: submitState.isLoading,
      submitError: submitState.error,
    },
  };
}
