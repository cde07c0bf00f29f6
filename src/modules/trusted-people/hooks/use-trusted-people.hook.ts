import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../../app/services.context';
import { queryKeys } from '../../../config/query-keys';
import type { TrustedPerson } from '../../../core/api/api.types';

/** Fetches again whenever the screen gains focus, because a STOP reply can arrive at any time. */
export function useTrustedPeople(): UseQueryResult<TrustedPerson[]> {
  const { repositories } = useServices();
  return useQuery({
    queryKey: queryKeys.trustedPeople,
    queryFn: repositories.trustedPeople.listPeople,
    staleTime: 0,
    enabled: useIsFocused(),
  });
}
