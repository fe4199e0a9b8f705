import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/theme';

export const PUCK_SIZE = 56;

/** Renders an arrow rotated clockwise by `rotationDeg`, or a dot when `rotationDeg` is null. */
export function CarPuck({
  rotationDeg,
  size = PUCK_SIZE,
}: {
  rotationDeg: number | null;
  size?: number;
}): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <Svg width={size} height={size} viewBox='0 0 56 56'>
      <Circle
        cx={28}
        cy={28}
        r={28}
        fill={colors.primary.line}
        opacity={0.16}
      />
      <Circle
        cx={28}
        cy={28}
        r={24}
        fill={isDark ? colors.surfaceMuted : colors.surface}
      />
      {rotationDeg === null ? (
        <Circle cx={28} cy={28} r={11} fill={colors.primary.line} />
      ) : (
        <Path
          d='M28 13 39.5 39 28 33 16.5 39Z'
          transform={`rotate(${rotationDeg} 28 28)`}
          fill={colors.primary.line}
          stroke={colors.primary.line}
          strokeWidth={2}
          strokeLinejoin='round'
        />
      )}
    </Svg>
  );
}
