import { type ExecutionContext, SetMetadata } from '@nestjs/common';
import {
  minutes,
  normalizeIp,
  type ThrottlerModuleOptions,
} from '@nestjs/throttler';
import type { AppConfig } from '../config/app-config';
import type { AuthenticatedRequest } from './current-user-id.decorator';

const AUTH_RATE_LIMIT_KEY = 'hasAuthRateLimit';
/** Some proxies write `address:port` in X-Forwarded-For, and the port differs for each connection. */
const ADDRESS_WITH_PORT_PATTERN = /^(?:\[(.+)\]|([\d.]+))(?::\d+)?$/;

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
      return (
        userId ?? normalizeIp(ip.replace(ADDRESS_WITH_PORT_PATTERN, '$1$2'))
      );
    },
  };
}
