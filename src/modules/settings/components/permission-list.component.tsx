import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import type {
  PermissionName,
  PermissionStatuses,
} from '../../../core/interfaces/permissions.interface';
import { ListCard, ListSkeleton } from '../../../shared/components';
import { PERMISSION_DESCRIPTIONS } from '../../../shared/constants/permissions.constant';
import { usePermissions } from '../../../shared/hooks/use-permissions.hook';
import { PermissionRow } from './permission-row.component';

/** Omits a permission that the platform lacks, or that depends on a missing one. */
function isListed(name: PermissionName, statuses: PermissionStatuses): boolean {
  switch (name) {
    case 'preciseLocation':
    case 'backgroundLocation':
      return statuses.location === 'granted';
    case 'fullScreenAlerts':
      return Platform.OS !== 'ios' && statuses.notifications === 'granted';
    default:
      return true;
  }
}

export function PermissionList(): ReactElement {
  const { statuses, resolvePermission } = usePermissions();
  if (!statuses) {
    return <ListSkeleton label="Checking permissions" />;
  }
  const names = Object.keys(PERMISSION_DESCRIPTIONS) as PermissionName[];
  return (
    <ListCard>
      {names
        .filter(name => isListed(name, statuses))
        .map(name => (
          <PermissionRow
            key={name}
            name={name}
            status={statuses[name]}
            onResolve={() => resolvePermission(name)}
          />
        ))}
    </ListCard>
  );
}
