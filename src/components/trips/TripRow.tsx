import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeScore, getScoreTone, ScoreBadge } from '@/components/risk';
import { Pill, Text, Touchable } from '@/components/ui';
import { useFormatter } from '@/hooks/common/useFormatter';
import { useTripMeasures } from '@/hooks/trips/useTripMeasures';
import { joinMeasures } from '@/i18n/describeTrip';
import type { Trip } from '@/services/trips/Trip';
import { SPACING, useTheme } from '@/theme';

import { getDisplayScore } from './getDisplayScore';
import { listTripTags } from './tripTags';
import { TripThumbnail } from './TripThumbnail';

interface Props {
  trip: Trip;
  title: string;
  onPress: () => void;
  /** `onDelete` is called on a long press and on the `delete` accessibility action. */
  onDelete: () => void;
}

export function TripRow({
  trip,
  title,
  onPress,
  onDelete,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { hasLargeText } = useTheme();
  const { formatTime } = useFormatter();
  const score = getDisplayScore(trip);
  const tags = listTripTags(trip);
  const measures = [formatTime(trip.startedAt), ...useTripMeasures(trip)];
  const tagLabels = tags.map(({ label }) => label);

  return (
    <Touchable
      aria-label={[title, ...measures, describeScore(score), ...tagLabels].join(
        ', ',
      )}
      accessibilityActions={[
        { name: 'delete', label: t('trips.delete.action') },
      ]}
      onAccessibilityAction={onDelete}
      onLongPress={onDelete}
      onPress={onPress}
      style={styles.row}
    >
      {!hasLargeText && (
        <TripThumbnail
          polyline={trip.thumbnailPolyline}
          tone={getScoreTone(score)}
        />
      )}
      <View style={styles.texts}>
        <Text variant='bodyStrong' numberOfLines={hasLargeText ? 4 : 2}>
          {title}
        </Text>
        <Text variant='caption' color='secondary'>
          {joinMeasures(measures)}
        </Text>
        {tags.length > 0 && (
          <View style={styles.tags}>
            {tags.map((tag) => (
              <Pill key={tag.label} {...tag} />
            ))}
          </View>
        )}
      </View>
      <ScoreBadge score={score} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
    marginTop: SPACING.xs,
  },
});
