/**
 * Crash-aware routing. Valhalla minimizes time and has no cost for risk, but each edge has two
 * spare speeds, meant for traffic by night (`freeflow`) and by day (`constrained`). This module
 * fills them so that an edge takes its real time plus a penalty for its risk:
 *
 *     speed = length / (duration + penalty × risk)
 *
 * A search on such speeds trades time for risk at the rate of the penalty. The unit of risk is
 * one kilometer at the region's reference exposure, so the penalties hold in every region.
 */
import {
  getDistanceM,
  getPointAtOffset,
  type Hotspot,
  isPointCovered,
  type LatLon,
  MATCH_RADIUS_M,
  measurePath,
  projectOntoPath,
  type ScoringRegion,
} from '@scoring';
import type { GraphEdge } from './valhalla/read-graph-edges';
import type { EdgeSpeeds } from './valhalla/write-traffic-speeds';

/** `LOW_PENALTY_S` yields short detours; `HIGH_PENALTY_S` yields detours near the 15% duration limit. */
const LOW_PENALTY_S = 180;
const HIGH_PENALTY_S = 380;

/** An uncovered edge has the risk of a score of 50, so that the search does not prefer it. */
const UNCOVERED_RISK_PER_M = 0.5 / 1000;

const KPH_PER_MPS = 3.6;

/** Valhalla stores whole km/h, and reads 0 as "no speed". */
const MIN_SPEED_KPH = 1;

export interface RiskPoint extends LatLon {
  risk: number;
}

/**
 * Gives every crash the region's mean weight. Whether a crash was fatal is largely chance, so a
 * hotspot's crash count predicts its later weight better than its weight does.
 */
export function listRiskPoints({ hotspots, eRef }: ScoringRegion): RiskPoint[] {
  const totalWeight = hotspots.reduce((sum, { weight }) => sum + weight, 0);
  const totalRate = hotspots.reduce(
    (sum, hotspot) => sum + getCrashesPerYear(hotspot),
    0,
  );
  return hotspots
    .filter((hotspot) => getCrashesPerYear(hotspot) > 0)
    .map((hotspot) => ({
      lat: hotspot.lat,
      lon: hotspot.lon,
      risk: (getCrashesPerYear(hotspot) * totalWeight) / totalRate / eRef,
    }));
}

/**
 * A route passes a hotspot on any number of edges, but enters and leaves its circle once. Half
 * of the risk at each crossing of the circle therefore adds up to the risk of one pass.
 */
export function getEdgeRisk(
  { points }: GraphEdge,
  riskPoint: RiskPoint,
): number {
  if (projectOntoPath(riskPoint, points).distanceM > MATCH_RADIUS_M) return 0;
  const ends = [points[0], points[points.length - 1]];
  const crossingCount = ends.filter(
    (end) => getDistanceM(end, riskPoint) > MATCH_RADIUS_M,
  ).length;
  return (crossingCount * riskPoint.risk) / 2;
}

/**
 * Edges without risk get speeds too: Valhalla lowers the cost of a junction that follows an edge
 * with a traffic speed, which would otherwise reward passing a hotspot.
 */
export function getRiskSpeeds(
  edge: GraphEdge,
  hotspotRisk: number,
  regions: ScoringRegion[],
): EdgeSpeeds[] {
  const risk = Math.max(hotspotRisk, getUncoveredRisk(edge, regions));
  return edge.directions.map(({ id, speedKph }) => ({
    edgeId: id,
    freeflowKph: addDelay(speedKph, edge.lengthM, LOW_PENALTY_S * risk),
    constrainedKph: addDelay(speedKph, edge.lengthM, HIGH_PENALTY_S * risk),
  }));
}

function getCrashesPerYear({
  fatal,
  serious,
  slight,
  periodYears,
}: Hotspot): number {
  return (fatal + serious + slight) / periodYears;
}

function getUncoveredRisk(
  { points, lengthM }: GraphEdge,
  regions: ScoringRegion[],
): number {
  const path = measurePath(points);
  const middle = getPointAtOffset(path, path.lengthM / 2);
  const isCovered = regions.some(({ coveragePolygon }) =>
    isPointCovered(middle, coveragePolygon),
  );
  return isCovered ? 0 : UNCOVERED_RISK_PER_M * lengthM;
}

function addDelay(speedKph: number, lengthM: number, delayS: number): number {
  const durationS = (lengthM * KPH_PER_MPS) / speedKph;
  return Math.max(
    MIN_SPEED_KPH,
    Math.round((lengthM * KPH_PER_MPS) / (durationS + delayS)),
  );
}
