import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ScoredRoute } from '@scoring';

import { ScoreGauge } from '@/components/risk';
import { Button, IconButton, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/common/useFormatter';
import { useTripMeasures } from '@/hooks/trips/useTripMeasures';
import { useTripTitles } from '@/hooks/trips/useTripTitles';
import { joinMeasures } from '@/i18n/describeTrip';
import type { TripDetail } from '@/services/trips/Trip';
import { SPACING, useTheme } from '@/theme';

/** A name longer than `MAX_TITLE_LENGTH` uses the `bodyStrong` variant, so that it is not truncated. */
const MAX_TITLE_LENGTH = 28;

interface Props {
  trip: TripDetail;
  score: ScoredRoute | null;
  onRename: () => void;
}

export function TripSummary({ trip, score, onRename }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasLargeText } = useTheme();
  const { formatDay, formatTime } = useFormatter();
  const name = useTripTitles().getTitle(trip);
  const measures = useTripMeasures(trip);
  const start = formatTime(trip.startedAt);
  const end = formatTime(trip.endedAt);
  return (
    <View style={[styles.summary, !hasLargeText && styles.inlineSummary]}>
      {(score || !hasLargeText) && <ScoreGauge score={score?.score ?? null} />}
      <View style={styles.texts}>
        <View style={styles.title}>
          <Text
            role='heading'
            variant={name.length > MAX_TITLE_LENGTH ? 'bodyStrong' : 'title'}
          >
            {name}
          </Text>
          <View style={styles.compactTarget}>
            <IconButton
              icon='pencil'
              color='secondary'
              accessibilityLabel={t('trips.rename.action')}
              onPress={onRename}
            />
          </View>
        </View>
        <Text variant='caption' color='secondary'>
          {joinMeasures([
            formatDay(trip.startedAt),
            start === end ? start : t('trips.detail.timeRange', { start, end }),
          ])}
        </Text>
        {measures.length > 0 && (
          <Text variant='caption' color='secondary'>
            {joinMeasures(measures)}
          </Text>
        )}
        {score && (
          <Button
            size='link'
            label={t('risk.whyThisScore')}
            onPress={() =>
              navigation.navigate('ScoreDetails', {
                score,
                datasetVersion: trip.analysis?.datasetVersion,
              })
            }
            style={styles.compactTarget}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.lg },
  inlineSummary: { flexDirection: 'row', alignItems: 'center' },
  texts: { flexShrink: 1, alignItems: 'flex-start' },
  title: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  // The negative `marginVertical` keeps the 44-point touch target from increasing the line spacing.
  compactTarget: { marginVertical: -SPACING.sm },
});
