import type { User } from '../../../core/api/api.types';
import { useAppSelector } from '../../../store/hooks';
import { selectUser } from '../store/session.selector';

/** The stored profile, which is available offline. */
export function useCurrentUser(): User {
  const user = useAppSelector(selectUser);
  if (!user) {
    throw new Error('useCurrentUser requires a signed-in user');
  }
  return user;
}
