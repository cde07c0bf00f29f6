import { getPosition } from '../../../../../test/factories/location.factory';
import {
  buildRingingJourney,
  buildTestJourney,
  DESTINATION,
  openCheckInOnServer,
  repeatFix,
  ROUTES,
  selectState,
  setOnline,
  type TestJourney,
  triggerStopCheckIn,
} from '../../../../../test/factories/simulation';
import { buildErrorReply } from '../../../../../test/fakes/fake-server';
import { MINUTE_MS } from '../../../../core/domain';
import { selectJourneyState } from '../../../journey/store/journey.selector';
import { selectRoute } from '../../../journey/store/progress.selector';
import { selectRingingCheckIn } from '../../store/check-in.selector';

jest.useFakeTimers();

const OFF_ROUTE_POSITION = getPosition(0, 400);

function getRingNumbers({ adapters }: TestJourney) {
  return adapters.checkInNotifier.startedRings.map(ring => ring.sequenceNumber);
}

describe('detection on an offline phone', () => {
  it.each([
    ['walk', 5 * MINUTE_MS - 15_000, {}, undefined],
    ['walk', 5 * MINUTE_MS, {}, 'stop'],
    ['taxi', 8 * MINUTE_MS - 15_000, {}, undefined],
    ['taxi', 8 * MINUTE_MS, {}, 'stop'],
    ['walk', 2 * MINUTE_MS - 15_000, OFF_ROUTE_POSITION, undefined],
    ['walk', 2 * MINUTE_MS, OFF_ROUTE_POSITION, 'offRoute'],
  ] as const)(
    'on a %s, %i ms at %j gives the reason %s',
    async (mode, durationMs, position, expectedReason) => {
      const app = await buildTestJourney({ mode });
      await setOnline(app, false);

      await repeatFix(app, durationMs, position);

      expect(selectState(app, selectRingingCheckIn)?.reason).toBe(
        expectedReason,
      );
    },
  );

  it.each([
    [25 * MINUTE_MS - 1, undefined],
    [25 * MINUTE_MS, 'overdue'],
  ])(
    '%i ms into a 10 min walk without any fix gives the reason %s',
    async (elapsedMs, expectedReason) => {
      const app = await buildTestJourney({ durationS: 600 });
      await setOnline(app, false);

      await app.adapters.clock.advanceTime(elapsedMs);

      expect(selectState(app, selectRingingCheckIn)?.reason).toBe(
        expectedReason,
      );
    },
  );
});

describe('ring', () => {
  it('lasts 60 s, also offline', async () => {
    const app = await buildRingingJourney({ isOnline: false });

    expect(app.adapters.checkInNotifier.activeRing).toMatchObject({
      title: 'Are you OK?',
      timeoutMs: 60_000,
    });
  });

  it('lasts the remaining time of a check-in that the server opened', async () => {
    const app = await buildTestJourney();
    openCheckInOnServer(app);

    await app.adapters.clock.advanceTime(15_000);

    expect(app.adapters.checkInNotifier.activeRing?.timeoutMs).toBe(45_000);
  });

  it('starts once for a stop that both sides detect', async () => {
    const app = await buildRingingJourney({ isOnline: false });
    await app.adapters.clock.advanceTime(3000);
    openCheckInOnServer(app);

    await setOnline(app, true);

    expect(getRingNumbers(app)).toEqual([1]);
  });

  it('continues when the server refuses to open the check-in', async () => {
    const app = await buildTestJourney();
    app.server.setReply(ROUTES.checkIn, buildErrorReply(400, 'invalidRequest'));

    await triggerStopCheckIn(app);

    expect(getRingNumbers(app)).toEqual([1]);
    expect(app.adapters.checkInNotifier.activeRing).not.toBeNull();
  });

  it('does not start again when the server refuses the answer', async () => {
    const app = await buildRingingJourney();
    app.server.setReply(ROUTES.checkIn, buildErrorReply(400, 'invalidRequest'));

    await app.services.checkIn.answerCheckIn(1, 'ok');

    expect(app.adapters.checkInNotifier.activeRing).toBeNull();
  });

  it('stops when the journey ends', async () => {
    const app = await buildRingingJourney({ isOnline: false });

    await app.services.journey.cancelJourney();

    expect(app.adapters.checkInNotifier.activeRing).toBeNull();
  });
});

describe('answer', () => {
  async function answerOnNotification(outcome: 'ok' | 'help') {
    const app = await buildRingingJourney();
    await app.adapters.checkInNotifier.emitAction({
      type: 'checkInAnswer',
      outcome,
      sequenceNumber: 1,
    });
    return app;
  }

  it.each(['ok', 'help'] as const)(
    '"%s" on the notification stops the ring',
    async outcome => {
      const app = await answerOnNotification(outcome);

      expect(app.adapters.checkInNotifier.activeRing).toBeNull();
    },
  );

  it.each([
    ['ok', 'active'],
    ['help', 'escalated'],
  ] as const)(
    '"%s" on the notification leaves the server in %s',
    async (outcome, expectedState) => {
      const app = await answerOnNotification(outcome);

      expect(app.api.journey.state).toBe(expectedState);
    },
  );

  it('resumes the journey offline', async () => {
    const app = await buildRingingJourney({ isOnline: false });

    await app.services.checkIn.answerCheckIn(1, 'ok');

    expect(selectState(app, selectJourneyState)).toBe('active');
  });

  it('replaces its unsent pending command', async () => {
    const app = await buildRingingJourney({ isOnline: false });
    await app.services.checkIn.answerCheckIn(1, 'ok');

    await setOnline(app, true);

    expect(app.server.getRequestBodies(ROUTES.checkIn)).toMatchObject([
      { outcome: 'ok', sequenceNumber: 1, reason: 'stop' },
    ]);
  });

  it.each([
    [5 * MINUTE_MS, [1]],
    [5 * MINUTE_MS + 15_000, [1, 2]],
  ])(
    'restarts the stop timer at the next point: %i ms later the rings are %j',
    async (durationMs, expectedNumbers) => {
      const app = await buildRingingJourney({ isOnline: false });
      await app.services.checkIn.answerCheckIn(1, 'ok');

      await repeatFix(app, durationMs);

      expect(getRingNumbers(app)).toEqual(expectedNumbers);
    },
  );
});

describe('off-route rule after an answer', () => {
  async function buildOffRouteJourney() {
    const app = await buildTestJourney();
    await repeatFix(app, 2 * MINUTE_MS, OFF_ROUTE_POSITION);
    Object.assign(app.api.journey, {
      routeVersion: 2,
      routeGeometry: [OFF_ROUTE_POSITION, DESTINATION],
    });
    return app;
  }

  it('is suspended while the answer is unsent', async () => {
    const app = await buildOffRouteJourney();
    await setOnline(app, false);
    await app.services.checkIn.answerCheckIn(1, 'ok');

    await repeatFix(app, 4 * MINUTE_MS, OFF_ROUTE_POSITION);

    expect(getRingNumbers(app)).toEqual([1]);
  });

  it('reroutes from the position of an offline answer, not from a later one', async () => {
    const app = await buildOffRouteJourney();
    await setOnline(app, false);
    await app.services.checkIn.answerCheckIn(1, 'ok');
    await repeatFix(app, MINUTE_MS, getPosition(0, 900));

    await setOnline(app, true);

    expect(app.server.getRequestBodies(ROUTES.checkIn)).toMatchObject([
      { outcome: 'ok', point: OFF_ROUTE_POSITION },
    ]);
  });

  it('is suspended until the new route is fetched', async () => {
    const app = await buildOffRouteJourney();
    app.server.setReply(ROUTES.journey, buildErrorReply(500, 'internalError'));
    await app.services.checkIn.answerCheckIn(1, 'ok');

    await repeatFix(app, 4 * MINUTE_MS, OFF_ROUTE_POSITION);

    expect(getRingNumbers(app)).toEqual([1]);
  });

  it('fetches the route of a new routeVersion', async () => {
    const app = await buildOffRouteJourney();

    await app.services.checkIn.answerCheckIn(1, 'ok');

    expect(selectState(app, selectRoute)?.routeGeometry).toEqual([
      OFF_ROUTE_POSITION,
      DESTINATION,
    ]);
  });

  it('applies to the new route', async () => {
    const app = await buildOffRouteJourney();
    await app.services.checkIn.answerCheckIn(1, 'ok');

    await repeatFix(app, 3 * MINUTE_MS, getPosition(0, 900));

    expect(selectState(app, selectRingingCheckIn)).toMatchObject({
      sequenceNumber: 2,
      reason: 'offRoute',
    });
  });
});
