import { expect, it } from 'vitest';
import { formatDistance } from '../distance.ts';

it.each([
  [12.4, 'en-IE', '12 m'],
  [743, 'en-IE', '740 m'],
  [997, 'en-IE', '1 km'],
  [1440, 'es-ES', '1,4 km'],
  [23_400, 'en', '23 km'],
  [100, 'en-US', '330 ft'],
  [100, 'en-GB', '110 yd'],
  [2414, 'en-US', '1.5 mi'],
])('formats %d m in %s as "%s"', (distanceM, locale, expected) => {
  expect(formatDistance(distanceM, locale)).toBe(expected);
});
