import { ListenerSet } from '@/utils/ListenerSet';

export const CHANGE_TOPICS = [
  'session',
  'preferences',
  'permissions',
  'recording',
  'hotspots',
  'hotspotDownloads',
  'trips',
  'plans',
  'recentPlaces',
  'quotes',
  'sync',
  'voiceSettings',
] as const;

export type ChangeTopic = (typeof CHANGE_TOPICS)[number];

/** Services publish a `ChangeTopic` after a write; the store refetches the queries tagged with it. */
export class ChangeFeed extends ListenerSet<ChangeTopic> {}
