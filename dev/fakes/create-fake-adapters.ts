import type { Adapters } from '../../src/core/interfaces/adapters.interface';
import type { DevEnvironment } from '../dev-api';
import type { Simulator } from '../simulator/simulator';
import { FakeCameraPreview } from './fake-camera';
import { createFakeCheckInNotifier } from './fake-check-in-notifier';
import { createFakeLocationTracker } from './fake-location-tracker';
import { createFakeMapView } from './fake-map-view';
import {
  createFakeNetworkMonitor,
  createFakeServerConnection,
} from './fake-network';
import { createFakePermissions } from './fake-permissions';
import { createFakeShareSheet } from './fake-share-sheet';
import {
  createFakeKeyValueStorage,
  createFakeSecureStorage,
} from './fake-storage';

export function createFakeAdapters(
  simulator: Simulator,
  { apiUrl, styleUrls }: DevEnvironment,
): Adapters {
  const { store, clock } = simulator;
  return {
    camera: { Preview: FakeCameraPreview },
    checkInNotifier: createFakeCheckInNotifier(simulator),
    clock,
    crashReporter: { reportError: console.error },
    haptics: { playFeedback: () => {} },
    keyValueStorage: createFakeKeyValueStorage(),
    locationTracker: createFakeLocationTracker(simulator),
    MapView: store.getState().hasMap ? createFakeMapView(styleUrls) : null,
    networkMonitor: createFakeNetworkMonitor(store),
    permissions: createFakePermissions(store),
    secureStorage: createFakeSecureStorage(),
    serverConnection: createFakeServerConnection(store, apiUrl),
    shareSheet: createFakeShareSheet(store),
  };
}
