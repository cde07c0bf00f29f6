import { describe, expect, it } from 'vitest';
import {
  createPlan,
  getTimeMs,
  START_MS,
} from '../../__tests__/detection.factory.ts';
import {
  createDetectionState,
  getFinding,
  getOverdueAtMs,
  restartDetection,
} from '../../index.ts';

describe('getOverdueAtMs', () => {
  it.each([
    [600, 900],
    [1800, 900],
    [1802, 901],
    [7200, 3600],
  ])('gives a journey of %d s a margin of %d s', (durationS, marginS) => {
    expect(getOverdueAtMs('walk', START_MS, durationS)).toBe(
      getTimeMs(durationS + marginS),
    );
  });

  it('gives transit no deadline', () => {
    expect(getOverdueAtMs('transit', START_MS, 600)).toBeNull();
  });
});

describe('overdue rule', () => {
  const detection = createDetectionState(getTimeMs(1500));

  it.each([
    [1499.999, null],
    [1500, 'overdue'],
  ])(
    'with no point and a deadline at 1500 s, at %d s finds %s',
    (nowS, expected) => {
      expect(getFinding(detection, createPlan(), getTimeMs(nowS))).toBe(
        expected,
      );
    },
  );

  it.each([
    [100, 1500],
    [600, 1500],
    [601, 1501],
  ])(
    'after an answer at %d s has its deadline at %d s',
    (answeredS, expectedS) => {
      expect(
        restartDetection(detection, getTimeMs(answeredS)).overdueAtMs,
      ).toBe(getTimeMs(expectedS));
    },
  );

  it('gains no deadline from an answer', () => {
    expect(
      restartDetection(createDetectionState(null), START_MS).overdueAtMs,
    ).toBeNull();
  });
});
