import type { AxiosInstance } from 'axios';
import type {
  LatLng,
  PlaceResult,
  PlaceSearch,
  PlannedRoute,
  ReplyBody,
  RouteRequest,
} from '../../../core/api/api.types';

export interface PlaceRepository {
  searchPlaces(
    search: PlaceSearch,
    signal?: AbortSignal,
  ): Promise<PlaceResult[]>;
  describeLocation(
    location: LatLng,
    signal?: AbortSignal,
  ): Promise<PlaceResult>;
  planRoute(request: RouteRequest, signal?: AbortSignal): Promise<PlannedRoute>;
}

export function createPlaceRepository(
  httpClient: AxiosInstance,
): PlaceRepository {
  return {
    async searchPlaces(search, signal) {
      const { data } = await httpClient.post<ReplyBody<'searchPlaces'>>(
        '/places/search',
        search,
        { signal },
      );
      return data.places;
    },
    async describeLocation(location, signal) {
      const { data } = await httpClient.post<PlaceResult>(
        '/places/reverse',
        location,
        { signal },
      );
      return data;
    },
    async planRoute(request, signal) {
      const { data } = await httpClient.post<PlannedRoute>('/routes', request, {
        signal,
      });
      return data;
    },
  };
}
