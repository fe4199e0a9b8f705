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
import { ResetCodesService } from './reset-codes.service';

@Injectable()
export class PasswordResetService {
  constructor(
    private readonly codes: ResetCodesService,
    private readonly users: UsersRepository,
    private readonly sessionsRepository: SessionsRepository,
    private readonly sessions: SessionsService,
    private readonly database: DatabaseService,
  ) {}

  requestReset(email: string): Promise<void> {
    return this.codes.requestCode(email, 'passwordReset');
  }

  /** Revokes every session of the user and starts a new one. */
  async confirmReset({
    email,
    code,
    password,
  }: ConfirmPasswordResetDto): Promise<TokenPairDto> {
    const user = {
      id: await this.codes.redeemCode(email, code, 'passwordReset'),
      passwordHash: await hashPassword(password),
    };
    await this.database.runInTransaction(async (client) => {
      await this.users.updatePassword(client, user);
      await this.sessionsRepository.deleteUserSessions(client, user.id);
    });
    return this.sessions.startSession(user);
  }
}
