import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { normalizeText } from '../text.ts';

describe('normalizeText', () => {
  it.each([
    ['trims', '  Maya ', 'Maya'],
    ['collapses whitespace', 'Ana\r\n\t\u00A0\u2028María', 'Ana María'],
    ['drops NUL and control characters', 'Ma\0y\u001Ba\u007F', 'Maya'],
    [
      'leaves one space around a dropped character',
      'Ana \0 María',
      'Ana María',
    ],
    ['drops lone surrogates', '\uDC00Maya\uD83D', 'Maya'],
    ['drops direction overrides', '\u202EMaya\u202C', 'Maya'],
    ['drops zero-width spaces', 'Ma\uFEFFy\u200Ba', 'Maya'],
    ['composes accents', 'Jose\u0301', 'Jos\u00E9'],
    ['empties invisible text', '\u200D \uFE0F', ''],
  ])('%s', (_name, text, expected) => {
    expect(normalizeText(text)).toBe(expected);
  });

  it.each([
    ['emoji joiners', '👩\u200D👩\u200D👧 ❤\uFE0F'],
    ['a Persian non-joiner', 'علی\u200Cرضا'],
    ['markup', `<b>O'Neil</b> {{1}} 100%`],
  ])('keeps %s', (_name, text) => {
    expect(normalizeText(text)).toBe(text);
  });

  it('is idempotent', () => {
    const unit = fc.constantFrom(
      'e',
      ' ',
      '\n',
      '\0',
      '\u0301',
      '\u200B',
      '\u200D',
      '\uD83D',
      '\uDE00',
    );
    fc.assert(
      fc.property(fc.string({ unit }), text => {
        expect(normalizeText(normalizeText(text))).toBe(normalizeText(text));
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
