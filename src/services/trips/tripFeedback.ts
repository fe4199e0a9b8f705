import { isCoverageInsufficient, type TrackScore } from '@scoring';

import type { FeedbackItem, SaferAlternative } from './Trip';

/**
 * `MIN_SCORE_DIFFERENCE` is the minimum score difference for `improved` and `saferRouteExists`
 * feedback.
 */
export const MIN_SCORE_DIFFERENCE = 10;

export function createSaferRouteFeedback(
  routeScore: TrackScore,
  alternative: SaferAlternative | null,
): FeedbackItem[] {
  return alternative && routeScore.status === 'scored'
    ? [
        {
          kind: 'saferRouteExists',
          value: routeScore.score - alternative.score,
        },
      ]
    : [];
}

/** Creates every feedback kind except `saferRouteExists`. `averageScore` covers the preceding 30 days. */
export function createFeedback(
  routeScore: TrackScore,
  averageScore: number | null,
): FeedbackItem[] {
  if (routeScore.status === 'unscored') {
    return isCoverageInsufficient(routeScore)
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
