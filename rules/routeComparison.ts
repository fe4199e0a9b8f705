/** A relative reduction below `MIN_RISK_REDUCTION` is within the error of the risk model. */
const MIN_RISK_REDUCTION = 0.03;

const MAX_COVERAGE_DIFFERENCE = 0.05;

/** The server selects alternatives, and the app describes them, by `isLowerRisk`. */
export function isLowerRisk(risk: number, baselineRisk: number): boolean {
  return risk < baselineRisk * (1 - MIN_RISK_REDUCTION);
}

/** Returns true when a lower crash weight at `coveredShare` may result from missing data alone. */
export function isLessCovered(
  coveredShare: number,
  baselineShare: number,
): boolean {
  return baselineShare - coveredShare > MAX_COVERAGE_DIFFERENCE;
}
