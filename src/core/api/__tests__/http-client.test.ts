import {
  buildErrorReply,
  createFakeServer,
  LOST_REPLY,
  StatusReply,
} from '../../../../test/fakes/fake-server';
import { getErrorMessage } from '../api-error';
import { createHttpClient } from '../http-client';

const GENERIC_MESSAGE = 'Something went wrong. Try again in a moment.';

function sendRequest(reply: object, getToken = async () => 'token-1') {
  const server = createFakeServer();
  const onUnauthorized = jest.fn();
  server.setReply('GET /me', reply);
  const httpClient = createHttpClient({
    serverConnection: server.connection,
    getToken,
    onUnauthorized,
    onReachability: jest.fn(),
  });
  return {
    server,
    onUnauthorized,
    result: httpClient.get('/me').catch(error => error),
  };
}

it('sends the bearer token', async () => {
  const { server, result } = sendRequest({});
  await result;

  expect(server.requests[0]?.authorization).toBe('Bearer token-1');
});

it('gives every request a timeout', async () => {
  const { server, result } = sendRequest({});
  await result;

  expect(server.requests[0]?.timeoutMs).toBe(10_000);
});

it.each([
  [400, false],
  [404, false],
  [408, true],
  [409, false],
  [429, true],
  [499, false],
  [500, true],
  [503, true],
])('marks status %i as retryable: %s', async (statusCode, isRetryable) => {
  expect(await sendRequest(new StatusReply(statusCode)).result).toMatchObject({
    statusCode,
    isRetryable,
  });
});

it('reports a request without a reply as offline and retryable', async () => {
  expect(await sendRequest(LOST_REPLY).result).toMatchObject({
    code: 'offline',
    isRetryable: true,
  });
});

it("keeps the server's message for the traveller", async () => {
  const { result } = sendRequest(
    buildErrorReply(400, 'wrongCode', '4 tries left.'),
  );

  expect(getErrorMessage(await result)).toBe('4 tries left.');
});

it("hides the schema validator's message", async () => {
  const { result } = sendRequest(
    buildErrorReply(400, 'invalidRequest', 'body/lat must be number'),
  );

  expect(getErrorMessage(await result)).toBe(GENERIC_MESSAGE);
});

it('hides the message of an error that is not from the API', () => {
  expect(getErrorMessage(new TypeError('undefined is not a function'))).toBe(
    GENERIC_MESSAGE,
  );
});

it.each([200, 502])(
  "treats a proxy's HTML page with status %i as a retryable failure",
  async statusCode => {
    const { result } = sendRequest(
      new StatusReply(statusCode, '<html></html>'),
    );

    expect(await result).toMatchObject({
      code: 'unexpectedReply',
      isRetryable: true,
    });
  },
);

it('reports a 401 for the current token', async () => {
  const { onUnauthorized, result } = sendRequest(
    buildErrorReply(401, 'unauthorized'),
  );
  await result;

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

it('ignores a 401 for a token that has been replaced', async () => {
  const getToken = jest
    .fn()
    .mockResolvedValueOnce('token-1')
    .mockResolvedValue('token-2');
  const { onUnauthorized, result } = sendRequest(
    buildErrorReply(401, 'unauthorized'),
    getToken,
  );
  await result;

  expect(onUnauthorized).not.toHaveBeenCalled();
});
