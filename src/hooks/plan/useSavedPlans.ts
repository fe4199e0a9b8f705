import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/hooks/common/toast';
import { useCommand } from '@/hooks/common/useCommand';
import { useServices } from '@/hooks/common/useServices';
import { useConfirmation } from '@/hooks/common/useConfirmation';
import type { RankedRoute } from '@/services/planning/compareRoutes';
import type { RouteSearchResult } from '@/services/planning/RouteSearch';
import type { SavedPlan } from '@/services/planning/Plan';
import { useListSavedPlansQuery } from '@/store/endpoints/plan';
import { useAppDispatch } from '@/store/hooks';
import { routeSearchRestored } from '@/store/slices/routeSearchSlice';

interface SavedPlans {
  savedPlans: SavedPlan[];
  isSaving: boolean;
  savePlan: (plan: RouteSearchResult, choice: RankedRoute) => void;
  openPlan: (savedPlan: SavedPlan) => void;
  deletePlan: (savedPlan: SavedPlan) => void;
}

export function useSavedPlans(): SavedPlans {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const { data: savedPlans = [] } = useListSavedPlansQuery();
  const { plans } = useServices();
  const { runCommand, isRunning: isSaving } = useCommand();

  function savePlan(
    { origin, destination }: RouteSearchResult,
    { route, scoreValue }: RankedRoute,
  ): void {
    runCommand(() =>
      plans.savePlan({
        origin,
        originLabel: origin.label,
        destination,
        destLabel: destination.label,
        route,
        score: scoreValue,
      }),
    ).catch(showErrorToast);
  }

  function openPlan({
    origin,
    originLabel,
    destination,
    destLabel,
    route,
    score,
  }: SavedPlan): void {
    dispatch(
      routeSearchRestored({
        origin: { ...origin, label: originLabel },
        destination: { ...destination, label: destLabel },
        routes: [route],
        saved: { score },
      }),
    );
  }

  async function confirmAndDelete({ id, destLabel }: SavedPlan): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'trash',
      title: t('plan.save.deleteTitle'),
      message: t('plan.save.deleteMessage', { destination: destLabel }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await plans.deletePlan(id);
  }

  return {
    savedPlans,
    isSaving,
    savePlan,
    openPlan,
    deletePlan: (savedPlan) =>
      void confirmAndDelete(savedPlan).catch(showErrorToast),
  };
}
