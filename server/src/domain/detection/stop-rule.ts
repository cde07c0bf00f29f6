import { getDistanceM, interpolatePosition } from '../geometry/sphere.ts';
import type { LatLng, LocationPoint } from '../location.ts';
import {
  CONFIRMATION_POINT_COUNT,
  MOVEMENT_DURATION_MS,
  STOP_DURATION_MS,
  STOP_EXEMPT_RADIUS_M,
  STOP_RADIUS_M,
  STOP_SPEED_MPS,
} from '../thresholds.ts';
import { SECOND_MS } from '../time.ts';
import { extendInterval, hasLasted, type Interval } from './interval.ts';
import type { JourneyPlan } from './journey-plan.ts';

interface PointRun extends Interval {
  pointCount: number;
}

/** The points of one stop, and their mean position. */
interface Cluster extends PointRun, LatLng {
  speedSpikeCount: number;
}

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

/** Tells whether the positions confirm a reported speed; standing phones report spikes. */
function isMoving(
  cluster: Cluster,
  point: LocationPoint,
  previousPoint: LocationPoint,
): boolean {
  const hasMovedFrom = (position: LatLng, timeMs: number): boolean =>
    getDistanceM(position, point) >=
    (STOP_SPEED_MPS * (Date.parse(point.recordedAt) - timeMs)) / SECOND_MS;
  return (
    !isStationary(point) &&
    hasMovedFrom(previousPoint, Date.parse(previousPoint.recordedAt)) &&
    hasMovedFrom(cluster, cluster.startMs + cluster.durationMs)
  );
}

function startCluster(point: LocationPoint): Cluster | undefined {
  if (!isStationary(point)) {
    return undefined;
  }
  const { lat, lng } = point;
  return {
    lat,
    lng,
    pointCount: 1,
    speedSpikeCount: 0,
    ...extendInterval(null, point),
  };
}

/** Returns undefined when `point` does not belong to `cluster`. */
function extendCluster(
  cluster: Cluster,
  point: LocationPoint,
  previousPoint: LocationPoint,
): Cluster | undefined {
  const isWithinRadius =
    getDistanceM(cluster, point) <= Math.max(STOP_RADIUS_M, point.accuracyM);
  const allowsSpeed =
    isStationary(point) || cluster.speedSpikeCount < cluster.pointCount / 2;
  if (
    !isWithinRadius ||
    !allowsSpeed ||
    isMoving(cluster, point, previousPoint)
  ) {
    return undefined;
  }
  const pointCount = cluster.pointCount + 1;
  return {
    pointCount,
    speedSpikeCount: cluster.speedSpikeCount + (isStationary(point) ? 0 : 1),
    ...interpolatePosition(cluster, point, 1 / pointCount),
    ...extendInterval(cluster, point),
  };
}

export function updateStop(
  stop: StopState | null,
  point: LocationPoint,
  previousPoint: LocationPoint,
): StopState | null {
  if (!stop) {
    const firstCluster = startCluster(point);
    return firstCluster ? { cluster: firstCluster } : null;
  }
  const cluster = extendCluster(stop.cluster, point, previousPoint);
  if (cluster) {
    return { cluster };
  }
  const nextCluster =
    (stop.nextCluster &&
      extendCluster(stop.nextCluster, point, previousPoint)) ??
    startCluster(point);
  const movement = {
    pointCount: (stop.movement?.pointCount ?? 0) + 1,
    ...extendInterval(stop.movement ?? null, point),
  };
  const isMovementConfirmed =
    movement.pointCount >= CONFIRMATION_POINT_COUNT &&
    hasLasted(movement, MOVEMENT_DURATION_MS);
  // One or two slow points between moving ones are themselves the outliers.
  const wasPause =
    stop.cluster.pointCount < CONFIRMATION_POINT_COUNT &&
    isMoving(stop.cluster, point, previousPoint);
  if (!isMovementConfirmed && !wasPause) {
    return { cluster: stop.cluster, movement, nextCluster };
  }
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
