import anyAscii from 'any-ascii';

/** A longer run is split, because PostgreSQL refuses a lexeme of over 2 kB. */
const WORD_PATTERN = /[a-z]{1,64}|\d{1,64}/g;

/**
 * Splits text into lowercase ASCII words, each all letters or all digits, so "12A" equals "12 a".
 * Names and queries both pass through here, which also keeps tsquery syntax out of the SQL values.
 */
export function splitWords(text: string): string[] {
  const withoutSymbols = text
    .normalize('NFKC')
    .replace(/['’‘`ʼ\p{Format}]/gu, '')
    .replace(/[^\p{Letter}\p{Mark}\p{Number}]+/gu, ' ');
  // Transliteration writes an apostrophe or a backtick for letters such as ь and ع.
  const ascii = anyAscii(withoutSymbols).toLowerCase().replace(/['`]/g, '');
  return ascii.match(WORD_PATTERN) ?? [];
}

export function toSearchText(text: string): string {
  return splitWords(text).join(' ');
}

export function isNumber(word: string): boolean {
  return /^\d/.test(word);
}
