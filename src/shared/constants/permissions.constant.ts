import type { PermissionName } from '../../core/interfaces/permissions.interface';
import type { IconName } from '../components';

interface PermissionDescription {
  label: string;
  icon: IconName;
  missingTitle: string;
  /** What the traveller loses without the permission. */
  consequence: string;
}

export const PERMISSION_DESCRIPTIONS: Record<
  PermissionName,
  PermissionDescription
> = {
  location: {
    label: 'Location',
    icon: 'navigate',
    missingTitle: 'Location is off',
    consequence: "You can't start a journey without it.",
  },
  preciseLocation: {
    label: 'Precise location',
    icon: 'locate',
    missingTitle: 'Your location is only approximate',
    consequence:
      "Your people won't see exactly where you are, and we can't tell if you stop.",
  },
  backgroundLocation: {
    label: 'Background location',
    icon: 'lock-closed',
    missingTitle: 'Location is not set to Always',
    consequence: 'Tracking may pause in the background.',
  },
  notifications: {
    label: 'Notifications',
    icon: 'notifications',
    missingTitle: 'Notifications are off',
    consequence:
      "A check-in can't ring, so you could miss one and alert your people by accident.",
  },
  fullScreenAlerts: {
    label: 'Full-screen check-ins',
    icon: 'phone-portrait',
    missingTitle: 'Full-screen check-ins are off',
    consequence: 'On a locked phone, a check-in shows only as a small banner.',
  },
  camera: {
    label: 'Camera',
    icon: 'camera',
    missingTitle: 'The camera is off',
    consequence: "You won't be offered an arrival selfie.",
  },
};
