import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import {
  useForm,
  useWatch,
  type Control,
  type UseFormSetFocus,
} from 'react-hook-form';

import { showErrorToast } from '@/hooks/common/toast';
import { useServices } from '@/hooks/common/useServices';
import { describeError } from '@/i18n/describeError';
import type { SharedDetails } from '@/i18n/describeSharedDetails';
import { createPreview, listRecipients } from '@/services/quotes/eligibility';
import type {
  QuoteConsent,
  QuoteDraft,
  QuoteOverview,
} from '@/services/quotes/QuoteRequest';
import type { QuoteForm } from '@rules/quoteRequests';

import { getDateOrder, type DatePart } from './dateInput';
import {
  createDraft,
  createQuoteFormResolver,
  parseDraft,
  parseDraftFields,
} from './quoteForm';
import type { QuoteFigureState } from './useQuoteFigures';
import type { QuotesScreenState } from './useQuotesScreen';

interface QuoteFormState {
  control: Control<QuoteDraft>;
  setFocus: UseFormSetFocus<QuoteDraft>;
  dateOrder: DatePart[];
  /**
   * `collapsedForm` holds the stored, valid details while their fields are collapsed, and is null
   * otherwise.
   */
  collapsedForm: QuoteForm | null;
  expandForm: () => void;
  errorMessage: string | null;
  submitForm: () => void;
  details: SharedDetails;
  /** `changed` requests a confirmation of figures that the user has not seen. */
  dialog: 'preview' | 'changed' | null;
  openPreview: () => void;
  closeDialog: () => void;
  confirmChange: () => void;
}

export function useQuoteForm(
  { draft, requests, wasErasedRemotely }: QuoteOverview,
  consent: QuoteConsent,
  figures: QuoteFigureState,
  screen: QuotesScreenState,
): QuoteFormState {
  const { clock, deviceInfo, quotes } = useServices();
  const context = useMemo(
    () => ({ clock, dateOrder: getDateOrder(deviceInfo.locale) }),
    [clock, deviceInfo],
  );
  const resolver = useMemo(() => createQuoteFormResolver(context), [context]);
  const { control, formState, handleSubmit, setFocus, subscribe } =
    useForm<QuoteDraft>({
      defaultValues: draft ?? createDraft(requests[0], context.dateOrder),
      mode: 'onTouched',
      resolver,
    });
  const values = useWatch({ control }) as QuoteDraft;
  const form = parseDraft(values, context);
  const [isExpanded, setIsExpanded] = useState(form === null);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  // `seenConsent` is set once, on the first edit or preview, after which `FigureCard` may be off
  // screen.
  const [seenConsent, setSeenConsent] = useState<QuoteConsent | null>(null);

  const isOutdated = screen.submitError?.code === 'preview_outdated';
  const saveEdit = useEffectEvent((editedDraft: QuoteDraft) => {
    setSeenConsent((previous) => previous ?? consent);
    // Opening the `changed` dialog blurs the focused field, which calls `saveEdit`; that call must
    // not clear `submitError`.
    if (!isOutdated) screen.clearSubmitError();
    quotes
      .saveDraft({ ...editedDraft }, consent.optedInAt)
      .catch(showErrorToast);
  });
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: (state) => saveEdit(state.values),
      }),
    [subscribe],
  );

  function submitWith(displayedConsent: QuoteConsent): void {
    void handleSubmit(
      () =>
        form &&
        screen.submitRequest(
          form,
          createPreview(displayedConsent, form.postcode),
        ),
      () => setIsExpanded(true),
    )();
  }

  function closeDialog(): void {
    setSeenConsent(consent);
    setIsPreviewOpen(false);
    screen.clearSubmitError();
  }

  function getErrorMessage(): string | null {
    const { isSubmitting, submitError } = screen;
    if (isSubmitting) return null;
    if (!figures.hasEnoughTrips && (formState.isSubmitted || submitError)) {
      return figures.isBlockedByUncountedTrips
        ? figures.uncountedMessages.join(' ')
        : describeError({ code: 'too_few_trips' });
    }
    // `ConsentNotice` explains `consent_required`, the `changed` dialog explains
    // `preview_outdated`, and `too_few_trips` is handled above.
    const isExplained =
      isOutdated ||
      submitError?.code === 'too_few_trips' ||
      (submitError?.code === 'consent_required' && wasErasedRemotely);
    return submitError && !isExplained ? describeError(submitError) : null;
  }

  return {
    control,
    setFocus,
    dateOrder: context.dateOrder,
    collapsedForm: isExpanded ? null : form,
    expandForm: () => setIsExpanded(true),
    errorMessage: getErrorMessage(),
    submitForm: () => submitWith(seenConsent ?? consent),
    details: {
      ...parseDraftFields(values, context),
      ...consent.eligibility,
      draft: values,
      recipientLabels: listRecipients(consent, values.postcode).map(
        ({ label }) => label,
      ),
    },
    dialog: isOutdated ? 'changed' : isPreviewOpen ? 'preview' : null,
    openPreview: () => setIsPreviewOpen(true),
    closeDialog,
    confirmChange: () => {
      closeDialog();
      submitWith(consent);
    },
  };
}
