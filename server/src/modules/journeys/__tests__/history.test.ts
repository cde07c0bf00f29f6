import { describe, expect, it } from 'vitest';
import {
  buildAppWithJourney,
  ORIGIN,
} from '../../../../test/support/journey.factory.ts';
import { createUser } from '../../../../test/support/user.factory.ts';

describe('GET /journeys', () => {
  it('lists the last 10 journeys, newest first', async () => {
    const { journey } = await buildAppWithJourney();
    const { sendRequest } = journey.user;
    const ids = [journey.id];
    while (ids.length < 11) {
      await sendRequest('POST', `/journeys/${ids[0]}/cancel`);
      ids.unshift(
        (await sendRequest('POST', '/journeys', journey.startRequest)).json()
          .id,
      );
    }

    const { journeys } = (await sendRequest('GET', '/journeys')).json();

    expect(journeys.map(({ id }) => id)).toEqual(ids.slice(0, 10));
  });

  it('marks a journey that had an alert', async () => {
    const { journey } = await buildAppWithJourney();
    await journey.sendCommand('alert');
    await journey.sendCommand('arrive');

    const response = await journey.user.sendRequest('GET', '/journeys');

    expect(response.json().journeys).toMatchObject([
      { state: 'arrived', hadAlert: true },
    ]);
  });
});

describe('GET /journeys/current', () => {
  it('returns the open journey', async () => {
    const { journey } = await buildAppWithJourney();

    expect(
      (await journey.user.sendRequest('GET', '/journeys/current')).json().id,
    ).toBe(journey.id);
  });

  it.each([
    [0, false],
    [1, true],
  ])(
    'after %i points gives hasPosition %s',
    async (pointCount, hasPosition) => {
      const { journey } = await buildAppWithJourney();
      await journey.sendCommand('points', {
        points: [journey.buildPoint()].slice(0, pointCount),
      });

      expect(
        (await journey.user.sendRequest('GET', '/journeys/current')).json(),
      ).toMatchObject({ hasPosition });
    },
  );

  it('answers 204 after the journey has ended', async () => {
    const { journey } = await buildAppWithJourney();
    await journey.sendCommand('cancel');

    expect(
      (await journey.user.sendRequest('GET', '/journeys/current')).statusCode,
    ).toBe(204);
  });
});

describe('GET /journeys/:id', () => {
  it('gives each event its position and details', async () => {
    const { journey } = await buildAppWithJourney();
    await journey.reportCheckIn('help', {
      point: journey.buildPoint({ lat: 28.101 }),
    });

    const { events } = await journey.getDetail();

    expect(events[0]).toMatchObject({ type: 'started', ...ORIGIN });
    expect(events.at(-1)).toMatchObject({
      type: 'manualAlert',
      lat: 28.101,
      details: { cause: 'help' },
    });
  });

  it("does not find another user's journey", async () => {
    const testApp = await buildAppWithJourney();
    const otherUser = await createUser(testApp);

    expect(
      (await otherUser.sendRequest('GET', testApp.journey.url)).statusCode,
    ).toBe(404);
  });
});

describe('deletion', () => {
  it('refuses an open journey', async () => {
    const { journey } = await buildAppWithJourney();

    expect(
      (await journey.user.sendRequest('DELETE', journey.url)).statusCode,
    ).toBe(409);
  });

  it('removes an ended journey with its points', async () => {
    const { journey } = await buildAppWithJourney();
    await journey.uploadPoint();
    await journey.sendCommand('cancel');

    await journey.user.sendRequest('DELETE', journey.url);

    expect(
      (await journey.user.sendRequest('GET', '/journeys')).json().journeys,
    ).toEqual([]);
    expect(await journey.listStoredPoints()).toEqual([]);
  });

  it.each(['journey', 'account'])(
    'sends an arrival message that waited for a selfie when the %s is deleted',
    async target => {
      const { journey } = await buildAppWithJourney();
      await journey.sendCommand('arrive', { awaitSelfie: true });

      await journey.user.sendRequest(
        'DELETE',
        target === 'journey' ? journey.url : '/me',
      );

      expect(await journey.listMessages()).toMatchObject([{ kind: 'arrived' }]);
    },
  );
});
