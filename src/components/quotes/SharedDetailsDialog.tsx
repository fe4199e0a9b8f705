import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Dialog, Text } from '@/components/ui';
import { useServices } from '@/hooks/common/useServices';
import {
  formatBirthDate,
  formatInsurerList,
  formatVehicle,
} from '@/i18n/formatQuote';
import type {
  QuoteApplication,
  QuoteConsent,
} from '@/services/quotes/QuoteRequest';
import { createStyleHook, SPACING, useTheme } from '@/theme';

interface Props {
  details: QuoteApplication &
    Pick<QuoteConsent['eligibility'], 'avgScore' | 'tripCount'>;
  recipientLabels: string[];
  /** Present once the request has been sent. */
  receipt?: { requestId: string; message: string };
  onClose: () => void;
}

/** Every value that insurers receive, before or after sending. */
export function SharedDetailsDialog({
  details,
  recipientLabels,
  receipt,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { locale } = useServices().deviceInfo;
  const { postcode, birthDate, avgScore, tripCount } = details;
  const hasVehicle =
    details.vehicleYear > 0 && details.vehicleMake && details.vehicleModel;
  const notEntered = t('quotes.details.notEntered');

  return (
    <Dialog
      title={t(`quotes.details.${receipt ? 'sharedTitle' : 'previewTitle'}`)}
      message={receipt?.message ?? t('quotes.details.previewMessage')}
      onClose={onClose}
    >
      <View>
        <DetailRow
          label={t('quotes.details.avgScore')}
          value={String(avgScore ?? t('quotes.details.noScore'))}
        />
        <DetailRow
          label={t('quotes.details.tripCount')}
          value={String(tripCount)}
        />
        <DetailRow
          label={t('quotes.form.postcode')}
          value={postcode || notEntered}
        />
        <DetailRow
          label={t('quotes.form.birthDate')}
          value={birthDate ? formatBirthDate(birthDate, locale) : notEntered}
        />
        <DetailRow
          label={t('quotes.details.vehicle')}
          value={hasVehicle ? formatVehicle(details) : notEntered}
        />
        {receipt && (
          <DetailRow
            label={t('quotes.details.reference')}
            value={receipt.requestId}
          />
        )}
        <DetailRow
          label={t('quotes.details.recipients')}
          value={
            formatInsurerList(recipientLabels) ||
            t(`quotes.details.${postcode ? 'noRecipients' : 'anyRecipients'}`)
          }
        />
      </View>
      <Button variant='tinted' label={t('common.close')} onPress={onClose} />
    </Dialog>
  );
}

function DetailRow({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactElement {
  const styles = useStyles();
  const { hasLargeText } = useTheme();
  return (
    <View accessible style={[styles.row, !hasLargeText && styles.inlineRow]}>
      <Text color='secondary' style={styles.label}>
        {label}
      </Text>
      <Text
        variant='bodyStrong'
        selectable
        style={!hasLargeText && styles.inlineValue}
      >
        {value}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    paddingVertical: SPACING.sm + 2,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  inlineRow: { flexDirection: 'row', gap: SPACING.lg },
  label: { flexShrink: 0 },
  inlineValue: { flex: 1, textAlign: 'right' },
}));
