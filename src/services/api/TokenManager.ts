import { jwtDecode } from 'jwt-decode';

import type { AuthTokens, Clock, TokenStorage } from '@/platform/device';
import type { SessionService } from '@/services/session/SessionService';
import { ListenerSet } from '@/utils/ListenerSet';

import { ApiError, isUnauthorizedError } from './ApiError';
import type { HttpSender } from './createHttpSender';

const EXPIRY_MARGIN_MS = 30_000;

interface AccessClaims {
  sub: string;
  iat: number;
  exp: number;
}

export interface Credentials extends AuthTokens {
  userId: string;
  /** `expiresAt` is in Unix milliseconds on the device clock. */
  expiresAt: number;
}

interface Dependencies {
  sendRequest: HttpSender;
  tokenStorage: TokenStorage;
  session: SessionService;
  clock: Clock;
}

/** Caches `Credentials`, and deduplicates concurrent refreshes through `pendingRefresh`. */
export class TokenManager {
  /** Publishes the user id when a refresh returns `account_deleted`. */
  readonly accountDeletions = new ListenerSet<string>();

  private credentials: Credentials | null = null;
  private pendingRefresh: Promise<Credentials> | null = null;

  constructor(private readonly dependencies: Dependencies) {}

  async getCredentials(): Promise<Credentials> {
    const credentials = await this.loadCredentials();
    const remainingMs =
      credentials.expiresAt - this.dependencies.clock.getTime();
    return remainingMs > EXPIRY_MARGIN_MS
      ? credentials
      : this.refreshCredentials(credentials);
  }

  async refreshCredentials(stale: Credentials): Promise<Credentials> {
    if (this.credentials !== stale) return this.loadCredentials();
    this.pendingRefresh ??= this.requestRefresh(stale).finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  /** Sends a refresh, which publishes `accountDeletions` for a deleted account. Returns true when the refresh succeeded. */
  async checkAccountDeletion(): Promise<boolean> {
    try {
      await this.refreshCredentials(await this.loadCredentials());
      return true;
    } catch (error) {
      if (error instanceof ApiError) return false;
      throw error;
    }
  }

  /** Requires newly issued tokens, because `expiresAt` is computed from the current time. */
  async storeTokens({
    accessToken,
    refreshToken,
  }: AuthTokens): Promise<Credentials> {
    const { sub, iat, exp } = jwtDecode<AccessClaims>(accessToken);
    // Uses `exp - iat` instead of `exp`, so that `expiresAt` is independent of clock skew.
    const expiresAt = this.dependencies.clock.getTime() + (exp - iat) * 1000;
    const credentials = { accessToken, refreshToken, userId: sub, expiresAt };
    this.credentials = credentials;
    await this.dependencies.tokenStorage.writeTokens({
      accessToken,
      refreshToken,
    });
    return credentials;
  }

  async deleteTokens(): Promise<void> {
    this.credentials = null;
    await this.dependencies.tokenStorage.deleteTokens();
  }

  /** Returns the `signed_out` error for the caller to throw. Retains the tokens for `checkAccountDeletion`. */
  async expireSession(): Promise<ApiError> {
    await this.dependencies.session.expireSession();
    return new ApiError('signed_out', 'The server rejected the stored tokens');
  }

  async loadCredentials(): Promise<Credentials> {
    if (this.credentials) return this.credentials;
    const tokens = await this.dependencies.tokenStorage
      .readTokens()
      .catch(() => {
        throw new ApiError(
          'keychain_unavailable',
          'The keychain is unreadable',
        );
      });
    if (this.credentials) return this.credentials;
    if (!tokens) {
      await this.dependencies.session.expireSession();
      throw new ApiError('signed_out', 'No tokens are stored');
    }
    const { sub, exp } = jwtDecode<AccessClaims>(tokens.accessToken);
    this.credentials = { ...tokens, userId: sub, expiresAt: exp * 1000 };
    return this.credentials;
  }

  private async requestRefresh(stale: Credentials): Promise<Credentials> {
    const result = await this.dependencies
      .sendRequest<AuthTokens>({
        method: 'post',
        url: '/auth/refresh',
        data: { refreshToken: stale.refreshToken },
      })
      .catch((error: unknown) => {
        if (isUnauthorizedError(error)) return error;
        throw error;
      });
    if (this.credentials !== stale) {
      throw new ApiError('signed_out', 'The session ended during the refresh');
    }
    if (!(result instanceof ApiError)) return this.storeTokens(result);
    if (result.code !== 'account_deleted') throw await this.expireSession();
    this.accountDeletions.publish(stale.userId);
    throw new ApiError('signed_out', result.message);
  }
}
