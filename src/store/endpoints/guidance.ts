import type { LatLon } from '@scoring';

import type { VoiceSettings } from '@/services/guidance/GuidanceSettings';
import { rankRoutes } from '@/services/planning/rankRoutes';
import type { RouteOption } from '@/services/planning/RoutingService';
import { scoreRouteOptions } from '@/services/planning/scoreRouteOptions';

import { appApi, defineQuery } from '../appApi';

export const {
  useGetVoiceSettingsQuery,
  useGetRecentTrackQuery,
  useGetGuidedRouteScoreQuery,
} = appApi.injectEndpoints({
  endpoints: (build) => ({
    getVoiceSettings: build.query<VoiceSettings, void>(
      defineQuery(['voiceSettings'], ({ guidanceSettings }) =>
        guidanceSettings.getSettings(),
      ),
    ),
    getRecentTrack: build.query<LatLon[], void>({
      ...defineQuery(['recording'], ({ recorder }) =>
        recorder.getRecentTrack(),
      ),
      keepUnusedDataFor: 0,
    }),
    getGuidedRouteScore: build.query<number | null, RouteOption>({
      ...defineQuery(
        ['hotspots'],
        async ({ hotspotCache }, route) =>
          rankRoutes([route], await scoreRouteOptions(hotspotCache, [route]))[0]
            .scoreValue,
      ),
      serializeQueryArgs: ({ queryArgs }) => queryArgs.polyline,
      keepUnusedDataFor: 0,
    }),
  }),
});
