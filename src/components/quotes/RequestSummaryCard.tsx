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
}

export function RequestSummaryCard({ request }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const { hasLargeText } = useTheme();
  const [areDetailsOpen, setAreDetailsOpen] = useState(false);
  const createdAt = Date.parse(request.createdAt);
  const dialogTexts = request.isAcknowledged
    ? {
        title: t('quotes.details.sharedTitle'),
        message: t('quotes.details.sharedMessage', {
          date: formatDate(createdAt),
          time: formatTime(createdAt),
        }),
      }
    : { title: t('quotes.details.unconfirmedTitle') };

  return (
    <Card style={!hasLargeText && styles.inlineCard}>
      <ScoreGauge score={request.avgScore} />
      <View style={!hasLargeText && styles.inlineTexts}>
        <Text variant='heading'>{formatVehicle(request)}</Text>
        <Text variant='caption' color='secondary'>
          {request.postcode} ·{' '}
          {t('quotes.drives', { count: request.tripCount })}
        </Text>
        <Button
          size='link'
          label={t(
            request.isAcknowledged
              ? 'quotes.results.seeShared'
              : 'quotes.results.seeUnconfirmed',
          )}
          onPress={() => setAreDetailsOpen(true)}
          style={styles.link}
        />
      </View>
      {areDetailsOpen && (
        <SharedDetailsDialog
          {...dialogTexts}
          details={{
            ...request,
            recipientLabels: request.submissions.map(
              ({ insurerLabel }) => insurerLabel,
            ),
          }}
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
