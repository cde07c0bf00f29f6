/** An ISO 8601 string, or milliseconds since the Unix epoch. */
type Timestamp = string | number;

/** "23:42" or "11:42 PM". In this file `locale` defaults to the device's. */
export function formatTime(timestamp: Timestamp, locale?: string): string {
  return new Date(timestamp).toLocaleTimeString(locale, {
    hour: 'numeric',
    minute: '2-digit',
  });
}

/** "Thursday 7 January". */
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

/** "18 min" or "1 h 5 min". A shorter duration gives "1 min". */
export function formatDuration(durationS: number): string {
  const totalMinutes = Math.max(1, Math.round(durationS / 60));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
