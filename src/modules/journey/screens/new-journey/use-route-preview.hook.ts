import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '../../../../app/services.context';
import { queryKeys } from '../../../../config/query-keys';
import type {
  JourneyMode,
  LatLng,
  PlannedRoute,
} from '../../../../core/domain';
import { pickCoordinates } from '../../../places/utils/place.util';

export function useRoutePreview(
  mode: JourneyMode,
  origin: LatLng | undefined,
  destination: LatLng | undefined,
): UseQueryResult<PlannedRoute> {
  const { repositories } = useServices();
  const request =
    origin && destination
      ? {
          mode,
          origin: pickCoordinates(origin),
          destination: pickCoordinates(destination),
        }
      : null;

  return useQuery({
    queryKey: queryKeys.getRouteKey(request),
    queryFn: request
      ? ({ signal }) => repositories.places.planRoute(request, signal)
      : skipToken,
  });
}
