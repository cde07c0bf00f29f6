import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { noContentSchema } from '../../schemas/common.schema.ts';
import { userSchema, userUpdateSchema } from './user.schema.ts';
import type { UserService } from './user.service.ts';

export const userRoutes: FastifyPluginAsyncTypebox<{
  userService: UserService;
}> = async (app, { userService }) => {
  app.get(
    '/me',
    {
      schema: {
        operationId: 'getUser',
        summary: 'Get the profile',
        response: { 200: userSchema },
      },
    },
    request => userService.getProfile(request.userId),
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
    request => userService.updateProfile(request.userId, request.body),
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
      await userService.deleteAccount(request.userId);
      return reply.code(204).send(null);
    },
  );
};
