import { describe, expect, it, vi } from 'vitest';
import {
  buildAppWithJourney,
  createJourney,
  ORIGIN,
} from '../../../../test/support/journey.factory.ts';
import {
  buildPeerApp,
  buildTestApp,
} from '../../../../test/support/test-app.ts';
import { MINUTE_MS, movePosition } from '../../../domain/index.ts';

const DETOUR = movePosition(ORIGIN, 90, 500);

describe('POST /journeys/:id/checkin', () => {
  it('opens one check-in for a stop that both sides saw', async () => {
    const { journey } = await buildAppWithJourney();
    await journey.uploadStationaryPoints(ORIGIN, 5 * MINUTE_MS);

    await journey.reportCheckIn('pending');

    expect(await journey.listEventTypes()).toEqual([
      'started',
      'stopDetected',
      'checkInSent',
    ]);
  });

  it('returns to active on ok and alerts nobody', async () => {
    const { journey, advanceClock } = await buildAppWithJourney();
    await journey.reportCheckIn('pending');

    const status = await journey.reportCheckIn('ok');
    await advanceClock(MINUTE_MS);

    expect(status).toMatchObject({ state: 'active', pendingCheckIn: null });
    expect(await journey.listMessages()).toEqual([]);
  });

  it('never reopens an answered number', async () => {
    const { journey } = await buildAppWithJourney();
    await journey.reportCheckIn('ok');

    expect((await journey.reportCheckIn('pending')).state).toBe('active');
  });

  it.each([
    ['help', 'help'],
    ['missed', 'offRoute'],
  ])(
    'alerts once for %s on a check-in that ran offline',
    async (outcome, cause) => {
      const { journey } = await buildAppWithJourney();

      await journey.reportCheckIn(outcome, { reason: 'offRoute' });
      const retry = await journey.reportCheckIn(outcome, {
        reason: 'offRoute',
      });

      expect(retry.alert).toMatchObject({ cause });
      expect(await journey.listMessages()).toMatchObject([{ kind: 'alert' }]);
    },
  );

  it('resolves the alert of a timeout on a late ok', async () => {
    const { journey, advanceClock } = await buildAppWithJourney();
    await journey.reportCheckIn('pending');
    await advanceClock(MINUTE_MS);

    await journey.reportCheckIn('ok');

    expect(await journey.listMessages()).toMatchObject([
      { kind: 'alert' },
      { kind: 'resolved' },
    ]);
  });

  it.each([
    [5 * MINUTE_MS - 1, 'active'],
    [5 * MINUTE_MS, 'checkInPending'],
  ])(
    'restarts the stop timer on ok: %i ms later the state is %s',
    async (durationMs, state) => {
      const { journey, clock } = await buildAppWithJourney();
      await journey.uploadStationaryPoints(ORIGIN, 5 * MINUTE_MS);
      clock.advanceTime(1_000);
      await journey.reportCheckIn('ok');

      expect(
        (await journey.uploadStationaryPoints(ORIGIN, durationMs)).state,
      ).toBe(state);
    },
  );

  it('moves the overdue deadline to 15 min after ok', async () => {
    const { journey, clock } = await buildAppWithJourney();
    clock.advanceTime(120 * MINUTE_MS);

    expect((await journey.reportCheckIn('ok')).overdueAt).toBe(
      '2027-01-08T00:15:00.000Z',
    );
  });
});

describe('rerouting', () => {
  async function buildAppOffRoute() {
    const testApp = await buildAppWithJourney();
    await testApp.journey.uploadStationaryPoints(DETOUR, 2 * MINUTE_MS);
    return testApp;
  }

  /** Runs `operation` while the next route is being planned. */
  function interceptRouting(routePlanner, operation) {
    const { planRoute } = routePlanner;
    vi.spyOn(routePlanner, 'planRoute').mockImplementationOnce(
      async request => {
        await operation();
        return planRoute(request);
      },
    );
  }

  it("plans a new route from the answer's point", async () => {
    const { journey, routePlanner, clock } = await buildAppOffRoute();
    const answerPosition = movePosition(DETOUR, 90, 20);
    clock.advanceTime(15_000);

    const status = await journey.reportCheckIn('ok', {
      point: journey.buildPoint(answerPosition),
    });

    expect(status.routeVersion).toBe(2);
    expect(routePlanner.requests.at(-1).origin).toEqual(answerPosition);
  });

  it('does not ring again on the new route', async () => {
    const { journey } = await buildAppOffRoute();
    await journey.reportCheckIn('ok');

    expect(
      (await journey.uploadStationaryPoints(DETOUR, 3 * MINUTE_MS)).state,
    ).toBe('active');
  });

  it('also follows "I\'m safe"', async () => {
    const { journey, advanceClock } = await buildAppOffRoute();
    await advanceClock(MINUTE_MS);

    expect((await journey.sendCommand('alert/resolve')).routeVersion).toBe(2);
  });

  it('keeps the route after an answer on it', async () => {
    const { journey } = await buildAppWithJourney();

    expect(
      (await journey.reportCheckIn('ok', { point: journey.buildPoint() }))
        .routeVersion,
    ).toBe(1);
  });

  it('keeps the route after "I need help"', async () => {
    const { journey } = await buildAppOffRoute();

    expect((await journey.reportCheckIn('help')).routeVersion).toBe(1);
  });

  it('goes on without a route when routing fails', async () => {
    const { journey, routePlanner } = await buildAppOffRoute();
    routePlanner.setOutcome('failure');

    await journey.reportCheckIn('ok');

    expect(await journey.getDetail()).toMatchObject({
      state: 'active',
      routeVersion: 2,
      routeGeometry: [],
    });
  });

  it('answers without a route when routing exceeds ROUTING_TIMEOUT_MS', async () => {
    const testApp = await buildTestApp({ settings: { ROUTING_TIMEOUT_MS: 1 } });
    const journey = await createJourney(testApp);
    await journey.uploadStationaryPoints(DETOUR, 2 * MINUTE_MS);
    interceptRouting(testApp.routePlanner, () => new Promise(() => {}));

    await journey.reportCheckIn('ok');

    expect((await journey.getDetail()).routeGeometry).toEqual([]);
  });

  it('lets an alert commit during routing', async () => {
    const { journey, routePlanner } = await buildAppOffRoute();
    interceptRouting(routePlanner, () => journey.sendCommand('alert'));

    expect(await journey.reportCheckIn('ok')).toMatchObject({
      state: 'escalated',
      routeVersion: 2,
    });
  });

  it('is completed once by a retry that overtakes the answer', async () => {
    const { journey, routePlanner } = await buildAppOffRoute();
    let retry;
    interceptRouting(
      routePlanner,
      async () => (retry = await journey.reportCheckIn('ok')),
    );

    const status = await journey.reportCheckIn('ok');

    expect([retry.routeVersion, status.routeVersion]).toEqual([2, 2]);
  });

  it('reaches a process that cached the old route', async () => {
    const testApp = await buildAppOffRoute();
    const { journey } = testApp;
    const peer = await buildPeerApp(testApp);

    await peer.app.inject({
      method: 'POST',
      url: `${journey.url}/checkin`,
      headers: journey.user.headers,
      payload: { outcome: 'ok', sequenceNumber: 1 },
    });

    expect(
      (await journey.uploadStationaryPoints(DETOUR, 3 * MINUTE_MS)).state,
    ).toBe('active');
  });
});
