import type { LocationTracker } from '../../src/core/interfaces/location-tracker.interface';
import { createFix } from '../simulator/movement';
import type { Simulator } from '../simulator/simulator';

export function createFakeLocationTracker({
  store,
  fixes,
}: Simulator): LocationTracker {
  return {
    initialize: async () => {},
    async getCurrentFix() {
      const fix = createFix(store.getState(), 0);
      if (!fix) {
        throw new Error('The simulator has no GPS or no location permission');
      }
      return fix;
    },
    startTracking: async () => store.update({ isTracking: true }),
    stopTracking: async () =>
      store.update({ isTracking: false, clockSpeed: 1, travelledM: 0 }),
    onFix: fixes.subscribe,
  };
}
