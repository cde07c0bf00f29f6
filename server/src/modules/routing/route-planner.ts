import type { JourneyMode, LatLng, PlannedRoute } from '../../domain/index.ts';

export interface RouteRequest {
  mode: JourneyMode;
  origin: LatLng;
  destination: LatLng;
}

export interface RoutePlanner {
  /**
   * Where the map data has no route, resolves with an empty `routeGeometry` and an estimate from
   * the straight-line distance. Rejects only on a fault, such as a lost database connection.
   */
  planRoute(request: RouteRequest): Promise<PlannedRoute>;
}
