import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import closeWithGrace from 'close-with-grace';
import { Type } from 'typebox';
import { buildApp } from '../src/app.ts';
import { type Config, loadConfig } from '../src/config.ts';
import { createServerContext } from '../src/context.ts';
import { migrateDatabase } from '../src/database/migrate.ts';
import { createValhallaRoutePlanner } from '../src/modules/routing/valhalla-route-planner.ts';
import { createServices, startWorkers, stopWorkers } from '../src/services.ts';
import { readSettings } from '../src/settings.ts';
import { createFakeClock } from '../test/support/fake-clock.ts';
import { createFakeMessageSender } from '../test/support/fake-message-sender.ts';
import {
  createDatabaseIfAbsent,
  createTemporaryDatabase,
} from './database-admin.ts';
import { createDevClock } from './dev-clock.ts';
import { findTownCenter, prepareMapData } from './dev-region.ts';
import { devRoutes } from './dev.route.ts';
import { createFakePushGateway } from './fake-push-gateway.ts';
import { seedTestAccount, TEST_PHONE_NUMBER } from './test-account.ts';

const settings = readSettings(
  Type.Object({
    REGION_FILE: Type.Optional(Type.String()),
    // For test runs: a database and a data directory that are deleted at exit.
    DEV_TEMPORARY_DATA: Type.Boolean({ default: false }),
    DEV_FROZEN_CLOCK: Type.Boolean({ default: false }),
    DEV_MAP_DATA: Type.Boolean({ default: true }),
  }),
);

function exitWithMessage(message: string): never {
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

const messageSender = createFakeMessageSender();
const services = createServices(context, {
  messageSender,
  pushGateway: createFakePushGateway(context.logger),
  routePlanner: createValhallaRoutePlanner(context),
});
const app = await buildApp(services);
await app.register(devRoutes, {
  services,
  clock,
  messageSender,
  startLocation,
});

closeWithGrace({ delay: 30_000 }, async ({ err }) => {
  if (err) {
    console.error(err);
  }
  await app.close();
  await stopWorkers(services);
  await context.pool.end();
  await release?.();
});

startWorkers(services);
await app
  .listen({ host: config.HOST, port: config.PORT })
  .catch((error: NodeJS.ErrnoException) =>
    exitWithMessage(
      `Cannot listen on port ${config.PORT} (${error.code}). Stop the program that uses it, or set PORT.`,
    ),
  );
console.log(`Server: ${config.PUBLIC_URL}`);
console.log(
  `Test login: ${TEST_PHONE_NUMBER} (the code appears in the preview and at ${config.PUBLIC_URL}/dev/messages)`,
);
