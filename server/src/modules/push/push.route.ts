import type { WebSocket } from '@fastify/websocket';
import type { FastifyPluginAsync } from 'fastify';
import type { Database } from '../../database/connection.ts';
import { hashToken } from '../../tokens.ts';
import { findSessionUserId } from '../auth/session.repository.ts';
import type { PushGateway, PushListener } from './push-gateway.ts';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
/** Shorter than the 60 s idle timeout that most reverse proxies default to. */
const PING_INTERVAL_MS = 30_000;
const CLOSE_CODES = { unauthorized: 4401, internalError: 1011 };

interface PushRouteOptions {
  database: Database;
  pushGateway: PushGateway;
}

/** Terminates `socket` when a ping is still unanswered at the next one. */
function startHeartbeat(socket: WebSocket): void {
  let isAwaitingPong = false;
  const timer = setInterval(() => {
    if (isAwaitingPong) {
      socket.terminate();
      return;
    }
    isAwaitingPong = true;
    socket.ping();
  }, PING_INTERVAL_MS);
  socket.on('pong', () => (isAwaitingPong = false));
  socket.on('close', () => clearInterval(timer));
}

async function subscribeSocket(
  { database, pushGateway }: PushRouteOptions,
  socket: WebSocket,
  token: string,
): Promise<void> {
  const userId = await findSessionUserId(database, hashToken(token));
  if (!userId) {
    socket.close(CLOSE_CODES.unauthorized);
  } else if (socket.readyState === socket.OPEN) {
    const sendPayload: PushListener = payload =>
      socket.send(JSON.stringify(payload));
    socket.on('close', pushGateway.subscribe(userId, sendPayload));
    startHeartbeat(socket);
    // The journey may have changed while the app was disconnected.
    sendPayload({ type: 'journeyChanged' });
  }
}

export const pushRoutes: FastifyPluginAsync<PushRouteOptions> = async (
  app,
  options,
) => {
  app.get(
    '/push',
    {
      websocket: true,
      schema: {
        operationId: 'openPushSocket',
        summary: 'Open the WebSocket that reports journey changes',
        description:
          "The client's first message is its bearer token, as plain text. " +
          'The server then sends {"type": "journeyChanged" | "checkInOpened"}, or closes with code 4401.',
      },
    },
    (socket, request) => {
      const timer = setTimeout(
        () => socket.close(CLOSE_CODES.unauthorized),
        AUTHENTICATION_TIMEOUT_MS,
      );
      socket.on('close', () => clearTimeout(timer));
      socket.once('message', token => {
        clearTimeout(timer);
        subscribeSocket(options, socket, token.toString()).catch(error => {
          request.log.error({ err: error }, 'Push subscription failed');
          socket.close(CLOSE_CODES.internalError);
        });
      });
    },
  );
};
