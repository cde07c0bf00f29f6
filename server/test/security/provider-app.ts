import { onTestFinished } from 'vitest';
import { createProviderSender } from '../../src/modules/messaging/provider-sender.ts';
import { runJourneyScenario } from '../support/journey-scenario.ts';
import { startProviderStubs } from '../support/provider-stubs.ts';
import { buildTestApp } from '../support/test-app.ts';

/** The test app on a loopback port, with the production senders and the provider stubs. */
export async function startProviderApp(settings = {}) {
  const providers = await startProviderStubs();
  onTestFinished(providers.close);
  const testApp = await buildTestApp({
    settings,
    messageSender: createProviderSender(providers.settings),
    providerSettings: providers.settings,
  });
  const origin = await testApp.app.listen({ host: '127.0.0.1', port: 0 });
  return { ...testApp, providers, origin };
}

export async function startAppAfterJourney() {
  const testApp = await startProviderApp();
  testApp.services.messaging.dispatcher.start();
  const scenario = await runJourneyScenario(testApp);
  await testApp.services.messaging.dispatcher.stop();
  return { ...testApp, ...scenario };
}
