import { useTranslation } from 'react-i18next';

import type { LatLon } from '@scoring';

import { useTripTitles } from '@/hooks/trips/useTripTitles';
import { AVERAGE_PERIOD_DAYS } from '@/services/trips/averagePeriod';
import { useListPassingTripsQuery } from '@/store/endpoints/hotspots';

interface VisitSummary {
  title: string;
  subtitle?: string;
  /** `tripId` identifies the latest trip with the name in `subtitle`. */
  tripId?: string;
}

/**
 * Summarizes the user's recent passes of the hotspot at `lat` and `lon`. Returns null while
 * loading.
 */
export function useHotspotVisits({ lat, lon }: LatLon): VisitSummary | null {
  const { t } = useTranslation();
  const { getTitle } = useTripTitles();
  const { currentData: passingTrips, isError } = useListPassingTripsQuery({
    lat,
    lon,
  });
  if (isError) return { title: t('scoreDetails.hotspot.visits.error') };
  if (!passingTrips) return null;

  const count = passingTrips.reduce((sum, { passCount }) => sum + passCount, 0);
  const title = t('scoreDetails.hotspot.visits.count', {
    count,
    days: AVERAGE_PERIOD_DAYS,
  });
  if (count === 0)
    return { title, subtitle: t('scoreDetails.hotspot.visits.none') };

  const groups = new Map<string, { tripId: string; passCount: number }>();
  for (const { trip, passCount } of passingTrips) {
    const name = getTitle(trip);
    const group = groups.get(name) ?? { tripId: trip.id, passCount: 0 };
    groups.set(name, { ...group, passCount: group.passCount + passCount });
  }
  const majority = [...groups].find(
    ([, { passCount }]) => passCount > count / 2,
  );
  const [name, { tripId }] = majority ?? [...groups][0];
  const majorityKey = groups.size === 1 ? 'only' : 'mostly';
  const subtitle = t(
    `scoreDetails.hotspot.visits.${majority ? majorityKey : 'latest'}`,
    { name },
  );
  return { title, subtitle, tripId };
}
