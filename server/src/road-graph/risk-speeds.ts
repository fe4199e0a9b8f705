/**
 * Crash-aware routing. Valhalla minimises time and has no per-edge risk cost, but each edge has
 * two spare speeds, meant for night and day traffic. This module fills them so that an edge
 * takes its real time plus a penalty for the crash risk on it:
 *
 *   speed = length / (duration + penalty × risk)
 *
 * A search on such speeds trades time against risk at the rate of the penalty.
 */
import {
  getDistanceM,
  type Hotspot,
  isPointCovered,
  type LatLon,
  MATCH_RADIUS_M,
  projectOntoPath,
  type ScoringRegion,
} from '../../../scoring';
import type { GraphEdge } from './valhalla/read-graph-edges';
import type { EdgeSpeeds } from './valhalla/write-traffic-speeds';

export const MODEL = {
  low: 150,
  high: 400,
  uncovered: 0.5,
  getWeight: (h: Hotspot) => h.weight,
  classCost: (_edge: GraphEdge) => 1,
};

const KPH_PER_MPS = 3.6;

export function getHotspotRisk(
  edge: GraphEdge,
  hotspot: Hotspot,
  eRef: number,
): number {
  return (getPassShare(edge.points, hotspot) * MODEL.getWeight(hotspot)) / eRef;
}

function getPassShare(points: LatLon[], hotspot: Hotspot): number {
  if (projectOntoPath(hotspot, points).distanceM > MATCH_RADIUS_M) return 0;
  const ends = [points[0], points[points.length - 1]];
  return (
    ends.filter((end) => getDistanceM(end, hotspot) > MATCH_RADIUS_M).length / 2
  );
}

export function getUncoveredRisk(
  edge: GraphEdge,
  regions: ScoringRegion[],
): number {
  const middle = edge.points[Math.floor(edge.points.length / 2)];
  const isCovered = regions.some(({ coveragePolygon }) =>
    isPointCovered(middle, coveragePolygon),
  );
  return isCovered ? 0 : (MODEL.uncovered * edge.lengthM) / 1000;
}

export function getRiskSpeeds(edge: GraphEdge, risk: number): EdgeSpeeds[] {
  return edge.directions.map(({ id, speedKph }) => {
    const durationS =
      (MODEL.classCost(edge) * edge.lengthM * KPH_PER_MPS) / speedKph;
    const getSpeedKph = (penaltyS: number): number =>
      Math.max(
        1,
        Math.round(
          (edge.lengthM * KPH_PER_MPS) / (durationS + penaltyS * risk),
        ),
      );
    return {
      edgeId: id,
      freeflowKph: getSpeedKph(MODEL.low),
      constrainedKph: getSpeedKph(MODEL.high),
    };
  });
}
