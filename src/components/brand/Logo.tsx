import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { DARK_COLORS, LIGHT_COLORS } from '@/theme';

/** `Logo` must match `assets/mark.svg`, the source of the app icon. */
export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox='0 0 100 100'>
      <Rect width={100} height={100} rx={27} fill={LIGHT_COLORS.primary.line} />
      <Path
        d='M31 76V68c0-9 6-14 15-14h8c9 0 15-5 15-13'
        fill='none'
        stroke='#FFFFFF'
        strokeWidth={11}
        strokeLinecap='round'
      />
      <Circle cx={69} cy={24} r={7.5} fill={DARK_COLORS.low.text} />
    </Svg>
  );
}
