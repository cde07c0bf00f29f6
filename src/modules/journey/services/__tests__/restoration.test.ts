import {
  buildTestApp,
  openJourneyOnServer,
} from '../../../../../test/factories/services.factory';
import {
  blockNextRequest,
  buildRingingJourney,
  buildTestJourney,
  cancelJourneyOnServer,
  emitFix,
  relaunchApp,
  repeatFix,
  restartProcess,
  ROUTES,
  selectState,
  setOnline,
} from '../../../../../test/factories/simulation';
import { buildErrorReply } from '../../../../../test/fakes/fake-server';
import { MINUTE_MS } from '../../../../core/domain';
import { selectJourney } from '../../store/journey.selector';

// The timers never run, as in the background on Android.
jest.useFakeTimers();

describe('launch', () => {
  it('restores the journey and its tracking offline', async () => {
    const previousApp = await buildTestJourney();
    await setOnline(previousApp, false);
    previousApp.adapters.locationTracker.isTracking = false;

    const app = await relaunchApp(previousApp);

    expect(app.adapters.locationTracker.isTracking).toBe(true);
  });

  it('stops tracking without an open journey', async () => {
    const previousApp = await buildTestApp();
    previousApp.adapters.locationTracker.isTracking = true;

    const app = await relaunchApp(previousApp);

    expect(app.adapters.locationTracker.isTracking).toBe(false);
  });

  it('sends an alert that was in flight when the process ended', async () => {
    const previousApp = await buildTestJourney();
    const blockedRequest = blockNextRequest(previousApp, ROUTES.alert);
    void previousApp.services.journey.sendAlert();
    await blockedRequest;

    const app = await relaunchApp(previousApp);

    expect(app.api.journey.state).toBe('escalated');
  });

  it('uploads the stored points', async () => {
    const previousApp = await buildTestJourney();
    await setOnline(previousApp, false);
    await repeatFix(previousApp, MINUTE_MS);
    previousApp.server.isReachable = true;

    const app = await relaunchApp(previousApp);

    expect(app.api.receivedPoints).toHaveLength(5);
  });

  it('resumes a ring for its remaining time', async () => {
    const previousApp = await buildRingingJourney({ isOnline: false });
    await previousApp.adapters.clock.advanceTime(20_000);

    const app = await relaunchApp(previousApp);

    expect(app.adapters.checkInNotifier.startedRings).toMatchObject([
      { sequenceNumber: 1, timeoutMs: 40_000 },
    ]);
  });

  it('does not ring an answered check-in again', async () => {
    const previousApp = await buildRingingJourney();
    await setOnline(previousApp, false);
    await previousApp.services.checkIn.answerCheckIn(1, 'ok');

    const app = await relaunchApp(previousApp);

    expect(app.adapters.checkInNotifier.startedRings).toEqual([]);
  });

  it('reports a check-in that timed out while the app was closed', async () => {
    const previousApp = await buildRingingJourney();
    const { clock } = previousApp.adapters;
    clock.setTimeMs(clock.getTimeMs() + MINUTE_MS);

    const app = await relaunchApp(previousApp);

    expect(app.api.journey.state).toBe('escalated');
  });

  it('loads an open journey that only the server knows', async () => {
    const previousApp = await buildTestApp();
    openJourneyOnServer(previousApp);

    const app = await relaunchApp(previousApp);

    expect(app.adapters.locationTracker.isTracking).toBe(true);
  });

  it('ends a journey that was cancelled elsewhere', async () => {
    const previousApp = await buildTestJourney();
    cancelJourneyOnServer(previousApp);

    const app = await relaunchApp(previousApp);

    expect(selectState(app, selectJourney)).toBeNull();
    expect(app.adapters.locationTracker.isTracking).toBe(false);
  });

  it('ends a journey that was deleted elsewhere', async () => {
    const previousApp = await buildTestJourney();
    previousApp.server.setReply(
      ROUTES.points,
      buildErrorReply(404, 'notFound'),
    );

    const app = await relaunchApp(previousApp);

    expect(selectState(app, selectJourney)).toBeNull();
  });
});

describe('headless event', () => {
  it('uploads a fix', async () => {
    const app = restartProcess(await buildTestJourney());

    await emitFix(app, 15_000);

    expect(app.api.receivedPoints).toHaveLength(1);
  });

  it('rings for a stop that began in the previous process', async () => {
    const previousApp = await buildTestJourney();
    await repeatFix(previousApp, 5 * MINUTE_MS - 15_000);
    const app = restartProcess(previousApp);

    await emitFix(app, 15_000);

    expect(app.adapters.checkInNotifier.activeRing?.sequenceNumber).toBe(1);
  });

  it("sends the alert of a notification's action", async () => {
    const app = restartProcess(await buildTestJourney());

    await app.adapters.checkInNotifier.emitAction({ type: 'manualAlert' });

    expect(app.api.journey.state).toBe('escalated');
  });

  it('neither initializes nor restarts the tracker', async () => {
    const app = restartProcess(await buildTestJourney());
    const initialize = jest.spyOn(app.adapters.locationTracker, 'initialize');
    const startTracking = jest.spyOn(
      app.adapters.locationTracker,
      'startTracking',
    );

    await emitFix(app, 15_000);

    expect(initialize).not.toHaveBeenCalled();
    expect(startTracking).not.toHaveBeenCalled();
  });

  it('stops a tracker that runs without a journey', async () => {
    const app = restartProcess(await buildTestApp());
    app.adapters.locationTracker.isTracking = true;

    await emitFix(app, 0);

    expect(app.adapters.locationTracker.isTracking).toBe(false);
  });
});
