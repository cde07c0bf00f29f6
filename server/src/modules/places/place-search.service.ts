import type { Database } from '../../database/connection.ts';
import { getDistanceM, type LatLng } from '../../domain/index.ts';
import { findNotablePlaces } from './place-location.repository.ts';
import {
  findCandidatesBySimilarity,
  findKnownTerms,
  findRegionCandidates,
  findTownCandidates,
} from './place-search.repository.ts';
import type { PlaceResult, PlaceSearch } from './place.schema.ts';
import type { PlaceCandidate } from './place.types.ts';
import { describeLocation } from './reverse-lookup.service.ts';
import { scoreMatch } from './search/match-score.ts';
import { splitWords } from './search/search-text.ts';
import { parseCoordinates } from './search/parse-coordinates.ts';
import {
  buildTermQueries,
  createExactWord,
  expandWords,
  listSingleEdits,
} from './search/query-word.ts';

const RESULT_LIMIT = 10;
const MAX_WORD_COUNT = 16;
const MAX_PART_COUNT = 5;
/** A shorter query is a prefix of thousands of world towns, so they must match it exactly. */
const MIN_TOWN_PREFIX_LENGTH = 4;
const NEARBY_RADIUS_M = 1500;
/** A match that scores under this share of the best match is noise. */
const MIN_RELATIVE_MATCH_SCORE = 0.5;
/** Within this distance, two localities of the same name are the region's and the bundled copy. */
const SAME_LOCALITY_DISTANCE_M = 5000;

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

/**
 * A pasted address often ends in parts that the map data lacks, such as the country. Returns the
 * words of the whole query, then the words before each comma, from the last comma to the first.
 */
function listAttempts(query: string): string[][] {
  const parts = query
    // The comma after a leading house number, as in "12, Rue Neuve", separates no parts.
    .replace(/^\s*(\d+\w?),/, '$1 ')
    .split(/[,\n]/)
    .map(splitWords)
    .filter(words => words.length > 0)
    .slice(0, MAX_PART_COUNT);
  return parts.map((_, index) =>
    parts
      .slice(0, parts.length - index)
      .flat()
      .slice(0, MAX_WORD_COUNT),
  );
}

async function findMatches(
  database: Database,
  { query, referenceLocation }: PlaceSearch,
): Promise<PlaceCandidate[]> {
  const attempts = listAttempts(query);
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

function isSameLocality(
  first: PlaceCandidate,
  second: PlaceCandidate,
): boolean {
  return (
    first.category === 'locality' &&
    second.category === 'locality' &&
    first.searchNames.some(name => second.searchNames.includes(name)) &&
    getDistanceM(first, second) < SAME_LOCALITY_DISTANCE_M
  );
}

function rankMatches(matches: PlaceCandidate[]): PlaceResult[] {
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
