import { showErrorToast } from '@/hooks/common/toast';
import { useServices } from '@/hooks/common/useServices';
import type { RecordingNotice } from '@/services/recording/notices';
import { useGetRecorderStatusQuery } from '@/store/endpoints/recording';
import { useGetSyncStatusQuery } from '@/store/endpoints/trips';

import { useRecordingAccess } from './useRecordingAccess';

interface RecordingBannersState {
  isDetectionOff: boolean;
  notice: RecordingNotice | null;
  enableDetection: () => void;
  resolveNotice: () => void;
  dismissNotice: () => void;
}

export function useRecordingBanners(): RecordingBannersState {
  const { isDetectionOff, notice } = useGetRecorderStatusQuery(undefined, {
    selectFromResult: ({ data }) => ({
      isDetectionOff: data?.isDetectionOff ?? false,
      notice: data?.notice ?? null,
    }),
  });
  // After a sign-in, `autoDetect` is false until the first sync has pulled the profile.
  const isAwaitingProfile =
    useGetSyncStatusQuery().data?.isFirstSyncRunning ?? true;
  const { recorder } = useServices();
  const access = useRecordingAccess();
  const dismissNotice = (): void =>
    void recorder.dismissNotice().catch(showErrorToast);

  function resolveNotice(): void {
    // The recorder removes the `permissionRevoked` notice when access is restored.
    if (notice === 'permissionRevoked') return access.openPermissions();
    if (notice === 'notificationsOff') access.allowPermission('notifications');
    if (notice === 'gpsRefused') access.openSettings();
    dismissNotice();
  }

  return {
    isDetectionOff: isDetectionOff && !isAwaitingProfile,
    notice,
    enableDetection: access.enableDetection,
    resolveNotice,
    dismissNotice,
  };
}
