import { useMemo } from 'react';

import { usePreferences } from '@/hooks/common/usePreferences';
import type { Trip, TripEndpoint } from '@/services/trips/Trip';
import {
  getDerivedTitle,
  getEndpointName,
  type TitledTrip,
} from '@/services/trips/tripTitle';

interface TripTitles {
  /** Returns `trip.label`, or else the derived title. */
  getTitle: (trip: TitledTrip & Pick<Trip, 'label'>) => string;
  getDerivedTitle: (trip: TitledTrip) => string;
  getEndpointName: (endpoint: TripEndpoint) => string | null;
}

/** Binds the title functions to the user's `homePlace` and `workPlace`. */
export function useTripTitles(): TripTitles {
  const { preferences } = usePreferences();
  return useMemo(
    () => ({
      getTitle: (trip) => trip.label ?? getDerivedTitle(trip, preferences),
      getDerivedTitle: (trip) => getDerivedTitle(trip, preferences),
      getEndpointName: (endpoint) => getEndpointName(endpoint, preferences),
    }),
    [preferences],
  );
}
