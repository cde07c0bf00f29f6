import { fastifyPlugin } from 'fastify-plugin';
import type { Database } from '../database/connection.ts';
import { ApiError } from '../errors.ts';
import { findSessionUserId } from '../modules/auth/session.repository.ts';
import { hashToken } from '../tokens.ts';

declare module 'fastify' {
  interface FastifyRequest {
    userId: string;
    tokenHash: string;
  }
  interface FastifyContextConfig {
    /** The route checks `tokenHash` in its own statement and gets no `userId`. */
    verifiesSession?: boolean;
  }
}

/** Requires a bearer token on every route of the scope that registers it. */
export const authenticationPlugin = fastifyPlugin<{ database: Database }>(
  async (app, { database }) => {
    app.decorateRequest('userId', '');
    app.decorateRequest('tokenHash', '');

    app.addHook('onRoute', route => {
      route.schema = { ...route.schema, security: [{ bearerToken: [] }] };
    });

    app.addHook('onRequest', async request => {
      const token =
        request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
      if (!token) {
        throw new ApiError('unauthorized');
      }
      request.tokenHash = hashToken(token);
      if (request.routeOptions.config.verifiesSession) {
        return;
      }
      const userId = await findSessionUserId(database, request.tokenHash);
      if (!userId) {
        throw new ApiError('unauthorized');
      }
      request.userId = userId;
    });
  },
);
