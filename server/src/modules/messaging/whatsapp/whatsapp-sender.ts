import { Compile } from 'typebox/compile';
import { request } from 'undici';
import type {
  OutgoingMessage,
  SendFailure,
  SendResult,
} from '../message-sender.ts';
import type { ProviderSettings } from '../provider-settings.schema.ts';
import { errorReplySchema, sendReplySchema } from './whatsapp.schema.ts';

const TEMPLATE_LANGUAGE = 'en';

const sendReplyValidator = Compile(sendReplySchema);
const errorReplyValidator = Compile(errorReplySchema);

/** Service and rate-limit errors. */
const TRANSIENT_ERROR_CODES = new Set([
  1, 2, 131000, 131016, 131057, 133004, 4, 80007, 130429, 131056,
]);
/** The recipient is not on WhatsApp, or cannot be messaged there now. */
const RECIPIENT_ERROR_CODES = new Set([
  131021, 131026, 131047, 131049, 131050, 130472, 130497,
]);

/** Any code that is not listed concerns the token, account, request or template. */
function classifyWhatsAppError(code: number): SendFailure {
  const error = `whatsapp:${code}`;
  if (TRANSIENT_ERROR_CODES.has(code)) {
    return { status: 'failed', error, errorClass: 'transient' };
  }
  return {
    status: 'failed',
    error,
    errorClass: RECIPIENT_ERROR_CODES.has(code) ? 'recipient' : 'operator',
  };
}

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

  if (statusCode < 300 && sendReplyValidator.Check(reply)) {
    const whatsAppId = reply.contacts?.[0]?.wa_id;
    const alias = whatsAppId && `+${whatsAppId}`;
    return {
      status:
        reply.messages[0]?.message_status === 'held_for_quality_assessment'
          ? 'queued'
          : 'sent',
      providerId: reply.messages[0]?.id,
      alias: alias === message.to ? undefined : alias,
    };
  }
  return errorReplyValidator.Check(reply)
    ? classifyWhatsAppError(reply.error.code)
    : {
        status: 'failed',
        error: `whatsapp:http${statusCode}`,
        errorClass: 'transient',
      };
}
