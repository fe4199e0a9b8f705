import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';

import { useFormatter } from '@/hooks/common/useFormatter';
import { FONTS, useTheme } from '@/theme';

function createGridPath(spacingX: number, spacingY: number): string {
  const lines: string[] = [];
  for (let x = -120; x <= 520; x += spacingX) lines.push(`M${x} -150V650`);
  for (let y = -140; y <= 650; y += spacingY) lines.push(`M-150 ${y}H550`);
  return lines.join('');
}

const MINOR_ROADS = createGridPath(20, 14);
const MAJOR_ROADS = createGridPath(80, 70);
const SAFER_ROUTE = 'M260 392V378H200V350H120V126';
const FASTER_ROUTE = 'M260 392H280V168H180V126H120';
const PARKS = [
  { x: 22, y: 142, width: 76, height: 38 },
  { x: 142, y: 226, width: 36, height: 38 },
  { x: -58, y: 296, width: 116, height: 80 },
  { x: 222, y: 58, width: 56, height: 24 },
  { x: 202, y: 296, width: 36, height: 24 },
  { x: 122, y: 422, width: 56, height: 38 },
];
/** Each element of `HOTSPOTS` is `[x, y, haloRadius]`. */
const HOTSPOTS = [
  [280, 350, 12],
  [280, 308, 9],
  [280, 280, 15],
  [280, 238, 10],
  [280, 210, 16],
  [280, 182, 9],
  [240, 168, 11],
  [180, 154, 8],
];

export function WelcomeMap(): ReactElement {
  const { colors } = useTheme();
  const { formatDuration } = useFormatter();
  const { map } = colors;
  const routeStroke = {
    fill: 'none',
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  const calloutText = {
    fontFamily: FONTS.bold,
    fontSize: 12.5,
    textAnchor: 'middle',
  } as const;

  return (
    <Svg
      aria-hidden
      width='100%'
      height='100%'
      viewBox='0 20 390 440'
      preserveAspectRatio='xMidYMid slice'
    >
      <Rect width={390} height={480} fill={map.land} />
      <G transform='rotate(-9 195 240)'>
        <Path d={MINOR_ROADS} stroke={map.minorRoad} strokeWidth={1.8} />
        {PARKS.map((park) => (
          <Rect key={park.y + park.x} {...park} rx={4} fill={map.park} />
        ))}
        <Path d={MAJOR_ROADS} stroke={map.majorRoad} strokeWidth={4.5} />
        <Path
          d='M-60 40C60 70 130 20 220 10S350 70 372 150 420 250 500 270V-90H-60Z'
          fill={map.water}
        />
        <Path
          {...routeStroke}
          d='M470 300C380 310 340 350 336 410S300 500 250 540'
          stroke={map.motorway}
          strokeWidth={9}
        />
        <Path
          {...routeStroke}
          d={FASTER_ROUTE}
          stroke={colors.high.line}
          strokeWidth={4.5}
          opacity={0.65}
        />
        <Path
          {...routeStroke}
          d={SAFER_ROUTE}
          stroke={colors.surface}
          strokeWidth={11}
        />
        <Path
          {...routeStroke}
          d={SAFER_ROUTE}
          stroke={colors.low.line}
          strokeWidth={7}
        />
        {HOTSPOTS.map(([x, y, radius]) => (
          <G key={`${x}-${y}`}>
            <Circle
              cx={x}
              cy={y}
              r={radius}
              fill={colors.high.line}
              opacity={0.22}
            />
            <Circle
              cx={x}
              cy={y}
              r={4}
              fill={colors.high.text}
              stroke={colors.surface}
              strokeWidth={1.5}
            />
          </G>
        ))}
        <Circle
          cx={260}
          cy={392}
          r={16}
          fill={colors.primary.line}
          opacity={0.2}
        />
        <Circle
          cx={260}
          cy={392}
          r={7.5}
          fill={colors.primary.line}
          stroke='#FFFFFF'
          strokeWidth={3}
        />
      </G>
      <Path
        d='M103 138c-3-5.5-11.5-12-11.5-19.5a11.5 11.5 0 0 1 23 0c0 7.5-8.5 14-11.5 19.5Z'
        fill={colors.text}
      />
      <Circle cx={103} cy={118.5} r={4.2} fill={colors.surface} />
      <Rect
        x={28}
        y={252}
        width={86}
        height={28}
        rx={14}
        fill={colors.low.text}
      />
      <SvgText
        {...calloutText}
        x={71}
        y={270.5}
        fill={colors.textOnFill}
      >{`22 · ${formatDuration(13 * 60)}`}</SvgText>
      <Rect
        x={294}
        y={222}
        width={86}
        height={28}
        rx={14}
        fill={colors.surface}
        stroke={colors.border}
      />
      <SvgText
        {...calloutText}
        x={337}
        y={240.5}
        fill={colors.high.text}
      >{`89 · ${formatDuration(11 * 60)}`}</SvgText>
    </Svg>
  );
}
