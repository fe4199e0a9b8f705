import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import {
  expandBounds,
  getBounds,
  getBoundsCenter,
  RADIANS_PER_DEGREE,
  type LatLon,
} from '@scoring';

import { RADIUS, useTheme, type Tone } from '@/theme';
import { decodePolyline } from '@rules/polyline';

const SIZE = 56;
const DRAWING_SIZE = 38;

/** `MARGIN_M` gives the bounds of a single point a nonzero size. */
const MARGIN_M = 10;

interface Props {
  polyline: string;
  tone: Tone;
}

/** Draws `polyline` north-up, with a marker at its last point. */
export function TripThumbnail({ polyline, tone }: Props): ReactElement {
  const { colors } = useTheme();
  const positions = projectPoints(decodePolyline(polyline));
  const end = positions.at(-1);
  return (
    <View
      aria-hidden
      style={{
        borderRadius: RADIUS.control,
        backgroundColor: colors.surfaceMuted,
      }}
    >
      <Svg width={SIZE} height={SIZE}>
        <Polyline
          points={positions.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill='none'
          stroke={colors[tone].line}
          strokeWidth={2.5}
          strokeLinecap='round'
          strokeLinejoin='round'
        />
        {end && <Circle cx={end.x} cy={end.y} r={3} fill={colors.text} />}
      </Svg>
    </View>
  );
}

function projectPoints(points: LatLon[]): { x: number; y: number }[] {
  const { south, west, north, east } = expandBounds(
    getBounds(points),
    MARGIN_M,
  );
  const center = getBoundsCenter(points);
  const lonScale = Math.cos(center.lat * RADIANS_PER_DEGREE);
  const scale =
    DRAWING_SIZE / Math.max(north - south, (east - west) * lonScale);
  return points.map(({ lat, lon }) => ({
    x: SIZE / 2 + (lon - center.lon) * lonScale * scale,
    y: SIZE / 2 - (lat - center.lat) * scale,
  }));
}
