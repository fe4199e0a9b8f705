import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { decodePolyline } from '@rules/polyline';
import { listHeaviestPasses, type Hotspot, type LatLon } from '@scoring';

import {
  createDestinationMarker,
  createHotspotMarker,
  createOriginMarker,
  MapCanvas,
} from '@/components/map';
import { describeScore, getScoreTone } from '@/components/risk';
import { useFormatter } from '@/hooks/common/useFormatter';
import type { RouteComparison } from '@/hooks/plan/useRouteComparison';
import type { VisibleHotspots } from '@/hooks/plan/useVisibleHotspots';
import type { MapCamera, MapLine, MapMarker, MapPadding } from '@/platform/map';
import type { RankedRoute } from '@/services/planning/compareRoutes';
import type { RouteSearchResult } from '@/services/planning/RouteSearch';
import { useTheme } from '@/theme';

import { placeCallouts } from './placeCallouts';
import { RouteCallout } from './RouteCallout';

const ROUTE_HOTSPOT_COUNT = 10;
/** Appended to a hex colour: about 65% opacity. */
const UNSELECTED_ALPHA = 'A6';

interface Props {
  plan: RouteSearchResult | null;
  comparison: RouteComparison;
  visibleHotspots: VisibleHotspots;
  position: LatLon | null;
  camera: MapCamera;
  padding: MapPadding;
  hasCallouts: boolean;
  onLongPress: (position: LatLon) => void;
}

/** The heaviest on any of the routes, which shows what a safer one avoids. */
function listRouteHotspots(ranking: RankedRoute[]): Hotspot[] {
  const passes = ranking.flatMap(({ score }) =>
    score?.status === 'scored' ? score.passes : [],
  );
  const uniquePasses = [
    ...new Map(passes.map((pass) => [pass.hotspot.id, pass])).values(),
  ];
  return listHeaviestPasses(uniquePasses, ROUTE_HOTSPOT_COUNT).map(
    ({ hotspot }) => hotspot,
  );
}

/** Joins each end, such as the middle of a park, to the road where the route stops. */
function createAccessLines(
  { origin, destination }: RouteSearchResult,
  path: LatLon[],
  color: string,
): MapLine[] {
  const style = { color, width: 3, isDotted: true };
  return [
    { id: 'from-origin', points: [origin, path[0]], ...style },
    {
      id: 'to-destination',
      points: [path[path.length - 1], destination],
      ...style,
    },
  ];
}

export function PlanMap({
  plan,
  comparison,
  visibleHotspots,
  position,
  camera,
  padding,
  hasCallouts,
  onLongPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDuration } = useFormatter();
  const navigation = useNavigation();
  const { ranking, selected, selectRoute } = comparison;
  const paths = useMemo(
    () => ranking.map(({ route }) => decodePolyline(route.polyline)),
    [ranking],
  );
  const calloutPlacements = useMemo(() => placeCallouts(paths), [paths]);

  function createLines(option: RankedRoute, index: number): MapLine[] {
    const score = option.scoreValue;
    const points = paths[index];
    if (option !== selected) {
      const color = colors[getScoreTone(score)].line + UNSELECTED_ALPHA;
      return [
        {
          id: `route-${index}`,
          points,
          color,
          width: 4.5,
          onPress: () => selectRoute(option.route),
        },
      ];
    }
    return [
      { id: 'selected-outline', points, color: colors.surface, width: 10 },
      {
        id: `route-${index}`,
        points,
        color: colors[score === null ? 'primary' : getScoreTone(score)].line,
        width: 6.5,
      },
    ];
  }

  function createCallout(option: RankedRoute, index: number): MapMarker {
    const score = option.scoreValue;
    const duration = formatDuration(option.route.durationS);
    const isSelected = option === selected;
    return {
      id: `callout-${index}-${score}-${duration}-${isSelected}`,
      ...calloutPlacements[index],
      content: (
        <RouteCallout
          score={score}
          duration={duration}
          isSelected={isSelected}
        />
      ),
      accessibilityLabel: `${describeScore(score)}, ${duration}`,
      onPress: () => selectRoute(option.route),
    };
  }

  const drawOrder = [...ranking.entries()].sort(
    ([, first], [, second]) =>
      Number(first === selected) - Number(second === selected),
  );
  const accessLines =
    plan && paths.length > 0
      ? createAccessLines(plan, paths[0], colors.neutral.line)
      : [];
  const origin = plan?.origin ?? position;
  const markers = [
    ...[...visibleHotspots.hotspots, ...listRouteHotspots(ranking)].map(
      (hotspot) =>
        createHotspotMarker(hotspot, () =>
          navigation.navigate('Hotspot', { hotspot }),
        ),
    ),
    ...(origin ? [createOriginMarker(origin)] : []),
    ...(plan ? [createDestinationMarker(plan.destination)] : []),
    ...(hasCallouts
      ? drawOrder.map(([index, option]) => createCallout(option, index))
      : []),
  ];

  return (
    <MapCanvas
      accessibilityLabel={t('plan.map')}
      camera={camera}
      padding={padding}
      lines={[
        ...accessLines,
        ...drawOrder.flatMap(([index, option]) => createLines(option, index)),
      ]}
      markers={markers}
      onLongPress={onLongPress}
      onBoundsChange={visibleHotspots.setBounds}
    />
  );
}
