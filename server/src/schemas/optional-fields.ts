import type { FastifyRequest } from 'fastify';
import { type TObject, Type } from 'typebox';
import { Value } from 'typebox/value';

/** A `preValidation` hook that removes each invalid optional field of the body, which then passes without it. */
export async function discardInvalidOptionalFields(
  request: FastifyRequest,
): Promise<void> {
  const { properties } = request.routeOptions.schema?.body as TObject;
  const body = request.body as Record<string, unknown>;
  for (const [field, schema] of Object.entries(properties)) {
    if (
      Type.IsOptional(schema) &&
      body[field] !== undefined &&
      !Value.Check(schema, body[field])
    ) {
      request.log.warn({ req: request, field }, 'Invalid field discarded');
      delete body[field];
    }
  }
}
