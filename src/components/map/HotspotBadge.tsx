import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { useTheme } from '@/theme';

import { HaloDot } from './HaloDot';

/**
 * Renders a marker that is larger than `HotspotDot` and outlined, so that it is visible on a route
 * in the `high` band.
 */
export function HotspotBadge(): ReactElement {
  const { colors } = useTheme();
  return (
    <HaloDot
      size={52}
      halo={{ radius: 26, color: colors.high.line }}
      dot={{ radius: 13, color: colors.high.text }}
      outline={{ width: 3, color: colors.surface }}
    >
      <Path
        d='M0-6v7M0 6v.1'
        stroke={colors.textOnFill}
        strokeWidth={3}
        strokeLinecap='round'
      />
    </HaloDot>
  );
}
