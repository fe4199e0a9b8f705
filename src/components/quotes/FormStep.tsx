import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, Screen } from '@/components/ui';
import { useQuoteForm } from '@/hooks/quotes/useQuoteForm';

import { QuoteFormFields } from './QuoteFormFields';
import { SharedDetailsDialog } from './SharedDetailsDialog';
import type { StepProps } from './StepProps';
import { TripProgressCard } from './TripProgressCard';

export function FormStep({
  overview,
  consent,
  actions,
}: StepProps): ReactElement {
  const { t } = useTranslation();
  const form = useQuoteForm(overview, consent, actions);

  return (
    <Screen
      title={t('quotes.title')}
      footer={
        <>
          {form.refusalMessage !== null && (
            <Banner icon='information-circle' message={form.refusalMessage} />
          )}
          <Button
            label={t(
              `quotes.form.${actions.isSubmitting ? 'syncing' : 'submit'}`,
            )}
            isLoading={actions.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <TripProgressCard {...consent.eligibility} />
      <QuoteFormFields
        control={form.control}
        setFocus={form.setFocus}
        dateOrder={form.dateOrder}
      />
      <View style={styles.links}>
        <Button
          size='link'
          icon='eye'
          label={t('quotes.form.preview')}
          onPress={form.openPreview}
        />
        <Button
          size='link'
          tone='high'
          label={t('quotes.withdrawal.action')}
          onPress={actions.withdrawConsent}
        />
      </View>
      {form.preview && (
        <SharedDetailsDialog
          details={{ ...form.preview, ...consent.eligibility }}
          recipientLabels={form.recipientLabels}
          onClose={form.closePreview}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
