import type { Params } from 'nestjs-pino';
import type { AppConfig } from '../config/app-config';

/**
 * The `serializers` return an allowlist of fields, because query strings, headers, bodies and the `detail` of a
 * PostgreSQL error can contain coordinates, birth dates, passwords or tokens.
 */
export function createLoggerOptions(config: AppConfig): Params {
  return {
    pinoHttp: {
      level: config.LOG_LEVEL,
      wrapSerializers: false,
      serializers: {
        req: (request: {
          id: number;
          method: string;
          originalUrl: string;
        }) => ({
          id: request.id,
          method: request.method,
          path: request.originalUrl.split('?')[0],
        }),
        res: ({ statusCode }: { statusCode: number }) => ({ statusCode }),
        err: (error: NodeJS.ErrnoException) => ({
          code: error.code,
          stack: error.stack,
        }),
      },
    },
  };
}
