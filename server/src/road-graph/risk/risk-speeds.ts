/**
 * Valhalla minimizes time and has no cost for risk, but each edge has two spare speeds, meant for
 * traffic by night (`freeflow`) and by day (`constrained`). This module fills them with
 *
 *     speed = TURN_COST_FACTOR × length / (duration × minorStreetFactor + penalty × relativeRisk)
 *
 * The unit of `relativeRisk` is the risk of one kilometer at a reference rate of 1, scaled to the
 * region, so the penalties apply in every region.
 */
import { isMinorClass } from '../road-route';
import type { GraphEdge } from '../valhalla/read-graph-edges';
import { MAX_SPEED_KPH } from '../valhalla/route-query';

/** `LOW_PENALTY_S` yields short detours; `HIGH_PENALTY_S` yields detours near the 15% duration limit. */
const LOW_PENALTY_S = 80;
const HIGH_PENALTY_S = 250;

const MINOR_STREET_FACTOR = 1.3;

/**
 * Valhalla's turn costs are fixed, at 2.5 times as much across traffic as with it. Dividing every
 * edge's cost by `TURN_COST_FACTOR` multiplies their relative weight.
 */
const TURN_COST_FACTOR = 2;

const KPH_PER_MPS = 3.6;

/** Valhalla stores whole km/h, and reads 0 as unset. */
const MIN_SPEED_KPH = 1;

export function getRiskSpeeds(
  { lengthM, roadClass }: Pick<GraphEdge, 'lengthM' | 'roadClass'>,
  speedKph: number,
  relativeRisk: number,
): Record<'freeflowKph' | 'constrainedKph', number> {
  const durationS = (lengthM * KPH_PER_MPS) / speedKph;
  const baseCostS =
    durationS * (isMinorClass(roadClass) ? MINOR_STREET_FACTOR : 1);
  const getSpeedKph = (penaltyS: number): number => {
    const costS = (baseCostS + penaltyS * relativeRisk) / TURN_COST_FACTOR;
    const roundedKph = Math.round((lengthM * KPH_PER_MPS) / costS);
    return Math.min(MAX_SPEED_KPH, Math.max(MIN_SPEED_KPH, roundedKph));
  };
  return {
    freeflowKph: getSpeedKph(LOW_PENALTY_S),
    constrainedKph: getSpeedKph(HIGH_PENALTY_S),
  };
}
