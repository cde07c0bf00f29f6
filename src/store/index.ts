import {
  combineReducers,
  configureStore,
  type Store,
  Tuple,
} from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import type { Adapters } from '../core/interfaces/adapters.interface';
import {
  sessionSlice,
  type SessionState,
} from '../modules/auth/store/session.slice';
import {
  testRingSlice,
  type TestRingState,
} from '../modules/check-in/store/test-ring.slice';
import {
  journeySlice,
  type JourneySliceState,
} from '../modules/journey/store/journey.slice';
import {
  positionSlice,
  type PositionState,
} from '../modules/journey/store/position.slice';
import {
  routeSlice,
  type RouteState,
} from '../modules/journey/store/route.slice';
import {
  trackingSlice,
  type TrackingState,
} from '../modules/journey/store/tracking.slice';
import {
  serverClockSlice,
  type ServerClockState,
} from '../modules/sync/store/server-clock.slice';
import { syncSlice, type SyncState } from '../modules/sync/store/sync.slice';
import { createSlicePersister } from './slice-persister.util';

export interface RootState {
  session: SessionState;
  serverClock: ServerClockState;
  journey: JourneySliceState;
  route: RouteState;
  tracking: TrackingState;
  position: PositionState;
  sync: SyncState;
  testRing: TestRingState;
}

export type AppStore = Store<RootState>;

interface PersistentStore {
  store: AppStore;
  rehydration: Promise<void>;
  /** Writes the changed slices at once. redux-persist alone would wait for a JS timer. */
  saveState(): Promise<void>;
}

export function createPersistentStore(adapters: Adapters): PersistentStore {
  const persistSlice = createSlicePersister(adapters);
  const store = configureStore({
    reducer: combineReducers({
      session: persistSlice(sessionSlice),
      serverClock: persistSlice(serverClockSlice),
      journey: persistSlice(journeySlice),
      route: persistSlice(routeSlice),
      tracking: persistSlice(trackingSlice),
      position: positionSlice.reducer,
      sync: syncSlice.reducer,
      testRing: testRingSlice.reducer,
    }),
    // There are no thunks, and the default checks would traverse the route on each fix.
    middleware: () => new Tuple(),
  });

  let resolveRehydration: () => void;
  const rehydration = new Promise<void>(
    resolve => (resolveRehydration = resolve),
  );
  const persistor = persistStore(store, null, () => resolveRehydration());

  let lastSave = { state: store.getState(), completion: Promise.resolve() };

  function saveState(): Promise<void> {
    // A flush is an action, which would notify every subscriber on each idle tick.
    if (store.getState() !== lastSave.state) {
      const completion = persistor.flush();
      lastSave = { state: store.getState(), completion };
    }
    return lastSave.completion;
  }

  return { store, rehydration, saveState };
}
