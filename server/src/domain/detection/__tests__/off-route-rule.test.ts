import { describe, expect, it } from 'vitest';
import {
  createPlan,
  createPoint,
  createPoints,
  detectFinding,
} from '../../__tests__/detection.factory.ts';
import { isOffRoute, suspendOffRouteRule } from '../../index.ts';

const createOffsetFields = (eastM, accuracyM = 0) => ({
  northM: 1000,
  eastM,
  accuracyM,
  speedMps: 2,
});
const DISTANT_POINTS = createPoints(0, 120, createOffsetFields(5000));

describe.each([
  ['walk', 300],
  ['rideHail', 800],
  ['taxi', 800],
])('off-route distance in %s mode', (mode, distanceM) => {
  const plan = createPlan({ mode });

  it(`finds nothing 1 mm within ${distanceM} m of a segment`, () => {
    expect(
      detectFinding(
        createPoints(0, 120, createOffsetFields(distanceM - 0.001)),
        plan,
      ),
    ).toBeNull();
  });

  it(`finds offRoute 1 mm beyond ${distanceM} m`, () => {
    expect(
      detectFinding(
        createPoints(0, 120, createOffsetFields(distanceM + 0.001)),
        plan,
      ),
    ).toBe('offRoute');
  });
});

describe('off-route rule', () => {
  it.each([
    [119.999, null],
    [120, 'offRoute'],
  ])('after %d s finds %s', (toS, expected) => {
    expect(detectFinding(createPoints(0, toS, createOffsetFields(400)))).toBe(
      expected,
    );
  });

  it.each([
    [51, null],
    [49, 'offRoute'],
  ])('at 350 m less an accuracy of %d m finds %s', (accuracyM, expected) => {
    expect(
      detectFinding(createPoints(0, 120, createOffsetFields(350, accuracyM))),
    ).toBe(expected);
  });

  it('restarts its timer at a point near the route', () => {
    const points = createPoints(0, 180, timeS =>
      createOffsetFields(timeS === 90 ? 290 : 310),
    );

    expect(detectFinding(points)).toBeNull();
  });

  it('keeps its timer through a coarse point', () => {
    const points = createPoints(0, 120, timeS =>
      createOffsetFields(400, timeS === 60 ? 1000 : 5),
    );

    expect(detectFinding(points)).toBe('offRoute');
  });

  it('is off in transit mode', () => {
    expect(
      detectFinding(DISTANT_POINTS, createPlan({ mode: 'transit' })),
    ).toBeNull();
  });

  it('is off without a route', () => {
    expect(
      detectFinding(DISTANT_POINTS, createPlan({ routeGeometry: [] })),
    ).toBeNull();
  });

  it('is off while suspended', () => {
    expect(
      detectFinding(DISTANT_POINTS, suspendOffRouteRule(createPlan())),
    ).toBeNull();
  });
});

describe('isOffRoute', () => {
  it.each([
    [290, 5, false],
    [320, 65, true],
    [500, 2000, false],
  ])('at %d m with an accuracy of %d m is %s', (eastM, accuracyM, expected) => {
    expect(
      isOffRoute(
        createPlan(),
        createPoint(0, createOffsetFields(eastM, accuracyM)),
      ),
    ).toBe(expected);
  });

  it('is false without a route', () => {
    expect(
      isOffRoute(createPlan({ routeGeometry: [] }), DISTANT_POINTS[0]),
    ).toBe(false);
  });
});
