import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Type } from 'typebox';
import {
  idParamsSchema,
  noContentSchema,
} from '../../schemas/common.schema.ts';
import {
  trustedPersonInputSchema,
  trustedPersonSchema,
} from './trusted-person.schema.ts';
import type { TrustedPersonService } from './trusted-person.service.ts';

export const trustedPersonRoutes: FastifyPluginAsyncTypebox<{
  trustedPersonService: TrustedPersonService;
}> = async (app, { trustedPersonService }) => {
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
      trustedPeople: await trustedPersonService.listPeople(request.userId),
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
        .send(
          await trustedPersonService.addPerson(request.userId, request.body),
        ),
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
      trustedPersonService.updatePerson(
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
      await trustedPersonService.deletePerson(
        request.userId,
        request.params.id,
      );
      return reply.code(204).send(null);
    },
  );
};
