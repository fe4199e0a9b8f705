import { decodePolyline } from '@rules/polyline';
import type { LatLon } from '@scoring';

import type { PermissionStatus } from '@/platform/recording';
import { buildPlanGuide, type PlanGuide } from '@/services/recording/planGuide';
import type { RecorderStatus } from '@/services/recording/recorderStatus';

import { appApi, defineMutation, defineQuery } from '../appApi';

export const {
  useGetRecorderStatusQuery,
  useGetDriveTrailQuery,
  useGetPlanGuideQuery,
  useGetPermissionsQuery,
  useEndDriveMutation,
} = appApi.injectEndpoints({
  endpoints: (build) => ({
    getRecorderStatus: build.query<RecorderStatus, void>(
      defineQuery(['recording'], ({ recorder }) => recorder.getStatus()),
    ),
    getDriveTrail: build.query<LatLon[], void>({
      ...defineQuery(['recording'], ({ recorder }) =>
        recorder.getRecentTrack(),
      ),
      keepUnusedDataFor: 0,
    }),
    getPlanGuide: build.query<PlanGuide | null, void>({
      ...defineQuery(['hotspots'], async ({ hotspotCache, recorder }) => {
        const plan = await recorder.getPlan();
        if (!plan) return null;
        const loaded = await hotspotCache.loadRegionsAlong(
          decodePolyline(plan.polyline),
        );
        return buildPlanGuide(
          plan,
          loaded.status === 'ready' ? loaded.regions : [],
        );
      }),
      keepUnusedDataFor: 0,
    }),
    getPermissions: build.query<PermissionStatus, void>(
      defineQuery(['permissions'], ({ permissions }) =>
        permissions.getStatus(),
      ),
    ),
    endDrive: build.mutation<string | null, void>(
      defineMutation(({ recorder }) => recorder.endDrive()),
    ),
  }),
});
