import { ORIGIN } from '../../../../test/factories/location.factory';
import {
  buildTestApp,
  type TestApp,
} from '../../../../test/factories/services.factory';
import {
  buildTestJourney,
  ROUTES,
} from '../../../../test/factories/simulation';
import { buildLocation } from '../../../../test/native/fake-geolocation-module';
import {
  type PlatformName,
  setUpNativeEnvironment,
} from '../../../../test/native/native-environment';
import { SAMPLING_INTERVAL_MS, STOP_DURATION_MS } from '../../domain';
import type { Adapters } from '../../interfaces/adapters.interface';
import { EVENT_TYPES, NOTIFICATION_EVENT } from './check-in-notifier.support';

jest.mock('../../../app/app.component', () => ({}));
jest.mock('../map/map-view.component', () => ({ NativeMapView: 'MapView' }));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('@react-native-firebase/crashlytics', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-keychain', () => ({
  getGenericPassword: async () => ({ password: 'token-1' }),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));

/** Loads index.js in a new Android process that has only the storage of `app`. No timer ever fires. */
function startHeadlessProcess({ adapters, server }: TestApp) {
  const environment = setUpNativeEnvironment('android');
  Object.assign(environment.geolocation.state, {
    enabled: true,
    isMoving: true,
  });
  jest.doMock('react-native-config', () => ({}));
  jest.doMock('@react-native-async-storage/async-storage', () => ({
    createAsyncStorage: () => adapters.keyValueStorage,
  }));
  const axios = require('axios');
  const createClient = axios.create;
  axios.create = (config: object) =>
    createClient({ ...config, adapter: server.connection.httpAdapter });
  Object.assign(globalThis, {
    WebSocket: jest.fn(server.connection.openSocket),
  });
  require('../../../../index');

  async function emitLocation(delayMs = SAMPLING_INTERVAL_MS) {
    jest.setSystemTime(Date.now() + delayMs);
    adapters.clock.setTimeMs(Date.now());
    await environment.runHeadlessTask('BackgroundGeolocation', {
      name: 'location',
      params: buildLocation(),
    });
  }

  async function emitStationaryLocations(durationMs: number) {
    for (
      let elapsedMs = 0;
      elapsedMs <= durationMs;
      elapsedMs += SAMPLING_INTERVAL_MS
    ) {
      await emitLocation();
    }
  }

  const findRing = () =>
    environment.notifee
      .listDisplayed()
      .find(({ title }) => title === 'Are you OK?');
  return { ...environment, emitLocation, emitStationaryLocations, findRing };
}

describe('a headless process with frozen timers', () => {
  it('uploads a location of the stored journey with the stored token', async () => {
    const app = await buildTestJourney();
    const { emitLocation } = startHeadlessProcess(app);

    await emitLocation();

    expect(app.server.requests).toMatchObject([
      {
        route: ROUTES.points,
        authorization: 'Bearer token-1',
        body: { points: [ORIGIN] },
      },
    ]);
  });

  it('never calls ready, after which the reopened app would get no events', async () => {
    const { emitLocation, geolocation } = startHeadlessProcess(
      await buildTestJourney(),
    );

    await emitLocation();

    expect(geolocation.ready).not.toHaveBeenCalled();
  });

  it('rings offline after a stop of 5 min', async () => {
    const app = await buildTestJourney();
    app.server.isReachable = false;
    const { emitStationaryLocations, findRing } = startHeadlessProcess(app);

    await emitStationaryLocations(STOP_DURATION_MS.walk);

    expect(findRing()?.android).toMatchObject({
      loopSound: true,
      fullScreenAction: { id: 'default' },
    });
  });

  it('escalates when "I need help" is pressed on the ring', async () => {
    const app = await buildTestJourney();
    const { emitStationaryLocations, findRing, runHeadlessTask } =
      startHeadlessProcess(app);
    await emitStationaryLocations(STOP_DURATION_MS.walk);

    await runHeadlessTask(NOTIFICATION_EVENT, {
      type: EVENT_TYPES.actionPress,
      detail: { notification: findRing(), pressAction: { id: 'help' } },
    });

    expect(app.api.journey.state).toBe('escalated');
  });

  it('reports a missed check-in after 60 s', async () => {
    const app = await buildTestJourney();
    const { emitStationaryLocations } = startHeadlessProcess(app);

    await emitStationaryLocations(STOP_DURATION_MS.walk + 60_000);

    expect(app.server.getRequestBodies(ROUTES.checkIn)).toMatchObject([
      { outcome: 'pending' },
      { outcome: 'missed' },
    ]);
  });

  it('stops a tracker that runs without a journey', async () => {
    const { emitLocation, geolocation } = startHeadlessProcess(
      await buildTestApp(),
    );

    await emitLocation();

    expect(geolocation.state.enabled).toBe(false);
  });
});

describe('build settings', () => {
  function createAdapters(platform: PlatformName, settings: object): Adapters {
    setUpNativeEnvironment(platform);
    jest.doMock('react-native-config', () => settings);
    jest.doMock('@react-native-async-storage/async-storage', () => ({
      createAsyncStorage: jest.fn(),
    }));
    return require('../create-native-adapters').createNativeAdapters();
  }

  it.each([
    ['android', {}, null],
    ['android', { GOOGLE_MAPS_API_KEY: '' }, null],
    ['android', { GOOGLE_MAPS_API_KEY: 'key' }, 'MapView'],
    ['ios', {}, 'MapView'],
  ] as const)(
    'on %s, %j gives the map %s',
    (platform, settings, expectedMap) => {
      expect(createAdapters(platform, settings).MapView).toBe(expectedMap);
    },
  );

  it.each([
    [undefined, 'http://localhost:3000'],
    ['https://api.waylight.test/ ', 'https://api.waylight.test'],
  ])('API_URL %j selects %s', (setting, expectedUrl) => {
    const { serverConnection } = createAdapters('ios', { API_URL: setting });

    expect(serverConnection.apiUrl).toBe(expectedUrl);
  });
});
