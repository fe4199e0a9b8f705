import { decodePolyline } from '@rules/polyline';
import { slicePath } from '@scoring';

import { getScoreTone } from '@/components/risk';
import type { MapLine } from '@/platform/map';
import type { RankedRoute } from '@/services/planning/rankRoutes';
import type { Itinerary } from '@/services/planning/RouteSearch';
import type { Colors } from '@/theme';

/** The `*_ALPHA` constants are hexadecimal alpha values that are appended to a `#RRGGBB` color. */
const UNSELECTED_ALPHA = '8C';
const STRETCH_HALO_ALPHA = '47';

export function createUnselectedLines(
  { route, scoreValue }: RankedRoute,
  colors: Colors,
  onPress: () => void,
): MapLine[] {
  const points = decodePolyline(route.polyline);
  const color = colors[getScoreTone(scoreValue)].line + UNSELECTED_ALPHA;
  // The opaque `casing` keeps overlapping translucent lines from blending.
  return [
    { id: 'casing', points, color: colors.surface, width: 7, onPress },
    { id: 'line', points, color, width: 4.5, onPress },
  ];
}

/**
 * Adds a dotted line from each of `origin`, `stops` and `destination` to its point on `route`,
 * because a waypoint can be off the road.
 */
export function createSelectedLines(
  { origin, stops, destination }: Itinerary,
  { route, score, scoreValue }: RankedRoute,
  colors: Colors,
): MapLine[] {
  const points = decodePolyline(route.polyline);
  const stretches = (score?.stretches ?? []).map(({ startM, endM }) =>
    slicePath(points, startM, endM),
  );
  const legEndIndexes = route.legs?.map(({ endShapeIndex }) => endShapeIndex);
  const shapeIndexes = [0, ...(legEndIndexes ?? [points.length - 1])];
  const tone = scoreValue === null ? 'primary' : getScoreTone(scoreValue);
  return [
    ...[origin, ...stops, destination].map((waypoint, index) => ({
      id: `access-${index}`,
      points: [waypoint, points[shapeIndexes[index]]],
      color: colors.neutral.line,
      width: 3,
      isDotted: true,
    })),
    ...stretches.map((stretch, index) => ({
      id: `stretch-halo-${index}`,
      points: stretch,
      color: colors.high.line + STRETCH_HALO_ALPHA,
      width: 20,
    })),
    { id: 'casing', points, color: colors.surface, width: 10 },
    { id: 'line', points, color: colors[tone].line, width: 6.5 },
    ...stretches.map((stretch, index) => ({
      id: `stretch-${index}`,
      points: stretch,
      color: colors.high.text,
      width: 6.5,
    })),
  ];
}
