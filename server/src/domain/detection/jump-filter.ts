import { getDistanceM } from '../geometry/sphere.ts';
import type { LocationPoint } from '../location.ts';
import {
  CONFIRMATION_POINT_COUNT,
  MAX_PLAUSIBLE_SPEED_MPS,
} from '../thresholds.ts';
import { SECOND_MS } from '../time.ts';
import { getElapsedMs } from './points.ts';

interface JumpFilterResult {
  acceptedPoints: LocationPoint[];
  unconfirmedPoints: LocationPoint[];
}

function isReachable(from: LocationPoint, to: LocationPoint): boolean {
  const distanceM = getDistanceM(from, to) - from.accuracyM - to.accuracyM;
  return (
    distanceM <= (MAX_PLAUSIBLE_SPEED_MPS * getElapsedMs(from, to)) / SECOND_MS
  );
}

/**
 * Holds back a point that is impossibly far from `latestPoint`. Once further
 * points confirm the jump they are all accepted, so no timer starts late.
 */
export function filterJump(
  latestPoint: LocationPoint | null,
  unconfirmedPoints: LocationPoint[],
  point: LocationPoint,
): JumpFilterResult {
  if (!latestPoint) {
    return { acceptedPoints: [point], unconfirmedPoints: [] };
  }

  const jumpPoint = unconfirmedPoints[unconfirmedPoints.length - 1];
  if (getElapsedMs(jumpPoint ?? latestPoint, point) <= 0) {
    return { acceptedPoints: [], unconfirmedPoints };
  }
  const continuesJump =
    jumpPoint !== undefined &&
    getDistanceM(jumpPoint, point) < getDistanceM(latestPoint, point);
  const points = continuesJump ? [...unconfirmedPoints, point] : [point];
  return points.length >= CONFIRMATION_POINT_COUNT ||
    isReachable(latestPoint, point)
    ? { acceptedPoints: points, unconfirmedPoints: [] }
    : { acceptedPoints: [], unconfirmedPoints: points };
}
