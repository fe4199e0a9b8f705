import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeScore, getBandLabel, getScoreTone } from '@/components/risk';
import { Icon, Text } from '@/components/ui';
import { SPACING, useTheme } from '@/theme';

interface Props {
  score: number | null;
  icon?: 'shield' | 'shield-checkmark';
}

export function ScorePill({ score, icon }: Props): ReactElement {
  const { colors, fontScale } = useTheme();
  const tone = getScoreTone(score);
  const band = getBandLabel(score);
  return (
    <View
      accessible
      role='img'
      aria-label={describeScore(score)}
      style={[styles.pill, { backgroundColor: colors[tone].tint }]}
    >
      {icon && score !== null && (
        <Icon name={icon} size={11 * Math.min(fontScale, 1.6)} color={tone} />
      )}
      <Text variant='label' color={tone} numberOfLines={1} style={styles.text}>
        {score === null ? band : `${score} ${band}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    maxWidth: '100%',
    paddingHorizontal: 5,
    paddingVertical: SPACING.xs,
    borderRadius: 9,
  },
  text: { letterSpacing: -0.15 },
});
