import { fastify, type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, type Registry } from 'prom-client';

/** A separate app, so that the public port never serves the metrics. */
export function buildMetricsApp(registry: Registry): FastifyInstance {
  collectDefaultMetrics({ register: registry });
  return fastify().get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
}
