import { useNavigation } from '@react-navigation/native';

import { showErrorToast } from '@/hooks/common/toast';
import { usePreferences } from '@/hooks/common/usePreferences';
import { useServices } from '@/hooks/common/useServices';
import type { PermissionStatus } from '@/platform/recording';
import {
  findLocationBlocker,
  type LocationBlocker,
} from '@/services/recording/PermissionService';
import {
  useGetPermissionsQuery,
  useRequestPermissionMutation,
} from '@/store/endpoints/recording';

interface RecordingAccess {
  status: PermissionStatus | undefined;
  blocker: LocationBlocker | null;
  openPermissions: () => void;
  openSettings: () => void;
  /** Turns the setting on, and opens the permission steps if it needs them. */
  enableDetection: () => void;
  /** Shows the system's prompt, or its settings once it no longer prompts. */
  allowPermission: (kind: 'motion' | 'notifications') => void;
}

/** The real permission state, and the ways to repair it. */
export function useRecordingAccess(): RecordingAccess {
  const navigation = useNavigation();
  const { links } = useServices();
  const { preferences, updatePreferences } = usePreferences();
  const { data: status } = useGetPermissionsQuery();
  const [requestPermission] = useRequestPermissionMutation();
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
      else requestPermission(kind).unwrap().catch(showErrorToast);
    },
  };
}
