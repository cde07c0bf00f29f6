import { fastifyPlugin } from 'fastify-plugin';

export const DRAIN_TIMEOUT_MS = 5_000;

/**
 * Ends the connections that are still open `DRAIN_TIMEOUT_MS` after `app.close()`.
 * A phone without signal neither finishes its request nor answers a socket's close frame.
 */
export const connectionDrainPlugin = fastifyPlugin(async app => {
  app.addHook('preClose', async () => {
    const timer = setTimeout(() => {
      app.server.closeAllConnections();
      app.websocketServer.clients.forEach(socket => socket.terminate());
    }, DRAIN_TIMEOUT_MS);
    timer.unref();
  });
});
