import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getScoreTone } from '@/components/risk';
import { Text } from '@/components/ui';
import { RADIUS, SPACING, useTheme } from '@/theme';

interface Props {
  score: number | null;
  duration: string;
  isSelected: boolean;
}

export function RouteCallout({
  score,
  duration,
  isSelected,
}: Props): ReactElement {
  const { colors } = useTheme();
  const tone = score === null ? 'primary' : getScoreTone(score);
  const fill = isSelected
    ? { backgroundColor: colors[tone].text, borderColor: colors.surface }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <View style={[styles.callout, fill]}>
      <Text
        variant='label'
        color={isSelected ? 'onFill' : 'default'}
        maxScale={1.2}
        numberOfLines={1}
      >
        {score !== null && (
          <Text
            variant='label'
            color={isSelected ? 'onFill' : tone}
            maxScale={1.2}
          >
            {`${score} · `}
          </Text>
        )}
        {duration}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    paddingHorizontal: SPACING.sm + 1,
    paddingVertical: SPACING.xs + 1,
    borderWidth: 1.5,
    borderRadius: RADIUS.full,
  },
});
