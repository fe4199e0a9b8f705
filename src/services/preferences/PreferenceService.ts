import type { Clock } from '@/platform/device';
import type { ApiClient } from '@/services/api/ApiClient';
import type { ChangeFeed } from '@/services/ChangeFeed';
import type { SessionService } from '@/services/session/SessionService';
import type {
  UserValueKey,
  UserValueStore,
} from '@/services/session/UserValueStore';
import { ListenerSet } from '@/utils/ListenerSet';

import { DEFAULT_PREFERENCES, type Preferences } from './Preferences';

interface StoredPreferences {
  synced: Preferences;
  /** Contains only edited fields, so that `DEFAULT_PREFERENCES` never overwrites a server value. */
  pendingEdit: (Partial<Preferences> & { updatedAt: string }) | null;
}

const PREFERENCES_KEY: UserValueKey<StoredPreferences> = {
  name: 'preferences',
  defaultValue: { synced: DEFAULT_PREFERENCES, pendingEdit: null },
};

interface Dependencies {
  api: ApiClient;
  changes: ChangeFeed;
  clock: Clock;
  session: SessionService;
  userValues: UserValueStore;
}

function pickPreferences({
  trackingMode,
  autoDetect,
  units,
  appearance,
}: Preferences): Preferences {
  return { trackingMode, autoDetect, units, appearance };
}

function isSameJson(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

export class PreferenceService {
  /** Publishes after each `updatePreferences` call. */
  readonly localChanges = new ListenerSet<void>();

  constructor(private readonly dependencies: Dependencies) {}

  async getPreferences(): Promise<Preferences> {
    const { synced, pendingEdit } =
      await this.dependencies.userValues.getValue(PREFERENCES_KEY);
    return pickPreferences({
      ...DEFAULT_PREFERENCES,
      ...synced,
      ...pendingEdit,
    });
  }

  async updatePreferences(edit: Partial<Preferences>): Promise<void> {
    const { changes, clock, userValues } = this.dependencies;
    const updatedAt = new Date(clock.getTime()).toISOString();
    await userValues.updateValue(
      PREFERENCES_KEY,
      ({ synced, pendingEdit }) => ({
        synced,
        pendingEdit: { ...pendingEdit, ...edit, updatedAt },
      }),
    );
    changes.publish('preferences');
    this.localChanges.publish();
  }

  /** Sends `pendingEdit`, if set, and stores the returned profile. */
  async syncProfile(): Promise<void> {
    const { api, changes, session, userValues } = this.dependencies;
    const userId = await session.requireUserId();
    const before = await userValues.getValue(PREFERENCES_KEY);
    const profile = before.pendingEdit
      ? await api.request('patch', '/profile', {
          body: before.pendingEdit,
          userId,
        })
      : await api.request('get', '/profile', { userId });

    const after = await userValues.updateValue(
      PREFERENCES_KEY,
      ({ pendingEdit }) => ({
        synced: pickPreferences(profile),
        pendingEdit: isSameJson(pendingEdit, before.pendingEdit)
          ? null
          : pendingEdit,
      }),
      userId,
    );
    if (!isSameJson(before, after)) changes.publish('preferences');
  }
}
