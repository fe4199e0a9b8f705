import { v4 as createUuid } from 'uuid';

import { normalizeEmail } from '@rules/account';
import { getUpdatedAt, mergeEdits, pickFields } from '@rules/fieldEdits';
import { DEFAULT_PREFERENCES } from '@rules/preferences';

import type { Clock } from '@/platform/device';
import type { ApiSchemas } from '@/services/api/apiTypes';

import { RouteError, type Routes } from './routeTypes';

const ACCESS_TOKEN_LIFETIME_S = 15 * 60;

type TokenPair = ApiSchemas['TokenPairDto'];

interface Account {
  password: string;
  profile: Omit<ApiSchemas['ProfileDto'], 'updatedAt' | 'serverTime'>;
}

/**
 * `MemoryAccounts` implements the account, token and profile routes. Access tokens are unsigned and
 * refresh tokens do not rotate.
 */
export class MemoryAccounts {
  /** `resetCodes` holds the latest password reset code, by email. */
  readonly resetCodes = new Map<string, string>();

  private readonly accounts = new Map<string, Account>();
  private readonly accessTokens = new Map<
    string,
    { userId: string; expiresAt: number }
  >();
  private readonly refreshTokens = new Map<string, string>();
  private readonly revokedTokens = new Set<string>();

  constructor(private readonly clock: Clock) {}

  readonly routes: Routes = {
    'post /auth/signup': ({ body }) => this.signUp(body),
    'post /auth/signin': ({ body }) => {
      const account = this.findAccount(body.email);
      if (account?.password !== body.password)
        throw new RouteError(401, 'invalid_credentials');
      return this.issueTokens(account.profile.id);
    },
    'post /auth/refresh': ({ body: { refreshToken } }) => {
      const userId = this.refreshTokens.get(refreshToken);
      if (userId && !this.accounts.has(userId))
        throw new RouteError(401, 'account_deleted');
      if (!userId || this.revokedTokens.has(refreshToken))
        throw new RouteError(401, 'unauthorized');
      return this.issueTokens(userId, refreshToken);
    },
    'post /auth/signout': ({ body }) =>
      void this.refreshTokens.delete(body.refreshToken),
    'post /auth/password-reset': ({ body }) => {
      const code = Math.random().toFixed(8).slice(2);
      if (this.findAccount(body.email))
        this.resetCodes.set(normalizeEmail(body.email), code);
    },
    'post /auth/password-reset/confirm': ({ body }) => this.resetPassword(body),
    'get /profile': ({ userId }) => this.getProfile(userId),
    'patch /profile': ({ userId, body }) => {
      const { profile } = this.getAccount(userId);
      const { values, editTimes } = mergeEdits(
        {
          values: pickFields(DEFAULT_PREFERENCES, profile),
          editTimes: profile.editTimes,
        },
        body,
        this.clock.getTime(),
      );
      Object.assign(profile, values, { editTimes });
      return this.getProfile(userId);
    },
    'delete /account': ({ userId, body }) => {
      if (this.getAccount(userId).password !== body.password)
        throw new RouteError(403, 'wrong_password');
      this.accounts.delete(userId);
      this.revokeTokens(userId);
    },
  };

  /** Returns the user id for the Authorization `header`, or throws a 401 `RouteError`. */
  authenticate(header: string): string {
    const grant = this.accessTokens.get(header.replace('Bearer ', ''));
    if (!grant || grant.expiresAt <= this.clock.getTime())
      throw new RouteError(401, 'unauthorized');
    return grant.userId;
  }

  getProfile(userId: string): ApiSchemas['ProfileDto'] {
    const { profile } = this.getAccount(userId);
    return {
      ...profile,
      updatedAt: getUpdatedAt(profile.editTimes),
      serverTime: new Date(this.clock.getTime()).toISOString(),
    };
  }

  revokeTokens(userId: string): void {
    for (const [token, grant] of this.accessTokens) {
      if (grant.userId === userId) this.accessTokens.delete(token);
    }
    for (const [token, ownerId] of this.refreshTokens) {
      if (ownerId === userId) this.revokedTokens.add(token);
    }
  }

  private signUp({ email, password }: ApiSchemas['SignUpDto']): TokenPair {
    if (this.findAccount(email)) throw new RouteError(409, 'email_taken');
    const id = createUuid();
    this.accounts.set(id, {
      password,
      profile: {
        ...DEFAULT_PREFERENCES,
        id,
        email: normalizeEmail(email),
        createdAt: new Date(this.clock.getTime()).toISOString(),
        editTimes: {},
        quotesOptIn: false,
        optInAt: null,
      },
    });
    return this.issueTokens(id);
  }

  private resetPassword({
    email,
    code,
    password,
  }: ApiSchemas['ConfirmPasswordResetDto']): TokenPair {
    const account = this.findAccount(email);
    if (!account || this.resetCodes.get(account.profile.email) !== code) {
      throw new RouteError(422, 'invalid_reset_code');
    }
    this.resetCodes.delete(account.profile.email);
    account.password = password;
    this.revokeTokens(account.profile.id);
    return this.issueTokens(account.profile.id);
  }

  private issueTokens(userId: string, refreshToken = createUuid()): TokenPair {
    const iat = Math.floor(this.clock.getTime() / 1000);
    const exp = iat + ACCESS_TOKEN_LIFETIME_S;
    const claims = btoa(JSON.stringify({ sub: userId, iat, exp }));
    const accessToken = `unsigned.${claims}.${createUuid()}`;
    this.accessTokens.set(accessToken, { userId, expiresAt: exp * 1000 });
    this.refreshTokens.set(refreshToken, userId);
    return { accessToken, refreshToken, restoredAt: null };
  }

  private findAccount(email: string): Account | undefined {
    return [...this.accounts.values()].find(
      ({ profile }) => profile.email === normalizeEmail(email),
    );
  }

  private getAccount(userId: string): Account {
    const account = this.accounts.get(userId);
    if (!account) throw new RouteError(401, 'unauthorized');
    return account;
  }
}
