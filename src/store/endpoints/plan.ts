import type { Hotspot, LatLon, RouteScore } from '@scoring';

import type { MapBounds } from '@/platform/map';
import {
  getDeviceLocation,
  type DeviceLocation,
} from '@/services/planning/getDeviceLocation';
import type { SavedPlan } from '@/services/planning/Plan';
import { listRecentPlaces } from '@/services/planning/recentPlaces';
import type { Place, RouteOption } from '@/services/planning/RoutingService';
import {
  downloadRouteRegions,
  scoreRouteOptions,
} from '@/services/planning/scoreRouteOptions';

import { appApi, defineQuery } from '../appApi';

const VISIBLE_HOTSPOT_COUNT = 20;

export const {
  useGetDeviceLocationQuery,
  useSearchPlacesQuery,
  useListRecentPlacesQuery,
  useScoreRoutesQuery,
  useDownloadRouteRegionsQuery,
  useListVisibleHotspotsQuery,
  useListSavedPlansQuery,
} = appApi.injectEndpoints({
  endpoints: (build) => ({
    getDeviceLocation: build.query<DeviceLocation, void>(
      defineQuery(['permissions'], async (services) => {
        const location = await getDeviceLocation(services);
        if (location.position)
          void services.hotspotCache.prefetchRegionAt(location.position);
        return location;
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
    scoreRoutes: build.query<RouteScore[] | null, RouteOption[]>(
      defineQuery(['hotspots'], ({ hotspotCache }, routes) =>
        scoreRouteOptions(hotspotCache, routes),
      ),
    ),
    downloadRouteRegions: build.query<void, RouteOption[]>(
      defineQuery([], ({ hotspotCache }, routes) =>
        downloadRouteRegions(hotspotCache, routes),
      ),
    ),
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
