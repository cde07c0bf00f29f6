import type {
  PermissionName,
  PermissionStatus,
} from '../../core/interfaces/permissions.interface';
import type { Warning } from '../components';
import { PERMISSION_DESCRIPTIONS } from '../constants/permissions.constant';

export function buildPermissionWarning(
  name: PermissionName,
  status: PermissionStatus,
  onResolve: () => void,
): Warning {
  const { icon, missingTitle, consequence, requestLabel } =
    PERMISSION_DESCRIPTIONS[name];
  return {
    icon,
    title: missingTitle,
    message: consequence,
    action: {
      label: status === 'blocked' ? 'Open Settings' : requestLabel,
      onPress: onResolve,
    },
  };
}
