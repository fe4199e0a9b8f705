import { useNavigation } from '@react-navigation/native';

import type { LatLon } from '@scoring';

import { usePreferences } from '@/hooks/common/usePreferences';
import { createGpsWaypoint } from '@/services/planning/favorites';
import { useAppDispatch } from '@/store/hooks';
import { requestRoutes } from '@/store/slices/routeSearchSlice';

export interface Journey {
  origin: LatLon;
  destination: LatLon;
  /** The route that follows `preferredPolyline` is selected initially. */
  preferredPolyline?: string;
}

/**
 * Returns a function that navigates to the Plan tab and, when `journey` is given, requests its
 * routes.
 */
export function useOpenPlan(): (journey?: Journey) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { preferences } = usePreferences();
  return (journey) => {
    if (journey)
      void dispatch(
        requestRoutes({
          origin: createGpsWaypoint(journey.origin, preferences),
          stops: [],
          destination: createGpsWaypoint(journey.destination, preferences),
          preferredPolyline: journey.preferredPolyline,
        }),
      );
    navigation.navigate('Tabs', { screen: 'Plan' }, { pop: true });
  };
}
