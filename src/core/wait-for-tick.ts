import type { Clock } from './interfaces/clock.interface';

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
