import type { AppServices } from '@/services/createServices';
import type { SyncStatus } from '@/services/sync/SyncService';
import type { Trip, TripDetail } from '@/services/trips/Trip';
import type { TripCursor } from '@/services/trips/TripRepository';

import { appApi, defineQuery } from '../appApi';

const PAGE_SIZE = 50;

export const {
  useGetSyncStatusQuery,
  useGetTripQuery,
  useListTripsInfiniteQuery,
} = appApi.injectEndpoints({
  endpoints: (build) => ({
    listTrips: build.infiniteQuery<Trip[], void, TripCursor | null>({
      ...defineQuery<Trip[], { pageParam: TripCursor | null }>(
        ['trips'],
        ({ trips }, { pageParam }) =>
          trips.listTrips({ limit: PAGE_SIZE, before: pageParam ?? undefined }),
      ),
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam(page) {
          if (page.length < PAGE_SIZE) return undefined;
          const { id, startedAt } = page[page.length - 1];
          return { id, startedAt };
        },
      },
      // RTK Query ignores an invalidation while a page is loading, so `onQueryStarted` repeats the
      // invalidation afterwards.
      async onQueryStarted(_argument, { dispatch, extra, queryFulfilled }) {
        let isStale = false;
        const unsubscribe = (extra as AppServices).changes.subscribe(
          (topic) => {
            isStale ||= topic === 'trips';
          },
        );
        await Promise.allSettled([queryFulfilled]);
        unsubscribe();
        if (isStale) dispatch(appApi.util.invalidateTags(['trips']));
      },
    }),
    getTrip: build.query<TripDetail | null, string>({
      ...defineQuery(['trips'], ({ trips }, id: string) => trips.getTrip(id)),
      keepUnusedDataFor: 0,
    }),
    getSyncStatus: build.query<SyncStatus, void>(
      defineQuery(['sync'], ({ sync }) => sync.getStatus()),
    ),
  }),
});
