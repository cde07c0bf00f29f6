import { Value } from 'typebox/value';
import { uuidSchema } from '../../../schemas/common.schema.ts';
import type { ProviderReport, SendFailure } from '../message-sender.ts';
import { parseUnixTime, type WebhookOptions } from '../webhook.ts';
import { classifyWhatsAppError } from './whatsapp-error.ts';
import type {
  WhatsAppNotification,
  WhatsAppStatus,
} from './whatsapp.schema.ts';

/** Meta accepted the request, so an unlisted code is attributed to the recipient. */
function parseFailure(status: WhatsAppStatus): SendFailure {
  const error = status.errors?.[0];
  return error
    ? classifyWhatsAppError(error.code, 'recipient')
    : { status: 'failed', error: 'whatsapp:unknown', errorClass: 'recipient' };
}

/** Correlates on the callback data, since a status can arrive before the reply that holds Meta's id. */
function parseStatus(status: WhatsAppStatus): ProviderReport | null {
  const messageId = status.biz_opaque_callback_data;
  if (!Value.Check(uuidSchema, messageId)) {
    return null;
  }
  const report = {
    messageId,
    channel: 'whatsapp',
    alias: status.recipient_user_id,
  } as const;
  switch (status.status) {
    case 'sent':
      return { ...report, status: 'sent' };
    case 'delivered':
    case 'read':
      return { ...report, status: 'delivered' };
    case 'failed':
      return { ...report, ...parseFailure(status) };
    default:
      return null;
  }
}

export async function processNotification(
  { messaging, settings }: WebhookOptions,
  notification: WhatsAppNotification,
): Promise<void> {
  const values = notification.entry
    .flatMap(entry => entry.changes)
    .filter(({ field, value }) => {
      // One webhook serves every number of the business account.
      const phoneNumberId = value.metadata?.phone_number_id;
      return (
        field === 'messages' &&
        (!phoneNumberId || phoneNumberId === settings.WHATSAPP_PHONE_NUMBER_ID)
      );
    })
    .map(change => change.value);

  const statuses = values.flatMap(value => value.statuses ?? []);
  await messaging.recordDeliveryReports(
    statuses.flatMap(status => parseStatus(status) ?? []),
  );

  for (const message of values.flatMap(value => value.messages ?? [])) {
    await messaging.receiveMessage({
      channel: 'whatsapp',
      id: message.id,
      from: message.from,
      whatsAppUserId: message.from_user_id,
      text: message.text?.body ?? message.button?.text ?? '',
      sentAt: parseUnixTime(message.timestamp),
    });
  }
}
