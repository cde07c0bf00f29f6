import { isNumber } from './search-text.ts';
import { isGenericWord, listSynonyms } from './vocabulary.ts';

/** A word of the query with the other forms in which it can match. */
export interface QueryWord {
  text: string;
  synonyms: string[];
  /** Stored terms that are one edit away. */
  corrections: string[];
  matchesAsPrefix: boolean;
}

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
const MIN_DISTINCTIVE_LENGTH = 3;
const MAX_CORRECTED_LENGTH = 32;

/** Every string that is one deletion, transposition, substitution or insertion from `word`. */
export function listSingleEdits(word: string): string[] {
  if (
    isNumber(word) ||
    word.length < MIN_DISTINCTIVE_LENGTH ||
    word.length > MAX_CORRECTED_LENGTH
  ) {
    return [];
  }
  const edits = new Set<string>();
  for (let index = 0; index <= word.length; index++) {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    edits.add(head + tail.slice(1));
    edits.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of ALPHABET) {
      edits.add(head + letter + tail.slice(1));
      edits.add(head + letter + tail);
    }
  }
  edits.delete(word);
  return [...edits];
}

/** `knownTerms` holds the stored terms among the single edits of `texts`. */
export function expandWords(
  texts: string[],
  knownTerms: Set<string>,
): QueryWord[] {
  return texts.map((text, index) => ({
    text,
    synonyms: listSynonyms(text),
    corrections: listSingleEdits(text).filter(edit => knownTerms.has(edit)),
    matchesAsPrefix:
      isDistinctive(text) || (index === texts.length - 1 && !isNumber(text)),
  }));
}

export function createExactWord(text: string): QueryWord {
  return { text, synonyms: [], corrections: [], matchesAsPrefix: false };
}

/** A place must match every distinctive word. The other words affect only its rank. */
function isDistinctive(word: string): boolean {
  return (
    word.length >= MIN_DISTINCTIVE_LENGTH &&
    !isNumber(word) &&
    !isGenericWord(word)
  );
}

function formatAlternatives({
  text,
  synonyms,
  corrections,
  matchesAsPrefix,
}: QueryWord): string {
  return `(${[matchesAsPrefix ? `${text}:*` : text, ...synonyms, ...corrections].join(' | ')})`;
}

/** The query as PostgreSQL tsquery expressions. */
export interface TermQueries {
  /** Every word as typed. */
  exactWords: string;
  /** Every word in any of its forms. */
  allWords: string;
  /** Every distinctive word in any of its forms. */
  requiredWords: string;
  anyRequiredWord: string;
  /** Empty when the query has no number. */
  anyNumber: string;
}

export function buildTermQueries(words: QueryWord[]): TermQueries {
  const texts = words.map(word => word.text);
  const distinctiveWords = words.filter(word => isDistinctive(word.text));
  const required = (distinctiveWords.length > 0 ? distinctiveWords : words).map(
    formatAlternatives,
  );
  return {
    exactWords: texts.join(' & '),
    allWords: words.map(formatAlternatives).join(' & '),
    requiredWords: required.join(' & '),
    anyRequiredWord: required.join(' | '),
    anyNumber: texts.filter(isNumber).join(' | '),
  };
}
