import type { FastifyRequest } from 'fastify';
import { DatabaseError } from 'pg';
import {
  destination as createDestination,
  type DestinationStream,
  type Logger,
  pino,
} from 'pino';
import { redactSensitiveText } from './domain/redaction.ts';

/** The SQLSTATE class whose messages quote the rejected value. */
const DATA_EXCEPTION_CLASS = '22';

function getSafeMessage(error: Error): string {
  const isDataException =
    error instanceof DatabaseError &&
    error.code?.startsWith(DATA_EXCEPTION_CLASS);
  return redactSensitiveText(
    isDataException ? error.message.replace(/".*"/s, '[value]') : error.message,
  );
}

/** Keeps listed fields only: the `detail` of a pg error repeats row values. */
function serializeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) {
    return { message: redactSensitiveText(String(error)) };
  }
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    message: getSafeMessage(error),
    stack: error.stack?.match(/^ {4}at .*$/gm)?.join('\n'),
  };
}

/** The URL of a request can hold a share token, so only its route is logged. */
function serializeRequest(request: FastifyRequest): Record<string, unknown> {
  return { method: request.method, route: request.routeOptions.url };
}

export function createLogger(
  level: string,
  // An asynchronous destination retries its last flush forever if the log's reader has exited.
  destination: DestinationStream = createDestination({ sync: true }),
): Logger {
  return pino(
    {
      level,
      serializers: {
        err: serializeError,
        req: serializeRequest,
        // Libraries pass an error's own message, or a URL, as the log message.
        msg: message => redactSensitiveText(String(message)),
      },
      // @fastify/websocket logs the URL of a refused upgrade as `path`.
      redact: { paths: ['path'], remove: true },
    },
    destination,
  );
}
