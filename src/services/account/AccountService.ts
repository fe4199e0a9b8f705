import { normalizeEmail, normalizeResetCode } from '@rules/account';

import type { AuthTokens } from '@/platform/device';
import type { AppServices } from '@/services/createServices';
import type { UserValueKey } from '@/services/session/UserValueStore';
import type { SyncResult } from '@/services/sync/SyncService';

const ONBOARDING_KEY: UserValueKey<boolean> = {
  name: 'hasFinishedOnboarding',
  defaultValue: false,
};

export interface EmailCredentials {
  email: string;
  password: string;
}

/** What exists only on this phone, and would be lost by signing out. */
export interface UnsyncedChanges {
  tripCount: number;
  hasOtherChanges: boolean;
  hasConsentWithdrawal: boolean;
  isRecording: boolean;
}

type Dependencies = Omit<AppServices, 'account'>;

/** Starts and ends a user's use of this phone, along with everything that runs for them. */
export class AccountService {
  constructor(private readonly services: Dependencies) {}

  async signUp({ email, password }: EmailCredentials): Promise<void> {
    const tokens = await this.services.api.postPublic('/auth/signup', {
      email,
      password,
    });
    await this.startSession(email, tokens);
  }

  async signIn({ email, password }: EmailCredentials): Promise<void> {
    const tokens = await this.services.api.postPublic('/auth/signin', {
      email,
      password,
    });
    await this.startSession(email, tokens);
  }

  async requestPasswordReset(email: string): Promise<void> {
    await this.services.api.postPublic('/auth/password-reset', { email });
  }

  async resetPassword({
    email,
    password,
    code,
  }: EmailCredentials & { code: string }): Promise<void> {
    const tokens = await this.services.api.postPublic(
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
    return this.services.userValues.getValue(ONBOARDING_KEY);
  }

  async finishOnboarding(): Promise<void> {
    await this.services.userValues.setValue(ONBOARDING_KEY, true);
    this.services.changes.publish('session');
  }

  /** Runs at launch and after sign-in. No screen waits for it. */
  async startBackgroundWork(): Promise<void> {
    const { backgroundSync, recorder, session, sync } = this.services;
    if ((await session.getUserId()) === null) return;
    sync.start();
    await Promise.all([recorder.start(), backgroundSync.register()]);
  }

  /** The OS's periodic task. It also ends a drive whose deadline passed with no fix or timer. */
  async runPeriodicWork(): Promise<SyncResult> {
    const { recorder, sync } = this.services;
    await recorder.refresh();
    return sync.syncNow();
  }

  /** Tries to sync, then reports what is still only on this phone. */
  async prepareSignOut(): Promise<UnsyncedChanges> {
    const { quotes, recorder, sync, trips } = this.services;
    const { isComplete } = await sync.syncNow();
    return {
      tripCount: await trips.countUnsyncedTrips(),
      hasOtherChanges: !isComplete,
      hasConsentWithdrawal: await quotes.hasPendingWithdrawal(),
      isRecording: (await recorder.getStatus()).drive !== null,
    };
  }

  async signOut(): Promise<void> {
    const { api, tokens } = this.services;
    const credentials = await tokens.loadCredentials().catch(() => null);
    await this.erasePhone();
    if (!credentials) return;
    // Offline, the deleted token stays unused until it expires.
    api
      .postPublic('/auth/signout', { refreshToken: credentials.refreshToken })
      .catch(() => undefined);
  }

  async deleteAccount(password: string): Promise<void> {
    await this.services.api.request('delete', '/account', {
      body: { password },
    });
    await this.erasePhone();
  }

  private async startSession(
    email: string,
    issuedTokens: AuthTokens,
  ): Promise<void> {
    const { recorder, session, tokens } = this.services;
    const { userId } = await tokens.storeTokens(issuedTokens);
    const previousUserId = await session.getUserId();
    if (previousUserId !== null && previousUserId !== userId)
      await recorder.stop();
    await session.startSession(userId, normalizeEmail(email));
    void this.startBackgroundWork();
  }

  private async erasePhone(): Promise<void> {
    const { backgroundSync, fileSharing, recorder, session, sync, tokens } =
      this.services;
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
