import type { Clock } from '../../../core/interfaces/clock.interface';
import { hasElapsed } from '../../../core/utils/clock.util';

const CLOCK_JUMP_MS = 120_000;

/**
 * A long gap between two events is either a suspended process or a changed
 * device clock. Deadlines wait for one attempt to fetch the server's time, so
 * that a changed clock rings no false check-in.
 */
interface ClockJumpGuard {
  /** Resolves with true if the deadlines had to wait. */
  verifyTime(): Promise<boolean>;
  isTimeUnverified(): boolean;
}

export function createClockJumpGuard(
  clock: Clock,
  fetchServerTime: () => Promise<void>,
): ClockJumpGuard {
  // The clock can also have changed before this process started.
  let lastEventAtMs = -Infinity;
  let isUnverified = false;
  return {
    isTimeUnverified: () => isUnverified,
    async verifyTime() {
      const hasJumped = hasElapsed(clock, lastEventAtMs, CLOCK_JUMP_MS);
      lastEventAtMs = clock.getTimeMs();
      if (hasJumped) {
        isUnverified = true;
        await fetchServerTime().finally(() => (isUnverified = false));
      }
      return hasJumped;
    },
  };
}
