import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';

import type { LiveDrive } from '@/services/recording/recorderStatus';
import type { Trip } from '@/services/trips/Trip';
import { useGetRecorderStatusQuery } from '@/store/endpoints/recording';
import {
  useGetSyncStatusQuery,
  useListTripsInfiniteQuery,
  useSyncNowMutation,
} from '@/store/endpoints/trips';

import { useDeleteTrip } from './useDeleteTrip';

interface TripListState {
  status: 'loading' | 'failed' | 'ready';
  trips: Trip[];
  drive: LiveDrive | null;
  syncProblem: 'offline' | 'failed' | null;
  isRefreshing: boolean;
  refreshTrips: () => void;
  loadNextPage: () => void;
  openTrip: (trip: Trip) => void;
  deleteTrip: (trip: Trip) => Promise<boolean>;
}

export function useTripList(): TripListState {
  const navigation = useNavigation();
  const { data, isError, isFetching, hasNextPage, fetchNextPage, refetch } =
    useListTripsInfiniteQuery();
  const { data: syncStatus } = useGetSyncStatusQuery();
  const { data: recorderStatus } = useGetRecorderStatusQuery();
  const [syncNow, { isLoading: isRefreshing }] = useSyncNowMutation();
  const deleteTrip = useDeleteTrip();

  const trips = useMemo(() => data?.pages.flat() ?? [], [data]);

  // The list reports its end only once, and a page request during a refetch is dropped.
  const [requiredCount, setRequiredCount] = useState(0);
  const shouldFetchNextPage =
    trips.length < requiredCount && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (shouldFetchNextPage) void fetchNextPage();
  }, [fetchNextPage, shouldFetchNextPage]);

  const openTrip = useCallback(
    (trip: Trip) => navigation.navigate('Trip', { tripId: trip.id }),
    [navigation],
  );

  function getStatus(): TripListState['status'] {
    if (!data) return isError ? 'failed' : 'loading';
    const mayReceiveHistory =
      trips.length === 0 && syncStatus?.isFirstSyncRunning;
    return mayReceiveHistory ? 'loading' : 'ready';
  }

  function getSyncProblem(): TripListState['syncProblem'] {
    if (syncStatus?.isOnline === false) return 'offline';
    return syncStatus?.errorCode ? 'failed' : null;
  }

  return {
    status: getStatus(),
    trips,
    drive: recorderStatus?.drive ?? null,
    syncProblem: getSyncProblem(),
    isRefreshing,
    refreshTrips: () => {
      void refetch();
      void syncNow();
    },
    loadNextPage: () => setRequiredCount(trips.length + 1),
    openTrip,
    deleteTrip,
  };
}
