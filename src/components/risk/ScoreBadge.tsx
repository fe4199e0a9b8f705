import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { RADIUS, SPACING, useTheme } from '@/theme';

import { describeScore, getBandLabel, getScoreTone } from './scoreLabels';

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
    minWidth: 68,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs + 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  band: { marginTop: -2, marginBottom: 2 },
});
