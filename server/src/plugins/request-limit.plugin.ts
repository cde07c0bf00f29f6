import proxyAddress from '@fastify/proxy-addr';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import { fastifyPlugin } from 'fastify-plugin';
import { LRUCache } from 'lru-cache';
import type { Config } from '../config.ts';
import { MINUTE_MS } from '../domain/index.ts';
import { ApiError } from '../errors.ts';

/** 10,000 journeys have about 40,000 clients. The least recently seen lose their count. */
const MAX_COUNTED_CLIENTS = 100_000;
const MAX_CACHED_PEERS = 100;

/** Fastify's own check of `trustedProxies`, memoized: it parses the peer's address on each call. */
export function createProxyCheck(
  trustedProxies: string,
): (address: string) => boolean {
  const isTrusted = proxyAddress.compile(
    trustedProxies.split(',').map(range => range.trim()),
  );
  const results = new LRUCache<string, boolean>({
    max: MAX_CACHED_PEERS,
    memoMethod: address => isTrusted(address, 0),
  });
  return address => results.memo(address);
}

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
      cache: MAX_COUNTED_CLIENTS,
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
