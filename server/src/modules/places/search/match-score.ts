import type { PlaceCandidate } from '../place.types.ts';
import type { QueryWord } from './query-word.ts';
import { isGenericWord } from './vocabulary.ts';

const WORD_SCORES = { exact: 1, synonym: 0.97, prefix: 0.8, correction: 0.7 };
/** Added in proportion to the share of the term that the prefix covers. */
const PREFIX_LENGTH_BONUS = 0.15;
const GENERIC_WORD_WEIGHT = 0.2;
/** Applies to a word that is found in the second line or the keywords instead of the name. */
const CONTEXT_FACTOR = 0.6;
/** The share of the score that depends on how much of the name the query covers. */
const NAME_COVERAGE_SHARE = 0.3;
const WORD_ORDER_BONUS = 0.05;
const ALTERNATIVE_NAME_FACTOR = 0.95;

function getWeight(word: string): number {
  return isGenericWord(word) ? GENERIC_WORD_WEIGHT : 1;
}

function sumWeights(words: string[]): number {
  return words.reduce((sum, word) => sum + getWeight(word), 0);
}

function scoreWord(word: QueryWord, term: string): number {
  if (term === word.text) {
    return WORD_SCORES.exact;
  }
  if (word.synonyms.includes(term)) {
    return WORD_SCORES.synonym;
  }
  if (word.matchesAsPrefix && term.startsWith(word.text)) {
    return (
      WORD_SCORES.prefix +
      (PREFIX_LENGTH_BONUS * word.text.length) / term.length
    );
  }
  return word.corrections.includes(term) ? WORD_SCORES.correction : 0;
}

function findBestTerm(
  word: QueryWord,
  terms: string[],
): { index: number; score: number } {
  const scores = terms.map(term => scoreWord(word, term));
  const score = Math.max(0, ...scores);
  return { index: scores.indexOf(score), score };
}

function scoreName(
  words: QueryWord[],
  nameTerms: string[],
  contextTerms: string[],
): number {
  const unmatchedTerms = [...nameTerms];
  let matchedWeight = 0;
  for (const word of words) {
    const nameMatch = findBestTerm(word, unmatchedTerms);
    if (nameMatch.score > 0) {
      unmatchedTerms.splice(nameMatch.index, 1);
    }
    const wordScore =
      nameMatch.score ||
      findBestTerm(word, contextTerms).score * CONTEXT_FACTOR;
    matchedWeight += wordScore * getWeight(word.text);
  }
  const queryCoverage =
    matchedWeight / sumWeights(words.map(word => word.text));
  const unmatchedShare = sumWeights(unmatchedTerms) / sumWeights(nameTerms);
  const isInOrder = words.every(
    (word, index) => scoreWord(word, nameTerms[index] ?? '') > 0,
  );
  return (
    queryCoverage * (1 - NAME_COVERAGE_SHARE * unmatchedShare) +
    (isInOrder ? WORD_ORDER_BONUS : 0)
  );
}

/** How well `words` match the candidate's best name: 0 for no match, about 1 for an equal name. */
export function scoreMatch(
  words: QueryWord[],
  { searchNames, searchContext }: PlaceCandidate,
): number {
  const contextTerms = searchContext.split(' ');
  const scores = searchNames.map(
    (name, index) =>
      scoreName(words, name.split(' '), contextTerms) *
      (index === 0 ? 1 : ALTERNATIVE_NAME_FACTOR),
  );
  return Math.max(...scores);
}
