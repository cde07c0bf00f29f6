import { splitWords } from './search-text.ts';

const MAX_PART_COUNT = 5;

/** Text that names no place. Its numbers would be read as house numbers. */
const IGNORED_PATTERNS = [
  /https?:\/\/\S+/gi,
  /\bnear me\b/gi,
  // A unit of a building: "Flat 2, 15 Mill Lane" and "15 Mill Lane Apt 4B".
  /\b(flat|apt|apartment|unit|suite)[.# ]*\d+[a-z]?(?=\s*[,\n]|\s+\d|\s*$)/gi,
  // A Spanish floor and door, as in "2º izq", and "s/n" for no house number.
  /\b\d+[º°ª] ?(izq\w*|dcha|derecha|[a-d])\b|\bs\/n\b/gi,
  // A British postcode, such as "NP20 1JD".
  /\b[a-z]{1,2}\d[a-z\d]? ?\d[a-z]{2}\b/gi,
];

/** The lookbehind excludes a separator before the first word, as in "12, Rue Neuve". */
const PART_SEPARATOR = /(?:[,;|·\n\t，،]| \p{Dash} )(?<=\p{Letter}{2}.*)/su;

/** Returns `query` unchanged when no word would remain, as for a postcode alone. */
function removeIgnoredText(query: string): string {
  const remainder = IGNORED_PATTERNS.reduce(
    (text, pattern) => text.replace(pattern, ' '),
    query,
  );
  return /\p{Letter}{3}/u.test(remainder) ? remainder : query;
}

/** Splits `query` into the parts of a postal address, and each part into words. */
export function splitQueryParts(query: string): string[][] {
  return removeIgnoredText(query)
    .split(PART_SEPARATOR)
    .map(splitWords)
    .filter(words => words.length > 0)
    .slice(0, MAX_PART_COUNT);
}
