import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import {
  buildAppWithJourney,
  buildStartRequest,
  createJourney,
  DESTINATION,
  getRecipientToken,
  ORIGIN,
} from '../../../../test/support/journey.factory.ts';
import { consumeAllUsesButOne } from '../../../../test/support/rate-limit.ts';
import { buildTestApp } from '../../../../test/support/test-app.ts';
import {
  createTrustedPerson,
  createUser,
} from '../../../../test/support/user.factory.ts';

async function buildAppWithTraveller() {
  const testApp = await buildTestApp();
  const user = await createUser(testApp);
  const person = await createTrustedPerson(user);
  const requestStart = (fields = {}) =>
    user.sendRequest(
      'POST',
      '/journeys',
      buildStartRequest({ trustedPersonIds: [person.id], ...fields }),
    );
  return { ...testApp, user, person, requestStart };
}

describe('POST /journeys', () => {
  it('starts an active journey on the planned route', async () => {
    const { journey } = await buildAppWithJourney();

    expect(journey).toMatchObject({
      state: 'active',
      destination: DESTINATION,
      distanceM: 3_000,
      routeGeometry: [ORIGIN, { lat: expect.closeTo(DESTINATION.lat, 5) }],
      shareUrl: `https://waylight.test/t/${journey.shareToken}`,
    });
  });

  it('gives each recipient a link of their own', async () => {
    const testApp = await buildAppWithJourney({ recipientCount: 2 });
    const { recipients, shareToken } = testApp.journey;

    const tokens = recipients.map(({ phoneE164 }) =>
      getRecipientToken(testApp, phoneE164),
    );

    expect(new Set([...tokens, shareToken]).size).toBe(3);
  });

  it("names the destination and the journey's local time in the start message", async () => {
    const { messageSender } = await buildAppWithJourney({
      timeZone: 'Europe/Madrid',
    });

    expect(messageSender.messages[0].text).toMatch(/Harbour Park.*23:00/);
  });

  it('answers a retry with the same journey and no second message', async () => {
    const { journey, messageSender, processDueWork } =
      await buildAppWithJourney({ id: randomUUID() });

    const retry = await journey.user.sendRequest(
      'POST',
      '/journeys',
      journey.startRequest,
    );
    await processDueWork();

    expect(retry.json().shareToken).toBe(journey.shareToken);
    expect(messageSender.messages).toHaveLength(1);
  });

  it('answers a retry without routing again', async () => {
    const { journey, services } = await buildAppWithJourney({
      id: randomUUID(),
    });
    const planRoute = vi.spyOn(services.routePlanner, 'planRoute');

    await journey.user.sendRequest('POST', '/journeys', journey.startRequest);

    expect(planRoute).not.toHaveBeenCalled();
  });

  it("refuses the id of another user's journey", async () => {
    const testApp = await buildAppWithTraveller();
    const { id } = await createJourney(testApp);

    expect((await testApp.requestStart({ id })).json()).toEqual({
      code: 'invalidRequest',
      message: 'id is already in use.',
    });
  });

  it("refuses another user's trusted person", async () => {
    const testApp = await buildAppWithTraveller();
    const foreignPerson = await createTrustedPerson(await createUser(testApp));

    const response = await testApp.requestStart({
      trustedPersonIds: [testApp.person.id, foreignPerson.id],
    });

    expect(response.statusCode).toBe(404);
  });

  it('skips a person who opted out', async () => {
    const { user, person, services, requestStart } =
      await buildAppWithTraveller();
    const optedOutPerson = await createTrustedPerson(user);
    await services.messaging.receiveMessage({
      from: optedOutPerson.phoneE164,
      channel: 'sms',
      text: 'STOP',
    });

    const response = await requestStart({
      trustedPersonIds: [person.id, optedOutPerson.id],
    });

    expect(response.json().recipients).toMatchObject([
      { trustedPersonId: person.id },
    ]);
  });

  it.each([
    ['no recipient', { trustedPersonIds: [] }, 'noRecipients'],
    ['an unknown time zone', { timeZone: 'Mars/Olympus' }, 'invalidRequest'],
    [
      'a blank destination label',
      { destination: { ...DESTINATION, label: ' ' } },
      'invalidRequest',
    ],
  ])('refuses a journey with %s', async (_name, fields, code) => {
    const { requestStart, database } = await buildAppWithTraveller();

    expect((await requestStart(fields)).json().code).toBe(code);
    expect(
      await database.selectFrom('journeys').select('id').execute(),
    ).toEqual([]);
  });

  it.each(['noRoute', 'failure'] as const)(
    'starts with an estimate when routing gives %s',
    async outcome => {
      const { routePlanner, requestStart } = await buildAppWithTraveller();
      routePlanner.setOutcome(outcome);

      expect((await requestStart()).json()).toMatchObject({
        routeGeometry: [],
        etaAt: '2027-01-07T22:50:00.000Z',
      });
    },
  );
});

describe('the daily limit', () => {
  async function startLastAllowedJourney() {
    const testApp = await buildAppWithTraveller();
    await consumeAllUsesButOne(testApp, 'journeysPerUser', testApp.user.id);
    return {
      ...testApp,
      url: `/journeys/${(await testApp.requestStart()).json().id}`,
    };
  }

  it('refuses the journey after the last allowed one', async () => {
    const { user, url, requestStart } = await startLastAllowedJourney();
    await user.sendRequest('POST', `${url}/cancel`);

    expect((await requestStart()).statusCode).toBe(429);
  });

  it('does not apply to an alert', async () => {
    const { user, url } = await startLastAllowedJourney();

    expect((await user.sendRequest('POST', `${url}/alert`)).json().state).toBe(
      'escalated',
    );
  });
});
