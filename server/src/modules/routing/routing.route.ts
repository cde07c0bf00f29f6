import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import type { RoutePlanner } from './route-planner.ts';
import { plannedRouteSchema, routeRequestSchema } from './routing.schema.ts';

export const routingRoutes: FastifyPluginAsyncTypebox<{
  routePlanner: RoutePlanner;
}> = async (app, { routePlanner }) => {
  app.post(
    '/routes',
    {
      schema: {
        operationId: 'planRoute',
        summary:
          'Plan a route, or estimate the journey where the map data has none',
        body: routeRequestSchema,
        response: { 200: plannedRouteSchema },
      },
    },
    request => routePlanner.planRoute(request.body),
  );
};
