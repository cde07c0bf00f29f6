import { afterAll, inject, onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../../dev/database-admin.ts';
import { createConfig } from '../../src/config.ts';
import { createServerContext } from '../../src/context.ts';
import { createDatabase, createPool } from '../../src/database/connection.ts';
import { createLogger } from '../../src/logger.ts';
import { createFakeClock, type FakeClock } from './fake-clock.ts';

/** Clones the migrated template. The caller drops the clone. */
export function cloneTemplateDatabase() {
  return createTemporaryDatabase(inject('templateDatabaseName'));
}

export interface TestContextOptions {
  /** Overrides settings. With `DATABASE_URL`, no database is created. */
  settings?: Record<string, unknown>;
  clock?: FakeClock;
}

/** A context on a migrated database that lasts until the current test ends. */
export async function createTestContext({
  settings = {},
  clock = createFakeClock(),
}: TestContextOptions = {}) {
  const clone = settings.DATABASE_URL ? null : await cloneTemplateDatabase();
  const config = createConfig({
    DATABASE_URL: clone?.url,
    DATABASE_POOL_SIZE: 6,
    PUBLIC_URL: 'https://waylight.test',
    ...settings,
  });
  const logLines: string[] = [];
  const logger = createLogger('debug', { write: line => logLines.push(line) });
  const context = createServerContext(config, clock, logger);
  onTestFinished(async () => {
    await context.pool.end();
    await clone?.drop();
  });
  return { ...context, clock, logLines };
}

/** A database for all tests of a file. Call it at the top level. */
export async function createFileDatabase() {
  const clone = await cloneTemplateDatabase();
  const pool = createPool(clone.url, 4);
  afterAll(async () => {
    await pool.end();
    await clone.drop();
  });
  return createDatabase(pool);
}
