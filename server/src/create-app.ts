import type { Type } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import { json, Router } from 'express';
import helmet from 'helmet';
import { Logger } from 'nestjs-pino';
import { MAX_BODY_BYTES, MAX_SYNC_BODY_BYTES } from '../../rules/limits';
import { AppModule } from './app.module';
import { checkBodyShape } from './common/check-body-shape';
import type { AppConfig } from './config/app-config';
import { assertStrongSecret } from './config/assert-strong-secret';
import { DatabaseService } from './database/database.service';

const SYNC_PATHS = ['/trips', '/planned-routes'];

/** Returns the HTTP application on a migrated database, ready for `listen`. */
export async function createApp(
  config: AppConfig,
  featureModules: Type[],
): Promise<NestExpressApplication> {
  assertStrongSecret('JWT_SECRET', config.JWT_SECRET);
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.forRoot(config, featureModules),
    { bodyParser: false, abortOnError: false, logger: false },
  );
  app.useLogger(app.get(Logger));
  app.set('trust proxy', config.TRUSTED_PROXY_COUNT);
  app.enableCors({
    origin: config.CORS_ORIGINS.split(',').map((origin) => origin.trim()),
    exposedHeaders: ['ETag', 'Retry-After'],
  });
  app.use(helmet(), compression());
  app.use(Router().put(SYNC_PATHS, json({ limit: MAX_SYNC_BODY_BYTES })));
  app.use(json({ limit: MAX_BODY_BYTES }), checkBodyShape);

  await app.get(DatabaseService).applyMigrations();
  return app;
}
