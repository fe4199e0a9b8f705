import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getBandLabel } from '@/components/risk';
import { Card, Pill, ProgressBar, Text } from '@/components/ui';
import type { QuoteEligibility } from '@/services/quotes/QuoteRequest';
import { SPACING } from '@/theme';
import { MIN_SCORED_TRIP_COUNT } from '@rules/quotes';

interface Props extends QuoteEligibility {
  hasUncountedTrips: boolean;
}

/** Requires a `tripCount` below `MIN_SCORED_TRIP_COUNT`. */
export function TripProgressCard({
  avgScore,
  tripCount,
  hasUncountedTrips,
}: Props): ReactElement {
  const { t } = useTranslation();
  const title = t(
    `quotes.progress.${hasUncountedTrips ? 'counted' : 'count'}`,
    {
      tripCount,
      requiredCount: MIN_SCORED_TRIP_COUNT,
    },
  );

  return (
    <Card>
      <View style={styles.header}>
        <Text variant='bodyStrong'>{title}</Text>
        <Pill
          tone='primary'
          label={t('quotes.progress.remaining', {
            count: MIN_SCORED_TRIP_COUNT - tripCount,
          })}
        />
      </View>
      <ProgressBar
        progress={tripCount / MIN_SCORED_TRIP_COUNT}
        segmentCount={MIN_SCORED_TRIP_COUNT}
        accessibilityLabel={title}
      />
      <Text variant='caption' color='secondary'>
        {avgScore === null
          ? t('quotes.progress.noTrips')
          : t('quotes.progress.averageSoFar', {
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
