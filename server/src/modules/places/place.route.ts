import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Type } from 'typebox';
import type { Database } from '../../database/connection.ts';
import { latLngSchema } from '../../schemas/common.schema.ts';
import { searchPlaces } from './place-search.service.ts';
import { placeResultSchema, placeSearchSchema } from './place.schema.ts';
import { describeLocation } from './reverse-lookup.service.ts';

export const placeRoutes: FastifyPluginAsyncTypebox<{
  database: Database;
}> = async (app, { database }) => {
  app.post(
    '/places/search',
    {
      schema: {
        operationId: 'searchPlaces',
        summary:
          'Search the imported region and the towns of the world, best result first',
        body: placeSearchSchema,
        response: {
          200: Type.Object({ places: Type.Array(placeResultSchema) }),
        },
      },
    },
    async request => ({ places: await searchPlaces(database, request.body) }),
  );

  app.post(
    '/places/reverse',
    {
      schema: {
        operationId: 'describeLocation',
        summary: 'Name a location anywhere on Earth',
        body: latLngSchema,
        response: { 200: placeResultSchema },
      },
    },
    request => describeLocation(database, request.body),
  );
};
