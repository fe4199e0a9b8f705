import type { Unsubscribe } from '@/platform/device';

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
] as const;

export type ChangeTopic = (typeof CHANGE_TOPICS)[number];

/** Services publish a topic after a write; the store refetches the queries that provide it. */
export class ChangeFeed {
  private readonly listeners = new Set<(topic: ChangeTopic) => void>();

  publish(topic: ChangeTopic): void {
    this.listeners.forEach((listener) => listener(topic));
  }

  subscribe(listener: (topic: ChangeTopic) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }
}
