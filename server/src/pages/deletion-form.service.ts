import { Injectable } from '@nestjs/common';
import { normalizeEmail } from '@rules/account';
import {
  AuthService,
  createInvalidCredentialsError,
} from '../auth/auth.service';
import { KeyedHasher } from '../auth/keyed-hasher';
import { UsersRepository } from '../auth/users.repository';
import { DatabaseService } from '../database/database.service';
import {
  createInvalidCodeError,
  ResetCodesService,
} from '../password-reset/reset-codes.service';
import {
  renderDeletionConfirmation,
  renderDeletionForm,
} from './deletion-pages';
import type { DeletionFormDto } from './dto/deletion-form.dto';

/** For `RESUBMISSION_WINDOW_MINUTES` after a deletion, a resubmission of the same form also succeeds. */
const RESUBMISSION_WINDOW_MINUTES = 10;

@Injectable()
export class DeletionFormService {
  constructor(
    private readonly auth: AuthService,
    private readonly codes: ResetCodesService,
    private readonly users: UsersRepository,
    private readonly hasher: KeyedHasher,
    private readonly database: DatabaseService,
  ) {}

  /** Returns the HTML of the response page. */
  async submitForm(
    { email, password = '', code, intent }: DeletionFormDto,
    clientAddress: string,
  ): Promise<string> {
    if (intent === 'sendCode') {
      await this.codes.requestCode(email, 'accountDeletion', clientAddress);
      return renderDeletionForm({ email, usesCode: true });
    }

    const submissionHash = this.hasher.hashValues(
      'deletionForm',
      normalizeEmail(email),
      code ?? password,
    );
    const user =
      code === undefined
        ? await this.auth.verifyCredentials({ email, password }, clientAddress)
        : null;
    // One transaction redeems `code` and stores `submissionHash`, so a concurrent resubmission sees both or neither.
    await this.database.runInTransaction(async (client) => {
      const userId =
        code === undefined
          ? user?.id
          : await this.codes.redeemCode(
              client,
              { email, code },
              'accountDeletion',
            );
      if (!userId) return;
      await this.users.deleteUser(userId, client);
      await this.users.saveDeletedCredential(
        client,
        submissionHash,
        RESUBMISSION_WINDOW_MINUTES,
      );
    });

    const isDeleted =
      (await this.users.isDeletedCredential(submissionHash)) &&
      !(await this.users.findByEmail(normalizeEmail(email)));
    if (isDeleted) return renderDeletionConfirmation();
    throw code === undefined
      ? createInvalidCredentialsError()
      : createInvalidCodeError();
  }
}
