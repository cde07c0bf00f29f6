import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { IS_WORLD_TOWN } from './place-sql.ts';
import { limitPlaceText } from './place-text.ts';
import type { NewPlace } from './place.types.ts';
import { toSearchText } from './search/search-text.ts';

const BATCH_SIZE = 2000;

const GIN_INDEX_NAMES = [
  'places_named_terms_index',
  'places_address_terms_index',
  'places_town_terms_index',
  'places_trigram_index',
];

/** The keys are column names. PostgreSQL parses each value as its column's type. */
function toRow({
  alternativeNames,
  keywords,
  bounds,
  ...place
}: NewPlace): Record<string, unknown> {
  const names = [
    ...new Set([place.label, ...alternativeNames].map(toSearchText)),
  ];
  const context = toSearchText([place.formatted, ...keywords].join(' '));
  return {
    ...place,
    ...limitPlaceText(place),
    bounds:
      bounds &&
      `(${bounds.west},${bounds.south}),(${bounds.east},${bounds.north})`,
    search_names: names,
    search_context: context,
    name_terms: names.join(' '),
    all_terms: [...names, context].join(' '),
  };
}

async function insertBatch(
  database: Database,
  regionId: string | null,
  places: NewPlace[],
): Promise<void> {
  const columns = sql`label, formatted, category, importance, lat, lng, shape, bounds,
    search_names, search_context, name_terms, all_terms`;
  await sql`
    insert into places (region_id, ${columns})
    select ${regionId}, ${columns} from json_populate_recordset(null::places, ${JSON.stringify(places.map(toRow))})
  `.execute(database);
}

/** Stores `places` and their search terms. `regionId` is null for the world towns. */
export async function insertPlaces(
  database: Database,
  regionId: string | null,
  places: NewPlace[],
): Promise<void> {
  for (let offset = 0; offset < places.length; offset += BATCH_SIZE) {
    await insertBatch(
      database,
      regionId,
      places.slice(offset, offset + BATCH_SIZE),
    );
  }
  await sql`
    insert into place_terms (region_id, term)
    select distinct region_id, unnest(tsvector_to_array(all_terms))
    from places
    where region_id is not distinct from ${regionId}
  `.execute(database);
  // Until a GIN index's pending list is merged, every search scans the whole list.
  await sql`
    select gin_clean_pending_list(name) from unnest(${GIN_INDEX_NAMES}::regclass[]) as name
  `.execute(database);
  await sql`analyze places, place_terms`.execute(database);
}

/** Holds a lock until `transaction` ends, so that only one process loads the world towns. */
export async function lockWorldTowns(transaction: Database): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('world_towns'))`.execute(
    transaction,
  );
}

export async function hasWorldTowns(database: Database): Promise<boolean> {
  const row = await database
    .selectFrom('places')
    .select('id')
    .where(IS_WORLD_TOWN)
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}
