import { HttpStatus, Injectable } from '@nestjs/common';
import { normalizeEmail } from '@rules/account';
import { ApiError } from '../common/api-error';
import type { SignInDto, SignUpDto, TokenPairDto } from './dto/auth.dto';
import { hashPassword, verifyPassword } from './passwords';
import { SessionsService } from './sessions.service';
import { type User, UsersRepository } from './users.repository';

@Injectable()
export class AuthService {
  constructor(
    private readonly users: UsersRepository,
    private readonly sessions: SessionsService,
  ) {}

  async signUp({ email, password }: SignUpDto): Promise<TokenPairDto> {
    const user = await this.users.createUser(
      normalizeEmail(email),
      await hashPassword(password),
    );
    if (!user) {
      throw new ApiError(
        HttpStatus.CONFLICT,
        'email_taken',
        'email already has an account',
      );
    }
    return this.sessions.startSession(user);
  }

  async signIn(credentials: SignInDto): Promise<TokenPairDto> {
    return this.sessions.startSession(
      await this.verifyCredentials(credentials),
    );
  }

  async verifyCredentials({ email, password }: SignInDto): Promise<User> {
    const user = await this.users.findByEmail(normalizeEmail(email));
    const isCorrect = await verifyPassword(password, user?.passwordHash);
    if (user && isCorrect) return user;
    throw new ApiError(
      HttpStatus.UNAUTHORIZED,
      'invalid_credentials',
      'email or password is incorrect',
    );
  }
}
