import type { Clock } from '../interfaces/clock.interface';

/** Also true when the device clock was set back, which would otherwise extend the wait. */
export function hasElapsed(
  clock: Clock,
  sinceMs: number,
  durationMs: number,
): boolean {
  return Math.abs(clock.getTimeMs() - sinceMs) >= durationMs;
}

/** Resolves at the next tick, or earlier if `operation` settles. */
export function waitForTick(
  clock: Clock,
  operation?: Promise<void>,
): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = clock.onTick(stopWaiting);
    function stopWaiting(): void {
      unsubscribe();
      resolve();
    }
    operation?.then(stopWaiting, stopWaiting);
  });
}
