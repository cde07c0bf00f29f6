import { matchRoute } from '../geometry/route-match.ts';
import type { LocationPoint } from '../location.ts';
import type { JourneyPlan } from './journey-plan.ts';

export function exceedsOffRouteDistance(
  plan: JourneyPlan,
  offsetM: number,
  accuracyM: number,
): boolean {
  return (
    plan.offRouteDistanceM !== null &&
    offsetM - accuracyM > plan.offRouteDistanceM
  );
}

/** Tells whether an answer given at `point` needs a new route. */
export function isOffRoute(plan: JourneyPlan, point: LocationPoint): boolean {
  // The accuracy is not subtracted: a coarse point at the answer would keep the
  // old route, and the next precise points would open the same check-in again.
  return (
    plan.route !== null &&
    exceedsOffRouteDistance(plan, matchRoute(plan.route, point).offsetM, 0)
  );
}
