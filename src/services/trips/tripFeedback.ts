import type { TrackScore } from '@scoring';

import type { FeedbackItem } from './Trip';

/** The least difference in score that is worth telling the driver about. */
export const MIN_SCORE_DIFFERENCE = 10;

/** The feedback that needs no network. `averageScore` is of the trips before this one. */
export function createFeedback(
  routeScore: TrackScore,
  averageScore: number | null,
): FeedbackItem[] {
  if (routeScore.status === 'unscored') {
    return routeScore.reason === 'outsideCoverage'
      ? [{ kind: 'outsideCoverage', value: routeScore.coveredShare }]
      : [];
  }

  const feedback = routeScore.stretches.map((stretch): FeedbackItem => ({
    kind: 'highRiskStretch',
    ...stretch,
  }));
  const improvement = (averageScore ?? 0) - routeScore.score;
  if (improvement >= MIN_SCORE_DIFFERENCE) {
    feedback.push({ kind: 'improved', value: Math.round(improvement) });
  }
  return feedback;
}
