import type { Preferences } from '@/services/preferences/Preferences';

import { appApi, defineMutation, defineQuery } from '../appApi';

export const { useGetPreferencesQuery, useUpdatePreferencesMutation } =
  appApi.injectEndpoints({
    endpoints: (build) => ({
      getPreferences: build.query<Preferences, void>(
        defineQuery(['preferences', 'session'], ({ preferences }) =>
          preferences.getPreferences(),
        ),
      ),
      updatePreferences: build.mutation<void, Partial<Preferences>>(
        defineMutation(async ({ preferences, sync }, changes) => {
          await preferences.updatePreferences(changes);
          sync.requestSync();
        }),
      ),
    }),
  });
