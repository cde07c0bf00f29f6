import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import {
  createAlertState,
  createOpenState,
  SERVER_TIME,
} from '../../__tests__/share-state.factory.ts';
import {
  createShareStatePoller,
  type PollResult,
} from '../share-state-poller.ts';

beforeEach(() => {
  vi.useFakeTimers({ now: new Date(SERVER_TIME) });
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

async function startPoller() {
  const fetchMock = vi.fn<typeof fetch>(async () =>
    Response.json(createOpenState()),
  );
  vi.stubGlobal('fetch', fetchMock);
  const results: PollResult[] = [];
  const { refreshState } = createShareStatePoller('/t/token', result =>
    results.push(result),
  );
  await refreshState();
  fetchMock.mockClear();
  return { fetchMock, results, refreshState };
}

it.each([
  [9999, 0],
  [10_000, 1],
])('after %d ms has polled %d more times', async (elapsedMs, expectedCount) => {
  const { fetchMock } = await startPoller();

  await vi.advanceTimersByTimeAsync(elapsedMs);

  expect(fetchMock).toHaveBeenCalledTimes(expectedCount);
});

it.each([
  ['a network error', () => Promise.reject(new TypeError('Failed to fetch'))],
  ['a 404', async () => Response.json({ code: 'notFound' }, { status: 404 })],
  ['a 503', async () => new Response('', { status: 503 })],
  ['a body that is not JSON', async () => new Response('<html></html>')],
])('keeps the latest state after %s', async (_name, respond) => {
  const { fetchMock, results, refreshState } = await startPoller();
  fetchMock.mockImplementationOnce(respond);

  await refreshState();

  expect(results.at(-1)).toMatchObject({
    shareState: { state: 'active' },
    hasPollFailed: true,
  });
});

it('counts a request with no reply as failed before the next poll', async () => {
  const { fetchMock, results, refreshState } = await startPoller();
  fetchMock.mockImplementationOnce(
    (_url, options) =>
      new Promise((_resolve, reject) =>
        options?.signal?.addEventListener('abort', reject),
      ),
  );

  void refreshState();
  await vi.advanceTimersByTimeAsync(9999);

  expect(results.at(-1)?.hasPollFailed).toBe(true);
});

it('recovers at the poll that follows a failure', async () => {
  const { fetchMock, results } = await startPoller();
  fetchMock.mockRejectedValueOnce(new TypeError('Failed to fetch'));

  await vi.advanceTimersByTimeAsync(20_000);

  expect(results.map(result => result.hasPollFailed)).toEqual([
    false,
    true,
    false,
  ]);
});

it('ignores a reply that arrives after the reply to a later request', async () => {
  const { fetchMock, results, refreshState } = await startPoller();
  fetchMock
    .mockReturnValueOnce(
      new Promise(resolve =>
        setTimeout(resolve, 1000, Response.json(createOpenState())),
      ),
    )
    .mockResolvedValueOnce(Response.json(createAlertState()));

  const slowRefresh = refreshState();
  await refreshState();
  await vi.advanceTimersByTimeAsync(1000);
  await slowRefresh;

  expect(results.at(-1)?.shareState?.state).toBe('escalated');
});

it("measures the offset of a viewer's clock that is 1 min slow", async () => {
  vi.setSystemTime(Date.parse(SERVER_TIME) - 60_000);

  const { results } = await startPoller();

  expect(results).toMatchObject([{ clockOffsetMs: 60_000 }]);
});

it('stops polling once the journey has ended', async () => {
  const { fetchMock, refreshState } = await startPoller();
  fetchMock.mockResolvedValueOnce(Response.json({ state: 'ended' }));

  await refreshState();
  await vi.advanceTimersByTimeAsync(60_000);

  expect(fetchMock).toHaveBeenCalledOnce();
});
