import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { decodePolyline } from '@rules/polyline';
import {
  listHeaviestPasses,
  slicePath,
  type LatLon,
  type TrackPath,
} from '@scoring';

import {
  createDestinationMarker,
  createHotspotMarker,
  createOriginMarker,
  MapCanvas,
} from '@/components/map';
import { getScoreTone } from '@/components/risk';
import type { MapLine, MapMarker, MapPadding } from '@/platform/map';
import type { FeedbackItem, TripDetail } from '@/services/trips/Trip';
import { useTheme } from '@/theme';
import { createFitCamera } from '@/utils/createFitCamera';

import { getDisplayScore } from './getDisplayScore';
import { splitAtGaps } from './splitAtGaps';

/**
 * `MAX_HOTSPOT_MARKERS` keeps the markers from obscuring the polyline. When a stretch is selected,
 * the limit applies within that stretch.
 */
const MAX_HOTSPOT_MARKERS = 12;

interface Props {
  trip: TripDetail;
  /** `path` must contain at least one point. */
  path: TrackPath;
  selectedFeedback: FeedbackItem | null;
  padding: MapPadding;
}

export function TripMap({
  trip,
  path,
  selectedFeedback,
  padding,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const analysis = trip.status === 'scored' ? trip.analysis : null;
  const routeScore =
    trip.status === 'excluded' ? undefined : trip.analysis?.routeScore;
  const alternativePolyline = analysis?.saferAlternative?.polyline ?? '';
  const tone = getScoreTone(getDisplayScore(trip));
  const isAlternativeSelected = selectedFeedback?.kind === 'saferRouteExists';
  const stretch =
    selectedFeedback?.kind === 'highRiskStretch' ? selectedFeedback : null;

  const alternativePoints = useMemo(
    () => decodePolyline(alternativePolyline),
    [alternativePolyline],
  );
  const stretchPoints = useMemo(
    (): LatLon[] =>
      stretch ? slicePath(path.points, stretch.startM, stretch.endM) : [],
    [path, stretch],
  );
  const camera = useMemo(
    () =>
      createFitCamera(
        stretchPoints.length > 0
          ? stretchPoints
          : [...path.points, ...alternativePoints],
      ),
    [alternativePoints, path, stretchPoints],
  );

  const lines = useMemo((): MapLine[] => {
    const isDimmed = isAlternativeSelected || stretchPoints.length > 0;
    const drivenLines = splitAtGaps(path).map(({ points, isGap }, index) => ({
      id: `${isGap ? 'gap' : 'driven'}-${index}`,
      points,
      color: colors[isGap || isDimmed ? 'neutral' : tone].line,
      width: isGap || isDimmed ? 4 : 6,
      isDotted: isGap,
    }));
    const alternativeLine = {
      id: 'alternative',
      points: alternativePoints,
      color: colors.low.line,
      width: isAlternativeSelected ? 6 : 4,
      isDotted: !isAlternativeSelected,
    };
    const stretchLine = {
      id: 'stretch',
      points: stretchPoints,
      color: colors.high.line,
      width: 8,
    };
    const orderedLines = isAlternativeSelected
      ? [...drivenLines, alternativeLine]
      : [alternativeLine, ...drivenLines, stretchLine];
    return orderedLines.filter(({ points }) => points.length > 1);
  }, [
    alternativePoints,
    colors,
    isAlternativeSelected,
    path,
    stretchPoints,
    tone,
  ]);

  const markers = useMemo((): MapMarker[] => {
    const passes = routeScore?.passes ?? [];
    const visiblePasses = stretch
      ? passes.filter(
          ({ offsetM }) => offsetM >= stretch.startM && offsetM <= stretch.endM,
        )
      : passes;
    return [
      ...listHeaviestPasses(visiblePasses, MAX_HOTSPOT_MARKERS).map(
        ({ hotspot }) =>
          createHotspotMarker(hotspot, () =>
            navigation.navigate('Hotspot', { hotspot }),
          ),
      ),
      createOriginMarker(path.points[0]),
      createDestinationMarker(path.points[path.points.length - 1]),
    ];
  }, [navigation, path, routeScore, stretch]);

  return (
    <MapCanvas
      accessibilityLabel={t('trips.detail.map')}
      camera={camera}
      padding={padding}
      lines={lines}
      markers={markers}
    />
  );
}
