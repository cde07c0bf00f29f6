import { describe, expect, it } from 'vitest';
import { getExpectedDurationS } from '../travel-profile.ts';

describe('getExpectedDurationS', () => {
  it('turns 10 free-flow minutes by car into 17 minutes', () => {
    expect(getExpectedDurationS('taxi', 600)).toBe(17 * 60);
  });

  it('adds 15% to driving beyond the first 20 minutes', () => {
    expect(
      getExpectedDurationS('taxi', 2200) - getExpectedDurationS('taxi', 1200),
    ).toBe(1150);
  });

  it('includes a 5 minute wait in the shortest transit journey', () => {
    expect(getExpectedDurationS('transit', 0)).toBe(300);
  });
});
