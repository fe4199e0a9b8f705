import type { TripDetail } from '@/services/trips/Trip';
import { useGetTripQuery } from '@/store/endpoints/trips';

interface TripState {
  /** `trip` is undefined until it is loaded; null when the trip no longer exists. */
  trip: TripDetail | null | undefined;
  isError: boolean;
  reloadTrip: () => void;
}

export function useTrip(id: string): TripState {
  const { currentData, isError, refetch } = useGetTripQuery(id);
  return { trip: currentData, isError, reloadTrip: () => void refetch() };
}
