import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '../../../app/services.context';
import { getErrorMessage } from '../../../core/api/api-error';
import type { User, UserUpdate } from '../../../core/api/api.types';
import { showToast } from '../../../shared/utils/toast.util';

/** Saves a profile change, and shows a toast when that fails. */
export function useUserUpdate(): UseMutationResult<User, Error, UserUpdate> {
  const { session } = useServices();
  return useMutation({
    mutationFn: session.updateUser,
    onError: error =>
      showToast('error', `Not saved. ${getErrorMessage(error)}`),
  });
}
