import {
  check,
  checkLocationAccuracy,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
} from 'react-native-permissions';
import type {
  Permissions,
  PermissionStatus,
  PermissionStatuses,
} from '../../interfaces/permissions.interface';
import { convertStatus } from './permission-status.util';

const SYSTEM_PERMISSIONS = {
  location: PERMISSIONS.IOS.LOCATION_WHEN_IN_USE,
  backgroundLocation: PERMISSIONS.IOS.LOCATION_ALWAYS,
  camera: PERMISSIONS.IOS.CAMERA,
};

/** A prompt grants precise location only temporarily, so the app sends the user to Settings. */
async function getAccuracyStatus(): Promise<PermissionStatus> {
  return (await checkLocationAccuracy()) === 'full' ? 'granted' : 'blocked';
}

async function getStatuses(): Promise<PermissionStatuses> {
  const location = convertStatus(await check(SYSTEM_PERMISSIONS.location));
  return {
    location,
    // The accuracy check rejects without location permission.
    preciseLocation:
      location === 'granted' ? await getAccuracyStatus() : location,
    backgroundLocation: convertStatus(
      await check(SYSTEM_PERMISSIONS.backgroundLocation),
    ),
    notifications: convertStatus((await checkNotifications()).status),
    fullScreenAlerts: 'granted',
    camera: convertStatus(await check(SYSTEM_PERMISSIONS.camera)),
  };
}

export const iosPermissions: Permissions = {
  getStatuses,
  async requestPermission(name) {
    switch (name) {
      case 'location':
      case 'backgroundLocation':
      case 'camera':
        return convertStatus(await request(SYSTEM_PERMISSIONS[name]));
      case 'notifications':
        return convertStatus(
          (await requestNotifications(['alert', 'sound'])).status,
        );
      case 'preciseLocation':
        await request(SYSTEM_PERMISSIONS.location);
        return (await getStatuses()).preciseLocation;
      case 'fullScreenAlerts':
        return 'granted';
    }
  },
  openSettings: name =>
    openSettings(name === 'notifications' ? 'notifications' : 'application'),
};
