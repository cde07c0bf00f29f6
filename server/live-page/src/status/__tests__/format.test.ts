import { expect, it } from 'vitest';
import { formatTime } from '../../../../src/domain/format/time.ts';
import { SERVER_TIME } from '../../__tests__/share-state.factory.ts';
import { formatAge, formatDestination, formatJourneyTime } from '../format.ts';

it.each([
  [-30_000, 'just now'],
  [4999, 'just now'],
  [5000, '5 s ago'],
  [59_999, '59 s ago'],
  [60_000, '1 min ago'],
  [119_000, '1 min ago'],
  [3_900_000, '1 h 5 min ago'],
])('formats an age of %d ms as "%s"', (ageMs, expected) => {
  expect(formatAge(ageMs)).toBe(expected);
});

it("uses the viewer's time zone when the browser does not know the journey's", () => {
  expect(formatJourneyTime(SERVER_TIME, 'Europe/Unknown')).toBe(
    formatTime(SERVER_TIME),
  );
});

it.each([
  ['Covent Garden', 'to Covent Garden'],
  ['Home', 'home'],
])('formats the destination "%s" as "%s"', (label, expected) => {
  expect(formatDestination(label)).toBe(expected);
});
