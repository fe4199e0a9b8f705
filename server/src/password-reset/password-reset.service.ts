import { Injectable } from '@nestjs/common';
import type {
  ConfirmPasswordResetDto,
  TokenPairDto,
} from '../auth/dto/auth.dto';
import { hashPassword } from '../auth/passwords';
import { SessionsRepository } from '../auth/sessions.repository';
import { SessionsService } from '../auth/sessions.service';
import { UsersRepository } from '../auth/users.repository';
import { DatabaseService } from '../database/database.service';
import {
  createInvalidCodeError,
  ResetCodesService,
} from './reset-codes.service';

@Injectable()
export class PasswordResetService {
  constructor(
    private readonly codes: ResetCodesService,
    private readonly users: UsersRepository,
    private readonly sessionsRepository: SessionsRepository,
    private readonly sessions: SessionsService,
    private readonly database: DatabaseService,
  ) {}

  requestReset(email: string, clientAddress: string): Promise<void> {
    return this.codes.requestCode(email, 'passwordReset', clientAddress);
  }

  /**
   * Redeems `reset.code`, revokes every session of its user, and returns the tokens of a new
   * session.
   */
  async confirmReset(
    reset: ConfirmPasswordResetDto,
    clientAddress: string,
  ): Promise<TokenPairDto> {
    const id = await this.codes.redeemCode(
      this.database,
      reset,
      'passwordReset',
    );
    if (!id) throw createInvalidCodeError();
    const user = { id, passwordHash: await hashPassword(reset.password) };
    await this.database.runInTransaction(async (client) => {
      await this.users.updatePassword(client, user);
      await this.sessionsRepository.revokeUserSessions(client, user.id);
    });
    return this.sessions.startSession(user, clientAddress);
  }
}
