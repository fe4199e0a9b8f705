import { showErrorToast } from '@/hooks/common/toast';
import { useServices } from '@/hooks/common/useServices';
import type { RecordingNotice } from '@/services/recording/notices';
import { useGetRecorderStatusQuery } from '@/store/endpoints/recording';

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
  const { recorder } = useServices();
  const access = useRecordingAccess();
  const dismissNotice = (): void =>
    void recorder.dismissNotice().catch(showErrorToast);

  function resolveNotice(): void {
    if (notice === 'notificationsOff') access.allowPermission('notifications');
    else if (notice === 'gpsRefused') access.openSettings();
    else if (access.blocker) access.openPermissions();
    dismissNotice();
  }

  return {
    isDetectionOff,
    notice,
    enableDetection: access.enableDetection,
    resolveNotice,
    dismissNotice,
  };
}
