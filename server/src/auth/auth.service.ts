import { HttpStatus, Injectable } from '@nestjs/common';
import { normalizeEmail } from '@rules/account';
import { ApiError } from '../common/api-error';
import { type Attempt, AttemptLimiter } from './attempt-limiter';
import type { SignInDto, SignUpDto, TokenPairDto } from './dto/auth.dto';
import { hashPassword, verifyPassword } from './passwords';
import { SessionsService } from './sessions.service';
import { type User, UsersRepository } from './users.repository';

export function createInvalidCredentialsError(): ApiError {
  return new ApiError(
    HttpStatus.UNAUTHORIZED,
    'invalid_credentials',
    'email or password is incorrect',
  );
}

@Injectable()
export class AuthService {
  constructor(
    private readonly users: UsersRepository,
    private readonly sessions: SessionsService,
    private readonly attempts: AttemptLimiter,
  ) {}

  async signUp(
    { email, password }: SignUpDto,
    clientAddress: string,
  ): Promise<TokenPairDto> {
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
    return this.sessions.startSession(user, clientAddress);
  }

  async signIn(
    credentials: SignInDto,
    clientAddress: string,
  ): Promise<TokenPairDto> {
    const user = await this.verifyCredentials(credentials, clientAddress);
    if (!user) throw createInvalidCredentialsError();
    return this.sessions.startSession(user, clientAddress);
  }

  /** Returns null for an unknown `email` or an incorrect `password`, and throws a 429 above the attempt limit. */
  async verifyCredentials(
    credentials: SignInDto,
    clientAddress: string,
  ): Promise<User | null> {
    const email = normalizeEmail(credentials.email);
    const user = await this.users.findByEmail(email);
    const attempt: Attempt = {
      kind: 'password',
      email,
      userId: user?.id ?? null,
      clientAddress,
    };
    await this.attempts.countAttempt(attempt);
    if (!(await verifyPassword(credentials.password, user?.passwordHash)))
      return null;
    await this.attempts.resetCount(attempt);
    return user;
  }
}
