import type {
  LocationFix,
  LocationTracker,
} from '../../src/core/interfaces/location-tracker.interface';
import { createListenerSet } from '../../src/core/utils/listener-set.util';

export interface FakeLocationTracker extends LocationTracker {
  isTracking: boolean;
  /** The result of `getCurrentFix`, which rejects while this is null. */
  currentFix: LocationFix | null;
  /** Sets `currentFix` and, while tracking, delivers it and waits for the listeners. */
  emitFix(fix: LocationFix): Promise<void>;
}

export function createFakeLocationTracker(
  currentFix: LocationFix,
): FakeLocationTracker {
  const fixListeners = createListenerSet<LocationFix>();
  const tracker: FakeLocationTracker = {
    isTracking: false,
    currentFix,
    onFix: fixListeners.subscribe,
    async initialize() {},
    async getCurrentFix() {
      if (!tracker.currentFix) {
        throw new Error('currentFix is null');
      }
      return tracker.currentFix;
    },
    async startTracking() {
      tracker.isTracking = true;
    },
    async stopTracking() {
      tracker.isTracking = false;
    },
    async emitFix(fix) {
      tracker.currentFix = fix;
      if (tracker.isTracking) {
        await fixListeners.emitEvent(fix);
      }
    },
  };
  return tracker;
}
