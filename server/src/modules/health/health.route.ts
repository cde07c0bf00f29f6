import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import type { ServerContext } from '../../context.ts';
import type { Worker } from '../../worker.ts';
import type { Messaging } from '../messaging/messaging.service.ts';
import { healthSchema } from './health.schema.ts';
import { getHealth } from './health.service.ts';

export const healthRoutes: FastifyPluginAsyncTypebox<{
  context: ServerContext;
  messaging: Messaging;
  monitor: Worker;
}> = async (app, { context, messaging, monitor }) => {
  app.get(
    '/health',
    {
      // A 429 would make the load balancer remove a working process.
      config: { rateLimit: false },
      schema: {
        operationId: 'getHealth',
        summary: 'Check the database, the monitor and the dispatcher',
        response: { 200: healthSchema, 503: healthSchema },
      },
    },
    async (_request, reply) => {
      const health = await getHealth(context, monitor, messaging.dispatcher);
      return reply
        .code(Object.values(health).every(Boolean) ? 200 : 503)
        .send(health);
    },
  );
};
