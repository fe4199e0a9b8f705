import { getRiskBand } from '@scoring';

import { i18n } from '@/i18n';
import type { Tone } from '@/theme';

export function getScoreTone(score: number | null): Tone {
  return score === null ? 'neutral' : getRiskBand(score);
}

export function getBandLabel(score: number | null): string {
  return i18n.t(
    score === null ? 'risk.noScore' : `risk.band.${getRiskBand(score)}`,
  );
}

/** Returns the accessibility label of `score`. */
export function describeScore(score: number | null): string {
  const band = getBandLabel(score);
  return score === null ? band : i18n.t('risk.scoreLabel', { score, band });
}
