import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '@/hooks/common/toast';
import { useConfirmation } from '@/hooks/common/useConfirmation';
import { formatTripName } from '@/i18n/describeTrip';
import type { Trip } from '@/services/trips/Trip';
import { useDeleteTripMutation } from '@/store/endpoints/trips';

/** Gives a function that asks for confirmation, and resolves to true when the trip was deleted. */
export function useDeleteTrip(): (trip: Trip) => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const [deleteTrip] = useDeleteTripMutation();

  return useCallback(
    async (trip) => {
      const isConfirmed = await requestConfirmation({
        title: t('trips.delete.title'),
        message: t('trips.delete.message', { name: formatTripName(trip) }),
        confirmLabel: t('common.delete'),
        icon: 'trash',
        isDestructive: true,
      });
      if (!isConfirmed) return false;

      const { error } = await deleteTrip(trip.id);
      if (error) showErrorToast(error);
      else showToast(t('trips.delete.done'));
      return !error;
    },
    [deleteTrip, requestConfirmation, t],
  );
}
