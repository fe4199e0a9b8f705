import { showErrorToast } from '@/hooks/common/toast';
import type { RecordingNotice } from '@/services/recording/notices';
import {
  useDismissNoticeMutation,
  useGetRecorderStatusQuery,
} from '@/store/endpoints/recording';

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
  const [dismiss] = useDismissNoticeMutation();
  const access = useRecordingAccess();
  const dismissNotice = (): void =>
    void dismiss().unwrap().catch(showErrorToast);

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
