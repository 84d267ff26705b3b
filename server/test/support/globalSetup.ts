import { randomUUID } from 'node:crypto';
import type { TestProject } from 'vitest/node';
import {
  createPostgresDatabase,
  dropPostgresDatabase,
  getDatabaseUrl,
} from '../../dev/databases.js';
import { createLogger } from '../../src/config/logger.js';
import { createPool } from '../../src/models/database.js';
import { migrateDatabase } from '../../src/models/migrateDatabase.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one database, which each test file then copies. */
export default async function createTemplateDatabase(project: TestProject) {
  const databaseName = `lapwing_template_${randomUUID()}`;
  await createPostgresDatabase(databaseName);
  const pool = createPool(getDatabaseUrl(databaseName), createLogger('silent'));
  await migrateDatabase(pool);
  await pool.end();

  project.provide('templateDatabaseName', databaseName);
  return () => dropPostgresDatabase(databaseName);
}
