import helmet from '@fastify/helmet';
import { fastifyPlugin } from 'fastify-plugin';
import type { Config } from '../config.ts';

export const securityHeadersPlugin = fastifyPlugin<{ config: Config }>(
  async (app, { config }) => {
    const mapOrigins = [config.MAP_STYLE_URL_LIGHT, config.MAP_STYLE_URL_DARK]
      .filter(url => url !== undefined)
      .map(url => new URL(url).origin);

    await app.register(helmet, {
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

    // Routes that serve public assets or tiles replace cache-control.
    app.addHook('onRequest', (_request, reply, done) => {
      void reply
        .header('cache-control', 'no-store')
        .header('x-robots-tag', 'noindex');
      done();
    });
  },
);
