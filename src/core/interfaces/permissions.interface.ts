export type PermissionName =
  | 'location'
  | 'preciseLocation'
  | 'backgroundLocation'
  | 'notifications'
  /** Android's full-screen intent. Always granted on iOS. */
  | 'fullScreenAlerts'
  | 'camera';

/** `denied` can be requested; `blocked` changes only in the system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export type PermissionStatuses = Record<PermissionName, PermissionStatus>;

export interface Permissions {
  getStatuses(): Promise<PermissionStatuses>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  /** Opens the system settings page on which `name` can be changed. */
  openSettings(name: PermissionName): Promise<void>;
}
