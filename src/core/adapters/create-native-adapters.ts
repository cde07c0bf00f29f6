import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import Config from 'react-native-config';
import type { Adapters } from '../interfaces/adapters.interface';
import { CameraPreview } from './camera/camera-preview.component';
import { clock } from './clock.adapter';
import { createCrashReporter } from './crash-reporting/crash-reporter.adapter';
import { haptics } from './haptics.adapter';
import { createLocationTracker } from './location/location-tracker.adapter';
import { NativeMapView } from './map/map-view.component';
import { createNetworkMonitor } from './network-monitor.adapter';
import { createCheckInNotifier } from './notifications/check-in-notifier.adapter';
import { androidPermissions } from './permissions/android-permissions.adapter';
import { iosPermissions } from './permissions/ios-permissions.adapter';
import { secureStorage } from './secure-storage.adapter';
import { shareSheet } from './share-sheet.adapter';

/** A release build fails unless `API_URL` is set to an HTTPS address. */
const DEFAULT_API_URL = 'http://localhost:3000';

export function createNativeAdapters(): Adapters {
  const crashReporter = createCrashReporter();
  const apiUrl = (Config.API_URL?.trim() || DEFAULT_API_URL).replace(/\/$/, '');
  const isIos = Platform.OS === 'ios';
  return {
    camera: { Preview: CameraPreview },
    checkInNotifier: createCheckInNotifier(),
    clock,
    crashReporter,
    haptics,
    keyValueStorage: createAsyncStorage('waylight'),
    locationTracker: createLocationTracker(),
    // Google Maps ends the process when it is mounted without a key.
    MapView: isIos || Config.GOOGLE_MAPS_API_KEY ? NativeMapView : null,
    networkMonitor: createNetworkMonitor(apiUrl),
    permissions: isIos ? iosPermissions : androidPermissions,
    secureStorage,
    serverConnection: {
      apiUrl,
      // `fetch` settles through a JS timer, which Android suspends in the background.
      httpAdapter: 'xhr',
      openSocket: url => new WebSocket(url),
    },
    shareSheet,
  };
}
