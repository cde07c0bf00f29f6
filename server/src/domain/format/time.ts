/** "23:42" or "11:42 PM". `locale` and `timeZone` default to the device's. */
export function formatTime(
  timestamp: string | number,
  locale?: string,
  timeZone?: string,
): string {
  return new Date(timestamp).toLocaleTimeString(locale, {
    hour: 'numeric',
    minute: '2-digit',
    timeZone,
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
