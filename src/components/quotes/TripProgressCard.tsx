import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getBandLabel } from '@/components/risk';
import { Card, Pill, ProgressBar, Text } from '@/components/ui';
import type { QuoteConsent } from '@/services/quotes/QuoteRequest';
import { SPACING } from '@/theme';
import { MIN_SCORED_TRIP_COUNT } from '@rules/quotes';

export function TripProgressCard({
  avgScore,
  tripCount,
}: QuoteConsent['eligibility']): ReactElement {
  const { t } = useTranslation();
  const remainingCount = MIN_SCORED_TRIP_COUNT - tripCount;
  const isReady = remainingCount <= 0;
  const title = isReady
    ? t('quotes.scoredTrips', { count: tripCount })
    : t('quotes.progress.count', {
        tripCount,
        requiredCount: MIN_SCORED_TRIP_COUNT,
      });

  return (
    <Card>
      <View style={styles.header}>
        <Text variant='bodyStrong'>{title}</Text>
        {isReady ? (
          <Pill
            tone='low'
            icon='checkmark'
            label={t('quotes.progress.ready')}
          />
        ) : (
          <Pill
            tone='primary'
            label={t('quotes.progress.remaining', { count: remainingCount })}
          />
        )}
      </View>
      <ProgressBar
        progress={Math.min(1, tripCount / MIN_SCORED_TRIP_COUNT)}
        segmentCount={MIN_SCORED_TRIP_COUNT}
        accessibilityLabel={title}
      />
      <Text variant='caption' color='secondary'>
        {avgScore === null
          ? t('quotes.progress.noTrips')
          : t(`quotes.progress.${isReady ? 'average' : 'averageSoFar'}`, {
              score: avgScore,
              band: getBandLabel(avgScore),
            })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
