import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Type } from 'typebox';
import type { ServerContext } from '../../context.ts';
import { getClientAddress } from '../../plugins/request-limit.plugin.ts';
import {
  createTextSchema,
  noContentSchema,
  phoneNumberInputSchema,
} from '../../schemas/common.schema.ts';
import type { Messaging } from '../messaging/messaging.service.ts';
import { userSchema } from '../users/user.schema.ts';
import {
  requestSignInCode,
  signOut,
  verifySignInCode,
} from './auth.service.ts';

export const signInRoutes: FastifyPluginAsyncTypebox<{
  context: ServerContext;
  messaging: Messaging;
}> = async (app, { context, messaging }) => {
  app.post(
    '/auth/code',
    {
      schema: {
        operationId: 'requestSignInCode',
        summary: 'Send a sign-in code by SMS',
        body: Type.Object({ phoneNumber: phoneNumberInputSchema }),
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await requestSignInCode(
        context,
        messaging,
        request.body.phoneNumber,
        getClientAddress(request),
      );
      return reply.code(204).send(null);
    },
  );

  app.post(
    '/auth/verify',
    {
      schema: {
        operationId: 'verifySignInCode',
        summary: 'Exchange a sign-in code for a bearer token',
        body: Type.Object({
          phoneNumber: phoneNumberInputSchema,
          code: createTextSchema(20),
        }),
        response: {
          200: Type.Object(
            { token: Type.String(), user: userSchema },
            { title: 'Session' },
          ),
        },
      },
    },
    request =>
      verifySignInCode(context, request.body.phoneNumber, request.body.code),
  );
};

export const signOutRoutes: FastifyPluginAsyncTypebox<{
  context: ServerContext;
}> = async (app, { context }) => {
  app.post(
    '/auth/logout',
    {
      schema: {
        operationId: 'signOut',
        summary: 'Revoke the bearer token; 409 during a journey',
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await signOut(context, request.userId, request.tokenHash);
      return reply.code(204).send(null);
    },
  );
};
