/** The part of `WebSocket` that the app uses. A test calls the handlers as the server would. */
export interface FakeSocket {
  url: string;
  sentMessages: string[];
  isClosed: boolean;
  onopen?(): void;
  onmessage?(): void;
  onclose?(): void;
  send(message: string): void;
  close(): void;
}

export function createFakeSocket(url: string): FakeSocket {
  const socket: FakeSocket = {
    url,
    sentMessages: [],
    isClosed: false,
    send(message) {
      socket.sentMessages.push(message);
    },
    close() {
      socket.isClosed = true;
      socket.onclose?.();
    },
  };
  return socket;
}
