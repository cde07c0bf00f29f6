import { describe, expect, it } from 'vitest';
import { splitQueryParts } from '../query-parts.ts';

describe('splitQueryParts', () => {
  it.each([
    ['12, Rue Neuve, Lille', ['12 rue neuve', 'lille']],
    ['2; 4; 6; 8; 10; 12 Mill Lane', ['2 4 6 8 10 12 mill lane']],
    ['Flat 2, 15a, Mill Lane', ['15 a mill lane']],
    ['Roxy - Stoke-on-Trent', ['roxy', 'stoke on trent']],
    ['EW9 4XY', ['ew 9 4 xy']],
    ['Apartment 58', ['apartment 58']],
    [' , ', []],
  ])('splits %j into %j', (query, expected) => {
    expect(splitQueryParts(query).map(words => words.join(' '))).toEqual(
      expected,
    );
  });
});
