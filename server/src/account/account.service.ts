import { HttpStatus, Injectable } from '@nestjs/common';
import { verifyPassword } from '../auth/passwords';
import { UsersRepository } from '../auth/users.repository';
import { ApiError } from '../common/api-error';

@Injectable()
export class AccountService {
  constructor(private readonly users: UsersRepository) {}

  async deleteAccount(userId: string, password: string): Promise<void> {
    const user = await this.users.findById(userId);
    if (!(await verifyPassword(password, user?.passwordHash))) {
      // Uses 403, because the client treats 401 as an expired session.
      throw new ApiError(
        HttpStatus.FORBIDDEN,
        'wrong_password',
        'password is incorrect',
      );
    }
    await this.users.deleteUser(userId);
  }
}
