import type {
  PermissionName,
  Permissions,
  PermissionStatuses,
} from '../../src/core/interfaces/permissions.interface';

export interface FakePermissions extends Permissions {
  /** Every permission starts as granted. */
  statuses: PermissionStatuses;
  /** The user's answer to each system prompt; granted when absent. */
  promptAnswers: Partial<PermissionStatuses>;
  requestedNames: PermissionName[];
  openedSettings: PermissionName[];
}

export function createFakePermissions(): FakePermissions {
  const permissions: FakePermissions = {
    statuses: {
      location: 'granted',
      preciseLocation: 'granted',
      backgroundLocation: 'granted',
      notifications: 'granted',
      fullScreenAlerts: 'granted',
      camera: 'granted',
    },
    promptAnswers: {},
    requestedNames: [],
    openedSettings: [],
    getStatuses: async () => ({ ...permissions.statuses }),
    async requestPermission(name) {
      permissions.requestedNames.push(name);
      if (permissions.statuses[name] === 'denied') {
        permissions.statuses[name] =
          permissions.promptAnswers[name] ?? 'granted';
      }
      return permissions.statuses[name];
    },
    async openSettings(name) {
      permissions.openedSettings.push(name);
    },
  };
  return permissions;
}
