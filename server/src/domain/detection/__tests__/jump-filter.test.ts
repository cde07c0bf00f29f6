import { describe, expect, it } from 'vitest';
import {
  createDetection,
  createPoint,
  createPoints,
  detectFinding,
} from '../../__tests__/detection.factory.ts';

const FIRST_POINT = createPoint(0, { accuracyM: 0 });

const getLatestPoint = laterPoints =>
  createDetection([FIRST_POINT, ...laterPoints]).latestPoint;

describe('jump filter', () => {
  it('accepts a point reached at just under 100 m/s', () => {
    const point = createPoint(10, { eastM: 999.99, accuracyM: 0 });

    expect(getLatestPoint([point])).toBe(point);
  });

  it('ignores a point reached at just over 100 m/s', () => {
    expect(
      getLatestPoint([createPoint(10, { eastM: 1000.01, accuracyM: 0 })]),
    ).toBe(FIRST_POINT);
  });

  it('accepts a jump that the accuracy explains', () => {
    const point = createPoint(1, { eastM: 1500, accuracyM: 2000 });

    expect(getLatestPoint([point])).toBe(point);
  });

  it('ignores a jump of two points', () => {
    expect(getLatestPoint(createPoints(15, 30, { eastM: 50_000 }))).toBe(
      FIRST_POINT,
    );
  });

  it('accepts a jump at its third point', () => {
    const points = createPoints(15, 45, { eastM: 50_000 });

    expect(getLatestPoint(points)).toBe(points[2]);
  });

  it('does not confirm a jump with jumps in other directions', () => {
    const points = createPoints(15, 45, timeS => ({
      eastM: timeS === 30 ? -50_000 : 50_000,
    }));

    expect(getLatestPoint(points)).toBe(FIRST_POINT);
  });

  it('discards a jump when the next point returns', () => {
    const points = createPoints(15, 60, timeS => ({
      eastM: timeS === 30 ? 0 : 50_000,
    }));

    expect(getLatestPoint(points)).toBe(points[1]);
  });

  it.each([2000, 50_000])(
    'starts timers at the first point of a confirmed jump of %d m',
    eastM => {
      expect(
        detectFinding([FIRST_POINT, ...createPoints(15, 135, { eastM })]),
      ).toBe('offRoute');
    },
  );
});
