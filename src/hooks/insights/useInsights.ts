import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useOpenPlan } from '@/hooks/plan/useOpenPlan';
import { i18n } from '@/i18n';
import { formatHotspotName } from '@/i18n/describeHotspot';
import type { Insights, JourneyEnd } from '@/services/insights/Insights';
import type { Waypoint } from '@/services/planning/RouteSearch';
import { useGetInsightsQuery } from '@/store/endpoints/insights';

export interface JourneyWaypoints {
  origin: Waypoint;
  destination: Waypoint;
}

interface InsightsState {
  /** Undefined while loading; null until a trip is scored. */
  insights: Insights | null | undefined;
  error: unknown;
  /** The ends of the recommended journey. */
  journey: JourneyWaypoints | undefined;
  refresh: () => void;
  /** Opens Plan, on the recommended journey when there is one. */
  openPlan: () => void;
}

export function useInsights(): InsightsState {
  const openPlan = useOpenPlan();
  const { data: insights, error, refetch } = useGetInsightsQuery();
  const refresh = useCallback(() => void refetch(), [refetch]);
  // The 30-day window moves with the clock, which publishes no change.
  useFocusEffect(refresh);

  const recommendation = insights?.recommendation ?? undefined;
  const journey = recommendation && {
    origin: createWaypoint(recommendation.origin, 'usualOrigin'),
    destination: createWaypoint(recommendation.destination, 'usualDestination'),
  };
  return {
    insights,
    error,
    journey,
    refresh,
    openPlan: () => openPlan(journey),
  };
}

function createWaypoint(
  end: JourneyEnd,
  unnamedKey: 'usualOrigin' | 'usualDestination',
): Waypoint {
  const label =
    end.roadNames.length > 0
      ? i18n.t('insights.recommendation.near', {
          place: formatHotspotName(end),
        })
      : i18n.t(`insights.recommendation.${unnamedKey}`);
  return { lat: end.lat, lon: end.lon, label };
}
