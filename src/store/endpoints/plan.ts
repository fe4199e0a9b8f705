import type { Hotspot, LatLon, RouteScore } from '@scoring';

import type { MapBounds } from '@/platform/map';
import {
  getDeviceLocation,
  type DeviceLocation,
} from '@/services/planning/getDeviceLocation';
import { listRecentPlaces } from '@/services/planning/recentPlaces';
import {
  downloadRegionsAlongPolylines,
  scorePolylines,
} from '@/services/planning/scorePolylines';
import type { SavedPlan } from '@/services/planning/Plan';
import type { Place } from '@/services/planning/RoutingService';

import { appApi, defineMutation, defineQuery } from '../appApi';

const VISIBLE_HOTSPOT_COUNT = 20;

export const {
  useGetDeviceLocationQuery,
  useSearchPlacesQuery,
  useListRecentPlacesQuery,
  useScoreRoutesQuery,
  useDownloadRouteRegionsMutation,
  useListVisibleHotspotsQuery,
  useListSavedPlansQuery,
} = appApi.injectEndpoints({
  endpoints: (build) => ({
    getDeviceLocation: build.query<DeviceLocation, void>(
      defineQuery(['permissions'], async (services) => {
        const phoneLocation = await getDeviceLocation(services);
        if (phoneLocation.position)
          void services.hotspotCache.prefetchRegionAt(phoneLocation.position);
        return phoneLocation;
      }),
    ),
    searchPlaces: build.query<Place[], { text: string; near: LatLon | null }>(
      defineQuery([], ({ routing }, { text, near }) =>
        routing.searchPlaces(text, near),
      ),
    ),
    listRecentPlaces: build.query<Place[], void>(
      defineQuery(['recentPlaces'], listRecentPlaces),
    ),
    scoreRoutes: build.query<RouteScore[] | null, string[]>(
      defineQuery(['hotspots'], ({ hotspotCache }, polylines) =>
        scorePolylines(hotspotCache, polylines),
      ),
    ),
    downloadRouteRegions: build.mutation<void, string[]>({
      ...defineMutation(({ hotspotCache }, polylines: string[]) =>
        downloadRegionsAlongPolylines(hotspotCache, polylines),
      ),
      // `ChangeFeed` invalidates one tick after the download ends, which would report a failure for one render.
      invalidatesTags: ['hotspots'],
    }),
    listVisibleHotspots: build.query<Hotspot[], MapBounds>(
      defineQuery(['hotspots'], ({ hotspotCache }, bounds) =>
        hotspotCache.listHeaviestHotspots(bounds, VISIBLE_HOTSPOT_COUNT),
      ),
    ),
    listSavedPlans: build.query<SavedPlan[], void>(
      defineQuery(['plans'], ({ plans }) => plans.listPlans()),
    ),
  }),
});
