import { useEffect, useMemo, useState } from 'react';
import { useForm, type Control, type UseFormSetFocus } from 'react-hook-form';

import { showErrorToast } from '@/hooks/common/toast';
import { useServices } from '@/hooks/common/useServices';
import { describeError } from '@/i18n/describeError';
import {
  hasEnoughTrips,
  listRecipientLabels,
} from '@/services/quotes/eligibility';
import type {
  QuoteApplication,
  QuoteConsent,
  QuoteDraft,
  QuoteOverview,
} from '@/services/quotes/QuoteRequest';

import { getDateOrder, type DatePart } from './dateInput';
import { createQuoteFormResolver, toApplication, toDraft } from './quoteForm';
import type { QuoteActions } from './useQuotesScreen';

interface QuoteFormState {
  control: Control<QuoteDraft>;
  setFocus: UseFormSetFocus<QuoteDraft>;
  dateOrder: DatePart[];
  refusalMessage: string | null;
  submitForm: () => void;
  /** What would be sent; null while the preview is closed. */
  preview: QuoteApplication | null;
  recipientLabels: string[];
  openPreview: () => void;
  closePreview: () => void;
}

export function useQuoteForm(
  { draft, requests }: QuoteOverview,
  consent: QuoteConsent,
  { submitRequest, isSubmitting, submitError }: QuoteActions,
): QuoteFormState {
  const { clock, deviceInfo, quotes } = useServices();
  const [preview, setPreview] = useState<QuoteApplication | null>(null);
  const dateOrder = useMemo(
    () => getDateOrder(deviceInfo.locale),
    [deviceInfo],
  );
  const resolver = useMemo(
    () => createQuoteFormResolver(dateOrder, clock),
    [dateOrder, clock],
  );
  const { control, formState, getValues, handleSubmit, setFocus, subscribe } =
    useForm<QuoteDraft>({
      defaultValues: draft ?? toDraft(requests[0], dateOrder),
      mode: 'onTouched',
      resolver,
    });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          void quotes.saveDraft({ ...values }).catch(showErrorToast),
      }),
    [subscribe, quotes],
  );

  function getRefusalMessage(): string | null {
    if (isSubmitting) return null;
    // Said even when a field is invalid: correcting that field would not help.
    if ((formState.isSubmitted || submitError) && !hasEnoughTrips(consent)) {
      return describeError({ code: 'too_few_trips' });
    }
    const isResolved = submitError?.code === 'too_few_trips';
    return submitError && !isResolved ? describeError(submitError) : null;
  }

  return {
    control,
    setFocus,
    dateOrder,
    refusalMessage: getRefusalMessage(),
    submitForm: () =>
      void handleSubmit((values) =>
        submitRequest(toApplication(values, dateOrder)),
      )(),
    preview,
    recipientLabels: listRecipientLabels(consent, preview?.postcode ?? ''),
    openPreview: () => setPreview(toApplication(getValues(), dateOrder)),
    closePreview: () => setPreview(null),
  };
}
