import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getDistanceM, interpolatePosition, movePosition } from '../sphere.ts';
import {
  createNumberArbitrary,
  positionArbitrary,
} from './geometry.arbitrary.ts';

const DEGREE_M = 111_195.08;

describe('getDistanceM', () => {
  it.each([
    ['along a meridian', { lat: 10, lng: 5 }, { lat: 11, lng: 5 }, 1],
    [
      'across the antimeridian',
      { lat: 0, lng: 179.5 },
      { lat: 0, lng: -179.5 },
      1,
    ],
    ['across the pole', { lat: 89.5, lng: 0 }, { lat: 89.5, lng: 180 }, 1],
    [
      'along the 60th parallel',
      { lat: 60, lng: 0 },
      { lat: 60, lng: 0.02 },
      0.01,
    ],
    ['between antipodes', { lat: 30, lng: 20 }, { lat: -30, lng: -160 }, 180],
  ])('measures %s', (_name, from, to, expectedDegrees) => {
    expect(getDistanceM(from, to)).toBeCloseTo(expectedDegrees * DEGREE_M, 0);
  });
});

describe('movePosition', () => {
  it.each([
    [0, 1, 0],
    [90, 0, 1],
    [180, -1, 0],
  ])(
    'moves from (0, 0) at a bearing of %d to (%d, %d)',
    (bearingDeg, lat, lng) => {
      expect(movePosition({ lat: 0, lng: 0 }, bearingDeg, DEGREE_M)).toEqual({
        lat: expect.closeTo(lat, 6),
        lng: expect.closeTo(lng, 6),
      });
    },
  );

  it('moves by the given distance anywhere on Earth', () => {
    fc.assert(
      fc.property(
        positionArbitrary,
        createNumberArbitrary(0, 360),
        createNumberArbitrary(0, 5e6),
        (origin, bearingDeg, distanceM) => {
          expect(
            getDistanceM(origin, movePosition(origin, bearingDeg, distanceM)),
          ).toBeCloseTo(distanceM, 3);
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('interpolatePosition', () => {
  it('takes the short way across the antimeridian', () => {
    expect(
      interpolatePosition({ lat: 0, lng: 179 }, { lat: 0, lng: -179 }, 0.75)
        .lng,
    ).toBeCloseTo(-179.5, 6);
  });
});
