import { randomBytes } from 'node:crypto';
import type { Environment } from '../config/app-config';

const UNREACHED_RATE_LIMIT = '1000000';

export const TEST_ENVIRONMENT: Environment = {
  JWT_SECRET: randomBytes(32).toString('hex'),
  PORT: '0',
  DATABASE_QUERY_TIMEOUT_MS: '0',
  TRIP_VERIFICATION_INTERVAL_MS: '0',
  LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
  RATE_LIMIT_PER_MINUTE: UNREACHED_RATE_LIMIT,
  AUTH_RATE_LIMIT_PER_MINUTE: UNREACHED_RATE_LIMIT,
};
