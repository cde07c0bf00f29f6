import closeWithGrace from 'close-with-grace';
import { buildApp } from '../src/app.ts';
import { createValhallaRoutePlanner } from '../src/modules/routing/valhalla-route-planner.ts';
import { createServices, startWorkers, stopWorkers } from '../src/services.ts';
import { createFakeMessageSender } from '../test/support/fake-message-sender.ts';
import { exitWithMessage, prepareDevEnvironment } from './dev-environment.ts';
import { devRoutes } from './dev.route.ts';
import { createFakePushGateway } from './fake-push-gateway.ts';
import { TEST_PHONE_NUMBER } from './test-account.ts';

const { context, clock, startLocation, close } = await prepareDevEnvironment();
const { config } = context;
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
  await close();
});

startWorkers(services);
await app
  .listen({
    host: config.HOST,
    port: config.PORT,
    listenTextResolver: () => 'Listening',
  })
  .catch((error: NodeJS.ErrnoException) =>
    exitWithMessage(
      `Cannot listen on port ${config.PORT} (${error.code}). Stop the program that uses it, or set PORT.`,
    ),
  );
console.log(`Server: ${config.PUBLIC_URL}`);
console.log(
  `Test login: ${TEST_PHONE_NUMBER} (the code appears in the preview and at ${config.PUBLIC_URL}/dev/messages)`,
);
