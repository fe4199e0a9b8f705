import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Path } from 'react-native-svg';

import {
  getBearingDeg,
  getDistanceM,
  type LatLon,
  type TrackPoint,
} from '@scoring';

import {
  createDestinationMarker,
  createHotspotMarker,
  createOriginMarker,
  MapCanvas,
} from '@/components/map';
import { getScoreTone } from '@/components/risk/scoreLabels';
import type { PlanGuidance } from '@/hooks/recording/usePlanGuidance';
import type { MapCamera, MapLine, MapMarker, MapPadding } from '@/platform/map';
import { useTheme, type Colors } from '@/theme';

const CITY_SPAN_M = 1_000;
const MOTORWAY_SPAN_M = 2_500;
const MOTORWAY_SPEED_MPS = 22;
const MAX_HOTSPOT_MARKERS = 10;
const LINE_WIDTH = 7;
/** Native maps rasterize a marker once, so each `HEADING_STEP_DEG` needs its own marker id. */
const HEADING_STEP_DEG = 15;
const MIN_HEADING_BASELINE_M = 10;

interface Props {
  position: TrackPoint;
  trail: LatLon[];
  guidance: PlanGuidance | null;
  padding: MapPadding;
}

export function LiveMap({
  position,
  trail,
  guidance,
  padding,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { lat, lon } = position;
  const spanM =
    position.speedMps > MOTORWAY_SPEED_MPS ? MOTORWAY_SPAN_M : CITY_SPAN_M;
  const camera = useMemo<MapCamera>(
    () => ({ kind: 'center', center: { lat, lon }, spanM }),
    [lat, lon, spanM],
  );

  const trailLine = {
    id: 'driven',
    points: trail,
    color: colors.primary.line,
    width: LINE_WIDTH,
  };
  const lines = guidance
    ? [createPlanLine(guidance, colors), trailLine]
    : [trailLine];
  return (
    <MapCanvas
      accessibilityLabel={t('recording.live.map')}
      isInteractive={false}
      camera={camera}
      padding={padding}
      lines={lines.filter((line) => line.points.length > 1)}
      markers={[
        ...(guidance ? createPlanMarkers(guidance) : []),
        createCarMarker(position, trail),
      ]}
    />
  );
}

function createPlanLine(
  { guide, pointsAhead }: PlanGuidance,
  colors: Colors,
): MapLine {
  return {
    id: 'planned',
    points: pointsAhead,
    color: colors[getScoreTone(guide.score)].line,
    width: LINE_WIDTH,
  };
}

function createPlanMarkers({
  guide,
  hotspotsAhead,
}: PlanGuidance): MapMarker[] {
  return [
    ...hotspotsAhead
      .slice(0, MAX_HOTSPOT_MARKERS)
      .map(({ hotspot }) => createHotspotMarker(hotspot)),
    createDestinationMarker(guide.points[guide.points.length - 1]),
  ];
}

/** Falls back to the bearing of `trail` when `position.bearingDeg` is null. */
function findHeadingDeg(position: TrackPoint, trail: LatLon[]): number | null {
  const behind = [...trail]
    .reverse()
    .find((point) => getDistanceM(point, position) > MIN_HEADING_BASELINE_M);
  return (
    position.bearingDeg ?? (behind ? getBearingDeg(behind, position) : null)
  );
}

function createCarMarker(position: TrackPoint, trail: LatLon[]): MapMarker {
  const headingDeg = findHeadingDeg(position, trail);
  if (headingDeg === null) return createOriginMarker(position);
  const rotationDeg =
    Math.round(headingDeg / HEADING_STEP_DEG) * HEADING_STEP_DEG;
  return {
    id: `car-${rotationDeg}`,
    position,
    content: <CarArrow rotationDeg={rotationDeg} />,
  };
}

function CarArrow({ rotationDeg }: { rotationDeg: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={52} height={52} viewBox='0 0 52 52'>
      <Circle
        cx={26}
        cy={26}
        r={26}
        fill={colors.primary.line}
        opacity={0.22}
      />
      <Path
        d='M26 11 37 38 26 32 15 38Z'
        transform={`rotate(${rotationDeg} 26 26)`}
        fill={colors.primary.line}
        stroke='#FFFFFF'
        strokeWidth={3}
        strokeLinejoin='round'
      />
    </Svg>
  );
}
