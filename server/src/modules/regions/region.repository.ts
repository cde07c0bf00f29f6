import type { Database } from '../../database/connection.ts';
import type { Region } from './region.types.ts';

/** Reads the only row of `regions`. Call it for each request, so that a new import takes effect. */
export async function findActiveRegion(
  database: Database,
): Promise<Region | undefined> {
  const row = await database
    .selectFrom('regions')
    .selectAll()
    .executeTakeFirst();
  if (!row) {
    return undefined;
  }
  const { west, south, east, north, ...region } = row;
  return { ...region, bounds: { west, south, east, north } };
}

/** Deleting the previous region cascades to its places and tiles. */
export async function replaceActiveRegion(
  transaction: Database,
  { bounds, ...region }: Region,
): Promise<void> {
  await transaction.deleteFrom('regions').execute();
  await transaction
    .insertInto('regions')
    .values({ ...region, ...bounds })
    .execute();
}
