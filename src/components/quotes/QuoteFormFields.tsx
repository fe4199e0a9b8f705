import type { ReactElement } from 'react';
import type { Control, UseFormSetFocus } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/ui';
import type { DatePart } from '@/hooks/quotes/dateInput';
import {
  createDateMask,
  getPostcodeMask,
  YEAR_MASK,
} from '@/hooks/quotes/inputMasks';
import { formatDatePattern } from '@/hooks/quotes/quoteForm';
import type { QuoteDraft } from '@/services/quotes/QuoteRequest';
import { SPACING, useTheme } from '@/theme';
import { parsePostcode } from '@rules/postcodes';
import { MAX_VEHICLE_NAME_LENGTH } from '@rules/quotes';

import { QuoteField } from './QuoteField';

interface Props {
  control: Control<QuoteDraft>;
  setFocus: UseFormSetFocus<QuoteDraft>;
  dateOrder: DatePart[];
}

export function QuoteFormFields({
  control,
  setFocus,
  dateOrder,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { hasLargeText } = useTheme();
  const pairStyle = [styles.pair, !hasLargeText && styles.inlinePair];
  const halfStyle = !hasLargeText && styles.half;

  return (
    <>
      <Section title={t('quotes.form.aboutYou')}>
        <View style={pairStyle}>
          <QuoteField
            control={control}
            name='postcode'
            label={t('quotes.form.postcode')}
            mask={getPostcodeMask}
            normalizeText={(text) => parsePostcode(text)?.text ?? text}
            autoCapitalize='characters'
            autoComplete='postal-code'
            onSubmitEditing={() => setFocus('birthDate')}
            style={halfStyle}
          />
          <QuoteField
            control={control}
            name='birthDate'
            label={t('quotes.form.birthDate')}
            mask={createDateMask(dateOrder)}
            placeholder={formatDatePattern(dateOrder)}
            inputMode='numeric'
            // `autoComplete` is off because autofill ignores `dateOrder` and could swap the day and
            // the month.
            autoComplete='off'
            onSubmitEditing={() => setFocus('vehicleYear')}
            style={halfStyle}
          />
        </View>
      </Section>
      <Section title={t('quotes.form.yourVehicle')}>
        <QuoteField
          control={control}
          name='vehicleYear'
          label={t('quotes.form.vehicleYear')}
          mask={YEAR_MASK}
          inputMode='numeric'
          autoComplete='off'
          onSubmitEditing={() => setFocus('vehicleMake')}
        />
        <View style={pairStyle}>
          <QuoteField
            control={control}
            name='vehicleMake'
            label={t('quotes.form.vehicleMake')}
            placeholder={t('quotes.form.makeExample')}
            maxLength={MAX_VEHICLE_NAME_LENGTH}
            autoCapitalize='words'
            autoComplete='off'
            onSubmitEditing={() => setFocus('vehicleModel')}
            style={halfStyle}
          />
          <QuoteField
            control={control}
            name='vehicleModel'
            label={t('quotes.form.vehicleModel')}
            placeholder={t('quotes.form.modelExample')}
            maxLength={MAX_VEHICLE_NAME_LENGTH}
            autoCapitalize='words'
            autoComplete='off'
            returnKeyType='done'
            submitBehavior='blurAndSubmit'
            style={halfStyle}
          />
        </View>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { gap: SPACING.md },
  inlinePair: { flexDirection: 'row' },
  half: { flex: 1 },
});
