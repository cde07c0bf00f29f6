import { getDistanceM } from '../geometry/sphere.ts';
import type { LocationPoint } from '../location.ts';
import {
  MAX_POINT_AHEAD_MS,
  MAX_POINT_BEFORE_START_MS,
  SAMPLING_DISTANCE_M,
  SAMPLING_INTERVAL_MS,
} from '../thresholds.ts';

type ReportedPoint = Omit<LocationPoint, 'speedMps'> & {
  speedMps?: number | null;
};

export function getElapsedMs(from: LocationPoint, to: LocationPoint): number {
  return Date.parse(to.recordedAt) - Date.parse(from.recordedAt);
}

export function shouldSamplePoint(
  lastSampledPoint: LocationPoint | null,
  point: LocationPoint,
): boolean {
  if (!lastSampledPoint) {
    return true;
  }
  const elapsedMs = getElapsedMs(lastSampledPoint, point);
  return (
    elapsedMs >= SAMPLING_INTERVAL_MS ||
    (elapsedMs > 0 &&
      getDistanceM(lastSampledPoint, point) >= SAMPLING_DISTANCE_M)
  );
}

/** Returns the points to store: oldest first, one per time, unknown speeds as null. */
export function selectUsablePoints(
  points: readonly ReportedPoint[],
  startedAtMs: number,
  nowMs: number,
): LocationPoint[] {
  const pointsByTime = new Map<number, LocationPoint>();
  for (const { lat, lng, accuracyM, speedMps = null, recordedAt } of points) {
    const timeMs = Date.parse(recordedAt);
    const hasPosition = lat !== 0 || lng !== 0;
    const hasPlausibleTime =
      timeMs >= startedAtMs - MAX_POINT_BEFORE_START_MS &&
      timeMs <= nowMs + MAX_POINT_AHEAD_MS;
    if (hasPosition && hasPlausibleTime && !pointsByTime.has(timeMs)) {
      pointsByTime.set(timeMs, {
        lat,
        lng,
        accuracyM,
        speedMps: speedMps !== null && speedMps >= 0 ? speedMps : null,
        recordedAt,
      });
    }
  }
  return Array.from(pointsByTime)
    .sort(([firstMs], [secondMs]) => firstMs - secondMs)
    .map(([, point]) => point);
}
