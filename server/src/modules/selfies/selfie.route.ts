import { fastifyMultipart } from '@fastify/multipart';
import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import type { FastifyRequest } from 'fastify';
import { Type } from 'typebox';
import { MAX_SELFIE_BYTES } from '../../domain/index.ts';
import { ApiError } from '../../errors.ts';
import { idParamsSchema } from '../../schemas/common.schema.ts';
import type { JourneyRouteOptions } from '../journeys/journey-context.ts';
import { getJourneyKey } from '../journeys/journey-key.ts';
import { journeyStatusSchema } from '../journeys/journey.schema.ts';
import { attachSelfie, getSelfieImage } from './selfie.service.ts';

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
        produces: ['image/jpeg'],
        response: {
          200: Type.Unsafe<Buffer>({ type: 'string', format: 'binary' }),
        },
      },
    },
    async (request, reply) => {
      const image = await getSelfieImage(journeyContext, request.params.token);
      return reply.type('image/jpeg').send(image);
    },
  );
};
