import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import type { ServerContext } from '../../context.ts';
import { noContentSchema } from '../../schemas/common.schema.ts';
import { getUser } from './user.repository.ts';
import { userSchema, userUpdateSchema } from './user.schema.ts';
import { deleteAccount, updateProfile } from './user.service.ts';

export const userRoutes: FastifyPluginAsyncTypebox<{
  context: ServerContext;
}> = async (app, { context }) => {
  app.get(
    '/me',
    {
      schema: {
        operationId: 'getUser',
        summary: 'Get the profile',
        response: { 200: userSchema },
      },
    },
    request => getUser(context.database, request.userId),
  );

  app.patch(
    '/me',
    {
      schema: {
        operationId: 'updateUser',
        summary: 'Change the profile',
        body: userUpdateSchema,
        response: { 200: userSchema },
      },
    },
    request => updateProfile(context, request.userId, request.body),
  );

  app.delete(
    '/me',
    {
      schema: {
        operationId: 'deleteUser',
        summary: 'Delete the account and all of its records',
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await deleteAccount(context, request.userId);
      return reply.code(204).send(null);
    },
  );
};
