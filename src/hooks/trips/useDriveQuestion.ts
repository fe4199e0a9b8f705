import type { TripSuspicion } from '@rules/tripSuspicion';

import { showErrorToast } from '@/hooks/common/toast';
import { useServices } from '@/hooks/common/useServices';
import type { Trip } from '@/services/trips/Trip';

export interface DriveQuestion {
  reason: TripSuspicion | 'offRoad';
  answer: (wasDrive: boolean) => void;
}

/**
 * Returns the question "Was this a drive?" for a detected `trip` that needs confirmation, until the
 * question is answered on any device.
 */
export function useDriveQuestion(trip: Trip): DriveQuestion | null {
  const { trips } = useServices();
  const reason =
    trip.suspicion ??
    (trip.verificationStatus === 'offRoad' ? 'offRoad' : null);
  const canAsk =
    trip.source === 'auto' &&
    !trip.isReviewed &&
    trip.status !== 'excluded' &&
    trip.status !== 'failed';
  if (!reason || !canAsk) return null;
  return {
    reason,
    answer: (wasDrive) =>
      void trips
        .editTrip(trip.id, { isExcluded: !wasDrive, isReviewed: true })
        .catch(showErrorToast),
  };
}
