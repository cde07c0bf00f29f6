import type { Unsubscribe } from './subscription.interface';

export interface LocationFix {
  lat: number;
  lng: number;
  accuracyM: number;
  /** Null when the device reports no speed. */
  speedMps: number | null;
  /** Time since the measurement; unlike a timestamp, valid with a wrong clock. */
  ageMs: number;
  /** From 0 to 1, or null when unknown. */
  batteryLevel: number | null;
}

export interface LocationTracker {
  /** Called on each mount of the root component, never in a headless task. */
  initialize(): Promise<void>;
  /** Reads one fix without starting tracking. Rejects when none is available. */
  getCurrentFix(): Promise<LocationFix>;
  /** Idempotent. Fixes continue in the background and while stationary. */
  startTracking(): Promise<void>;
  /** Idempotent. Also erases the locations that the tracker stored. */
  stopTracking(): Promise<void>;
  /**
   * Delivers every fix, unsampled. A headless task stays alive until the
   * promise of `listener` settles.
   */
  onFix(listener: (fix: LocationFix) => Promise<void>): Unsubscribe;
}
