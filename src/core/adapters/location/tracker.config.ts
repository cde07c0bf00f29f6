import {
  AuthorizationStatus,
  type Config,
  DesiredAccuracy,
  LocationFilterPolicy,
  LogLevel,
  NotificationPriority,
  PersistMode,
} from 'react-native-background-geolocation';

const ANDROID_FIX_INTERVAL_MS = 5000;

/** Delivers every fix, also while stationary: the journey rules do the sampling and filtering. */
const BASE_CONFIG: Config = {
  geolocation: {
    desiredAccuracy: DesiredAccuracy.High,
    distanceFilter: 0,
    disableElasticity: true,
    locationUpdateInterval: ANDROID_FIX_INTERVAL_MS,
    allowIdenticalLocations: true,
    pausesLocationUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    disableLocationAuthorizationAlert: true,
    filter: {
      policy: LocationFilterPolicy.PassThrough,
      trackingAccuracyThreshold: 0,
    },
  },
  activity: { disableStopDetection: true, disableMotionActivityUpdates: true },
  app: {
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
    // Android requires this notification of the foreground service, besides the sharing notice.
    notification: {
      title: 'Journey in progress',
      text: 'Location is on until you arrive.',
      channelName: 'Location service',
      smallIcon: 'drawable/ic_notification',
      priority: NotificationPriority.Min,
      sticky: true,
    },
  },
  persistence: {
    persistMode: PersistMode.None,
    disableProviderChangeRecord: true,
  },
  logger: { debug: false, logLevel: LogLevel.Off },
};

/** Requests no more than `authorizationStatus` grants, because the library would prompt for the rest. */
export function buildTrackerConfig(authorizationStatus: number): Config {
  return {
    ...BASE_CONFIG,
    geolocation: {
      ...BASE_CONFIG.geolocation,
      locationAuthorizationRequest:
        authorizationStatus === AuthorizationStatus.Always
          ? 'Always'
          : 'WhenInUse',
    },
  };
}
