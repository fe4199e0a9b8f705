import { useNavigation } from '@react-navigation/native';

import { showErrorToast } from '@/hooks/common/toast';
import { usePreferences } from '@/hooks/common/usePreferences';
import { useServices } from '@/hooks/common/useServices';
import type { PermissionStatus } from '@/platform/recording';
import {
  findLocationBlocker,
  type LocationBlocker,
} from '@/services/recording/PermissionService';
import { useGetPermissionsQuery } from '@/store/endpoints/recording';

interface RecordingAccess {
  status: PermissionStatus | undefined;
  blocker: LocationBlocker | null;
  openPermissions: () => void;
  openSettings: () => void;
  /**
   * `enableDetection` sets `autoDetect`, and opens the Permissions screen when `blocker` is not
   * null.
   */
  enableDetection: () => void;
  /**
   * `allowPermission` requests the permission `kind`, or opens the system settings when that
   * permission is `denied`.
   */
  allowPermission: (kind: 'motion' | 'notifications') => void;
}

export function useRecordingAccess(): RecordingAccess {
  const navigation = useNavigation();
  const { links, permissions } = useServices();
  const { preferences, updatePreferences } = usePreferences();
  const { data: status } = useGetPermissionsQuery();
  const blocker = status ? findLocationBlocker(status) : null;
  const openPermissions = (): void => navigation.navigate('Permissions');
  const openSettings = (): void =>
    void links.openSystemSettings().catch(showErrorToast);

  return {
    status,
    blocker,
    openPermissions,
    openSettings,
    enableDetection() {
      if (!preferences.autoDetect) updatePreferences({ autoDetect: true });
      if (blocker) openPermissions();
    },
    allowPermission(kind) {
      if (status?.[kind] === 'denied') openSettings();
      else permissions.requestPermission(kind).catch(showErrorToast);
    },
  };
}
