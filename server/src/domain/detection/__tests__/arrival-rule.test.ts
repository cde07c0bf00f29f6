import { describe, expect, it } from 'vitest';
import {
  createPoints,
  detectFinding,
} from '../../__tests__/detection.factory.ts';

describe('arrival rule', () => {
  it.each([
    [59.999, null],
    [60, 'arrival'],
  ])('after %d s at the destination finds %s', (toS, expected) => {
    expect(detectFinding(createPoints(0, toS, { northM: 2000 }))).toBe(
      expected,
    );
  });

  it.each([
    [75.001, null],
    [74.999, 'arrival'],
  ])('at %d m from the destination finds %s', (distanceM, expected) => {
    expect(
      detectFinding(createPoints(0, 60, { northM: 2000 - distanceM })),
    ).toBe(expected);
  });

  it.each([
    [75.1, null],
    [75, 'arrival'],
  ])('with an accuracy of %d m finds %s', (accuracyM, expected) => {
    expect(
      detectFinding(createPoints(0, 60, { northM: 2000, accuracyM })),
    ).toBe(expected);
  });

  it('restarts its timer at a point outside the radius', () => {
    const points = createPoints(0, 90, timeS => ({
      northM: timeS === 30 ? 1900 : 1950,
    }));

    expect(detectFinding(points)).toBeNull();
  });

  it('keeps its timer through an imprecise point inside the radius', () => {
    const points = createPoints(0, 60, timeS => ({
      northM: 2000,
      accuracyM: timeS === 30 ? 90 : 5,
    }));

    expect(detectFinding(points)).toBe('arrival');
  });
});
