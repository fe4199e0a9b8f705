import { i18n } from '@/i18n';
import type { LocalNotification } from '@/platform/recording';
import type { Trip } from '@/services/trips/Trip';

import type { RecorderAlert } from './processEvent';

export type TripOutcome = Pick<Trip, 'id' | 'status' | 'score' | 'band'>;

export function createAlertNotification(
  alert: RecorderAlert,
): LocalNotification {
  return {
    ...i18n.t(`recording.notifications.${alert}`, { returnObjects: true }),
    tripId: null,
  };
}

export function createTripNotification({
  id,
  status,
  score,
  band,
}: TripOutcome): LocalNotification {
  if (score === null || band === null) {
    const key = status === 'processing' ? 'processing' : 'unscored';
    return {
      ...i18n.t(`recording.notifications.${key}`, { returnObjects: true }),
      tripId: id,
    };
  }
  return {
    title: i18n.t('recording.notifications.scored.title', {
      score,
      band: i18n.t(`risk.band.${band}`),
    }),
    body: i18n.t('recording.notifications.scored.body'),
    tripId: id,
  };
}
