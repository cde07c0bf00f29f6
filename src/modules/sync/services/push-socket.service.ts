import type { Adapters } from '../../../core/interfaces/adapters.interface';
import { createBackoff } from '../../../core/utils/backoff.util';

/** Only lowers latency: every upload reply carries the same status. */
interface PushSocket {
  /** Called on each fix and tick, which is what reconnects it without a timer. */
  updateConnection(shouldConnect: boolean): void;
}

interface PushSocketOptions {
  getToken(): Promise<string | null>;
  onJourneyChange(): void;
}

export function createPushSocket(
  { serverConnection, clock, crashReporter }: Adapters,
  { getToken, onJourneyChange }: PushSocketOptions,
): PushSocket {
  const url = serverConnection.apiUrl
    .replace(/^http/, 'ws')
    .replace(/\/?$/, '/push');
  const backoff = createBackoff(clock);
  let currentSocket: WebSocket | null = null;

  function openSocket(): WebSocket {
    const socket = serverConnection.openSocket(url);
    socket.onopen = () => {
      getToken()
        .then(token => socket.send(token ?? ''))
        .catch(error => crashReporter.reportError(error));
    };
    socket.onmessage = () => {
      backoff.resetDelay();
      onJourneyChange();
    };
    socket.onclose = () => {
      if (currentSocket === socket) {
        currentSocket = null;
        backoff.recordFailure();
      }
    };
    return socket;
  }

  return {
    updateConnection(shouldConnect) {
      if (!shouldConnect) {
        const socket = currentSocket;
        currentSocket = null;
        backoff.resetDelay();
        socket?.close();
      } else if (!currentSocket && backoff.canAttempt()) {
        currentSocket = openSocket();
      }
    },
  };
}
