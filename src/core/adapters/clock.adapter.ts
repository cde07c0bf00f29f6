import { SECOND_MS } from '../domain';
import type { Clock } from '../interfaces/clock.interface';

export const clock: Clock = {
  getTimeMs: () => Date.now(),
  onTick(listener) {
    const intervalId = setInterval(listener, SECOND_MS);
    return () => clearInterval(intervalId);
  },
};
