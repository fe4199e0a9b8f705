import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { createStyleHook, RADIUS, SPACING, useTheme, type Tone } from '@/theme';

const BAR_HEIGHT = 10;

interface Props {
  label: string;
  value: string;
  /** `fraction` is the filled share of the width, 0 to 1. */
  fraction: number;
  tone: Tone;
}

export function ComparisonBar({
  label,
  value,
  fraction,
  tone,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View accessible style={styles.bar}>
      <View style={styles.labels}>
        <Text variant='captionStrong'>{label}</Text>
        <Text variant='caption' color='secondary' isTabular>
          {value}
        </Text>
      </View>
      <View style={styles.track}>
        <View
          style={[
            styles.fill,
            { width: `${100 * fraction}%`, backgroundColor: colors[tone].line },
          ]}
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: { gap: SPACING.xs + 2 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  track: { borderRadius: RADIUS.full, backgroundColor: colors.surfaceMuted },
  fill: { height: BAR_HEIGHT, borderRadius: RADIUS.full },
}));
