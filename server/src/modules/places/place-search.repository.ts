import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { DB } from '../../database/schema.generated.ts';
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
function buildPriorScore(referenceLocation?: LatLng): RawBuilder<number> {
  const importanceScore = sql<number>`0.3 * importance`;
  if (!referenceLocation) {
    return importanceScore;
  }
  const distanceM = buildDistanceM(referenceLocation);
  return sql`${importanceScore} + 0.15 / (1 + (${distanceM} / 3000) ^ 2) - 0.02 * log(1 + ${distanceM} / 1000)`;
}

type CandidateQuery = SelectQueryBuilder<DB, 'places', PlaceCandidate>;

function selectCandidates(
  database: Database,
  referenceLocation?: LatLng,
): CandidateQuery {
  const distanceM: RawBuilder<number | null> = referenceLocation
    ? buildDistanceM(referenceLocation)
    : sql`null`;
  return database
    .selectFrom('places')
    .select([...RESULT_COLUMNS, 'searchNames', 'searchContext'])
    .select([
      distanceM.as('distanceM'),
      buildPriorScore(referenceLocation).as('priorScore'),
    ])
    .limit(CANDIDATE_LIMIT);
}

/** The most promising named places, world towns and, for a query with a number, addresses. */
export function findCandidatesByTerms(
  database: Database,
  { exactWords, allWords, requiredWords, anyNumber }: TermQueries,
  referenceLocation?: LatLng,
): Promise<PlaceCandidate[]> {
  const candidates = selectCandidates(database, referenceLocation).orderBy(
    sql`${buildPriorScore(referenceLocation)}
      + 0.1 * (name_terms @@ ${exactWords}::tsquery)::int
      + 0.3 * (name_terms @@ ${allWords}::tsquery)::int
      + 0.3 * (name_terms @@ ${requiredWords.replaceAll('&', '|')}::tsquery)::int
      - 0.02 * length(name_terms)`,
    'desc',
  );
  const hasRequiredWords = sql<boolean>`all_terms @@ ${requiredWords}::tsquery`;
  const towns = candidates
    .where(IS_WORLD_TOWN)
    .where(sql<boolean>`all_terms @@ ${allWords}::tsquery`);
  const queries = [
    candidates.where(IS_NAMED_IN_REGION).where(hasRequiredWords),
    towns,
  ];
  if (anyNumber) {
    queries.push(
      candidates
        .where(IS_ADDRESS)
        .where(
          sql<boolean>`all_terms @@ ${`${requiredWords} & (${anyNumber})`}::tsquery`,
        )
        .where(sql<boolean>`name_terms @@ ${anyNumber}::tsquery`),
    );
  }
  return Promise.all(queries.map(query => query.execute())).then(rows =>
    rows.flat(),
  );
}

/** Named places whose label contains text similar to `searchText`, by trigrams. */
export function findCandidatesBySimilarity(
  database: Database,
  searchText: string,
  referenceLocation?: LatLng,
): Promise<(PlaceCandidate & { matchScore: number })[]> {
  const label = sql`search_names[1]`;
  return selectCandidates(database, referenceLocation)
    .select(
      sql<number>`(similarity(${searchText}, ${label}) + word_similarity(${searchText}, ${label})) / 2`.as(
        'matchScore',
      ),
    )
    .where(IS_NAMED_IN_REGION)
    .where(
      sql<boolean>`(${label} % ${searchText} or ${label} %> ${searchText})`,
    )
    .orderBy('matchScore', 'desc')
    .execute();
}

export async function findKnownTerms(
  database: Database,
  terms: string[],
): Promise<Set<string>> {
  const rows = await database
    .selectFrom('placeTerms')
    .select('term')
    // The subquery hides the array from the planner, which would estimate each of its elements.
    .where(
      sql<boolean>`term = any((select string_to_array(${terms.join(' ')}, ' '))::text[])`,
    )
    .execute();
  return new Set(rows.map(row => row.term));
}
