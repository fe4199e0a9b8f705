import {
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { LatLon } from '@scoring';

import { useServices } from '@/hooks/common/useServices';
import type { TabParams } from '@/navigators/routes';
import type { EndpointName } from '@/services/planning/RouteSearch';
import type { AppState } from '@/store/createAppStore';
import { useGetDeviceLocationQuery } from '@/store/endpoints/plan';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  routeSearchCleared,
  searchRoutes,
} from '@/store/slices/routeSearchSlice';

export type RouteSearch = Omit<AppState['routeSearch'], 'pendingRequestId'> & {
  isLoading: boolean;
  editEnd: (end: EndpointName) => void;
  dropDestination: (position: LatLon) => void;
  swapEnds: () => void;
  retry: () => void;
  clear: () => void;
};

/** The two ends of the plan, and the request for the routes between them. */
export function useRouteSearch(): RouteSearch {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { params } = useRoute<RouteProp<TabParams, 'Plan'>>();
  const { ends, plan, failure, pendingRequestId } = useAppSelector(
    (state) => state.routeSearch,
  );
  const isLocated = Boolean(useGetDeviceLocationQuery().data?.position);
  const retryAfterLocationFailure = useEffectEvent(() => {
    if (failure?.kind === 'location') void dispatch(searchRoutes(ends));
  });

  useEffect(() => {
    if (params) void dispatch(searchRoutes(params));
  }, [dispatch, params]);

  useEffect(() => {
    if (isLocated) retryAfterLocationFailure();
  }, [isLocated]);

  function dropDestination(position: LatLon): void {
    haptics.playSelection();
    void dispatch(
      searchRoutes({
        ...ends,
        destination: { ...position, label: t('plan.droppedPin') },
      }),
    );
  }

  function swapEnds(): void {
    if (ends.destination)
      void dispatch(
        searchRoutes({ origin: ends.destination, destination: ends.origin }),
      );
  }

  return {
    ends,
    plan,
    failure,
    isLoading: pendingRequestId !== null,
    editEnd: (end) => navigation.navigate('PlaceSearch', { end }),
    dropDestination,
    swapEnds,
    retry: () => void dispatch(searchRoutes(ends)),
    clear: () => dispatch(routeSearchCleared()),
  };
}
