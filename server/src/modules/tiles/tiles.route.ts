import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import type { ServerContext } from '../../context.ts';
import { noContentSchema } from '../../schemas/common.schema.ts';
import { findTileData } from './tiles.repository.ts';
import {
  FONT_MEDIA_TYPE,
  fontParamsSchema,
  fontResponse,
  mapConfigSchema,
  styleParamsSchema,
  styleSchema,
  TILE_MEDIA_TYPE,
  tileParamsSchema,
  tileResponse,
} from './tiles.schema.ts';
import { getMapConfig, getMapStyle, readFont } from './tiles.service.ts';

const CACHE_FOR_30_DAYS = 'public, max-age=2592000, immutable';

export const tilesRoutes: FastifyPluginAsyncTypebox<{
  context: ServerContext;
}> = async (app, { context }) => {
  // Map data is public, so pages on any origin may load it.
  app.addHook('onRequest', async (_request, reply) => {
    void reply.header('access-control-allow-origin', '*');
  });

  app.get(
    '/map/config',
    {
      schema: {
        operationId: 'getMapConfig',
        summary: 'Get the style URLs and the area that they cover',
        response: { 200: mapConfigSchema },
      },
    },
    () => getMapConfig(context),
  );

  app.get(
    '/map/styles/:theme',
    {
      schema: {
        operationId: 'getMapStyle',
        summary: 'Get a built-in map style',
        params: styleParamsSchema,
        response: { 200: styleSchema },
      },
    },
    request => getMapStyle(context, request.params.theme),
  );

  app.get(
    '/map/tiles/:zoom/:x/:y',
    {
      schema: {
        operationId: 'getMapTile',
        summary: 'Get a gzip-encoded vector tile of the active region',
        params: tileParamsSchema,
        response: { 200: tileResponse, 204: noContentSchema },
      },
    },
    async (request, reply) => {
      const gzipData = await findTileData(context.database, request.params);
      void reply.header('cache-control', CACHE_FOR_30_DAYS);
      return gzipData
        ? reply
            .type(TILE_MEDIA_TYPE)
            .header('content-encoding', 'gzip')
            .send(gzipData)
        : reply.code(204).send(null);
    },
  );

  app.get(
    '/map/fonts/:name',
    {
      schema: {
        operationId: 'getMapFont',
        summary: 'Get a font for map labels',
        params: fontParamsSchema,
        response: { 200: fontResponse },
      },
    },
    async (request, reply) => {
      const font = await readFont(request.params.name);
      return reply
        .type(FONT_MEDIA_TYPE)
        .header('cache-control', CACHE_FOR_30_DAYS)
        .send(font);
    },
  );
};
