import NetInfo from '@react-native-community/netinfo';
import { Linking, Platform } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import * as Keychain from 'react-native-keychain';
import Share from 'react-native-share';
import { clock } from '../clock.adapter';
import { haptics } from '../haptics.adapter';
import { createNetworkMonitor } from '../network-monitor.adapter';
import { secureStorage } from '../secure-storage.adapter';
import { shareSheet } from '../share-sheet.adapter';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-keychain', () => {
  const entries = new Map();
  return {
    ...jest.requireActual(
      '../../../../node_modules/react-native-keychain/src/enums',
    ),
    setGenericPassword: jest.fn(async (username, password, { service }) =>
      entries.set(service, { username, password }),
    ),
    getGenericPassword: jest.fn(
      async ({ service }) => entries.get(service) ?? false,
    ),
    resetGenericPassword: jest.fn(async ({ service }) =>
      entries.delete(service),
    ),
  };
});

beforeEach(() => jest.clearAllMocks());

describe('secure storage', () => {
  it('returns the stored token', async () => {
    await secureStorage.setToken('token-1');

    expect(await secureStorage.getToken()).toBe('token-1');
  });

  it('returns null after the token is removed', async () => {
    await secureStorage.setToken('token-1');

    await secureStorage.removeToken();

    expect(await secureStorage.getToken()).toBeNull();
  });

  it('keeps the token readable while either platform is locked', async () => {
    await secureStorage.setToken('token-1');

    expect(
      jest.mocked(Keychain.setGenericPassword).mock.lastCall?.[2],
    ).toMatchObject({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    });
  });
});

describe('share sheet', () => {
  it('shares text without failing when the user cancels', async () => {
    await shareSheet.shareText('Follow me');

    expect(Share.open).toHaveBeenCalledWith({
      message: 'Follow me',
      failOnCancel: false,
    });
  });

  it.each([
    ['android', 'sms:+447700900201,+447700900202?body=A%20%26%20B%3F%20%231'],
    [
      'ios',
      'sms://open?addresses=+447700900201,+447700900202&body=A%20%26%20B%3F%20%231',
    ],
  ] as const)(
    'composes one SMS to several recipients on %s',
    async (platform, expectedUrl) => {
      jest.replaceProperty(Platform, 'OS', platform);

      await shareSheet.composeSms(
        ['+447700900201', '+447700900202'],
        'A & B? #1',
      );

      expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
    },
  );

  it('opens the dialler', async () => {
    await shareSheet.dialNumber('+447700900201');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+447700900201');
  });
});

describe('network monitor', () => {
  it("tests reachability against the app's own server", () => {
    createNetworkMonitor('https://api.waylight.test');

    expect(
      jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityUrl,
    ).toBe('https://api.waylight.test/health');
  });

  it.each([
    [true, { isConnected: true, isInternetReachable: true }],
    [true, { isConnected: null, isInternetReachable: null }],
    [false, { isConnected: true, isInternetReachable: false }],
    [false, { isConnected: false, isInternetReachable: null }],
  ])('reports %s for %j', (expected, state) => {
    const listener = jest.fn();
    createNetworkMonitor('https://api.waylight.test').onChange(listener);

    (NetInfo.addEventListener as jest.Mock).mock.lastCall[0](state);

    expect(listener).toHaveBeenCalledWith(expected);
  });
});

it("plays a warning as the system's warning haptic", () => {
  haptics.playFeedback('warning');

  expect(trigger).toHaveBeenCalledWith('notificationWarning');
});

it('ticks the clock once a second until unsubscribed', () => {
  jest.useFakeTimers();
  const listener = jest.fn();
  const unsubscribe = clock.onTick(listener);

  jest.advanceTimersByTime(3000);
  unsubscribe();
  jest.advanceTimersByTime(3000);

  expect(listener).toHaveBeenCalledTimes(3);
});
