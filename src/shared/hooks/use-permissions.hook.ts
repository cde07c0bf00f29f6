import { useQuery, useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '../../config/query-keys';
import type {
  PermissionName,
  PermissionStatuses,
} from '../../core/interfaces/permissions.interface';
import { useAdapters } from '../context/adapters.context';
import { showToast } from '../utils/toast.util';

interface PermissionsState {
  /** Read again each time the app returns to the foreground. */
  statuses: PermissionStatuses | undefined;
  /** Shows the system prompt, or opens the system settings when `name` is blocked. */
  resolvePermission(
    name: PermissionName,
  ): Promise<PermissionStatuses | undefined>;
}

/** Android reports `blocked` only in reply to a request; a later check says `denied`. */
function retainBlockedStatuses(
  checkedStatuses: PermissionStatuses,
  knownStatuses: Partial<PermissionStatuses> = {},
): PermissionStatuses {
  const statuses = { ...checkedStatuses };
  for (const name of Object.keys(statuses) as PermissionName[]) {
    if (statuses[name] === 'denied' && knownStatuses[name] === 'blocked') {
      statuses[name] = 'blocked';
    }
  }
  return statuses;
}

export function usePermissions(): PermissionsState {
  const { permissions, crashReporter } = useAdapters();
  const queryClient = useQueryClient();
  const queryKey = queryKeys.permissions;
  const { data: statuses } = useQuery({
    queryKey,
    staleTime: 0,
    queryFn: async () =>
      retainBlockedStatuses(
        await permissions.getStatuses(),
        queryClient.getQueryData<PermissionStatuses>(queryKey),
      ),
  });

  async function resolvePermission(
    name: PermissionName,
  ): Promise<PermissionStatuses | undefined> {
    try {
      if (statuses?.[name] === 'blocked') {
        await permissions.openSettings(name);
        await queryClient.invalidateQueries({ queryKey });
      } else {
        const knownStatuses = {
          ...statuses,
          [name]: await permissions.requestPermission(name),
        };
        queryClient.setQueryData(
          queryKey,
          retainBlockedStatuses(await permissions.getStatuses(), knownStatuses),
        );
      }
    } catch (error) {
      crashReporter.reportError(error);
      showToast(
        'error',
        "That didn't work. Change it in your phone's Settings, under Waylight.",
      );
    }
    return queryClient.getQueryData(queryKey);
  }

  return { statuses, resolvePermission };
}
