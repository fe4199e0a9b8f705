import type { TestProject } from 'vitest/node';
import { parseConfig } from '../config/app-config';
import { DatabaseService } from '../database/database.service';
import { createDatabase } from './create-database';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Creates and migrates the template database that `startTestServer` clones. */
export default async function createTemplateDatabase(
  project: TestProject,
): Promise<() => Promise<void>> {
  const template = await createDatabase();
  const database = new DatabaseService(
    parseConfig({ DATABASE_URL: template.url }),
  );
  try {
    await database.applyMigrations();
  } finally {
    await database.onApplicationShutdown();
  }
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}
