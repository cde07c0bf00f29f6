import { createHmac } from 'node:crypto';
import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import type { FastifyRequest } from 'fastify';
import { Type } from 'typebox';
import { ApiError } from '../../../errors.ts';
import { verifySecret, type WebhookOptions } from '../webhook.ts';
import { processNotification } from './whatsapp-webhook.service.ts';
import {
  notificationSchema,
  subscriptionQuerySchema,
} from './whatsapp.schema.ts';

const MAX_NOTIFICATION_BYTES = 3 * 1024 * 1024;

/** The signature covers the raw bytes, so it is verified before they are parsed. */
function parseSignedBody(
  appSecret: string,
  request: FastifyRequest,
  body: Buffer,
): unknown {
  const digest = createHmac('sha256', appSecret).update(body).digest('hex');
  verifySecret(request.headers['x-hub-signature-256'], `sha256=${digest}`);
  try {
    return JSON.parse(body.toString());
  } catch {
    throw new ApiError('invalidRequest', 'body must be valid JSON');
  }
}

export const whatsAppWebhookRoutes: FastifyPluginAsyncTypebox<
  WebhookOptions
> = async (app, options) => {
  const { WHATSAPP_APP_SECRET, WHATSAPP_VERIFY_TOKEN } = options.settings;

  // With no other parser in this scope, no unsigned body can reach a handler.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'buffer' },
    async (request: FastifyRequest, body: Buffer) =>
      parseSignedBody(WHATSAPP_APP_SECRET, request, body),
  );

  app.get(
    '/webhooks/whatsapp',
    {
      schema: {
        operationId: 'verifyWhatsAppSubscription',
        summary: "Answer Meta's webhook subscription check",
        querystring: subscriptionQuerySchema,
        response: { 200: Type.String({ description: 'The challenge' }) },
      },
    },
    async request => {
      verifySecret(request.query['hub.verify_token'], WHATSAPP_VERIFY_TOKEN);
      return request.query['hub.challenge'];
    },
  );

  app.post(
    '/webhooks/whatsapp',
    {
      bodyLimit: MAX_NOTIFICATION_BYTES,
      config: { rateLimit: false },
      schema: {
        operationId: 'receiveWhatsAppNotification',
        summary:
          'Receive WhatsApp statuses and replies, signed in X-Hub-Signature-256',
        body: notificationSchema,
        response: { 200: Type.Object({}) },
      },
    },
    async request => {
      await processNotification(options, request.body);
      return {};
    },
  );
};
