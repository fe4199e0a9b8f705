import { AVOIDABLE_FEATURES, type AvoidableFeature } from '@rules/avoidances';

import { showErrorToast } from '@/hooks/common/toast';
import { usePreferences } from '@/hooks/common/usePreferences';
import { useServices } from '@/hooks/common/useServices';

import { useRouteRequest } from './useRouteRequest';

interface AvoidancesState {
  options: { avoidance: AvoidableFeature; isAvoided: boolean }[];
  /**
   * `setAvoidance` stores the preference and repeats the current route request with the new value.
   */
  setAvoidance: (avoidance: AvoidableFeature, isAvoided: boolean) => void;
}

export function useAvoidances(): AvoidancesState {
  const services = useServices();
  const { routeAvoidances } = usePreferences().preferences;
  const { repeatRequest } = useRouteRequest();

  function setAvoidance(avoidance: AvoidableFeature, isAvoided: boolean): void {
    const others = routeAvoidances.filter((other) => other !== avoidance);
    services.preferences
      .updatePreferences({
        routeAvoidances: isAvoided ? [...others, avoidance] : others,
      })
      .then(repeatRequest, showErrorToast);
  }

  return {
    options: AVOIDABLE_FEATURES.map((avoidance) => ({
      avoidance,
      isAvoided: routeAvoidances.includes(avoidance),
    })),
    setAvoidance,
  };
}
