import type { Adapters } from '../../src/core/interfaces/adapters.interface';
import type { CrashReporter } from '../../src/core/interfaces/crash-reporter.interface';
import type {
  HapticFeedback,
  Haptics,
} from '../../src/core/interfaces/haptics.interface';
import type { MapViewProps } from '../../src/core/interfaces/map-view.interface';
import { buildFix } from '../factories/location.factory';
import { createFakeCamera, type FakeCamera } from './fake-camera';
import {
  createFakeCheckInNotifier,
  type FakeCheckInNotifier,
} from './fake-check-in-notifier';
import { createFakeClock, type FakeClock } from './fake-clock';
import {
  createFakeLocationTracker,
  type FakeLocationTracker,
} from './fake-location-tracker';
import {
  createFakeNetworkMonitor,
  type FakeNetworkMonitor,
} from './fake-network-monitor';
import {
  createFakePermissions,
  type FakePermissions,
} from './fake-permissions';
import { createFakeServer, type FakeServer } from './fake-server';
import { createFakeShareSheet, type FakeShareSheet } from './fake-share-sheet';
import {
  createFakeKeyValueStorage,
  createFakeSecureStorage,
  type FakeKeyValueStorage,
} from './fake-storage';

export interface FakeAdapters extends Adapters {
  camera: FakeCamera;
  checkInNotifier: FakeCheckInNotifier;
  clock: FakeClock;
  crashReporter: CrashReporter & { reportedErrors: unknown[] };
  haptics: Haptics & { playedFeedback: HapticFeedback[] };
  keyValueStorage: FakeKeyValueStorage;
  locationTracker: FakeLocationTracker;
  networkMonitor: FakeNetworkMonitor;
  permissions: FakePermissions;
  shareSheet: FakeShareSheet;
  /** The other end of `serverConnection`. */
  server: FakeServer;
  /** The props of each render of `MapView`. */
  mapRenders: MapViewProps[];
}

export function createFakeAdapters(server = createFakeServer()): FakeAdapters {
  const reportedErrors: unknown[] = [];
  const playedFeedback: HapticFeedback[] = [];
  const mapRenders: MapViewProps[] = [];
  return {
    camera: createFakeCamera(),
    checkInNotifier: createFakeCheckInNotifier(),
    clock: createFakeClock(),
    crashReporter: {
      reportedErrors,
      reportError: error => reportedErrors.push(error),
    },
    haptics: {
      playedFeedback,
      playFeedback: feedback => playedFeedback.push(feedback),
    },
    keyValueStorage: createFakeKeyValueStorage(),
    locationTracker: createFakeLocationTracker(buildFix()),
    MapView(props: MapViewProps) {
      mapRenders.push(props);
      return null;
    },
    networkMonitor: createFakeNetworkMonitor(),
    permissions: createFakePermissions(),
    secureStorage: createFakeSecureStorage(),
    serverConnection: server.connection,
    shareSheet: createFakeShareSheet(),
    server,
    mapRenders,
  };
}
