import type {
  DownloadProgress,
  RegionStatus,
} from '@/services/hotspots/Dataset';
import type { RegionCode } from '@rules/regions';

import { appApi, defineMutation, defineQuery } from '../appApi';

export const {
  useListRegionsQuery,
  useListDownloadsQuery,
  useRefreshRegionListMutation,
  useDownloadRegionMutation,
  useCancelDownloadMutation,
  useRemoveRegionMutation,
} = appApi.injectEndpoints({
  endpoints: (build) => ({
    listRegions: build.query<RegionStatus[] | null, void>(
      defineQuery(['hotspots'], ({ hotspotCache }) =>
        hotspotCache.listRegions(),
      ),
    ),
    listDownloads: build.query<DownloadProgress[], void>(
      defineQuery(['hotspotDownloads'], async ({ hotspotCache }) =>
        hotspotCache.listDownloads(),
      ),
    ),
    refreshRegionList: build.mutation<void, void>(
      defineMutation(({ hotspotCache }) => hotspotCache.refreshRegionList()),
    ),
    downloadRegion: build.mutation<void, RegionCode>(
      defineMutation(({ hotspotCache }, regionCode) =>
        hotspotCache.downloadRegion(regionCode),
      ),
    ),
    cancelDownload: build.mutation<void, RegionCode>(
      defineMutation(({ hotspotCache }, regionCode) =>
        hotspotCache.cancelDownload(regionCode),
      ),
    ),
    removeRegion: build.mutation<void, RegionCode>(
      defineMutation(({ hotspotCache }, regionCode) =>
        hotspotCache.removeRegion(regionCode),
      ),
    ),
  }),
});
