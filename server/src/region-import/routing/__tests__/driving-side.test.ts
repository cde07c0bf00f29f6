import { describe, expect, it } from 'vitest';
import { createLine } from '../../../../test/support/place.factory.ts';
import { hasRightHandTraffic } from '../driving-side.ts';

const TAGS = { highway: 'primary', junction: 'roundabout' };
const CLOCKWISE_ARC = createLine(TAGS, [-10, 0], [0, 10], [10, 0]);
const COUNTERCLOCKWISE_RING = createLine(
  TAGS,
  [10, 0],
  [0, 10],
  [-10, 0],
  [0, -10],
  [10, 0],
);

describe('hasRightHandTraffic', () => {
  it('is true when most roundabouts run counterclockwise', () => {
    expect(
      hasRightHandTraffic([
        CLOCKWISE_ARC,
        COUNTERCLOCKWISE_RING,
        COUNTERCLOCKWISE_RING,
      ]),
    ).toBe(true);
  });

  it('is false when most roundabouts run clockwise', () => {
    expect(
      hasRightHandTraffic([
        CLOCKWISE_ARC,
        CLOCKWISE_ARC,
        COUNTERCLOCKWISE_RING,
      ]),
    ).toBe(false);
  });

  it('ignores a straight section of a roundabout', () => {
    expect(
      hasRightHandTraffic([CLOCKWISE_ARC, createLine(TAGS, [10, 0], [0, -10])]),
    ).toBe(false);
  });

  it('is true without roundabouts', () => {
    expect(hasRightHandTraffic([])).toBe(true);
  });
});
