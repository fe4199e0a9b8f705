import { createSecretKey } from 'node:crypto';
import { Module } from '@nestjs/common';
import { JwtModule, type JwtModuleOptions } from '@nestjs/jwt';
import { type AppConfig, appConfig } from '../config/app-config';
import { assertStrongSecret } from '../config/assert-strong-secret';
import { AttemptLimiter } from './attempt-limiter';
import { AttemptsRepository } from './attempts.repository';
import { AuthController } from './auth.controller';
import { AuthService } from './auth.service';
import { KeyedHasher } from './keyed-hasher';
import { SessionsRepository } from './sessions.repository';
import { SessionsService } from './sessions.service';
import { UsersRepository } from './users.repository';

function createJwtOptions(config: AppConfig): JwtModuleOptions {
  assertStrongSecret('JWT_SECRET', config.JWT_SECRET);
  return {
    // With a string `secret`, jsonwebtoken attempts to parse it as a public key on every call.
    secret: createSecretKey(config.JWT_SECRET, 'utf8'),
    signOptions: {
      algorithm: 'HS256',
      expiresIn: config.ACCESS_TOKEN_LIFETIME_S,
    },
    verifyOptions: { algorithms: ['HS256'] },
  };
}

@Module({
  imports: [
    JwtModule.registerAsync({
      inject: [appConfig.KEY],
      useFactory: createJwtOptions,
    }),
  ],
  controllers: [AuthController],
  providers: [
    AttemptLimiter,
    AttemptsRepository,
    KeyedHasher,
    AuthService,
    SessionsService,
    SessionsRepository,
    UsersRepository,
  ],
  exports: [
    AttemptLimiter,
    KeyedHasher,
    AuthService,
    SessionsService,
    SessionsRepository,
    UsersRepository,
  ],
})
export class AuthModule {}
