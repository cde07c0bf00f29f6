import {
  type PlatformName,
  PLATFORMS,
  setUpNativeEnvironment,
} from '../../../../test/native/native-environment';
import type { Permissions } from '../../interfaces/permissions.interface';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const BACKGROUND = 'android.permission.ACCESS_BACKGROUND_LOCATION';
const WHEN_IN_USE = 'ios.permission.LOCATION_WHEN_IN_USE';
const ALWAYS = 'ios.permission.LOCATION_ALWAYS';

/** Every permission that `statuses` omits is granted. */
function setUpPermissions(
  platform: PlatformName,
  statuses: Record<string, string> = {},
) {
  const environment = setUpNativeEnvironment(platform);
  const library = require('react-native-permissions');
  library.check.mockImplementation(
    async (name: string) => statuses[name] ?? 'granted',
  );
  const permissions: Permissions =
    platform === 'ios'
      ? require('../permissions/ios-permissions.adapter').iosPermissions
      : require('../permissions/android-permissions.adapter')
          .androidPermissions;
  return { ...environment, library, permissions };
}

describe.each(PLATFORMS)('permissions on %s', platform => {
  it('reports all six as granted when the system does', async () => {
    const { permissions } = setUpPermissions(platform);

    expect(Object.values(await permissions.getStatuses())).toEqual(
      Array(6).fill('granted'),
    );
  });

  it.each(['camera', 'backgroundLocation'] as const)(
    'reports a blocked request for %s',
    async name => {
      const { permissions, library } = setUpPermissions(platform);
      library.request.mockResolvedValue('blocked');

      expect(await permissions.requestPermission(name)).toBe('blocked');
    },
  );

  it('reports a blocked request for notifications', async () => {
    const { permissions, library } = setUpPermissions(platform);
    library.requestNotifications.mockResolvedValue({ status: 'blocked' });

    expect(await permissions.requestPermission('notifications')).toBe(
      'blocked',
    );
  });

  it('notices a permission that was revoked since the last check', async () => {
    const { permissions, library } = setUpPermissions(platform);
    await permissions.getStatuses();

    library.check.mockResolvedValue('denied');

    expect((await permissions.getStatuses()).location).toBe('denied');
  });

  it.each([
    ['notifications', 'notifications'],
    ['location', 'application'],
  ] as const)('changes %s on the %s settings page', async (name, page) => {
    const { permissions, library } = setUpPermissions(platform);

    await permissions.openSettings(name);

    expect(library.openSettings).toHaveBeenCalledWith(page);
  });
});

describe('permissions on Android', () => {
  it('requests precise and approximate location together, without background location', async () => {
    const { permissions, library } = setUpPermissions('android');

    await permissions.requestPermission('location');

    expect(library.requestMultiple).toHaveBeenCalledWith([FINE, COARSE]);
  });

  it('reports approximate location', async () => {
    const { permissions } = setUpPermissions('android', { [FINE]: 'denied' });

    expect(await permissions.getStatuses()).toMatchObject({
      location: 'granted',
      preciseLocation: 'denied',
    });
  });

  it('reports a blocked upgrade to precise location', async () => {
    const { permissions, library } = setUpPermissions('android', {
      [FINE]: 'denied',
    });
    library.requestMultiple.mockResolvedValue({
      [FINE]: 'blocked',
      [COARSE]: 'granted',
    });

    expect(await permissions.requestPermission('preciseLocation')).toBe(
      'blocked',
    );
  });

  it('grants background location with location before Android 10', async () => {
    const { permissions } = setUpPermissions('android', {
      [BACKGROUND]: 'unavailable',
    });

    expect((await permissions.getStatuses()).backgroundLocation).toBe(
      'granted',
    );
  });

  it("reports location as blocked while the phone's Location switch is off", async () => {
    const { permissions, geolocation } = setUpPermissions('android');
    geolocation.providerState.enabled = false;

    expect((await permissions.getStatuses()).location).toBe('blocked');
  });

  it("opens the page of the phone's Location switch while it is off", async () => {
    const { permissions, geolocation, Linking } = setUpPermissions('android');
    geolocation.providerState.enabled = false;

    await permissions.openSettings('location');

    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.LOCATION_SOURCE_SETTINGS',
    );
  });

  it('reports notifications as blocked when only the check-in channel is off', async () => {
    const { permissions, notifee } = setUpPermissions('android');
    notifee.isChannelBlocked.mockResolvedValue(true);

    expect((await permissions.getStatuses()).notifications).toBe('blocked');
  });

  it('reports a refused full-screen intent as blocked', async () => {
    const { permissions, library } = setUpPermissions('android');
    library.canUseFullScreenIntent.mockResolvedValue(false);

    expect((await permissions.getStatuses()).fullScreenAlerts).toBe('blocked');
  });

  it('opens the settings page of the full-screen intent', async () => {
    const { permissions, library } = setUpPermissions('android');

    await permissions.openSettings('fullScreenAlerts');

    expect(library.openSettings).toHaveBeenCalledWith('fullscreen');
  });
});

describe('permissions on iOS', () => {
  it.each([
    ['location', WHEN_IN_USE],
    ['backgroundLocation', ALWAYS],
  ] as const)('requests %s as %s', async (name, systemName) => {
    const { permissions, library } = setUpPermissions('ios');

    await permissions.requestPermission(name);

    expect(library.request.mock.calls).toEqual([[systemName]]);
  });

  it('reports a declined upgrade to Always', async () => {
    const { permissions } = setUpPermissions('ios', { [ALWAYS]: 'blocked' });

    expect(await permissions.getStatuses()).toMatchObject({
      location: 'granted',
      backgroundLocation: 'blocked',
    });
  });

  it('reports reduced accuracy as blocked precise location', async () => {
    const { permissions, library } = setUpPermissions('ios');
    library.checkLocationAccuracy.mockResolvedValue('reduced');

    expect(await permissions.getStatuses()).toMatchObject({
      location: 'granted',
      preciseLocation: 'blocked',
    });
  });

  it('does not check the accuracy before location is granted', async () => {
    const { permissions, library } = setUpPermissions('ios', {
      [WHEN_IN_USE]: 'denied',
    });
    library.checkLocationAccuracy.mockRejectedValue(new Error('Not requested'));

    expect((await permissions.getStatuses()).preciseLocation).toBe('denied');
  });

  it('reports an unavailable camera as blocked', async () => {
    const { permissions } = setUpPermissions('ios', {
      'ios.permission.CAMERA': 'unavailable',
    });

    expect((await permissions.getStatuses()).camera).toBe('blocked');
  });
});
