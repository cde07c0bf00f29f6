import { buildTestApp } from '../../../../../test/factories/services.factory';
import {
  buildTestJourney,
  emitFix,
  openCheckInOnServer,
  setOnline,
} from '../../../../../test/factories/simulation';

jest.useFakeTimers();

it('stays closed without a journey', async () => {
  const { server } = await buildTestApp();

  expect(server.sockets).toEqual([]);
});

it('sends the token as its first message, not in the URL', async () => {
  const { server } = await buildTestJourney();

  server.sockets[0]?.onopen?.();
  await jest.advanceTimersByTimeAsync(0);

  expect(server.sockets).toMatchObject([
    { url: 'wss://api.waylight.test/push', sentMessages: ['token-1'] },
  ]);
});

it('rings a pushed check-in before the next upload is due', async () => {
  const app = await buildTestJourney();
  openCheckInOnServer(app);

  app.server.sockets[0]?.onmessage?.();
  await jest.advanceTimersByTimeAsync(0);

  expect(app.adapters.checkInNotifier.activeRing?.timeoutMs).toBe(60_000);
});

it.each([
  [999, 1],
  [1000, 2],
])(
  'a fix %i ms after a disconnection makes %i connections in total',
  async (delayMs, expectedCount) => {
    const app = await buildTestJourney();
    app.server.sockets[0]?.close();

    await emitFix(app, delayMs);

    expect(app.server.sockets).toHaveLength(expectedCount);
  },
);

it('is replaced when the network returns', async () => {
  const app = await buildTestJourney();
  await setOnline(app, false);

  await setOnline(app, true);

  expect(app.server.sockets).toMatchObject([
    { isClosed: true },
    { isClosed: false },
  ]);
});

it('closes when the journey ends', async () => {
  const { server, services } = await buildTestJourney();

  await services.journey.cancelJourney();

  expect(server.sockets).toMatchObject([{ isClosed: true }]);
});
