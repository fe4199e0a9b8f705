import { HttpStatus, Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import {
  MAX_CODES_PER_HOUR,
  MAX_PASSWORD_ATTEMPTS,
  PASSWORD_ATTEMPT_WINDOW_MINUTES,
} from '@rules/account';
import { ApiError } from '../common/api-error';
import { JobRunner } from '../database/job-runner';
import { AttemptsRepository } from './attempts.repository';
import { KeyedHasher } from './keyed-hasher';

const LIMITS = {
  password: {
    maxCount: MAX_PASSWORD_ATTEMPTS,
    windowMinutes: PASSWORD_ATTEMPT_WINDOW_MINUTES,
    errorCode: 'too_many_password_attempts',
  },
  code: {
    maxCount: MAX_CODES_PER_HOUR,
    windowMinutes: 60,
    errorCode: 'too_many_codes',
  },
} as const;

export interface Attempt {
  kind: keyof typeof LIMITS;
  /**
   * `email` is normalized. Attempts count whether or not `email` has an account, so a 429 does not
   * reveal whether one exists.
   */
  email: string;
  /** `userId` is null when `email` has no account. */
  userId: string | null;
  clientAddress: string;
}

/**
 * `AttemptLimiter` limits attempts per email across all server instances. Each known address of the
 * account has its own counter and all other addresses share one, so that an attacker cannot exhaust
 * the owner's limit.
 */
@Injectable()
export class AttemptLimiter {
  constructor(
    private readonly attempts: AttemptsRepository,
    private readonly hasher: KeyedHasher,
    private readonly jobs: JobRunner,
  ) {}

  /**
   * Throws a 429 above the limit. Callers invoke `countAttempt` before evaluating `attempt`, so
   * that concurrent attempts are counted.
   */
  async countAttempt(attempt: Attempt): Promise<void> {
    const { maxCount, windowMinutes, errorCode } = LIMITS[attempt.kind];
    const count = await this.attempts.incrementCount(
      await this.getKeyHash(attempt),
      windowMinutes,
    );
    if (count <= maxCount) return;
    throw new ApiError(
      HttpStatus.TOO_MANY_REQUESTS,
      errorCode,
      `email allows ${maxCount} ${attempt.kind} attempts in ${windowMinutes} minutes`,
    );
  }

  async resetCount(attempt: Attempt): Promise<void> {
    await this.attempts.deleteCount(await this.getKeyHash(attempt));
  }

  addKnownAddress(userId: string, clientAddress: string): Promise<void> {
    return this.attempts.saveKnownAddress(
      userId,
      this.hasher.hashValues(userId, clientAddress),
    );
  }

  @Cron(CronExpression.EVERY_HOUR)
  deleteExpiredAttempts(): Promise<void> {
    return this.jobs.runOncePer('hour', 'delete-expired-attempts', () =>
      this.attempts.deleteExpired(),
    );
  }

  private async getKeyHash({
    kind,
    email,
    userId,
    clientAddress,
  }: Attempt): Promise<Buffer> {
    const isKnown = await this.attempts.isKnownAddress(
      userId,
      this.hasher.hashValues(userId ?? '', clientAddress),
    );
    return this.hasher.hashValues(kind, email, isKnown ? clientAddress : '');
  }
}
