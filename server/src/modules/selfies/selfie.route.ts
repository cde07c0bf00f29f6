import { fastifyMultipart } from '@fastify/multipart';
import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import type { FastifyRequest } from 'fastify';
import { Type } from 'typebox';
import { MAX_SELFIE_BYTES } from '../../domain/index.ts';
import { ApiError } from '../../errors.ts';
import { errorSchema, idParamsSchema } from '../../schemas/common.schema.ts';
import type { JourneyRouteOptions } from '../journeys/journey-context.ts';
import { getJourneyKey } from '../journeys/journey-key.ts';
import { journeyStatusSchema } from '../journeys/journey.schema.ts';
import { readLivePageHtml } from '../live-page/live-page.service.ts';
import { attachSelfie, findSharedSelfie } from './selfie.service.ts';

/** A browser centres a bare image with inline styles of its own. */
const IMAGE_SECURITY_POLICY =
  "default-src 'self'; style-src 'unsafe-inline'; frame-ancestors 'none'";

async function readUploadedFile(request: FastifyRequest): Promise<Buffer> {
  try {
    const file = await request.file();
    if (file) {
      return await file.toBuffer();
    }
  } catch (error) {
    if (
      error instanceof request.server.multipartErrors.RequestFileTooLargeError
    ) {
      throw new ApiError('selfieTooLarge');
    }
    request.log.info({ err: error }, 'Multipart body not parsed');
  }
  throw new ApiError(
    'invalidRequest',
    'The body must be multipart/form-data with one JPEG file.',
  );
}

export const selfieUploadRoutes: FastifyPluginAsyncTypebox<
  JourneyRouteOptions
> = async (app, { journeyContext }) => {
  await app.register(fastifyMultipart, {
    limits: { fileSize: MAX_SELFIE_BYTES, files: 1, fields: 0 },
  });

  app.put(
    '/journeys/:id/selfie',
    {
      schema: {
        operationId: 'uploadSelfie',
        summary: 'Add the arrival selfie and send the arrival message',
        description:
          'The body is multipart/form-data with one JPEG file of at most 2 MB, under any field name.',
        params: idParamsSchema,
        response: { 200: journeyStatusSchema },
      },
    },
    async request =>
      attachSelfie(
        journeyContext,
        getJourneyKey(request),
        await readUploadedFile(request),
      ),
  );
};

export const selfieLinkRoutes: FastifyPluginAsyncTypebox<
  JourneyRouteOptions
> = async (app, { journeyContext }) => {
  app.get(
    '/s/:token',
    {
      schema: {
        operationId: 'getSelfie',
        summary: 'Get an arrival selfie, for 24 hours after its upload',
        params: Type.Object({ token: Type.String() }),
        response: {
          200: {
            description: 'The selfie',
            content: {
              'image/jpeg': {
                schema: Type.Unsafe<Buffer>({
                  type: 'string',
                  format: 'binary',
                }),
              },
            },
          },
          404: {
            description: 'Expired, deleted or unknown. A browser gets a page',
            content: {
              'application/json': { schema: errorSchema },
              'text/html': { schema: Type.String() },
            },
          },
        },
      },
    },
    async (request, reply) => {
      const image = await findSharedSelfie(
        journeyContext,
        request.params.token,
      );
      if (image) {
        return reply
          .type('image/jpeg')
          .header('content-security-policy', IMAGE_SECURITY_POLICY)
          .send(image);
      }
      if (!request.headers.accept?.includes('text/html')) {
        throw new ApiError('notFound');
      }
      // At this path the live page says that the photo has expired.
      const html = await readLivePageHtml(journeyContext.config);
      return reply.code(404).type('text/html; charset=utf-8').send(html);
    },
  );
};
