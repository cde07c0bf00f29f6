import { describe, expect, it } from 'vitest';
import {
  buildAppWithJourney,
  DESTINATION,
  ORIGIN,
} from '../../../../test/support/journey.factory.ts';
import { MINUTE_MS, movePosition } from '../../../domain/index.ts';

const DETOUR = movePosition(ORIGIN, 90, 1_000);

describe('the rules on an upload', () => {
  it.each([
    {
      rule: 'stop',
      mode: 'walk',
      position: ORIGIN,
      thresholdMs: 5 * MINUTE_MS,
    },
    {
      rule: 'stop',
      mode: 'taxi',
      position: ORIGIN,
      thresholdMs: 8 * MINUTE_MS,
    },
    {
      rule: 'offRoute',
      mode: 'walk',
      position: DETOUR,
      thresholdMs: 2 * MINUTE_MS,
    },
    {
      rule: 'offRoute',
      mode: 'rideHail',
      position: DETOUR,
      thresholdMs: 2 * MINUTE_MS,
    },
  ] as const)(
    'open a $rule check-in for $mode at $thresholdMs ms and not before',
    async ({ rule, mode, position, thresholdMs }) => {
      const { journey } = await buildAppWithJourney({ mode });

      const statusBefore = await journey.uploadStationaryPoints(
        position,
        thresholdMs - 1,
      );
      const statusAt = await journey.uploadStationaryPoints(position, 1);

      expect(statusBefore.pendingCheckIn).toBeNull();
      expect(statusAt.pendingCheckIn).toMatchObject({
        reason: rule,
        sequenceNumber: 1,
      });
    },
  );

  it('detect the arrival at 60 s and not before', async () => {
    const { journey } = await buildAppWithJourney();

    const statusBefore = await journey.uploadStationaryPoints(
      DESTINATION,
      MINUTE_MS - 1,
    );
    const statusAt = await journey.uploadStationaryPoints(DESTINATION, 1);

    expect([statusBefore.state, statusAt.state]).toEqual(['active', 'arrived']);
  });

  it('open an overdue check-in on an empty batch at 75 min of a 50 min walk and not before', async () => {
    const { journey, clock } = await buildAppWithJourney();

    clock.advanceTime(75 * MINUTE_MS - 1);
    const statusBefore = await journey.sendCommand('points', { points: [] });
    clock.advanceTime(1);
    const statusAt = await journey.sendCommand('points', { points: [] });

    expect(statusBefore.pendingCheckIn).toBeNull();
    expect(statusAt.pendingCheckIn).toMatchObject({ reason: 'overdue' });
  });

  it('repeat the pending check-in in every later reply', async () => {
    const { journey } = await buildAppWithJourney();
    await journey.uploadStationaryPoints(ORIGIN, 5 * MINUTE_MS);

    const status = await journey.uploadStationaryPoints(ORIGIN, 15_000);

    expect(status.pendingCheckIn).toMatchObject({
      sequenceNumber: 1,
      deadlineAt: '2027-01-07T22:06:00.000Z',
    });
  });

  it('do not use the route of a deleted journey that had the same id', async () => {
    const { journey } = await buildAppWithJourney();
    await journey.uploadPoint();
    await journey.sendCommand('cancel');
    await journey.user.sendRequest('DELETE', journey.url);
    await journey.user.sendRequest('POST', '/journeys', {
      ...journey.startRequest,
      id: journey.id,
      origin: DETOUR,
    });

    expect(
      (await journey.uploadStationaryPoints(DETOUR, 3 * MINUTE_MS)).state,
    ).toBe('active');
  });
});
