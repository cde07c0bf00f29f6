import { Compile } from 'typebox/compile';
import { request } from 'undici';
import type { OutgoingMessage, SendResult } from '../message-sender.ts';
import type { ProviderSettings } from '../provider-settings.schema.ts';
import { classifyWhatsAppError } from './whatsapp-error.ts';
import { errorReplySchema, sendReplySchema } from './whatsapp.schema.ts';

const TEMPLATE_LANGUAGE = 'en';

const sendReplyValidator = Compile(sendReplySchema);
const errorReplyValidator = Compile(errorReplySchema);

function buildRequestBody({ id, to, text, template }: OutgoingMessage): object {
  const envelope = {
    messaging_product: 'whatsapp',
    to,
    biz_opaque_callback_data: id ?? undefined,
  };
  if (!template) {
    return { ...envelope, type: 'text', text: { body: text } };
  }
  const parameters = template.parameters.map(value => ({
    type: 'text',
    text: value,
  }));
  return {
    ...envelope,
    type: 'template',
    template: {
      name: template.name,
      language: { code: TEMPLATE_LANGUAGE },
      components: [{ type: 'body', parameters }],
    },
  };
}

function parseReply(
  statusCode: number,
  reply: unknown,
  phoneE164: string,
): SendResult {
  if (statusCode < 300 && sendReplyValidator.Check(reply)) {
    const [message] = reply.messages;
    const isHeld = message?.message_status === 'held_for_quality_assessment';
    const whatsAppId = reply.contacts?.[0]?.wa_id;
    const alias = whatsAppId && `+${whatsAppId}`;
    return {
      status: isHeld ? 'queued' : 'sent',
      providerId: message?.id,
      alias: alias === phoneE164 ? undefined : alias,
    };
  }
  if (errorReplyValidator.Check(reply)) {
    // A refusal with an unlisted code concerns the access token or the request.
    return classifyWhatsAppError(reply.error.code, 'operator');
  }
  return {
    status: 'failed',
    error: `whatsapp:http${statusCode}`,
    errorClass: 'transient',
  };
}

export async function sendWhatsAppMessage(
  settings: ProviderSettings,
  message: OutgoingMessage,
  signal: AbortSignal,
): Promise<SendResult> {
  const path = `/${settings.WHATSAPP_API_VERSION}/${settings.WHATSAPP_PHONE_NUMBER_ID}/messages`;
  const url = new URL(path, settings.WHATSAPP_API_URL);
  const { statusCode, body } = await request(url, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${settings.WHATSAPP_ACCESS_TOKEN}`,
      'content-type': 'application/json',
    },
    body: JSON.stringify(buildRequestBody(message)),
    signal,
  });
  // A proxy in front of the API can answer with HTML.
  const reply: unknown = await body.json().catch(() => null);
  return parseReply(statusCode, reply, message.to);
}
