import { HttpStatus, Injectable } from '@nestjs/common';
import { AuthService } from '../auth/auth.service';
import { UsersRepository } from '../auth/users.repository';
import { ApiError, createUnauthorizedError } from '../common/api-error';

@Injectable()
export class AccountService {
  constructor(
    private readonly auth: AuthService,
    private readonly users: UsersRepository,
  ) {}

  async deleteAccount(
    userId: string,
    password: string,
    clientAddress: string,
  ): Promise<void> {
    const user = await this.users.findById(userId);
    if (!user) throw createUnauthorizedError();
    if (
      !(await this.auth.verifyCredentials(
        { email: user.email, password },
        clientAddress,
      ))
    ) {
      // `wrong_password` uses 403, because the client treats 401 as an expired session.
      throw new ApiError(
        HttpStatus.FORBIDDEN,
        'wrong_password',
        'password is incorrect',
      );
    }
    await this.users.deleteUser(userId);
  }
}
