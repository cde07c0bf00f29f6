import { addMilliseconds, type Clock } from '../../src/clock.ts';

export interface FakeClock extends Clock {
  advanceTime(durationMs: number): void;
}

/** A clock that moves only on `advanceTime`. */
export function createFakeClock(
  startTime = new Date('2027-01-07T22:00:00Z'),
): FakeClock {
  let currentTime = startTime;
  return {
    getCurrentTime: () => currentTime,
    advanceTime(durationMs) {
      currentTime = addMilliseconds(currentTime, durationMs);
    },
  };
}
