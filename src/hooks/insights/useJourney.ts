import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/common/useFormatter';
import { useOpenPlan } from '@/hooks/plan/useOpenPlan';
import { useTripTitles } from '@/hooks/trips/useTripTitles';
import { describeSaferRoute, formatJourneyEnd } from '@/i18n/describeJourney';
import type { SaferJourney } from '@/services/insights/Insights';

interface JourneyState {
  title: string;
  routeDescription: string;
  /** `openJourney` opens the journey in the Plan tab, with `alternative` selected. */
  openJourney: () => void;
}

export function useJourney({
  origin,
  destination,
  alternative,
}: SaferJourney): JourneyState {
  const openPlan = useOpenPlan();
  const formatter = useFormatter();
  const { t } = useTranslation();
  const { getEndpointName } = useTripTitles();
  const [start, end] = [origin, destination].map(getEndpointName);
  // Equal `start` and `end` names, which occur within one district, would not distinguish two
  // journeys.
  const areNamesDistinct = start !== end;

  return {
    title: t('trips.derivedTitle.between', {
      start:
        (areNamesDistinct && start) || formatJourneyEnd(origin, 'usualOrigin'),
      end:
        (areNamesDistinct && end) ||
        formatJourneyEnd(destination, 'usualDestination'),
    }),
    routeDescription: describeSaferRoute(alternative, formatter),
    openJourney: () =>
      openPlan({
        origin,
        destination,
        preferredPolyline: alternative.polyline,
      }),
  };
}
