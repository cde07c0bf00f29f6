import { formatLongDate, formatRelativeDate } from '../date.util';

const NOW_MS = new Date(2027, 0, 8, 23, 42).getTime();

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
