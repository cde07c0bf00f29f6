import { fastifyWebsocket } from '@fastify/websocket';
import {
  fastify,
  type FastifyBaseLogger,
  type FastifyInstance,
  LogController,
} from 'fastify';
import { signInRoutes, signOutRoutes } from './modules/auth/auth.route.ts';
import { healthRoutes } from './modules/health/health.route.ts';
import { journeyRoutes } from './modules/journeys/journey.route.ts';
import { livePageRoutes } from './modules/live-page/live-page.route.ts';
import { kannelWebhookRoutes } from './modules/messaging/kannel/kannel-webhook.route.ts';
import type { ProviderSettings } from './modules/messaging/provider-settings.schema.ts';
import { whatsAppWebhookRoutes } from './modules/messaging/whatsapp/whatsapp-webhook.route.ts';
import { placeRoutes } from './modules/places/place.route.ts';
import { pushRoutes } from './modules/push/push.route.ts';
import { routingRoutes } from './modules/routing/routing.route.ts';
import {
  selfieLinkRoutes,
  selfieUploadRoutes,
} from './modules/selfies/selfie.route.ts';
import { shareLinkRoutes } from './modules/share-links/share-link.route.ts';
import { tilesRoutes } from './modules/tiles/tiles.route.ts';
import { trustedPersonRoutes } from './modules/trusted-people/trusted-person.route.ts';
import { userRoutes } from './modules/users/user.route.ts';
import { authenticationPlugin } from './plugins/authentication.plugin.ts';
import { connectionDrainPlugin } from './plugins/connection-drain.plugin.ts';
import {
  errorHandlerPlugin,
  sendError,
} from './plugins/error-handler.plugin.ts';
import { jsonBodyPlugin } from './plugins/json-body.plugin.ts';
import { openApiPlugin } from './plugins/openapi.plugin.ts';
import {
  createProxyCheck,
  requestLimitPlugin,
} from './plugins/request-limit.plugin.ts';
import { securityHeadersPlugin } from './plugins/security-headers.plugin.ts';
import { compileValidator } from './schemas/validator-compiler.ts';
import type { Services } from './services.ts';

const MAX_JSON_BODY_BYTES = 256 * 1024;
const MAX_SOCKET_MESSAGE_BYTES = 1024;
/** For receiving a request. A 2 MB selfie takes 40 s at 400 kbit/s. */
const REQUEST_TIMEOUT_MS = 120_000;

async function registerPrivateRoutes(
  app: FastifyInstance,
  services: Services,
): Promise<void> {
  const { database } = services.context;
  await app.register(authenticationPlugin, { database });
  await app.register(signOutRoutes, services);
  await app.register(userRoutes, services);
  await app.register(trustedPersonRoutes, services);
  await app.register(placeRoutes, { database });
  await app.register(routingRoutes, services);
  await app.register(journeyRoutes, services);
  await app.register(selfieUploadRoutes, services);
}

async function registerPublicRoutes(
  app: FastifyInstance,
  services: Services,
): Promise<void> {
  const { context, pushGateway } = services;
  await app.register(signInRoutes, services);
  await app.register(livePageRoutes, services);
  await app.register(shareLinkRoutes, services);
  await app.register(selfieLinkRoutes, services);
  await app.register(pushRoutes, { database: context.database, pushGateway });
  await app.register(tilesRoutes, services);
  await app.register(healthRoutes, services);
}

/** The providers' webhooks exist only with `providerSettings`, which hold their secrets. */
export async function buildApp(
  services: Services,
  providerSettings?: ProviderSettings,
): Promise<FastifyInstance> {
  const { config } = services.context;
  const loggerInstance: FastifyBaseLogger = services.context.logger;
  const app = fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    // Most requests log nothing, so none gets a child logger with its id.
    childLoggerFactory: logger => logger,
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy:
      config.TRUSTED_PROXIES && createProxyCheck(config.TRUSTED_PROXIES),
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(compileValidator);

  // At the root, so that it also closes an upgrade request to any other route.
  await app.register(fastifyWebsocket, {
    options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES },
  });
  await app.register(connectionDrainPlugin);
  await app.register(errorHandlerPlugin);
  await app.register(securityHeadersPlugin, { config });
  await app.register(requestLimitPlugin, { config });
  await app.register(jsonBodyPlugin);
  await app.register(openApiPlugin);

  await app.register(registerPublicRoutes, services);
  await app.register(registerPrivateRoutes, services);
  if (providerSettings) {
    const webhookOptions = {
      messaging: services.messaging,
      settings: providerSettings,
    };
    await app.register(whatsAppWebhookRoutes, webhookOptions);
    await app.register(kannelWebhookRoutes, webhookOptions);
  }
  return app;
}
