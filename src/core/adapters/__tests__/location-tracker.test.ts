import { ORIGIN } from '../../../../test/factories/location.factory';
import {
  AUTHORIZATION_STATUS,
  buildLocation,
} from '../../../../test/native/fake-geolocation-module';
import {
  type PlatformName,
  PLATFORMS,
  setUpNativeEnvironment,
} from '../../../../test/native/native-environment';
import type { LocationTracker } from '../../interfaces/location-tracker.interface';

function setUpTracker(platform: PlatformName) {
  const environment = setUpNativeEnvironment(platform);
  const tracker: LocationTracker =
    require('../location/location-tracker.adapter').createLocationTracker();
  const listener = jest.fn();
  tracker.onFix(listener);
  return { ...environment, tracker, listener };
}

describe.each(PLATFORMS)('location tracker on %s', platform => {
  async function getDeliveredFixes(event: object) {
    const { emitNativeEvent, listener } = setUpTracker(platform);
    await emitNativeEvent('location', event);
    return listener.mock.calls.flat();
  }

  it('configures the library to store and upload nothing itself', async () => {
    const { tracker, geolocation } = setUpTracker(platform);

    await tracker.initialize();

    const [config] = geolocation.ready.mock.lastCall;
    expect(config).toMatchObject({
      persistence: { persistMode: 0 },
      logger: { logLevel: 0 },
    });
    expect(config.http).toBeUndefined();
  });

  it('does not track after initialization alone', async () => {
    const { tracker, geolocation } = setUpTracker(platform);

    await tracker.initialize();

    expect(geolocation.state.enabled).toBe(false);
  });

  it('tracks in the moving state, in which location stays on', async () => {
    const { tracker, geolocation } = setUpTracker(platform);

    await tracker.startTracking();

    expect(geolocation.state).toEqual({ enabled: true, isMoving: true });
  });

  it('does not restart a running tracker', async () => {
    const { tracker, geolocation } = setUpTracker(platform);

    await tracker.startTracking();
    await tracker.startTracking();

    expect(geolocation.start).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['WhenInUse', AUTHORIZATION_STATUS.whenInUse],
    ['Always', AUTHORIZATION_STATUS.always],
  ])(
    'requests %s when that is what the user granted',
    async (expectedRequest, status) => {
      const { tracker, geolocation } = setUpTracker(platform);
      geolocation.providerState.status = status;

      await tracker.startTracking();

      const [config] = geolocation.setConfig.mock.lastCall;
      expect(config.geolocation.locationAuthorizationRequest).toBe(
        expectedRequest,
      );
    },
  );

  it('rejects a start without permission instead of prompting', async () => {
    const { tracker, geolocation } = setUpTracker(platform);
    geolocation.providerState.status = AUTHORIZATION_STATUS.denied;

    await expect(tracker.startTracking()).rejects.toThrow(
      'location permission',
    );
    expect(geolocation.start).not.toHaveBeenCalled();
  });

  it('switches location off when tracking stops', async () => {
    const { tracker, geolocation } = setUpTracker(platform);
    await tracker.startTracking();

    await tracker.stopTracking();

    expect(geolocation.state.enabled).toBe(false);
  });

  it("erases the library's locations and log when tracking stops", async () => {
    const { tracker, geolocation } = setUpTracker(platform);

    await tracker.stopTracking();

    expect(geolocation.destroyLocations).toHaveBeenCalled();
    expect(geolocation.destroyLog).toHaveBeenCalled();
  });

  it('converts a location to a fix whose age includes the delivery delay', async () => {
    const { emitNativeEvent, listener } = setUpTracker(platform);
    const location = buildLocation({ age: 1.5, coords: { speed: 1.4 } });
    jest.advanceTimersByTime(2000);

    await emitNativeEvent('location', location);

    expect(listener).toHaveBeenCalledWith({
      ...ORIGIN,
      accuracyM: 10,
      speedMps: 1.4,
      ageMs: 3500,
      batteryLevel: 0.8,
    });
  });

  it.each([-1, undefined])('reports a speed of %s as unknown', async speed => {
    const fixes = await getDeliveredFixes(buildLocation({ coords: { speed } }));

    expect(fixes).toMatchObject([{ speedMps: null }]);
  });

  it('reports a battery level of -1 as unknown', async () => {
    const fixes = await getDeliveredFixes(
      buildLocation({ battery: { level: -1, is_charging: false } }),
    );

    expect(fixes).toMatchObject([{ batteryLevel: null }]);
  });

  it('skips an intermediate sample', async () => {
    expect(await getDeliveredFixes(buildLocation({ sample: true }))).toEqual(
      [],
    );
  });

  it('skips a location error', async () => {
    expect(await getDeliveredFixes({ error: 408 })).toEqual([]);
  });

  it('returns to the moving state after the library restarts as stationary', async () => {
    const { emitNativeEvent, geolocation } = setUpTracker(platform);
    geolocation.state.enabled = true;

    await emitNativeEvent('location', buildLocation({ is_moving: false }));

    expect(geolocation.state.isMoving).toBe(true);
  });

  it('leaves location off after a single fix outside a journey', async () => {
    const { emitNativeEvent, geolocation } = setUpTracker(platform);

    await emitNativeEvent('location', buildLocation({ is_moving: false }));

    expect(geolocation.state).toEqual({ enabled: false, isMoving: false });
  });

  it('accepts a current fix that is 5 min old', async () => {
    const { tracker, geolocation } = setUpTracker(platform);
    geolocation.getCurrentPosition.mockResolvedValue(
      buildLocation({ age: 300 }),
    );

    expect(await tracker.getCurrentFix()).toMatchObject(ORIGIN);
  });

  it('rejects a current fix that is older than 5 min', async () => {
    const { tracker, geolocation } = setUpTracker(platform);
    geolocation.getCurrentPosition.mockResolvedValue(
      buildLocation({ age: 301 }),
    );

    await expect(tracker.getCurrentFix()).rejects.toThrow('fix.ageMs');
  });
});

describe('a tracking iPhone', () => {
  async function setUpTrackingIphone() {
    const environment = setUpTracker('ios');
    await environment.tracker.startTracking();
    return environment;
  }

  it('requests a fix after 15 s without one', async () => {
    const { listener } = await setUpTrackingIphone();

    await jest.advanceTimersByTimeAsync(15_000);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('requests no fix while fixes arrive', async () => {
    const { emitNativeEvent, geolocation } = await setUpTrackingIphone();

    await jest.advanceTimersByTimeAsync(14_000);
    await emitNativeEvent('location', buildLocation());
    await jest.advanceTimersByTimeAsync(14_000);

    expect(geolocation.getCurrentPosition).not.toHaveBeenCalled();
  });

  it('requests another fix after a failed request', async () => {
    const { geolocation, listener } = await setUpTrackingIphone();
    geolocation.getCurrentPosition.mockRejectedValueOnce(408);

    await jest.advanceTimersByTimeAsync(30_000);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('requests no fix after tracking stops', async () => {
    const { tracker, geolocation } = await setUpTrackingIphone();

    await tracker.stopTracking();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(geolocation.getCurrentPosition).not.toHaveBeenCalled();
  });

  it('holds a background task for 25 s after tracking stops', async () => {
    const { tracker, geolocation } = await setUpTrackingIphone();

    await tracker.stopTracking();

    jest.advanceTimersByTime(24_999);
    expect(geolocation.finish).not.toHaveBeenCalled();
    jest.advanceTimersByTime(1);
    expect(geolocation.finish).toHaveBeenCalledWith(7);
  });
});
