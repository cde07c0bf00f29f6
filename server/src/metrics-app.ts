import { fastify, type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge } from 'prom-client';
import type { Services } from './services.ts';

function registerProcessGauges({
  context,
  monitor,
  messaging: { dispatcher },
  retention,
}: Services): void {
  const registers = [context.metricsRegistry];
  new Gauge({
    name: 'waylight_worker_healthy',
    help: '1 while the last successful run of the worker is recent, otherwise 0',
    labelNames: ['worker'],
    registers,
    collect() {
      const workers = { monitor, dispatcher, retention };
      for (const [name, worker] of Object.entries(workers)) {
        this.set({ worker: name }, Number(worker.isHealthy()));
      }
    },
  });
  new Gauge({
    name: 'waylight_database_waiting_queries',
    help: 'Queries and transactions that wait for a connection of the pool',
    registers,
    collect() {
      this.set(context.pool.waitingCount);
    },
  });
}

/** A separate app, so that the public port never serves the metrics. */
export function buildMetricsApp(services: Services): FastifyInstance {
  const registry = services.context.metricsRegistry;
  collectDefaultMetrics({ register: registry });
  registerProcessGauges(services);
  return fastify().get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
}
