/**
 * Valhalla minimizes time and has no cost for risk, but each edge has two spare speeds, meant for
 * traffic by night (`freeflow`) and by day (`constrained`). This module fills them with
 *
 *     speed = TURN_COST_FACTOR × length / (duration × minorStreetFactor + penalty)
 *
 * `penalty` is linear in the fields of `RelativeRisk`, whose units apply in every region.
 */
import { isMinorClass } from '../road-route';
import type { GraphEdge } from '../valhalla/read-graph-edges';
import { MAX_SPEED_KPH } from '../valhalla/route-query';

interface RelativeRisk {
  /** `perVehicle` is the weight per vehicle, divided by the region's `ClassRates.scale`. */
  perVehicle: number;
  /**
   * `weight` is the yearly crash weight, divided by `eRef`. Its penalty favors low-scoring routes,
   * because the "Safer choice" tag depends on the score.
   */
  weight: number;
}

/**
 * The penalties are in seconds per unit of `RelativeRisk`. `LOW_PENALTIES_S` yields short detours,
 * and `HIGH_PENALTIES_S` detours near the extra time limit.
 */
const LOW_PENALTIES_S: RelativeRisk = { perVehicle: 50, weight: 150 };
const HIGH_PENALTIES_S: RelativeRisk = { perVehicle: 100, weight: 350 };

/** `MINOR_STREET_FACTOR` multiplies the duration of an edge for which `isMinorClass` is true. */
const MINOR_STREET_FACTOR = 1.35;

/**
 * Valhalla's turn costs are fixed, and a turn across oncoming traffic costs 2.5 times as much as
 * the opposite turn. Dividing every edge's cost by `TURN_COST_FACTOR` multiplies their relative
 * weight.
 */
const TURN_COST_FACTOR = 1.25;

const KPH_PER_MPS = 3.6;

/** `MIN_SPEED_KPH` is 1 because Valhalla stores speeds as integer km/h and treats 0 as unset. */
const MIN_SPEED_KPH = 1;

export function getRiskSpeeds(
  { lengthM, roadClass }: Pick<GraphEdge, 'lengthM' | 'roadClass'>,
  speedKph: number,
  risk: RelativeRisk,
): Record<'freeflowKph' | 'constrainedKph', number> {
  const durationS = (lengthM * KPH_PER_MPS) / speedKph;
  const baseCostS =
    durationS * (isMinorClass(roadClass) ? MINOR_STREET_FACTOR : 1);
  const getSpeedKph = (penaltiesS: RelativeRisk): number => {
    const penaltyS =
      penaltiesS.perVehicle * risk.perVehicle + penaltiesS.weight * risk.weight;
    const costS = (baseCostS + penaltyS) / TURN_COST_FACTOR;
    const roundedKph = Math.round((lengthM * KPH_PER_MPS) / costS);
    return Math.min(MAX_SPEED_KPH, Math.max(MIN_SPEED_KPH, roundedKph));
  };
  return {
    freeflowKph: getSpeedKph(LOW_PENALTIES_S),
    constrainedKph: getSpeedKph(HIGH_PENALTIES_S),
  };
}
