import { createHash, randomBytes } from 'node:crypto';
import { HttpStatus, Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { Cron, CronExpression } from '@nestjs/schedule';
import { ApiError, createUnauthorizedError } from '../common/api-error';
import { JobRunner } from '../database/job-runner';
import { AttemptLimiter } from './attempt-limiter';
import type { TokenPairDto } from './dto/auth.dto';
import { type Session, SessionsRepository } from './sessions.repository';
import { type User, UsersRepository } from './users.repository';

const REFRESH_TOKEN_BYTES = 32;

interface AccessTokenClaims {
  sub: string;
  sid: string;
}

function generateRefreshToken(): string {
  return randomBytes(REFRESH_TOKEN_BYTES).toString('base64url');
}

function hashRefreshToken(refreshToken: string): Buffer {
  return createHash('sha256').update(refreshToken).digest();
}

@Injectable()
export class SessionsService {
  constructor(
    private readonly sessions: SessionsRepository,
    private readonly users: UsersRepository,
    private readonly attempts: AttemptLimiter,
    private readonly jwt: JwtService,
    private readonly jobs: JobRunner,
  ) {}

  async startSession(
    user: Omit<User, 'email'>,
    clientAddress: string,
  ): Promise<TokenPairDto> {
    const refreshToken = generateRefreshToken();
    const session = await this.sessions.createSession(
      user.id,
      user.passwordHash,
      hashRefreshToken(refreshToken),
    );
    return this.createTokenPair(session, refreshToken, clientAddress);
  }

  async refreshSession(
    refreshToken: string,
    clientAddress: string,
  ): Promise<TokenPairDto> {
    const tokenHash = hashRefreshToken(refreshToken);
    const nextToken = generateRefreshToken();
    const session = await this.sessions.rotateToken(
      tokenHash,
      hashRefreshToken(nextToken),
    );
    if (!session && (await this.users.isDeletedCredential(tokenHash))) {
      throw new ApiError(
        HttpStatus.UNAUTHORIZED,
        'account_deleted',
        'refreshToken belongs to a deleted account',
      );
    }
    return this.createTokenPair(session, nextToken, clientAddress);
  }

  endSession(refreshToken: string): Promise<void> {
    return this.sessions.deleteSessionByToken(hashRefreshToken(refreshToken));
  }

  /** Queries the session on every call, so that revocation invalidates `accessToken` immediately. */
  async getAuthenticatedUserId(accessToken: string): Promise<string> {
    const { sub: userId, sid: sessionId } = await this.jwt
      .verifyAsync<AccessTokenClaims>(accessToken)
      .catch(() => {
        throw createUnauthorizedError();
      });
    if (!(await this.sessions.isSessionActive({ sessionId, userId }))) {
      throw createUnauthorizedError();
    }
    return userId;
  }

  @Cron(CronExpression.EVERY_HOUR)
  deleteExpiredSessions(): Promise<void> {
    return this.jobs.runOncePer('hour', 'delete-expired-sessions', () =>
      this.sessions.deleteExpired(),
    );
  }

  private async createTokenPair(
    session: Session | null,
    refreshToken: string,
    clientAddress: string,
  ): Promise<TokenPairDto> {
    if (!session) throw createUnauthorizedError();
    await this.attempts.addKnownAddress(session.userId, clientAddress);
    const restoredAt = await this.sessions.findLatestRestoreTime();
    const claims: AccessTokenClaims = {
      sub: session.userId,
      sid: session.sessionId,
    };
    return {
      accessToken: this.jwt.sign(claims),
      refreshToken,
      restoredAt: restoredAt?.toISOString() ?? null,
    };
  }
}
