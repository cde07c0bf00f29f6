import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Type } from 'typebox';
import { getClientAddress } from '../../plugins/request-limit.plugin.ts';
import {
  createTextSchema,
  noContentSchema,
  phoneNumberInputSchema,
} from '../../schemas/common.schema.ts';
import { userSchema } from '../users/user.schema.ts';
import type { AuthService } from './auth.service.ts';

interface AuthRouteOptions {
  authService: AuthService;
}

export const signInRoutes: FastifyPluginAsyncTypebox<AuthRouteOptions> = async (
  app,
  { authService },
) => {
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
      await authService.requestCode(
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
      authService.verifyCode(request.body.phoneNumber, request.body.code),
  );
};

export const signOutRoutes: FastifyPluginAsyncTypebox<
  AuthRouteOptions
> = async (app, { authService }) => {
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
      await authService.signOut(request.userId, request.tokenHash);
      return reply.code(204).send(null);
    },
  );
};
