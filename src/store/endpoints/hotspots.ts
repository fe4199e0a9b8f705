import type {
  DownloadProgress,
  RegionStatus,
} from '@/services/hotspots/Dataset';
import { decodePolyline } from '@rules/polyline';

import { appApi, defineQuery } from '../appApi';

export const {
  useListRegionsQuery,
  useListRegionCodesAlongQuery,
  useListDownloadsQuery,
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
  }),
});
