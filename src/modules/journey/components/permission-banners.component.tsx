import type { ReactElement } from 'react';
import type { PermissionName } from '../../../core/interfaces/permissions.interface';
import { Banner } from '../../../shared/components';
import { PERMISSION_DESCRIPTIONS } from '../../../shared/constants/permissions.constant';
import { usePermissions } from '../../../shared/hooks/use-permissions.hook';
import { useAppSelector } from '../../../store/hooks';
import { selectIsJourneyOpen } from '../store/journey.selector';

const LOCATION_REVOKED_MESSAGE =
  "Your people can't see where you are. If it stays off, we'll alert them.";

/** One banner for each of `names` that is not granted. */
export function PermissionBanners({
  names,
}: {
  names: PermissionName[];
}): ReactElement[] {
  const { statuses, resolvePermission } = usePermissions();
  const isJourneyOpen = useAppSelector(selectIsJourneyOpen);
  if (!statuses) {
    return [];
  }

  // Precise and background location can be requested only after location itself.
  const requestableNames =
    statuses.location === 'granted'
      ? names
      : names.filter(name => name === 'location' || name === 'notifications');

  return requestableNames
    .filter(name => statuses[name] !== 'granted')
    .map(name => {
      const { icon, missingTitle, consequence, requestLabel } =
        PERMISSION_DESCRIPTIONS[name];
      return (
        <Banner
          key={name}
          tone="warning"
          icon={icon}
          title={missingTitle}
          message={
            name === 'location' && isJourneyOpen
              ? LOCATION_REVOKED_MESSAGE
              : consequence
          }
          action={{
            label:
              statuses[name] === 'blocked' ? 'Open Settings' : requestLabel,
            onPress: () => resolvePermission(name),
          }}
        />
      );
    });
}
