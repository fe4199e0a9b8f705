import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  ListCard,
  ListRow,
  Screen,
  Section,
} from '@/components/ui';
import { useServices } from '@/hooks/common/useServices';
import { useQuoteFigures } from '@/hooks/quotes/useQuoteFigures';
import { useQuoteForm } from '@/hooks/quotes/useQuoteForm';
import { formatBirthDate, formatVehicle } from '@/i18n/formatQuote';
import { getRiskBand } from '@scoring';

import { ConsentNotice } from './ConsentNotice';
import { FigureCard } from './FigureCard';
import { QuoteFormFields } from './QuoteFormFields';
import { SaferJourneys } from './SaferJourneys';
import { SharedDetailsDialog } from './SharedDetailsDialog';
import type { StepProps } from './StepProps';
import { TripProgressCard } from './TripProgressCard';
import { WithdrawButton } from './WithdrawButton';

export function FormStep({
  overview,
  consent,
  screen,
}: StepProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useServices().deviceInfo;
  const { eligibility } = consent;
  const figures = useQuoteFigures(eligibility);
  const form = useQuoteForm(overview, consent, figures, screen);
  const { collapsedForm, dialog } = form;
  const avgScore = figures.hasEnoughTrips ? eligibility.avgScore : null;
  const previewRow = (
    <ListRow
      icon='eye'
      title={t('quotes.form.preview')}
      onPress={form.openPreview}
    />
  );

  return (
    <Screen
      title={t('quotes.title')}
      isForm
      footer={
        <>
          {form.errorMessage !== null && (
            <Banner icon='information-circle' message={form.errorMessage} />
          )}
          <Button
            label={t(
              `quotes.form.${screen.isSubmitting ? 'syncing' : 'submit'}`,
            )}
            isLoading={screen.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <ConsentNotice {...overview} />
      {avgScore === null ? (
        <TripProgressCard
          {...eligibility}
          hasUncountedTrips={figures.uncountedMessages.length > 0}
        />
      ) : (
        <FigureCard
          {...eligibility}
          avgScore={avgScore}
          reducedScore={figures.reducedScore}
        />
      )}
      {avgScore !== null && getRiskBand(avgScore) === 'high' && (
        <Banner icon='information-circle' message={t('quotes.figure.high')} />
      )}
      {figures.uncountedMessages.length > 0 && (
        <ListCard>
          <ListRow
            icon='shield-outline'
            tone='neutral'
            title={t('quotes.uncounted.title')}
            subtitle={figures.uncountedMessages.join('\n')}
          />
        </ListCard>
      )}
      {figures.reductions.length > 0 && (
        <SaferJourneys reductions={figures.reductions} />
      )}
      {collapsedForm ? (
        <Section title={t('quotes.form.yourDetails')}>
          <ListCard>
            <ListRow
              icon='car'
              title={formatVehicle(collapsedForm)}
              subtitle={t('quotes.form.summary', {
                postcode: collapsedForm.postcode,
                birthDate: formatBirthDate(collapsedForm.birthDate, locale),
              })}
              onPress={form.expandForm}
            />
            {previewRow}
          </ListCard>
        </Section>
      ) : (
        <>
          <QuoteFormFields
            control={form.control}
            setFocus={form.setFocus}
            dateOrder={form.dateOrder}
          />
          <ListCard>{previewRow}</ListCard>
        </>
      )}
      <WithdrawButton />
      {dialog && (
        <SharedDetailsDialog
          title={t(`quotes.details.${dialog}Title`)}
          message={t(`quotes.details.${dialog}Message`)}
          details={form.details}
          onConfirm={dialog === 'changed' ? form.confirmChange : undefined}
          onClose={form.closeDialog}
        />
      )}
    </Screen>
  );
}
