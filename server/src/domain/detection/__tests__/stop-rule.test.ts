import { describe, expect, it } from 'vitest';
import {
  createPlan,
  createPoint,
  createPoints,
  detectFinding,
} from '../../__tests__/detection.factory.ts';

describe.each([
  ['walk', 300],
  ['rideHail', 480],
  ['taxi', 480],
  ['transit', 480],
])('stop duration in %s mode', (mode, durationS) => {
  const plan = createPlan({ mode });

  it(`finds nothing 1 ms before ${durationS} s`, () => {
    expect(detectFinding(createPoints(0, durationS - 0.001), plan)).toBeNull();
  });

  it(`finds a stop at ${durationS} s`, () => {
    expect(detectFinding(createPoints(0, durationS), plan)).toBe('stop');
  });
});

describe('stop thresholds', () => {
  it.each([
    [0.49, 'stop'],
    [0.5, null],
    [null, 'stop'],
  ])('at a constant speed of %s m/s finds %s', (speedMps, expected) => {
    expect(detectFinding(createPoints(0, 300, { speedMps }))).toBe(expected);
  });

  it.each([
    [39.999, 'stop'],
    [40.001, null],
  ])('with the last point %d m from the others finds %s', (eastM, expected) => {
    expect(
      detectFinding([...createPoints(0, 285), createPoint(300, { eastM })]),
    ).toBe(expected);
  });

  it.each([
    [149.999, null],
    [150.001, 'stop'],
  ])('at %d m from the destination finds %s', (distanceM, expected) => {
    expect(
      detectFinding(createPoints(0, 300, { northM: 2000 - distanceM })),
    ).toBe(expected);
  });

  it.each([
    [100, 'stop'],
    [100.1, null],
  ])('with an accuracy of %d m finds %s', (accuracyM, expected) => {
    expect(detectFinding(createPoints(0, 300, { accuracyM }))).toBe(expected);
  });

  it.each([
    { timesS: [130, 160], expected: 'stop' },
    { timesS: [130, 145, 159.999], expected: 'stop' },
    { timesS: [130, 145, 160], expected: null },
  ])(
    'after distant points at $timesS s finds $expected',
    ({ timesS, expected }) => {
      const distantPoints = timesS.map(timeS =>
        createPoint(timeS, { eastM: 90 }),
      );

      expect(
        detectFinding([
          ...createPoints(0, 120),
          ...distantPoints,
          ...createPoints(180, 300),
        ]),
      ).toBe(expected);
    },
  );

  it.each([
    [60, 'stop'],
    [60.001, null],
  ])(
    '4 min after a fix cached %d s before the start finds %s',
    (ageS, expected) => {
      expect(detectFinding([createPoint(-ageS), ...createPoints(0, 240)])).toBe(
        expected,
      );
    },
  );
});

describe('stop rule on noisy input', () => {
  it('tolerates isolated outliers', () => {
    const points = createPoints(0, 300, timeS => ({
      eastM: timeS % 60 === 30 ? 200 : 0,
    }));

    expect(detectFinding(points)).toBe('stop');
  });

  it('tolerates consecutive speed spikes at a constant position', () => {
    const points = createPoints(0, 300, timeS => ({
      speedMps: timeS >= 240 ? 1.2 : 0,
    }));

    expect(detectFinding(points)).toBe('stop');
  });

  it('does not treat the majority of speeds as spikes', () => {
    const points = createPoints(0, 300, timeS => ({
      speedMps: timeS >= 60 ? 1.2 : 0,
    }));

    expect(detectFinding(points)).toBeNull();
  });

  it('tolerates a shift within the accuracy of the points', () => {
    const points = createPoints(0, 300, timeS =>
      timeS > 150 ? { eastM: 60, accuracyM: 65 } : {},
    );

    expect(detectFinding(points)).toBe('stop');
  });

  it('finds no stop on a walk whose device reports zero speed', () => {
    expect(
      detectFinding(createPoints(0, 900, timeS => ({ northM: timeS * 0.6 }))),
    ).toBeNull();
  });

  it.each([
    [434.999, null],
    [435, 'stop'],
  ])(
    'times a second stop from its first point at 135 s: at %d s finds %s',
    (toS, expected) => {
      expect(
        detectFinding([
          ...createPoints(0, 120),
          ...createPoints(135, toS, { northM: 100 }),
        ]),
      ).toBe(expected);
    },
  );

  it('does not time a stop from a short pause before it', () => {
    const approach = [
      createPoint(0),
      createPoint(15, { northM: 15, speedMps: 1 }),
    ];

    expect(
      detectFinding([...approach, ...createPoints(30, 315, { northM: 30 })]),
    ).toBeNull();
  });

  it('drops a stop that ended within the same batch', () => {
    const walk = createPoints(375, 480, timeS => ({
      northM: (timeS - 360) * 1.4,
      speedMps: 1.4,
    }));

    expect(detectFinding([...createPoints(0, 360), ...walk])).toBeNull();
  });
});
