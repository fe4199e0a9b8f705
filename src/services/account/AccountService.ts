import { normalizeEmail, normalizeResetCode } from '@rules/account';

import type {
  AuthTokens,
  BackgroundSyncScheduler,
  FileSharingService,
} from '@/platform/device';
import type { ApiClient } from '@/services/api/ApiClient';
import type { TokenManager } from '@/services/api/TokenManager';
import type { ChangeFeed } from '@/services/ChangeFeed';
import type { QuoteService } from '@/services/quotes/QuoteService';
import type { Recorder } from '@/services/recording/Recorder';
import type { SessionService } from '@/services/session/SessionService';
import type {
  UserValueKey,
  UserValueStore,
} from '@/services/session/UserValueStore';
import type { SyncResult, SyncService } from '@/services/sync/SyncService';
import type { TripRepository } from '@/services/trips/TripRepository';

const ONBOARDING_KEY: UserValueKey<boolean> = {
  name: 'hasFinishedOnboarding',
  defaultValue: false,
};

export interface EmailCredentials {
  email: string;
  password: string;
}

/** Local state that the server does not have and that `signOut` deletes. */
export interface UnsyncedChanges {
  tripCount: number;
  hasOtherChanges: boolean;
  hasConsentWithdrawal: boolean;
  isRecording: boolean;
}

interface Dependencies {
  api: ApiClient;
  backgroundSync: BackgroundSyncScheduler;
  changes: ChangeFeed;
  fileSharing: FileSharingService;
  quotes: QuoteService;
  recorder: Recorder;
  session: SessionService;
  sync: SyncService;
  tokens: TokenManager;
  trips: TripRepository;
  userValues: UserValueStore;
}

/** Implements sign-in, sign-out and account deletion, and starts and stops the user's background services. */
export class AccountService {
  constructor(private readonly dependencies: Dependencies) {}

  async signUp({ email, password }: EmailCredentials): Promise<void> {
    const tokens = await this.dependencies.api.postPublic('/auth/signup', {
      email,
      password,
    });
    await this.startSession(email, tokens);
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

  /** Called at launch and after sign-in. Rendering does not await it. */
  async startBackgroundWork(): Promise<void> {
    const { backgroundSync, recorder, session, sync } = this.dependencies;
    if ((await session.getUserId()) === null) return;
    sync.start();
    await Promise.all([recorder.start(), backgroundSync.register()]);
  }

  /** The handler of the periodic background task. `recorder.refresh` ends a drive whose deadline has passed. */
  async runPeriodicWork(): Promise<SyncResult> {
    const { recorder, sync } = this.dependencies;
    await recorder.refresh();
    return sync.syncNow();
  }

  /** Runs a sync, then returns the changes that remain unsynced. */
  async prepareSignOut(): Promise<UnsyncedChanges> {
    const { quotes, recorder, sync, trips } = this.dependencies;
    const { isComplete } = await sync.syncNow();
    return {
      tripCount: await trips.countUnsyncedTrips(),
      hasOtherChanges: !isComplete,
      hasConsentWithdrawal: await quotes.hasPendingWithdrawal(),
      isRecording: (await recorder.getStatus()).drive !== null,
    };
  }

  async signOut(): Promise<void> {
    const { api, tokens } = this.dependencies;
    const credentials = await tokens.loadCredentials().catch(() => null);
    await this.clearLocalUserData();
    if (!credentials) return;
    // When this request fails, the server session remains until its idle timeout.
    api
      .postPublic('/auth/signout', { refreshToken: credentials.refreshToken })
      .catch(() => undefined);
  }

  async deleteAccount(password: string): Promise<void> {
    await this.dependencies.api.request('delete', '/account', {
      body: { password },
    });
    await this.clearLocalUserData();
  }

  private async startSession(
    email: string,
    issuedTokens: AuthTokens,
  ): Promise<void> {
    const { recorder, session, tokens } = this.dependencies;
    const { userId } = await tokens.storeTokens(issuedTokens);
    const previousUserId = await session.getUserId();
    if (previousUserId !== null && previousUserId !== userId)
      await recorder.stop();
    await session.startSession(userId, normalizeEmail(email));
    void this.startBackgroundWork();
  }

  private async clearLocalUserData(): Promise<void> {
    const { backgroundSync, fileSharing, recorder, session, sync, tokens } =
      this.dependencies;
    sync.stop();
    await recorder.stop();
    await session.eraseActiveUser();
    await Promise.all([
      tokens.deleteTokens(),
      fileSharing.deleteSharedFiles(),
      backgroundSync.unregister(),
    ]);
  }
}
