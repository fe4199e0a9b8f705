import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';

import { useCommand } from '@/hooks/common/useCommand';
import { useServices } from '@/hooks/common/useServices';
import { useOpenDrive } from '@/hooks/recording/useOpenDrive';
import type { LiveDrive } from '@/services/recording/recorderStatus';
import type { Trip } from '@/services/trips/Trip';
import {
  useGetSyncStatusQuery,
  useListTripsInfiniteQuery,
} from '@/store/endpoints/trips';

import { useDeleteTrip } from './useDeleteTrip';

interface TripListState {
  status: 'loading' | 'failed' | 'ready';
  trips: Trip[];
  drive: LiveDrive | null;
  syncErrorKind: 'offline' | 'storageFull' | 'failed' | null;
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
  const drive = useOpenDrive();
  const { sync } = useServices();
  const { runCommand, isRunning: isRefreshing } = useCommand();
  const deleteTrip = useDeleteTrip();

  const trips = useMemo(() => data?.pages.flat() ?? [], [data]);

  // FlatList fires `onEndReached` once, and RTK Query ignores `fetchNextPage` during a refetch.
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

  function getSyncErrorKind(): TripListState['syncErrorKind'] {
    if (syncStatus?.isOnline === false) return 'offline';
    if (syncStatus?.isStorageFull) return 'storageFull';
    return syncStatus?.errorCode ? 'failed' : null;
  }

  return {
    status: getStatus(),
    trips,
    drive,
    syncErrorKind: getSyncErrorKind(),
    isRefreshing,
    refreshTrips: () => {
      void refetch();
      void runCommand(() => sync.syncNow());
    },
    loadNextPage: () => setRequiredCount(trips.length + 1),
    openTrip,
    deleteTrip,
  };
}
