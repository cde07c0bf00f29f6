import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import { fastifyPlugin } from 'fastify-plugin';
import type { Config } from '../config.ts';
import { MINUTE_MS } from '../domain/index.ts';
import { ApiError } from '../errors.ts';

/** Returns the client's IPv4 address or IPv6 /64 network. */
export function getClientAddress(request: FastifyRequest): string {
  // `ip` is undefined once the client has disconnected.
  return normalizeIP(request.ip ?? '');
}

/** A flood limit per process. Limits that span processes are in modules/rate-limits. */
export const requestLimitPlugin = fastifyPlugin<{ config: Config }>(
  async (app, { config }) => {
    await app.register(rateLimit, {
      max: config.REQUESTS_PER_MINUTE,
      timeWindow: MINUTE_MS,
      // Only a 429 carries these headers.
      addHeadersOnExceeding: {
        'x-ratelimit-limit': false,
        'x-ratelimit-remaining': false,
        'x-ratelimit-reset': false,
      },
      // Mobile carriers put many phones behind one address, so a private route
      // counts per bearer token.
      keyGenerator: request => request.tokenHash || getClientAddress(request),
      errorResponseBuilder: () => new ApiError('rateLimited'),
    });
  },
);
