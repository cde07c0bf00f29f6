import { buildRecipient } from '../../../../../test/factories/journey.factory';
import {
  buildTestJourney,
  cancelJourneyOnServer,
  emitFix,
  getUpdateTitles,
  ROUTES,
  selectState,
  setOnline,
} from '../../../../../test/factories/simulation';
import {
  buildErrorReply,
  StatusReply,
} from '../../../../../test/fakes/fake-server';
import { selectAlert } from '../../store/delivery.selector';
import { selectJourney } from '../../store/journey.selector';

jest.useFakeTimers();

describe('rejected alert', () => {
  async function sendAlertAfterEnd() {
    const app = await buildTestJourney();
    await emitFix(app, 0);
    cancelJourneyOnServer(app);
    await app.services.journey.sendAlert();
    return app;
  }

  it('is reported when the journey had ended', async () => {
    const app = await sendAlertAfterEnd();

    expect(selectState(app, selectAlert)?.delivery).toBe('rejected');
  });

  it('is notified', async () => {
    const app = await sendAlertAfterEnd();

    expect(getUpdateTitles(app)).toEqual(['Your alert was not sent']);
  });

  it('is reported when the journey had been deleted', async () => {
    const app = await buildTestJourney();
    app.server.setReply(ROUTES.alert, buildErrorReply(404, 'notFound'));

    await app.services.journey.sendAlert();

    expect(selectState(app, selectAlert)?.delivery).toBe('rejected');
  });

  it('can be sent by SMS with the last position', async () => {
    const app = await sendAlertAfterEnd();

    await app.services.journey.composeFallbackSms();

    expect(app.adapters.shareSheet.composedMessages[0]?.text).toContain(
      '28.13000, -15.44000',
    );
  });

  it('is erased with the journey when dismissed', async () => {
    const app = await sendAlertAfterEnd();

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

  it('omits a deleted person whom a late status still lists', async () => {
    const app = await buildTestJourney();
    app.server.setReply(
      'DELETE /trusted-people/person-Mum',
      new StatusReply(204),
    );
    await app.services.repositories.trustedPeople.deletePerson('person-Mum');
    await app.services.journey.retrySync();

    await app.services.journey.composeFallbackSms();

    expect(app.adapters.shareSheet.composedMessages).toMatchObject([
      { phoneNumbers: ['+447700900202'] },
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
