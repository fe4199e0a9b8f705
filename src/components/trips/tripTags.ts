import type { IconName } from '@/components/ui';
import { i18n } from '@/i18n';
import type { Trip } from '@/services/trips/Trip';
import type { Tone } from '@/theme';

interface TripTag {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** Returns the tags for `trip.status` and `trip.syncState`, in that order. */
export function listTripTags(trip: Trip): TripTag[] {
  return [getStatusTag(trip), getSyncTag(trip)].filter((tag) => tag !== null);
}

function getStatusTag({ status, saferAltScore }: Trip): TripTag | null {
  switch (status) {
    case 'scored':
      if (saferAltScore === null) return null;
      return {
        label: i18n.t('trips.tag.saferRoute'),
        tone: 'primary',
        icon: 'git-branch-outline',
      };
    case 'processing':
      return { label: i18n.t('trips.tag.processing'), icon: 'time-outline' };
    case 'failed':
      return {
        label: i18n.t('trips.tag.failed'),
        tone: 'high',
        icon: 'alert-circle-outline',
      };
    default:
      return { label: i18n.t(`trips.tag.${status}`) };
  }
}

function getSyncTag({ syncState, syncError }: Trip): TripTag | null {
  if (syncState === 'synced') return null;
  const icon = 'cloud-offline-outline';
  return syncError
    ? { label: i18n.t('trips.tag.syncFailed'), tone: 'moderate', icon }
    : { label: i18n.t('trips.tag.notSynced'), icon };
}
