import { START_TIME_MS } from '../fakes/fake-clock';
import { createFakeGeolocationModule } from './fake-geolocation-module';
import { createFakeNotifeeModule } from './fake-notifee-module';

export const PLATFORMS = ['android', 'ios'] as const;
export type PlatformName = (typeof PLATFORMS)[number];

type HeadlessTask = (event: object) => Promise<void>;

/**
 * Starts an empty module registry on `platform`, with frozen timers and fake
 * native modules. A library that is required afterwards runs its real JavaScript.
 */
export function setUpNativeEnvironment(platform: PlatformName) {
  jest.resetModules();
  jest.useFakeTimers({ now: START_TIME_MS });
  const headlessTasks = new Map<string, () => HeadlessTask>();
  const AppRegistry = {
    registerComponent: jest.fn(),
    registerHeadlessTask: headlessTasks.set.bind(headlessTasks),
  };
  jest.doMock('react-native/Libraries/ReactNative/AppRegistry', () => ({
    AppRegistry,
  }));

  const {
    DeviceEventEmitter,
    Linking,
    NativeModules,
    Platform,
  } = require('react-native');
  const geolocation = createFakeGeolocationModule();
  const notifee = createFakeNotifeeModule();
  const lockScreen = { setShowWhenLocked: jest.fn() };
  const hermes = { enablePromiseRejectionTracker: jest.fn() };
  Platform.OS = platform;
  Object.assign(globalThis, { HermesInternal: hermes });
  Object.assign(NativeModules, {
    RNBackgroundGeolocation: geolocation,
    NotifeeApiModule: notifee,
    LockScreen: platform === 'android' ? lockScreen : null,
  });

  return {
    AppRegistry,
    Linking,
    geolocation,
    hermes,
    lockScreen,
    notifee,
    runHeadlessTask: (name: string, event: object) =>
      headlessTasks.get(name)!()(event),
    async emitNativeEvent(name: string, event: object) {
      DeviceEventEmitter.emit(name, event);
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}
