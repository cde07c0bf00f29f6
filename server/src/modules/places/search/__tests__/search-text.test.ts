import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { toSearchText } from '../search-text.ts';

describe('toSearchText', () => {
  it.each([
    ['Pérez GALDÓS', 'perez galdos'],
    ['Pe\u0301rez', 'perez'],
    ['Große Straße', 'grosse strasse'],
    ['St. Mary’s', 'st marys'],
    ['C/Mayor,12-B', 'c mayor 12 b'],
    ['12B', '12 b'],
    ['Большая', 'bolshaya'],
    ['١٢', '12'],
    ['Haupt\u00adbahnhof', 'hauptbahnhof'],
    ['beach 🏖️', 'beach'],
  ])('normalizes %j to %j', (text, expected) => {
    expect(toSearchText(text)).toBe(expected);
  });

  it('returns only lowercase ASCII letters, digits and spaces', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), text => {
        expect(toSearchText(text)).toMatch(/^[a-z0-9 ]*$/);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
