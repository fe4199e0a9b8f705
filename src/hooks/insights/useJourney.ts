import { useFormatter } from '@/hooks/common/useFormatter';
import { useOpenPlan } from '@/hooks/plan/useOpenPlan';
import { describeSaferRoute, formatJourneyEnd } from '@/i18n/describeJourney';
import type { SaferJourney } from '@/services/insights/Insights';

interface JourneyState {
  title: string;
  routeDescription: string;
  /** Opens Plan on the journey, with `alternative` selected. */
  openJourney: () => void;
}

export function useJourney({
  origin,
  destination,
  alternative,
}: SaferJourney): JourneyState {
  const openPlan = useOpenPlan();
  const formatter = useFormatter();
  const originLabel = formatJourneyEnd(origin, 'usualOrigin');
  const destinationLabel = formatJourneyEnd(destination, 'usualDestination');

  return {
    title: `${originLabel} → ${destinationLabel}`,
    routeDescription: describeSaferRoute(alternative, formatter),
    openJourney: () =>
      openPlan({
        origin: { lat: origin.lat, lon: origin.lon, label: originLabel },
        destination: {
          lat: destination.lat,
          lon: destination.lon,
          label: destinationLabel,
        },
        preferredPolyline: alternative.polyline,
      }),
  };
}
