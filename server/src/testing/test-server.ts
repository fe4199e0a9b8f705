import type { INestApplication, Type } from '@nestjs/common';
import { afterAll, beforeAll, inject } from 'vitest';
import { type Environment, loadConfig } from '../config/app-config';
import { createApp } from '../create-app';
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
  /** Sends no token. */
  api: ApiClient;
  createUser: () => Promise<TestUser>;
  stop: () => Promise<void>;
}

/**
 * Starts the application with `modules` on a loopback port. It gets its own clone of the
 * migrated template, unless `environment` names a `DATABASE_URL`.
 */
export async function startTestServer(
  modules: Type[],
  environment: Environment = {},
): Promise<TestServer> {
  const clone = environment.DATABASE_URL
    ? undefined
    : await createDatabase(inject('templateDatabaseName'));
  const config = loadConfig({
    ...TEST_ENVIRONMENT,
    DATABASE_URL: clone?.url,
    ...environment,
  });
  const app = await createApp(config, modules);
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

/** Runs one server for the enclosing file or `describe`; its fields are set in `beforeAll`. */
export function setUpTestServer(
  modules: Type[],
  getEnvironment: () => Environment | Promise<Environment> = () => ({}),
): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(
      server,
      await startTestServer(modules, await getEnvironment()),
    );
  });
  afterAll(() => server.stop());
  return server;
}
