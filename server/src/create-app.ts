import type { Server } from 'node:http';
import { finished } from 'node:stream/promises';
import type { Type } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import {
  json,
  type NextFunction,
  type Request,
  type Response,
  Router,
  urlencoded,
} from 'express';
import helmet from 'helmet';
import { Logger } from 'nestjs-pino';
import { MAX_BODY_BYTES, MAX_SYNC_BODY_BYTES } from '@rules/limits';
import { AppModule } from './app.module';
import { authenticateRequest } from './auth/authenticate-request';
import { SessionsService } from './auth/sessions.service';
import { checkBodyShape } from './common/check-body-shape';
import type { AppConfig } from './config/app-config';
import { assertStrongSecret } from './config/assert-strong-secret';
import { DatabaseService } from './database/database.service';

const SYNC_PATHS = ['/trips', '/planned-routes'];
const FORM_PATH = '/delete-account';
/** Above the 60 s of common load balancers, which must be the side that closes. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;

/** Keeps personal data out of the phone's HTTP cache; a route of shared data overrides it. */
function forbidCaching(
  _request: Request,
  response: Response,
  next: NextFunction,
): void {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

/** Guards run after parsing, and an anonymous client must not make the server parse megabytes. */
function createSyncBodyParser(sessions: SessionsService): Router {
  return Router().put(
    SYNC_PATHS,
    async (request, _response, next) => {
      try {
        await authenticateRequest(request, sessions);
      } catch (error) {
        // A client that is still sending would see a broken pipe instead of the status.
        await finished(request.resume());
        throw error;
      }
      next();
    },
    json({ limit: MAX_SYNC_BODY_BYTES }),
  );
}

function configureKeepAlive(server: Server): void {
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  // `close` ends only the connections that are idle at that moment, and waits for the rest.
  server.on('request', (_request, response) =>
    response.on('finish', () => {
      if (!server.listening) server.closeIdleConnections();
    }),
  );
}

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
  app.use(helmet(), compression(), forbidCaching);
  app.use(createSyncBodyParser(app.get(SessionsService)));
  app.use(FORM_PATH, urlencoded({ limit: MAX_BODY_BYTES }));
  app.use(json({ limit: MAX_BODY_BYTES }), checkBodyShape);
  configureKeepAlive(app.getHttpServer());

  await app.get(DatabaseService).applyMigrations();
  return app;
}
