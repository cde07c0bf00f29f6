import type { Unsubscribe } from './subscription.interface';

/** A hint for the interface and for retries. It never prevents a request. */
export interface NetworkMonitor {
  /** Calls `listener` with the current value, then on each change. */
  onChange(listener: (isConnected: boolean) => void): Unsubscribe;
}
