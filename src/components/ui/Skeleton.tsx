import { useEffect, type ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS, useTheme } from '@/theme';

interface Props {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function Skeleton({
  height,
  width = '100%',
  radius = RADIUS.card,
}: Props): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(0.9);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      aria-hidden
      style={{
        height,
        width,
        opacity,
        borderRadius: radius,
        backgroundColor: colors.border,
      }}
    />
  );
}
