import { describe, expect, it } from 'vitest';
import {
  createPoint,
  createPoints,
  getTimestamp,
} from '../../../src/domain/__tests__/detection.factory.ts';
import { evaluateRecording } from '../verdicts.ts';

const createLabel = (startS, endS, mode) => ({
  mode,
  startAt: getTimestamp(startS),
  endAt: getTimestamp(endS),
});

/** The default fixes stand still, and open a check-in at 300 s. */
function getVerdict(overrides) {
  const recording = {
    mode: 'walk',
    routeGeometry: [],
    fixes: createPoints(0, 500),
    stops: [],
    travelSections: [],
  };
  return evaluateRecording({ ...recording, ...overrides })[0];
}

const WALKING_FIXES = createPoints(0, 500, timeS => ({
  northM: timeS,
  speedMps: 1,
}));

describe('evaluateRecording', () => {
  it.each([
    [-31, 'fail'],
    [-30, 'pass'],
    [90, 'pass'],
    [91, 'fail'],
  ])(
    'gives a stop detected %d s after its threshold the status %s',
    (delayS, expected) => {
      expect(getVerdict({ stops: [createLabel(-delayS, 500)] }).status).toBe(
        expected,
      );
    },
  );

  it('passes a stop detected at the first point after a gap', () => {
    expect(
      getVerdict({
        fixes: [createPoint(0), createPoint(900)],
        stops: [createLabel(0, 900)],
      }),
    ).toMatchObject({
      result: 'stop at threshold + 600 s (next point)',
      status: 'pass',
    });
  });

  it('fails an undetected stop', () => {
    expect(
      getVerdict({ fixes: WALKING_FIXES, stops: [createLabel(0, 500)] }).status,
    ).toBe('fail');
  });

  it('skips a stop shorter than its threshold', () => {
    expect(getVerdict({ stops: [createLabel(0, 200)] }).status).toBe('skipped');
  });

  it('passes a section without a check-in', () => {
    expect(
      getVerdict({
        fixes: WALKING_FIXES,
        travelSections: [createLabel(0, 500, 'WALKING')],
      }).status,
    ).toBe('pass');
  });

  it.each([
    ['WALKING', 'fail'],
    ['CAR', 'fail'],
    ['SUBWAY', 'skipped'],
  ])('gives a %s section with a check-in the status %s', (mode, expected) => {
    expect(
      getVerdict({ travelSections: [createLabel(0, 500, mode)] }).status,
    ).toBe(expected);
  });

  it('reports the check-ins of an unlabelled recording', () => {
    expect(getVerdict({}).result).toBe('check-in: stop');
  });
});
