import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Type } from 'typebox';
import { uuidSchema } from '../../../schemas/common.schema.ts';
import type { SendResult } from '../message-sender.ts';
import {
  parseUnixTime,
  unixTimeSchema,
  verifySecret,
  type WebhookOptions,
} from '../webhook.ts';
import { SMS_STATUS_PATH } from './kannel-sender.ts';

const REPORT_TYPES = ['1', '2', '4', '8', '16'] as const;

const REPORT_RESULTS: Record<(typeof REPORT_TYPES)[number], SendResult> = {
  1: { status: 'delivered' },
  2: { status: 'failed', error: 'kannel:undelivered', errorClass: 'recipient' },
  4: { status: 'sent' },
  8: { status: 'sent' },
  16: { status: 'failed', error: 'kannel:rejected', errorClass: 'recipient' },
};

// Kannel retries every status other than 200, including 204.
const response = { 200: Type.Object({}) };

export const kannelWebhookRoutes: FastifyPluginAsyncTypebox<
  WebhookOptions
> = async (app, { messaging, settings }) => {
  app.addHook<{ Querystring: { secret?: unknown } }>(
    'onRequest',
    async request =>
      verifySecret(request.query.secret, settings.KANNEL_WEBHOOK_SECRET),
  );

  app.get(
    SMS_STATUS_PATH,
    {
      config: { rateLimit: false },
      schema: {
        operationId: 'receiveSmsStatus',
        summary: 'Receive a delivery report from Kannel',
        querystring: Type.Object({
          secret: Type.String(),
          id: uuidSchema,
          type: Type.Enum(REPORT_TYPES),
        }),
        response,
      },
    },
    async ({ query }) => {
      await messaging.recordDeliveryReports([
        { ...REPORT_RESULTS[query.type], messageId: query.id, channel: 'sms' },
      ]);
      return {};
    },
  );

  app.post(
    '/webhooks/sms/inbound',
    {
      config: { rateLimit: false },
      schema: {
        operationId: 'receiveSms',
        summary: 'Receive an inbound SMS from Kannel',
        consumes: ['text/plain'],
        querystring: Type.Object({
          secret: Type.String(),
          id: Type.Optional(Type.String()),
          time: Type.Optional(unixTimeSchema),
        }),
        headers: Type.Object({ 'x-kannel-from': Type.String() }),
        body: Type.String(),
        response,
      },
    },
    async ({ query, headers, body }) => {
      await messaging.receiveMessage({
        channel: 'sms',
        id: query.id,
        from: headers['x-kannel-from'],
        text: body,
        sentAt: parseUnixTime(query.time),
      });
      return {};
    },
  );
};
