import { isolateName } from '../../../src/domain/format/text-direction.ts';
import { formatDuration, formatTime } from '../../../src/domain/format/time.ts';
import { MINUTE_MS, SECOND_MS } from '../../../src/domain/time.ts';

/** "just now", "8 s ago" or "4 min ago". */
export function formatAge(ageMs: number): string {
  if (ageMs < 5 * SECOND_MS) {
    return 'just now';
  }
  return ageMs < MINUTE_MS
    ? `${Math.floor(ageMs / SECOND_MS)} s ago`
    : `${formatDuration(Math.floor(ageMs / MINUTE_MS) * 60)} ago`;
}

export function formatPercentage(fraction: number): string {
  return fraction.toLocaleString(undefined, { style: 'percent' });
}

/** In the viewer's locale and, like the messages, in the journey's `timeZone`. */
export function formatJourneyTime(timestamp: string, timeZone: string): string {
  try {
    return formatTime(timestamp, undefined, timeZone);
  } catch {
    // A browser throws on a zone that is newer than its data, such as Europe/Kyiv.
    return formatTime(timestamp);
  }
}

/** "to Covent Garden", or "home" for the label "Home". */
export function formatDestination(label: string): string {
  return label.toLowerCase() === 'home' ? 'home' : `to ${isolateName(label)}`;
}
