import rateLimit from '@fastify/rate-limit';
import { fastifyPlugin } from 'fastify-plugin';
import type { Config } from '../config.ts';
import { ApiError } from '../errors.ts';

/** A flood limit per process. Limits that span processes are in modules/rate-limits. */
export const requestLimitPlugin = fastifyPlugin<{ config: Config }>(
  async (app, { config }) => {
    await app.register(rateLimit, {
      max: config.REQUESTS_PER_MINUTE,
      timeWindow: 60_000,
      // Mobile carriers put many phones behind one address, so a private route
      // counts per bearer token.
      keyGenerator: request =>
        (request.routeOptions.schema?.security &&
          request.headers.authorization) ||
        request.ip,
      errorResponseBuilder: () => new ApiError('rateLimited'),
    });
  },
);
