import type { AxiosRequestConfig } from 'axios';
import type { Camera } from './camera.interface';
import type { CheckInNotifier } from './check-in-notifier.interface';
import type { Clock } from './clock.interface';
import type { CrashReporter } from './crash-reporter.interface';
import type { Haptics } from './haptics.interface';
import type { LocationTracker } from './location-tracker.interface';
import type { MapView } from './map-view.interface';
import type { NetworkMonitor } from './network-monitor.interface';
import type { Permissions } from './permissions.interface';
import type { ShareSheet } from './share-sheet.interface';
import type { KeyValueStorage, SecureStorage } from './storage.interface';

export interface ServerConnection {
  apiUrl: string;
  httpAdapter: AxiosRequestConfig['adapter'];
  openSocket(url: string): WebSocket;
}

/** Everything that an entry point passes to the app. */
export interface Adapters {
  camera: Camera;
  checkInNotifier: CheckInNotifier;
  clock: Clock;
  crashReporter: CrashReporter;
  haptics: Haptics;
  keyValueStorage: KeyValueStorage;
  locationTracker: LocationTracker;
  /** Null in an Android build without a Maps key. */
  MapView: MapView | null;
  networkMonitor: NetworkMonitor;
  permissions: Permissions;
  secureStorage: SecureStorage;
  serverConnection: ServerConnection;
  shareSheet: ShareSheet;
}
