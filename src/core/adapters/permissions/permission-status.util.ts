import type { PermissionStatus as SystemStatus } from 'react-native-permissions';
import type { PermissionStatus } from '../../interfaces/permissions.interface';

const STATUSES: Record<SystemStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

export function convertStatus(status: SystemStatus): PermissionStatus {
  return STATUSES[status];
}
