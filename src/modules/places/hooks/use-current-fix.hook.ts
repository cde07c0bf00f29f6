import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryKeys } from '../../../config/query-keys';
import type { LocationFix } from '../../../core/interfaces/location-tracker.interface';
import { useAdapters } from '../../../shared/context/adapters.context';
import { usePermissions } from '../../../shared/hooks/use-permissions.hook';

/** Reads one fix once location is permitted, and discards it on unmount. */
export function useCurrentFix(): UseQueryResult<LocationFix> {
  const { locationTracker } = useAdapters();
  const { statuses } = usePermissions();

  return useQuery({
    queryKey: queryKeys.currentFix,
    queryFn: () => locationTracker.getCurrentFix(),
    enabled: statuses?.location === 'granted',
    gcTime: 0,
  });
}
