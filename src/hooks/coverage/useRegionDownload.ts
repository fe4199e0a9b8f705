import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/hooks/common/toast';
import { useConfirmation } from '@/hooks/common/useConfirmation';
import {
  useCancelDownloadMutation,
  useDownloadRegionMutation,
  useListDownloadsQuery,
  useRemoveRegionMutation,
} from '@/store/endpoints/hotspots';
import { getRegionName, type RegionCode } from '@rules/regions';

interface RegionDownloadState {
  /** 0 to 1; null when the region is not downloading. */
  progress: number | null;
  startDownload: () => void;
  cancelDownload: () => void;
  removeRegion: () => void;
}

export function useRegionDownload(regionCode: RegionCode): RegionDownloadState {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { data: downloads } = useListDownloadsQuery();
  const [download] = useDownloadRegionMutation();
  const [cancel] = useCancelDownloadMutation();
  const [remove] = useRemoveRegionMutation();
  const running = downloads?.find((item) => item.regionCode === regionCode);

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('coverage.removal.title', { region: getRegionName(regionCode) }),
      message: t('coverage.removal.message'),
      confirmLabel: t('coverage.removal.confirm'),
      icon: 'trash',
      isDestructive: true,
    });
    if (isConfirmed) await remove(regionCode).unwrap();
  }

  return {
    progress: running
      ? running.downloadedCount / Math.max(1, running.hotspotCount)
      : null,
    startDownload: () =>
      void download(regionCode).unwrap().catch(showErrorToast),
    cancelDownload: () =>
      void cancel(regionCode).unwrap().catch(showErrorToast),
    removeRegion: () => void confirmRemoval().catch(showErrorToast),
  };
}
