import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useServices } from '@/hooks/common/useServices';
import type { ScoredTrip } from '@/services/insights/Insights';

interface TripSelection {
  selectedIndex: number;
  selectTrip: (index: number) => void;
  openSelectedTrip: () => void;
}

/** `selectedIndex` defaults to the last element of `trips` when `tripId` is unset or no longer listed. */
export function useTripSelection(trips: ScoredTrip[]): TripSelection {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const [tripId, setTripId] = useState<string | null>(null);
  const foundIndex = trips.findIndex(({ id }) => id === tripId);
  const selectedIndex = foundIndex >= 0 ? foundIndex : trips.length - 1;

  return {
    selectedIndex,
    selectTrip: (index) => {
      haptics.playSelection();
      setTripId(trips[index].id);
    },
    openSelectedTrip: () =>
      navigation.navigate('Trip', { tripId: trips[selectedIndex].id }),
  };
}
