import { useNavigation } from '@react-navigation/native';

import type { RequestedWaypoint } from '@/services/planning/RouteSearch';
import { useAppDispatch } from '@/store/hooks';
import { requestRoutes } from '@/store/slices/routeSearchSlice';

export interface Journey {
  origin: RequestedWaypoint;
  destination: RequestedWaypoint;
  /** The route that follows `preferredPolyline` is selected initially. */
  preferredPolyline?: string;
}

/** The returned function navigates to the Plan tab, and requests the routes of `journey` when it is given. */
export function useOpenPlan(): (journey?: Journey) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return (journey) => {
    if (journey) void dispatch(requestRoutes({ ...journey, stops: [] }));
    navigation.navigate('Tabs', { screen: 'Plan' }, { pop: true });
  };
}
