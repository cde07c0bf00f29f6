import { matchRoute } from '../geometry/route-match.ts';
import type { LocationPoint } from '../location.ts';
import { MAX_RULE_ACCURACY_M } from '../thresholds.ts';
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
  // Only the accuracy beyond MAX_RULE_ACCURACY_M is subtracted. Otherwise a
  // less precise point at the answer would keep the route and ring again.
  const accuracyM = Math.max(0, point.accuracyM - MAX_RULE_ACCURACY_M);
  return (
    plan.route !== null &&
    exceedsOffRouteDistance(
      plan,
      matchRoute(plan.route, point).offsetM,
      accuracyM,
    )
  );
}
