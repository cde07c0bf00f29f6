import type { LocationPoint } from '../location.ts';

/** The time for which a condition has held, measured by the points' own times. */
export interface Interval {
  startMs: number;
  durationMs: number;
}

/** Starts an interval at `point` when `interval` is null. */
export function extendInterval(
  interval: Interval | null,
  point: LocationPoint,
): Interval {
  const timeMs = Date.parse(point.recordedAt);
  const startMs = interval?.startMs ?? timeMs;
  return { startMs, durationMs: timeMs - startMs };
}

export function hasLasted(
  interval: Interval | null,
  durationMs: number,
): boolean {
  return interval !== null && interval.durationMs >= durationMs;
}
