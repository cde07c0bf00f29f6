import type { LatLng, PlaceSearch, RouteRequest } from '../core/api/api.types';

export const queryKeys = {
  user: ['user'],
  permissions: ['permissions'],
  currentFix: ['currentFix'],
  trustedPeople: ['trustedPeople'],
  /** Prefix of the history and every detail. Invalidated when a journey starts or ends. */
  journeys: ['journeys'],
  journeyHistory: ['journeys', 'history'],
  getJourneyDetailKey: (journeyId: string) =>
    ['journeys', 'detail', journeyId] as const,
  getPlaceSearchKey: (search: PlaceSearch) =>
    ['places', 'search', search] as const,
  getReverseLookupKey: (location: LatLng | null) =>
    ['places', 'reverse', location] as const,
  getRouteKey: (request: RouteRequest | null) => ['routes', request] as const,
} as const;
