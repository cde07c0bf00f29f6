import type { User } from '../../../core/api/api.types';
import type { RootState } from '../../../store';

/** The cached user; null when signed out, also after a 401. */
export function selectUser({ session }: RootState): User | null {
  return session.isExpired ? null : session.user;
}

export function selectIsSessionExpired({ session }: RootState): boolean {
  return session.isExpired;
}
