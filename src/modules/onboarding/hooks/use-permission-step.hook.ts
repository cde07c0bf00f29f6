import { useMutation } from '@tanstack/react-query';
import type {
  PermissionName,
  PermissionStatuses,
} from '../../../core/interfaces/permissions.interface';
import { usePermissions } from '../../../shared/hooks/use-permissions.hook';

interface PermissionStepState {
  isGranted: boolean;
  /** The permission that the user refused. Null before the first prompt. */
  refusal: { permissionName: PermissionName; isBlocked: boolean } | null;
  isBusy: boolean;
  /** Asks for the missing permission, and calls `onDone` when none is missing. */
  submitStep(): void;
}

export function usePermissionStep(
  permissionNames: PermissionName[],
  onDone: () => void,
): PermissionStepState {
  const { statuses, resolvePermission } = usePermissions();
  const request = useMutation({ mutationFn: resolvePermission });

  function findMissingName(
    currentStatuses: PermissionStatuses | undefined,
  ): PermissionName | undefined {
    return permissionNames.find(name => currentStatuses?.[name] !== 'granted');
  }

  const missingName = findMissingName(statuses);
  if (!missingName) {
    return {
      isGranted: true,
      refusal: null,
      isBusy: request.isPending,
      submitStep: onDone,
    };
  }

  const isBlocked = statuses?.[missingName] === 'blocked';
  const wasPrompted =
    request.isSuccess || isBlocked || missingName !== permissionNames[0];
  return {
    isGranted: false,
    refusal: wasPrompted ? { permissionName: missingName, isBlocked } : null,
    isBusy: request.isPending,
    submitStep: () =>
      request.mutate(missingName, {
        onSuccess(newStatuses) {
          if (!findMissingName(newStatuses)) {
            onDone();
          }
        },
      }),
  };
}
