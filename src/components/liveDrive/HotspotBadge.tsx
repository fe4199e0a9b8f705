import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/theme';

/**
 * Renders a marker that is larger than `HotspotDot` and outlined, so that it is visible on a route
 * in the `high` band.
 */
export function HotspotBadge(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={52} height={52} viewBox='0 0 52 52'>
      <Circle cx={26} cy={26} r={26} fill={colors.high.line} opacity={0.2} />
      <Circle
        cx={26}
        cy={26}
        r={13}
        fill={colors.high.text}
        stroke={colors.surface}
        strokeWidth={3}
      />
      <Path
        d='M26 20v7M26 32v.1'
        stroke={colors.textOnFill}
        strokeWidth={3}
        strokeLinecap='round'
      />
    </Svg>
  );
}
