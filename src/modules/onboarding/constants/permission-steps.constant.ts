import { Platform } from 'react-native';
import type { PermissionName } from '../../../core/interfaces/permissions.interface';
import type { IllustrationName } from '../../../shared/components';
import { SELFIE_RETENTION_TEXT } from '../../../shared/constants/retention.constant';

export interface PermissionStepContent {
  /** The step's permission, then those that only matter once it is granted. */
  permissionNames: PermissionName[];
  illustration: IllustrationName;
  title: string;
  reason: string;
  /** The answer to choose in the system prompt. */
  promptAnswer: string;
  grantedTitle: string;
}

export const PERMISSION_STEPS = {
  location: {
    permissionNames: ['location', 'preciseLocation'],
    illustration: 'location',
    title: 'Show your people where\u00A0you\u00A0are',
    reason:
      'Your location is shared only during a journey, and only with the people you pick.',
    promptAnswer:
      Platform.OS === 'android'
        ? 'While using the app'
        : 'Allow While Using App',
    grantedTitle: 'Location is on',
  },
  backgroundLocation: {
    permissionNames: ['backgroundLocation'],
    illustration: 'lockedPhone',
    title: 'Keep sharing while your phone is locked',
    reason:
      'During a journey, Waylight uses your location even when the app is closed. It stops when you arrive.',
    promptAnswer:
      Platform.OS === 'android'
        ? 'Allow all the time'
        : 'Change to Always Allow',
    grantedTitle: 'Location is set to Always',
  },
  notifications: {
    permissionNames: ['notifications', 'fullScreenAlerts'],
    illustration: 'ring',
    title: 'Hear us when we check in',
    reason:
      "If you stop or leave your route, your phone rings like a call. If you don't answer, we alert your people.",
    promptAnswer: 'Allow',
    grantedTitle: 'Notifications are on',
  },
  camera: {
    permissionNames: ['camera'],
    illustration: 'camera',
    title: 'Let them see you made it',
    reason: `Add a selfie to your arrival message. It's always optional, and it's deleted after ${SELFIE_RETENTION_TEXT}.`,
    promptAnswer: Platform.OS === 'android' ? 'While using the app' : 'Allow',
    grantedTitle: 'The camera is allowed',
  },
} satisfies Record<string, PermissionStepContent>;
