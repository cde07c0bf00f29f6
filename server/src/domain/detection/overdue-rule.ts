import type { JourneyMode } from '../enums.ts';
import { MIN_OVERDUE_MARGIN_MS } from '../thresholds.ts';
import { SECOND_MS } from '../time.ts';

/** Returns null for transit, whose planned duration follows no timetable. */
export function getOverdueAtMs(
  mode: JourneyMode,
  startedAtMs: number,
  durationS: number,
): number | null {
  if (mode === 'transit') {
    return null;
  }
  const durationMs = durationS * SECOND_MS;
  return Math.round(
    startedAtMs + durationMs + Math.max(MIN_OVERDUE_MARGIN_MS, durationMs / 2),
  );
}

export function postponeOverdue(
  overdueAtMs: number | null,
  answeredAtMs: number,
): number | null {
  return overdueAtMs === null
    ? null
    : Math.max(overdueAtMs, answeredAtMs + MIN_OVERDUE_MARGIN_MS);
}
