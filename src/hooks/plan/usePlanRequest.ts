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
import type { PlanEndName } from '@/services/planning/RoutePlan';
import type { AppState } from '@/store/createAppStore';
import { useLocatePhoneQuery } from '@/store/endpoints/plan';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { planCleared, planRoutes } from '@/store/slices/planSlice';

export type PlanRequest = Omit<AppState['plan'], 'pendingRequestId'> & {
  isLoading: boolean;
  editEnd: (end: PlanEndName) => void;
  dropDestination: (position: LatLon) => void;
  swapEnds: () => void;
  retry: () => void;
  clear: () => void;
};

/** The two ends of the plan, and the request for the routes between them. */
export function usePlanRequest(): PlanRequest {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { params } = useRoute<RouteProp<TabParams, 'Plan'>>();
  const { ends, plan, failure, pendingRequestId } = useAppSelector(
    (state) => state.plan,
  );
  const isLocated = Boolean(useLocatePhoneQuery().data?.position);
  const retryAfterLocationFailure = useEffectEvent(() => {
    if (failure?.kind === 'location') void dispatch(planRoutes(ends));
  });

  useEffect(() => {
    if (params) void dispatch(planRoutes(params));
  }, [dispatch, params]);

  useEffect(() => {
    if (isLocated) retryAfterLocationFailure();
  }, [isLocated]);

  function dropDestination(position: LatLon): void {
    haptics.playSelection();
    void dispatch(
      planRoutes({
        ...ends,
        destination: { ...position, label: t('plan.droppedPin') },
      }),
    );
  }

  function swapEnds(): void {
    if (ends.destination)
      void dispatch(
        planRoutes({ origin: ends.destination, destination: ends.origin }),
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
    retry: () => void dispatch(planRoutes(ends)),
    clear: () => dispatch(planCleared()),
  };
}
