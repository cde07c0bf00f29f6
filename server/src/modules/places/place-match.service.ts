import type { Database } from '../../database/connection.ts';
import type { LatLng } from '../../domain/index.ts';
import {
  findCandidatesBySimilarity,
  findKnownTerms,
  findRegionCandidates,
  findTownCandidates,
} from './place-search.repository.ts';
import type { PlaceSearch } from './place.schema.ts';
import type { PlaceCandidate } from './place.types.ts';
import { scoreMatch } from './search/match-score.ts';
import { splitQueryParts } from './search/query-parts.ts';
import {
  buildTermQueries,
  createExactWord,
  expandWords,
  listSingleEdits,
} from './search/query-word.ts';

const MAX_WORD_COUNT = 16;
/** A shorter query is a prefix of thousands of world towns, so they must match it exactly. */
const MIN_TOWN_PREFIX_LENGTH = 4;
/** A street that matches only by its second line scores less than this. */
const MIN_STREET_MATCH_SCORE = 0.6;

function joinParts(parts: string[][]): string[] {
  return parts.flat().slice(0, MAX_WORD_COUNT);
}

async function matchTerms(
  database: Database,
  texts: string[],
  referenceLocation?: LatLng,
): Promise<PlaceCandidate[]> {
  const { regionTerms, townTerms } = await findKnownTerms(
    database,
    texts.flatMap(listSingleEdits),
  );
  const regionWords = expandWords(texts, regionTerms);
  const townWords =
    texts.join('').length < MIN_TOWN_PREFIX_LENGTH
      ? texts.map(createExactWord)
      : expandWords(texts, townTerms);
  const [regionPlaces, towns] = await Promise.all([
    findRegionCandidates(
      database,
      buildTermQueries(regionWords),
      referenceLocation,
    ),
    findTownCandidates(
      database,
      buildTermQueries(townWords),
      referenceLocation,
    ),
  ]);
  return [
    ...regionPlaces.map(place => ({
      ...place,
      matchScore: scoreMatch(regionWords, place),
    })),
    ...towns.map(town => ({
      ...town,
      matchScore: scoreMatch(townWords, town),
    })),
  ];
}

function isStreetMatch({ category, matchScore }: PlaceCandidate): boolean {
  return (
    (category === 'address' || category === 'street') &&
    matchScore >= MIN_STREET_MATCH_SCORE
  );
}

/** An unknown first part is a misspelled name, or an addressee or house name before the street. */
async function findFallbackMatches(
  database: Database,
  parts: string[][],
  referenceLocation?: LatLng,
): Promise<PlaceCandidate[]> {
  const nameWords = joinParts(parts.slice(0, 1));
  const streetWords = joinParts(parts.slice(1, 2));
  const [similarPlaces, streetMatches] = await Promise.all([
    nameWords.length > 0
      ? findCandidatesBySimilarity(
          database,
          nameWords.join(' '),
          referenceLocation,
        )
      : [],
    streetWords.length > 0
      ? matchTerms(database, streetWords, referenceLocation)
      : [],
  ]);
  return [...similarPlaces, ...streetMatches.filter(isStreetMatch)];
}

/** The places that match the text of `query`, with their scores, in no order. */
export async function findMatches(
  database: Database,
  { query, referenceLocation }: PlaceSearch,
): Promise<PlaceCandidate[]> {
  const parts = splitQueryParts(query);
  // A pasted address often ends in parts that the map data lacks, such as the country.
  for (let partCount = parts.length; partCount > 0; partCount--) {
    const words = joinParts(parts.slice(0, partCount));
    const matches = await matchTerms(database, words, referenceLocation);
    if (matches.length > 0) {
      return matches;
    }
  }
  return findFallbackMatches(database, parts, referenceLocation);
}
