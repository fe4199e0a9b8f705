import { useFormatter } from '@/hooks/common/useFormatter';
import type { Trip } from '@/services/trips/Trip';

/**
 * Returns the formatted `distanceM` and `durationS`, or an empty array for a trip that failed
 * before the car moved.
 */
export function useTripMeasures({ distanceM, durationS }: Trip): string[] {
  const { formatDistance, formatDuration } = useFormatter();
  return distanceM === 0
    ? []
    : [formatDistance(distanceM), formatDuration(durationS)];
}
