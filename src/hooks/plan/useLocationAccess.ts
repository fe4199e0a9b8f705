import { showErrorToast } from '@/hooks/common/toast';
import { useServices } from '@/hooks/common/useServices';
import type { LocationErrorCode } from '@/services/planning/getDeviceLocation';
import { useGetDeviceLocationQuery } from '@/store/endpoints/plan';

interface LocationAccess {
  hasPosition: boolean;
  errorCode: LocationErrorCode | null;
  /**
   * Depending on `code`, `resolveError` requests the permission, opens the system settings or
   * requests the position again.
   */
  resolveError: (code: LocationErrorCode) => void;
}

export function useLocationAccess(): LocationAccess {
  const { links, permissions } = useServices();
  const { data, refetch } = useGetDeviceLocationQuery();

  function resolveError(code: LocationErrorCode): void {
    if (code === 'undetermined')
      permissions.requestPermission('foreground').catch(showErrorToast);
    else if (code === 'denied')
      links.openSystemSettings().catch(showErrorToast);
    else void refetch();
  }

  return {
    hasPosition: Boolean(data?.position),
    errorCode: data?.errorCode ?? null,
    resolveError,
  };
}
