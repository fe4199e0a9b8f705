import 'reflect-metadata';
import { join, resolve } from 'node:path';
import { Expose, plainToInstance, Transform, Type } from 'class-transformer';
import {
  IsIn,
  IsInt,
  IsOptional,
  Max,
  Min,
  validateSync,
} from 'class-validator';
import { SatisfiesRule } from '../common/satisfies-rule.decorator';
import { isValidSmtpUrl } from '../mail/smtp-url';
import { SERVER_DIRECTORY } from './server-directory';

export type Environment = Record<string, string | undefined>;

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'fatal', 'silent'];
const MAX_PORT = 65_535;
const MAX_QUERY_TIMEOUT_MS = 3_600_000;
/** Leaves 2 s of the app's request timeout for the database and the network. */
const MAX_INSURER_TIMEOUT_MS = 8_000;

function IntegerSetting(
  minimum: number,
  maximum = Number.MAX_SAFE_INTEGER,
): PropertyDecorator {
  const decorators = [
    Expose(),
    Type(() => Number),
    IsInt(),
    Min(minimum),
    Max(maximum),
  ];
  return (target, key) =>
    decorators.forEach((decorate) => decorate(target, key));
}

/** The validated environment. Each setting is described in docs/deployment.md. */
export class AppConfig {
  /** Required, but checked at first use so that `cli --help` needs no database. */
  @Expose()
  readonly DATABASE_URL: string = '';

  @IntegerSetting(2)
  readonly DATABASE_POOL_SIZE: number = 10;

  /** 0 disables the timeout, as the commands do. */
  @IntegerSetting(0, MAX_QUERY_TIMEOUT_MS)
  readonly DATABASE_QUERY_TIMEOUT_MS: number = 5_000;

  /** Required by the HTTP server only; see `assertStrongSecret`. */
  @Expose()
  readonly JWT_SECRET: string = '';

  @Expose()
  readonly HOST: string = '127.0.0.1';

  @IntegerSetting(0, MAX_PORT)
  readonly PORT: number = 3000;

  @IntegerSetting(0)
  readonly TRUSTED_PROXY_COUNT: number = 0;

  @Expose()
  readonly CORS_ORIGINS: string = '';

  @Expose()
  @IsIn(LOG_LEVELS)
  readonly LOG_LEVEL: string = 'info';

  @Expose()
  @Transform(({ value }: { value?: string }) => value && resolve(value))
  readonly ROUTING_DATA_DIR: string = join(SERVER_DIRECTORY, 'data', 'routing');

  @Expose()
  @IsOptional()
  @SatisfiesRule(
    isValidSmtpUrl,
    'SMTP_URL must be an smtp:// or smtps:// URL, with its user name and password percent-encoded',
  )
  readonly SMTP_URL?: string;

  @Expose()
  readonly MAIL_FROM: string = 'Fairmile <no-reply@localhost>';

  @Expose()
  readonly OPERATOR_NAME?: string;

  @Expose()
  readonly PRIVACY_CONTACT?: string;

  /** A JSON array, validated by the insurers module. */
  @Expose()
  readonly INSURERS: string = '[]';

  @IntegerSetting(1, MAX_INSURER_TIMEOUT_MS)
  readonly INSURER_TIMEOUT_MS: number = 7_000;

  @IntegerSetting(1)
  readonly ACCESS_TOKEN_LIFETIME_S: number = 900;

  @IntegerSetting(1)
  readonly RATE_LIMIT_PER_MINUTE: number = 600;

  @IntegerSetting(1)
  readonly AUTH_RATE_LIMIT_PER_MINUTE: number = 20;

  @IntegerSetting(1)
  readonly QUOTE_RATE_LIMIT_PER_DAY: number = 20;
}

export function loadConfig(environment: Environment): AppConfig {
  const nonEmptyEntries = Object.entries(environment).filter(
    ([, value]) => value,
  );
  const config = plainToInstance(
    AppConfig,
    Object.fromEntries(nonEmptyEntries),
    { excludeExtraneousValues: true, exposeUnsetFields: false },
  );
  const messages = validateSync(config, { stopAtFirstError: true }).flatMap(
    (error) => Object.values(error.constraints ?? {}),
  );
  if (messages.length > 0) {
    throw new Error(`Invalid environment: ${messages.join('; ')}`);
  }
  return config;
}
