import { getDistanceM } from '../geometry/sphere.ts';
import type { LatLng, LocationPoint } from '../location.ts';
import { ARRIVAL_ACCURACY_M, ARRIVAL_RADIUS_M } from '../thresholds.ts';
import { extendInterval, type Interval } from './interval.ts';

export function isAtDestination(
  position: LatLng,
  destination: LatLng,
): boolean {
  return getDistanceM(position, destination) <= ARRIVAL_RADIUS_M;
}

export function updateArrival(
  arrival: Interval | null,
  point: LocationPoint,
  destination: LatLng,
): Interval | null {
  if (!isAtDestination(point, destination)) {
    return null;
  }
  return point.accuracyM <= ARRIVAL_ACCURACY_M
    ? extendInterval(arrival, point)
    : arrival;
}
