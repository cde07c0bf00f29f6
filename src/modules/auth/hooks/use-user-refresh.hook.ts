import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../../app/services.context';
import { queryKeys } from '../../../config/query-keys';
import { useAppSelector } from '../../../store/hooks';
import { selectUser } from '../store/session.selector';

/** Updates the stored profile at launch and on each return to the foreground. */
export function useUserRefresh(): void {
  const { session } = useServices();
  const isSignedIn = useAppSelector(state => selectUser(state) !== null);
  useQuery({
    queryKey: queryKeys.user,
    queryFn: session.refreshUser,
    enabled: isSignedIn,
    notifyOnChangeProps: [],
  });
}
