import type { Clock } from '../../../core/interfaces/clock.interface';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Exponential backoff as a timestamp, because Android suspends JS timers in the background. */
interface Backoff {
  canAttempt(): boolean;
  recordFailure(): void;
  resetDelay(): void;
}

/** Also true when the device clock was set back, which would otherwise extend the wait. */
export function hasElapsed(
  clock: Clock,
  sinceMs: number,
  durationMs: number,
): boolean {
  return Math.abs(clock.getTimeMs() - sinceMs) >= durationMs;
}

export function createBackoff(clock: Clock): Backoff {
  let failedAtMs = 0;
  let retryDelayMs = 0;
  return {
    canAttempt: () => hasElapsed(clock, failedAtMs, retryDelayMs),
    recordFailure() {
      failedAtMs = clock.getTimeMs();
      retryDelayMs = Math.min(
        Math.max(retryDelayMs * 2, MIN_RETRY_DELAY_MS),
        MAX_RETRY_DELAY_MS,
      );
    },
    resetDelay() {
      retryDelayMs = 0;
    },
  };
}
