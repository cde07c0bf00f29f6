import {
  isPossiblePhoneNumber,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';
import { MAX_PHONE_DIGITS, MIN_PHONE_DIGITS } from './limits.ts';
import { normalizeText } from './text.ts';

const ERROR_MESSAGES = {
  empty: 'Enter a phone number.',
  invalidCharacters:
    'Use digits only, with the country code first, like +447700900456.',
  missingCountryCode: 'Start with the country code, like +44 or +1.',
  unknownCountryCode:
    "That country code doesn't exist. Check the first digits.",
  tooShort: `That number is too short. It needs ${MIN_PHONE_DIGITS} to ${MAX_PHONE_DIGITS} digits.`,
  tooLong: `That number is too long. It needs ${MIN_PHONE_DIGITS} to ${MAX_PHONE_DIGITS} digits.`,
};

type PhoneNumberErrorCause = keyof typeof ERROR_MESSAGES;

type PhoneNumberResult =
  | {
      isValid: true;
      phoneE164: string;
      /** ISO 3166-1 alpha-2 code, or null when the number has no single country. */
      country: string | null;
      /** Grouped for display: `+44 7700 900456`. */
      formatted: string;
    }
  | { isValid: false; cause: PhoneNumberErrorCause; message: string };

function createError(cause: PhoneNumberErrorCause): PhoneNumberResult {
  return { isValid: false, cause, message: ERROR_MESSAGES[cause] };
}

/**
 * libphonenumber-js reads only Latin and Arabic digits. Unicode encodes the
 * digits of every script as a contiguous run from 0 to 9.
 */
function toAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let value = 0;
  while (/\p{Nd}/u.test(String.fromCodePoint(codePoint - value - 1))) {
    value += 1;
  }
  return String(value % 10);
}

export function parsePhoneNumber(input: string): PhoneNumberResult {
  const compact = normalizeText(input)
    .normalize('NFKC')
    .replace(/^tel:/i, '')
    .replace(/[\s\p{Pd}\p{Cf}\u2212.()[\]/]/gu, '')
    .replace(/\p{Nd}/gu, toAsciiDigit)
    .replace(/^\+?00/, '+');
  if (compact === '') {
    return createError('empty');
  }
  if (!/^\+?\d*$/.test(compact)) {
    return createError('invalidCharacters');
  }
  if (!compact.startsWith('+')) {
    return createError('missingCountryCode');
  }

  const parsed = parsePhoneNumberFromString(compact);
  const digitCount = (parsed?.number ?? compact).length - 1;
  if (digitCount < MIN_PHONE_DIGITS) {
    return createError('tooShort');
  }
  if (digitCount > MAX_PHONE_DIGITS) {
    return createError('tooLong');
  }
  if (!parsed) {
    return createError('unknownCountryCode');
  }
  return {
    isValid: true,
    phoneE164: parsed.number,
    country: parsed.country ?? null,
    formatted: parsed.formatInternational(),
  };
}

/** `+447700900456` becomes `+44 7700 900456`. */
export function formatPhoneNumber(phoneE164: string): string {
  return (
    parsePhoneNumberFromString(phoneE164)?.formatInternational() ?? phoneE164
  );
}

/** `+447700900456` becomes `+44 •••• 0456`. */
export function maskPhoneNumber(phoneE164: string): string {
  const callingCode =
    parsePhoneNumberFromString(phoneE164)?.countryCallingCode ?? '';
  return `+${callingCode} •••• ${phoneE164.slice(-4)}`;
}

/** Mobile numbers that WhatsApp reports with or without one digit. */
const OPTIONAL_MOBILE_DIGITS = [
  { pattern: /^(\+52)1?(\d{10})$/, digit: '1' }, // Mexico
  { pattern: /^(\+54)9?(\d{10})$/, digit: '9' }, // Argentina
  { pattern: /^(\+55\d{2})9?([6-9]\d{7})$/, digit: '9' }, // Brazil
];

/** Returns every E.164 spelling of the same line, `phoneE164` first. */
export function getPhoneNumberSpellings(phoneE164: string): string[] {
  const spellings = OPTIONAL_MOBILE_DIGITS.flatMap(({ pattern, digit }) => {
    const parts = pattern.exec(phoneE164)?.slice(1);
    return parts ? [parts.join(''), parts.join(digit)] : [];
  });
  return [phoneE164, ...spellings.filter(spelling => spelling !== phoneE164)];
}

/** False when no number of that country has this many digits. The number is still accepted. */
export function hasUsualLength(phoneE164: string): boolean {
  return getPhoneNumberSpellings(phoneE164).some(spelling =>
    isPossiblePhoneNumber(spelling),
  );
}
