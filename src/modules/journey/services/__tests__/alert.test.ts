import { getPosition } from '../../../../../test/factories/location.factory';
import {
  blockNextRequest,
  buildTestJourney,
  DESTINATION,
  emitFix,
  getUpdateTitles,
  relaunchApp,
  repeatFix,
  ROUTES,
  selectState,
  setOnline,
} from '../../../../../test/factories/simulation';
import { START_TIME_MS } from '../../../../../test/fakes/fake-clock';
import { MINUTE_MS, toTimestamp } from '../../../../core/domain';
import { selectAlert } from '../../store/delivery.selector';
import { selectJourneyState } from '../../store/journey.selector';

jest.useFakeTimers();

describe('manual alert', () => {
  it("is sent from the sharing notice's action", async () => {
    const app = await buildTestJourney();

    await app.adapters.checkInNotifier.emitAction({ type: 'manualAlert' });

    expect(selectState(app, selectAlert)).toMatchObject({
      cause: 'manual',
      delivery: 'sent',
    });
  });

  it('is not shown as sent before the server confirms it', async () => {
    const app = await buildTestJourney();
    const blockedRequest = blockNextRequest(app, ROUTES.alert);

    void app.services.journey.sendAlert();
    await blockedRequest;

    expect(selectState(app, selectAlert)?.delivery).toBe('sending');
  });

  it.each([
    [4999, 'sending'],
    [5000, 'delayed'],
  ])('unsent for %i ms is %s', async (elapsedMs, expectedDelivery) => {
    const app = await buildTestJourney();
    await setOnline(app, false);
    await app.services.journey.sendAlert();

    await app.adapters.clock.advanceTime(elapsedMs);

    expect(selectState(app, selectAlert)?.delivery).toBe(expectedDelivery);
  });

  it('carries the position at the time of sending', async () => {
    const app = await buildTestJourney();
    await setOnline(app, false);
    await emitFix(app, 0);
    await app.services.journey.sendAlert();
    await emitFix(app, 30_000, getPosition(40));

    await setOnline(app, true);

    expect(app.server.getRequestBodies(ROUTES.alert)).toMatchObject([
      { point: getPosition(40), occurredAt: toTimestamp(START_TIME_MS) },
    ]);
  });

  it('makes no sound once sent, also at the destination', async () => {
    const app = await buildTestJourney();

    await app.services.journey.sendAlert();
    await repeatFix(app, MINUTE_MS, DESTINATION);

    expect(getUpdateTitles(app)).toEqual([]);
  });

  it('replaces its "not sent yet" notification once sent', async () => {
    const app = await buildTestJourney();
    await setOnline(app, false);
    await app.services.journey.sendAlert();
    await app.adapters.clock.advanceTime(5000);

    await setOnline(app, true);

    expect(getUpdateTitles(app)).toEqual([
      'Alert not sent yet',
      'Your people were alerted',
    ]);
  });

  it('keeps the background task of its notification action alive until it is shown as not sent', async () => {
    const app = await buildTestJourney();
    await setOnline(app, false);
    const titlesAtTaskEnd = app.adapters.checkInNotifier
      .emitAction({ type: 'manualAlert' })
      .then(() => getUpdateTitles(app));
    await jest.advanceTimersByTimeAsync(0);

    await app.adapters.clock.advanceTime(5000);

    expect(await titlesAtTaskEnd).toEqual(['Alert not sent yet']);
  });

  it('replaces an unsent automatic arrival', async () => {
    const app = await buildTestJourney();
    await setOnline(app, false);
    await repeatFix(app, MINUTE_MS, DESTINATION);
    await app.services.journey.sendAlert();

    await setOnline(app, true);

    expect(app.api.journey.state).toBe('escalated');
  });

  it('is sent although storage is full', async () => {
    const app = await buildTestJourney();
    jest
      .spyOn(app.adapters.keyValueStorage, 'setItem')
      .mockRejectedValue(new Error('Disk full'));
    const consoleError = jest.spyOn(console, 'error').mockImplementation();

    await emitFix(app, 0);
    await app.services.journey.sendAlert();

    expect(app.api.journey.state).toBe('escalated');
    consoleError.mockRestore();
  });
});

describe(`"I'm safe"`, () => {
  it('resolves the alert', async () => {
    const app = await buildTestJourney();
    await app.services.journey.sendAlert();

    await app.services.journey.resolveAlert();

    expect(app.api.journey.state).toBe('active');
    expect(selectState(app, selectAlert)).toBeNull();
  });

  it('is never dated before the alert on screen', async () => {
    const occurredAt = toTimestamp(START_TIME_MS + 2000);
    const app = await buildTestJourney({
      state: 'escalated',
      alert: { cause: 'noSignal', occurredAt, missedSequenceNumber: null },
    });

    await app.services.journey.resolveAlert();

    expect(app.server.getRequestBodies(ROUTES.resolve)).toMatchObject([
      { occurredAt },
    ]);
  });

  it('given offline leaves a later alert of the server open', async () => {
    const app = await buildTestJourney();
    await setOnline(app, false);
    await app.services.journey.sendAlert();
    await app.services.journey.resolveAlert();
    await app.adapters.clock.advanceTime(10 * MINUTE_MS);
    app.api.applyCommand({ type: 'noSignal' });

    await setOnline(app, true);

    expect(selectState(app, selectJourneyState)).toBe('escalated');
    expect(getUpdateTitles(app)).toContain('Your people were alerted');
  });
});

describe('alert that the server raised', () => {
  async function buildEscalatedJourney() {
    const app = await buildTestJourney();
    app.api.applyCommand({ type: 'noSignal' });
    await app.services.journey.retrySync();
    return app;
  }

  it('is notified once', async () => {
    const app = await buildEscalatedJourney();

    await repeatFix(app, MINUTE_MS);

    expect(getUpdateTitles(app)).toEqual(['Your people were alerted']);
  });

  it('is not notified again after a restart', async () => {
    const app = await relaunchApp(await buildEscalatedJourney());

    expect(getUpdateTitles(app)).toEqual([]);
  });

  it('is notified again at the destination', async () => {
    const app = await buildEscalatedJourney();

    await repeatFix(app, 2 * MINUTE_MS, DESTINATION);

    expect(getUpdateTitles(app)).toEqual([
      'Your people were alerted',
      'Have you arrived?',
    ]);
  });

  it('is not resolved by reaching the destination', async () => {
    const app = await buildEscalatedJourney();

    await repeatFix(app, 2 * MINUTE_MS, DESTINATION);

    expect(selectState(app, selectJourneyState)).toBe('escalated');
  });
});
