import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Hotspot, LatLon } from '@scoring';

import { Text } from '@/components/ui';
import { formatHotspotName } from '@/i18n/describeHotspot';
import type { MapMarker } from '@/platform/map';
import { createStyleHook, RADIUS, useTheme } from '@/theme';

import { HaloDot } from './HaloDot';
import { HotspotBadge } from './HotspotBadge';

function OriginDot(): ReactElement {
  const { colors } = useTheme();
  return (
    <HaloDot
      size={32}
      halo={{ radius: 16, color: colors.primary.line }}
      dot={{ radius: 7.5, color: colors.primary.line }}
      outline={{ width: 3, color: '#FFFFFF' }}
    />
  );
}

function DestinationPin(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={26} height={34} viewBox='0 0 26 34'>
      <Path
        d='M13 32.5C10 27 1.5 20.5 1.5 13a11.5 11.5 0 0 1 23 0c0 7.5-8.5 14-11.5 19.5Z'
        fill={colors.text}
        stroke={colors.surface}
        strokeWidth={1.5}
      />
      <Circle cx={13} cy={13} r={4.2} fill={colors.surface} />
    </Svg>
  );
}

/** `haloRadius` grows with the square root of `weight`, up to 14 points. */
export function HotspotDot({ weight }: { weight: number }): ReactElement {
  const { colors } = useTheme();
  const haloRadius = Math.min(14, 6 + Math.sqrt(weight) * 2);
  return (
    <HaloDot
      size={28}
      halo={{ radius: haloRadius, color: colors.high.line }}
      dot={{ radius: 4, color: colors.high.text }}
      outline={{ width: 1.5, color: colors.surface }}
    />
  );
}

function StopBadge({ stopNumber }: { stopNumber: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.stop}>
      <Text variant='captionStrong' color='onFill' maxScale={1}>
        {stopNumber}
      </Text>
    </View>
  );
}

export function createStopMarker(
  position: LatLon,
  stopNumber: number,
): MapMarker {
  return {
    id: `stop-${stopNumber}`,
    position,
    content: <StopBadge stopNumber={stopNumber} />,
  };
}

export function createOriginMarker(position: LatLon): MapMarker {
  return { id: 'origin', position, content: <OriginDot /> };
}

export function createDestinationMarker(position: LatLon): MapMarker {
  return {
    id: 'destination',
    position,
    content: <DestinationPin />,
    anchor: { x: 0.5, y: 1 },
  };
}

export function createHotspotMarker(
  hotspot: Hotspot,
  onPress?: (hotspot: Hotspot) => void,
): MapMarker {
  return {
    id: `hotspot-${hotspot.regionCode}-${hotspot.id}`,
    position: { lat: hotspot.lat, lon: hotspot.lon },
    content: <HotspotDot weight={hotspot.weight} />,
    accessibilityLabel: formatHotspotName(hotspot),
    onPress: onPress && (() => onPress(hotspot)),
  };
}

export function createHotspotBadgeMarker(hotspot: Hotspot): MapMarker {
  return { ...createHotspotMarker(hotspot), content: <HotspotBadge /> };
}

const useStyles = createStyleHook((colors) => ({
  stop: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: RADIUS.full,
    backgroundColor: colors.text,
  },
}));
