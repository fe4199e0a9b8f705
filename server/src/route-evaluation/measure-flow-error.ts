import { getBounds } from '@scoring';
import { PointIndex } from '../geometry/point-index';
import { DEFAULT_FLOWS, parseFlowClass } from '../road-graph/risk/flow-classes';
import {
  findNearestCount,
  type MatchedCount,
  MAX_COUNT_DISTANCE_M,
} from '../road-graph/risk/traffic-flows';

const FOLD_COUNT = 5;

export interface FlowError {
  /** `medianError` is the median of `|estimate - count| / count`. */
  medianError: number;
  /**
   * `withinFactorOfTwoShare` is the share of the estimates that are between half and twice the
   * count.
   */
  withinFactorOfTwoShare: number;
}

/** Estimates the flow at each count from the counts of the other folds (`model`), and from its road class alone (`defaults`). */
export function measureFlowError(
  counts: MatchedCount[],
): Record<'model' | 'defaults', FlowError> {
  const countIndex = new PointIndex(
    counts.map((count, index) => ({ ...count, fold: index % FOLD_COUNT })),
  );
  const estimateFlow = (count: MatchedCount, index: number): number => {
    const trainingCounts = countIndex
      .listNearBounds(getBounds(count.road.points), MAX_COUNT_DISTANCE_M)
      .filter(({ fold }) => fold !== index % FOLD_COUNT);
    return (
      findNearestCount(count.road, trainingCounts)?.vehiclesPerDay ??
      getDefaultFlow(count)
    );
  };
  return {
    model: summarizeError(counts, estimateFlow),
    defaults: summarizeError(counts, getDefaultFlow),
  };
}

function getDefaultFlow({ road }: MatchedCount): number {
  return DEFAULT_FLOWS[parseFlowClass(road.roadClass)];
}

function summarizeError(
  counts: MatchedCount[],
  estimateFlow: (count: MatchedCount, index: number) => number,
): FlowError {
  const ratios = counts.map(
    (count, index) => estimateFlow(count, index) / count.vehiclesPerDay,
  );
  const errors = ratios
    .map((ratio) => Math.abs(ratio - 1))
    .sort((left, right) => left - right);
  const closeRatios = ratios.filter((ratio) => ratio >= 0.5 && ratio <= 2);
  return {
    medianError: errors[Math.floor(errors.length / 2)],
    withinFactorOfTwoShare: closeRatios.length / ratios.length,
  };
}
