import type { Location } from 'react-native-background-geolocation';
import { ORIGIN } from '../factories/location.factory';

export const AUTHORIZATION_STATUS = { denied: 2, always: 3, whenInUse: 4 };

export function buildLocation({
  coords,
  ...overrides
}: Partial<Omit<Location, 'coords'>> & {
  coords?: Partial<Location['coords']>;
} = {}) {
  return {
    recorded_at: new Date().toISOString(),
    age: 0,
    is_moving: true,
    coords: {
      latitude: ORIGIN.lat,
      longitude: ORIGIN.lng,
      accuracy: 10,
      speed: 0,
      ...coords,
    },
    battery: { level: 0.8, is_charging: false },
    ...overrides,
  };
}

/** The native half of react-native-background-geolocation, as its documentation describes it. */
export function createFakeGeolocationModule() {
  const state = { enabled: false, isMoving: false };
  const providerState = {
    enabled: true,
    status: AUTHORIZATION_STATUS.whenInUse,
  };
  return {
    state,
    providerState,
    getState: async () => ({ ...state }),
    getProviderState: async () => ({ ...providerState }),
    start: jest.fn(async () =>
      Object.assign(state, { enabled: true, isMoving: false }),
    ),
    stop: async () => Object.assign(state, { enabled: false, isMoving: false }),
    changePace: async (isMoving: boolean) => Object.assign(state, { isMoving }),
    getCurrentPosition: jest.fn(async () => buildLocation()),
    beginBackgroundTask: jest.fn(async () => 7),
    ready: jest.fn(),
    setConfig: jest.fn(),
    destroyLocations: jest.fn(),
    destroyLog: jest.fn(),
    finish: jest.fn(),
    finishHeadlessTask: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
}
