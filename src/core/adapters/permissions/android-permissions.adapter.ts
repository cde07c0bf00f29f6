import { Linking } from 'react-native';
import BackgroundGeolocation from 'react-native-background-geolocation';
import {
  canUseFullScreenIntent,
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import type {
  PermissionName,
  Permissions,
  PermissionStatuses,
} from '../../interfaces/permissions.interface';
import { isCheckInChannelBlocked } from '../notifications/notification-channels.config';
import { convertStatus } from './permission-status.util';

const {
  ACCESS_BACKGROUND_LOCATION,
  ACCESS_COARSE_LOCATION,
  ACCESS_FINE_LOCATION,
  CAMERA,
} = PERMISSIONS.ANDROID;

/** True when the app has permission but the phone's own Location switch is off. */
async function isLocationSwitchedOff(): Promise<boolean> {
  if ((await check(ACCESS_COARSE_LOCATION)) !== 'granted') {
    return false;
  }
  return !(await BackgroundGeolocation.getProviderState()).enabled;
}

async function getStatuses(): Promise<PermissionStatuses> {
  const location = convertStatus(await check(ACCESS_COARSE_LOCATION));
  const backgroundStatus = await check(ACCESS_BACKGROUND_LOCATION);
  return {
    location: (await isLocationSwitchedOff()) ? 'blocked' : location,
    preciseLocation: convertStatus(await check(ACCESS_FINE_LOCATION)),
    // Before Android 10, location permission includes the background.
    backgroundLocation:
      backgroundStatus === 'unavailable'
        ? location
        : convertStatus(backgroundStatus),
    notifications: (await isCheckInChannelBlocked())
      ? 'blocked'
      : convertStatus((await checkNotifications()).status),
    fullScreenAlerts: (await canUseFullScreenIntent()) ? 'granted' : 'blocked',
    camera: convertStatus(await check(CAMERA)),
  };
}

/** Returns true if the system will not show the prompt again, which a later check cannot tell. */
async function showPrompt(name: PermissionName): Promise<boolean> {
  switch (name) {
    case 'location':
    case 'preciseLocation': {
      // One prompt covers both, and lets the user choose between them.
      const results = await requestMultiple([
        ACCESS_FINE_LOCATION,
        ACCESS_COARSE_LOCATION,
      ]);
      return (
        results[
          name === 'location' ? ACCESS_COARSE_LOCATION : ACCESS_FINE_LOCATION
        ] === 'blocked'
      );
    }
    case 'backgroundLocation':
      return (await request(ACCESS_BACKGROUND_LOCATION)) === 'blocked';
    case 'notifications':
      return (await requestNotifications()).status === 'blocked';
    case 'camera':
      return (await request(CAMERA)) === 'blocked';
    case 'fullScreenAlerts':
      return !(await canUseFullScreenIntent());
  }
}

export const androidPermissions: Permissions = {
  getStatuses,
  async requestPermission(name) {
    const isBlocked = await showPrompt(name);
    return isBlocked ? 'blocked' : (await getStatuses())[name];
  },
  async openSettings(name) {
    if (name === 'location' && (await isLocationSwitchedOff())) {
      await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
    } else if (name === 'fullScreenAlerts') {
      await openSettings('fullscreen');
    } else {
      await openSettings(
        name === 'notifications' ? 'notifications' : 'application',
      );
    }
  },
};
