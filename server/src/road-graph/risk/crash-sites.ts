import {
  getBounds,
  getDistanceM,
  type Hotspot,
  MATCH_RADIUS_M,
  projectOntoPath,
} from '@scoring';
import { PointIndex } from '../../geometry/point-index';
import type { GraphEdge } from '../valhalla/read-graph-edges';
import type { FlowClass } from './flow-classes';

export interface FlowEdge extends GraphEdge {
  flowClass: FlowClass;
  /**
   * `vehiclesPerDay` is the flow of the whole road. Each of `directions` carries half of it, also
   * on a one-way carriageway.
   */
  vehiclesPerDay: number;
  isCounted: boolean;
  /** `isCovered` states whether the region's crash data describes the edge. */
  isCovered: boolean;
}

/** `SiteCrossing` is a directed edge that crosses the circle of `MATCH_RADIUS_M` around a hotspot. */
interface SiteCrossing {
  edgeId: number;
  flowClass: FlowClass;
  /**
   * `passShare` is the part of one pass that the edge accounts for: 0.5 for each end outside the
   * circle. A route enters and leaves the circle once, so its shares sum to 1 however the road is
   * divided.
   */
  passShare: number;
  /** `vehiclesPerDay` is the edge's directed flow multiplied by `passShare`. */
  vehiclesPerDay: number;
}

export interface CrashSite {
  hotspot: Hotspot;
  /** `flowClass` is the class of the nearest edge. */
  flowClass: FlowClass;
  crossings: SiteCrossing[];
  enteringVehiclesPerDay: number;
}

interface NearbyEdge {
  edge: FlowEdge;
  distanceM: number;
}

/** Returns a site for each of `hotspots` that lies within `MATCH_RADIUS_M` of a covered edge. */
export function listCrashSites(
  hotspots: Hotspot[],
  edges: FlowEdge[],
): CrashSite[] {
  const hotspotIndex = new PointIndex(hotspots);
  const edgesByHotspot = new Map<Hotspot, NearbyEdge[]>();
  for (const edge of edges.filter(({ isCovered }) => isCovered)) {
    const bounds = getBounds(edge.points);
    for (const hotspot of hotspotIndex.listNearBounds(bounds, MATCH_RADIUS_M)) {
      const { distanceM } = projectOntoPath(hotspot, edge.points);
      if (distanceM > MATCH_RADIUS_M) continue;
      const nearbyEdges = edgesByHotspot.get(hotspot) ?? [];
      edgesByHotspot.set(hotspot, [...nearbyEdges, { edge, distanceM }]);
    }
  }
  return [...edgesByHotspot]
    .map(([hotspot, nearbyEdges]) => createSite(hotspot, nearbyEdges))
    .filter(({ crossings }) => crossings.length > 0);
}

/**
 * A motorway and a street do not intersect, so the site contains only the `nearbyEdges` of the kind
 * that is nearest to `hotspot`.
 */
function createSite(hotspot: Hotspot, nearbyEdges: NearbyEdge[]): CrashSite {
  const { flowClass } = nearbyEdges.reduce((nearest, candidate) =>
    candidate.distanceM < nearest.distanceM ? candidate : nearest,
  ).edge;
  const crossings = nearbyEdges
    .map(({ edge }) => edge)
    .filter((edge) => canIntersect(edge.flowClass, flowClass))
    .flatMap((edge) => listCrossings(edge, hotspot));
  return {
    hotspot,
    flowClass,
    crossings,
    enteringVehiclesPerDay: crossings.reduce(
      (sum, { vehiclesPerDay }) => sum + vehiclesPerDay,
      0,
    ),
  };
}

function canIntersect(left: FlowClass, right: FlowClass): boolean {
  if (left === 'ramp' || right === 'ramp') return true;
  return (left === 'motorway') === (right === 'motorway');
}

function listCrossings(edge: FlowEdge, hotspot: Hotspot): SiteCrossing[] {
  const { points, directions, flowClass, vehiclesPerDay } = edge;
  const outsideEnds = [points[0], points[points.length - 1]].filter(
    (end) => getDistanceM(end, hotspot) > MATCH_RADIUS_M,
  );
  const passShare = outsideEnds.length / 2;
  if (passShare === 0) return [];
  return directions.map(({ id }) => ({
    edgeId: id,
    flowClass,
    passShare,
    vehiclesPerDay: (passShare * vehiclesPerDay) / 2,
  }));
}
