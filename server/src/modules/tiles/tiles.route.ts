import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import type { FastifyReply } from 'fastify';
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
import {
  getGzippedFont,
  getGzippedStyle,
  getMapConfig,
} from './tiles.service.ts';

const CACHE_FOR_30_DAYS = 'public, max-age=2592000, immutable';

function sendGzipped(
  reply: FastifyReply,
  mediaType: string,
  gzipData: Buffer,
): FastifyReply {
  return reply
    .type(mediaType)
    .header('content-encoding', 'gzip')
    .send(gzipData);
}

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
    async (request, reply) => {
      const gzipData = await getGzippedStyle(context, request.params.theme);
      return sendGzipped(reply, 'application/json', gzipData);
    },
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
        ? sendGzipped(reply, TILE_MEDIA_TYPE, gzipData)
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
      const gzipData = await getGzippedFont(request.params.name);
      void reply.header('cache-control', CACHE_FOR_30_DAYS);
      return sendGzipped(reply, FONT_MEDIA_TYPE, gzipData);
    },
  );
};
