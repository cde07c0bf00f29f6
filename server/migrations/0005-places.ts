import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE EXTENSION IF NOT EXISTS pg_trgm;

    -- In both tables region_id is null for the bundled world towns.
    CREATE TABLE places (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      region_id uuid REFERENCES regions ON DELETE CASCADE,
      label text NOT NULL,
      formatted text NOT NULL,
      category text NOT NULL,
      importance real NOT NULL,
      lat double precision NOT NULL,
      lng double precision NOT NULL,
      -- The lines of a street or the polygons of an area, as GeoJSON. Null for a point.
      shape jsonb,
      bounds box,
      search_names text[] NOT NULL,
      search_context text NOT NULL,
      name_terms tsvector NOT NULL,
      all_terms tsvector NOT NULL
    );

    CREATE INDEX places_named_terms_index ON places USING gin (all_terms)
      WHERE region_id IS NOT NULL AND category <> 'address';
    CREATE INDEX places_address_terms_index ON places USING gin (all_terms)
      WHERE category = 'address';
    CREATE INDEX places_town_terms_index ON places USING gin (all_terms)
      WHERE region_id IS NULL;
    CREATE INDEX places_trigram_index ON places USING gin ((search_names[1]) gin_trgm_ops)
      WHERE region_id IS NOT NULL AND category <> 'address';
    CREATE INDEX places_bounds_index ON places USING gist (bounds) WHERE bounds IS NOT NULL;
    CREATE INDEX places_locality_lat_index ON places (lat) WHERE category = 'locality';

    -- The distinct values of all_terms, against which typos are corrected.
    CREATE TABLE place_terms (
      region_id uuid REFERENCES regions ON DELETE CASCADE,
      term text COLLATE "C" NOT NULL
    );

    CREATE INDEX place_terms_term_index ON place_terms (term);
  `.execute(database);
}

export async function down(database: Kysely<unknown>): Promise<void> {
  await sql`DROP TABLE place_terms, places`.execute(database);
}
