import {
  buildTestApp,
  startTestJourney,
} from '../../../../../test/factories/services.factory';
import {
  buildTestJourney,
  DESTINATION,
  emitFix,
  getRequestedRoutes,
  getStoredText,
  getUpdateTitles,
  repeatFix,
  ROUTES,
  selectState,
  setOnline,
} from '../../../../../test/factories/simulation';
import { buildUser } from '../../../../../test/factories/user.factory';
import { buildSelfie } from '../../../../../test/fakes/fake-camera';
import { START_TIME_MS } from '../../../../../test/fakes/fake-clock';
import { buildErrorReply } from '../../../../../test/fakes/fake-server';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  toTimestamp,
} from '../../../../core/domain';
import { selectArrival } from '../../store/delivery.selector';
import {
  selectJourney,
  selectJourneyState,
} from '../../store/journey.selector';
import { selectIsAtDestinationDuringAlert } from '../../store/progress.selector';
import type { JourneyService } from '../journey.service';

jest.useFakeTimers();

describe.each([
  [
    'arrival',
    (journey: JourneyService) => journey.confirmArrival({ awaitSelfie: true }),
  ],
  ['cancellation', (journey: JourneyService) => journey.cancelJourney()],
])('%s', (_name, endJourney) => {
  async function endJourneyOffline() {
    const app = await buildTestJourney();
    await setOnline(app, false);
    await repeatFix(app, MINUTE_MS);
    await endJourney(app.services.journey);
    return app;
  }

  it('stops tracking at once, also offline', async () => {
    const { adapters } = await endJourneyOffline();

    expect(adapters.locationTracker.isTracking).toBe(false);
    expect(adapters.checkInNotifier.sharingNotice).toBeNull();
  });

  it('keeps the no-signal warning while unsent', async () => {
    const { adapters } = await endJourneyOffline();

    expect(adapters.checkInNotifier.noSignalWarning).not.toBeNull();
  });

  it('cancels the no-signal warning once confirmed', async () => {
    const app = await endJourneyOffline();

    await setOnline(app, true);

    expect(app.adapters.checkInNotifier.noSignalWarning).toBeNull();
  });

  it('leaves no coordinate in storage once confirmed', async () => {
    const app = await endJourneyOffline();

    await setOnline(app, true);

    expect(getStoredText(app)).not.toContain('lng');
  });

  it('is still sent after its screen was dismissed', async () => {
    const app = await endJourneyOffline();
    await app.services.journey.dismissJourney();

    await setOnline(app, true);

    expect(app.api.journey.endedAt).not.toBeNull();
    expect(selectState(app, selectJourney)).toBeNull();
  });
});

it.each([
  [30 * DAY_MS - 1, true],
  [30 * DAY_MS, false],
])(
  'a journey unsynced for %i ms has coordinates in storage: %s',
  async (elapsedMs, expected) => {
    const app = await buildTestJourney();
    await setOnline(app, false);
    await emitFix(app, 0);
    await app.services.journey.cancelJourney();

    await app.adapters.clock.advanceTime(elapsedMs);

    expect(getStoredText(app).includes('lng')).toBe(expected);
  },
);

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

  it('that the server detected stops tracking', async () => {
    const app = await buildTestJourney();
    app.api.applyCommand({
      type: 'arrive',
      isAutomatic: true,
      occurredAt: toTimestamp(START_TIME_MS),
    });

    await emitFix(app, 15_000);

    expect(app.adapters.locationTracker.isTracking).toBe(false);
    expect(selectState(app, selectArrival)).toMatchObject({
      isAutomatic: true,
      delivery: 'sent',
    });
  });

  it('after the server escalated resumes tracking and asks the traveller', async () => {
    const app = await arriveOfflineAfterEscalation();

    await setOnline(app, true);

    expect(app.adapters.locationTracker.isTracking).toBe(true);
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

describe('selfie', () => {
  async function arriveForSelfie({ isOnline = true } = {}) {
    const app = await buildTestJourney();
    await setOnline(app, isOnline);
    await app.services.journey.confirmArrival({ awaitSelfie: true });
    return app;
  }

  it('upload ends the wait', async () => {
    const app = await arriveForSelfie();

    await app.services.journey.uploadSelfie(buildSelfie());

    expect(selectState(app, selectArrival)).toMatchObject({
      isAwaitingSelfie: false,
      delivery: 'sent',
    });
  });

  it('skip ends the wait', async () => {
    const app = await arriveForSelfie();

    await app.services.journey.skipSelfie();

    expect(app.api.journey.selfieDeadlineAt).toBeNull();
  });

  it('skip made offline is shown as unsent', async () => {
    const app = await arriveForSelfie();
    await setOnline(app, false);

    await app.services.journey.skipSelfie();

    expect(selectState(app, selectArrival)).toMatchObject({
      isAwaitingSelfie: false,
      delivery: 'sending',
    });
  });

  it('wait ends on the phone when it has ended on the server', async () => {
    const app = await arriveForSelfie();
    app.api.journey.selfieDeadlineAt = null;

    await app.adapters.clock.advanceTime(15_000);

    expect(selectState(app, selectArrival)?.isAwaitingSelfie).toBe(false);
  });

  it('upload that fails keeps the arrival', async () => {
    const app = await arriveForSelfie();
    app.server.setReply(ROUTES.selfie, buildErrorReply(413, 'selfieTooLarge'));

    await expect(
      app.services.journey.uploadSelfie(buildSelfie()),
    ).rejects.toMatchObject({ code: 'selfieTooLarge' });

    expect(selectState(app, selectArrival)).toMatchObject({
      isAwaitingSelfie: true,
      delivery: 'sent',
    });
  });

  it('is not uploaded before the arrival is confirmed', async () => {
    const app = await arriveForSelfie({ isOnline: false });

    await expect(
      app.services.journey.uploadSelfie(buildSelfie()),
    ).rejects.toMatchObject({ code: 'offline' });

    expect(getRequestedRoutes(app)).not.toContain(ROUTES.selfie);
  });
});
