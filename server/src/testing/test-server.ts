import type { INestApplication, Type } from '@nestjs/common';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { Test } from '@nestjs/testing';
import { afterAll, beforeAll, inject } from 'vitest';
import { AppModule } from '../app.module';
import { appConfig, type Environment, parseConfig } from '../config/app-config';
import { configureApp } from '../configure-app';
import { DatabaseService } from '../database/database.service';
import {
  type ApiClient,
  createApiClient,
  signUpUser,
  type TestUser,
} from './api-client';
import { createDatabase } from './create-database';
import { TEST_ENVIRONMENT } from './test-environment';

export interface TestServer {
  app: INestApplication;
  url: string;
  database: DatabaseService;
  databaseUrl: string;
  /** `api` sends no Authorization header. */
  api: ApiClient;
  createUser: () => Promise<TestUser>;
  stop: () => Promise<void>;
}

/**
 * Starts `AppModule` on a loopback port, with a clone of the template database unless
 * `environment` sets `DATABASE_URL`. `commandModules` adds the providers of CLI commands.
 */
export async function startTestServer(
  environment: Environment = {},
  commandModules: Type[] = [],
): Promise<TestServer> {
  const clone = environment.DATABASE_URL
    ? undefined
    : await createDatabase(inject('templateDatabaseName'));
  const config = parseConfig({
    ...TEST_ENVIRONMENT,
    DATABASE_URL: clone?.url,
    ...environment,
  });
  const testingModule = await Test.createTestingModule({
    imports: [AppModule, ...commandModules],
  })
    .overrideProvider(appConfig.KEY)
    .useValue(config)
    .compile();
  const app = testingModule.createNestApplication<NestExpressApplication>({
    bodyParser: false,
  });
  configureApp(app);
  await app.listen(config.PORT, config.HOST);
  const url = await app.getUrl();
  return {
    app,
    url,
    database: app.get(DatabaseService),
    databaseUrl: config.DATABASE_URL,
    api: createApiClient(url),
    createUser: () => signUpUser(url),
    stop: async () => {
      await app.close();
      await clone?.drop();
    },
  };
}

/** Starts one server for the enclosing file or `describe`. `beforeAll` assigns the fields of the result. */
export function setUpTestServer(
  getEnvironment: () => Environment | Promise<Environment> = () => ({}),
  commandModules: Type[] = [],
): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(
      server,
      await startTestServer(await getEnvironment(), commandModules),
    );
  });
  afterAll(() => server.stop());
  return server;
}
