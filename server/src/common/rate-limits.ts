import { type ExecutionContext, SetMetadata } from '@nestjs/common';
import {
  minutes,
  normalizeIp,
  type ThrottlerModuleOptions,
} from '@nestjs/throttler';
import type { AppConfig } from '../config/app-config';
import type { AuthenticatedRequest } from './current-user-id.decorator';

const AUTH_RATE_LIMIT_KEY = 'hasAuthRateLimit';

/** Applies `AUTH_RATE_LIMIT_PER_MINUTE` instead of `RATE_LIMIT_PER_MINUTE` to a route. */
export function AuthRateLimit(): MethodDecorator {
  return SetMetadata(AUTH_RATE_LIMIT_KEY, true);
}

/** `getTracker` prefers `userId` to `ip`, because mobile carriers assign one IP address to many users. */
export function createThrottlerOptions(
  config: AppConfig,
): ThrottlerModuleOptions {
  const getLimit = (context: ExecutionContext): number =>
    Reflect.hasMetadata(AUTH_RATE_LIMIT_KEY, context.getHandler())
      ? config.AUTH_RATE_LIMIT_PER_MINUTE
      : config.RATE_LIMIT_PER_MINUTE;
  return {
    throttlers: [{ ttl: minutes(1), limit: getLimit }],
    getTracker: (request) => {
      const { userId, ip = '' } = request as AuthenticatedRequest;
      return userId ?? normalizeIp(ip);
    },
  };
}
