import { once } from 'node:events';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { buildTestApp } from '../../../../test/support/test-app.ts';
import { createUser } from '../../../../test/support/user.factory.ts';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const PING_INTERVAL_MS = 30_000;

afterEach(() => {
  vi.useRealTimers();
});

/** Returns both ends of a socket whose timers are fake. */
async function openSocket() {
  const testApp = await buildTestApp();
  const { token } = await createUser(testApp);
  await testApp.app.ready();
  vi.useFakeTimers({
    toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'],
  });
  const clientSocket = await testApp.app.injectWS('/push', {
    socket: { remoteAddress: '127.0.0.1' },
  });
  const [serverSocket] = testApp.app.websocketServer.clients;
  onTestFinished(() => serverSocket.terminate());
  return { clientSocket, serverSocket, token };
}

async function openAuthenticatedSocket() {
  const { clientSocket, serverSocket, token } = await openSocket();
  // Unlike a real client, an injected one sends no pong by itself.
  clientSocket.on('ping', () => clientSocket.pong());
  clientSocket.send(token);
  await once(clientSocket, 'message');
  return serverSocket;
}

describe('the authentication timeout', () => {
  it('keeps a socket without a token open just before 10 s', async () => {
    const { serverSocket } = await openSocket();

    vi.advanceTimersByTime(AUTHENTICATION_TIMEOUT_MS - 1);

    expect(serverSocket.readyState).toBe(serverSocket.OPEN);
  });

  it('closes a socket without a token with 4401 at 10 s', async () => {
    const { serverSocket } = await openSocket();
    const closeSpy = vi.spyOn(serverSocket, 'close');

    vi.advanceTimersByTime(AUTHENTICATION_TIMEOUT_MS);

    expect(closeSpy).toHaveBeenCalledExactlyOnceWith(4401);
  });

  it('does not apply to an authenticated socket', async () => {
    const serverSocket = await openAuthenticatedSocket();

    vi.advanceTimersByTime(AUTHENTICATION_TIMEOUT_MS);

    expect(serverSocket.readyState).toBe(serverSocket.OPEN);
  });
});

describe('the heartbeat', () => {
  it('keeps a socket open that answers its ping', async () => {
    const serverSocket = await openAuthenticatedSocket();
    const pongEvent = once(serverSocket, 'pong');
    vi.advanceTimersByTime(PING_INTERVAL_MS);
    await pongEvent;

    vi.advanceTimersByTime(PING_INTERVAL_MS);

    expect(serverSocket.readyState).toBe(serverSocket.OPEN);
  });

  it.each([
    [PING_INTERVAL_MS - 1, true],
    [PING_INTERVAL_MS, false],
  ])(
    '%i ms after an unanswered ping, the socket is open: %s',
    async (elapsedMs, isOpen) => {
      const serverSocket = await openAuthenticatedSocket();
      // A paused socket reads no pong.
      serverSocket.pause();

      await vi.advanceTimersByTimeAsync(PING_INTERVAL_MS + elapsedMs);

      expect(serverSocket.readyState === serverSocket.OPEN).toBe(isOpen);
    },
  );
});
