import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook, RADIUS, SPACING } from '@/theme';

interface Props {
  /** `progress` is a fraction from 0 to 1. */
  progress: number;
  accessibilityLabel: string;
  segmentCount?: number;
}

export function ProgressBar({
  progress,
  accessibilityLabel,
  segmentCount = 1,
}: Props): ReactElement {
  const styles = useStyles();
  const segmentFills = Array.from({ length: segmentCount }, (_, index) =>
    Math.min(1, Math.max(0, progress * segmentCount - index)),
  );
  return (
    <View
      accessible
      role='progressbar'
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={styles.bar}
    >
      {segmentFills.map((fill, index) => (
        <View key={index} style={styles.segment}>
          <View style={[styles.fill, { width: `${fill * 100}%` }]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: { flexDirection: 'row', gap: SPACING.xs + 2 },
  segment: {
    flex: 1,
    height: 6,
    borderRadius: RADIUS.full,
    backgroundColor: colors.border,
  },
  fill: {
    height: 6,
    borderRadius: RADIUS.full,
    backgroundColor: colors.primary.line,
  },
}));
