import polylineCodec from '@mapbox/polyline';
import { describe, expect, it } from 'vitest';
import {
  buildAppWithJourney,
  createJourney,
  DESTINATION,
  getRecipientToken,
  getShareState,
  ORIGIN,
} from '../../../../test/support/journey.factory.ts';
import { MINUTE_MS, movePosition } from '../../../domain/index.ts';
import { generateToken } from '../../../tokens.ts';

async function buildAppWithLink(options = {}) {
  const testApp = await buildAppWithJourney(options);
  const token = getRecipientToken(
    testApp,
    testApp.journey.recipients[0].phoneE164,
  );
  return { ...testApp, token, pollState: () => getShareState(testApp, token) };
}

describe('GET /t/:token/state', () => {
  it('discloses exactly what the live page shows', async () => {
    const vehicle = {
      plate: '4821 KLM',
      description: 'White Toyota',
      driverName: 'Luis',
    };
    const { journey, pollState } = await buildAppWithLink({
      mode: 'taxi',
      vehicle: { ...vehicle, unknownField: 1 },
      destination: { ...DESTINATION, unknownField: 1 },
    });
    const position = movePosition(ORIGIN, 0, 600);
    await journey.sendCommand('points', {
      points: [journey.buildPoint(position)],
      batteryLevel: 0.64,
    });

    expect(await pollState()).toEqual({
      state: 'active',
      travellerName: 'Maya',
      mode: 'taxi',
      destination: DESTINATION,
      vehicle,
      timeZone: 'Europe/London',
      position: {
        ...position,
        accuracyM: 10,
        recordedAt: '2027-01-07T22:00:00.000Z',
      },
      batteryLevel: 0.64,
      etaAt: '2027-01-07T22:06:30.000Z',
      remainingDistanceM: 2_400,
      travelledM: 600,
      progressFraction: expect.closeTo(0.2),
      routeVersion: 1,
      pendingCheckIn: null,
      alert: null,
      alertResolvedAt: null,
      serverTime: '2027-01-07T22:00:00.000Z',
    });
  });

  it('has no position before the first point', async () => {
    const { pollState } = await buildAppWithLink();

    expect(await pollState()).toMatchObject({
      state: 'active',
      position: null,
    });
  });

  it('shows a pending check-in with its reason', async () => {
    const { journey, pollState } = await buildAppWithLink();

    await journey.reportCheckIn('pending', { reason: 'offRoute' });

    expect(await pollState()).toMatchObject({
      state: 'checkInPending',
      pendingCheckIn: { reason: 'offRoute' },
    });
  });

  it("gives the traveller's number during an alert", async () => {
    const { journey, pollState } = await buildAppWithLink();

    await journey.sendCommand('alert');

    expect((await pollState()).alert).toMatchObject({
      cause: 'manual',
      travellerPhoneE164: journey.user.phoneE164,
    });
  });

  it('replaces a resolved alert with the time of its resolution', async () => {
    const { journey, pollState, clock } = await buildAppWithLink();
    await journey.sendCommand('alert');
    clock.advanceTime(MINUTE_MS);

    await journey.sendCommand('alert/resolve');

    expect(await pollState()).toMatchObject({
      alert: null,
      alertResolvedAt: '2027-01-07T22:01:00.000Z',
    });
  });

  it('says arrived, with no coordinates, during the selfie wait', async () => {
    const { journey, pollState } = await buildAppWithLink();

    await journey.sendCommand('arrive', {
      awaitSelfie: true,
      point: journey.buildPoint(),
    });

    expect(await pollState()).toEqual({
      state: 'arrived',
      travellerName: 'Maya',
      destinationLabel: 'Harbour Park',
      timeZone: 'Europe/London',
      arrivedAt: '2027-01-07T22:00:00.000Z',
      isAutomatic: false,
    });
  });

  it('says ended after the selfie wait', async () => {
    const { journey, pollState, advanceClock } = await buildAppWithLink();
    await journey.sendCommand('arrive', { awaitSelfie: true });

    await advanceClock(2 * MINUTE_MS);

    expect(await pollState()).toEqual({ state: 'ended' });
  });

  it('gives one reply for ended, deleted, revoked and unknown links', async () => {
    const testApp = await buildAppWithLink();
    const { user, trustedPeople } = testApp.journey;
    await user.sendRequest('DELETE', `/trusted-people/${trustedPeople[0].id}`);
    const [endedJourney, deletedJourney] = [
      await createJourney(testApp),
      await createJourney(testApp),
    ];
    await endedJourney.sendCommand('arrive');
    await deletedJourney.sendCommand('cancel');
    await deletedJourney.user.sendRequest('DELETE', deletedJourney.url);

    const tokens = [
      endedJourney.shareToken,
      deletedJourney.shareToken,
      testApp.token,
      generateToken(),
    ];
    const states = await Promise.all(
      tokens.map(token => getShareState(testApp, token)),
    );

    expect(states).toEqual(Array(4).fill({ state: 'ended' }));
  });

  it('has no stored position to show once the journey has ended', async () => {
    const { journey, pool } = await buildAppWithLink();
    await journey.uploadPoint();

    await journey.sendCommand('cancel');

    const { rows } = await pool.query('select share_state::json from journeys');
    expect(rows).toEqual([{ share_state: { state: 'ended' } }]);
  });

  it("shows the traveller's new name after the next upload", async () => {
    const { journey, pollState } = await buildAppWithLink();
    await journey.user.sendRequest('PATCH', '/me', { displayName: 'Mia' });

    await journey.uploadPoint();

    expect((await pollState()).travellerName).toBe('Mia');
  });

  it('keeps showing an alert after an upload', async () => {
    const { journey, pollState } = await buildAppWithLink();
    await journey.sendCommand('alert');
    const { alert } = await pollState();

    await journey.uploadPoint();

    expect(await pollState()).toMatchObject({ state: 'escalated', alert });
  });

  it('answers a poll that is concurrent with a malformed one', async () => {
    const { services, token } = await buildAppWithLink();

    const states = await Promise.all(
      ['\0'.repeat(32), token].map(polledToken =>
        services.shareLinkService.getStateJson(polledToken).then(JSON.parse),
      ),
    );

    expect(states).toMatchObject([{ state: 'ended' }, { state: 'active' }]);
  });

  it('fails, instead of saying ended, when the database does', async () => {
    const { pool, pollState } = await buildAppWithLink();
    await pool.query('alter table journey_recipients rename to unavailable');

    await expect(pollState()).rejects.toThrow('500');
  });
});

describe('GET /t/:token/routes/:routeVersion', () => {
  it('gives the route as an encoded polyline', async () => {
    const { app, token, journey } = await buildAppWithLink();

    const { polyline } = (await app.inject(`/t/${token}/routes/1`)).json();

    expect(polylineCodec.decode(polyline, 6)).toEqual(
      journey.routeGeometry.map(({ lat, lng }) => [lat, lng]),
    );
  });

  it('does not find another version', async () => {
    const { app, token } = await buildAppWithLink();

    expect((await app.inject(`/t/${token}/routes/2`)).statusCode).toBe(404);
  });

  it('does not find the route after the arrival', async () => {
    const { app, token, journey } = await buildAppWithLink();

    await journey.sendCommand('arrive', { awaitSelfie: true });

    expect((await app.inject(`/t/${token}/routes/1`)).statusCode).toBe(404);
  });
});
