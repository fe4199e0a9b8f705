import {
  getBearingDeg,
  getBounds,
  MATCH_RADIUS_M,
  projectOntoPath,
  type Hotspot,
} from '@scoring';
import { PointIndex } from '../../geometry/point-index';
import type { ClassifiedRoad } from './analyze-motorways';

/**
 * `SEARCH_RADIUS_M` exceeds `MATCH_RADIUS_M` by the lane offset and GPS error of a recorded track.
 */
const SEARCH_RADIUS_M = MATCH_RADIUS_M + 10;

/**
 * A hotspot is on a street when that street is `MIN_DISTANCE_DIFFERENCE_M` nearer than every
 * carriageway and slip road.
 */
const MIN_DISTANCE_DIFFERENCE_M = 3;

interface NearbySegment {
  roadClass: string;
  distanceM: number;
  bearingDeg: number;
}

type RoadStream = AsyncIterable<ClassifiedRoad> | Iterable<ClassifiedRoad>;

/** Sets `motorwayAxisDeg` on each of `hotspots` that lies on a street near one of `motorwayRoads`. */
export async function assignMotorwayAxes(
  hotspots: Hotspot[],
  motorwayRoads: ClassifiedRoad[],
  allRoads: RoadStream,
): Promise<void> {
  const candidates = [
    ...(await groupSegmentsByHotspot(hotspots, motorwayRoads)).keys(),
  ];
  for (const [hotspot, segments] of await groupSegmentsByHotspot(
    candidates,
    allRoads,
  )) {
    const axisDeg = findMotorwayAxisDeg(segments);
    if (axisDeg !== null) hotspot.motorwayAxisDeg = axisDeg;
  }
}

function findMotorwayAxisDeg(segments: NearbySegment[]): number | null {
  const sorted = segments.toSorted((a, b) => a.distanceM - b.distanceM);
  const motorway = sorted.find(({ roadClass }) =>
    roadClass.startsWith('motorway'),
  );
  const carriageway = sorted.find(({ roadClass }) => roadClass === 'motorway');
  if (!motorway || !carriageway) return null;
  const isOnStreet =
    motorway.distanceM - sorted[0].distanceM >= MIN_DISTANCE_DIFFERENCE_M;
  return isOnStreet ? Math.round(carriageway.bearingDeg) % 180 : null;
}

async function groupSegmentsByHotspot(
  hotspots: Hotspot[],
  roads: RoadStream,
): Promise<Map<Hotspot, NearbySegment[]>> {
  const index = new PointIndex(hotspots);
  const segmentsByHotspot = new Map<Hotspot, NearbySegment[]>();
  for await (const { roadClass, points } of roads) {
    for (const hotspot of index.listNearBounds(
      getBounds(points),
      SEARCH_RADIUS_M,
    )) {
      const segments = points
        .slice(1)
        .map((end, startIndex) => ({
          roadClass,
          distanceM: projectOntoPath(hotspot, [points[startIndex], end])
            .distanceM,
          bearingDeg: getBearingDeg(points[startIndex], end),
        }))
        .filter(({ distanceM }) => distanceM <= SEARCH_RADIUS_M);
      if (segments.length === 0) continue;
      segmentsByHotspot.set(hotspot, [
        ...(segmentsByHotspot.get(hotspot) ?? []),
        ...segments,
      ]);
    }
  }
  return segmentsByHotspot;
}
