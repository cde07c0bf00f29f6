import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface StubReply {
  status: number;
  body: string;
}

/**
 * `accept` answers as the provider does. `hang` holds each request until the
 * next `setBehavior`, `fail` answers 503, and `disconnect` resets the connection.
 */
export type StubBehavior =
  'accept' | 'hang' | 'fail' | 'disconnect' | StubReply;

interface StubProtocol<Message> {
  parseRequest(request: IncomingMessage, body: string): Message;
  buildReply(message: Message, request: IncomingMessage): StubReply;
}

interface StubServer<Message> {
  url: string;
  /** The message of every request, oldest first. */
  attempts: Message[];
  /** The messages that were answered with a 2xx status, oldest first. */
  messages: Message[];
  /** Also applies to the requests that are hanging. */
  setBehavior(behavior: StubBehavior): void;
  close(): Promise<void>;
}

/** Starts an HTTP server on a free loopback port. */
export async function startStubServer<Message>(
  protocol: StubProtocol<Message>,
): Promise<StubServer<Message>> {
  const attempts: Message[] = [];
  const messages: Message[] = [];
  const hangingRequests: (() => void)[] = [];
  let behavior: StubBehavior = 'accept';

  const server = createServer(async (request, response) => {
    const body = await text(request).catch(() => null);
    if (body === null) {
      return;
    }
    const message = protocol.parseRequest(request, body);
    attempts.push(message);
    while (behavior === 'hang') {
      await new Promise<void>(resolve => hangingRequests.push(resolve));
    }
    if (behavior === 'disconnect' || response.destroyed) {
      response.destroy();
    } else if (behavior === 'fail') {
      response.writeHead(503).end('Service Unavailable');
    } else {
      const reply =
        behavior === 'accept'
          ? protocol.buildReply(message, request)
          : behavior;
      if (reply.status < 300) {
        messages.push(message);
      }
      response.writeHead(reply.status).end(reply.body);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    attempts,
    messages,
    setBehavior(nextBehavior) {
      behavior = nextBehavior;
      hangingRequests.splice(0).forEach(resume => resume());
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
