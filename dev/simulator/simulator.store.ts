import {
  configureStore,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { useSyncExternalStore } from 'react';
import { getDistanceM, type LatLng } from '../../src/core/domain';
import type {
  CheckInRing,
  NotificationContent,
} from '../../src/core/interfaces/check-in-notifier.interface';
import type {
  PermissionStatus,
  PermissionStatuses,
} from '../../src/core/interfaces/permissions.interface';
import type { Unsubscribe } from '../../src/core/interfaces/subscription.interface';

export const SIMULATOR_STORAGE_KEY = 'preview.simulator';

export const BATTERY_LEVELS = { low: 0.12, normal: 0.64 };

export type Movement = 'followRoute' | 'standStill' | 'leaveRoute';

/** The simulated phone and its surroundings. It survives a reload. */
export interface SimulatorState {
  /** The centre of the server's region. */
  startLocation: LatLng;
  position: LatLng;
  /** Progress along the route, which distinguishes two passes of one street. */
  travelledM: number;
  movement: Movement;
  hasGps: boolean;
  isOnline: boolean;
  /** Simulated seconds per real second. */
  clockSpeed: number;
  batteryLevel: number;
  /** False simulates an Android build without a Maps key. Read at launch. */
  hasMap: boolean;
  permissions: PermissionStatuses;
  /** The user's answer to the next permission prompt. */
  promptAnswer: PermissionStatus;
  isTracking: boolean;
  ring: CheckInRing | null;
  sharingNotice: NotificationContent | null;
  journeyUpdate: NotificationContent | null;
  noSignalWarning: (NotificationContent & { dueAtMs: number }) | null;
  /** The last share sheet, SMS composer or call that the app opened. */
  openedApp: NotificationContent | null;
}

export interface SimulatorStore {
  getState(): SimulatorState;
  update(changes: Partial<SimulatorState>): void;
  subscribe(listener: () => void): Unsubscribe;
}

/** Drops a position that was stored while the server had another region. */
function loadState(startLocation: LatLng): Partial<SimulatorState> {
  const {
    startLocation: previousStart = startLocation,
    ...state
  }: Partial<SimulatorState> = JSON.parse(
    localStorage.getItem(SIMULATOR_STORAGE_KEY) ?? '{}',
  );
  return getDistanceM(previousStart, startLocation) === 0
    ? state
    : { ...state, position: startLocation };
}

export function createSimulatorStore(startLocation: LatLng): SimulatorStore {
  const initialState: SimulatorState = {
    startLocation,
    position: startLocation,
    travelledM: 0,
    movement: 'followRoute',
    hasGps: true,
    isOnline: true,
    clockSpeed: 1,
    batteryLevel: BATTERY_LEVELS.normal,
    hasMap: true,
    permissions: {
      location: 'granted',
      preciseLocation: 'granted',
      backgroundLocation: 'granted',
      notifications: 'granted',
      fullScreenAlerts: 'granted',
      camera: 'granted',
    },
    promptAnswer: 'granted',
    isTracking: false,
    ring: null,
    sharingNotice: null,
    journeyUpdate: null,
    noSignalWarning: null,
    openedApp: null,
    ...loadState(startLocation),
  };
  const { reducer, actions } = createSlice({
    name: 'simulator',
    initialState,
    reducers: {
      updated: (
        state,
        { payload }: PayloadAction<Partial<SimulatorState>>,
      ) => ({ ...state, ...payload }),
    },
  });
  const store = configureStore({ reducer });
  store.subscribe(() =>
    localStorage.setItem(
      SIMULATOR_STORAGE_KEY,
      JSON.stringify(store.getState()),
    ),
  );

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    update(changes) {
      store.dispatch(actions.updated(changes));
    },
  };
}

export function useSimulatorState(store: SimulatorStore): SimulatorState {
  return useSyncExternalStore(store.subscribe, store.getState);
}
