import type { PermissionName } from '../../../core/interfaces/permissions.interface';
import type { Warning } from '../../../shared/components';
import { usePermissions } from '../../../shared/hooks/use-permissions.hook';
import { buildPermissionWarning } from '../../../shared/utils/permission-warning.util';
import { useAppSelector } from '../../../store/hooks';
import { selectIsJourneyOpen } from '../store/journey.selector';

const LOCATION_REVOKED_MESSAGE =
  "Your people can't see where you are. If it stays off, we'll alert them.";

/** One warning for each of `names` that is not granted. */
export function usePermissionWarnings(names: PermissionName[]): Warning[] {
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
      const warning = buildPermissionWarning(name, statuses[name], () =>
        resolvePermission(name),
      );
      return name === 'location' && isJourneyOpen
        ? { ...warning, message: LOCATION_REVOKED_MESSAGE }
        : warning;
    });
}
