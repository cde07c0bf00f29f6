import { describe, expect, it } from 'vitest';
import { createPoint, START_MS } from '../../__tests__/detection.factory.ts';
import { selectUsablePoints, shouldSamplePoint } from '../points.ts';

describe('shouldSamplePoint', () => {
  it('samples the first point', () => {
    expect(shouldSamplePoint(null, createPoint(0))).toBe(true);
  });

  it.each([
    [14.999, 0, false],
    [15, 0, true],
    [1, 24.999, false],
    [1, 25.001, true],
    [0, 100, false],
    [-20, 100, false],
  ])('after %d s and %d m is %s', (elapsedS, northM, expected) => {
    expect(
      shouldSamplePoint(createPoint(0), createPoint(elapsedS, { northM })),
    ).toBe(expected);
  });
});

describe('selectUsablePoints', () => {
  const selectAtStart = points =>
    selectUsablePoints(points, START_MS, START_MS);

  it.each([60, -600])('keeps a point dated %d s from the start', timeS => {
    expect(selectAtStart([createPoint(timeS)])).toHaveLength(1);
  });

  it.each([60.001, -600.001])(
    'skips only the point dated %d s from the start',
    timeS => {
      expect(selectAtStart([createPoint(timeS), createPoint(0)])).toEqual([
        createPoint(0),
      ]);
    },
  );

  it('skips a point with an invalid time', () => {
    expect(
      selectAtStart([createPoint(0, { recordedAt: 'yesterday' })]),
    ).toEqual([]);
  });

  it('skips a point at (0, 0)', () => {
    expect(selectAtStart([createPoint(0, { lat: 0, lng: 0 })])).toEqual([]);
  });

  it('keeps a point on the equator', () => {
    expect(selectAtStart([createPoint(0, { lat: 0 })])).toHaveLength(1);
  });

  it.each([-1, undefined, null])(
    'treats a speed of %s as unknown',
    speedMps => {
      expect(
        selectAtStart([createPoint(0, { speedMps })])[0].speedMps,
      ).toBeNull();
    },
  );

  it('keeps the first of two points with the same time', () => {
    const repeatedPoint = createPoint(0, {
      northM: 9,
      recordedAt: '2027-01-08T23:00:00+01:00',
    });

    expect(selectAtStart([createPoint(0), repeatedPoint])).toEqual([
      createPoint(0),
    ]);
  });

  it('orders points by time', () => {
    expect(selectAtStart([createPoint(15), createPoint(0)])).toEqual([
      createPoint(0),
      createPoint(15),
    ]);
  });
});
