import type { ReactElement } from 'react';
import type { PermissionName } from '../../../core/interfaces/permissions.interface';
import { Banner } from '../../../shared/components';
import { usePermissionWarnings } from '../hooks/use-permission-warnings.hook';

export function PermissionBanners({
  names,
}: {
  names: PermissionName[];
}): ReactElement[] {
  return usePermissionWarnings(names).map(warning => (
    <Banner key={warning.title} tone="warning" {...warning} />
  ));
}
