import type {
  DownloadProgress,
  RegionStatus,
} from '@/services/hotspots/Dataset';
import { decodePolyline } from '@rules/polyline';
import type { RegionCode } from '@rules/regions';

import { appApi, defineMutation, defineQuery } from '../appApi';

export const {
  useListRegionsQuery,
  useListRegionCodesAlongQuery,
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
    listRegionCodesAlong: build.query<string[], string>(
      defineQuery(['hotspots'], async ({ hotspotCache }, polyline) => {
        const result = await hotspotCache.loadRegionsAlong(
          decodePolyline(polyline),
        );
        return result.status === 'ready'
          ? result.regions.map(({ regionCode }) => regionCode)
          : result.regionCodes;
      }),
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
