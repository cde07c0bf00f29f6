import {
  buildTestApp,
  startTestJourney,
} from '../../../../../test/factories/services.factory';
import {
  buildTestJourney,
  DESTINATION,
  emitFix,
  getUpdateTitles,
  repeatFix,
  ROUTES,
  selectState,
  setOnline,
} from '../../../../../test/factories/simulation';
import { buildUser } from '../../../../../test/factories/user.factory';
import { START_TIME_MS } from '../../../../../test/fakes/fake-clock';
import {
  buildErrorReply,
  type RequestHandler,
} from '../../../../../test/fakes/fake-server';
import { HOUR_MS, MINUTE_MS, toTimestamp } from '../../../../core/domain';
import { selectArrival } from '../../store/delivery.selector';
import { selectJourneyState } from '../../store/journey.selector';
import { selectIsAtDestinationDuringAlert } from '../../store/progress.selector';

jest.useFakeTimers();

describe('manual arrival', () => {
  it.each([
    [4999, 'sending'],
    [5000, 'delayed'],
  ])('unsent for %i ms is %s', async (elapsedMs, expectedDelivery) => {
    const app = await buildTestJourney();
    await setOnline(app, false);
    await app.services.journey.confirmArrival({ awaitSelfie: false });

    await app.adapters.clock.advanceTime(elapsedMs);

    expect(selectState(app, selectArrival)?.delivery).toBe(expectedDelivery);
  });

  it('replaces its "not sent yet" notification once sent', async () => {
    const app = await buildTestJourney();
    await setOnline(app, false);
    await app.services.journey.confirmArrival({ awaitSelfie: false });

    await setOnline(app, true);

    expect(getUpdateTitles(app)).toEqual([
      'Arrival not sent yet',
      "You've arrived",
    ]);
  });

  it('can be sent by SMS', async () => {
    const app = await buildTestJourney();
    await setOnline(app, false);
    await app.services.journey.confirmArrival({ awaitSelfie: false });

    await app.services.journey.composeFallbackSms();

    expect(app.adapters.shareSheet.composedMessages[0]?.text).toMatch(
      /Maya.*arrived.*Central Station/,
    );
  });

  it.each([
    [HOUR_MS - 1, true],
    [HOUR_MS, false],
  ])(
    'undismissed for %i ms is still shown: %s',
    async (elapsedMs, expected) => {
      const app = await buildTestJourney();
      await app.services.journey.confirmArrival({ awaitSelfie: false });

      await app.adapters.clock.advanceTime(elapsedMs);

      expect(selectState(app, selectArrival) !== null).toBe(expected);
    },
  );
});

describe('automatic arrival', () => {
  async function arriveOfflineAfterEscalation() {
    const app = await buildTestApp({
      user: buildUser({ selfieDefault: true }),
    });
    const api = await startTestJourney(app);
    await setOnline(app, false);
    api.applyCommand({ type: 'noSignal' });
    await repeatFix(app, MINUTE_MS, DESTINATION);
    return { ...app, api };
  }

  async function receiveArrivalFromServer() {
    const app = await buildTestJourney();
    app.api.applyCommand({
      type: 'arrive',
      isAutomatic: true,
      occurredAt: toTimestamp(START_TIME_MS),
    });
    await emitFix(app, 15_000);
    return app;
  }

  it.each([
    [45_000, 'active'],
    [60_000, 'arrived'],
  ])(
    'after %i ms at the destination, offline, leaves the journey %s',
    async (durationMs, expectedState) => {
      const app = await buildTestJourney();
      await setOnline(app, false);

      await repeatFix(app, durationMs, DESTINATION);

      expect(selectState(app, selectJourneyState)).toBe(expectedState);
    },
  );

  it.each([true, false])(
    'waits for a selfie only if that is the default: %s',
    async selfieDefault => {
      const app = await buildTestApp({ user: buildUser({ selfieDefault }) });
      await startTestJourney(app);

      await repeatFix(app, MINUTE_MS, DESTINATION);

      expect(app.server.getRequestBodies(ROUTES.arrive)).toMatchObject([
        { isAutomatic: true, awaitSelfie: selfieDefault },
      ]);
    },
  );

  it.each([
    [true, "You've arrived"],
    [false, 'Arrival not sent yet'],
  ])(
    'with a connection (%s) is notified as "%s"',
    async (isOnline, expectedTitle) => {
      const app = await buildTestJourney();
      await setOnline(app, isOnline);

      await repeatFix(app, MINUTE_MS, DESTINATION);

      expect(getUpdateTitles(app)).toEqual([expectedTitle]);
    },
  );

  it('is sent while the tracker still runs', async () => {
    const app = await buildTestJourney();
    const trackingStates: boolean[] = [];
    const handleArrival: RequestHandler = app.server.setReply(
      ROUTES.arrive,
      request => {
        trackingStates.push(app.adapters.locationTracker.isTracking);
        return handleArrival(request);
      },
    );

    await repeatFix(app, MINUTE_MS, DESTINATION);

    expect(trackingStates).toEqual([true]);
  });

  it.each([true, false])(
    'stops the tracker after one attempt, with a connection: %s',
    async isOnline => {
      const app = await buildTestJourney();
      await setOnline(app, isOnline);

      await repeatFix(app, MINUTE_MS, DESTINATION);

      expect(app.adapters.locationTracker.isTracking).toBe(false);
    },
  );

  it('that the server refuses never stops the tracker', async () => {
    const app = await buildTestJourney();
    await repeatFix(app, 45_000, DESTINATION);
    app.api.applyCommand({ type: 'noSignal' });
    const stopTracking = jest.spyOn(
      app.adapters.locationTracker,
      'stopTracking',
    );

    await emitFix(app, 15_000, DESTINATION);

    expect(stopTracking).not.toHaveBeenCalled();
  });

  it('that the server detected stops tracking', async () => {
    const app = await receiveArrivalFromServer();

    expect(app.adapters.locationTracker.isTracking).toBe(false);
  });

  it('that the server detected is shown as sent', async () => {
    const app = await receiveArrivalFromServer();

    expect(selectState(app, selectArrival)).toMatchObject({
      isAutomatic: true,
      delivery: 'sent',
    });
  });

  it('after the server escalated resumes tracking', async () => {
    const app = await arriveOfflineAfterEscalation();

    await setOnline(app, true);

    expect(app.adapters.locationTracker.isTracking).toBe(true);
  });

  it('after the server escalated asks the traveller', async () => {
    const app = await arriveOfflineAfterEscalation();

    await setOnline(app, true);

    expect(selectState(app, selectIsAtDestinationDuringAlert)).toBe(true);
    expect(getUpdateTitles(app).at(-1)).toBe('Have you arrived?');
  });

  it('does not resolve an unseen alert when the selfie is skipped', async () => {
    const app = await arriveOfflineAfterEscalation();
    await app.services.journey.skipSelfie();

    await setOnline(app, true);

    expect(app.api.journey.state).toBe('escalated');
  });

  it('is not repeated at once after a 4xx reply', async () => {
    const app = await buildTestJourney();
    app.server.setReply(ROUTES.arrive, buildErrorReply(400, 'invalidRequest'));

    await repeatFix(app, MINUTE_MS, DESTINATION);

    expect(app.server.getRequestBodies(ROUTES.arrive)).toHaveLength(1);
  });
});
