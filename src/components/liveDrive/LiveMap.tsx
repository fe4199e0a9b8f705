import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  createDestinationMarker,
  createHotspotBadgeMarker,
  createStopMarker,
  MapCanvas,
} from '@/components/map';
import { getScoreTone } from '@/components/risk/scoreLabels';
import { useDriveLines } from '@/hooks/liveDrive/useDriveLines';
import type { MapCamera, MapLine, MapMarker, MapPadding } from '@/platform/map';
import type { GuidanceView, RouteView } from '@/services/guidance/guidanceView';
import { RADIUS, SPACING, useTheme } from '@/theme';

import { CarPuck, PUCK_SIZE } from './CarPuck';

const LINE_WIDTHS = { follow: 10, overview: 6, rejoinVector: 5 };
/**
 * `CAR_INSET` is the distance between the car marker and the sheet; it reserves space for
 * `HotspotCard`.
 */
const CAR_INSET = 128;
/** `OVERVIEW_INSETS` keeps the map buttons from covering the route in the overview. */
const OVERVIEW_INSETS = { right: 72, bottom: 72 };
/** Native maps rasterize a marker once, so each `HEADING_STEP_DEG` needs its own marker id. */
const HEADING_STEP_DEG = 15;
const MARKER_PUCK_SIZE = 40;

interface Props {
  view: GuidanceView;
  camera: MapCamera;
  isFollowing: boolean;
  /** `topInset` is the height of the banner, which covers the top of the map. */
  topInset: number;
  onGesture: () => void;
}

export function LiveMap({
  view,
  camera,
  isFollowing,
  topInset,
  onGesture,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { driven, ahead, farAhead, score } = useDriveLines(view);
  const [height, setHeight] = useState(0);
  const { navigation, position } = view;

  // A follow camera centers the car in the padded area, so `top` moves that center down to `carY`.
  const bottom = RADIUS.sheet;
  const carY = Math.max(
    height - bottom - CAR_INSET,
    (topInset + height - bottom) / 2,
  );
  const padding: MapPadding =
    camera.kind === 'follow'
      ? { top: 2 * carY - (height - bottom), right: 0, bottom, left: 0 }
      : {
          top: topInset + SPACING.xxl,
          left: SPACING.lg,
          right: OVERVIEW_INSETS.right,
          bottom: bottom + OVERVIEW_INSETS.bottom,
        };

  const width = LINE_WIDTHS[camera.kind === 'follow' ? 'follow' : 'overview'];
  const color = colors[score === null ? 'primary' : getScoreTone(score)].line;
  const rejoinVector =
    navigation?.status === 'approaching' || navigation?.rerouteFailure
      ? navigation.rejoinVector
      : null;
  const lines: MapLine[] = [
    {
      id: 'driven',
      points: driven,
      color: navigation ? colors.map.drivenRoute : colors.primary.line,
      width,
    },
    { id: 'far-ahead', points: farAhead, color, width },
    { id: 'ahead', points: ahead, color, width },
    {
      id: 'rejoin',
      points: rejoinVector ? [position, rejoinVector.point] : [],
      color: colors.primary.line,
      width: LINE_WIDTHS.rejoinVector,
      isDotted: true,
    },
  ];

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      <MapCanvas
        accessibilityLabel={t('guidance.map')}
        camera={camera}
        padding={padding}
        lines={lines.filter(({ points }) => points.length > 1)}
        markers={[
          ...(camera.kind === 'follow' ? view.hotspotsAhead : []).map(
            ({ hotspot }) => createHotspotBadgeMarker(hotspot),
          ),
          ...(navigation ? createTargetMarkers(navigation) : []),
          ...(isFollowing ? [] : [createCarMarker(view, camera)]),
        ]}
        onGesture={onGesture}
      />
      {isFollowing && (
        <View style={[styles.puck, { top: carY - PUCK_SIZE / 2 }]}>
          <CarPuck rotationDeg={view.headingDeg === null ? null : 0} />
        </View>
      )}
    </View>
  );
}

function createTargetMarkers({
  route: { plan },
  targetIndex,
}: RouteView): MapMarker[] {
  return [
    ...plan.stops
      .map((stop, index) => createStopMarker(stop, index + 1))
      .slice(targetIndex),
    createDestinationMarker(plan.destination),
  ];
}

function createCarMarker(
  { position, headingDeg }: GuidanceView,
  camera: MapCamera,
): MapMarker {
  const mapHeadingDeg = camera.kind === 'follow' ? camera.headingDeg : 0;
  const rotationDeg =
    headingDeg === null
      ? null
      : Math.round((headingDeg - mapHeadingDeg) / HEADING_STEP_DEG) *
        HEADING_STEP_DEG;
  return {
    id: `car-${rotationDeg}`,
    position,
    content: <CarPuck rotationDeg={rotationDeg} size={MARKER_PUCK_SIZE} />,
  };
}

const styles = StyleSheet.create({
  puck: { position: 'absolute', alignSelf: 'center', pointerEvents: 'none' },
});
