import { onTestFinished } from 'vitest';
import { createFakePushGateway } from '../../dev/fake-push-gateway.ts';
import { buildApp } from '../../src/app.ts';
import type { ProviderSettings } from '../../src/modules/messaging/provider-settings.schema.ts';
import {
  createServices,
  type Gateways,
  stopWorkers,
} from '../../src/services.ts';
import { createFakeMessageSender } from './fake-message-sender.ts';
import { createFakeRoutePlanner } from './fake-route-planner.ts';
import { createTestContext, type TestContextOptions } from './test-database.ts';

interface TestAppOptions extends TestContextOptions, Partial<Gateways> {
  providerSettings?: ProviderSettings;
}

export type TestApp = Awaited<ReturnType<typeof buildTestApp>>;

/** The whole app with fake gateways. Its workers run only on `processDueWork` and `advanceClock`. */
export async function buildTestApp({
  settings,
  clock,
  providerSettings,
  ...gateways
}: TestAppOptions = {}) {
  const context = await createTestContext({ settings, clock });
  const fakes = {
    messageSender: createFakeMessageSender(),
    pushGateway: createFakePushGateway(context.logger),
    routePlanner: createFakeRoutePlanner(),
  };
  const services = createServices(context, { ...fakes, ...gateways });
  const app = await buildApp(services, providerSettings);
  onTestFinished(async () => {
    await app.close();
    await stopWorkers(services);
  });

  async function processDueWork() {
    await services.monitor.processDueDeadlines();
    await services.messaging.drain();
  }

  async function advanceClock(durationMs: number) {
    context.clock.advanceTime(durationMs);
    await processDueWork();
  }

  return { ...context, ...fakes, app, services, processDueWork, advanceClock };
}

/** A second server instance on the database and clock of `testApp`. */
export function buildPeerApp(testApp: TestApp, options: TestAppOptions = {}) {
  return buildTestApp({
    settings: { DATABASE_URL: testApp.config.DATABASE_URL },
    clock: testApp.clock,
    ...options,
  });
}
