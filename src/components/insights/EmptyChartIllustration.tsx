import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/theme';

const BASELINE_Y = 128;
const BARS = [
  { x: 48, height: 62, band: 'high' },
  { x: 71, height: 46, band: 'moderate' },
  { x: 94, height: 30, band: 'low' },
  { x: 117, height: 18, band: 'low' },
] as const;

export function EmptyChartIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={180} height={180} viewBox='0 0 180 180'>
      <Circle cx={90} cy={90} r={88} fill={colors.primary.tint} />
      <Rect
        x={32}
        y={40}
        width={116}
        height={102}
        rx={18}
        fill={colors.surface}
      />
      {BARS.map(({ x, height, band }) => (
        <Rect
          key={x}
          x={x}
          y={BASELINE_Y - height}
          width={15}
          height={height}
          rx={5}
          fill={colors[band].line}
        />
      ))}
      <Path
        d='M72 58C92 60 96 84 124 94'
        fill='none'
        stroke={colors.primary.line}
        strokeWidth={3}
        strokeLinecap='round'
        strokeDasharray={[1, 7]}
      />
      <Circle cx={125} cy={94} r={5} fill={colors.primary.line} />
    </Svg>
  );
}
