const WHITESPACE = /[^\S\uFEFF]|\u0085/g;
const CONTROL_OR_LONE_SURROGATE = /^[\p{Cc}\p{Cs}]$/u;
// Soft hyphen, zero-width spaces and direction controls, which could reorder
// the message around a name. U+200C and U+200D stay: emoji and Persian need them.
const INVISIBLE_FORMATTING =
  /[\u00AD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const VISIBLE_CHARACTER = /[^\s\p{Cf}\p{M}]/u;

/** Returns `text` as one trimmed line, or '' when none of it is visible. */
export function normalizeText(text: string): string {
  // Babel compiles \p{Cs} to a pattern that also consumes the preceding
  // character, so each code point is tested on its own.
  const line = Array.from(text.replace(WHITESPACE, ' '))
    .filter(character => !CONTROL_OR_LONE_SURROGATE.test(character))
    .join('')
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
