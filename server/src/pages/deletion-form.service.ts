import { Injectable } from '@nestjs/common';
import { AuthService } from '../auth/auth.service';
import { UsersRepository } from '../auth/users.repository';
import { ResetCodesService } from '../password-reset/reset-codes.service';
import {
  renderDeletionConfirmation,
  renderDeletionForm,
} from './deletion-pages';
import type { DeletionFormDto } from './dto/deletion-form.dto';

@Injectable()
export class DeletionFormService {
  constructor(
    private readonly auth: AuthService,
    private readonly codes: ResetCodesService,
    private readonly users: UsersRepository,
  ) {}

  /** Returns the HTML of the response page. */
  async submitForm({
    email,
    password,
    code,
    intent,
  }: DeletionFormDto): Promise<string> {
    if (intent === 'sendCode') {
      await this.codes.requestCode(email, 'accountDeletion');
      return renderDeletionForm({ email, usesCode: true });
    }
    const userId = code
      ? await this.codes.redeemCode(email, code, 'accountDeletion')
      : (await this.auth.verifyCredentials({ email, password: password ?? '' }))
          .id;
    await this.users.deleteUser(userId);
    return renderDeletionConfirmation();
  }
}
