import { describe, expect, it } from 'vitest';
import {
  buildAppWithJourney,
  getRecipientToken,
  getShareState,
} from '../../../../test/support/journey.factory.ts';

describe('the recipients of a status', () => {
  it('show the delivery status of the latest message', async () => {
    const { journey } = await buildAppWithJourney();

    expect((await journey.uploadPoint()).recipients).toMatchObject([
      {
        name: 'Jo',
        channel: 'whatsapp',
        lastMessageKind: 'start',
        lastMessageStatus: 'delivered',
        optedOut: false,
        revoked: false,
      },
    ]);
  });

  it('show a STOP at once', async () => {
    const { journey, services } = await buildAppWithJourney();

    await services.messaging.receiveMessage({
      from: journey.recipients[0].phoneE164,
      channel: 'sms',
      text: 'STOP',
    });

    expect((await journey.uploadPoint()).recipients).toMatchObject([
      { optedOut: true, lastMessageStatus: 'optedOut' },
    ]);
  });
});

describe('deleting a trusted person during a journey', () => {
  const deleteFirstPerson = journey =>
    journey.user.sendRequest(
      'DELETE',
      `/trusted-people/${journey.trustedPeople[0].id}`,
    );

  it('ends their link and no other', async () => {
    const testApp = await buildAppWithJourney({ recipientCount: 2 });

    await deleteFirstPerson(testApp.journey);

    const states = testApp.journey.recipients.map(({ phoneE164 }) =>
      getShareState(testApp, getRecipientToken(testApp, phoneE164)),
    );
    expect(await Promise.all(states)).toMatchObject([
      { state: 'ended' },
      { state: 'active' },
    ]);
  });

  it('marks them as revoked', async () => {
    const { journey } = await buildAppWithJourney({ recipientCount: 2 });

    await deleteFirstPerson(journey);

    expect((await journey.uploadPoint()).recipients).toMatchObject([
      { revoked: true, trustedPersonId: null },
      { revoked: false },
    ]);
  });

  it('sends them no later alert', async () => {
    const { journey } = await buildAppWithJourney({ recipientCount: 2 });
    await deleteFirstPerson(journey);

    await journey.sendCommand('alert');

    expect(await journey.listMessages()).toMatchObject([
      { to: journey.recipients[1].phoneE164 },
    ]);
  });

  it('cancels their queued alert', async () => {
    const { journey } = await buildAppWithJourney();
    await journey.sendCommand('alert');

    await deleteFirstPerson(journey);

    expect(await journey.listMessages()).toEqual([]);
  });
});

describe('editing a trusted person during a journey', () => {
  it.each([
    ['number', 'ended', { phoneNumber: '+447700900456' }],
    ['name', 'active', { name: 'Zoe' }],
  ])('with a new %s leaves their link %s', async (_field, state, fields) => {
    const testApp = await buildAppWithJourney();
    const [{ id, name, phoneE164, channel }] = testApp.journey.trustedPeople;

    const response = await testApp.journey.user.sendRequest(
      'PUT',
      `/trusted-people/${id}`,
      { name, phoneNumber: phoneE164, channel, ...fields },
    );

    expect(response.statusCode).toBe(200);
    expect(
      await getShareState(testApp, getRecipientToken(testApp, phoneE164)),
    ).toMatchObject({ state });
  });
});
