import type { Clock } from '../../src/core/interfaces/clock.interface';
import { createListenerSet } from '../../src/core/utils/listener-set.util';

export const START_TIME_MS = Date.parse('2027-01-08T23:30:00Z');

export interface FakeClock extends Clock {
  /** Changes the time with no tick, as with suspended JS timers. */
  setTimeMs(timeMs: number): void;
  /** Models the end of the app's process. */
  removeTickListeners(): void;
  /** Advances the time, ticks once and waits for the listeners. */
  advanceTime(durationMs: number): Promise<void>;
}

export function createFakeClock(): FakeClock {
  let tickListeners = createListenerSet();
  let currentTimeMs = START_TIME_MS;
  return {
    getTimeMs: () => currentTimeMs,
    onTick: listener => tickListeners.subscribe(listener),
    removeTickListeners() {
      tickListeners = createListenerSet();
    },
    setTimeMs(timeMs) {
      currentTimeMs = timeMs;
    },
    async advanceTime(durationMs) {
      currentTimeMs += durationMs;
      await tickListeners.emitEvent();
    },
  };
}
