import { sendSms } from './kannel/kannel-sender.ts';
import type { MessageSender } from './message-sender.ts';
import type { ProviderSettings } from './provider-settings.schema.ts';
import { sendWhatsAppMessage } from './whatsapp/whatsapp-sender.ts';

export function createProviderSender(
  settings: ProviderSettings,
): MessageSender {
  return {
    sendMessage: (message, signal) =>
      message.channel === 'whatsapp'
        ? sendWhatsAppMessage(settings, message, signal)
        : sendSms(settings, message, signal),
  };
}
