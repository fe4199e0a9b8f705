import type {
  DownloadProgress,
  RegionStatus,
} from '@/services/hotspots/Dataset';
import {
  listPassingTrips,
  type PassingTrip,
} from '@/services/trips/listPassingTrips';
import { decodePolyline } from '@rules/polyline';
import type { RegionCode } from '@rules/regions';
import type { CoveragePolygon, Hotspot, LatLon } from '@scoring';

import { appApi, defineQuery } from '../appApi';

export const {
  useListRegionsQuery,
  useListRegionCodesAlongQuery,
  useListDownloadsQuery,
  useFindOutlineQuery,
  useFindStoredHotspotQuery,
  useListPassingTripsQuery,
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
    findOutline: build.query<CoveragePolygon | null, RegionCode>(
      defineQuery(['hotspots'], ({ hotspotCache }, regionCode) =>
        hotspotCache.findOutline(regionCode),
      ),
    ),
    findStoredHotspot: build.query<Hotspot | null, Hotspot>(
      defineQuery(['hotspots'], ({ hotspotCache }, copy) =>
        hotspotCache.findStoredHotspot(copy),
      ),
    ),
    listPassingTrips: build.query<PassingTrip[], LatLon>({
      ...defineQuery<PassingTrip[], LatLon>(['trips'], listPassingTrips),
      // `keepUnusedDataFor` is 0 because the 30-day period depends on the current time.
      keepUnusedDataFor: 0,
    }),
    listDownloads: build.query<DownloadProgress[], void>(
      defineQuery(['hotspotDownloads'], async ({ hotspotCache }) =>
        hotspotCache.listDownloads(),
      ),
    ),
  }),
});
