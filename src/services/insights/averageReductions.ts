import type { SaferJourney } from './Insights';

export interface AverageReduction {
  journey: SaferJourney;
  /** `points` is the number of score points by which the journey's safer routes would have lowered `avgScore`. */
  points: number;
}

/**
 * Computes the effect of each of `journeys` on an `avgScore` that is weighted by `totalDistanceKm`.
 * Omits a journey whose `points` round to 0. The `points` never sum to more than `avgScore`.
 */
export function listAverageReductions(
  journeys: SaferJourney[],
  avgScore: number,
  totalDistanceKm: number,
): AverageReduction[] {
  const reductions: AverageReduction[] = [];
  let remainingScore = avgScore;
  for (const journey of journeys) {
    const points = Math.min(
      remainingScore,
      Math.round(journey.avoidablePointMeters / (totalDistanceKm * 1000)),
    );
    if (points > 0) reductions.push({ journey, points });
    remainingScore -= points;
  }
  return reductions;
}
