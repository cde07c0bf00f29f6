import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Type } from 'typebox';
import { type Config, loadConfig } from '../src/config.ts';
import { createServerContext, type ServerContext } from '../src/context.ts';
import { migrateDatabase } from '../src/database/migrate.ts';
import type { LatLng } from '../src/domain/index.ts';
import { readSettings } from '../src/settings.ts';
import { createFakeClock, type FakeClock } from '../test/support/fake-clock.ts';
import {
  createDatabaseIfAbsent,
  createTemporaryDatabase,
} from './database-admin.ts';
import { createDevClock } from './dev-clock.ts';
import { findTownCenter, prepareMapData } from './dev-region.ts';
import { seedTestAccount } from './test-account.ts';

interface DevEnvironment {
  context: ServerContext;
  clock: FakeClock;
  /** Absent without map data. */
  startLocation?: LatLng;
  close(): Promise<void>;
}

const settings = readSettings(
  Type.Object({
    REGION_FILE: Type.Optional(Type.String()),
    // For test runs: a database and a data directory that are deleted at exit.
    DEV_TEMPORARY_DATA: Type.Boolean({ default: false }),
    DEV_FROZEN_CLOCK: Type.Boolean({ default: false }),
    DEV_MAP_DATA: Type.Boolean({ default: true }),
  }),
);

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

async function prepareStorage(
  config: Config,
): Promise<{ config: Config; release?(): Promise<void> }> {
  if (!settings.DEV_TEMPORARY_DATA) {
    await createDatabaseIfAbsent(config.DATABASE_URL);
    return { config };
  }
  const database = await createTemporaryDatabase();
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'waylight-'));
  return {
    config: {
      ...config,
      DATABASE_URL: database.url,
      DATA_DIRECTORY: dataDirectory,
    },
    async release() {
      await database.drop();
      await rm(dataDirectory, { recursive: true });
    },
  };
}

/** Creates and migrates the database, imports the region and seeds the test login, each only once. */
export async function prepareDevEnvironment(): Promise<DevEnvironment> {
  const { config, release } = await prepareStorage(loadConfig()).catch(
    (error: NodeJS.ErrnoException) =>
      exitWithMessage(
        `Cannot use PostgreSQL (${error.message || error.code}). Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST/waylight_dev.`,
      ),
  );
  await mkdir(config.DATA_DIRECTORY, { recursive: true });
  const clock = settings.DEV_FROZEN_CLOCK
    ? createFakeClock()
    : createDevClock(config.DATA_DIRECTORY);
  const context = createServerContext(config, clock);
  await migrateDatabase(context.database);

  if (settings.DEV_MAP_DATA) {
    await prepareMapData(context, settings.REGION_FILE).catch((error: Error) =>
      exitWithMessage(`Cannot import the region: ${error.message}`),
    );
  }
  const startLocation = await findTownCenter(context.database);
  if (startLocation) {
    await seedTestAccount(context, startLocation);
  }

  return {
    context,
    clock,
    startLocation,
    async close() {
      await context.pool.end();
      await release?.();
    },
  };
}
