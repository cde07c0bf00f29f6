import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import {
  lockJourneys,
  type StoredJourney,
} from '../journeys/journey.repository.ts';

/** Deletes up to `limit` rows of `table` that are past their `expires_at`, and returns their count. */
export async function deleteExpiredRows(
  database: Database,
  table: 'selfies' | 'signInCodes' | 'rateLimits',
  now: Date,
  limit: number,
): Promise<number> {
  const { numAffectedRows } = await sql`
    delete from ${sql.table(table)} where ctid = any(array(
      select ctid from ${sql.table(table)}
      where expires_at <= ${now}
      limit ${limit}
      for update skip locked
    ))
  `.execute(database);
  return Number(numAffectedRows);
}

/** Locks up to `limit` open journeys that started at or before `cutoff`. */
export function lockAbandonedJourneys(
  transaction: Database,
  cutoff: Date,
  limit: number,
): Promise<StoredJourney[]> {
  const journeyIds = transaction
    .selectFrom('journeys')
    .select('id')
    .where('endedAt', 'is', null)
    .where('startedAt', '<=', cutoff)
    .limit(limit);
  return lockJourneys(
    transaction,
    builder => builder('journeys.id', 'in', journeyIds),
    { skipLocked: true },
  );
}

/** Locks up to `limit` ended journeys that started at or before `cutoff` and still have coordinates. */
export async function lockExpiredJourneyIds(
  transaction: Database,
  cutoff: Date,
  limit: number,
): Promise<string[]> {
  const journeys = await transaction
    .selectFrom('journeys')
    .select('id')
    .where('destination', 'is not', null)
    .where('startedAt', '<=', cutoff)
    .where('endedAt', 'is not', null)
    // The live page reads the destination until the selfie wait ends.
    .where('selfieDeadlineAt', 'is', null)
    .orderBy('startedAt')
    .limit(limit)
    .forUpdate()
    .skipLocked()
    .execute();
  return journeys.map(({ id }) => id);
}

/** Deletes up to `limit` points of `journeyIds`, and returns their count. */
export async function deletePoints(
  transaction: Database,
  journeyIds: string[],
  limit: number,
): Promise<number> {
  const { numAffectedRows } = await sql`
    delete from location_points where ctid = any(array(
      select ctid from location_points where journey_id = any(${journeyIds}) limit ${limit}
    ))
  `.execute(transaction);
  return Number(numAffectedRows);
}

/** Erases every coordinate of `journeyIds` other than their points. */
export async function eraseCoordinates(
  transaction: Database,
  journeyIds: string[],
): Promise<void> {
  await transaction
    .deleteFrom('journeyRoutes')
    .where('journeyId', 'in', journeyIds)
    .execute();
  await transaction
    .updateTable('journeyEvents')
    .set({ lat: null, lng: null })
    .where('journeyId', 'in', journeyIds)
    .execute();
  // A trigger deletes a message without a journey as soon as it has been sent.
  await transaction
    .updateTable('outboundMessages')
    .set({ journeyId: null })
    .where('journeyId', 'in', journeyIds)
    .execute();
  await transaction
    .updateTable('journeys')
    .set({ destination: null })
    .where('id', 'in', journeyIds)
    .execute();
}
