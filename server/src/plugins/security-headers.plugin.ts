import { fastifyPlugin } from 'fastify-plugin';
import helmet from 'helmet';
import type { Config } from '../config.ts';

export const securityHeadersPlugin = fastifyPlugin<{ config: Config }>(
  async (app, { config }) => {
    const mapOrigins = [config.MAP_STYLE_URL_LIGHT, config.MAP_STYLE_URL_DARK]
      .filter(url => url !== undefined)
      .map(url => new URL(url).origin);

    // Built once. @fastify/helmet would build it again for every request.
    const setHelmetHeaders = helmet({
      contentSecurityPolicy: {
        useDefaults: false,
        directives: {
          defaultSrc: ["'self'"],
          connectSrc: ["'self'", ...new Set(mapOrigins)],
          imgSrc: ["'self'", 'data:', 'blob:'],
          baseUri: ["'none'"],
          formAction: ["'none'"],
          frameAncestors: ["'none'"],
          objectSrc: ["'none'"],
        },
      },
    });

    app.addHook('onRequest', (request, reply, done) => {
      // Routes that serve public assets or tiles replace cache-control.
      void reply
        .header('cache-control', 'no-store')
        .header('x-robots-tag', 'noindex');
      setHelmetHeaders(request.raw, reply.raw, () => done());
    });
  },
);
