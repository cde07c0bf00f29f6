import type { Database } from '../../database/connection.ts';
import { getDistanceM } from '../../domain/index.ts';
import { findNotablePlaces } from './place-location.repository.ts';
import { findMatches } from './place-match.service.ts';
import type { PlaceResult, PlaceSearch } from './place.schema.ts';
import type { PlaceCandidate } from './place.types.ts';
import { describeLocation } from './reverse-lookup.service.ts';
import { parseCoordinates } from './search/parse-coordinates.ts';

const RESULT_LIMIT = 10;
const NEARBY_RADIUS_M = 1500;
/** A match that scores under this share of the best match is noise. */
const MIN_RELATIVE_MATCH_SCORE = 0.5;
/** Within this distance, two localities of the same name are the region's and the bundled copy. */
const SAME_LOCALITY_DISTANCE_M = 5000;

function getTotalScore({ matchScore, priorScore }: PlaceCandidate): number {
  return matchScore + priorScore;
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
    .sort((first, second) => getTotalScore(second) - getTotalScore(first))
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
