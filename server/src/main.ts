import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';
import { buildApp } from './app.ts';
import { systemClock } from './clock.ts';
import { createConfig } from './config.ts';
import { createServerContext } from './context.ts';
import { withDatabase } from './database/connection.ts';
import { migrateDatabase } from './database/migrate.ts';
import { buildMetricsApp } from './metrics-app.ts';
import { readLivePageHtml } from './modules/live-page/live-page.service.ts';
import { createProviderSender } from './modules/messaging/provider-sender.ts';
import { loadWorldTowns } from './modules/places/load-world-towns.ts';
import { createPostgresPushGateway } from './modules/push/postgres-push-gateway.ts';
import { createValhallaRoutePlanner } from './modules/routing/valhalla-route-planner.ts';
import { DRAIN_TIMEOUT_MS } from './plugins/connection-drain.plugin.ts';
import { productionSettingsSchema } from './production-settings.schema.ts';
import {
  createServices,
  type Services,
  startWorkers,
  stopWorkers,
} from './services.ts';
import { readSettings } from './settings.ts';

function prepareDatabase(databaseUrl: string): Promise<void> {
  return withDatabase(databaseUrl, async database => {
    await migrateDatabase(database);
    await loadWorldTowns(database);
  }).catch((error: NodeJS.ErrnoException) => {
    // A host with several addresses fails with a code and an empty message.
    throw new Error(
      `The database at DATABASE_URL is not usable: ${error.message || error.code}`,
    );
  });
}

/** Finishes the requests in progress, then the messages in progress, and stores their results. */
function registerShutdown(services: Services, apps: FastifyInstance[]): void {
  const { config, logger, pool } = services.context;
  const timeoutMs =
    DRAIN_TIMEOUT_MS + config.MESSAGE_TIMEOUT_MS + config.DATABASE_TIMEOUT_MS;
  closeWithGrace({ delay: timeoutMs, logger }, async ({ err, signal }) => {
    if (err) {
      logger.fatal({ err }, 'Stopping after an uncaught error');
    } else {
      logger.info({ signal }, 'Stopping');
    }
    await Promise.all(apps.map(app => app.close()));
    await stopWorkers(services);
    await pool.end();
  });
}

async function startServer(): Promise<void> {
  const settings = readSettings(productionSettingsSchema);
  const config = createConfig(settings);
  // Throws if the page is not built: every link in a message would answer 404.
  await readLivePageHtml(config);
  await prepareDatabase(config.DATABASE_URL);

  const context = createServerContext(config, systemClock);
  const services = createServices(context, {
    messageSender: createProviderSender(settings),
    pushGateway: createPostgresPushGateway(context),
    routePlanner: createValhallaRoutePlanner(context),
  });
  const app = await buildApp(services, settings);
  const metricsApp = buildMetricsApp(services);
  registerShutdown(services, [app, metricsApp]);

  if (settings.METRICS_PORT) {
    await metricsApp.listen({
      host: settings.METRICS_HOST,
      port: settings.METRICS_PORT,
    });
  }
  await app.listen({
    host: config.HOST,
    port: config.PORT,
    listenTextResolver: () => `Listening on port ${config.PORT}`,
  });
  // Last, so that a process whose port is taken has leased no message.
  startWorkers(services);
}

await startServer().catch((error: Error) => {
  console.error(`Waylight cannot start. ${error.message}`);
  process.exit(1);
});
