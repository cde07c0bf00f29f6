import type { Database } from '../../database/connection.ts';
import { getDistanceM, type LatLng } from '../../domain/index.ts';
import { findNotablePlaces } from './place-location.repository.ts';
import {
  findCandidatesBySimilarity,
  findCandidatesByTerms,
  findKnownTerms,
} from './place-search.repository.ts';
import type { PlaceResult, PlaceSearch } from './place.schema.ts';
import type { PlaceCandidate } from './place.types.ts';
import { describeLocation } from './reverse-lookup.service.ts';
import { scoreMatch } from './search/match-score.ts';
import { splitWords } from './search/search-text.ts';
import { parseCoordinates } from './search/parse-coordinates.ts';
import {
  buildTermQueries,
  createQueryWord,
  listSingleEdits,
  type QueryWord,
} from './search/query-word.ts';

const RESULT_LIMIT = 10;
const MAX_WORD_COUNT = 16;
const NEARBY_RADIUS_M = 2000;
/** A match that scores under this share of the best match is noise. */
const MIN_RELATIVE_MATCH_SCORE = 0.5;
/** Within this distance, two localities of the same name are the region's and the bundled copy. */
const SAME_LOCALITY_DISTANCE_M = 5000;

interface PlaceMatch extends PlaceCandidate {
  matchScore: number;
}

async function expandWords(
  database: Database,
  texts: string[],
): Promise<QueryWord[]> {
  const words = texts.map(text => ({ text, edits: listSingleEdits(text) }));
  const knownTerms = await findKnownTerms(
    database,
    words.flatMap(word => word.edits),
  );
  return words.map(({ text, edits }, index) =>
    createQueryWord(
      text,
      edits.filter(edit => knownTerms.has(edit)),
      index === words.length - 1,
    ),
  );
}

async function matchTerms(
  database: Database,
  texts: string[],
  referenceLocation?: LatLng,
): Promise<PlaceMatch[]> {
  const words = await expandWords(database, texts);
  const candidates = await findCandidatesByTerms(
    database,
    buildTermQueries(words),
    referenceLocation,
  );
  return candidates.map(candidate => ({
    ...candidate,
    matchScore: scoreMatch(words, candidate),
  }));
}

/**
 * A pasted address often ends in parts that the map data lacks, such as the country. Returns the
 * words of the whole query, then the words before each comma, from the last comma to the first.
 */
function listShorterQueries(query: string): string[][] {
  const words = splitWords(query).slice(0, MAX_WORD_COUNT);
  const countsBeforeCommas = [...query.matchAll(/[,\n]/g)].map(
    comma => splitWords(query.slice(0, comma.index)).length,
  );
  return [...new Set([words.length, ...countsBeforeCommas.reverse()])]
    .filter(wordCount => wordCount > 0 && wordCount <= words.length)
    .map(wordCount => words.slice(0, wordCount));
}

async function findMatches(
  database: Database,
  { query, referenceLocation }: PlaceSearch,
): Promise<PlaceMatch[]> {
  const attempts = listShorterQueries(query);
  for (const texts of attempts) {
    const matches = await matchTerms(database, texts, referenceLocation);
    if (matches.length > 0) {
      return matches;
    }
  }
  const firstPart = attempts.at(-1);
  return firstPart
    ? findCandidatesBySimilarity(
        database,
        firstPart.join(' '),
        referenceLocation,
      )
    : [];
}

function isSameLocality(first: PlaceMatch, second: PlaceMatch): boolean {
  return (
    first.category === 'locality' &&
    second.category === 'locality' &&
    first.searchNames.some(name => second.searchNames.includes(name)) &&
    getDistanceM(first, second) < SAME_LOCALITY_DISTANCE_M
  );
}

function rankMatches(matches: PlaceMatch[]): PlaceResult[] {
  const bestMatchScore = Math.max(...matches.map(match => match.matchScore));
  return matches
    .filter(
      match => match.matchScore >= bestMatchScore * MIN_RELATIVE_MATCH_SCORE,
    )
    .sort(
      (first, second) =>
        second.matchScore +
        second.priorScore -
        (first.matchScore + first.priorScore),
    )
    .filter(
      (match, index, ranked) =>
        !ranked.slice(0, index).some(better => isSameLocality(better, match)),
    )
    .slice(0, RESULT_LIMIT);
}

export async function searchPlaces(
  database: Database,
  search: PlaceSearch,
): Promise<PlaceResult[]> {
  const { query, referenceLocation } = search;
  if (query.trim() === '' && referenceLocation) {
    return findNotablePlaces(database, {
      location: referenceLocation,
      radiusM: NEARBY_RADIUS_M,
      excludedCategories: ['address', 'street', 'locality', 'nature'],
      limit: RESULT_LIMIT,
    });
  }
  const location = parseCoordinates(query);
  if (location) {
    const distanceM = referenceLocation
      ? Math.round(getDistanceM(referenceLocation, location))
      : null;
    return [{ ...(await describeLocation(database, location)), distanceM }];
  }
  return rankMatches(await findMatches(database, search));
}
