import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '@/hooks/common/toast';
import { useConfirmation } from '@/hooks/common/useConfirmation';
import { useServices } from '@/hooks/common/useServices';
import type { Trip } from '@/services/trips/Trip';

import { useTripTitles } from './useTripTitles';

/** Returns a function that requests confirmation and resolves to true when `trip` was deleted. */
export function useDeleteTrip(): (trip: Trip) => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { trips } = useServices();
  const { getTitle } = useTripTitles();

  return useCallback(
    async (trip) => {
      const isConfirmed = await requestConfirmation({
        title: t('trips.delete.title'),
        message: t('trips.delete.message', { name: getTitle(trip) }),
        confirmLabel: t('common.delete'),
        icon: 'trash',
        isDestructive: true,
      });
      if (!isConfirmed) return false;

      try {
        await trips.deleteTrip(trip.id);
      } catch (error) {
        showErrorToast(error);
        return false;
      }
      showToast(t('trips.delete.done'));
      return true;
    },
    [getTitle, requestConfirmation, t, trips],
  );
}
