import type { FastifyRequest } from 'fastify';
import { type DestinationStream, type Logger, pino } from 'pino';
import { redactSensitiveText } from './domain/redaction.ts';

/** Keeps listed fields only: the `detail` of a pg error repeats row values. */
function serializeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) {
    return { message: redactSensitiveText(String(error)) };
  }
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    message: redactSensitiveText(error.message),
    stack: error.stack?.match(/^ {4}at .*$/gm)?.join('\n'),
  };
}

/** The URL of a request can hold a share token, so only its route is logged. */
function serializeRequest(request: FastifyRequest): Record<string, unknown> {
  return { method: request.method, route: request.routeOptions.url };
}

export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino(
    { level, serializers: { err: serializeError, req: serializeRequest } },
    destination,
  );
}
