import type { Preferences } from '@rules/preferences';

import { appApi, defineQuery } from '../appApi';

export const { useGetPreferencesQuery } = appApi.injectEndpoints({
  endpoints: (build) => ({
    getPreferences: build.query<Preferences, void>(
      defineQuery(['preferences', 'session'], ({ preferences }) =>
        preferences.getPreferences(),
      ),
    ),
  }),
});
