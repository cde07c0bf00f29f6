import { expect, it } from 'vitest';
import { formatDuration, formatTime } from '../time.ts';

const NOW_MS = new Date(2027, 0, 8, 23, 42).getTime();

it.each([
  ['en-GB', /^23:42$/],
  ['en-US', /^11:42\sPM$/],
])('formats a time with the hour cycle of %s', (locale, expected) => {
  expect(formatTime(NOW_MS, locale)).toMatch(expected);
});

it('formats a time in another time zone', () => {
  expect(formatTime('2027-01-08T12:00:00Z', 'en-GB', 'Asia/Kolkata')).toBe(
    '17:30',
  );
});

it.each([
  [0, '1 min'],
  [1080, '18 min'],
  [3599, '1 h'],
  [3900, '1 h 5 min'],
])('formats %d s as "%s"', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});
