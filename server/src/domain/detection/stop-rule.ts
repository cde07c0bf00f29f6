import {
  getDistanceM,
  getTangent,
  moveAlongArc,
  toLatLng,
  toVector,
} from '../geometry/sphere.ts';
import type { LatLng, LocationPoint } from '../location.ts';
import {
  CONFIRMATION_POINT_COUNT,
  MOVEMENT_DURATION_MS,
  STOP_DURATION_MS,
  STOP_EXEMPT_RADIUS_M,
  STOP_RADIUS_M,
  STOP_SPEED_MPS,
} from '../thresholds.ts';
import { extendInterval, hasLasted, type Interval } from './interval.ts';
import type { JourneyPlan } from './journey-plan.ts';

interface PointRun extends Interval {
  pointCount: number;
}

/** Stationary points, and their mean position. */
type Cluster = PointRun & LatLng;

export interface StopState {
  cluster: Cluster;
  /** The consecutive latest points that do not belong to `cluster`. */
  movement?: PointRun;
  /** The stationary end of `movement`. Replaces `cluster` if the movement is real. */
  nextCluster?: Cluster;
}

function isStationary({ speedMps }: LocationPoint): boolean {
  return speedMps === null || speedMps < STOP_SPEED_MPS;
}

function belongsToCluster(cluster: Cluster, point: LocationPoint): boolean {
  return (
    isStationary(point) &&
    getDistanceM(cluster, point) <= Math.max(STOP_RADIUS_M, point.accuracyM)
  );
}

function startCluster(
  point: LocationPoint,
  timeMs: number,
): Cluster | undefined {
  if (!isStationary(point)) return undefined;
  return {
    ...extendInterval(null, timeMs),
    lat: point.lat,
    lng: point.lng,
    pointCount: 1,
  };
}

function extendCluster(
  cluster: Cluster,
  point: LocationPoint,
  timeMs: number,
): Cluster {
  const pointCount = cluster.pointCount + 1;
  const center = toVector(cluster);
  const mean = moveAlongArc(
    center,
    getTangent(center, toVector(point)),
    getDistanceM(cluster, point) / pointCount,
  );
  return { ...extendInterval(cluster, timeMs), ...toLatLng(mean), pointCount };
}

export function updateStop(
  stop: StopState | null,
  point: LocationPoint,
  timeMs: number,
): StopState | null {
  if (stop && belongsToCluster(stop.cluster, point)) {
    return { cluster: extendCluster(stop.cluster, point, timeMs) };
  }
  const nextCluster =
    stop?.nextCluster && belongsToCluster(stop.nextCluster, point)
      ? extendCluster(stop.nextCluster, point, timeMs)
      : startCluster(point, timeMs);
  const movement = {
    ...extendInterval(stop?.movement ?? null, timeMs),
    pointCount: (stop?.movement?.pointCount ?? 0) + 1,
  };
  const isMovementConfirmed =
    movement.pointCount >= CONFIRMATION_POINT_COUNT &&
    hasLasted(movement, MOVEMENT_DURATION_MS);
  if (stop && !isMovementConfirmed)
    return { cluster: stop.cluster, movement, nextCluster };
  return nextCluster ? { cluster: nextCluster } : null;
}

export function isStopDetected(
  stop: StopState | null,
  plan: JourneyPlan,
): boolean {
  return (
    stop !== null &&
    hasLasted(stop.cluster, STOP_DURATION_MS[plan.mode]) &&
    getDistanceM(stop.cluster, plan.destination) > STOP_EXEMPT_RADIUS_M
  );
}
