import { showErrorToast } from '@/hooks/common/toast';
import { useServices } from '@/hooks/common/useServices';
import type { LocationErrorCode } from '@/services/planning/getDeviceLocation';
import { useGetDeviceLocationQuery } from '@/store/endpoints/plan';

interface LocationAccess {
  problem: LocationErrorCode | null;
  /** Shows the prompt, opens the phone's settings, or looks for the position again. */
  resolveProblem: () => void;
}

export function useLocationAccess(): LocationAccess {
  const { links, permissions } = useServices();
  const { data, refetch } = useGetDeviceLocationQuery();
  const problem = data?.problem ?? null;

  function resolveProblem(): void {
    if (problem === 'undetermined')
      permissions.requestPermission('foreground').catch(showErrorToast);
    else if (problem === 'denied')
      links.openSystemSettings().catch(showErrorToast);
    else void refetch();
  }

  return { problem, resolveProblem };
}
