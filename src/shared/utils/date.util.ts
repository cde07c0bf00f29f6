/** An ISO 8601 string, or milliseconds since the Unix epoch. */
type Timestamp = string | number;

/** "Thursday 7 January". In this file `locale` defaults to the device's. */
export function formatLongDate(timestamp: Timestamp, locale?: string): string {
  return new Date(timestamp).toLocaleDateString(locale, {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
  });
}

/** "Today", "Yesterday" or "Tue 5 Jan", with the year when it is not that of `nowMs`. */
export function formatRelativeDate(
  timestamp: Timestamp,
  nowMs: number,
  locale?: string,
): string {
  const date = new Date(timestamp);
  const today = new Date(nowMs);
  const yesterday = new Date(
    today.getFullYear(),
    today.getMonth(),
    today.getDate() - 1,
  );
  if (date.toDateString() === today.toDateString()) {
    return 'Today';
  }
  if (date.toDateString() === yesterday.toDateString()) {
    return 'Yesterday';
  }
  return date.toLocaleDateString(locale, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    year: date.getFullYear() === today.getFullYear() ? undefined : 'numeric',
  });
}
