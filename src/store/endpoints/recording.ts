import { decodePolyline } from '@rules/polyline';
import type { LatLon } from '@scoring';

import type { PermissionKind, PermissionStatus } from '@/platform/recording';
import { buildPlanGuide, type PlanGuide } from '@/services/recording/planGuide';
import type { RecorderStatus } from '@/services/recording/recorderStatus';
import type { RouteOption } from '@/services/planning/RoutingService';

import { appApi, defineMutation, defineQuery } from '../appApi';

export const {
  useGetRecorderStatusQuery,
  useGetDriveTrailQuery,
  useGetPlanGuideQuery,
  useGetPermissionsQuery,
  useRequestPermissionMutation,
  useStartDriveMutation,
  useEndDriveMutation,
  useDismissNoticeMutation,
} = appApi.injectEndpoints({
  endpoints: (build) => ({
    getRecorderStatus: build.query<RecorderStatus, void>(
      defineQuery(['recording'], ({ recorder }) => recorder.getStatus()),
    ),
    getDriveTrail: build.query<LatLon[], void>({
      ...defineQuery(['recording'], ({ recorder }) => recorder.getTrail()),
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
    requestPermission: build.mutation<PermissionStatus, PermissionKind>(
      defineMutation(({ permissions }, kind) =>
        permissions.requestPermission(kind),
      ),
    ),
    startDrive: build.mutation<boolean, RouteOption | null>(
      defineMutation(({ recorder }, plan) => recorder.startManualDrive(plan)),
    ),
    endDrive: build.mutation<string | null, void>(
      defineMutation(({ recorder }) => recorder.endDrive()),
    ),
    dismissNotice: build.mutation<void, void>(
      defineMutation(({ recorder }) => recorder.dismissNotice()),
    ),
  }),
});
