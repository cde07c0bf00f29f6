import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { fastifyPlugin } from 'fastify-plugin';
import { ApiError } from '../errors.ts';

function convertToApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const statusCode = error.statusCode ?? 500;
  if (statusCode === 413) {
    return new ApiError('bodyTooLarge');
  }
  if (statusCode === 415) {
    return new ApiError('unsupportedMediaType');
  }
  if (statusCode < 500) {
    return new ApiError('invalidRequest', error.message);
  }
  return new ApiError('internalError');
}

export function sendError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message } = convertToApiError(error);
  if (statusCode >= 500) {
    request.log.error({ err: error, req: request }, 'Request failed');
  } else {
    request.log.info(
      { req: request, statusCode, errorCode: code },
      'Request refused',
    );
  }
  void reply.code(statusCode).send({ code, message });
}

export const errorHandlerPlugin = fastifyPlugin(async app => {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) =>
    sendError(new ApiError('notFound'), request, reply),
  );
});
