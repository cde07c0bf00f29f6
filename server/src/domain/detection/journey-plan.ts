import type { JourneyMode } from '../enums.ts';
import { prepareRoute, type PreparedRoute } from '../geometry/route.ts';
import type { LatLng, PlannedRoute } from '../location.ts';
import { OFF_ROUTE_DISTANCE_M } from '../thresholds.ts';

interface PlannedJourney extends PlannedRoute {
  mode: JourneyMode;
  destination: LatLng;
  startedAtMs: number;
  routeVersion: number;
}

/** The constant input of the rules. Prepare it once per `routeVersion`. */
export interface JourneyPlan extends Omit<PlannedJourney, 'routeGeometry'> {
  route: PreparedRoute | null;
  /** Null while the off-route rule is off. */
  offRouteDistanceM: number | null;
}

export function prepareJourneyPlan(journey: PlannedJourney): JourneyPlan {
  return {
    mode: journey.mode,
    destination: journey.destination,
    startedAtMs: journey.startedAtMs,
    routeVersion: journey.routeVersion,
    distanceM: journey.distanceM,
    durationS: journey.durationS,
    route: prepareRoute(journey.routeGeometry),
    offRouteDistanceM: OFF_ROUTE_DISTANCE_M[journey.mode],
  };
}

/** The phone's plan from an answer until it has fetched the current route. */
export function suspendOffRouteRule(plan: JourneyPlan): JourneyPlan {
  return { ...plan, offRouteDistanceM: null };
}
