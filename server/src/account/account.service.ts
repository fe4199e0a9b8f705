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
      // A 401 would make the app refresh its token and then sign the user out.
      throw new ApiError(
        HttpStatus.FORBIDDEN,
        'wrong_password',
        'password is incorrect',
      );
    }
    await this.users.deleteUser(userId);
  }
}
