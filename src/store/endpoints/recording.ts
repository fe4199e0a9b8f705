import type { PermissionStatus } from '@/platform/recording';
import type { RecorderStatus } from '@/services/recording/recorderStatus';

import { appApi, defineQuery } from '../appApi';

export const { useGetRecorderStatusQuery, useGetPermissionsQuery } =
  appApi.injectEndpoints({
    endpoints: (build) => ({
      getRecorderStatus: build.query<RecorderStatus, void>(
        defineQuery(['recording', 'preferences'], ({ recorder }) =>
          recorder.getStatus(),
        ),
      ),
      getPermissions: build.query<PermissionStatus, void>(
        defineQuery(['permissions'], ({ permissions }) =>
          permissions.getStatus(),
        ),
      ),
    }),
  });
