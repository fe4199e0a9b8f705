import type { InactiveUser } from '@/services/account/AccountRecovery';

import { appApi, defineQuery } from '../appApi';

export const { useListInactiveUsersQuery } = appApi.injectEndpoints({
  endpoints: (build) => ({
    listInactiveUsers: build.query<InactiveUser[], void>(
      defineQuery(['session'], ({ accountRecovery }) =>
        accountRecovery.listInactiveUsers(),
      ),
    ),
  }),
});
