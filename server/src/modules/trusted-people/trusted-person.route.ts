import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Type } from 'typebox';
import type { ServerContext } from '../../context.ts';
import {
  idParamsSchema,
  noContentSchema,
} from '../../schemas/common.schema.ts';
import { listTrustedPeople } from './trusted-person.repository.ts';
import {
  trustedPersonInputSchema,
  trustedPersonSchema,
} from './trusted-person.schema.ts';
import {
  addTrustedPerson,
  editTrustedPerson,
  removeTrustedPerson,
} from './trusted-person.service.ts';

export const trustedPersonRoutes: FastifyPluginAsyncTypebox<{
  context: ServerContext;
}> = async (app, { context }) => {
  app.get(
    '/trusted-people',
    {
      schema: {
        operationId: 'listTrustedPeople',
        summary: 'List trusted people in the order they were added',
        response: {
          200: Type.Object({ trustedPeople: Type.Array(trustedPersonSchema) }),
        },
      },
    },
    async request => ({
      trustedPeople: await listTrustedPeople(context.database, request.userId),
    }),
  );

  app.post(
    '/trusted-people',
    {
      schema: {
        operationId: 'addTrustedPerson',
        summary: 'Add a trusted person',
        body: trustedPersonInputSchema,
        response: { 201: trustedPersonSchema },
      },
    },
    async (request, reply) =>
      reply
        .code(201)
        .send(await addTrustedPerson(context, request.userId, request.body)),
  );

  app.put(
    '/trusted-people/:id',
    {
      schema: {
        operationId: 'updateTrustedPerson',
        summary: 'Change a trusted person; a new number revokes their link',
        params: idParamsSchema,
        body: trustedPersonInputSchema,
        response: { 200: trustedPersonSchema },
      },
    },
    request =>
      editTrustedPerson(
        context,
        request.userId,
        request.params.id,
        request.body,
      ),
  );

  app.delete(
    '/trusted-people/:id',
    {
      schema: {
        operationId: 'deleteTrustedPerson',
        summary: 'Delete a trusted person and revoke their link',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await removeTrustedPerson(context, request.userId, request.params.id);
      return reply.code(204).send(null);
    },
  );
};
