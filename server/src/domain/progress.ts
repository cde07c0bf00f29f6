import type { DetectionState } from './detection/detection.ts';
import type { JourneyPlan } from './detection/journey-plan.ts';
import type { JourneyMode } from './enums.ts';
import { getPositionAlongRoute } from './geometry/route.ts';
import { getDistanceM } from './geometry/sphere.ts';
import type { LatLng, PlannedRoute } from './location.ts';
import { SECOND_MS } from './time.ts';

/** Assumed ratio of the distance by road to the straight-line distance. */
const DETOUR_RATIO = 1.3;
/** The first `URBAN_DISTANCE_M` of a trip are assumed to be in town. */
const URBAN_DISTANCE_M = 15_000;
const ASSUMED_SPEEDS: Record<
  JourneyMode,
  { urbanMps: number; intercityMps: number }
> = {
  walk: { urbanMps: 1.3, intercityMps: 1.3 },
  rideHail: { urbanMps: 8, intercityMps: 22 },
  taxi: { urbanMps: 8, intercityMps: 22 },
  transit: { urbanMps: 5, intercityMps: 17 },
};

export interface JourneyProgress {
  /** Distance along the current route, for `splitRoute`. 0 without a route. */
  travelledM: number;
  remainingDistanceM: number;
  /** From 0 to 1. */
  fraction: number;
  etaAtMs: number;
}

function estimateDurationS(
  mode: JourneyMode,
  straightDistanceM: number,
): number {
  const { urbanMps, intercityMps } = ASSUMED_SPEEDS[mode];
  const roadM = straightDistanceM * DETOUR_RATIO;
  const urbanM = Math.min(roadM, URBAN_DISTANCE_M);
  return Math.round(urbanM / urbanMps + (roadM - urbanM) / intercityMps);
}

/** The plan for a journey with no route, from the straight-line distance. */
export function estimateWithoutRoute(
  mode: JourneyMode,
  origin: LatLng,
  destination: LatLng,
): PlannedRoute {
  const distanceM = Math.round(getDistanceM(origin, destination));
  return {
    routeGeometry: [],
    distanceM,
    durationS: estimateDurationS(mode, distanceM),
  };
}

function estimateRemainder(
  { latestPoint }: DetectionState,
  plan: JourneyPlan,
  travelledM: number,
): { distanceM: number; durationS: number } {
  if (!latestPoint) {
    return plan;
  }
  if (!plan.route?.lengthM) {
    return estimateWithoutRoute(plan.mode, latestPoint, plan.destination);
  }

  const remainingFraction = Math.max(0, 1 - travelledM / plan.route.lengthM);
  const offsetM = getDistanceM(
    latestPoint,
    getPositionAlongRoute(plan.route, travelledM),
  );
  const rejoinM = Math.max(0, offsetM - latestPoint.accuracyM);
  return {
    distanceM: plan.distanceM * remainingFraction + rejoinM,
    durationS:
      plan.durationS * remainingFraction +
      estimateDurationS(plan.mode, rejoinM),
  };
}

/** The rest of the route at its planned speed, plus the way back to it. */
export function getProgress(
  detection: DetectionState,
  plan: JourneyPlan,
  nowMs: number,
): JourneyProgress {
  const travelledM =
    detection.routeVersion === plan.routeVersion ? detection.travelledM : 0;
  const { distanceM, durationS } = estimateRemainder(
    detection,
    plan,
    travelledM,
  );
  return {
    travelledM,
    remainingDistanceM: Math.round(distanceM),
    fraction: distanceM < plan.distanceM ? 1 - distanceM / plan.distanceM : 0,
    etaAtMs: nowMs + Math.round(durationS) * SECOND_MS,
  };
}
