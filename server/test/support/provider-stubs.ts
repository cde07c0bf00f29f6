import type { ProviderSettings } from '../../src/modules/messaging/provider-settings.schema.ts';
import { startKannelStub } from './kannel-stub.ts';
import { PROVIDER_CREDENTIALS } from './provider-credentials.ts';
import { startWhatsAppStub } from './whatsapp-stub.ts';

/** Starts both stubs. `settings` points the production sender at them, and serves as environment variables. */
export async function startProviderStubs() {
  const [whatsApp, kannel] = await Promise.all([
    startWhatsAppStub(),
    startKannelStub(),
  ]);
  const settings: ProviderSettings = {
    ...PROVIDER_CREDENTIALS,
    WHATSAPP_API_URL: whatsApp.url,
    KANNEL_URL: kannel.url,
    // The stub never requests this address.
    KANNEL_CALLBACK_URL: kannel.url,
  };
  return {
    whatsApp,
    kannel,
    settings,
    async close() {
      await Promise.all([whatsApp.close(), kannel.close()]);
    },
  };
}
