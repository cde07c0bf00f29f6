import { Platform } from 'react-native';
import type { PermissionName } from '../../core/interfaces/permissions.interface';
import type { IconName } from '../components';

interface PermissionDescription {
  label: string;
  icon: IconName;
  missingTitle: string;
  /** What the traveller loses without the permission. */
  consequence: string;
  requestLabel: string;
  /** What to do in the system's settings once the permission is blocked. */
  settingsHint: string;
}

const IS_ANDROID = Platform.OS === 'android';
const LOCATION_PAGE = IS_ANDROID ? 'Permissions, then Location,' : 'Location';
const ALWAYS_OPTION = IS_ANDROID ? 'Allow all the time' : 'Always';

export const PERMISSION_DESCRIPTIONS: Record<
  PermissionName,
  PermissionDescription
> = {
  location: {
    label: 'Location',
    icon: 'navigate',
    missingTitle: 'Location is off',
    consequence: "You can't start a journey without it.",
    requestLabel: 'Allow location',
    settingsHint: `In Settings, open ${LOCATION_PAGE} and allow it.`,
  },
  preciseLocation: {
    label: 'Precise location',
    icon: 'locate',
    missingTitle: 'Your location is only approximate',
    consequence:
      "Your people won't see exactly where you are, and we can't tell if you stop.",
    requestLabel: 'Use precise location',
    settingsHint: `In Settings, open ${LOCATION_PAGE} and turn on precise location.`,
  },
  backgroundLocation: {
    label: 'Background location',
    icon: 'lock-closed',
    missingTitle: 'Tracking may pause in the background',
    consequence: 'Your people may stop seeing you move.',
    requestLabel: 'Allow all the time',
    settingsHint: `In Settings, open ${LOCATION_PAGE} and choose “${ALWAYS_OPTION}”.`,
  },
  notifications: {
    label: 'Notifications',
    icon: 'notifications',
    missingTitle: 'Notifications are off',
    consequence:
      "A check-in can't ring, so you could miss one and alert your people by accident.",
    requestLabel: 'Turn on notifications',
    settingsHint: 'In Settings, allow notifications.',
  },
  fullScreenAlerts: {
    label: 'Full-screen check-ins',
    icon: 'phone-portrait',
    missingTitle: 'Full-screen check-ins are off',
    consequence: 'On a locked phone, a check-in shows only as a small banner.',
    requestLabel: 'Allow full screen',
    settingsHint: 'In Settings, allow full-screen notifications.',
  },
  camera: {
    label: 'Camera',
    icon: 'camera',
    missingTitle: 'The camera is off',
    consequence: "You won't be offered an arrival selfie.",
    requestLabel: 'Allow the camera',
    settingsHint: 'In Settings, allow the camera.',
  },
};
