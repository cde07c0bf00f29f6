import {
  AxiosError,
  type AxiosResponse,
  CanceledError,
  type InternalAxiosRequestConfig,
} from 'axios';
import type { ErrorReply } from '../../src/core/api/api.types';
import type { ServerConnection } from '../../src/core/interfaces/adapters.interface';
import { createFakeSocket, type FakeSocket } from './fake-socket';

interface RecordedRequest {
  /** The method and path, such as "GET /me". */
  route: string;
  body: unknown;
  authorization: unknown;
  timeoutMs: number | undefined;
}

/** A reply with a status other than 200. */
export class StatusReply {
  readonly statusCode: number;
  readonly body: unknown;

  constructor(statusCode: number, body?: unknown) {
    this.statusCode = statusCode;
    this.body = body;
  }
}

export function buildErrorReply(
  statusCode: number,
  code: ErrorReply['code'],
  message = 'The server refused.',
): StatusReply {
  return new StatusReply(statusCode, { code, message });
}

/** A handler returns this for a request whose reply never arrives. */
export const LOST_REPLY = new StatusReply(0);

type Reply = object | null;
export type RequestHandler = (
  request: RecordedRequest,
) => Reply | Promise<Reply>;

export interface FakeServer {
  connection: ServerConnection;
  /** Every attempt, also those made while unreachable. */
  requests: RecordedRequest[];
  sockets: FakeSocket[];
  isReachable: boolean;
  /** `reply` is a 200 body, a `StatusReply` or a handler. Returns the handler that it replaces. */
  setReply(route: string, reply: RequestHandler | Reply): RequestHandler;
  getRequestBodies(route: string): unknown[];
}

const replyNotFound: RequestHandler = () =>
  buildErrorReply(404, 'notFound', "We couldn't find that.");

export function settleRequest(
  config: InternalAxiosRequestConfig,
  reply: Reply,
): AxiosResponse {
  if (reply === LOST_REPLY) {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }
  const { statusCode, body } =
    reply instanceof StatusReply ? reply : new StatusReply(200, reply);
  const data = typeof body === 'string' ? body : JSON.stringify(body);
  const response = {
    config,
    data,
    status: statusCode,
    statusText: '',
    headers: {},
  };
  if (statusCode >= 300) {
    throw new AxiosError(
      `Request failed with status code ${statusCode}`,
      AxiosError.ERR_BAD_RESPONSE,
      config,
      null,
      response,
    );
  }
  return response;
}

export function createFakeServer(): FakeServer {
  const handlers = new Map<string, RequestHandler>();

  async function handleRequest(
    config: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> {
    const request: RecordedRequest = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      body:
        typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      authorization: config.headers.Authorization,
      timeoutMs: config.timeout,
    };
    server.requests.push(request);
    const abortion = new Promise<never>((_resolve, reject) =>
      config.signal?.addEventListener?.('abort', () =>
        reject(new CanceledError()),
      ),
    );
    const handler = handlers.get(request.route) ?? replyNotFound;
    return settleRequest(
      config,
      await Promise.race([
        server.isReachable ? handler(request) : LOST_REPLY,
        abortion,
      ]),
    );
  }

  const server: FakeServer = {
    connection: {
      apiUrl: 'https://api.waylight.test',
      httpAdapter: handleRequest,
      openSocket(url) {
        const socket = createFakeSocket(url);
        server.sockets.push(socket);
        return socket as unknown as WebSocket;
      },
    },
    requests: [],
    sockets: [],
    isReachable: true,
    setReply(route, reply) {
      const previousHandler = handlers.get(route) ?? replyNotFound;
      handlers.set(
        route,
        typeof reply === 'function' ? (reply as RequestHandler) : () => reply,
      );
      return previousHandler;
    },
    getRequestBodies: route =>
      server.requests
        .filter(request => request.route === route)
        .map(request => request.body),
  };
  server.setReply('GET /journeys/current', new StatusReply(204));
  return server;
}
