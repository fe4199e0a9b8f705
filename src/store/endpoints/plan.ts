import type { Hotspot, LatLon, RouteScore } from '@scoring';

import type { MapBounds } from '@/platform/map';
import {
  getDeviceLocation,
  type DeviceLocation,
} from '@/services/planning/getDeviceLocation';
import {
  addRecentPlace,
  clearRecentPlaces,
  listRecentPlaces,
} from '@/services/planning/recentPlaces';
import {
  downloadRegionsAlongPolylines,
  scorePolylines,
} from '@/services/planning/scorePolylines';
import type { Plan, SavedPlan } from '@/services/planning/Plan';
import type { Place } from '@/services/planning/RoutingService';

import { appApi, defineMutation, defineQuery } from '../appApi';

const VISIBLE_HOTSPOT_COUNT = 20;

export const {
  useGetDeviceLocationQuery,
  useAllowLocationMutation,
  useSearchPlacesQuery,
  useListRecentPlacesQuery,
  useAddRecentPlaceMutation,
  useClearRecentPlacesMutation,
  useScoreRoutesQuery,
  useDownloadRouteRegionsMutation,
  useListVisibleHotspotsQuery,
  useListSavedPlansQuery,
  useSavePlanMutation,
  useDeletePlanMutation,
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
    allowLocation: build.mutation<void, void>(
      defineMutation(async ({ permissions }) => {
        await permissions.requestPermission('foreground');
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
    addRecentPlace: build.mutation<void, Place>(defineMutation(addRecentPlace)),
    clearRecentPlaces: build.mutation<void, void>(
      defineMutation(clearRecentPlaces),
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
      // The change feed invalidates a tick later, when the download would already look failed.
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
    savePlan: build.mutation<SavedPlan, Plan>(
      defineMutation(({ plans }, draft) => plans.savePlan(draft)),
    ),
    deletePlan: build.mutation<void, string>(
      defineMutation(({ plans }, id) => plans.deletePlan(id)),
    ),
  }),
});
