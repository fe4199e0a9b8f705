import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { describeScore, ScoreBadge } from '@/components/risk';
import { IconButton, ListCard, ListRow, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/common/useFormatter';
import { useTripSelection } from '@/hooks/insights/useTripSelection';
import { useTripTitles } from '@/hooks/trips/useTripTitles';
import type { Insights } from '@/services/insights/Insights';
import { MIN_TOUCH_SIZE, SPACING, useTheme } from '@/theme';

import { TripScoreChart } from './TripScoreChart';

export function TripScoreCard({
  trips,
  scoredTripCount,
}: Pick<Insights, 'trips' | 'scoredTripCount'>): ReactElement {
  const { t } = useTranslation();
  const { hasLargeText } = useTheme();
  const { formatDay, formatDistance, formatNumber } = useFormatter();
  const { selectedIndex, selectTrip, openSelectedTrip } =
    useTripSelection(trips);
  const { getTitle } = useTripTitles();
  const trip = trips[selectedIndex];
  const badge = <ScoreBadge score={trip.score} />;

  function selectAdjacentTrip(step: number): void {
    const index = (selectedIndex + step + trips.length) % trips.length;
    selectTrip(index);
    AccessibilityInfo.announceForAccessibility(
      `${formatDay(trips[index].startedAt)}, ${describeScore(trips[index].score)}`,
    );
  }

  return (
    <ListCard>
      <View style={styles.chart}>
        <View style={styles.header}>
          <View style={styles.titles}>
            <Text role='heading' variant='bodyStrong'>
              {t('insights.chart.title')}
            </Text>
            {scoredTripCount > trips.length && (
              <Text variant='caption' color='secondary'>
                {t('insights.chart.latest', {
                  count: trips.length,
                  total: formatNumber(scoredTripCount),
                })}
              </Text>
            )}
          </View>
          {trips.length > 1 && (
            <View style={styles.buttons}>
              <IconButton
                icon='chevron-back'
                color='primary'
                accessibilityLabel={t('insights.chart.earlier')}
                onPress={() => selectAdjacentTrip(-1)}
              />
              <IconButton
                icon='chevron-forward'
                color='primary'
                accessibilityLabel={t('insights.chart.later')}
                onPress={() => selectAdjacentTrip(1)}
              />
            </View>
          )}
        </View>
        <TripScoreChart
          trips={trips}
          selectedIndex={selectedIndex}
          onSelect={selectTrip}
        />
      </View>
      <ListRow
        title={getTitle(trip)}
        subtitle={`${formatDay(trip.startedAt)} · ${formatDistance(trip.distanceM)}`}
        leading={hasLargeText ? undefined : badge}
        trailing={hasLargeText ? badge : undefined}
        onPress={openSelectedTrip}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  chart: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
  },
  titles: { flex: 1, paddingVertical: SPACING.sm },
  buttons: { flexDirection: 'row', marginRight: -SPACING.md },
});
