import { useNavigation } from '@react-navigation/native';

import type { LatLon } from '@scoring';
import { i18n } from '@/i18n';
import { useAppDispatch } from '@/store/hooks';
import { searchRoutes } from '@/store/slices/routeSearchSlice';

type RequestedWaypoint = LatLon & { label: string | null };

export interface Journey {
  origin: RequestedWaypoint;
  destination: RequestedWaypoint;
  /** The route that follows this polyline is selected initially. */
  preferredPolyline?: string;
}

/** The returned function navigates to the Plan tab, and requests the routes of `journey` when it is given. */
export function useOpenPlan(): (journey?: Journey) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return (journey) => {
    if (journey)
      void dispatch(
        searchRoutes({
          origin: {
            ...journey.origin,
            label: journey.origin.label ?? i18n.t('plan.startingPoint'),
          },
          destination: {
            ...journey.destination,
            label: journey.destination.label ?? i18n.t('plan.droppedPin'),
          },
        }),
      );
    navigation.navigate('Tabs', { screen: 'Plan' }, { pop: true });
  };
}
