import type { JourneyEnd, SaferJourney } from '@/services/insights/Insights';

import { i18n } from '.';
import type { Formatter } from './createFormatter';
import { formatHotspotName } from './describeHotspot';

/** An `extraS` below `MIN_NOTABLE_DIFFERENCE_S` is within the error of the duration estimate. */
const MIN_NOTABLE_DIFFERENCE_S = 30;

export function formatJourneyEnd(
  end: JourneyEnd,
  unnamedKey: 'usualOrigin' | 'usualDestination',
): string {
  return end.roadNames.length > 0
    ? i18n.t('insights.journey.near', { place: formatHotspotName(end) })
    : i18n.t(`insights.journey.${unnamedKey}`);
}

/** Returns a text such as `Via Redland Rd, 1 min longer`. */
export function describeSaferRoute(
  { extraS, via }: SaferJourney['alternative'],
  { formatDuration }: Formatter,
): string {
  const time =
    Math.abs(extraS) < MIN_NOTABLE_DIFFERENCE_S
      ? i18n.t('insights.journey.sameTime')
      : i18n.t(`insights.journey.${extraS > 0 ? 'slower' : 'faster'}`, {
          duration: formatDuration(Math.abs(extraS)),
        });
  return via
    ? i18n.t('insights.journey.via', { via, time })
    : i18n.t('insights.journey.unnamedRoute', { time });
}
