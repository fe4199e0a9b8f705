import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScoreGauge } from '@/components/risk';
import { Button, Card, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/common/useFormatter';
import { formatVehicle } from '@/i18n/formatQuote';
import type { QuoteRequest } from '@/services/quotes/QuoteRequest';
import { SPACING, useTheme } from '@/theme';

import { SharedDetailsDialog } from './SharedDetailsDialog';

interface Props {
  request: QuoteRequest;
  recipientLabels: string[];
}

export function RequestSummaryCard({
  request,
  recipientLabels,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const { hasLargeText } = useTheme();
  const [areDetailsOpen, setAreDetailsOpen] = useState(false);
  const createdAt = Date.parse(request.createdAt);
  const receipt = {
    requestId: request.id,
    message: t('quotes.details.sharedMessage', {
      date: formatDate(createdAt),
      time: formatTime(createdAt),
    }),
  };

  return (
    <Card style={!hasLargeText && styles.inlineCard}>
      <ScoreGauge score={request.avgScore} />
      <View style={!hasLargeText && styles.inlineTexts}>
        <Text variant='heading'>{formatVehicle(request)}</Text>
        <Text variant='caption' color='secondary'>
          {request.postcode} ·{' '}
          {t('quotes.scoredTrips', { count: request.tripCount })}
        </Text>
        <Button
          size='link'
          label={t(
            request.isAcknowledged
              ? 'quotes.results.seeShared'
              : 'quotes.form.preview',
          )}
          onPress={() => setAreDetailsOpen(true)}
          style={styles.link}
        />
      </View>
      {areDetailsOpen && (
        <SharedDetailsDialog
          details={request}
          recipientLabels={recipientLabels}
          receipt={request.isAcknowledged ? receipt : undefined}
          onClose={() => setAreDetailsOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  inlineCard: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  inlineTexts: { flex: 1 },
  link: { marginTop: -SPACING.sm, marginBottom: -SPACING.md },
});
