import { sql } from 'kysely';
import type { Database } from '../database/connection.ts';
import { RegionImportError } from './region-import-error.ts';

const LOCK_KEY = sql`hashtext('region-import')`;

/** Runs `operation` on a connection that holds the lock. PostgreSQL releases it if the process dies. */
export function withImportLock<Result>(
  database: Database,
  operation: (connection: Database) => Promise<Result>,
): Promise<Result> {
  return database.connection().execute(async connection => {
    const { isAcquired } = await connection
      .selectNoFrom(
        sql<boolean>`pg_try_advisory_lock(${LOCK_KEY})`.as('isAcquired'),
      )
      .executeTakeFirstOrThrow();
    if (!isAcquired) {
      throw new RegionImportError(
        'Another import is running on this database.',
      );
    }
    try {
      return await operation(connection);
    } finally {
      await sql`select pg_advisory_unlock(${LOCK_KEY})`.execute(connection);
    }
  });
}

/** Until a vacuum, index scans also visit the replaced region's rows. */
export async function vacuumRegionTables(database: Database): Promise<void> {
  // Truncation takes an exclusive lock, which would block searches and tile requests.
  await sql`vacuum (analyze, truncate false) places, place_terms, tiles`.execute(
    database,
  );
}
