import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/hooks/common/toast';
import { useConfirmation } from '@/hooks/common/useConfirmation';
import { useServices } from '@/hooks/common/useServices';
import { useListDownloadsQuery } from '@/store/endpoints/hotspots';
import type { RegionCode } from '@rules/regions';

interface RegionDownloadState {
  /** `progress` is a fraction from 0 to 1; null when the region is not downloading. */
  progress: number | null;
  startDownload: () => void;
  cancelDownload: () => void;
  removeRegion: () => void;
}

export function useRegionDownload(
  regionCode: RegionCode,
  areaName: string,
): RegionDownloadState {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { data: downloads } = useListDownloadsQuery();
  const { hotspotCache } = useServices();
  const running = downloads?.find((item) => item.regionCode === regionCode);

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('coverage.removal.title', { region: areaName }),
      message: t('coverage.removal.message'),
      confirmLabel: t('coverage.removal.confirm'),
      icon: 'trash',
      isDestructive: true,
    });
    if (isConfirmed) await hotspotCache.removeRegion(regionCode);
  }

  return {
    progress: running
      ? running.downloadedCount / Math.max(1, running.hotspotCount)
      : null,
    startDownload: () =>
      void hotspotCache.downloadRegion(regionCode).catch(showErrorToast),
    cancelDownload: () =>
      void hotspotCache.cancelDownload(regionCode).catch(showErrorToast),
    removeRegion: () => void confirmRemoval().catch(showErrorToast),
  };
}
