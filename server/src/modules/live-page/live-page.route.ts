import path from 'node:path';
import { fastifyStatic } from '@fastify/static';
import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Type } from 'typebox';
import type { ServerContext } from '../../context.ts';
import { readLivePageHtml } from './live-page.service.ts';

export const livePageRoutes: FastifyPluginAsyncTypebox<{
  context: ServerContext;
}> = async (app, { context: { config } }) => {
  // Each file name holds a hash of its content.
  await app.register(fastifyStatic, {
    root: path.resolve(config.LIVE_PAGE_DIRECTORY, 'assets'),
    prefix: '/assets/',
    preCompressed: true,
    maxAge: '1y',
    immutable: true,
    index: false,
  });

  app.get(
    '/t/:token',
    {
      schema: {
        operationId: 'getLivePage',
        summary: 'Get the live page, which is the same for every token',
        params: Type.Object({ token: Type.String() }),
        response: {
          200: {
            description: 'An HTML document with no personal data',
            content: { 'text/html': { schema: Type.String() } },
          },
        },
      },
    },
    async (request, reply) => {
      const html = await readLivePageHtml(config);
      const stateUrl = `/t/${encodeURIComponent(request.params.token)}/state`;
      // The first poll then runs beside the script's download, which saves a round trip.
      const preloadLink = `<${stateUrl}>; rel=preload; as=fetch; crossorigin`;
      return reply
        .type('text/html; charset=utf-8')
        .header('link', preloadLink)
        .send(html);
    },
  );
};
