import { describe, expect, it } from 'vitest';
import { estimateWithoutRoute, getProgress } from '../progress.ts';
import {
  createDetection,
  createPlan,
  createPoint,
  createPosition,
  getTimeMs,
  START_MS,
} from './detection.factory.ts';

const getProgressAt = (fields, plan = createPlan()) =>
  getProgress(createDetection([createPoint(0, fields)], plan), plan, START_MS);

describe('getProgress', () => {
  it('gives the whole plan before the first point', () => {
    expect(getProgress(createDetection([]), createPlan(), START_MS)).toEqual({
      travelledM: 0,
      remainingDistanceM: 2000,
      fraction: 0,
      etaAtMs: getTimeMs(2000),
    });
  });

  it('follows the position along the route', () => {
    expect(getProgressAt({ northM: 1500 })).toEqual({
      travelledM: 1500,
      remainingDistanceM: 500,
      fraction: expect.closeTo(0.75),
      etaAtMs: getTimeMs(500),
    });
  });

  it('adds the way back to the route', () => {
    expect(
      getProgressAt({ northM: 1500, eastM: 200, accuracyM: 0 }),
    ).toMatchObject({
      remainingDistanceM: 700,
      etaAtMs: getTimeMs(700),
    });
  });

  it('follows a coarse point', () => {
    expect(
      getProgressAt({ northM: 1500, eastM: 200, accuracyM: 400 })
        .remainingDistanceM,
    ).toBe(500);
  });

  it('uses the straight line without a route', () => {
    expect(
      getProgressAt(
        { northM: 2000, eastM: 500 },
        createPlan({ routeGeometry: [] }),
      ),
    ).toMatchObject({
      remainingDistanceM: 500,
      fraction: 0.75,
    });
  });

  it('keeps the fraction at 0 behind the start', () => {
    expect(getProgressAt({ northM: -300 }).fraction).toBe(0);
  });

  it('has no remainder on a route of zero length', () => {
    const destination = createPosition(0);
    const plan = createPlan({
      destination,
      routeGeometry: [destination, destination],
      distanceM: 0,
      durationS: 0,
    });

    expect(getProgressAt({}, plan)).toEqual({
      travelledM: 0,
      remainingDistanceM: 0,
      fraction: 0,
      etaAtMs: START_MS,
    });
  });

  it('ignores the distance travelled on an earlier route version', () => {
    const detection = createDetection([createPoint(0, { northM: 1500 })]);

    expect(
      getProgress(detection, createPlan({ routeVersion: 2 }), START_MS)
        .travelledM,
    ).toBe(0);
  });
});

describe('estimateWithoutRoute', () => {
  it.each([
    ['walk', 1200, 20],
    ['taxi', 5000, 14],
    ['transit', 5000, 22],
    ['rideHail', 100_000, 118],
  ])(
    'in %s mode estimates %d m as %d min',
    (mode, distanceM, expectedMinutes) => {
      const { durationS } = estimateWithoutRoute(
        mode,
        createPosition(0),
        createPosition(distanceM),
      );

      expect(Math.round(durationS / 60)).toBe(expectedMinutes);
    },
  );
});
