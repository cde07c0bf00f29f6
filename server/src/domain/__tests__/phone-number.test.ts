import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  formatPhoneNumber,
  getPhoneNumberSpellings,
  maskPhoneNumber,
  parsePhoneNumber,
} from '../phone-number.ts';

describe('parsePhoneNumber', () => {
  it('gives the E.164 form, the country and the display form', () => {
    expect(parsePhoneNumber('+34612345678')).toEqual({
      isValid: true,
      phoneE164: '+34612345678',
      country: 'ES',
      formatted: '+34 612 34 56 78',
    });
  });

  it.each([
    ['spaces and a newline', ' +44 7700\u00A0900123\n'],
    ['dashes', '+44-7700\u2011900\u2013123'],
    ['dots and slashes', '+44.7700/900.123'],
    ['brackets', '(+44) [7700] 900123'],
    ['00 for the plus sign', '0044 7700 900123'],
    ['00 after the plus sign', '+0044 7700 900123'],
    ['a bracketed trunk prefix', '+44 (0)7700 900123'],
    ['a plain trunk prefix', '+44 07700 900123'],
    ['direction marks', '\u202A+44 7700 900123\u202C\u200E'],
    ['Arabic-Indic digits', '+٤٤٧٧٠٠٩٠٠١٢٣'],
    ['Persian digits', '۰۰۴۴۷۷۰۰۹۰۰۱۲۳'],
    ['Devanagari digits', '+४४७७००९००१२३'],
    ['Bengali digits', '+৪৪৭৭০০৯০০১২৩'],
    ['Thai digits', '+๔๔๗๗๐๐๙๐๐๑๒๓'],
    ['full-width characters', '＋４４（７７００）９００１２３'],
    ['a tel: prefix', 'tel:+447700900123'],
  ])('accepts %s', (_name, input) => {
    expect(parsePhoneNumber(input).phoneE164).toBe('+447700900123');
  });

  it('keeps the leading zero of an Italian number', () => {
    expect(parsePhoneNumber('+39 06 1234 5678').phoneE164).toBe(
      '+390612345678',
    );
  });

  it.each(['+49301234', '+493012345678901'])(
    'accepts %s at the limit of the digit count',
    input => {
      expect(parsePhoneNumber(input).phoneE164).toBe(input);
    },
  );

  it.each([
    ['  ', 'empty'],
    ['12ab', 'invalidCharacters'],
    ['+44 7700 900123 ext 4', 'invalidCharacters'],
    ['+447700900123, +447700900124', 'invalidCharacters'],
    ['07700 900123', 'missingCountryCode'],
    ['447700900123', 'missingCountryCode'],
    ['+999 1234 5678', 'unknownCountryCode'],
    ['+07700900123', 'unknownCountryCode'],
    ['+', 'tooShort'],
    ['+4930123', 'tooShort'],
    ['+4930123456789012', 'tooLong'],
  ])('refuses "%s" as %s', (input, cause) => {
    expect(parsePhoneNumber(input)).toMatchObject({ isValid: false, cause });
  });

  it('names the missing country code in its message', () => {
    expect(parsePhoneNumber('07700 900123').message).toContain('country code');
  });

  it('accepts only input that it reduces to 8 to 15 digits', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^(\+|00)(\d[ ().-]?){6,18}$/), input => {
        const result = parsePhoneNumber(input);
        fc.pre(result.isValid);
        expect(result.phoneE164).toMatch(/^\+[1-9]\d{7,14}$/);
      }),
      { seed: 1 },
    );
  });
});

describe('formatPhoneNumber', () => {
  it('groups the digits', () => {
    expect(formatPhoneNumber('+12025550142')).toBe('+1 202 555 0142');
  });
});

describe('maskPhoneNumber', () => {
  it.each([
    ['+447700900456', '+44 •••• 0456'],
    ['+12025550142', '+1 •••• 0142'],
    ['+353851234567', '+353 •••• 4567'],
  ])('masks %s as %s', (phoneE164, expected) => {
    expect(maskPhoneNumber(phoneE164)).toBe(expected);
  });
});

describe('getPhoneNumberSpellings', () => {
  it.each([
    ['Mexican', '+525512345678', '+5215512345678'],
    ['Argentine', '+541123456789', '+5491123456789'],
    ['Brazilian', '+551187654321', '+5511987654321'],
    ['Brazilian 99', '+551197654321', '+5511997654321'],
  ])(
    'gives both spellings of a %s number from either',
    (_name, shortForm, longForm) => {
      expect(getPhoneNumberSpellings(shortForm)).toEqual([shortForm, longForm]);
      expect(getPhoneNumberSpellings(longForm)).toEqual([longForm, shortForm]);
    },
  );

  it.each([
    ['a Brazilian landline', '+551132654321'],
    ['a British number', '+447700900123'],
  ])('gives one spelling of %s', (_name, phoneE164) => {
    expect(getPhoneNumberSpellings(phoneE164)).toEqual([phoneE164]);
  });
});
