import {
  buildTestJourney,
  emitFix,
  restartProcess,
  selectState,
  setOnline,
  type TestJourney,
} from '../../../../../test/factories/simulation';
import { selectIsRestored } from '../../../sync/store/sync.selector';

jest.useFakeTimers();

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

/** Does not wait for the listeners, which a blocked storage keeps pending. */
async function emitTicks({ adapters }: TestJourney, tickCount: number) {
  await flushPromises();
  for (let index = 0; index < tickCount; index++) {
    void adapters.clock.advanceTime(1000);
    await flushPromises();
  }
}

describe('storage that is unreadable at launch', () => {
  async function launchWithUnsentWork() {
    const previousApp = await buildTestJourney();
    await setOnline(previousApp, false);
    await emitFix(previousApp, 0);
    await previousApp.services.journey.sendAlert();
    previousApp.server.isReachable = true;
    previousApp.adapters.keyValueStorage.isReadable = false;
    const app = restartProcess(previousApp);
    void app.services.launch();
    await flushPromises();
    return app;
  }

  it('keeps the unsent alert for the next read', async () => {
    const app = await launchWithUnsentWork();

    app.adapters.keyValueStorage.isReadable = true;
    await emitTicks(app, 1);

    expect(app.api.journey.state).toBe('escalated');
  });

  it('keeps the unsent points for the next read', async () => {
    const app = await launchWithUnsentWork();

    app.adapters.keyValueStorage.isReadable = true;
    await emitTicks(app, 1);

    expect(app.api.receivedPoints).toHaveLength(1);
  });

  it('does not stop the tracker', async () => {
    const app = await launchWithUnsentWork();

    expect(app.adapters.locationTracker.isTracking).toBe(true);
  });

  it.each([
    [9, false],
    [10, true],
  ])(
    'after %i retries lets the app start without its data: %s',
    async (retryCount, isRestored) => {
      const app = await launchWithUnsentWork();

      await emitTicks(app, retryCount);

      expect(selectState(app, selectIsRestored)).toBe(isRestored);
    },
  );
});

describe('storage write that never settles', () => {
  async function buildJourneyWithBlockedWrites() {
    const app = await buildTestJourney();
    jest
      .spyOn(app.adapters.keyValueStorage, 'setItem')
      .mockReturnValue(new Promise(() => {}));
    return app;
  }

  it('delays an alert by one tick at most', async () => {
    const app = await buildJourneyWithBlockedWrites();

    void app.services.journey.sendAlert();
    await emitTicks(app, 1);

    expect(app.api.journey.state).toBe('escalated');
  });

  it('does not keep a fix from ringing a due check-in', async () => {
    const app = await buildJourneyWithBlockedWrites();

    for (let minuteCount = 0; minuteCount <= 5; minuteCount++) {
      void emitFix(app, 60_000);
      await flushPromises();
    }

    expect(app.adapters.checkInNotifier.activeRing?.sequenceNumber).toBe(1);
  });
});
