import { randomInt } from 'node:crypto';
import {
  type BeforeApplicationShutdown,
  HttpStatus,
  Injectable,
  Logger,
} from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import {
  normalizeEmail,
  normalizeResetCode,
  RESET_CODE_LENGTH,
} from '@rules/account';
import { AttemptLimiter } from '../auth/attempt-limiter';
import { KeyedHasher } from '../auth/keyed-hasher';
import { UsersRepository } from '../auth/users.repository';
import { ApiError } from '../common/api-error';
import type { Queryable } from '../database/database.service';
import { JobRunner } from '../database/job-runner';
import { MailService } from '../mail/mail.service';
import { ResetCodesRepository } from './reset-codes.repository';
import { type CodePurpose, createCodeMail } from './reset-mail';

function generateCode(): string {
  return String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(
    RESET_CODE_LENGTH,
    '0',
  );
}

export function createInvalidCodeError(): ApiError {
  return new ApiError(
    HttpStatus.UNPROCESSABLE_ENTITY,
    'invalid_reset_code',
    'code is incorrect, expired or already used',
  );
}

/** Issues and redeems the one-time codes of each `CodePurpose`. */
@Injectable()
export class ResetCodesService implements BeforeApplicationShutdown {
  private readonly logger = new Logger(ResetCodesService.name);
  private readonly pendingDeliveries = new Set<Promise<void>>();

  constructor(
    private readonly codes: ResetCodesRepository,
    private readonly users: UsersRepository,
    private readonly mail: MailService,
    private readonly attempts: AttemptLimiter,
    private readonly hasher: KeyedHasher,
    private readonly jobs: JobRunner,
  ) {}

  /** Does not await `deliverCode`, so that its latency and errors do not reveal whether an account exists. */
  async requestCode(
    enteredEmail: string,
    purpose: CodePurpose,
    clientAddress: string,
  ): Promise<void> {
    if (!this.mail.isConfigured()) {
      throw new ApiError(
        HttpStatus.SERVICE_UNAVAILABLE,
        'mail_unavailable',
        'The server cannot send mail because SMTP_URL is not set',
      );
    }
    const email = normalizeEmail(enteredEmail);
    const user = await this.users.findByEmail(email);
    await this.attempts.countAttempt({
      kind: 'code',
      email,
      userId: user?.id ?? null,
      clientAddress,
    });
    if (!user) return;

    const delivery = this.deliverCode(user.id, email, purpose)
      .catch((error: unknown) =>
        this.logger.error({ err: error }, 'Code delivery failed'),
      )
      .finally(() => this.pendingDeliveries.delete(delivery));
    this.pendingDeliveries.add(delivery);
  }

  /**
   * Invalidates `code` and returns the user id. Returns null for an invalid `code`; the caller must
   * commit `client` for the attempt to count.
   */
  redeemCode(
    client: Queryable,
    { email, code }: { email: string; code: string },
    purpose: CodePurpose,
  ): Promise<string | null> {
    return this.codes.redeemCode(
      client,
      normalizeEmail(email),
      this.hasher.hashValues(purpose, normalizeResetCode(code)),
    );
  }

  @Cron(CronExpression.EVERY_HOUR)
  deleteExpiredCodes(): Promise<void> {
    return this.jobs.runOncePer('hour', 'delete-old-codes', () =>
      this.codes.deleteExpiredCodes(),
    );
  }

  async beforeApplicationShutdown(): Promise<void> {
    await Promise.all(this.pendingDeliveries);
  }

  private async deliverCode(
    userId: string,
    email: string,
    purpose: CodePurpose,
  ): Promise<void> {
    const code = generateCode();
    await this.codes.saveCode(userId, this.hasher.hashValues(purpose, code));
    await this.mail.sendMail(createCodeMail(email, code, purpose));
  }
}
