import { describe, expect, it } from 'vitest';
import {
  buildAppWithJourney,
  getShareState,
  ORIGIN,
} from '../../../../test/support/journey.factory.ts';
import { MINUTE_MS, movePosition } from '../../../domain/index.ts';

describe('POST /journeys/:id/points', () => {
  it('stores a repeated recordedAt once', async () => {
    const { journey } = await buildAppWithJourney();

    await journey.uploadPoint();
    await journey.uploadPoint({ lat: 28.1001 });

    expect(await journey.listStoredPoints()).toMatchObject([ORIGIN]);
  });

  it('stores points from 10 min before the start to 1 min ahead, and skips the others', async () => {
    const { journey } = await buildAppWithJourney();
    const points = [
      '21:49:59.999',
      '21:50:00.000',
      '22:01:00.000',
      '22:01:00.001',
    ].map(time => journey.buildPoint({ recordedAt: `2027-01-07T${time}Z` }));

    await journey.sendCommand('points', { points });

    const storedTimes = (await journey.listStoredPoints()).map(
      ({ recordedAt }) => recordedAt.toISOString(),
    );
    expect(storedTimes).toEqual([points[1].recordedAt, points[2].recordedAt]);
  });

  it('skips a point with a negative accuracy', async () => {
    const { journey } = await buildAppWithJourney();

    await journey.uploadPoint({ accuracyM: -1 });

    expect(await journey.listStoredPoints()).toEqual([]);
  });

  it('keeps the last battery level when the new one is unknown', async () => {
    const testApp = await buildAppWithJourney();
    const { sendCommand, shareToken } = testApp.journey;
    await sendCommand('points', { points: [], batteryLevel: 0.5 });

    await sendCommand('points', { points: [], batteryLevel: -1 });

    expect((await getShareState(testApp, shareToken)).batteryLevel).toBe(0.5);
  });

  it('stores a negative speed as unknown', async () => {
    const { journey } = await buildAppWithJourney();

    await journey.uploadPoint({ speedMps: -1 });

    expect(await journey.listStoredPoints()).toMatchObject([
      { speedMps: null },
    ]);
  });

  it.each([
    [
      'a UTC offset that PostgreSQL rejects',
      { recordedAt: '2027-01-08T21:00:00+23:00' },
    ],
    ['a subnormal number', { accuracyM: Number.MIN_VALUE }],
  ])('stores a point with %s', async (_name, fields) => {
    const { journey } = await buildAppWithJourney();

    await journey.uploadPoint(fields);

    expect(await journey.listStoredPoints()).toHaveLength(1);
  });

  it('stores an older point without making it the position', async () => {
    const testApp = await buildAppWithJourney();
    const { journey } = testApp;
    await journey.uploadPoint();

    await journey.uploadPoint({
      lat: 28.1001,
      recordedAt: '2027-01-07T21:59:45Z',
    });

    expect(await journey.listStoredPoints()).toHaveLength(2);
    expect(
      (await getShareState(testApp, journey.shareToken)).position,
    ).toMatchObject(ORIGIN);
  });

  it.each([
    [500, 200],
    [501, 400],
  ])('answers a batch of %i points with %i', async (pointCount, statusCode) => {
    const { journey } = await buildAppWithJourney();
    const points = Array(pointCount).fill(journey.buildPoint());

    const response = await journey.user.sendRequest(
      'POST',
      `${journey.url}/points`,
      { points },
    );

    expect(response.statusCode).toBe(statusCode);
  });

  it('moves the ETA with progress, but not the overdue deadline', async () => {
    const { journey, clock } = await buildAppWithJourney();
    clock.advanceTime(9 * MINUTE_MS);

    expect(
      await journey.uploadPoint(movePosition(ORIGIN, 0, 1_500)),
    ).toMatchObject({
      remainingDistanceM: 1_500,
      etaAt: '2027-01-07T22:34:00.000Z',
      overdueAt: journey.overdueAt,
    });
  });

  it('returns the state of an ended journey and stores nothing', async () => {
    const { journey } = await buildAppWithJourney();
    await journey.sendCommand('cancel');

    expect((await journey.uploadPoint()).state).toBe('cancelled');
    expect(await journey.listStoredPoints()).toEqual([]);
  });
});
