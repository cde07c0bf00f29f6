import { matchRoute } from '../geometry/route-match.ts';
import type { LocationPoint } from '../location.ts';
import { MAX_CACHED_FIX_GAP_MS, MAX_RULE_ACCURACY_M } from '../thresholds.ts';
import { updateArrival } from './arrival-rule.ts';
import { extendInterval, type Interval } from './interval.ts';
import type { JourneyPlan } from './journey-plan.ts';
import { filterJump } from './jump-filter.ts';
import { exceedsOffRouteDistance } from './off-route-rule.ts';
import { postponeOverdue } from './overdue-rule.ts';
import { updateStop, type StopState } from './stop-rule.ts';

/** Plain JSON of bounded size: neither side rereads earlier points. */
export interface DetectionState {
  /** The position to show: the newest point that is not an unconfirmed jump. */
  latestPoint: LocationPoint | null;
  unconfirmedPoints: LocationPoint[];
  /** Points older than this answer start no rule. */
  answeredAtMs: number;
  overdueAtMs: number | null;
  /** The route that `travelledM` and `offRoute` refer to. */
  routeVersion: number | null;
  travelledM: number;
  stop: StopState | null;
  offRoute: Interval | null;
  arrival: Interval | null;
}

const CLEARED_TIMERS = { stop: null, offRoute: null, arrival: null };

export function createDetectionState(
  overdueAtMs: number | null,
): DetectionState {
  return {
    latestPoint: null,
    unconfirmedPoints: [],
    answeredAtMs: 0,
    overdueAtMs,
    routeVersion: null,
    travelledM: 0,
    ...CLEARED_TIMERS,
  };
}

/** Restarts every timer after "I'm OK" or "I'm safe". Idempotent. */
export function restartDetection(
  detection: DetectionState,
  answeredAtMs: number,
): DetectionState {
  if (answeredAtMs <= detection.answeredAtMs) {
    return detection;
  }
  return {
    ...detection,
    ...CLEARED_TIMERS,
    answeredAtMs,
    overdueAtMs: postponeOverdue(detection.overdueAtMs, answeredAtMs),
  };
}

/** True if `latestPoint` predates the start and is too old for a timer to count from it. */
function followsCachedFix(
  { latestPoint }: DetectionState,
  timeMs: number,
  plan: JourneyPlan,
): boolean {
  if (!latestPoint) {
    return false;
  }
  const latestMs = Date.parse(latestPoint.recordedAt);
  return (
    latestMs < plan.startedAtMs && timeMs - latestMs > MAX_CACHED_FIX_GAP_MS
  );
}

function applyAcceptedPoint(
  detection: DetectionState,
  point: LocationPoint,
  plan: JourneyPlan,
): DetectionState {
  const timeMs = Date.parse(point.recordedAt);
  const next = {
    ...detection,
    ...(followsCachedFix(detection, timeMs, plan) && CLEARED_TIMERS),
    latestPoint: point,
  };
  const match = plan.route && matchRoute(plan.route, point, next.travelledM);
  next.travelledM = Math.round(match?.travelledM ?? 0);
  if (point.accuracyM > MAX_RULE_ACCURACY_M || timeMs < next.answeredAtMs) {
    return next;
  }

  const isOffRoute =
    match !== null &&
    exceedsOffRouteDistance(plan, match.offsetM, point.accuracyM);
  next.offRoute = isOffRoute ? extendInterval(next.offRoute, point) : null;
  next.stop = updateStop(next.stop, point, detection.latestPoint ?? point);
  next.arrival = updateArrival(next.arrival, point, plan.destination);
  return next;
}

/** `points` come from `selectUsablePoints`. Repeated and older points change nothing. */
export function applyPoints(
  detection: DetectionState,
  points: readonly LocationPoint[],
  plan: JourneyPlan,
): DetectionState {
  let next =
    detection.routeVersion === plan.routeVersion
      ? detection
      : {
          ...detection,
          routeVersion: plan.routeVersion,
          travelledM: 0,
          offRoute: null,
        };
  for (const point of points) {
    const { acceptedPoints, unconfirmedPoints } = filterJump(
      next.latestPoint,
      next.unconfirmedPoints,
      point,
    );
    next = { ...next, unconfirmedPoints };
    for (const acceptedPoint of acceptedPoints) {
      next = applyAcceptedPoint(next, acceptedPoint, plan);
    }
  }
  return next;
}
