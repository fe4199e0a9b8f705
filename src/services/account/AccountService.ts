import { normalizeEmail, normalizeResetCode } from '@rules/account';

import type {
  BackgroundSyncScheduler,
  FileSharingService,
} from '@/platform/device';
import type { ApiClient } from '@/services/api/ApiClient';
import { ApiError } from '@/services/api/ApiError';
import type { ApiSchemas } from '@/services/api/apiTypes';
import type { TokenManager } from '@/services/api/TokenManager';
import type { ChangeFeed } from '@/services/ChangeFeed';
import type { Database } from '@/services/database/Database';
import type { PreferenceService } from '@/services/preferences/PreferenceService';
import type { QuoteService } from '@/services/quotes/QuoteService';
import type { Recorder } from '@/services/recording/Recorder';
import type { SessionService } from '@/services/session/SessionService';
import type {
  UserValueKey,
  UserValueStore,
} from '@/services/session/UserValueStore';
import type { SyncResult, SyncService } from '@/services/sync/SyncService';

import type { AccountRecovery } from './AccountRecovery';
import {
  countUnsyncedRecords,
  type UnsyncedRecordCounts,
} from './countUnsyncedRecords';

const ONBOARDING_KEY: UserValueKey<boolean> = {
  name: 'hasFinishedOnboarding',
  defaultValue: false,
};

export interface EmailCredentials {
  email: string;
  password: string;
}

/** `UnsyncedChanges` holds the local state that the server does not have and that `signOut` deletes. */
export interface UnsyncedChanges extends UnsyncedRecordCounts {
  /**
   * `syncStatus` is the outcome of the sync that preceded the counts. Unless it is `complete`, the
   * server can also lack records that are marked as synced.
   */
  syncStatus: 'complete' | 'failed' | 'expired';
  hasPreferenceEdits: boolean;
  hasConsentWithdrawal: boolean;
  isRecording: boolean;
}

interface Dependencies {
  accountRecovery: AccountRecovery;
  api: ApiClient;
  backgroundSync: BackgroundSyncScheduler;
  changes: ChangeFeed;
  database: Database;
  fileSharing: FileSharingService;
  preferences: PreferenceService;
  quotes: QuoteService;
  recorder: Recorder;
  session: SessionService;
  sync: SyncService;
  tokens: TokenManager;
  userValues: UserValueStore;
}

/**
 * `AccountService` implements sign-in, sign-out and account deletion, and starts and stops the
 * user's background services.
 */
export class AccountService {
  /** `deletionCleanup` is the running `clearDeletedAccount` call. */
  private deletionCleanup: Promise<void> | null = null;

  constructor(private readonly dependencies: Dependencies) {
    dependencies.tokens.accountDeletions.subscribe((userId) => {
      // A failed cleanup retains the tokens, so the next sync publishes `userId` again.
      this.clearDeletedAccount(userId).catch(() => undefined);
    });
  }

  async signUp({ email, password }: EmailCredentials): Promise<void> {
    const tokens = await this.dependencies.api.postPublic('/auth/signup', {
      email,
      password,
    });
    await this.startSession(email, tokens, { isNewAccount: true });
  }

  async signIn({ email, password }: EmailCredentials): Promise<void> {
    const tokens = await this.dependencies.api.postPublic('/auth/signin', {
      email,
      password,
    });
    await this.startSession(email, tokens);
  }

  async requestPasswordReset(email: string): Promise<void> {
    await this.dependencies.api.postPublic('/auth/password-reset', { email });
  }

  async resetPassword({
    email,
    password,
    code,
  }: EmailCredentials & { code: string }): Promise<void> {
    const tokens = await this.dependencies.api.postPublic(
      '/auth/password-reset/confirm',
      {
        email,
        password,
        code: normalizeResetCode(code),
      },
    );
    await this.startSession(email, tokens);
  }

  hasFinishedOnboarding(): Promise<boolean> {
    return this.dependencies.userValues.getValue(ONBOARDING_KEY);
  }

  async finishOnboarding(): Promise<void> {
    await this.dependencies.userValues.setValue(ONBOARDING_KEY, true);
    this.dependencies.changes.publish('session');
  }

  /**
   * Starts the background services at launch and after sign-in, without blocking rendering.
   * `deleteSharedFiles` removes the cached exports, which would otherwise retain deleted trips.
   */
  async startBackgroundWork(): Promise<void> {
    const { backgroundSync, fileSharing, recorder, session, sync } =
      this.dependencies;
    if ((await session.getUserId()) === null) return;
    sync.start();
    await Promise.all([
      recorder.start(),
      backgroundSync.register(),
      fileSharing.deleteSharedFiles(),
    ]);
  }

  /**
   * Handles the periodic background task. `recorder.refresh` ends a drive whose deadline has
   * passed.
   */
  async runPeriodicWork(): Promise<SyncResult> {
    const { recorder, sync } = this.dependencies;
    await recorder.refresh();
    const result = await sync.syncNow();
    await this.deletionCleanup;
    return result;
  }

  /**
   * Runs a sync, then returns the remaining `UnsyncedChanges`. Returns null when that sync detects
   * an account deletion.
   */
  async prepareSignOut(): Promise<UnsyncedChanges | null> {
    const { database, preferences, quotes, recorder, session, sync } =
      this.dependencies;
    const { isComplete } = await sync.syncNow();
    await this.deletionCleanup;
    const activeSession = await session.getSession();
    if (!activeSession) return null;
    const syncOutcome = isComplete ? 'complete' : 'failed';
    return {
      ...(await countUnsyncedRecords(database, activeSession.userId)),
      syncStatus: activeSession.isExpired ? 'expired' : syncOutcome,
      hasPreferenceEdits: await preferences.hasPendingEdits(),
      hasConsentWithdrawal: await quotes.hasPendingWithdrawal(),
      isRecording: (await recorder.getStatus()).drive !== null,
    };
  }

  /** Turns `autoDetect` off and ends the open drive. Works while the session is expired. */
  async stopRecording(): Promise<void> {
    const { preferences, recorder } = this.dependencies;
    await preferences.updatePreferences({ autoDetect: false });
    if ((await recorder.getStatus()).drive) await recorder.endDrive();
  }

  async signOut(): Promise<void> {
    const { api, session, tokens } = this.dependencies;
    const userId = await session.getUserId();
    if (userId === null) return;
    const credentials = await tokens.loadCredentials().catch(() => null);
    await this.clearLocalUserData(userId, { isAccountDeleted: false });
    if (!credentials) return;
    // When `/auth/signout` fails, the server session remains until its idle timeout.
    api
      .postPublic('/auth/signout', { refreshToken: credentials.refreshToken })
      .catch(() => undefined);
  }

  /** Rejects with `deletion_unconfirmed` when the outcome is unknown; a later sync then detects a completed deletion. */
  async deleteAccount(password: string): Promise<void> {
    const { api, session, sync, tokens } = this.dependencies;
    const userId = await session.requireUserId();
    try {
      await api.request('delete', '/account', { body: { password } });
    } catch (error) {
      if (!isOutcomeUnknown(error)) throw error;
      const accountExists = await tokens.checkAccountDeletion();
      await this.deletionCleanup;
      if (await session.hasAccountDeletionNotice()) return;
      if (accountExists) throw error;
      sync.requestSync();
      throw new ApiError('deletion_unconfirmed', error.message);
    }
    await this.clearDeletedAccount(userId);
  }

  private async startSession(
    email: string,
    tokenPair: ApiSchemas['TokenPairDto'],
    { isNewAccount = false } = {},
  ): Promise<void> {
    const { accountRecovery, preferences, recorder, session, tokens } =
      this.dependencies;
    await this.deletionCleanup;
    const { userId } = await tokens.storeTokens(tokenPair);
    const previousUserId = await session.getUserId();
    if (previousUserId !== null && previousUserId !== userId)
      await recorder.stop();
    const normalizedEmail = normalizeEmail(email);
    if (!isNewAccount) {
      await session.addLocalUser(userId, normalizedEmail, tokenPair.restoredAt);
      await preferences.initializeForExistingAccount(userId);
    }
    await accountRecovery.requeueAfterRestore(userId, tokenPair.restoredAt);
    await session.startSession(userId, normalizedEmail, tokenPair.restoredAt);
    void this.startBackgroundWork();
  }

  private clearDeletedAccount(userId: string): Promise<void> {
    this.deletionCleanup ??= this.clearLocalUserData(userId, {
      isAccountDeleted: true,
    }).finally(() => {
      this.deletionCleanup = null;
    });
    return this.deletionCleanup;
  }

  private async clearLocalUserData(
    userId: string,
    options: { isAccountDeleted: boolean },
  ): Promise<void> {
    const { backgroundSync, fileSharing, recorder, session, sync, tokens } =
      this.dependencies;
    sync.stop();
    await recorder.stop();
    await session.deleteLocalUser(userId, options);
    await Promise.all([
      tokens.deleteTokens(),
      fileSharing.deleteSharedFiles(),
      backgroundSync.unregister(),
    ]);
  }
}

/** Returns true unless `error` is a 4xx response. */
function isOutcomeUnknown(error: unknown): error is ApiError {
  return (
    error instanceof ApiError && (error.status === null || error.status >= 500)
  );
}
