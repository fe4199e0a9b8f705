import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { RouteOption } from '@/services/planning/RoutingService';
import { useTheme } from '@/theme';

type ManeuverType = RouteOption['maneuvers'][number]['type'];

const STRAIGHT_PATH = 'M12 21V4M7 9l5-5 5 5';

const BASE_PATHS = {
  depart: STRAIGHT_PATH,
  straight: STRAIGHT_PATH,
  slightLeft: 'M16 21v-6a5 5 0 0 0-1.5-3.5L7 4M7 10V4h6',
  left: 'M18 21v-8a4 4 0 0 0-4-4H4M9 4 4 9l5 5',
  sharpLeft: 'M18 21V7a2 2 0 0 0-3.4-1.4L5 15M5 9v6h6',
  slightRight: 'M8 21v-6a5 5 0 0 1 1.5-3.5L17 4M17 10V4h-6',
  right: 'M6 21v-8a4 4 0 0 1 4-4h10M15 4l5 5-5 5',
  sharpRight: 'M6 21V7a2 2 0 0 1 3.4-1.4L19 15M19 9v6h-6',
  uTurn: 'M18 21V9a5 5 0 0 0-10 0v9M4 14l4 4 4-4',
  merge: 'M6 21c0-5 6-5 6-11V4M18 21c0-5-6-5-6-11M7 8l5-5 5 5',
  roundabout:
    'M12 22v-4a4 4 0 1 1 0-8 4 4 0 1 1 0 8M12 10V2M8.5 5.5 12 2l3.5 3.5',
  ferry:
    'M6 17l-2-6h16l-2 6M8 11V6h8v5M3 20c2 0 2-1 4.5-1s2 1 4.5 1 2-1 4.5-1 2.5 1 4.5 1',
  arrive: 'M6 21V4h13l-3 4.5 3 4.5H6',
};

const PATHS: Record<ManeuverType, string> = {
  ...BASE_PATHS,
  keepLeft: BASE_PATHS.slightLeft,
  keepRight: BASE_PATHS.slightRight,
  exitLeft: BASE_PATHS.slightLeft,
  exitRight: BASE_PATHS.slightRight,
  roundaboutExit: BASE_PATHS.roundabout,
  stop: BASE_PATHS.arrive,
};

export function ManeuverIcon({
  type,
  size = 24,
}: {
  type: ManeuverType;
  size?: number;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox='0 0 24 24'>
      <Path
        d={PATHS[type]}
        fill='none'
        stroke={colors.primary.text}
        strokeWidth={2.2}
        strokeLinecap='round'
        strokeLinejoin='round'
      />
    </Svg>
  );
}
