import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import type {
  PermissionName,
  PermissionStatus,
  PermissionStatuses,
} from '../../../core/interfaces/permissions.interface';
import {
  Badge,
  Icon,
  ListCard,
  ListRow,
  ListSkeleton,
} from '../../../shared/components';
import { PERMISSION_DESCRIPTIONS } from '../../../shared/constants/permissions.constant';
import { usePermissions } from '../../../shared/hooks/use-permissions.hook';

const STATUS_LABELS: Record<PermissionStatus, string> = {
  granted: 'On',
  denied: 'Turn on',
  blocked: 'Open Settings',
};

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
        .map(name => {
          const { label, icon, consequence } = PERMISSION_DESCRIPTIONS[name];
          const isGranted = statuses[name] === 'granted';
          return (
            <ListRow
              key={name}
              title={label}
              subtitle={isGranted ? undefined : `Off. ${consequence}`}
              leading={
                <Icon
                  name={icon}
                  color={isGranted ? 'textMuted' : 'warningText'}
                />
              }
              badge={
                <Badge
                  label={STATUS_LABELS[statuses[name]]}
                  tone={isGranted ? 'success' : 'warning'}
                />
              }
              onPress={isGranted ? undefined : () => resolvePermission(name)}
            />
          );
        })}
    </ListCard>
  );
}
