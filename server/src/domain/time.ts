export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function toTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

export function addMilliseconds(timestamp: string, durationMs: number): string {
  return toTimestamp(Date.parse(timestamp) + durationMs);
}

export function isBefore(timestamp: string, otherTimestamp: string): boolean {
  return Date.parse(timestamp) < Date.parse(otherTimestamp);
}

export function getLaterTimestamp(
  timestamp: string,
  otherTimestamp?: string | null,
): string {
  return otherTimestamp && isBefore(timestamp, otherTimestamp)
    ? otherTimestamp
    : timestamp;
}
