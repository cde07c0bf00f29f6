import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  createDetection,
  createPlan,
  createPoint,
  createPoints,
  getTimeMs,
} from '../../__tests__/detection.factory.ts';
import {
  applyPoints,
  getDetectedCommand,
  getFinding,
  INITIAL_SAFETY_STATE,
  restartDetection,
} from '../../index.ts';

const plan = createPlan();

const pointsArbitrary = fc
  .array(
    fc.record({
      eastM: fc.constantFrom(0, 1, 30, 400, 50_000),
      northM: fc.constantFrom(0, 2000),
      accuracyM: fc.constantFrom(5, 80, 500),
      speedMps: fc.constantFrom(null, 0, 2),
    }),
    { maxLength: 100, size: 'max' },
  )
  .map(items => items.map((fields, index) => createPoint(index * 15, fields)));

describe('applyPoints', () => {
  it('never replaces the position with an older point', () => {
    expect(
      createDetection([createPoint(30), createPoint(15, { northM: 20 })])
        .latestPoint,
    ).toEqual(createPoint(30));
  });

  it('takes a coarse point as the position', () => {
    const point = createPoint(15, { accuracyM: 800 });

    expect(createDetection([createPoint(0), point]).latestPoint).toBe(point);
  });

  it('restarts the off-route timer on a new route version', () => {
    const detection = createDetection(createPoints(0, 120, { eastM: 400 }));

    expect(
      applyPoints(detection, [], createPlan({ routeVersion: 2 })).offRoute,
    ).toBeNull();
  });

  it('gives the same state for one batch as for single points stored as JSON', () => {
    fc.assert(
      fc.property(pointsArbitrary, points => {
        const detection = points.reduce(
          (state, point) =>
            JSON.parse(JSON.stringify(applyPoints(state, [point], plan))),
          createDetection([]),
        );
        expect(detection).toEqual(createDetection(points));
      }),
      { seed: 1 },
    );
  });

  it('changes nothing when a batch is repeated', () => {
    fc.assert(
      fc.property(pointsArbitrary, points => {
        const detection = createDetection(points);
        expect(applyPoints(detection, points, plan)).toEqual(detection);
      }),
      { seed: 2 },
    );
  });

  it('keeps the state under 1,200 bytes', () => {
    fc.assert(
      fc.property(pointsArbitrary, points => {
        expect(JSON.stringify(createDetection(points)).length).toBeLessThan(
          1200,
        );
      }),
      { seed: 3 },
    );
  });
});

describe('restartDetection', () => {
  const restarted = restartDetection(
    createDetection(createPoints(0, 300)),
    getTimeMs(315),
  );

  it.each([
    [614.999, null],
    [615, 'stop'],
  ])(
    'times a continuing stop from the answer at 315 s: at %d s finds %s',
    (toS, expected) => {
      const detection = applyPoints(restarted, createPoints(315, toS), plan);

      expect(getFinding(detection, plan, getTimeMs(toS))).toBe(expected);
    },
  );

  it('lets no point older than the answer start a rule', () => {
    const answered = restartDetection(createDetection([]), getTimeMs(400));

    expect(
      getFinding(
        applyPoints(answered, createPoints(0, 420), plan),
        plan,
        getTimeMs(420),
      ),
    ).toBeNull();
  });

  it('changes nothing when the answer is repeated', () => {
    const detection = applyPoints(restarted, createPoints(315, 400), plan);

    expect(restartDetection(detection, getTimeMs(315))).toBe(detection);
  });
});

describe('getDetectedCommand', () => {
  const stopped = createDetection(createPoints(0, 300));
  const arrived = createDetection(createPoints(0, 300, { northM: 2000 }));
  const getCommand = (safety, detection) =>
    getDetectedCommand(
      { ...INITIAL_SAFETY_STATE, ...safety },
      detection,
      plan,
      getTimeMs(300),
    );

  it('opens a check-in with the next sequence number', () => {
    expect(getCommand({ lastSequenceNumber: 2 }, stopped)).toEqual({
      type: 'checkIn',
      outcome: 'pending',
      sequenceNumber: 3,
      reason: 'stop',
      occurredAt: '2027-01-08T22:05:00.000Z',
    });
  });

  it('prefers automatic arrival to an overdue check-in', () => {
    expect(
      getCommand({}, { ...arrived, overdueAtMs: getTimeMs(300) }),
    ).toMatchObject({ type: 'arrive', isAutomatic: true });
  });

  it.each(['checkInPending', 'escalated', 'arrived', 'cancelled'])(
    'gives no command in the %s state',
    state => {
      expect(getCommand({ state }, arrived)).toBeNull();
    },
  );
});
