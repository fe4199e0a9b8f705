import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import type { RouteOption } from '@/services/planning/RoutingService';
import { useTheme } from '@/theme';

type ManeuverType = RouteOption['maneuvers'][number]['type'];

interface Shape {
  path: string;
  /**
   * `otherRoads` is the SVG path of the roads that the maneuver does not take, which are drawn
   * translucent.
   */
  otherRoads?: string;
  isMirrored?: boolean;
}

const STRAIGHT = { path: 'M12 21V4M7 9l5-5 5 5' };
const SLIGHT = { path: 'M8 21v-6a5 5 0 0 1 1.5-3.5L17 4M17 10V4h-6' };
const TURN = { path: 'M5 21v-8a4 4 0 0 1 4-4h11M15 4l5 5-5 5' };
const SHARP = { path: 'M6 21V7a2 2 0 0 1 3.4-1.4L19 15M19 9v6h-6' };
const KEEP = {
  path: 'M12 21v-6a5 5 0 0 1 1.5-3.5L20 5M20 10.5V5h-5.5',
  otherRoads: 'M12 15a5 5 0 0 0-1.5-3.5L4 5',
};
const EXIT = {
  path: 'M7 21v-4a5 5 0 0 1 1.5-3.5L18 5M18 11V5h-6',
  otherRoads: 'M7 17V3',
};
const ROUNDABOUT = {
  path: 'M12 22v-4a4.5 4.5 0 0 0 0-9V2M8.5 5.5 12 2l3.5 3.5',
  otherRoads: 'M12 18a4.5 4.5 0 0 1 0-9',
};
const FLAG = { path: 'M6 21V4h13l-3 4.5 3 4.5H6' };

/** `SHAPES` holds the shapes for right-hand traffic. */
const SHAPES: Record<ManeuverType, Shape> = {
  depart: STRAIGHT,
  straight: STRAIGHT,
  slightLeft: { ...SLIGHT, isMirrored: true },
  slightRight: SLIGHT,
  left: { ...TURN, isMirrored: true },
  right: TURN,
  sharpLeft: { ...SHARP, isMirrored: true },
  sharpRight: SHARP,
  keepLeft: { ...KEEP, isMirrored: true },
  keepRight: KEEP,
  exitLeft: { ...EXIT, isMirrored: true },
  exitRight: EXIT,
  uTurn: { path: 'M18 21V9a5 5 0 0 0-10 0v9M4 14l4 4 4-4' },
  merge: { path: 'M6 21c0-5 6-5 6-11V4M18 21c0-5-6-5-6-11M7 8l5-5 5 5' },
  roundabout: ROUNDABOUT,
  roundaboutExit: ROUNDABOUT,
  ferry: {
    path: 'M6 17l-2-6h16l-2 6M8 11V6h8v5M3 20c2 0 2-1 4.5-1s2 1 4.5 1 2-1 4.5-1 2.5 1 4.5 1',
  },
  stop: FLAG,
  arrive: FLAG,
};

const HANDED_TYPES: ManeuverType[] = ['uTurn', 'roundabout', 'roundaboutExit'];

interface Props {
  type: ManeuverType;
  size?: number;
  color?: string;
  /** When `isLeftHandTraffic` is true, the shapes of `HANDED_TYPES` are mirrored. */
  isLeftHandTraffic?: boolean;
}

export function ManeuverIcon({
  type,
  size = 24,
  color,
  isLeftHandTraffic = false,
}: Props): ReactElement {
  const { colors } = useTheme();
  const {
    path,
    otherRoads,
    isMirrored = isLeftHandTraffic && HANDED_TYPES.includes(type),
  } = SHAPES[type];
  return (
    <Svg aria-hidden width={size} height={size} viewBox='0 0 24 24'>
      <G
        transform={isMirrored ? 'translate(24 0) scale(-1 1)' : undefined}
        fill='none'
        stroke={color ?? colors.primary.text}
        strokeWidth={2.6}
        strokeLinecap='round'
        strokeLinejoin='round'
      >
        {otherRoads ? <Path d={otherRoads} opacity={0.4} /> : null}
        <Path d={path} />
      </G>
    </Svg>
  );
}
