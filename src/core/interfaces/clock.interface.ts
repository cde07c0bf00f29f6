import type { Unsubscribe } from './subscription.interface';

export interface Clock {
  /** Device time since the Unix epoch. It can differ from server time. */
  getTimeMs(): number;
  /**
   * Calls `listener` about once a second. Android suspends JS timers in the
   * background, so a deadline must also be evaluated on each location fix.
   */
  onTick(listener: () => void): Unsubscribe;
}
