import type { AppServices } from '@/services/createServices';
import type { SyncResult, SyncStatus } from '@/services/sync/SyncService';
import type { Trip, TripDetail } from '@/services/trips/Trip';
import type { TripCursor } from '@/services/trips/TripRepository';

import { appApi, defineMutation, defineQuery } from '../appApi';

const PAGE_SIZE = 50;

export const {
  useDeleteTripMutation,
  useGetSyncStatusQuery,
  useGetTripQuery,
  useListTripsInfiniteQuery,
  useRenameTripMutation,
  useSetTripExcludedMutation,
  useSyncNowMutation,
} = appApi.injectEndpoints({
  endpoints: (build) => ({
    listTrips: build.infiniteQuery<Trip[], void, TripCursor | null>({
      ...defineMutation<Trip[], { pageParam: TripCursor | null }>(
        ({ trips }, { pageParam }) =>
          trips.listTrips({ limit: PAGE_SIZE, before: pageParam ?? undefined }),
      ),
      providesTags: ['trips'],
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam(page) {
          if (page.length < PAGE_SIZE) return undefined;
          const { id, startedAt } = page[page.length - 1];
          return { id, startedAt };
        },
      },
      // RTK Query ignores an invalidation while a page loads, and any page may be affected.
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
    renameTrip: build.mutation<void, { id: string; label: string }>(
      defineMutation(({ trips }, { id, label }) => trips.renameTrip(id, label)),
    ),
    setTripExcluded: build.mutation<void, { id: string; isExcluded: boolean }>(
      defineMutation(({ trips }, { id, isExcluded }) =>
        trips.setTripExcluded(id, isExcluded),
      ),
    ),
    deleteTrip: build.mutation<void, string>(
      defineMutation(({ trips }, id) => trips.deleteTrip(id)),
    ),
    getSyncStatus: build.query<SyncStatus, void>(
      defineQuery(['sync'], ({ sync }) => sync.getStatus()),
    ),
    syncNow: build.mutation<SyncResult, void>(
      defineMutation(({ sync }) => sync.syncNow()),
    ),
  }),
});
