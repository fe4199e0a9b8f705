import { getUpdatedAt, listFields, pickFields } from '@rules/fieldEdits';
import { DEFAULT_PREFERENCES, type Preferences } from '@rules/preferences';

import type { ApiClient } from '@/services/api/ApiClient';
import type { ApiSchemas } from '@/services/api/apiTypes';
import type { ChangeFeed } from '@/services/ChangeFeed';
import type {
  UserValueKey,
  UserValueStore,
} from '@/services/session/UserValueStore';
import {
  applyEdit,
  confirmEdits,
  getPendingEditTimes,
  type LocalEdits,
  mergeRemoteEdits,
} from '@/services/sync/localEdits';
import type { ServerClock } from '@/services/sync/ServerClock';
import { ListenerSet } from '@/utils/ListenerSet';

const PREFERENCES_KEY: UserValueKey<LocalEdits<Preferences>> = {
  name: 'preferences',
  defaultValue: {
    values: DEFAULT_PREFERENCES,
    editTimes: {},
    pendingFields: [],
  },
};

/**
 * `PREFERENCES_BEFORE_FIRST_PULL` sets `autoDetect` to false without an edit time, so the first
 * `syncProfile` replaces that value and never uploads it.
 */
const PREFERENCES_BEFORE_FIRST_PULL: LocalEdits<Preferences> = {
  ...PREFERENCES_KEY.defaultValue,
  values: { ...DEFAULT_PREFERENCES, autoDetect: false },
};

interface Dependencies {
  api: ApiClient;
  changes: ChangeFeed;
  serverClock: ServerClock;
  userValues: UserValueStore;
}

function createProfileUpdate(
  local: LocalEdits<Preferences>,
): ApiSchemas['UpdateProfileDto'] {
  const editTimes = getPendingEditTimes(local);
  return {
    ...Object.fromEntries(
      local.pendingFields.map((field) => [field, local.values[field]]),
    ),
    updatedAt: getUpdatedAt(editTimes),
    editTimes,
  };
}

function markAllPending(
  local: LocalEdits<Preferences>,
): LocalEdits<Preferences> {
  return { ...local, pendingFields: listFields(local.editTimes) };
}

export class PreferenceService {
  /** `localChanges` publishes after each `updatePreferences` call. */
  readonly localChanges = new ListenerSet<void>();

  constructor(private readonly dependencies: Dependencies) {}

  async getPreferences(): Promise<Preferences> {
    const { values } =
      await this.dependencies.userValues.getValue(PREFERENCES_KEY);
    // `values` lacks the fields that were added to `Preferences` after it was stored.
    return pickFields(DEFAULT_PREFERENCES, values);
  }

  /** Stores `PREFERENCES_BEFORE_FIRST_PULL` unless `userId` has stored preferences, because the account can have `autoDetect` off. */
  async initializeForExistingAccount(userId: string): Promise<void> {
    await this.dependencies.userValues.updateValue(
      { ...PREFERENCES_KEY, defaultValue: PREFERENCES_BEFORE_FIRST_PULL },
      (local) => local,
      userId,
    );
  }

  async updatePreferences(edit: Partial<Preferences>): Promise<void> {
    const { changes, serverClock, userValues } = this.dependencies;
    const serverTime = await serverClock.getTime();
    await userValues.updateValue(PREFERENCES_KEY, (local) =>
      applyEdit(local, edit, serverTime),
    );
    changes.publish('preferences');
    this.localChanges.publish();
  }

  async hasPendingEdits(): Promise<boolean> {
    const { pendingFields } =
      await this.dependencies.userValues.getValue(PREFERENCES_KEY);
    return pendingFields.length > 0;
  }

  /** Merges every edit of `sourceUserId` into the preferences of `userId`, and marks all edits for upload. */
  async requeueEdits(userId: string, sourceUserId = userId): Promise<void> {
    const { changes, userValues } = this.dependencies;
    const source = markAllPending(
      await userValues.getValue(PREFERENCES_KEY, sourceUserId),
    );
    await userValues.updateValue(
      PREFERENCES_KEY,
      (local) => markAllPending(mergeRemoteEdits(source, local)),
      userId,
    );
    changes.publish('preferences');
  }

  /** Uploads the pending edits, merges the returned profile, and calibrates `serverClock`. */
  async syncProfile(userId: string): Promise<void> {
    const { api, changes, serverClock, userValues } = this.dependencies;
    const uploaded = await userValues.getValue(PREFERENCES_KEY);
    const profile =
      uploaded.pendingFields.length > 0
        ? await api.request('patch', '/profile', {
            body: createProfileUpdate(uploaded),
            userId,
          })
        : await api.request('get', '/profile', { userId });
    await serverClock.calibrate(userId, profile.serverTime);

    const merged = await userValues.updateValue(
      PREFERENCES_KEY,
      (local) =>
        mergeRemoteEdits(confirmEdits(local, getPendingEditTimes(uploaded)), {
          values: pickFields(DEFAULT_PREFERENCES, profile),
          editTimes: profile.editTimes,
        }),
      userId,
    );
    if (JSON.stringify(merged) !== JSON.stringify(uploaded))
      changes.publish('preferences');
  }
}
