import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, Text } from '@/components/ui';
import { RADIUS, SPACING, useTheme } from '@/theme';

import { describeScore, getBandLabel, getScoreTone } from './scoreLabels';

const BADGE_SIZE = { width: 68, height: 52 };

export function ScoreBadgeSkeleton(): ReactElement {
  return <Skeleton {...BADGE_SIZE} radius={RADIUS.control} />;
}

export function ScoreBadge({ score }: { score: number | null }): ReactElement {
  const { colors } = useTheme();
  const tone = getScoreTone(score);
  return (
    <View
      accessible
      role='img'
      aria-label={describeScore(score)}
      style={[styles.badge, { backgroundColor: colors[tone].tint }]}
    >
      <Text variant='title' color={tone} maxScale={1.3}>
        {score ?? '–'}
      </Text>
      <Text variant='label' color={tone} maxScale={1.2} style={styles.band}>
        {getBandLabel(score)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: BADGE_SIZE.width,
    minHeight: BADGE_SIZE.height,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs + 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  band: { marginTop: -2, marginBottom: 2 },
});
