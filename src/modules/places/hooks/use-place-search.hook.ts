import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from '../../../app/services.context';
import { queryKeys } from '../../../config/query-keys';
import type { PlaceResult } from '../../../core/api/api.types';
import type { LatLng } from '../../../core/domain';

const DEBOUNCE_MS = 200;

export interface PlaceSearchResult {
  /** The query that `places` answers. It lags behind the typed text. */
  query: string;
  places: PlaceResult[];
}

/** An empty `typedQuery` lists the places near `referenceLocation`. */
export function usePlaceSearch(
  typedQuery: string,
  referenceLocation: LatLng | undefined,
): UseQueryResult<PlaceSearchResult> {
  const { repositories } = useServices();
  const [query, setQuery] = useState(typedQuery);
  const search = { query, referenceLocation };

  useEffect(() => {
    const timeoutId = setTimeout(() => setQuery(typedQuery), DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [typedQuery]);

  return useQuery({
    queryKey: queryKeys.getPlaceSearchKey(search),
    queryFn: async ({ signal }) => ({
      query,
      places: await repositories.places.searchPlaces(search, signal),
    }),
    enabled: query !== '' || referenceLocation !== undefined,
    placeholderData: keepPreviousData,
  });
}
