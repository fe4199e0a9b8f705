import { getRegionName } from '@rules/regions';

import { useListDownloadsQuery } from '@/store/endpoints/hotspots';

/** Reports the first active hotspot download; `regionName` is null while there is none. */
export function useDownloadProgress(): {
  regionName: string | null;
  progress: number;
} {
  const download = useListDownloadsQuery().data?.at(0);
  if (!download) return { regionName: null, progress: 0 };
  return {
    regionName: getRegionName(download.regionCode),
    progress: download.downloadedCount / Math.max(1, download.hotspotCount),
  };
}
