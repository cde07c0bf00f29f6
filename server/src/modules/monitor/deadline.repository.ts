import type { Database } from '../../database/connection.ts';
import {
  type JourneyFilter,
  lockJourneys,
  type StoredJourney,
} from '../journeys/journey.repository.ts';
import type { DeadlinePoll } from './deadlines.ts';

const MAX_JOURNEYS_PER_POLL = 5_000;

function filterDueJourneys({
  now,
  includesNoSignal,
}: DeadlinePoll): JourneyFilter {
  return builder =>
    builder.or([
      builder('checkInDeadlineAt', '<=', now),
      builder('selfieDeadlineAt', '<=', now),
      ...(includesNoSignal ? [builder('signalDeadlineAt', '<=', now)] : []),
    ]);
}

/** Missed check-ins come first, oldest first. */
export async function listDueJourneyIds(
  database: Database,
  poll: DeadlinePoll,
): Promise<string[]> {
  const journeys = await database
    .selectFrom('journeys')
    .select('id')
    .where(filterDueJourneys(poll))
    .orderBy('checkInDeadlineAt')
    .limit(MAX_JOURNEYS_PER_POLL)
    .execute();
  return journeys.map(({ id }) => id);
}

/** Locks those of `journeyIds` that are still due and that no other transaction holds. */
export function lockDueJourneys(
  transaction: Database,
  journeyIds: string[],
  poll: DeadlinePoll,
): Promise<StoredJourney[]> {
  const isDue = filterDueJourneys(poll);
  return lockJourneys(
    transaction,
    builder => builder('journeys.id', 'in', journeyIds).and(isDue(builder)),
    { skipLocked: true },
  );
}
