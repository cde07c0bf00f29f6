import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Type } from 'typebox';
import { sharedRouteSchema, shareStateSchema } from './share-link.schema.ts';
import type { ShareLinkService } from './share-link.service.ts';

export const shareLinkRoutes: FastifyPluginAsyncTypebox<{
  shareLinkService: ShareLinkService;
}> = async (app, { shareLinkService }) => {
  app.get(
    '/t/:token/state',
    {
      schema: {
        operationId: 'getShareState',
        summary: 'Get what the live page shows',
        params: Type.Object({ token: Type.String() }),
        // The handler returns JSON text, which Fastify sends as it is.
        response: { 200: Type.Unsafe<string>(shareStateSchema) },
      },
    },
    (request, reply) => {
      void reply.type('application/json; charset=utf-8');
      return shareLinkService.getStateJson(request.params.token);
    },
  );

  app.get(
    '/t/:token/routes/:routeVersion',
    {
      schema: {
        operationId: 'getSharedRoute',
        summary: 'Get the current route of an open journey',
        params: Type.Object({
          token: Type.String(),
          routeVersion: Type.Integer(),
        }),
        response: { 200: sharedRouteSchema },
      },
    },
    ({ params }) =>
      shareLinkService.getRoute(params.token, params.routeVersion),
  );
};
