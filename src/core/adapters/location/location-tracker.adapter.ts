import { Platform } from 'react-native';
import BackgroundGeolocation, {
  AuthorizationStatus,
  type Location,
} from 'react-native-background-geolocation';
import { MINUTE_MS, SAMPLING_INTERVAL_MS } from '../../domain';
import type {
  LocationFix,
  LocationTracker,
} from '../../interfaces/location-tracker.interface';
import { createListenerSet } from '../../utils/listener-set.util';
import {
  type IosTrackingSession,
  startIosTrackingSession,
} from './ios-tracking-session.service';
import { convertToFix, requestFix } from './location-fix.util';
import { buildTrackerConfig } from './tracker.config';

const SUFFICIENT_ACCURACY_M = 50;
const MAX_CURRENT_FIX_AGE_MS = 5 * MINUTE_MS;

async function getCurrentFix(): Promise<LocationFix> {
  const fix = await requestFix({
    desiredAccuracy: SUFFICIENT_ACCURACY_M,
    maximumAge: SAMPLING_INTERVAL_MS,
  });
  if (fix.ageMs > MAX_CURRENT_FIX_AGE_MS) {
    throw new RangeError(
      `fix.ageMs must be at most ${MAX_CURRENT_FIX_AGE_MS}, received ${fix.ageMs}`,
    );
  }
  return fix;
}

/** The library starts in its stationary state, in which it switches location off after one fix. */
async function enterMovingState(): Promise<void> {
  const { enabled, isMoving } = await BackgroundGeolocation.getState();
  if (enabled && !isMoving) {
    await BackgroundGeolocation.changePace(true);
  }
}

async function startLocationUpdates(): Promise<void> {
  const { status } = await BackgroundGeolocation.getProviderState();
  // Without permission `start` would show a system prompt on each retry.
  if (
    status !== AuthorizationStatus.Always &&
    status !== AuthorizationStatus.WhenInUse
  ) {
    throw new Error(
      `Tracking needs location permission, received status ${status}`,
    );
  }
  await BackgroundGeolocation.setConfig(buildTrackerConfig(status));
  if (!(await BackgroundGeolocation.getState()).enabled) {
    await BackgroundGeolocation.start();
  }
  await BackgroundGeolocation.changePace(true);
}

async function stopLocationUpdates(): Promise<void> {
  if ((await BackgroundGeolocation.getState()).enabled) {
    await BackgroundGeolocation.stop();
  }
  await BackgroundGeolocation.destroyLocations();
  await BackgroundGeolocation.logger.destroyLog();
}

export function createLocationTracker(): LocationTracker {
  const fixListeners = createListenerSet<LocationFix>();
  let iosSession: IosTrackingSession | null = null;

  async function handleLocation(location: Location): Promise<void> {
    // A sample is an intermediate reading of a position request.
    if (!location.sample) {
      await Promise.all([
        fixListeners.emitEvent(convertToFix(location)),
        // After a reboot, Android restarts the library without `startTracking`.
        !location.is_moving && enterMovingState(),
      ]);
    }
  }

  BackgroundGeolocation.onLocation(handleLocation, () => {
    // A lost signal is not a fault. Without this callback the library passes it to `handleLocation`.
  });
  BackgroundGeolocation.registerHeadlessTask(async ({ name, params }) => {
    if (name === 'location') {
      await handleLocation(params as Location);
    }
  });

  return {
    getCurrentFix,
    onFix: fixListeners.subscribe,
    async initialize() {
      const { status } = await BackgroundGeolocation.getProviderState();
      await BackgroundGeolocation.ready(buildTrackerConfig(status));
    },
    async startTracking() {
      await startLocationUpdates();
      if (Platform.OS === 'ios') {
        iosSession ??= startIosTrackingSession(fixListeners);
      }
    },
    async stopTracking() {
      const sessionEnd = iosSession?.endSession();
      iosSession = null;
      await Promise.all([sessionEnd, stopLocationUpdates()]);
    },
  };
}
