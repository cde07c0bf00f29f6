import {
  formatDuration,
  formatLongDate,
  formatRelativeDate,
  formatTime,
} from '../date.util';

const NOW_MS = new Date(2027, 0, 8, 23, 42).getTime();

it.each([
  ['en-GB', /^23:42$/],
  ['en-US', /^11:42\sPM$/],
])('formats a time with the hour cycle of %s', (locale, expected) => {
  expect(formatTime(NOW_MS, locale)).toMatch(expected);
});

it('formats a long date in the language of the locale', () => {
  expect(formatLongDate(NOW_MS, 'es-ES')).toBe('viernes, 8 de enero');
});

it.each([
  ['Today', new Date(2027, 0, 8, 0, 0)],
  ['Yesterday', new Date(2027, 0, 7, 23, 59)],
  ['Wed, Jan 6', new Date(2027, 0, 6, 23, 59)],
  ['Thu, Dec 31, 2026', new Date(2026, 11, 31)],
])('formats a relative date as "%s"', (expected, date) => {
  expect(formatRelativeDate(date.toISOString(), NOW_MS, 'en-US')).toBe(
    expected,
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
