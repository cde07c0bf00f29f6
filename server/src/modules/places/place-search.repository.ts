import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { LatLng } from '../../domain/index.ts';
import {
  buildDistanceM,
  IS_ADDRESS,
  IS_NAMED_IN_REGION,
  IS_WORLD_TOWN,
  RESULT_COLUMNS,
} from './place-sql.ts';
import type { PlaceCandidate } from './place.types.ts';
import type { TermQueries } from './search/query-word.ts';

const CANDIDATE_LIMIT = 60;

/** Proximity halves at 3 km. The logarithmic term still orders places that are all far away. */
const PRIOR_SCORE = sql<number>`0.3 * importance
  + coalesce(0.15 / (1 + (distance_m / 3000) ^ 2) - 0.04 * log(1 + distance_m / 1000), 0)`;

interface CandidateQuery {
  conditions: RawBuilder<unknown>[];
  /** A cheap approximation of the match score, which selects the candidates to rank. */
  textScore: RawBuilder<number>;
  referenceLocation?: LatLng;
}

function findCandidates(
  database: Database,
  { conditions, textScore, referenceLocation }: CandidateQuery,
): Promise<PlaceCandidate[]> {
  const distanceM: RawBuilder<number | null> = referenceLocation
    ? buildDistanceM(referenceLocation)
    : sql`null::float8`;
  const matches = database
    .selectFrom('places')
    .select([...RESULT_COLUMNS, 'importance', 'searchNames', 'searchContext'])
    .select([distanceM.as('distanceM'), textScore.as('matchScore')])
    .where(sql<boolean>`${sql.join(conditions, sql` and `)}`)
    // OFFSET 0 stops PostgreSQL from inlining distanceM, and so computing it at each use.
    .offset(sql.lit(0));
  return database
    .selectFrom(matches.as('matches'))
    .selectAll()
    .select(PRIOR_SCORE.as('priorScore'))
    .orderBy(sql`match_score + ${PRIOR_SCORE}`, 'desc')
    .limit(CANDIDATE_LIMIT)
    .execute();
}

function buildNameMatch(terms: string): RawBuilder<boolean> {
  return sql`(name_terms @@ ${terms}::tsquery)`;
}

function buildTextMatch(terms: string): RawBuilder<boolean> {
  return sql`all_terms @@ ${terms}::tsquery`;
}

function buildTermScore({
  exactWords,
  allWords,
  anyRequiredWord,
}: TermQueries): RawBuilder<number> {
  return sql`case
    when not ${buildNameMatch(anyRequiredWord)} then 0.4
    when not ${buildNameMatch(allWords)} then 0.7
    when not ${buildNameMatch(exactWords)} then 1
    else 1.1
  end::float8 - length(search_names[1]) * 0.003::float8`;
}

/** The highest-scoring named places and, for a query with a number, addresses. */
export async function findRegionCandidates(
  database: Database,
  terms: TermQueries,
  referenceLocation?: LatLng,
): Promise<PlaceCandidate[]> {
  const { requiredWords, anyNumber } = terms;
  const query = { textScore: buildTermScore(terms), referenceLocation };
  const candidates = await Promise.all([
    findCandidates(database, {
      ...query,
      conditions: [IS_NAMED_IN_REGION, buildTextMatch(requiredWords)],
    }),
    anyNumber
      ? findCandidates(database, {
          ...query,
          conditions: [
            IS_ADDRESS,
            buildTextMatch(`${requiredWords} & (${anyNumber})`),
            buildNameMatch(anyNumber),
          ],
        })
      : [],
  ]);
  return candidates.flat();
}

export function findTownCandidates(
  database: Database,
  terms: TermQueries,
  referenceLocation?: LatLng,
): Promise<PlaceCandidate[]> {
  return findCandidates(database, {
    conditions: [
      IS_WORLD_TOWN,
      buildTextMatch(terms.allWords),
      buildNameMatch(terms.anyRequiredWord),
    ],
    textScore: buildTermScore(terms),
    referenceLocation,
  });
}

/** Named places whose label is, or contains, text similar to `searchText`, by trigrams. */
export function findCandidatesBySimilarity(
  database: Database,
  searchText: string,
  referenceLocation?: LatLng,
): Promise<PlaceCandidate[]> {
  const label = sql`search_names[1]`;
  return findCandidates(database, {
    conditions: [
      IS_NAMED_IN_REGION,
      sql`(${label} % ${searchText} or ${label} %> ${searchText})`,
    ],
    textScore: sql`(similarity(${searchText}, ${label}) + word_similarity(${searchText}, ${label})) / 2`,
    referenceLocation,
  });
}

/** Those of `terms` that occur in the region, and those that occur among the world towns. */
export async function findKnownTerms(
  database: Database,
  terms: string[],
): Promise<{ regionTerms: Set<string>; townTerms: Set<string> }> {
  const rows = await database
    .selectFrom('placeTerms')
    .selectAll()
    // The subquery hides the array from the planner, which would estimate each of its elements.
    .where(
      sql<boolean>`term = any((select string_to_array(${terms.join(' ')}, ' '))::text[])`,
    )
    .execute();
  return {
    regionTerms: new Set(rows.filter(row => row.regionId).map(row => row.term)),
    townTerms: new Set(rows.filter(row => !row.regionId).map(row => row.term)),
  };
}
