import { join, resolve } from 'node:path';
import { Inject } from '@nestjs/common';
import { registerAs } from '@nestjs/config';
import { z } from 'zod';
import { SERVER_DIRECTORY } from './server-directory';

export type Environment = Record<string, string | undefined>;

const MAX_PORT = 65_535;
const MAX_POLL_INTERVAL_MS = 3_600_000;
const MAX_QUERY_TIMEOUT_MS = 3_600_000;
/** `INSURER_TIMEOUT_MS` must leave 2 s of the app's 10 s request timeout for PostgreSQL and the network. */
const MAX_INSURER_TIMEOUT_MS = 8_000;
/**
 * `SMTP_URL_PATTERN` rejects an unescaped `/`, `?` or `#` in the password, with which `URL` parses
 * the user name as the host.
 */
const SMTP_URL_PATTERN = /^smtps?:\/\/[^/?#]+([/?#][^@]*)?$/;

const integerSchema = z.coerce.number().int();
const positiveIntegerSchema = integerSchema.min(1);

/** docs/deployment.md describes each variable of `configSchema`. */
const configSchema = z.object({
  /** `applyMigrations` validates `DATABASE_URL`, so that `cli --help` runs without it. */
  DATABASE_URL: z.string().default(''),
  DATABASE_POOL_SIZE: integerSchema.min(2).default(10),
  /** A `DATABASE_QUERY_TIMEOUT_MS` of 0 disables the timeout. */
  DATABASE_QUERY_TIMEOUT_MS: integerSchema
    .min(0)
    .max(MAX_QUERY_TIMEOUT_MS)
    .default(5_000),
  /** `AuthModule` validates `JWT_SECRET`, so that the commands run without it. */
  JWT_SECRET: z.string().default(''),
  HOST: z.string().default('127.0.0.1'),
  PORT: integerSchema.min(0).max(MAX_PORT).default(3000),
  TRUSTED_PROXY_COUNT: integerSchema.min(0).default(0),
  CORS_ORIGINS: z.string().default(''),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'fatal', 'silent'])
    .default('info'),
  ROUTING_DATA_DIR: z
    .string()
    .transform((directory) => resolve(directory))
    .default(join(SERVER_DIRECTORY, 'data', 'routing')),
  SMTP_URL: z
    .string()
    .refine(
      (url) => SMTP_URL_PATTERN.test(url) && URL.canParse(url),
      'must be an smtp:// or smtps:// URL, with its user name and password percent-encoded',
    )
    .optional(),
  MAIL_FROM: z.string().default('Fairmile <no-reply@localhost>'),
  OPERATOR_NAME: z.string().optional(),
  PRIVACY_CONTACT: z.string().optional(),
  /** `parseInsurers` validates the JSON array in `INSURERS`. */
  INSURERS: z.string().default('[]'),
  INSURER_TIMEOUT_MS: positiveIntegerSchema
    .max(MAX_INSURER_TIMEOUT_MS)
    .default(7_000),
  /** A `TRIP_VERIFICATION_INTERVAL_MS` of 0 leaves the verification queue to other instances. */
  TRIP_VERIFICATION_INTERVAL_MS: integerSchema
    .min(0)
    .max(MAX_POLL_INTERVAL_MS)
    .default(500),
  ACCESS_TOKEN_LIFETIME_S: positiveIntegerSchema.default(900),
  /** The default `ACCOUNT_QUOTA_MB` stores about 400,000 trips of 30 minutes in High mode. */
  ACCOUNT_QUOTA_MB: positiveIntegerSchema.default(16_384),
  RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.default(600),
  AUTH_RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.default(20),
  QUOTE_RATE_LIMIT_PER_DAY: positiveIntegerSchema.default(20),
});

export type AppConfig = Readonly<z.infer<typeof configSchema>>;

/** Validates `environment`. A variable with an empty value takes its default. */
export function parseConfig(environment: Environment): AppConfig {
  const result = configSchema.safeParse(
    Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value),
    ),
  );
  if (result.success) return result.data;
  const messages = result.error.issues.map(
    ({ path, message }) => `${path.join('.')}: ${message}`,
  );
  throw new Error(`Invalid environment: ${messages.join('; ')}`);
}

export const appConfig = registerAs('app', () => parseConfig(process.env));

export function InjectConfig(): ParameterDecorator {
  return Inject(appConfig.KEY);
}
