import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listHeaviestPasses, type Hotspot, type LatLon } from '@scoring';

import {
  createDestinationMarker,
  createHotspotMarker,
  createOriginMarker,
  createStopMarker,
  MapCanvas,
} from '@/components/map';
import type { PlanScreenState } from '@/hooks/plan/usePlanScreen';
import type { RouteComparison } from '@/hooks/plan/useRouteComparison';
import type { MapCamera, MapLine, MapMarker, MapPadding } from '@/platform/map';
import type { Itinerary } from '@/services/planning/RouteSearch';
import { useTheme, type Colors } from '@/theme';

import { createSelectedLines, createUnselectedLines } from './createRouteLines';
import { TOP_HOTSPOT_COUNT } from './RouteDetails';

interface Props {
  screen: PlanScreenState;
  position: LatLon | null;
  camera: MapCamera;
  padding: MapPadding;
}

/**
 * Returns the highest-weight hotspots of `selected` and of the whole `ranking`, so that the result
 * includes hotspots that `selected` avoids.
 */
function listRouteHotspots({ ranking, selected }: RouteComparison): Hotspot[] {
  const passes = [
    selected?.score?.passes ?? [],
    ranking.flatMap(({ score }) => score?.passes ?? []),
  ].flatMap((candidates) => listHeaviestPasses(candidates, TOP_HOTSPOT_COUNT));
  return listHeaviestPasses(passes, passes.length).map(
    ({ hotspot }) => hotspot,
  );
}

function createWaypointMarkers({
  origin,
  stops,
  destination,
}: Itinerary): MapMarker[] {
  return [
    createOriginMarker(origin),
    ...stops.map((stop, index) => createStopMarker(stop, index + 1)),
    createDestinationMarker(destination),
  ];
}

function prefixLineIds(prefix: string, lines: MapLine[]): MapLine[] {
  return lines.map((line) => ({ ...line, id: `${prefix}-${line.id}` }));
}

function createLines(
  itinerary: Itinerary,
  {
    ranking,
    selected,
    selectRoute,
  }: Pick<RouteComparison, 'ranking' | 'selected' | 'selectRoute'>,
  colors: Colors,
): MapLine[] {
  if (!selected) return [];
  const unselectedLines = ranking
    .filter((option) => option !== selected)
    .reverse()
    .flatMap((option, index) =>
      prefixLineIds(
        `unselected-${index}`,
        createUnselectedLines(option, colors, () => selectRoute(option.route)),
      ),
    );
  return [
    ...unselectedLines,
    ...createSelectedLines(itinerary, selected, colors),
  ];
}

export function PlanMap({
  screen,
  position,
  camera,
  padding,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { view, comparison, visibleHotspots, dropDestinationPin } = screen;
  const { ranking, selected, selectRoute } = comparison;
  const result = 'result' in view ? view.result : null;
  const lines = useMemo(
    () =>
      result
        ? createLines(result, { ranking, selected, selectRoute }, colors)
        : [],
    [colors, ranking, result, selected, selectRoute],
  );

  const hotspots = result
    ? listRouteHotspots(comparison)
    : visibleHotspots.hotspots;
  const markers = hotspots.map((hotspot) =>
    createHotspotMarker(hotspot, () =>
      navigation.navigate('Hotspot', { hotspot }),
    ),
  );
  if (result) markers.push(...createWaypointMarkers(result));
  else if (position) markers.push(createOriginMarker(position));

  return (
    <MapCanvas
      accessibilityLabel={t('plan.map')}
      camera={camera}
      padding={padding}
      lines={lines}
      markers={markers}
      onLongPress={dropDestinationPin}
      onBoundsChange={visibleHotspots.setBounds}
    />
  );
}
