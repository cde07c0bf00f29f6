import { buildRecipient } from '../../../../../test/factories/journey.factory';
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
import {
  buildErrorReply,
  StatusReply,
} from '../../../../../test/fakes/fake-server';
import { MINUTE_MS, toTimestamp } from '../../../../core/domain';
import { selectAlert } from '../../store/delivery.selector';
import {
  selectJourney,
  selectJourneyState,
} from '../../store/journey.selector';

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

describe('rejected alert', () => {
  async function buildEndedJourney() {
    const app = await buildTestJourney();
    await emitFix(app, 0);
    app.api.applyCommand({
      type: 'cancel',
      occurredAt: toTimestamp(START_TIME_MS),
    });
    await app.services.journey.sendAlert();
    return app;
  }

  it('is reported when the journey had ended', async () => {
    const app = await buildEndedJourney();

    expect(selectState(app, selectAlert)?.delivery).toBe('rejected');
    expect(getUpdateTitles(app)).toEqual(['Your alert was not sent']);
  });

  it('is reported when the journey had been deleted', async () => {
    const app = await buildTestJourney();
    app.server.setReply(ROUTES.alert, buildErrorReply(404, 'notFound'));

    await app.services.journey.sendAlert();

    expect(selectState(app, selectAlert)?.delivery).toBe('rejected');
  });

  it('can be sent by SMS with the last position', async () => {
    const app = await buildEndedJourney();

    await app.services.journey.composeFallbackSms();

    expect(app.adapters.shareSheet.composedMessages[0]?.text).toContain(
      '28.13000, -15.44000',
    );
  });

  it('is erased with the journey when dismissed', async () => {
    const app = await buildEndedJourney();

    await app.services.journey.dismissJourney();

    expect(selectState(app, selectJourney)).toBeNull();
  });
});

describe('SMS composer', () => {
  it('gets the alert text with the position', async () => {
    const app = await buildTestJourney();
    await setOnline(app, false);
    await emitFix(app, 0, { accuracyM: 12 });
    await app.services.journey.sendAlert();

    await app.services.journey.composeFallbackSms();

    expect(app.adapters.shareSheet.composedMessages[0]?.text).toMatch(
      /Maya may need help.*28\.13000, -15\.44000 \(within 12 m/s,
    );
  });

  it('omits people who opted out or were removed', async () => {
    const app = await buildTestJourney({
      recipients: [
        buildRecipient({ phoneE164: '+447700900001' }),
        buildRecipient({ optedOut: true }),
        buildRecipient({ revoked: true }),
      ],
    });
    await app.services.journey.sendAlert();

    await app.services.journey.composeFallbackSms();

    expect(app.adapters.shareSheet.composedMessages[0]?.phoneNumbers).toEqual([
      '+447700900001',
    ]);
  });

  it('omits a person who was deleted just before the phone went offline', async () => {
    const app = await buildTestJourney();
    app.server.setReply(
      'DELETE /trusted-people/person-Mum',
      new StatusReply(204),
    );
    await app.services.repositories.trustedPeople.deletePerson('person-Mum');
    await setOnline(app, false);
    await app.services.journey.sendAlert();

    await app.services.journey.composeFallbackSms();

    expect(app.adapters.shareSheet.composedMessages[0]?.phoneNumbers).toEqual([
      '+447700900202',
    ]);
  });
});
