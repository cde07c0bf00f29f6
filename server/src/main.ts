import closeWithGrace from 'close-with-grace';
import { Type } from 'typebox';
import { buildApp } from './app.ts';
import { systemClock } from './clock.ts';
import { loadConfig, readSettings } from './config.ts';
import { createServerContext } from './context.ts';
import { migrateDatabase } from './database/migrate.ts';
import { buildMetricsApp } from './metrics-app.ts';
import { createProviderSender } from './modules/messaging/provider-sender.ts';
import { providerSettingsSchema } from './modules/messaging/provider-settings.schema.ts';
import { loadWorldTowns } from './modules/places/load-world-towns.ts';
import { createPostgresPushGateway } from './modules/push/postgres-push-gateway.ts';
import { createValhallaRoutePlanner } from './modules/routing/valhalla-route-planner.ts';
import { createServices, startWorkers, stopWorkers } from './services.ts';

const SHUTDOWN_TIMEOUT_MS = 20_000;

const settings = readSettings(
  Type.Object({
    // Required here: their defaults suit only development.
    DATABASE_URL: Type.String(),
    PUBLIC_URL: Type.String(),
    METRICS_HOST: Type.String({ default: '127.0.0.1' }),
    METRICS_PORT: Type.Optional(Type.Integer({ minimum: 1, maximum: 65535 })),
    ...providerSettingsSchema.properties,
  }),
);
const config = loadConfig();
const context = createServerContext(config, systemClock);
await migrateDatabase(context.database);
await loadWorldTowns(context.database);

const services = createServices(context, {
  messageSender: createProviderSender(settings),
  pushGateway: createPostgresPushGateway(context),
  routePlanner: createValhallaRoutePlanner(context),
});
const app = await buildApp(services, settings);
const metricsApp = buildMetricsApp(context.metricsRegistry);

closeWithGrace(
  { delay: SHUTDOWN_TIMEOUT_MS, logger: false },
  async ({ err }) => {
    if (err) {
      context.logger.fatal({ err }, 'Stopping after an uncaught error');
    }
    await Promise.all([app.close(), metricsApp.close()]);
    await stopWorkers(services);
    await context.pool.end();
  },
);

startWorkers(services);
if (settings.METRICS_PORT) {
  await metricsApp.listen({
    host: settings.METRICS_HOST,
    port: settings.METRICS_PORT,
  });
}
await app.listen({ host: config.HOST, port: config.PORT });
