import {
  IncomingMessage,
  type OutgoingHttpHeaders,
  ServerResponse,
} from 'node:http';
import { Socket } from 'node:net';
import { fastifyPlugin } from 'fastify-plugin';
import helmet from 'helmet';
import type { Config } from '../config.ts';

/** Runs helmet once, on a response that is never sent: no header depends on the request. */
function buildHelmetHeaders(config: Config): OutgoingHttpHeaders {
  const mapOrigins = [config.MAP_STYLE_URL_LIGHT, config.MAP_STYLE_URL_DARK]
    .filter(url => url !== undefined)
    .map(url => new URL(url).origin);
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
    // frameAncestors replaces this header.
    xFrameOptions: false,
    // These are only hints to the browser.
    originAgentCluster: false,
    xDnsPrefetchControl: false,
    // These concern only Internet Explorer, Flash and browsers that the live page does not support.
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });
  const response = new ServerResponse(new IncomingMessage(new Socket()));
  setHelmetHeaders(response.req, response, () => {});
  return response.getHeaders();
}

export const securityHeadersPlugin = fastifyPlugin<{ config: Config }>(
  async (app, { config }) => {
    const headers = {
      ...buildHelmetHeaders(config),
      // Routes that serve public assets or tiles replace cache-control.
      'cache-control': 'no-store',
      'x-robots-tag': 'noindex',
    };
    app.addHook('onRequest', (_request, reply, done) => {
      void reply.headers(headers);
      done();
    });
  },
);
