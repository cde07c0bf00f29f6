const WHITESPACE = /[^\S\uFEFF]|\u0085/g;
// With the u flag, \p{Cs} matches only a surrogate that has no partner.
const CONTROLS_AND_LONE_SURROGATES = /[\p{Cc}\p{Cs}]/gu;
// Soft hyphen, zero-width spaces and direction controls, which could reorder
// the message around a name. U+200C and U+200D stay: emoji and Persian need them.
const INVISIBLE_FORMATTING =
  /[\u00AD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const VISIBLE_CHARACTER = /[^\s\p{Cf}\p{M}]/u;

/** Returns `text` as one trimmed line, or '' when none of it is visible. */
export function normalizeText(text: string): string {
  const line = text
    .replace(WHITESPACE, ' ')
    .replace(CONTROLS_AND_LONE_SURROGATES, '')
    .replace(INVISIBLE_FORMATTING, '')
    .replace(/ +/g, ' ')
    .trim()
    .normalize('NFC');
  return VISIBLE_CHARACTER.test(line) ? line : '';
}

/** Counts code points, as PostgreSQL's `char_length` does. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
