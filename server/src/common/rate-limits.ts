import { type ExecutionContext, SetMetadata } from '@nestjs/common';
import {
  minutes,
  normalizeIp,
  type ThrottlerModuleOptions,
} from '@nestjs/throttler';
import type { AppConfig } from '../config/app-config';
import type { AuthenticatedRequest } from './current-user-id.decorator';

const AUTH_RATE_LIMIT_KEY = 'hasAuthRateLimit';

/** Applies the lower limit of routes that take a password or a code, or that send mail. */
export function AuthRateLimit(): MethodDecorator {
  return SetMetadata(AUTH_RATE_LIMIT_KEY, true);
}

/** Counts per route, and per user where there is one: mobile carriers share addresses. */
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
