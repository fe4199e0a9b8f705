import type { Server } from 'node:http';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import {
  type NextFunction,
  type Request,
  type Response,
  urlencoded,
} from 'express';
import helmet from 'helmet';
import { Logger } from 'nestjs-pino';
import { MAX_BODY_BYTES } from '@rules/limits';
import { type AppConfig, appConfig } from './config/app-config';

const FORM_PATH = '/delete-account';
/** `KEEP_ALIVE_TIMEOUT_MS` exceeds a load balancer's usual 60 s, so that the balancer closes idle connections first. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;

/** Sets `Cache-Control: no-store` as the default. Routes that return public data override the header. */
function disableCaching(
  _request: Request,
  response: Response,
  next: NextFunction,
): void {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

function configureKeepAlive(server: Server): void {
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  // `server.close` ends only the connections that are idle when it is called, so this listener
  // closes those that become idle later.
  server.on('request', (_request, response) =>
    response.on('finish', () => {
      if (!server.listening) server.closeIdleConnections();
    }),
  );
}

/** Adds the middleware that `AppModule` expects. `app` must be created with `bodyParser: false`. */
export function configureApp(app: NestExpressApplication): void {
  const config = app.get<AppConfig>(appConfig.KEY);
  app.useLogger(app.get(Logger));
  app.set('trust proxy', config.TRUSTED_PROXY_COUNT);
  app.enableCors({
    origin: config.CORS_ORIGINS.split(',').map((origin) => origin.trim()),
    exposedHeaders: ['ETag', 'Retry-After'],
  });
  app.use(helmet(), compression(), disableCaching);
  app.use(FORM_PATH, urlencoded({ limit: MAX_BODY_BYTES }));
  configureKeepAlive(app.getHttpServer());
}
