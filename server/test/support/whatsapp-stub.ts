import { createHmac, randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import {
  MESSAGE_WORDINGS,
  PLACEHOLDER_PATTERN,
  type TemplateName,
} from '../../src/domain/messages/wording.ts';
import { PROVIDER_CREDENTIALS } from './provider-credentials.ts';
import { startStubServer, type StubReply } from './stub-server.ts';

const {
  WHATSAPP_API_VERSION,
  WHATSAPP_PHONE_NUMBER_ID,
  WHATSAPP_ACCESS_TOKEN,
  WHATSAPP_APP_SECRET,
} = PROVIDER_CREDENTIALS;

interface WhatsAppStubMessage {
  /** The outbox id, from `biz_opaque_callback_data`. */
  id: string;
  to: string;
  /** Null for free text. */
  templateName: TemplateName | null;
  parameters: string[];
  /** What the recipient reads. */
  text: string;
}

/** The body that an operator registers with Meta, which must not begin with a variable. */
export function getTemplateBody(templateName: TemplateName): string {
  let variableCount = 0;
  const body = MESSAGE_WORDINGS[templateName].replace(
    PLACEHOLDER_PATTERN,
    () => `{{${++variableCount}}}`,
  );
  return `Waylight: ${body}`;
}

function parseRequest(
  _request: IncomingMessage,
  body: string,
): WhatsAppStubMessage {
  const { biz_opaque_callback_data: id, to, template, text } = JSON.parse(body);
  if (!template) {
    return { id, to, templateName: null, parameters: [], text: text.body };
  }
  const parameters = template.components[0].parameters.map(
    (parameter: { text: string }) => parameter.text,
  );
  const templateBody =
    template.name in MESSAGE_WORDINGS ? getTemplateBody(template.name) : '';
  const filledBody = templateBody.replace(
    /\{\{(\d+)\}\}/g,
    (_match, position) => parameters[position - 1],
  );
  return { id, to, templateName: template.name, parameters, text: filledBody };
}

function findErrorCode(
  { templateName, parameters, text }: WhatsAppStubMessage,
  request: IncomingMessage,
) {
  const variableCount =
    templateName && text
      ? getTemplateBody(templateName).split('{{').length - 1
      : 0;
  const rules: [code: number, isBroken: boolean][] = [
    [190, request.headers.authorization !== `Bearer ${WHATSAPP_ACCESS_TOKEN}`],
    [
      100,
      request.url !==
        `/${WHATSAPP_API_VERSION}/${WHATSAPP_PHONE_NUMBER_ID}/messages`,
    ],
    [132001, text === ''],
    [132000, parameters.length !== variableCount],
    [131008, parameters.includes('')],
    [132018, parameters.some(parameter => /[\n\t]| {5}/.test(parameter))],
    [132005, text.length > 1024],
  ];
  return rules.find(([, isBroken]) => isBroken)?.[0];
}

export function buildWhatsAppError(
  code: number,
  details = 'Request failed',
): StubReply {
  const error = {
    code,
    type: 'OAuthException',
    message: `(#${code}) ${details}`,
    error_data: { details },
  };
  return { status: 400, body: JSON.stringify({ error }) };
}

export function buildWhatsAppAcceptance(
  whatsAppId: string,
  messageStatus = 'accepted',
): StubReply {
  return {
    status: 200,
    body: JSON.stringify({
      messaging_product: 'whatsapp',
      contacts: [{ wa_id: whatsAppId }],
      messages: [
        { id: `wamid.${randomUUID()}`, message_status: messageStatus },
      ],
    }),
  };
}

/** A Cloud API that has Waylight's templates and enforces Meta's documented rules for their values. */
export function startWhatsAppStub() {
  return startStubServer({
    parseRequest,
    buildReply(message, request) {
      const errorCode = findErrorCode(message, request);
      return errorCode
        ? buildWhatsAppError(errorCode)
        : buildWhatsAppAcceptance(message.to.slice(1));
    },
  });
}

export function signWhatsAppBody(
  body: string | Buffer,
  appSecret = WHATSAPP_APP_SECRET,
) {
  return `sha256=${createHmac('sha256', appSecret).update(body).digest('hex')}`;
}

/** Builds the signed webhook request for `value`, which holds `statuses` or `messages`. */
export function buildWhatsAppWebhook(value: object, appSecret?: string) {
  const change = {
    field: 'messages',
    value: {
      metadata: { phone_number_id: WHATSAPP_PHONE_NUMBER_ID },
      ...value,
    },
  };
  // Indented, so that a signature over reserialized JSON would not match.
  const body = JSON.stringify(
    { object: 'whatsapp_business_account', entry: [{ changes: [change] }] },
    null,
    1,
  );
  return {
    method: 'POST' as const,
    url: '/webhooks/whatsapp',
    headers: {
      'content-type': 'application/json',
      'x-hub-signature-256': signWhatsAppBody(body, appSecret),
    },
    body,
  };
}
