import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Type } from 'typebox';
import type { HealthService } from './health.service.ts';

const healthSchema = Type.Object(
  {
    database: Type.Boolean(),
    monitor: Type.Boolean(),
    dispatcher: Type.Boolean(),
  },
  { title: 'Health' },
);

export const healthRoutes: FastifyPluginAsyncTypebox<{
  healthService: HealthService;
}> = async (app, { healthService }) => {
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
      const health = await healthService.getHealth();
      return reply
        .code(Object.values(health).every(Boolean) ? 200 : 503)
        .send(health);
    },
  );
};
