import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE regions (
      id uuid PRIMARY KEY,
      file_name text NOT NULL,
      file_sha256 text NOT NULL,
      format_version integer NOT NULL,
      west double precision NOT NULL,
      south double precision NOT NULL,
      east double precision NOT NULL,
      north double precision NOT NULL,
      imported_at timestamptz NOT NULL
    );

    -- An import replaces the row in one transaction, so the only row is the active region.
    CREATE UNIQUE INDEX regions_single_row_index ON regions ((true));

    CREATE TABLE tiles (
      region_id uuid NOT NULL REFERENCES regions ON DELETE CASCADE,
      zoom integer NOT NULL,
      x integer NOT NULL,
      y integer NOT NULL,
      gzip_data bytea NOT NULL,
      PRIMARY KEY (zoom, x, y)
    );

    -- EXTERNAL storage disables TOAST compression, which cannot shrink gzip_data.
    ALTER TABLE tiles ALTER COLUMN gzip_data SET STORAGE EXTERNAL;
  `.execute(database);
}

export async function down(database: Kysely<unknown>): Promise<void> {
  await sql`DROP TABLE tiles, regions`.execute(database);
}
