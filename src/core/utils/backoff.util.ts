import type { Clock } from '../interfaces/clock.interface';
import { hasElapsed } from './clock.util';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Exponential backoff as a timestamp, because Android suspends JS timers in the background. */
interface Backoff {
  canAttempt(): boolean;
  recordFailure(): void;
  resetDelay(): void;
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
