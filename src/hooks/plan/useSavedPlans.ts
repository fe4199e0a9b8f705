import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '@/hooks/common/toast';
import { useCommand } from '@/hooks/common/useCommand';
import { useConfirmation } from '@/hooks/common/useConfirmation';
import { useServices } from '@/hooks/common/useServices';
import { formatItinerary } from '@/i18n/describeRoute';
import {
  createPlanFromResult,
  createResultFromPlan,
  type SavedPlan,
} from '@/services/planning/Plan';
import type { RankedRoute } from '@/services/planning/rankRoutes';
import type { RouteSearchResult } from '@/services/planning/RouteSearch';
import { useListSavedPlansQuery } from '@/store/endpoints/plan';
import { useAppDispatch } from '@/store/hooks';
import { routeSearchRestored } from '@/store/slices/routeSearchSlice';

import { useFavorites } from './useFavorites';

export interface TitledPlan extends SavedPlan {
  title: string;
}

interface SavedPlans {
  savedPlans: TitledPlan[];
  isSaving: boolean;
  savePlan: (result: RouteSearchResult, selected: RankedRoute) => void;
  openPlan: (plan: SavedPlan) => void;
  deletePlan: (plan: TitledPlan) => void;
}

export function useSavedPlans(): SavedPlans {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { plans } = useServices();
  const requestConfirmation = useConfirmation();
  const { labelItinerary } = useFavorites();
  const { runCommand, isRunning: isSaving } = useCommand();
  const { data: savedPlans = [] } = useListSavedPlansQuery();

  function savePlan(result: RouteSearchResult, selected: RankedRoute): void {
    const plan = createPlanFromResult(result, selected);
    runCommand(() => plans.savePlan(plan)).then(
      () => showToast(t('plan.save.confirmation')),
      showErrorToast,
    );
  }

  async function confirmAndDelete({ id, title }: TitledPlan): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'trash',
      title: t('plan.save.deleteTitle'),
      message: t('plan.save.deleteMessage', { title }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await plans.deletePlan(id);
  }

  return {
    savedPlans: savedPlans.map((plan) => ({
      ...plan,
      title: formatItinerary(labelItinerary(createResultFromPlan(plan))),
    })),
    isSaving,
    savePlan,
    openPlan: (plan) =>
      dispatch(routeSearchRestored(createResultFromPlan(plan))),
    deletePlan: (plan) => void confirmAndDelete(plan).catch(showErrorToast),
  };
}
