import { getDistanceM, type LatLon } from '@scoring';

import type { MapMarker } from '@/platform/map';
import { samplePoints } from '@/utils/samplePoints';

const SAMPLE_COUNT = 40;
/** Routes share their ends, so callouts keep to the middle. */
const END_SAMPLE_COUNT = 7;
/** A callout's width divided by its height. */
const CALLOUT_ASPECT_RATIO = 3;
/** Up to this width per height, the routes leave room for a callout on each side of the map. */
const MAX_NARROW_ASPECT_RATIO = 0.7;

export type CalloutPlacement = Pick<MapMarker, 'position' | 'anchor'>;

function getExtentM(
  first: LatLon,
  second: LatLon,
): { widthM: number; heightM: number } {
  const corner = { lat: first.lat, lon: second.lon };
  return {
    widthM: getDistanceM(first, corner),
    heightM: getDistanceM(second, corner),
  };
}

/** East-west distance counts for less, because a callout is wide. */
function getClearanceM(point: LatLon, obstacles: LatLon[]): number {
  return Math.min(
    ...obstacles.map((obstacle) => {
      const { widthM, heightM } = getExtentM(point, obstacle);
      return Math.hypot(widthM / CALLOUT_ASPECT_RATIO, heightM);
    }),
  );
}

function isNarrow(points: LatLon[]): boolean {
  const lats = points.map(({ lat }) => lat);
  const lons = points.map(({ lon }) => lon);
  const { widthM, heightM } = getExtentM(
    { lat: Math.min(...lats), lon: Math.min(...lons) },
    { lat: Math.max(...lats), lon: Math.max(...lons) },
  );
  return widthM <= heightM * MAX_NARROW_ASPECT_RATIO;
}

/** Turns the callout away from the other routes; between two of them it stays centred. */
function getOutwardAnchor(
  point: LatLon,
  otherRoutes: LatLon[][],
): CalloutPlacement['anchor'] {
  const getLatOffset = ({ lat }: LatLon): number => Math.abs(lat - point.lat);
  const otherLons = otherRoutes.map(
    (route) =>
      [...route].sort(
        (first, second) => getLatOffset(first) - getLatOffset(second),
      )[0].lon,
  );
  if (otherLons.every((lon) => lon <= point.lon)) return { x: 0, y: 0.5 };
  if (otherLons.every((lon) => lon >= point.lon)) return { x: 1, y: 0.5 };
  return { x: 0.5, y: 0.5 };
}

function findClearestPoint(
  route: LatLon[],
  otherRoutes: LatLon[][],
  calloutPositions: LatLon[],
): LatLon {
  const occupied = [route[0], route[SAMPLE_COUNT - 1], ...calloutPositions];
  const obstacles = [...occupied, ...otherRoutes.flat()];
  const [best] = route
    .slice(END_SAMPLE_COUNT, -END_SAMPLE_COUNT)
    .map((point) => ({
      point,
      clearanceM:
        getClearanceM(point, occupied) + getClearanceM(point, obstacles),
    }))
    .sort((first, second) => second.clearanceM - first.clearanceM);
  return best.point;
}

/** For each route, a point on it that is far from the other routes and from the earlier callouts. */
export function placeCallouts(paths: LatLon[][]): CalloutPlacement[] {
  const routes = paths.map((path) => samplePoints(path, SAMPLE_COUNT));
  const hasSideRoom = routes.length > 0 && isNarrow(routes.flat());
  const placements: CalloutPlacement[] = [];
  for (const route of routes) {
    const otherRoutes = routes.filter((other) => other !== route);
    const position = findClearestPoint(
      route,
      otherRoutes,
      placements.map((placement) => placement.position),
    );
    placements.push({
      position,
      anchor: hasSideRoom ? getOutwardAnchor(position, otherRoutes) : undefined,
    });
  }
  return placements;
}
